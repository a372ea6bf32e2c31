import { createStore } from 'zustand/vanilla';
import { ignoreError } from '../errors';
import type { Table } from './format';
import type { UserStorage } from './userStorage';

/** An ordered list of unsent work, stored as one value for each item. */
export async function loadDurableList<T extends { id: string }>(
  storage: UserStorage,
  table: Table,
) {
  type Item = T & { sequence: number };
  const storedItems = await storage.readValues<Item>(table);
  storedItems.sort((first, second) => first.sequence - second.sequence);
  let nextSequence = (storedItems.at(-1)?.sequence ?? 0) + 1;

  const store = createStore(() => ({ items: storedItems }));
  const getItems = () => store.getState().items;
  const findItem = (id: string) => getItems().find(item => item.id === id);
  const writeItems = (items: Item[]) =>
    storage.writeValues(
      table,
      items.map(item => [item.id, item]),
    );

  return {
    store,
    getItems,
    findItem,

    /** Stores before publishing. Rejects, adding nothing, if the write fails. */
    async addItems(values: T[]) {
      const items = values.map(value => ({
        ...value,
        sequence: nextSequence++,
      }));
      await writeItems(items);
      store.setState({ items: [...getItems(), ...items] });
    },

    /** Like `addItems`, but a failed write leaves the item in memory. */
    async forceAddItem(value: T) {
      const item = { ...value, sequence: nextSequence++ };
      store.setState({ items: [...getItems(), item] });
      await writeItems([item]).catch(ignoreError);
    },

    // Updates and removals tolerate a failed write. The stale item is sent again
    // after a restart, and the server applies each id only once.

    async updateItem(id: string, changes: Partial<T>) {
      const current = findItem(id);
      if (!current) return;
      const updated = { ...current, ...changes };
      store.setState({
        items: getItems().map(item => (item === current ? updated : item)),
      });
      await writeItems([updated]).catch(ignoreError);
    },

    async removeItem(id: string) {
      store.setState({ items: getItems().filter(item => item.id !== id) });
      await storage.removeValues(table, [id]).catch(ignoreError);
    },
  };
}
