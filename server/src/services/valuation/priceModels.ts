import { deserialize } from 'node:v8';
import { sumBy } from 'es-toolkit';
import Piscina from 'piscina';
import type { Transaction } from 'sequelize';
import { getDatabase, queryRows } from '../../db/connection';
import { NO_MODELS } from '../../valuation/model/defaults';
import { MIN_TITLE_COUNT } from '../../valuation/model/fitModels';
import { fitSerializedModels } from '../../valuation/model/fitWorker';
import type { PriceModels } from '../../valuation/model/types';
import { SELECT_WORK_SALES } from './workSalesSql';

/** Bounds a refit's time and memory, for each kind of real or sample sales. */
const MAX_TRAINING_SALE_COUNT = 60_000;
/** A few hundred sales are fitted faster than a thread starts. */
const MIN_THREADED_JSON_LENGTH = 30_000;

// Above the bound, whole titles are sampled, which keeps their repeat sales.
const TRAINING_WORKS_SQL = `
  WITH totals AS (
    SELECT is_sample, kind, count(*) AS sale_count
    FROM sales JOIN works ON works.id = work_id GROUP BY 1, 2)
  SELECT row_to_json(work)::text AS json FROM (
    ${SELECT_WORK_SALES} WHERE EXISTS (
      SELECT FROM sales JOIN totals USING (is_sample)
      WHERE work_id = works.id AND totals.kind = works.kind
        AND ('x' || left(md5(title_key), 4))::bit(16)::integer * sale_count
          < 2 ^ 16 * ${MAX_TRAINING_SALE_COUNT})
  ) AS work`;

let cachedFit: { id: string; models: PriceModels } | undefined;

/** `fitId` is the stored fit's id. Its bytes are read only when it is new. */
export async function loadPriceModels(
  fitId: string | null,
  transaction?: Transaction,
): Promise<PriceModels> {
  if (fitId === null) return NO_MODELS;
  if (fitId === cachedFit?.id) return cachedFit.models;
  // Not by id, because a refit may have replaced the row in the meantime.
  const [fit] = await queryRows<{ id: string; bytes: Buffer }>(
    'SELECT id, serialized_models AS bytes FROM price_model_fits',
    undefined,
    transaction,
  );
  if (!fit) return NO_MODELS;
  cachedFit = { id: fit.id, models: deserialize(fit.bytes) };
  return cachedFit.models;
}

async function fitModels(workRows: string[]): Promise<Buffer> {
  if (sumBy(workRows, json => json.length) < MIN_THREADED_JSON_LENGTH) {
    return Buffer.from(fitSerializedModels(workRows));
  }
  const pool = new Piscina<string[], Uint8Array>({
    filename: require.resolve('../../valuation/model/fitWorker'),
    name: 'fitSerializedModels',
    minThreads: 1,
    maxThreads: 1,
  });
  try {
    return Buffer.from(await pool.run(workRows));
  } finally {
    await pool.destroy();
  }
}

/** Fits the models to the stored sales and replaces the stored fit. */
export async function refitPriceModels(now: Date): Promise<void> {
  const database = getDatabase();
  await database.transaction(async transaction => {
    // Blocks other refits but no reader, so an older fit cannot finish last.
    await database.query('LOCK price_model_fits IN EXCLUSIVE MODE', {
      transaction,
    });
    await database.query('DELETE FROM price_model_fits', { transaction });
    const rows = await queryRows<{ json: string }>(
      TRAINING_WORKS_SQL,
      undefined,
      transaction,
    );
    if (rows.length < MIN_TITLE_COUNT) return;
    const bytes = await fitModels(rows.map(row => row.json));
    await database.query(
      'INSERT INTO price_model_fits (fitted_at, serialized_models) VALUES ($now, $bytes)',
      { bind: { now, bytes }, transaction },
    );
  });
}
