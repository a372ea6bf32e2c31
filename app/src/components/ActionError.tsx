import { useIsOnline } from '../hooks/useIsOnline';
import type { Failure } from '../services/errors';
import { Banner, ErrorBanner } from './Banner';

/** Why an action failed. Once the cause has passed, it invites another try. */
export function ActionError({ error }: { error: Failure | null }) {
  const isOnline = useIsOnline();
  if (!error) return null;
  if (error.code === 'offline' && isOnline) {
    return <Banner icon="wifi" message="You are back online. Try again." />;
  }
  // The screen is visible again only after a new sign-in.
  if (error.code === 'unauthorized') {
    return <Banner icon="lock-open" message="You are signed in. Try again." />;
  }
  return <ErrorBanner message={error.message} />;
}
