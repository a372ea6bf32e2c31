import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import { SaleLinker, type SaleLink } from '../../imports/listing/SaleLinker';
import type { ProgressListener } from '../../imports/report';
import {
  incrementCatalogRevision,
  loadPublicWorks,
  saveCatalogChanges,
} from '../catalog/catalogStore';
import { removeUnusedIdentities } from '../identity/printingReferences';
import { relinkUserRecords } from '../identity/relinkUserRecords';
import {
  readLinkedSales,
  toLinkColumns,
  updateLinks,
  type LinkColumns,
  type LinkedSale,
} from './saleStore';

const DEFERRED_SQL = 'NOT "isOfCataloguedFilm"';

// Of one lot's reports, the one with a known printing and grade counts.
const MARK_DUPLICATES = `
  UPDATE sales SET printing_id = NULL, doubt = 'duplicate' WHERE id IN (
    SELECT unnest((array_agg(id ORDER BY
      coalesce(doubt <> 'excluded', false), grade IS NULL, lower(source)
    ))[2:])
    FROM sales
    WHERE work_id IS NOT NULL AND (source_item_id, sold_at) IN (
      SELECT source_item_id, sold_at FROM sales GROUP BY 1, 2 HAVING count(*) > 1)
    GROUP BY source_item_id, sold_at, sold_price_cents, currency, work_id, is_sample)`;

export async function loadLinker(
  transaction: Transaction,
): Promise<SaleLinker> {
  return new SaleLinker(await loadPublicWorks(transaction));
}

function hasLink(sale: LinkedSale, link: LinkColumns): boolean {
  const columns = Object.keys(link) as (keyof LinkColumns)[];
  return columns.every(column => link[column] === sale[column]);
}

async function linkStoredSales(
  conditionSql: string,
  linker: SaleLinker,
  transaction: Transaction,
  onProgress?: ProgressListener,
): Promise<number> {
  const changedIds = new Set<number>();
  let changedWorkCount = 0;

  /** `linkSale` returns null to leave a sale as it is. */
  async function runPass(
    passConditionSql: string,
    linkSale: (sale: LinkedSale) => SaleLink | null,
  ): Promise<void> {
    let doneCount = 0;
    for await (const sales of readLinkedSales(passConditionSql, transaction)) {
      const changes = sales.flatMap(sale => {
        const link = linkSale(sale);
        const columns = link && toLinkColumns(link);
        if (!columns || hasLink(sale, columns)) return [];
        // A duplicate of the same work is only about to be marked again.
        if (sale.doubt !== 'duplicate' || sale.work_id !== columns.work_id) {
          changedIds.add(sale.id);
        }
        return { id: sale.id, ...columns };
      });
      changedWorkCount += await saveCatalogChanges(linker.catalog, transaction);
      await updateLinks(changes, transaction);
      doneCount += sales.length;
      onProgress?.('Linking sales', doneCount);
    }
  }

  await runPass(conditionSql, sale => {
    const link = linker.linkOrDefer(sale);
    return link.work || sale.isOfCataloguedFilm ? link : null;
  });
  linker.createWorks();
  await runPass(DEFERRED_SQL, sale => linker.link(sale));

  await queryRows(MARK_DUPLICATES, undefined, transaction);
  await relinkUserRecords(linker.catalog, transaction);
  const removedWorkCount = await removeUnusedIdentities(transaction);
  if (changedWorkCount + removedWorkCount > 0) {
    await incrementCatalogRevision(transaction);
  }
  return changedIds.size;
}

/**
 * Resolves every sale and typed title again against the current catalog, so that
 * the order of imports does not matter. Returns the number of sales changed.
 */
export async function relinkSales(
  transaction: Transaction,
  onProgress?: ProgressListener,
): Promise<number> {
  const linker = await loadLinker(transaction);
  return linkStoredSales('true', linker, transaction, onProgress);
}

/**
 * Call after adding, changing or removing sales, since others may depend on them.
 * `linker` has already been given the sales of the import `seenImportId`.
 */
export async function relinkProvisionalSales(
  linker: SaleLinker,
  transaction: Transaction,
  seenImportId = 0,
  onProgress?: ProgressListener,
): Promise<void> {
  const conditionSql = `(${DEFERRED_SQL} AND import_id <> ${seenImportId})
    OR "isExcluded" OR doubt IN ('duplicate', 'excluded')`;
  await linkStoredSales(conditionSql, linker, transaction, onProgress);
}
