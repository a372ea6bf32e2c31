// The fixture is the device state that release 1.0's own code wrote.
import { posterSchema, scanSummarySchema } from '@foldline/contract';
import { getPhotoSource } from '../../app/src/services/images';
import { insertPosters } from '../server/records';
import captured from './fixtures/storageVersion1.json';
import { setUpFixture } from './support/fixture';

const fixture = setUpFixture();

function readCapturedTable(table) {
  return Object.entries(captured.values)
    .filter(([key]) => key.includes(`/${table}/`))
    .flatMap(([, text]) => JSON.parse(text).data);
}

/** Recreates on the server the records that the phone has cached. */
async function insertCapturedRecords(user) {
  for (const { id, name, isUnsorted } of readCapturedTable('collections')) {
    if (!isUnsorted) await user.requestOk('POST', '/collections', { id, name });
  }
  await insertPosters(
    user.id,
    readCapturedTable('posters').map(({ id, title, updatedAt }) => ({
      id,
      title,
      updatedAt: new Date(updatedAt),
    })),
  );
}

/** Starts the app offline on the captured state, as a new user of the server. */
async function startUpgradedPhone() {
  fixture.server.clock.set(new Date(captured.capturedAt));
  const user = await fixture.server.signIn();
  const { values, pendingPhotos, images } = JSON.parse(
    JSON.stringify(captured).replaceAll(
      captured.values['session/userId'],
      user.id,
    ),
  );
  const phone = await fixture.createPhone();
  const { storage, tokenStore, photoFiles, imageLoader } = phone.device;
  phone.goOffline();
  await storage.setMany(values);
  await tokenStore.setToken(user.session.token);
  for (const [fileName, uri] of Object.entries(pendingPhotos)) {
    await photoFiles.saveFile(uri, fileName);
  }
  imageLoader.imagesByUser.set(user.id, new Map(Object.entries(images)));
  await phone.restartApp();
  return { phone, user };
}

describe('storage version 1, offline', () => {
  test('every cached record has the fields of the current contract', async () => {
    const { serverData } = (await startUpgradedPhone()).phone.app;
    const posters = serverData.getPosters();
    const scans = serverData.scans.getData();

    expect(posters).toEqual(posterSchema.array().length(3).parse(posters));
    expect(scans).toEqual(scanSummarySchema.array().length(1).parse(scans));
  });

  test('collections show their posters and totals with the queued edits', async () => {
    const { phone } = await startUpgradedPhone();

    expect(phone.records.collections).toMatchObject([
      { name: 'Travel', posters: [{ title: 'Night Ferry' }] },
      {
        name: 'Film Noir',
        totalCents: 250_00,
        posters: [{ notes: 'Queued offline', purchasePriceCents: 1200_50 }],
      },
    ]);
  });

  test('thumbnails stay cached', async () => {
    const { phone } = await startUpgradedPhone();

    const uris = phone.records.posters.map(poster =>
      phone.app.images.getCachedUri(
        getPhotoSource(poster.displayImageKey, 'thumbnail'),
      ),
    );

    expect(uris).toEqual([expect.any(String), expect.any(String)]);
  });

  test('a rejected edit keeps its text', async () => {
    const { phone } = await startUpgradedPhone();

    expect(phone.rejectedEdits).toMatchObject([
      { changes: [{ text: 'Lost a conflict' }], canApplyAgain: true },
    ]);
  });

  test('the pending photo and the unreviewed scan are listed', async () => {
    const { phone } = await startUpgradedPhone();

    expect(phone.scansToReview).toMatchObject([
      { stage: 'offline', photoUri: expect.any(String) },
      { stage: 'identified', title: 'Harbor of Glass' },
    ]);
  });
});

test('the unsent work of storage version 1 reaches the server', async () => {
  const { phone, user } = await startUpgradedPhone();
  await insertCapturedRecords(user);

  await phone.syncEdits();
  await phone.app.runSyncTasks();

  const { posters } = await user.requestOk('GET', '/posters');
  expect(posters.map(poster => poster.notes).sort()).toEqual([
    '',
    'Queued offline',
  ]);
  expect((await user.listCollections()).map(({ name }) => name).sort()).toEqual(
    ['Film Noir', 'Travel', 'Unsorted'],
  );
  expect((await user.requestOk('GET', '/scans')).scans).toHaveLength(1);
  expect((await user.getAccount()).plan).toBe('premium');
  expect(phone.rejectedEdits).toHaveLength(1);
});
