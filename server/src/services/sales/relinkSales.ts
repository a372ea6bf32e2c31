import type { Transaction } from 'sequelize';
import { CatalogIndex } from '../../catalog/CatalogIndex';
import { queryRows } from '../../db/connection';
import { Sale } from '../../db/models/Sale';
import {
  interpretSale,
  type SaleDescription,
  type SaleInterpretation,
} from '../../imports/listing/interpretSale';
import type { ProgressListener } from '../../imports/report';
import { loadPublicWorks, saveWorks } from '../catalog/catalogStore';
import { removeUnusedIdentities } from '../identity/printingReferences';
import { relinkUserRecords } from '../identity/relinkUserRecords';
import { toStoredFields } from './insertSales';

type StoredInterpretation = ReturnType<
  typeof toStoredFields<SaleInterpretation>
>;
type StoredSale = SaleDescription & StoredInterpretation & { id: number };

const SELECT_BATCH = `
  SELECT id, source, title, credits, sold_at AS "soldAt",
    condition_text AS "conditionText", stated_facts AS "statedFacts",
    work_id AS "workId", printing_id AS "printingId", doubt,
    is_lot AS "isLot", is_signed AS "isAutographed", grade
  FROM sales WHERE id > $lastId ORDER BY id LIMIT 5000`;

const UPDATE_BATCH = `
  UPDATE sales SET
    work_id = row."workId", printing_id = row."printingId", doubt = row.doubt,
    is_lot = row."isLot", is_signed = row."isAutographed", grade = row.grade
  FROM json_to_recordset($rows) AS row (
    id bigint, "workId" uuid, "printingId" uuid, doubt text,
    "isLot" boolean, "isAutographed" boolean, grade text)
  WHERE sales.id = row.id`;

function findChanges(sales: StoredSale[], catalog: CatalogIndex) {
  return sales.flatMap(sale => {
    const interpretation = toStoredFields(interpretSale(sale, catalog));
    const fields = Object.keys(
      interpretation,
    ) as (keyof StoredInterpretation)[];
    const hasChanged = fields.some(
      field => interpretation[field] !== sale[field],
    );
    return hasChanged ? { id: sale.id, ...interpretation } : [];
  });
}

/**
 * Resolves every sale and typed title again against the current catalog, so that
 * the order of imports does not matter. Returns the number of sales changed.
 */
export async function relinkSales(
  transaction: Transaction,
  onProgress?: ProgressListener,
): Promise<number> {
  const totalCount = await Sale.count({ transaction });
  const catalog = new CatalogIndex(await loadPublicWorks(transaction));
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
    await saveWorks(catalog.takeChangedWorks(), transaction);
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
  await relinkUserRecords(catalog, transaction);
  await removeUnusedIdentities(transaction);
  return changedCount;
}
