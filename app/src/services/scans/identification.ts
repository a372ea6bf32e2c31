import {
  isScanReviewable,
  scanSummarySchema,
  type Scan,
} from '@foldline/contract';
import { delay } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import {
  createError,
  isTransientError,
  toFailure,
  type Failure,
} from '../errors';
import { getScanQueryKey } from '../queryClient';
import { removeById, upsertById } from '../records/lists';
import type { ServerData } from '../records/serverData';
import type { UserContext } from '../session/userContext';
import { canSync } from '../tasks/syncTask';

/** Follows scans that the server is identifying. */
export function createIdentification(
  context: UserContext,
  serverData: ServerData,
) {
  const { api, queryClient, timing } = context;
  /** Why polling stopped, by scan id. */
  const failureStore = createStore<Record<string, Failure | undefined>>(
    () => ({}),
  );
  const activePolls = new Map<string, Promise<void>>();

  /** Caches `scan` for the Result screen and updates the review list. */
  async function storeScan(scan: Scan): Promise<void> {
    if (context.lifecycle.isStopped()) return;
    if (isScanReviewable(scan)) {
      queryClient.setQueryData(getScanQueryKey(scan.id), scan);
    }
    const isReviewed = scan.status === 'saved' || scan.status === 'discarded';
    return serverData.scans.updateData(scans =>
      isReviewed
        ? removeById(scans, scan.id)
        : upsertById(scans, scanSummarySchema.parse(scan)),
    );
  }

  /** Ends early when offline. The review list is refetched on reconnect. */
  async function pollUntilFinished(id: string) {
    const startedAt = Date.now();
    while (canSync(context)) {
      const scan = await api.getScan(id).catch(error => {
        if (!isTransientError(error)) throw error;
      });
      if (scan && scan.status !== 'identifying') {
        await storeScan(scan);
        return;
      }
      const elapsedMs = Date.now() - startedAt;
      if (elapsedMs >= timing.pollTimeoutMs) throw createError('timeout');
      await delay(
        elapsedMs < timing.fastPollDurationMs
          ? timing.fastPollIntervalMs
          : timing.slowPollIntervalMs,
      );
    }
  }

  /** Starts or joins the polling of a scan. Never rejects. */
  function pollScan(id: string): Promise<void> {
    const activePoll = activePolls.get(id);
    if (activePoll) return activePoll;
    const poll = pollUntilFinished(id)
      .catch(error => failureStore.setState({ [id]: toFailure(error) }))
      .finally(() => {
        activePolls.delete(id);
        void serverData.account.refetchData();
      });
    activePolls.set(id, poll);
    failureStore.setState({ [id]: undefined });
    return poll;
  }

  /** Restarts a failed scan, or resumes polling after a timeout. */
  async function retryIdentification(id: string) {
    // Reading first keeps a retry whose response was lost from counting twice.
    const current = await api.getScan(id);
    const scan =
      current.status === 'failed' ? await api.retryScan(id) : current;
    failureStore.setState({ [id]: undefined });
    await storeScan(scan);
    void pollScan(id);
  }

  return { failureStore, storeScan, pollScan, retryIdentification };
}

export type Identification = ReturnType<typeof createIdentification>;
