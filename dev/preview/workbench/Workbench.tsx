import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useReducer } from 'react';
import { DeviceSwitches } from './DeviceSwitches';
import { MailList } from './MailList';
import { SamplePhotos } from './SamplePhotos';
import { TestLogins } from './TestLogins';
import './workbench.css';

const queryClient = new QueryClient();

/** The app in a phone frame, beside the controls for its stand-ins. */
export function Workbench() {
  const [launchCount, relaunchApp] = useReducer(
    (count: number) => count + 1,
    0,
  );
  return (
    <QueryClientProvider client={queryClient}>
      <main className="workbench">
        <div className="phone">
          <iframe key={launchCount} title="Foldline" src="/" allow="camera" />
        </div>
        <div className="controls">
          <h1>Foldline preview</h1>
          <TestLogins onSignedIn={relaunchApp} />
          <MailList />
          <DeviceSwitches onEntitlementChange={relaunchApp} />
          <SamplePhotos />
        </div>
      </main>
    </QueryClientProvider>
  );
}
