import { randomUUID } from 'node:crypto';
import { expectError } from '../../../../test/server/expectError';
import { runInParallel } from '../../../../test/server/runInParallel';
import { setUpTestServer } from '../../../../test/server/setUpTestServer';
import { RELAXED_RATE_LIMITS } from '../../../../test/server/testServer';
import type { TestUser } from '../../../../test/server/TestUser';
import { queryRows } from '../../db/connection';
import { Scan } from '../../db/models/Scan';
import { startBoss } from '../../jobs/jobQueue';
import { MAX_PENDING_SCAN_COUNT } from './enqueueScan';

// With no worker, every scan stays pending.
const server = setUpTestServer({
  recognizer: undefined,
  rateLimits: {
    ...RELAXED_RATE_LIMITS,
    LIMIT_SCANS_PER_USER: MAX_PENDING_SCAN_COUNT + 1,
  },
});

let user: TestUser;
beforeEach(async () => {
  user = await server.signIn();
  await queryRows('DELETE FROM pgboss.job');
});

async function postScans(client: TestUser, scanCount: number) {
  const imageKey = await client.uploadImage();
  return runInParallel(scanCount, () =>
    client.request('POST', '/scans', { id: randomUUID(), imageKey }),
  );
}

describe('the cap on pending scans', () => {
  test("is a free user's scans left, also for parallel requests", async () => {
    await user.setScanCount(3);

    const replies = await postScans(user, 4);

    expect(replies.map(reply => reply.status).sort()).toEqual([
      200, 200, 429, 429,
    ]);
  });

  test('answers with Retry-After and leaves the monthly count alone', async () => {
    await user.setScanCount(4);
    await user.startScan();

    const [reply] = await postScans(user, 1);

    expectError(reply, 'rate_limited');
    expect(reply.headers.get('Retry-After')).toBe('2');
    expect((await user.getAccount()).scansThisMonth).toBe(4);
  });

  test('lets a subscriber queue a batch', async () => {
    await user.setEntitlement();

    const replies = await postScans(user, MAX_PENDING_SCAN_COUNT + 1);

    expect(replies.filter(reply => reply.status === 200)).toHaveLength(
      MAX_PENDING_SCAN_COUNT,
    );
  });

  test('does not use up the hourly limit', async () => {
    const scan = await user.startScan();
    await postScans(user, MAX_PENDING_SCAN_COUNT);
    await user.requestOk('DELETE', `/scans/${scan.id}`);

    expect((await user.startScan()).status).toBe('identifying');
  });

  test('refuses a retry without using it up', async () => {
    await user.setScanCount(4);
    const { id } = await user.startScan();
    await Scan.update(
      { status: 'failed', errorCode: 'recognition_failed' },
      { where: { id } },
    );
    await user.startScan();

    expectError(
      await user.request('POST', `/scans/${id}/retry`),
      'rate_limited',
    );
    expect((await user.getScan(id)).retriesLeft).toBe(3);
  });
});

test('a later batch alternates with the rest of an earlier one', async () => {
  const boss = await startBoss(server.databaseUrl, server.context.logger);
  async function fetchOwnerIds(jobCount: number): Promise<string[]> {
    const ownerIds: string[] = [];
    while (ownerIds.length < jobCount) {
      const [job] = await boss.fetch<{ userId: string }>('identify-scan');
      ownerIds.push(job.data.userId);
    }
    return ownerIds;
  }
  const other = await server.signIn();
  await user.setEntitlement();
  await postScans(user, 20);
  await fetchOwnerIds(10);
  await postScans(other, 2);

  const ownerIds = await fetchOwnerIds(5);
  await boss.stop();

  expect(ownerIds).toEqual([user.id, other.id, user.id, other.id, user.id]);
});
