import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import type { RarityRating } from '../../valuation/rarity';
import { revaluePosters, type PosterCopy } from './revaluePosters';

export const SELECT_POSTER_COPIES = `
  SELECT id, user_id AS "userId", work_id AS "workId",
    printing_id AS "printingId", year, decade,
    condition_grade AS "conditionGrade", is_signed AS "isSigned",
    signed_by AS "signedBy", copy_number AS "copyNumber",
    rarity, is_rarity_estimated AS "isRarityEstimated"
  FROM posters`;

const UPDATE_RARITY_SQL = `
  UPDATE posters
  SET rarity = rating.rarity, is_rarity_estimated = rating."isRarityEstimated"
  FROM json_to_recordset($rows)
    AS rating("posterId" uuid, rarity text, "isRarityEstimated" boolean)
  WHERE id = rating."posterId"`;

/**
 * Reads the posters that `lockSql` selects under their row locks, so the result
 * of a concurrent edit is never overwritten. Returns their ids.
 */
export async function revalueStoredPosters(
  lockSql: string,
  bind: Record<string, unknown>,
  now: Date,
  transaction: Transaction,
): Promise<Set<string>> {
  const posters = await queryRows<PosterCopy & RarityRating>(
    `${SELECT_POSTER_COPIES} ${lockSql}`,
    bind,
    transaction,
  );
  if (posters.length === 0) return new Set();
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
    await queryRows(
      UPDATE_RARITY_SQL,
      { rows: JSON.stringify(changedRatings) },
      transaction,
    );
  }
  return new Set(postersById.keys());
}

/** Revalues the user's posters of `workIds`. `transaction` holds the user's lock. */
export async function revalueUserPosters(
  userId: string,
  workIds: string[],
  now: Date,
  transaction: Transaction,
): Promise<void> {
  await revalueStoredPosters(
    'WHERE user_id = $userId AND work_id = ANY($workIds) FOR NO KEY UPDATE',
    { userId, workIds },
    now,
    transaction,
  );
}
