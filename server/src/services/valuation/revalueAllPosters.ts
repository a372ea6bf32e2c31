import { NIL as NIL_UUID } from 'uuid';
import { getDatabase, queryRows } from '../../db/connection';
import type { RarityRating } from '../../valuation/rarity';
import { revaluePosters, type PosterCopy } from './revaluePosters';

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

const LOCK_POSTERS_SQL = `
  SELECT id, user_id AS "userId", work_id AS "workId",
    printing_id AS "printingId", year, decade,
    condition_grade AS "conditionGrade", is_signed AS "isSigned",
    signed_by AS "signedBy", copy_number AS "copyNumber",
    rarity, is_rarity_estimated AS "isRarityEstimated"
  FROM posters WHERE id = ANY($posterIds) FOR NO KEY UPDATE`;

const UPDATE_RARITY_SQL = `
  UPDATE posters
  SET rarity = rating.rarity, is_rarity_estimated = rating."isRarityEstimated"
  FROM json_to_recordset($rows)
    AS rating("posterId" uuid, rarity text, "isRarityEstimated" boolean)
  WHERE id = rating."posterId"`;

/**
 * Reads the posters under their row locks, so the result of a concurrent edit
 * is never overwritten. Returns the ids that `lockSql` locked.
 */
function revalueBatch(
  posterIds: string[],
  lockSql: string,
  now: Date,
): Promise<Set<string>> {
  const database = getDatabase();
  return database.transaction(async transaction => {
    const posters = await queryRows<PosterCopy & RarityRating>(
      lockSql,
      { posterIds },
      transaction,
    );
    const postersById = new Map(posters.map(poster => [poster.id, poster]));
    const updates = await revaluePosters(posters, now, transaction);
    const changedRatings = updates
      .map(({ posterId, rarity, isRarityEstimated }) => ({
        posterId,
        rarity,
        isRarityEstimated,
      }))
      .filter(({ posterId, rarity, isRarityEstimated }) => {
        const poster = postersById.get(posterId);
        return (
          poster?.rarity !== rarity ||
          poster.isRarityEstimated !== isRarityEstimated
        );
      });
    if (changedRatings.length > 0) {
      await database.query(UPDATE_RARITY_SQL, {
        bind: { rows: JSON.stringify(changedRatings) },
        transaction,
      });
    }
    return new Set(postersById.keys());
  });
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
