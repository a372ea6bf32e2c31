import { NIL as NIL_UUID } from 'uuid';
import { getDatabase, queryRows } from '../../db/connection';
import { revalueStoredPosters } from './revalueStoredPosters';

/** Bounds how long an edit can wait for the lock on its poster. */
const BATCH_SIZE = 200;
/** One batch computes while the other waits for PostgreSQL. */
const BATCH_CONCURRENCY = 2;

interface PageKey {
  workId: string;
  id: string;
}

const FIRST_PAGE_KEY: PageKey = { workId: NIL_UUID, id: NIL_UUID };

// In order of work, so that a work's sales are loaded about once.
const PAGE_SQL = `
  SELECT work_id AS "workId", id FROM posters
  WHERE (work_id, id) > ($workId, $id)
  ORDER BY work_id, id LIMIT ${BATCH_SIZE}`;

const LOCK_POSTERS_SQL = 'WHERE id = ANY($posterIds) FOR NO KEY UPDATE';

function revalueBatch(
  posterIds: string[],
  lockSql: string,
  now: Date,
): Promise<Set<string>> {
  return getDatabase().transaction(transaction =>
    revalueStoredPosters(lockSql, { posterIds }, now, transaction),
  );
}

async function revaluePage(posterIds: string[], now: Date): Promise<void> {
  const revaluedIds = await revalueBatch(
    posterIds,
    `${LOCK_POSTERS_SQL} SKIP LOCKED`,
    now,
  );
  // Waiting for one lock while holding no other cannot cause a deadlock.
  for (const posterId of posterIds.filter(id => !revaluedIds.has(id))) {
    await revalueBatch([posterId], LOCK_POSTERS_SQL, now);
  }
}

async function* readPages(): AsyncGenerator<string[]> {
  let pageKey: PageKey | undefined = FIRST_PAGE_KEY;
  while (pageKey) {
    const page: PageKey[] = await queryRows(PAGE_SQL, { ...pageKey });
    if (page.length > 0) yield page.map(({ id }) => id);
    pageKey = page.at(-1);
  }
}

/** Brings every poster's estimate, rarity and history up to date. Idempotent. */
export async function revalueAllPosters(now: Date): Promise<void> {
  const pages = readPages();
  await Promise.all(
    Array.from({ length: BATCH_CONCURRENCY }, async () => {
      for await (const posterIds of pages) await revaluePage(posterIds, now);
    }),
  );
}
