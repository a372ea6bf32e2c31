import type { Poster } from '@foldline/contract';
import { shallow } from 'zustand/vanilla/shallow';
import type { Table } from './format';
import type { UserStorage } from './userStorage';

/** The stored copy of one query's data. */
export interface Cache<T> {
  readData(): Promise<T | undefined>;
  writeData(data: T): Promise<void>;
}

export function createSingleValueCache<T>(
  storage: UserStorage,
  table: Table,
): Cache<T> {
  return {
    readData: async () => (await storage.readValues<T>(table))[0],
    writeData: data => storage.writeValues(table, [['all', data]]),
  };
}

export interface SyncedPosters {
  posters: Poster[];
  /** Where the next sync continues. Without it, the server sends every poster. */
  cursor?: string;
}

const CHUNK_COUNT = 256;

/** Partitions by the last byte of the id, so a poster never changes chunk. */
function splitIntoChunks(posters: Poster[]): Poster[][] {
  const chunks = Array.from({ length: CHUNK_COUNT }, (): Poster[] => []);
  for (const poster of posters) {
    chunks[parseInt(poster.id.slice(-2), 16)]?.push(poster);
  }
  return chunks;
}

/**
 * Android cannot read a value over about 2 MB, so posters are stored in chunks.
 * A write covers only the chunks that changed.
 */
export function createPosterCache(storage: UserStorage): Cache<SyncedPosters> {
  const cursorCache = createSingleValueCache<string | undefined>(
    storage,
    'posterCursor',
  );
  let storedChunks: Poster[][] = [];

  return {
    async readData() {
      const chunks = await storage.readValues<Poster[]>('posters');
      // An incomplete cache would show wrong totals.
      if (chunks.length !== CHUNK_COUNT) return undefined;
      // The server's order, so that an unchanged refetch changes nothing.
      const posters = chunks
        .flat()
        .sort((first, second) => (first.id < second.id ? -1 : 1));
      storedChunks = splitIntoChunks(posters);
      return { posters, cursor: await cursorCache.readData() };
    },

    async writeData({ posters, cursor }) {
      const chunks = splitIntoChunks(posters);
      const changedChunks = [...chunks.entries()].filter(
        ([index, chunk]) => !shallow(chunk, storedChunks[index]),
      );
      await storage.writeValues(
        'posters',
        changedChunks.map(([index, chunk]) => [String(index), chunk]),
      );
      storedChunks = chunks;
      // Last: a cursor that is newer than the stored posters would skip changes.
      await cursorCache.writeData(cursor);
    },
  };
}
