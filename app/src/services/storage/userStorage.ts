import { chunk } from 'es-toolkit';
import type { KeyValueStore } from '../device';
import { createError } from '../errors';
import type { Lifecycle } from '../tasks/lifecycle';
import { createMutex } from '../tasks/scheduling';
import { decodeValue, encodeValue, type Table } from './format';

/** SQLite before Android 12 allows 999 parameters in a statement. */
const KEY_BATCH_SIZE = 500;

/** One user's values, under the keys `user/<userId>/<table>/<id>`. */
export function createUserStorage(
  store: KeyValueStore,
  userId: string,
  lifecycle: Lifecycle,
) {
  const runExclusive = createMutex();
  const getKey = (table: Table, id = '') => `user/${userId}/${table}/${id}`;

  async function listKeyBatches(tables: readonly Table[]) {
    const prefixes = tables.map(table => getKey(table));
    const keys = await store.getAllKeys();
    return chunk(
      keys.filter(key => prefixes.some(prefix => key.startsWith(prefix))),
      KEY_BATCH_SIZE,
    );
  }

  async function runWrite(write: () => Promise<void>) {
    // A late response must not recreate data after sign-out or deletion.
    if (lifecycle.isStopped()) throw createError('unauthorized');
    try {
      await runExclusive(write);
    } catch (error) {
      throw createError('storage_full', error);
    }
  }

  return {
    /** Omits values that cannot be decoded. */
    async readValues<T>(table: Table): Promise<T[]> {
      const batches = await listKeyBatches([table]);
      const results = await Promise.all(
        batches.map(keys => store.getMany(keys)),
      );
      return results
        .flatMap(entries => Object.values(entries))
        .map(text => (text === null ? undefined : decodeValue(table, text)))
        .filter(value => value !== undefined) as T[];
    },

    async writeValues(table: Table, values: [id: string, value: unknown][]) {
      if (values.length === 0) return;
      const entries = Object.fromEntries(
        values.map(([id, value]) => [getKey(table, id), encodeValue(value)]),
      );
      await runWrite(() => store.setMany(entries));
    },

    removeValues(table: Table, ids: string[]) {
      return runWrite(() => store.removeMany(ids.map(id => getKey(table, id))));
    },

    /** Runs after all earlier writes, also when the lifecycle has stopped. */
    clearTables(tables: readonly Table[]) {
      return runExclusive(async () => {
        for (const keys of await listKeyBatches(tables)) {
          await store.removeMany(keys);
        }
      });
    },
  };
}

export type UserStorage = ReturnType<typeof createUserStorage>;
