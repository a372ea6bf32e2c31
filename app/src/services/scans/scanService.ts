import { ignoreNotFound, isTransientError } from '../errors';
import { removeById } from '../records/lists';
import type { ServerData } from '../records/serverData';
import type { UserContext } from '../session/userContext';
import { createSyncTask } from '../tasks/syncTask';
import { applyMonthRollover, hasScansLeft } from './allowance';
import { loadDiscards } from './discards';
import { createIdentification } from './identification';
import { loadPendingScans } from './pendingScans';
import { createScanQueue } from './scanQueue';

/** "queued": stored while offline. "limit": nothing was stored or uploaded. */
type StartScanResult =
  { status: 'started' | 'queued'; scanId: string } | { status: 'limit' };

export async function loadScanService(
  context: UserContext,
  serverData: ServerData,
) {
  const { api, connectivity } = context;
  const [pendingScans, discards] = await Promise.all([
    loadPendingScans(context),
    loadDiscards(context, serverData),
  ]);
  const identification = createIdentification(context, serverData);
  const queue = createScanQueue(
    context,
    serverData,
    pendingScans,
    identification,
    discards,
  );
  const getServerScans = () => serverData.scans.getData() ?? [];
  const isOnServer = (id: string) =>
    getServerScans().some(scan => scan.id === id);

  const resumeLimitedScans = createSyncTask(context, async () => {
    if (!hasScansLeft(serverData.getAccount())) return;
    for (const { id, failure } of pendingScans.getScans()) {
      if (failure?.code === 'scan_limit') {
        await pendingScans.updateScan(id, { failure: null });
        void queue.sendScans();
      }
    }
    for (const { id, errorCode } of getServerScans()) {
      if (errorCode === 'scan_limit') {
        await identification.retryIdentification(id).catch(error => {
          if (isTransientError(error)) throw error;
        });
      }
    }
  });

  /** A cached "no scans left" is confirmed with the server when possible. */
  async function canStartScan(): Promise<boolean> {
    const cached = applyMonthRollover(serverData.getAccount(), new Date());
    if (hasScansLeft(cached)) return true;
    if (!connectivity.isOnline()) return false;
    return hasScansLeft(await serverData.reloadAccount().catch(() => cached));
  }

  serverData.account.onChange(resumeLimitedScans);

  return {
    pendingStore: pendingScans.store,
    discardStore: discards.store,
    failureStore: identification.failureStore,
    uploadStore: queue.uploadStore,
    getPhotoUri: pendingScans.getPhotoUri,
    storeScan: identification.storeScan,
    pollScan: identification.pollScan,
    deleteAllPhotos: pendingScans.deleteAllPhotos,
    canStartScan,

    async sendScans() {
      await discards.sendDiscards();
      await resumeLimitedScans();
      await queue.sendScans();
    },

    async startScan(photoUri: string): Promise<StartScanResult> {
      if (!(await canStartScan())) return { status: 'limit' };
      const scanId = await pendingScans.addScan(photoUri);
      if (!connectivity.isOnline()) return { status: 'queued', scanId };
      queue.sendScanFirst(scanId);
      return { status: 'started', scanId };
    },

    async retryScan(id: string) {
      if (isOnServer(id)) return identification.retryIdentification(id);
      await pendingScans.updateScan(id, { failure: null });
      queue.sendScanFirst(id);
    },

    /** Needs a connection only when the server already has the scan. */
    async discardScan(id: string) {
      const pending = pendingScans.findScan(id);
      if (isOnServer(id) || !pending) {
        await api.discardScan(id).catch(ignoreNotFound);
      } else if (pending.imageKey) {
        await discards.addDiscard(id);
      }
      await pendingScans.removeScan(id);
      queue.abortUpload(id);
      await serverData.scans.updateData(scans => removeById(scans, id));
    },
  };
}

export type ScanService = Awaited<ReturnType<typeof loadScanService>>;
