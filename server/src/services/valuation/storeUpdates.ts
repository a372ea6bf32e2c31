import type { Transaction } from 'sequelize';
import { getDatabase } from '../../db/connection';
import { EPOCH_DATE } from '../../valuation/days';
import type { HistoryState } from '../../valuation/historyState';
import type { PointRun } from '../../valuation/pointRuns';
import { selectMarketRuns } from '../../valuation/priceChange';
import type { DayEstimate } from '../../valuation/types';

export interface StoredHistory extends HistoryState {
  pointRuns: PointRun[];
}

export interface PosterUpdate {
  posterId: string;
  estimate: DayEstimate | null;
  history: StoredHistory;
}

const UPSERT_ESTIMATES_SQL = `
  INSERT INTO value_estimates (poster_id, low_cents, fair_cents, high_cents,
    comp_count, own_comp_count, method, source, is_sample, computed_at)
  SELECT * FROM json_to_recordset($rows) AS estimate("posterId" uuid,
    "lowCents" bigint, "fairCents" bigint, "highCents" bigint,
    "compCount" integer, "ownCompCount" integer, method text, source text,
    "isSample" boolean, "computedAt" timestamptz)
  ON CONFLICT (poster_id) DO UPDATE SET
    low_cents = excluded.low_cents, fair_cents = excluded.fair_cents,
    high_cents = excluded.high_cents, comp_count = excluded.comp_count,
    method = excluded.method, source = excluded.source,
    own_comp_count = excluded.own_comp_count, is_sample = excluded.is_sample,
    computed_at = greatest(excluded.computed_at, value_estimates.computed_at)`;

const UPSERT_HISTORIES_SQL = `
  INSERT INTO price_histories (poster_id, last_date, is_sample,
    last_sale_id, sales_checksum, point_runs, market_runs)
  SELECT "posterId", DATE '${EPOCH_DATE}' + "lastDay", "isSample",
    "lastSaleId", "salesChecksum", "pointRuns", "marketRuns"
  FROM jsonb_to_recordset($rows) AS history("posterId" uuid, "lastDay" integer,
    "isSample" boolean, "lastSaleId" bigint, "salesChecksum" text,
    "pointRuns" jsonb, "marketRuns" json)
  ON CONFLICT (poster_id) DO UPDATE SET last_date = excluded.last_date,
    is_sample = excluded.is_sample,
    last_sale_id = excluded.last_sale_id,
    sales_checksum = excluded.sales_checksum, point_runs = excluded.point_runs,
    market_runs = excluded.market_runs`;

async function deleteEstimates(
  posterIds: string[],
  transaction: Transaction,
): Promise<void> {
  if (posterIds.length === 0) return;
  await getDatabase().query(
    'DELETE FROM value_estimates WHERE poster_id = ANY($posterIds)',
    { bind: { posterIds }, transaction },
  );
}

async function upsertRows(
  sql: string,
  rows: readonly object[],
  transaction: Transaction,
): Promise<void> {
  if (rows.length === 0) return;
  await getDatabase().query(sql, {
    bind: { rows: JSON.stringify(rows) },
    transaction,
  });
}

/** Writes estimates and history. `transaction` must hold the posters' locks. */
export async function storeUpdates(
  updates: readonly PosterUpdate[],
  now: Date,
  transaction: Transaction,
): Promise<void> {
  const computedAt = now.toISOString();
  const unvaluedIds = updates
    .filter(({ estimate }) => estimate === null)
    .map(({ posterId }) => posterId);
  const estimateRows = updates.flatMap(({ posterId, estimate }) =>
    estimate ? { posterId, computedAt, ...estimate } : [],
  );
  const historyRows = updates.map(({ posterId, history }) => ({
    posterId,
    ...history,
    marketRuns: selectMarketRuns(history.pointRuns),
  }));
  await deleteEstimates(unvaluedIds, transaction);
  await upsertRows(UPSERT_ESTIMATES_SQL, estimateRows, transaction);
  await upsertRows(UPSERT_HISTORIES_SQL, historyRows, transaction);
}
