import {
  createTestDatabase,
  type TestDatabase,
} from '../../../test/server/database';
import { startDatabaseProxy } from '../../../test/server/databaseProxy';
import { expectError } from '../../../test/server/expectError';
import { insertUser } from '../../../test/server/records';
import { runInParallel } from '../../../test/server/runInParallel';
import { startServerOn } from '../../../test/server/testServer';
import { waitUntil } from '../../../test/server/waitUntil';
import { withUserLock } from '../services/accounts/users';
import { connectDatabase, getDatabase, queryRows } from './connection';

let database: TestDatabase;
let proxy: Awaited<ReturnType<typeof startDatabaseProxy>>;

beforeAll(async () => {
  database = await createTestDatabase();
  proxy = await startDatabaseProxy(database.url);
  await connectDatabase(proxy.url);
  // Sequelize warns that it cannot roll back on a lost connection.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterAll(async () => {
  await proxy.close();
  await getDatabase().close();
  await database.drop();
});

test('a query that runs longer than the silence check succeeds', async () => {
  await expect(queryRows('SELECT pg_sleep(4.5)')).resolves.toHaveLength(1);
});

test('a transaction whose connection goes silent fails and releases its locks', async () => {
  const user = await insertUser();

  await expect(
    withUserLock(user.id, async transaction => {
      proxy.silenceConnections();
      await queryRows('SELECT 1', {}, transaction);
    }),
  ).rejects.toThrow('stopped responding');

  await expect(withUserLock(user.id, async () => 'locked')).resolves.toBe(
    'locked',
  );
});

test('a server answers 503 while its database is silent, and then recovers', async () => {
  const countListeners = async () =>
    (
      await queryRows(
        "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'",
      )
    ).length;
  const server = await startServerOn(proxy.url);
  try {
    const user = await server.signIn();
    await waitUntil(countListeners);
    proxy.setReachable(false);
    proxy.silenceConnections();

    const replies = await runInParallel(10, () => user.request('GET', '/me'));
    proxy.setReachable(true);

    for (const reply of replies) expectError(reply, 'unavailable');
    await waitUntil(async () => (await countListeners().catch(() => 0)) === 2);
    const { errorCode } = await user.runScan();
    expect(errorCode).not.toBe('recognition_failed');
  } finally {
    await server.close();
  }
}, 60_000);
