import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import { Sale } from '../../db/models/Sale';
import { CatalogIndex } from '../../imports/listing/CatalogIndex';
import {
  interpretSale,
  type SaleDescription,
  type SaleInterpretation,
} from '../../imports/listing/interpretSale';
import type { ProgressListener } from '../../imports/report';
import { loadWorks } from '../catalog/catalogStore';

type StoredSale = SaleDescription & SaleInterpretation & { id: number };

const SELECT_BATCH = `
  SELECT id, source, title, credits, sold_at AS "soldAt",
    condition_text AS "conditionText", stated_facts AS "statedFacts",
    title_key AS "titleKey", work_id AS "workId", kind, year,
    edition_key AS "editionKey", size_key AS "sizeKey",
    is_lot AS "isLot", is_signed AS "isSigned", grade
  FROM sales WHERE id > $lastId ORDER BY id LIMIT 5000`;

const UPDATE_BATCH = `
  UPDATE sales SET
    title_key = row."titleKey", work_id = row."workId", kind = row.kind,
    year = row.year, edition_key = row."editionKey", size_key = row."sizeKey",
    is_lot = row."isLot", is_signed = row."isSigned", grade = row.grade
  FROM json_to_recordset($rows) AS row (
    id bigint, "titleKey" text, "workId" uuid, kind text,
    year integer, "editionKey" text, "sizeKey" text,
    "isLot" boolean, "isSigned" boolean, grade text)
  WHERE sales.id = row.id`;

function findChanges(sales: StoredSale[], catalog: CatalogIndex) {
  return sales.flatMap(sale => {
    const interpretation = interpretSale(sale, catalog);
    const fields = Object.keys(interpretation) as (keyof SaleInterpretation)[];
    const hasChanged = fields.some(
      field => interpretation[field] !== sale[field],
    );
    return hasChanged ? { id: sale.id, ...interpretation } : [];
  });
}

/**
 * Interprets every sale again against the current catalog, so that the order of
 * catalog and sales imports does not matter. Returns the number changed.
 */
export async function relinkSales(
  transaction: Transaction,
  onProgress?: ProgressListener,
): Promise<number> {
  const totalCount = await Sale.count({ transaction });
  if (totalCount === 0) return 0;
  const catalog = new CatalogIndex(await loadWorks(transaction));
  let doneCount = 0;
  let changedCount = 0;
  let lastId: number | undefined = 0;
  while (lastId !== undefined) {
    const sales: StoredSale[] = await queryRows(
      SELECT_BATCH,
      { lastId },
      transaction,
    );
    const changes = findChanges(sales, catalog);
    await queryRows(
      UPDATE_BATCH,
      { rows: JSON.stringify(changes) },
      transaction,
    );
    changedCount += changes.length;
    doneCount += sales.length;
    lastId = sales.at(-1)?.id;
    onProgress?.('Linking sales', doneCount, totalCount);
  }
  return changedCount;
}
