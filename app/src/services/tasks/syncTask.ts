import type { UserContext } from '../session/userContext';
import { coalesceCalls, getRetryDelayMs } from './scheduling';

export function canSync({
  lifecycle,
  connectivity,
  http,
}: UserContext): boolean {
  return !lifecycle.isStopped() && connectivity.isOnline() && http.hasToken();
}

/**
 * Wraps background work that needs the server. The returned function runs
 * `operation` if online and never rejects. The task also runs on every
 * reconnect, and with backoff after `operation` has thrown.
 */
export function createSyncTask(
  context: UserContext,
  operation: () => Promise<void>,
): () => Promise<void> {
  const { connectivity, lifecycle, timing } = context;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryIndex = 0;

  const runTask = coalesceCalls(async () => {
    clearTimeout(retryTimer);
    if (!canSync(context)) return;
    try {
      await operation();
      retryIndex = 0;
    } catch (error) {
      if (lifecycle.isStopped()) return;
      const delayMs = getRetryDelayMs(timing, retryIndex, error);
      retryIndex += 1;
      retryTimer = setTimeout(runTask, delayMs);
    }
  });

  lifecycle.addCleanup(() => clearTimeout(retryTimer));
  lifecycle.addCleanup(connectivity.onReconnect(runTask));
  return runTask;
}
