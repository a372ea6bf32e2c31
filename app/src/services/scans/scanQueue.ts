import { MAX_RETRY_COUNT, type Scan } from '@foldline/contract';
import {
  createError,
  hasErrorCode,
  ignoreNotFound,
  isTransientError,
  toFailure,
} from '../errors';
import type { ServerData } from '../records/serverData';
import type { UserContext } from '../session/userContext';
import { canSync, createSyncTask } from '../tasks/syncTask';
import { hasScansLeft } from './allowance';
import type { Discards } from './discards';
import type { Identification } from './identification';
import type { PendingScan, PendingScans } from './pendingScans';
import { createPhotoUpload } from './photoUpload';

/**
 * Takes pending scans through upload and identification. They run one at a
 * time, so that each limit check sees the count left by the previous scan.
 */
export function createScanQueue(
  context: UserContext,
  serverData: ServerData,
  pendingScans: PendingScans,
  identification: Identification,
  discards: Discards,
) {
  const { api, connectivity } = context;
  const upload = createPhotoUpload(context);
  const retryCounts = new Map<string, number>();
  let priorityScanId: string | undefined;

  /** Resolves with null when the scan was discarded before its upload. */
  async function submitScan({
    id,
    imageKey,
  }: PendingScan): Promise<Scan | null> {
    if (imageKey) {
      // A 404 means that the server has since removed the unreferenced image.
      const scan = await api.startScan(id, imageKey).catch(ignoreNotFound);
      if (scan) return scan;
    }
    const account = await serverData.reloadAccount();
    if (!hasScansLeft(account)) throw createError('scan_limit');
    if (!pendingScans.findScan(id)) return null;
    const photoUri = pendingScans.getPhotoUri(id);
    if (!photoUri) throw createError('photo_unreadable');
    const uploadedKey = await upload.uploadPhoto(id, photoUri);
    await pendingScans.updateScan(id, { imageKey: uploadedKey });
    return api.startScan(id, uploadedKey);
  }

  async function processScan(pending: PendingScan) {
    const scan = await submitScan(pending).finally(async () => {
      // The user discarded the scan while the request was in flight.
      if (!pendingScans.findScan(pending.id))
        await discards.addDiscard(pending.id);
    });
    if (!scan || !pendingScans.findScan(scan.id)) return;
    await identification.storeScan(scan);
    await identification.pollScan(scan.id);
    if (canSync(context)) await pendingScans.removeScan(scan.id);
  }

  /** Rethrows `error` to make the sync task retry with backoff. */
  async function handleFailure(id: string, error: unknown) {
    // Neither an outage nor a full queue on the server uses a retry.
    if (hasErrorCode(error, 'offline', 'rate_limited')) throw error;
    if (isTransientError(error)) {
      await connectivity.probeServer();
      if (!canSync(context) || !pendingScans.findScan(id)) return;
      const retryCount = retryCounts.get(id) ?? 0;
      if (retryCount < MAX_RETRY_COUNT) {
        retryCounts.set(id, retryCount + 1);
        throw error;
      }
    }
    retryCounts.delete(id);
    await pendingScans.updateScan(id, { failure: toFailure(error) });
  }

  function findNextScan() {
    const queued = pendingScans.getScans().filter(scan => !scan.failure);
    return queued.find(scan => scan.id === priorityScanId) ?? queued[0];
  }

  const sendScans = createSyncTask(context, async () => {
    while (canSync(context)) {
      const scan = findNextScan();
      if (!scan) return;
      await processScan(scan).catch(error => handleFailure(scan.id, error));
    }
  });

  return {
    uploadStore: upload.store,
    abortUpload: upload.abortUpload,
    sendScans,

    /** Sends the scan that the user is waiting for ahead of the backlog. */
    sendScanFirst(id: string) {
      priorityScanId = id;
      // Detects a dead network sooner than the request's own timeout would.
      void connectivity.probeServer();
      void sendScans();
    },
  };
}
