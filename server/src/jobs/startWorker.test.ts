import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { ageRunningJobs, getJobStates } from '../../../test/server/jobs';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import {
  startServerOn,
  type TestServer,
} from '../../../test/server/testServer';
import { waitUntil } from '../../../test/server/waitUntil';
import { queryRows } from '../db/connection';
import { RECOGNITION_TIMEOUT_MS } from '../services/scans/identifyScan';
import { startBoss } from './jobQueue';

const api = setUpTestServer({ recognizer: undefined });
let worker: TestServer;

async function startWorker(): Promise<void> {
  worker = await startServerOn(api.databaseUrl, { mediaStore: api.mediaStore });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await worker.close();
});

async function startHangingScan() {
  await startWorker();
  worker.recognizer.hold();
  const user = await api.signIn();
  const scan = await user.startScan();
  await waitUntil(() => worker.recognizer.suspendedCount === 1);
  return { user, scan };
}

test("a dead worker's nightly and clean-up jobs resume after 20 seconds", async () => {
  // Release 1.0 stored this expiry.
  await queryRows('UPDATE pgboss.queue SET expire_seconds = 3600');
  const deadWorker = await startBoss(api.databaseUrl, api.context.logger);
  for (const [name, periodSeconds] of [
    ['nightly-valuation', secondsInDay],
    ['clean-up', secondsInHour],
  ] as const) {
    await deadWorker.sendThrottled(name, {}, {}, periodSeconds);
    await deadWorker.fetch(name);
    await ageRunningJobs(name);
  }
  await deadWorker.stop();

  await startWorker();

  for (const name of ['nightly-valuation', 'clean-up'] as const) {
    await expect(
      waitUntil(async () =>
        (await getJobStates(name)).every(state => state === 'completed'),
      ),
    ).resolves.toBe(true);
  }
});

test("a running scan's heartbeat postpones its expiry", async () => {
  const getExpiry = async () => {
    const [job] = await queryRows<{ expiry: Date }>(
      "SELECT started_on + expire_in AS expiry FROM pgboss.job WHERE name = 'identify-scan'",
    );
    return job.expiry;
  };
  await startHangingScan();
  const firstExpiry = await getExpiry();

  await waitUntil(async () => (await getExpiry()) > firstExpiry);

  expect(worker.recognizer.callCount).toBe(1);
  expect(worker.recognizer.lastSignal.aborted).toBe(false);
});

test('discarding a scan cancels its recognition', async () => {
  const { user, scan } = await startHangingScan();

  await user.requestOk('DELETE', `/scans/${scan.id}`);

  await expect(
    waitUntil(() => worker.recognizer.lastSignal.aborted),
  ).resolves.toBe(true);
});

test('a scan that times out fails and cancels its recognition', async () => {
  const startTimer = setTimeout;
  jest
    .spyOn(global, 'setTimeout')
    .mockImplementation((callback, delayMs, ...args) =>
      startTimer(
        callback,
        delayMs === RECOGNITION_TIMEOUT_MS ? 100 : delayMs,
        ...args,
      ),
    );
  const { user, scan } = await startHangingScan();

  await waitUntil(() => worker.recognizer.lastSignal.aborted);

  expect((await user.getScan(scan.id)).errorCode).toBe('recognition_failed');
});
