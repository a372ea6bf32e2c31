import { randomUUID } from 'node:crypto';
import { createPosterCache } from '../../app/src/services/storage/caches';
import { loadDurableList } from '../../app/src/services/storage/durableList';
import { decodeValue } from '../../app/src/services/storage/format';
import { createUserStorage } from '../../app/src/services/storage/userStorage';
import { createLifecycle } from '../../app/src/services/tasks/lifecycle';
import { MemoryStorage } from './support/memoryStores';

function setUpStorage() {
  const store = new MemoryStorage();
  return { store, storage: createUserStorage(store, 'ada', createLifecycle()) };
}

describe('decodeValue', () => {
  const migrations = [
    (_table, data) => `${data} v2`,
    (_table, data) => `${data} v3`,
  ];

  test('reads version 1', () => {
    expect(decodeValue('proofs', '{"version":1,"data":{"proof":"p"}}')).toEqual(
      { proof: 'p' },
    );
  });

  test.each([
    [1, 'value v2 v3'],
    [2, 'value v3'],
    [3, 'value'],
  ])('applies the migrations after version %i', (version, expected) => {
    expect(
      decodeValue(
        'edits',
        JSON.stringify({ version, data: 'value' }),
        migrations,
      ),
    ).toBe(expected);
  });

  test('ignores a value from a newer app version', () => {
    expect(
      decodeValue('edits', '{"version":4,"data":"value"}', migrations),
    ).toBeUndefined();
  });
});

describe('the poster cache', () => {
  const posters = Array.from({ length: 1000 }, () => ({ id: randomUUID() }));

  test('rewrites one chunk for one deleted poster', async () => {
    const { store, storage } = setUpStorage();
    const cache = createPosterCache(storage);
    await cache.writeData({ posters });
    const setMany = jest.spyOn(store, 'setMany');

    await cache.writeData({ posters: posters.slice(1) });

    expect(Object.keys(setMany.mock.calls[0][0])).toHaveLength(1);
  });

  test('is ignored as a whole when one chunk is corrupt', async () => {
    const { store, storage } = setUpStorage();
    await createPosterCache(storage).writeData({ posters });
    store.values.set('user/ada/posters/7', '{"vers');

    expect(await createPosterCache(storage).readData()).toBeUndefined();
  });
});

test('a durable list keeps its order whatever the order of the keys', async () => {
  const { store, storage } = setUpStorage();
  store.getAllKeys = async () => [...store.values.keys()].sort();
  await (
    await loadDurableList(storage, 'edits')
  ).addItems([{ id: 'c' }, { id: 'b' }]);
  await (await loadDurableList(storage, 'edits')).addItems([{ id: 'a' }]);

  const list = await loadDurableList(storage, 'edits');

  expect(list.getItems().map(({ id }) => id)).toEqual(['c', 'b', 'a']);
});
