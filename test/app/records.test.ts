import { MAX_LENGTH } from '@foldline/contract';
import { refreshValue } from '../../app/src/hooks/useValuation';
import { MAX_FILE_COUNTS } from '../../app/src/services/imageFiles';
import { getPhotoSource } from '../../app/src/services/images';
import { MARKET_QUERY_KEY } from '../../app/src/services/queryClient';
import { waitUntil } from '../server/waitUntil';
import { FOUR_SALES, insertSales } from '../server/market';
import { setUpFixture } from './support/fixture';

const fixture = setUpFixture();

describe('the cache', () => {
  async function setUpCachedPoster() {
    const { phone, user } = await fixture.createSignedInPhone();
    const collection = await user.createCollection('Noir');
    const poster = await user.createPoster({ collectionId: collection.id });
    const thumbnail = getPhotoSource(poster.displayImageKey, 'thumbnail');
    await phone.app.serverData.refetchAll();
    await waitUntil(() => phone.app.images.getCachedUri(thumbnail));
    return { phone, user, poster, thumbnail };
  }

  test('a cold start offline shows collections, posters and thumbnails', async () => {
    const { phone, poster, thumbnail } = await setUpCachedPoster();
    phone.goOffline();

    await phone.restartApp();

    expect(phone.records.collections).toMatchObject([
      { name: 'Noir', posters: [poster] },
    ]);
    expect(phone.app.images.getCachedUri(thumbnail)).toMatch(
      /^data:image\/jpeg/,
    );
  });

  test("a deleted poster's images are removed at the next start", async () => {
    const { phone, user, poster } = await setUpCachedPoster();
    await phone.app.posters.deletePosters([poster.id]);
    await phone.syncEdits();

    await phone.restartApp();

    expect(await phone.device.imageLoader.listImages(user.id)).toEqual([]);
  });

  test('past the limit, the least recently used full photo is deleted', async () => {
    const { phone, user } = await fixture.createSignedInPhone();
    phone.proxy.injectFault('GET /images', { type: 'respond', status: 200 });
    const openPhoto = index =>
      phone.app.images.loadImage(getPhotoSource(`photo${index}`, 'full'));
    for (let index = 0; index < MAX_FILE_COUNTS.full; index += 1)
      await openPhoto(index);
    await openPhoto(0);

    await openPhoto(MAX_FILE_COUNTS.full);

    const fileNames = await phone.device.imageLoader.listImages(user.id);
    expect(fileNames).toHaveLength(MAX_FILE_COUNTS.full);
    expect(fileNames).not.toContain('photo1-full.jpg');
  });

  test('5,000 posters with full notes fit a store that refuses values over 2 MB', async () => {
    const notes = '絵'.repeat(MAX_LENGTH.notes);
    const { phone } = await fixture.createSignedInPhone(
      Array(5000).fill({ notes }),
    );
    phone.goOffline();

    await phone.restartApp();

    expect(
      phone.records.posters.filter(poster => poster.notes === notes),
    ).toHaveLength(5000);
  }, 120_000);

  test('records load when storage is full', async () => {
    const user = await fixture.server.signIn();
    await user.createCollection('Noir');
    const phone = await fixture.createPhone();
    phone.device.storage.isFull = true;

    await phone.signIn(user.email);

    expect(phone.records.collections).toMatchObject([{ name: 'Noir' }]);
  });

  test('a refetch keeps the references of unchanged records', async () => {
    const { phone, user, posterIds } = await fixture.createSignedInPhone([
      {},
      {},
    ]);
    const [deletedId, keptId] = posterIds.sort();
    const collectionId = await phone.app.collections.createCollection({
      name: 'Noir',
    });
    await phone.app.posters.movePosters([keptId], collectionId);
    await phone.syncEdits();
    const before = phone.records;

    await user.requestOk('DELETE', `/posters/${deletedId}`);
    await phone.app.serverData.refetchAll();

    expect(phone.getPoster(keptId)).toBe(before.postersById.get(keptId));
    expect(phone.records.collections).toHaveLength(1);
    expect(phone.records.collections[0]).toBe(before.collections[0]);
  });
});

describe('a connected network that cannot reach the server', () => {
  test.each([
    ['drops connections', { type: 'dropRequest' }],
    ['answers 502', { type: 'respond', status: 502 }],
    [
      'shows a Wi-Fi login page',
      { type: 'respond', status: 200, body: '<html>' },
    ],
  ])(
    'counts as offline while it %s, and recovers unprompted',
    async (_name, fault) => {
      const {
        phone,
        user,
        posterIds: [id],
      } = await fixture.createSignedInPhone([{}]);
      phone.proxy.injectFault('', fault);
      await phone.app.posters.deletePosters([id]);
      await waitUntil(() => !phone.session.connectivity.isOnline());

      phone.proxy.clearFaults();
      await waitUntil(() => phone.app.editQueue.getQueuedEdits().length === 0);

      expect((await user.request('GET', `/posters/${id}`)).status).toBe(404);
    },
  );
});

describe('values', () => {
  test('a second refresh is refused with the wait', async () => {
    const title = 'Paper Lanterns';
    const {
      phone,
      posterIds: [id],
    } = await fixture.createSignedInPhone([{ title }]);
    await insertSales({ title, year: 1975 }, FOUR_SALES);
    fixture.server.clock.set(new Date());
    await refreshValue(phone.app, id);
    fixture.server.clock.advance({ hours: 21 });

    await expect(refreshValue(phone.app, id)).rejects.toMatchObject({
      message: expect.stringContaining('3 hours'),
      retryAfterSeconds: 3 * 3600,
    });
  });

  test('a refresh whose response is lost still shows the new value', async () => {
    const title = 'Salt Road';
    const {
      phone,
      posterIds: [id],
    } = await fixture.createSignedInPhone([{ title }]);
    await insertSales({ title, year: 1975 }, FOUR_SALES);
    phone.proxy.injectFault('POST', { type: 'dropResponse' });

    await expect(refreshValue(phone.app, id)).rejects.toThrow();

    expect(await waitUntil(() => phone.records.totals.totalCents)).toBe(250_00);
  });

  test.each([
    [{ conditionGrade: 'C5' }, true],
    [{ notes: 'Framed' }, false],
  ])(
    'after the edit %j, valuations and trends are stale: %s',
    async (changes, expected) => {
      const {
        phone,
        posterIds: [id],
      } = await fixture.createSignedInPhone([{}]);
      const queryKey = [...MARKET_QUERY_KEY, 'valuation', id];
      await phone.app.queryClient.prefetchQuery({
        queryKey,
        queryFn: () => phone.app.api.getValuation(id),
      });

      await phone.editPoster(id, changes);
      await phone.syncEdits();

      expect(phone.app.queryClient.getQueryState(queryKey).isInvalidated).toBe(
        expected,
      );
    },
  );
});

describe('exports', () => {
  test('an export includes an edit that was still queued', async () => {
    const {
      phone,
      posterIds: [id],
    } = await fixture.createSignedInPhone([{}]);
    phone.proxy.injectFault('PATCH', { type: 'dropRequest' }, 1);
    await phone.editPoster(id, { seller: 'Ada Lane' });

    await phone.app.shareExport({ format: 'csv' });

    expect(phone.device.sharing.sharedFiles).toEqual([
      {
        fileName: expect.stringMatching(
          /^foldline-posters-\d{4}-\d\d-\d\d\.csv$/,
        ),
        mimeType: 'text/csv',
        content: expect.stringContaining('Ada Lane'),
      },
    ]);
  });

  test("an export of one collection omits the others' posters", async () => {
    const { phone } = await fixture.createSignedInPhone([
      { title: 'Night Ferry' },
    ]);
    const collectionId = await phone.app.collections.createCollection({
      name: 'Noir',
    });

    await phone.app.shareExport({ format: 'csv', collectionId });

    expect(phone.device.sharing.sharedFiles[0].content).not.toContain(
      'Night Ferry',
    );
  });
});

test('the sort order and layout survive a restart and a refetch', async () => {
  const { phone } = await fixture.createSignedInPhone();
  const preferences = { sortOrder: 'year', posterLayout: 'list' };
  await phone.app.serverData.preferences.updateData(() => preferences);

  await phone.restartApp();
  await phone.app.serverData.refetchAll();

  expect(phone.app.serverData.preferences.getData()).toEqual(preferences);
});
