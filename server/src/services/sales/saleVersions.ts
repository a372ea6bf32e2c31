import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import type { SaleImport } from '../../db/models/SaleImport';
import { qualifyColumns, STATED_COLUMNS } from './saleStore';

const VERSION_COLUMNS = `import_id, is_sample, ${STATED_COLUMNS}`;

const SAVE_VERSIONS = `
  INSERT INTO sale_versions (sale_id, import_id, sale)
  SELECT id, import_id, to_jsonb(sales) FROM sales
  WHERE id = ANY($saleIds) AND import_id <> $importId`;

const DELETE_SALES_WITHOUT_VERSION = `
  DELETE FROM sales WHERE import_id = $importId
    AND NOT EXISTS (SELECT FROM sale_versions WHERE sale_id = sales.id)
  RETURNING id`;

// Without a work, a restored sale is linked again from its restored text.
const RESTORE_NEWEST_VERSIONS = `
  WITH newest AS (
    DELETE FROM sale_versions WHERE id IN (
      SELECT max(version.id) FROM sale_versions AS version
      LEFT JOIN sales ON sales.id = sale_id
      WHERE $importId IN (removed_by_import_id, sales.import_id)
      GROUP BY sale_id)
    RETURNING sale
  )
  INSERT INTO sales (id, is_excluded, ${VERSION_COLUMNS}) OVERRIDING SYSTEM VALUE
  SELECT id, is_excluded, ${VERSION_COLUMNS}
  FROM newest, jsonb_populate_record(NULL::sales, sale) AS version
  WHERE NOT EXISTS (
    SELECT FROM sales AS other
    WHERE other.id <> version.id
      AND (other.source_item_id, other.sold_at, lower(other.source))
        = (version.source_item_id, version.sold_at, lower(version.source)))
  ON CONFLICT (id) DO UPDATE SET work_id = NULL, printing_id = NULL,
    (${VERSION_COLUMNS}) = (${qualifyColumns(VERSION_COLUMNS, 'excluded')})
  RETURNING id`;

/** Gives stored sales to `saleImport`, and keeps what they were for an undo. */
export async function transferSales(
  saleIds: number[],
  { id: importId, isSample }: SaleImport,
  transaction: Transaction,
): Promise<void> {
  if (saleIds.length === 0) return;
  await queryRows(
    `WITH saved AS (${SAVE_VERSIONS})
     UPDATE sales SET import_id = $importId, is_sample = $isSample
     WHERE id = ANY($saleIds) AND import_id <> $importId`,
    { saleIds, importId, isSample },
    transaction,
  );
}

/** Removes sales so that undoing the import `importId` brings them back. */
export async function removeSales(
  saleIds: number[],
  importId: number,
  transaction: Transaction,
): Promise<void> {
  for (const sql of [
    SAVE_VERSIONS,
    'UPDATE sale_versions SET removed_by_import_id = $importId WHERE sale_id = ANY($saleIds)',
    'DELETE FROM sales WHERE id = ANY($saleIds)',
  ]) {
    await queryRows(sql, { saleIds, importId }, transaction);
  }
}

/** Leaves each sale of the import as the other imports stated it, if any did. */
export async function revertSales(importId: number, transaction: Transaction) {
  const runQuery = (sql: string) =>
    queryRows<{ id: number }>(sql, { importId }, transaction);
  const repeated = await runQuery(`
    WITH deleted AS (DELETE FROM sale_versions WHERE import_id = $importId RETURNING sale_id)
    SELECT id FROM sales WHERE id IN (SELECT sale_id FROM deleted) AND import_id <> $importId`);
  const removed = await runQuery(DELETE_SALES_WITHOUT_VERSION);
  const restored = await runQuery(RESTORE_NEWEST_VERSIONS);
  return {
    removedCount: removed.length,
    keptCount: repeated.length + restored.length,
  };
}
