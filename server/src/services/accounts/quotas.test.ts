import { randomUUID } from 'node:crypto';
import { sumBy } from 'es-toolkit';
import { expectError } from '../../../../test/server/expectError';
import { createImageForm, createJpeg } from '../../../../test/server/photos';
import { runInParallel } from '../../../../test/server/runInParallel';
import { setUpTestServer } from '../../../../test/server/setUpTestServer';
import type { TestUser } from '../../../../test/server/TestUser';
import { Collection } from '../../db/models/Collection';
import { Image } from '../../db/models/Image';
import { Poster } from '../../db/models/Poster';
import {
  assertPosterQuota,
  MAX_COLLECTION_COUNT,
  MAX_POSTER_COUNT,
  MAX_STORED_BYTES,
} from './quotas';
import { withUserLock } from './users';

const server = setUpTestServer();

let user: TestUser;
beforeEach(async () => {
  user = await server.signIn();
});
afterEach(() => jest.restoreAllMocks());

describe('the storage quota', () => {
  const postImage = async () =>
    user.request('POST', '/images', createImageForm(await createJpeg()));

  async function fillStorage(totalBytes: number): Promise<void> {
    const rowCount = 64;
    await Image.bulkCreate(
      Array(rowCount).fill({
        userId: user.id,
        byteCount: totalBytes / rowCount,
        lastUsedAt: new Date(),
      }),
    );
  }

  test('counts every stored variant of an upload', async () => {
    const key = await user.uploadImage();

    const files = [...server.mediaStore.files].filter(([name]) =>
      name.startsWith(key),
    );
    expect((await Image.findByPk(key)).byteCount).toBe(
      sumBy(files, ([, bytes]) => bytes.length),
    );
  });

  test("refuses a free user's upload and stores no file", async () => {
    await fillStorage(MAX_STORED_BYTES.free);
    const fileCount = server.mediaStore.files.size;

    expectError(await postImage(), 'quota_exceeded');
    expect(server.mediaStore.files.size).toBe(fileCount);
  });

  test.each([
    [200, MAX_STORED_BYTES.free],
    [409, MAX_STORED_BYTES.premium],
  ])(
    'answers %i to a subscriber with %i bytes',
    async (status, storedBytes) => {
      await user.setEntitlement();
      await fillStorage(storedBytes);

      expect((await postImage()).status).toBe(status);
    },
  );
});

test('the collection quota admits one of two parallel requests for the last slot', async () => {
  await Collection.bulkCreate(
    Array.from({ length: MAX_COLLECTION_COUNT - 1 }, (_item, index) => ({
      userId: user.id,
      name: `${index}`,
      nameKey: `${index}`,
      createdAt: new Date(),
    })),
  );

  const replies = await runInParallel(2, index =>
    user.request('POST', '/collections', {
      id: randomUUID(),
      name: `Last ${index}`,
    }),
  );

  expect(replies.map(({ body }) => body.error?.code).sort()).toEqual([
    'quota_exceeded',
    undefined,
  ]);
});

describe('the poster quota', () => {
  // Inserting 50,000 posters would take several seconds a test.
  const stubPosterCount = (posterCount: number) =>
    jest.spyOn(Poster, 'count').mockResolvedValue(posterCount);

  test('admits the last poster', async () => {
    stubPosterCount(MAX_POSTER_COUNT - 1);

    expect((await user.createPoster()).title).toBe('Harbor of Glass');
  });

  test('refuses a save into a full account', async () => {
    stubPosterCount(MAX_POSTER_COUNT);

    await expect(user.createPoster()).rejects.toThrow('quota_exceeded');
  });

  test('tells how much of a batch would fit', async () => {
    stubPosterCount(MAX_POSTER_COUNT - 3);

    await expect(
      withUserLock(user.id, transaction =>
        assertPosterQuota(user.id, 4, transaction),
      ),
    ).rejects.toThrow(
      'up to 50,000 posters. There is room for 3 more posters.',
    );
  });
});
