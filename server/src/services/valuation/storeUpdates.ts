import type { Transaction } from 'sequelize';
import { getDatabase } from '../../db/connection';
import { EPOCH_DATE, toEpochDay, toIsoDate } from '../../valuation/days';
import { HISTORY_DAYS, type HistoryUpdate } from '../../valuation/history';

export interface PosterUpdate extends HistoryUpdate {
  posterId: string;
}

const DELETE_STALE_POINTS_SQL = `
  DELETE FROM price_points
  WHERE poster_id = ANY($posterIds) AND method = ANY($methods)`;

const DELETE_EXPIRED_POINTS_SQL = `
  DELETE FROM price_points WHERE poster_id = ANY($posterIds) AND date < $oldestDate`;

const DELETE_VALUES_SQL = `
  WITH deleted_points AS (
    DELETE FROM price_points WHERE poster_id = ANY($posterIds) AND date >= $today
  )
  DELETE FROM value_estimates WHERE poster_id = ANY($posterIds)`;

const UPSERT_POINTS_SQL = `
  INSERT INTO price_points (poster_id, date, cumulative_sale_count, low_cents,
    fair_cents, high_cents, method)
  SELECT "posterId", DATE '${EPOCH_DATE}' + day, "cumulativeSaleCount", "lowCents",
    "fairCents", "highCents", method
  FROM json_to_recordset($rows) AS point("posterId" uuid, day integer,
    "cumulativeSaleCount" integer, "lowCents" bigint, "fairCents" bigint,
    "highCents" bigint, method text)
  ON CONFLICT (poster_id, date) DO UPDATE SET
    cumulative_sale_count = excluded.cumulative_sale_count,
    low_cents = excluded.low_cents, fair_cents = excluded.fair_cents,
    high_cents = excluded.high_cents, method = excluded.method`;

const UPSERT_ESTIMATES_SQL = `
  INSERT INTO value_estimates (poster_id, low_cents, fair_cents, high_cents,
    comp_count, method, is_sample, computed_at)
  SELECT * FROM json_to_recordset($rows) AS estimate("posterId" uuid,
    "lowCents" bigint, "fairCents" bigint, "highCents" bigint,
    "compCount" integer, method text, "isSample" boolean,
    "computedAt" timestamptz)
  ON CONFLICT (poster_id) DO UPDATE SET
    low_cents = excluded.low_cents, fair_cents = excluded.fair_cents,
    high_cents = excluded.high_cents, comp_count = excluded.comp_count,
    method = excluded.method, is_sample = excluded.is_sample,
    computed_at = greatest(excluded.computed_at, value_estimates.computed_at)`;

const UPSERT_HISTORIES_SQL = `
  INSERT INTO price_histories (poster_id, last_date, subject_digest,
    last_sale_id, sales_checksum)
  SELECT "posterId", DATE '${EPOCH_DATE}' + "lastDay", "subjectDigest",
    "lastSaleId", "salesChecksum"
  FROM json_to_recordset($rows) AS history("posterId" uuid, "lastDay" integer,
    "subjectDigest" text, "lastSaleId" bigint, "salesChecksum" text)
  ON CONFLICT (poster_id) DO UPDATE SET last_date = excluded.last_date,
    subject_digest = excluded.subject_digest,
    last_sale_id = excluded.last_sale_id,
    sales_checksum = excluded.sales_checksum`;

async function deleteOutdatedRows(
  updates: readonly PosterUpdate[],
  now: Date,
  transaction: Transaction,
): Promise<void> {
  const deleteRows = async (
    sql: string,
    isAffected: (update: PosterUpdate) => boolean,
    bind: object,
  ) => {
    const posterIds = updates.filter(isAffected).map(update => update.posterId);
    if (posterIds.length === 0) return;
    await getDatabase().query(sql, {
      bind: { ...bind, posterIds },
      transaction,
    });
  };
  const today = toEpochDay(now);
  await deleteRows(
    DELETE_STALE_POINTS_SQL,
    update => update.stalePoints === 'all',
    { methods: ['comps', 'model'] },
  );
  await deleteRows(
    DELETE_STALE_POINTS_SQL,
    update => update.stalePoints === 'comps',
    { methods: ['comps'] },
  );
  await deleteRows(
    DELETE_EXPIRED_POINTS_SQL,
    update => update.stalePoints !== 'all',
    { oldestDate: toIsoDate(today - HISTORY_DAYS) },
  );
  await deleteRows(DELETE_VALUES_SQL, update => update.estimate === null, {
    today: toIsoDate(today),
  });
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
  const pointRows = updates.flatMap(({ posterId, points }) =>
    points.map(point => ({ posterId, ...point })),
  );
  const estimateRows = updates.flatMap(({ posterId, estimate }) =>
    estimate ? { posterId, computedAt, ...estimate } : [],
  );
  const historyRows = updates.map(({ posterId, state }) => ({
    posterId,
    ...state,
  }));
  await deleteOutdatedRows(updates, now, transaction);
  await upsertRows(UPSERT_POINTS_SQL, pointRows, transaction);
  await upsertRows(UPSERT_ESTIMATES_SQL, estimateRows, transaction);
  await upsertRows(UPSERT_HISTORIES_SQL, historyRows, transaction);
}
