import { createTestDatabase } from '../../../../test/server/database';
import { queryRows } from '../../db/connection';
import { createCatalogCache } from './catalogCache';

const LONG_TIMEOUT_MS = 60_000;

let database;

beforeAll(async () => {
  database = await createTestDatabase('catalog_cache');
});

afterAll(() => database.drop());

function incrementRevision() {
  return queryRows('UPDATE catalog_revision SET revision = revision + 1');
}

function createLoader() {
  return jest.fn().mockResolvedValueOnce('first').mockResolvedValue('second');
}

test('keeps the value while the revision is unchanged', async () => {
  const cache = await createCatalogCache(createLoader(), LONG_TIMEOUT_MS);

  expect(await cache.getCurrent()).toBe('first');
});

test('reloads once for concurrent calls after an import', async () => {
  const load = createLoader();
  const cache = await createCatalogCache(load, LONG_TIMEOUT_MS);
  await incrementRevision();

  const values = await Promise.all([cache.getCurrent(), cache.getCurrent()]);

  expect(values).toEqual(['second', 'second']);
  expect(load).toHaveBeenCalledTimes(2);
});

test('gives the previous value when a reload exceeds the timeout', async () => {
  const load = createLoader().mockReturnValueOnce(new Promise(() => {}));
  const cache = await createCatalogCache(load, 1);
  await incrementRevision();

  expect(await cache.getCurrent()).toBe('first');
});

test('tries again after a failed reload', async () => {
  const load = createLoader().mockRejectedValueOnce(
    new Error('connection lost'),
  );
  const cache = await createCatalogCache(load, LONG_TIMEOUT_MS);
  await incrementRevision();

  await expect(cache.getCurrent()).rejects.toThrow('connection lost');
  expect(await cache.getCurrent()).toBe('second');
});
