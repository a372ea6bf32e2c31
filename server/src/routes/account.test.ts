import { startNodeProcess } from '../../../test/server/childProcess';
import { findTablesContaining } from '../../../test/server/database';
import { expectError } from '../../../test/server/expectError';
import { FOUR_SALES, insertSales } from '../../../test/server/market';
import { createImageForm, createJpeg } from '../../../test/server/photos';
import { importSheet, uploadSheet } from '../../../test/server/posterImports';
import { runInParallel } from '../../../test/server/runInParallel';
import { setUpTestServer } from '../../../test/server/setUpTestServer';
import { startServerOn } from '../../../test/server/testServer';
import { createProof } from '../../../test/server/TestUser';
import { waitUntil } from '../../../test/server/waitUntil';
import { createSaleBody } from '../../../test/valuation/ownSales';
import { queryRows } from '../db/connection';
import { Image } from '../db/models/Image';

const server = setUpTestServer({ scanConcurrency: 1 });

const FUTURE = '2999-01-01T00:00:00.000Z';
const PAST = '2020-01-01T00:00:00.000Z';

describe('the plan', () => {
  test.each([
    ['active', FUTURE, 'premium', 'active'],
    ['grace', FUTURE, 'premium', 'grace'],
    ['active', PAST, 'free', 'expired'],
    ['grace', PAST, 'free', 'expired'],
    ['expired', FUTURE, 'free', 'expired'],
    ['none', null, 'free', 'none'],
  ] as const)(
    'for a purchase that is %s until %s is %s',
    async (status, expiresAt, plan, expectedStatus) => {
      const user = await server.signIn();
      await user.setEntitlement({ status, expiresAt });
      expect(await user.getAccount()).toMatchObject({
        plan,
        entitlement: { status: expectedStatus },
      });
    },
  );

  test('turns free when the entitlement ends', async () => {
    server.clock.set('2030-05-01T00:00:00Z');
    const user = await server.signIn();
    await user.setEntitlement({ expiresAt: '2030-05-02T00:00:00.000Z' });
    server.clock.advance({ days: 1 });
    expect((await user.getAccount()).plan).toBe('free');
  });

  test('is not lowered by restoring an older, expired purchase', async () => {
    const user = await server.signIn();
    await user.setEntitlement({ expiresAt: FUTURE });
    const account = await user.setEntitlement({
      purchaseId: 'older',
      status: 'expired',
    });
    expect(account.plan).toBe('premium');
  });

  test('ignores what a client claims beside an invalid proof', async () => {
    const user = await server.signIn();
    expectError(
      await user.request('POST', '/entitlement', {
        proof: 'premium',
        plan: 'premium',
      }),
      'purchase_refused',
    );
    expect((await user.getAccount()).plan).toBe('free');
  });

  test('stays free on a server without a verifier', async () => {
    const releaseServer = await startServerOn(server.databaseUrl, {
      purchaseVerifier: undefined,
      recognizer: undefined,
    });
    const user = await releaseServer.signIn();
    const reply = await user.request('POST', '/entitlement', {
      proof: createProof(),
    });
    await releaseServer.close();
    expectError(reply, 'purchase_refused');
  });

  test('is granted to one account per purchase', async () => {
    const proof = createProof();
    const users = await runInParallel(3, () => server.signIn());
    const replies = await Promise.all(
      users.map(user => user.request('POST', '/entitlement', { proof })),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409, 409]);
  });

  test('is granted by plan:grant through the end of the day', async () => {
    const user = await server.signIn();
    const command = startNodeProcess(
      [
        'server/src/cli/grantPlan.ts',
        user.email.toUpperCase(),
        '--until',
        '2999-01-01',
      ],
      { DATABASE_URL: server.databaseUrl },
    );
    expect(await command.exitCode).toBe(0);
    expect(await user.getAccount()).toMatchObject({
      plan: 'premium',
      entitlement: { expiresAt: '2999-01-01T23:59:59.999Z' },
    });
  });
});

test('GET /me counts the current UTC month', async () => {
  server.clock.set('2030-12-31T23:59:59Z');
  const user = await server.signIn();
  await user.setScanCount(5);
  expect(await user.getAccount()).toMatchObject({
    scansThisMonth: 5,
    scanMonth: '2030-12',
    scansResetAt: '2031-01-01T00:00:00.000Z',
  });
  server.clock.advance({ seconds: 1 });
  expect(await user.getAccount()).toMatchObject({
    scansThisMonth: 0,
    scanMonth: '2031-01',
  });
});

describe('account deletion', () => {
  const waitForImageCleanUp = () =>
    waitUntil(
      async () => (await Image.count({ where: { userId: null } })) === 0,
    );

  test('leaves no row or image', async () => {
    await insertSales({ title: 'Harbor of Glass', year: 1975 }, FOUR_SALES);
    const user = await server.signIn();
    await user.setEntitlement();
    const collection = await user.createCollection('Vintage');
    const poster = await user.createPoster({ collectionId: collection.id });
    await user.editPoster(poster, { notes: 'A gift' });
    await server.client.requestOk('POST', '/auth/code', { email: user.email });

    await user.requestOk('DELETE', '/account');
    await waitForImageCleanUp();

    for (const value of [user.id, user.email, poster.id, poster.imageKey]) {
      expect(await findTablesContaining(value)).toEqual([]);
    }
    expect(server.mediaStore.hasImage(poster.imageKey)).toBe(false);
  });

  test('leaves no private title, sale, share, want or spreadsheet', async () => {
    const text = 'Quillfeather';
    const user = await server.signIn();
    const { id, workId } = await user.addPoster({ manual: { title: text } });
    const sale = await user.requestOk(
      'POST',
      '/sales',
      createSaleBody({ posterId: id, source: text }),
    );
    await user.requestOk('POST', `/sales/${sale.id}/share`);
    await user.requestOk('POST', '/wanted-posters', { workId });
    await importSheet(user, `Title\n${text}`);
    await uploadSheet(user, `Title\n${text}`);

    await user.requestOk('DELETE', '/account');

    for (const value of [user.id, text, workId, sale.id]) {
      expect(await findTablesContaining(value)).toEqual([]);
    }
  });

  test('tells every other phone that the account is gone', async () => {
    const firstPhone = await server.signIn();
    const secondPhone = await server.signIn(firstPhone.email);
    await firstPhone.requestOk('DELETE', '/account');
    expectError(await secondPhone.request('GET', '/me'), 'account_deleted');
  });

  test('leaves nothing of a running and a queued scan', async () => {
    const [user, otherUser] = await runInParallel(2, () => server.signIn());
    const initialFileNames = new Set(server.mediaStore.files.keys());
    server.recognizer.queuedResults.push({
      straightenedJpeg: await createJpeg(),
    });
    server.recognizer.hold();
    const scans = [await user.startScan(), await user.startScan()];
    await waitUntil(() => server.recognizer.suspendedCount === 1);

    await user.requestOk('DELETE', '/account');
    for (const scan of scans) {
      expect(await findTablesContaining(scan.id)).toEqual([]);
    }
    server.recognizer.release();
    // With a concurrency of 1, this ends after the deleted user's job.
    const laterScan = await otherUser.runScan();
    await waitForImageCleanUp();

    const leftoverFileNames = [...server.mediaStore.files.keys()].filter(
      name =>
        !initialFileNames.has(name) && !name.startsWith(laterScan.imageKey),
    );
    expect(leftoverFileNames).toEqual([]);
  });

  test('leaves no file of an upload in flight', async () => {
    const user = await server.signIn();
    const fileCount = server.mediaStore.files.size;
    server.mediaStore.hold();
    const upload = user.request(
      'POST',
      '/images',
      createImageForm(await createJpeg()),
    );
    await waitUntil(() => server.mediaStore.suspendedCount > 0);

    await user.requestOk('DELETE', '/account');
    await waitForImageCleanUp();
    server.mediaStore.release();

    expectError(await upload, 'account_deleted');
    expect(server.mediaStore.files.size).toBe(fileCount);
  });

  test('retries the removal of images after a storage failure', async () => {
    const user = await server.signIn();
    const imageKey = await user.uploadImage();
    server.mediaStore.failure = new Error('EROFS');
    await user.requestOk('DELETE', '/account');
    await waitUntil(
      async () =>
        (await queryRows("SELECT id FROM pgboss.job WHERE state = 'retry'"))
          .length,
    );
    expect(server.mediaStore.hasImage(imageKey)).toBe(true);

    server.mediaStore.failure = null;
    await queryRows(
      "UPDATE pgboss.job SET start_after = now() WHERE state = 'retry'",
    );
    await waitForImageCleanUp();
    expect(server.mediaStore.hasImage(imageKey)).toBe(false);
  });
});
