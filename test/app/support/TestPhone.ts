import type { PosterChanges } from '@foldline/contract';
import { TIMING, type Timing } from '../../../app/src/config/timing';
import { listRejectedEdits } from '../../../app/src/services/edits/rejectedEdits';
import { getScansLeft } from '../../../app/src/services/scans/allowance';
import {
  listScanProgress,
  type ScanStage,
} from '../../../app/src/services/scans/scanProgress';
import {
  createSession,
  type Session,
} from '../../../app/src/services/session/session';
import { createJpeg } from '../../server/photos';
import type { TestServer } from '../../server/testServer';
import { waitUntil } from '../../server/waitUntil';
import type { FaultProxy } from './faultProxy';
import { createMemoryDevice } from './memoryDevice';
import { toDataUri } from './memoryFiles';

/** Shortens only the intervals. A test shortens the timeout that it exercises. */
const TEST_TIMING: Timing = {
  ...TIMING,
  fastPollIntervalMs: 15,
  slowPollIntervalMs: 50,
  scanListPollIntervalMs: 100,
  probeIntervalMs: 20,
  retryDelayMs: 5,
  maxRetryDelayMs: 20,
};

/** The app's data layer on an in-memory device, behind its own fault proxy. */
export class TestPhone {
  readonly timing = { ...TEST_TIMING };
  readonly device: ReturnType<typeof createMemoryDevice>;
  session: Session;

  constructor(
    private readonly server: TestServer,
    readonly proxy: FaultProxy,
  ) {
    this.device = createMemoryDevice(proxy.url);
    this.session = createSession(this.device, this.timing);
  }

  get state() {
    return this.session.store.getState();
  }

  get app() {
    if (!this.state.user)
      throw new Error(`Session status is "${this.state.status}"`);
    return this.state.user;
  }

  get records() {
    const records = this.app.recordsView.getRecords();
    if (!records) throw new Error('Records are not loaded');
    return records;
  }

  get rejectedEdits() {
    return listRejectedEdits(
      this.app.editQueue.store.getState().items,
      this.records,
    );
  }

  get scansToReview() {
    const { scans, serverData } = this.app;
    return listScanProgress({
      pendingScans: scans.pendingStore.getState().items,
      serverScans: serverData.scans.getData(),
      pollFailures: scans.failureStore.getState(),
      discardedScans: scans.discardStore.getState().items,
      scansLeft: getScansLeft(serverData.getAccount()),
      isOnline: this.session.connectivity.isOnline(),
      getPhotoUri: scans.getPhotoUri,
    });
  }

  async signIn(email: string) {
    await this.session.requestCode(email);
    await this.session.verifyCode(
      email,
      this.server.mailer.getLatestCode(email),
    );
    await this.app.serverData.refetchAll();
  }

  /** Discards everything in memory and starts from the device's storage. */
  async restartApp() {
    this.session.stopSession();
    this.session = createSession(this.device, this.timing);
    await this.session.restoreSession();
  }

  goOffline() {
    this.proxy.setReachable(false);
    this.device.network.setConnected(false);
  }

  async goOnline() {
    this.proxy.setReachable(true);
    this.device.network.setConnected(true);
    await waitUntil(this.session.connectivity.isOnline);
  }

  /** Reconnects, and waits until every edit is confirmed or rejected. */
  async syncEdits() {
    await this.goOnline();
    await waitUntil(() => this.app.editQueue.getQueuedEdits().length === 0);
  }

  getPoster(id: string) {
    const poster = this.records.postersById.get(id);
    if (!poster) throw new Error(`Poster ${id} is not in the records`);
    return poster;
  }

  editPoster(id: string, values: PosterChanges) {
    return this.app.posters.editPoster(this.getPoster(id), values);
  }

  async startScan(): Promise<string> {
    const result = await this.app.scans.startScan(
      toDataUri(await createJpeg()),
    );
    if (result.status === 'limit') throw new Error('No scans are left');
    return result.scanId;
  }

  waitForScanStage(id: string, stage: ScanStage) {
    return waitUntil(() =>
      this.scansToReview.find(scan => scan.id === id && scan.stage === stage),
    );
  }

  close() {
    this.session.stopSession();
    this.proxy.close();
  }
}
