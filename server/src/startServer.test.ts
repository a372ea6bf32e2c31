import { randomUUID } from 'node:crypto';
import { startNodeProcess } from '../../test/server/childProcess';
import {
  createTestDatabase,
  runMaintenanceQuery,
  type TestDatabase,
} from '../../test/server/database';
import { expectError } from '../../test/server/expectError';
import {
  ageRunningJobs,
  getJobStates,
  waitForScanJobs,
} from '../../test/server/jobs';
import { FOUR_SALES, insertSales, insertWork } from '../../test/server/market';
import { insertPosters } from '../../test/server/records';
import { runInParallel } from '../../test/server/runInParallel';
import { createMatch } from '../../test/server/ScriptedRecognizer';
import { startServerOn, type TestServer } from '../../test/server/testServer';
import { createPosterEdit, TestUser } from '../../test/server/TestUser';
import { waitUntil } from '../../test/server/waitUntil';
import { getDatabase, queryRows } from './db/connection';
import type { ServerOptions } from './startServer';

let database: TestDatabase;
/** Serves HTTP and runs no jobs. */
let api: TestServer;
let user: TestUser;
let work: { id: string };
const workers: TestServer[] = [];

beforeAll(async () => {
  database = await createTestDatabase();
  work = await insertWork({ title: 'Night Orchard' });
  api = await startServerOn(database.url, { recognizer: undefined });
});
beforeEach(async () => {
  user = await api.signIn();
});
afterEach(() => Promise.all(workers.splice(0).map(worker => worker.close())));
afterAll(async () => {
  await api.close();
  await database.drop();
});

async function startWorker(overrides?: Partial<ServerOptions>) {
  const worker = await startServerOn(database.url, {
    mediaStore: api.mediaStore,
    ...overrides,
  });
  worker.recognizer.defaultResult = { matches: [createMatch(work)] };
  workers.push(worker);
  return worker;
}

async function expectCountedOnce(scanId: string) {
  await waitForScanJobs();
  expect((await user.getScan(scanId)).status).toBe('identified');
  expect((await user.getAccount()).scansThisMonth).toBe(1);
}

test('a worker-only server serves the health check and no API', async () => {
  const { client } = await startWorker({ isApiEnabled: false });
  expect((await client.request('GET', '/health')).status).toBe(200);
  expectError(await client.request('GET', '/me'), 'not_found');
});

test('a night that passed during downtime runs once, on one of two workers', async () => {
  await insertSales({ title: 'Harbor of Glass', year: 1975 }, FOUR_SALES);
  const [poster] = await insertPosters(user.id, [{}]);
  await queryRows("DELETE FROM pgboss.job WHERE name = 'nightly-valuation'");

  await runInParallel(2, () => startWorker());
  await waitUntil(async () =>
    (await getJobStates('nightly-valuation')).includes('completed'),
  );

  expect(await getJobStates('nightly-valuation')).toEqual(['completed']);
  expect((await user.getPoster(poster.id)).currentValueCents).toBe(25_000);
});

test('two servers with workers share the scans and the limit', async () => {
  const servers = await runInParallel(2, () => startWorker());
  for (const server of servers) server.recognizer.hold();
  await user.setEntitlement();
  const imageKey = await user.uploadImage();
  const scanIds = Array.from({ length: 8 }, () => randomUUID());
  // Every scan is sent to both servers, as after a lost reply.
  await Promise.all(
    servers.flatMap(({ url }) =>
      scanIds.map(id =>
        new TestUser(url, user.session).requestOk('POST', '/scans', {
          id,
          imageKey,
        }),
      ),
    ),
  );
  await waitUntil(() =>
    servers.every(server => server.recognizer.suspendedCount === 2),
  );
  await user.setEntitlement({ status: 'expired' });
  for (const server of servers) server.recognizer.release();

  const scans = await Promise.all(scanIds.map(id => user.waitForScan(id)));
  expect(scans.filter(scan => scan.status === 'identified')).toHaveLength(5);
  expect((await user.getAccount()).scansThisMonth).toBe(5);
  expect(
    servers[0].recognizer.callCount + servers[1].recognizer.callCount,
  ).toBe(8);
});

describe('a scan', () => {
  test('whose worker is killed is finished by another', async () => {
    const workerProcess = startNodeProcess(['test/server/hangingWorker.ts'], {
      DATABASE_URL: database.url,
    });
    try {
      await waitUntil(() => workerProcess.getOutput().includes('ready'));
      const scan = await user.startScan();
      await waitUntil(() => workerProcess.getOutput().includes('scan started'));
      workerProcess.kill('SIGKILL');
      await workerProcess.exitCode;

      await startWorker();
      await ageRunningJobs('identify-scan');
      await expectCountedOnce(scan.id);
    } finally {
      workerProcess.kill('SIGKILL');
    }
  }, 60_000);

  test('that runs twice at the same time is counted once', async () => {
    const { recognizer } = await startWorker();
    recognizer.hold();
    const scan = await user.startScan();
    await waitUntil(() => recognizer.suspendedCount === 1);
    await queryRows(
      "UPDATE pgboss.job SET state = 'retry' WHERE name = 'identify-scan'",
    );
    await waitUntil(() => recognizer.suspendedCount === 2);
    await workers.pop()?.close();
    await expectCountedOnce(scan.id);
  });

  test('that keeps killing workers fails without another run', async () => {
    const scan = await user.startScan();
    await queryRows(
      "UPDATE pgboss.job SET retry_count = 4 WHERE name = 'identify-scan'",
    );
    const { recognizer } = await startWorker();
    expect(await user.waitForScan(scan.id)).toMatchObject({
      errorCode: 'recognition_failed',
      retriesLeft: 3,
    });
    expect(recognizer.callCount).toBe(0);
  });
});

describe('when database connections drop', () => {
  const terminateBackends = (condition: string) =>
    runMaintenanceQuery(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND ${condition}`,
      [database.name],
    );
  const setConnectionsAllowed = (isAllowed: boolean) =>
    runMaintenanceQuery(
      `ALTER DATABASE ${database.name} ALLOW_CONNECTIONS ${isAllowed}`,
    );
  const waitForBackend = (condition: string) =>
    waitUntil(
      async () =>
        (
          await queryRows(
            `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND ${condition}`,
          )
        ).length,
    );

  test('requests get 503, and a running scan finishes after the outage', async () => {
    const worker = await startWorker();
    worker.recognizer.hold();
    const scan = await user.startScan();
    await waitUntil(() => worker.recognizer.suspendedCount === 1);

    await setConnectionsAllowed(false);
    await terminateBackends('true');
    await waitUntil(
      async () => (await api.client.request('GET', '/health')).status === 503,
    );
    worker.recognizer.release();
    await waitUntil(() =>
      worker.logLines.some(line => line.includes('Job failed')),
    );
    const reply = await user.request('GET', '/me');
    await setConnectionsAllowed(true);

    expectError(reply, 'unavailable');
    await ageRunningJobs('identify-scan');
    await expectCountedOnce(scan.id);
    await waitForBackend("query LIKE 'LISTEN%'");
  });

  test('an edit that was cut off can be sent again', async () => {
    const [{ id }] = await insertPosters(user.id, [{}]);
    const edit = createPosterEdit(await user.getPoster(id), {
      notes: 'Framed',
    });

    // Sequelize warns that it cannot roll back on the lost connection.
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    const reply = await getDatabase().transaction(async transaction => {
      // Stops the edit after its UPDATE and before its commit.
      await queryRows('LOCK applied_edits IN SHARE MODE', {}, transaction);
      const pendingReply = user.request('PATCH', `/posters/${id}`, edit);
      const isBlockedEdit =
        "wait_event_type = 'Lock' AND query LIKE 'INSERT INTO \"applied_edits\"%'";
      await waitForBackend(isBlockedEdit);
      await terminateBackends(isBlockedEdit);
      return pendingReply;
    });

    expectError(reply, 'unavailable');
    expect((await user.getPoster(id)).notes).toBe('');
    expect(await user.requestOk('PATCH', `/posters/${id}`, edit)).toMatchObject(
      { notes: 'Framed' },
    );
  });
});
