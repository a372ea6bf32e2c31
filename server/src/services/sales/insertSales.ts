import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import type { SaleImport } from '../../db/models/SaleImport';
import type { SaleInterpretation } from '../../imports/listing/interpretSale';
import type { SaleRow } from '../../imports/sales/parseSaleRow';

export type InterpretedSale = SaleRow & SaleInterpretation;

// COPY cannot skip rows that are already stored, so a batch is one JSON value.
const INSERT_BATCH = `
  WITH inserted AS (
    INSERT INTO sales (
      import_id, is_sample,
      source, source_item_id, title, credits, stated_facts,
      sold_price_cents, currency, country, sold_at, condition_text, url,
      work_id, printing_id, doubt, is_lot, is_signed, grade)
    SELECT $importId, $isSample, * FROM json_to_recordset($rows) AS row (
      source text, "sourceItemId" text, title text, credits text[], "statedFacts" jsonb,
      "soldPriceCents" bigint, currency text, country text, "soldAt" date, "conditionText" text, url text,
      "workId" uuid, "printingId" uuid, doubt text,
      "isLot" boolean, "isAutographed" boolean, grade text)
    ON CONFLICT DO NOTHING
    RETURNING 1
  )
  SELECT count(*) FROM inserted`;

/** Replaces the work and the printing with their ids. */
export function toStoredFields<Sale extends SaleInterpretation>({
  work,
  printing,
  ...fields
}: Sale) {
  return {
    ...fields,
    workId: work?.id ?? null,
    printingId: printing?.id ?? null,
  };
}

/** Inserts the sales that are not yet stored and returns their number. */
export async function insertSales(
  sales: InterpretedSale[],
  { id: importId, isSample }: SaleImport,
  transaction: Transaction,
): Promise<number> {
  const [result] = await queryRows<{ count: number }>(
    INSERT_BATCH,
    { importId, isSample, rows: JSON.stringify(sales.map(toStoredFields)) },
    transaction,
  );
  return result?.count ?? 0;
}
