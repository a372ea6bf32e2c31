import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { AppServices } from '../services/device';
import { createSession, type Session } from '../services/session/session';
import { DataContext } from './contexts';

interface DataProviderProps {
  /** Must keep its identity between renders. */
  services: AppServices;
  children: ReactNode;
}

/** Starts the data layer. `children` remount whenever the user changes. */
export function DataProvider({ services, children }: DataProviderProps) {
  const [session, setSession] = useState<Session | null>(null);

  useEffect(() => {
    const newSession = createSession(services);
    const subscription = AppState.addEventListener('change', state => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') void newSession.handleForeground();
    });
    void newSession.restoreSession();
    setSession(newSession);
    return () => {
      subscription.remove();
      newSession.stopSession();
    };
  }, [services]);

  if (!session) return null;
  return (
    <SessionProvider services={services} session={session}>
      {children}
    </SessionProvider>
  );
}

function SessionProvider({
  services,
  session,
  children,
}: DataProviderProps & { session: Session }) {
  const state = useStore(session.store);
  const value = useMemo(
    () => ({ ...state, services, session }),
    [state, services, session],
  );
  const { user } = state;

  return (
    <DataContext value={value}>
      {user ? (
        <QueryClientProvider key={user.userId} client={user.queryClient}>
          {children}
        </QueryClientProvider>
      ) : (
        children
      )}
    </DataContext>
  );
}
