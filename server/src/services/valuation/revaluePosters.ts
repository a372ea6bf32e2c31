import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Transaction } from 'sequelize';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import { queryRows } from '../../db/connection';
import { EPOCH_DATE, toEpochDay } from '../../valuation/days';
import { groupBy } from '../../valuation/groupBy';
import { computeHistoryUpdate } from '../../valuation/history';
import { createMarket } from '../../valuation/market';
import { mergeHistory } from '../../valuation/mergeHistory';
import { rateRarity, type RarityRating } from '../../valuation/rarity';
import type { Subject } from '../../valuation/types';
import { loadMarketData } from './loadMarket';
import {
  storeUpdates,
  type PosterUpdate,
  type StoredHistory,
} from './storeUpdates';

export interface PosterSubject extends Subject {
  id: string;
}

async function loadHistories(
  posterIds: string[],
  transaction: Transaction,
): Promise<Map<string, StoredHistory>> {
  const rows = await queryRows<StoredHistory & { posterId: string }>(
    `SELECT poster_id AS "posterId", last_date - DATE '${EPOCH_DATE}' AS "lastDay",
       subject_digest AS "subjectDigest", last_sale_id AS "lastSaleId",
       sales_checksum AS "salesChecksum", point_runs AS "pointRuns"
     FROM price_histories WHERE poster_id = ANY($posterIds)`,
    { posterIds },
    transaction,
  );
  return new Map(rows.map(({ posterId, ...history }) => [posterId, history]));
}

/** Posters of one title that share this key get the same update. */
function getInputKey(
  poster: Subject,
  stored: StoredHistory | undefined,
): string {
  const { workId, kind, year, edition, sizeLabel, credits } = poster;
  return JSON.stringify([
    [workId, kind, year, edition, sizeLabel, credits],
    poster.conditionGrade,
    stored,
  ]);
}

/** Updates estimates and history. `transaction` must hold the posters' locks. */
export async function revaluePosters(
  posters: readonly PosterSubject[],
  now: Date,
  transaction: Transaction,
): Promise<(PosterUpdate & RarityRating)[]> {
  const postersByTitle = groupBy(posters, ({ title }) => normalizeTitle(title));
  const { getRecords, models } = await loadMarketData(
    [...postersByTitle.keys()],
    transaction,
  );
  const histories = await loadHistories(
    posters.map(({ id }) => id),
    transaction,
  );

  const currentDay = toEpochDay(now);
  const updates = [];
  for (const [titleKey, postersOfTitle] of postersByTitle) {
    const records = getRecords(titleKey);
    const groups = groupBy(postersOfTitle, poster =>
      getInputKey(poster, histories.get(poster.id)),
    );
    for (const group of groups.values()) {
      const [subject] = group;
      const stored = histories.get(subject.id) ?? null;
      // A job that started before midnight must not rewind a later edit.
      const today = Math.max(currentDay, stored?.lastDay ?? currentDay);
      const market = createMarket(subject, records, models, today);
      const historyUpdate = computeHistoryUpdate(subject, market, stored);
      const pointRuns = mergeHistory(stored?.pointRuns ?? [], historyUpdate);
      const update = {
        estimate: historyUpdate.estimate,
        history: { ...historyUpdate.state, pointRuns },
        ...rateRarity(subject, market),
      };
      updates.push(...group.map(({ id }) => ({ ...update, posterId: id })));
      await yieldToEventLoop();
    }
  }
  await storeUpdates(updates, now, transaction);
  return updates;
}

/**
 * Stores the poster's estimate and history, and returns its rarity for the
 * caller to store. `transaction` must have inserted or locked the poster's row.
 */
export async function revaluePoster(
  poster: PosterSubject,
  now: Date,
  transaction: Transaction,
): Promise<RarityRating> {
  const [update] = await revaluePosters([poster], now, transaction);
  if (!update)
    throw new Error(`No update was computed for poster ${poster.id}`);
  return { rarity: update.rarity, isRarityEstimated: update.isRarityEstimated };
}
