import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import { EPOCH_DATE, toEpochDay } from '../../valuation/days';
import { computeHistoryUpdate } from '../../valuation/history';
import { mergeHistory } from '../../valuation/mergeHistory';
import { rateRarity, type RarityRating } from '../../valuation/rarity';
import { loadMarkets, toCopy, type StoredCopy } from './loadMarket';
import {
  storeUpdates,
  type PosterUpdate,
  type StoredHistory,
} from './storeUpdates';

export interface PosterCopy extends StoredCopy {
  id: string;
}

async function loadHistories(
  posterIds: string[],
  transaction: Transaction,
): Promise<Map<string, StoredHistory>> {
  const rows = await queryRows<StoredHistory & { posterId: string }>(
    `SELECT poster_id AS "posterId", last_date - DATE '${EPOCH_DATE}' AS "lastDay",
       is_sample AS "isSample", last_sale_id AS "lastSaleId",
       sales_checksum AS "salesChecksum", point_runs AS "pointRuns"
     FROM price_histories WHERE poster_id = ANY($posterIds)`,
    { posterIds },
    transaction,
  );
  return new Map(rows.map(({ posterId, ...history }) => [posterId, history]));
}

/** Updates estimates and history. `transaction` must hold the posters' locks. */
export async function revaluePosters(
  posters: readonly PosterCopy[],
  now: Date,
  transaction: Transaction,
): Promise<(PosterUpdate & RarityRating)[]> {
  const { getMarket } = await loadMarkets(
    posters.map(({ workId }) => workId),
    posters.map(({ userId }) => userId),
    transaction,
  );
  const histories = await loadHistories(
    posters.map(({ id }) => id),
    transaction,
  );

  const currentDay = toEpochDay(now);
  const updates = [];
  for (const poster of posters) {
    const stored = histories.get(poster.id) ?? null;
    // A job that started before midnight must not rewind a later edit.
    const today = Math.max(currentDay, stored?.lastDay ?? currentDay);
    const market = getMarket(poster.workId, poster.userId, today);
    const copy = toCopy(poster, market);
    const historyUpdate = computeHistoryUpdate(copy, market, stored);
    const pointRuns = mergeHistory(stored?.pointRuns ?? [], historyUpdate);
    updates.push({
      posterId: poster.id,
      estimate: historyUpdate.estimate,
      history: { ...historyUpdate.state, pointRuns },
      ...rateRarity(copy, market),
    });
    await yieldToEventLoop();
  }
  await storeUpdates(updates, now, transaction);
  return updates;
}

/**
 * Stores the poster's estimate and history, and returns its rarity for the
 * caller to store. `transaction` must have inserted or locked the poster's row.
 */
export async function revaluePoster(
  poster: PosterCopy,
  now: Date,
  transaction: Transaction,
): Promise<RarityRating> {
  const [update] = await revaluePosters([poster], now, transaction);
  if (!update)
    throw new Error(`No update was computed for poster ${poster.id}`);
  return { rarity: update.rarity, isRarityEstimated: update.isRarityEstimated };
}

/** Like `revaluePoster`, after a change of printing, grade or signature. */
export async function resetPosterValue(
  poster: PosterCopy,
  now: Date,
  transaction: Transaction,
): Promise<RarityRating> {
  // The earlier points are of another copy, and would look like a market move.
  await queryRows(
    'DELETE FROM price_histories WHERE poster_id = $posterId',
    { posterId: poster.id },
    transaction,
  );
  return revaluePoster(poster, now, transaction);
}
