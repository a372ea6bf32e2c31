import { compact } from 'es-toolkit';
import type { Transaction } from 'sequelize';
import { resolvePrinting } from '../../catalog/resolvePrinting';
import type { CatalogWork } from '../../catalog/types';
import { queryRows } from '../../db/connection';
import { OwnSale } from '../../db/models/OwnSale';
import { Poster } from '../../db/models/Poster';
import { loadWorksById, storeIdentities } from '../catalog/catalogStore';
import { revalueUserPosters } from '../valuation';

/** "Fagles" and "Eagles" score 0.57, and a title that contains the other 1. */
const MIN_TITLE_SIMILARITY = 0.4;

/** A scan, or a poster whose change of work is saved. */
interface MovedRecord {
  id: string;
  userId: string;
  workId: string | null;
  /** The scan that a poster was saved from. */
  scanId?: string | null;
}

/** False when `target` is another poster, and not a better name for `source`. */
async function isCorrection(
  source: CatalogWork,
  target: CatalogWork,
  transaction: Transaction,
): Promise<boolean> {
  if (source.source !== 'user') return false;
  const rows = await queryRows(
    `SELECT 1 WHERE ${MIN_TITLE_SIMILARITY} <=
       greatest(word_similarity($first, $second), word_similarity($second, $first))`,
    { first: source.titleKey, second: target.titleKey },
    transaction,
  );
  return rows.length > 0;
}

/** Those added to `record`, or all when no other poster of the work remains. */
async function findMovingSales(
  { id, userId, scanId }: MovedRecord,
  workId: string,
  transaction: Transaction,
): Promise<OwnSale[]> {
  const query = { where: { userId, workId }, transaction };
  const sales = await OwnSale.findAll(query);
  if (sales.length === 0 || (await Poster.count(query)) === 0) return sales;
  return sales.filter(sale => compact([id, scanId]).includes(sale.recordId));
}

/** Lets own sales follow `record` when its owner corrects a typed title or year. */
export async function moveOwnSales(
  record: MovedRecord,
  previousWorkId: string | null,
  now: Date,
  transaction: Transaction,
): Promise<void> {
  const { userId, workId } = record;
  if (!previousWorkId || !workId || workId === previousWorkId) return;
  const sales = await findMovingSales(record, previousWorkId, transaction);
  if (sales.length === 0) return;
  const workIds = [previousWorkId, workId];
  const works = await loadWorksById(workIds, userId, transaction);
  const [source, work] = workIds.map(id => works.find(one => one.id === id));
  if (!source || !work || !(await isCorrection(source, work, transaction))) {
    return;
  }

  for (const previous of source.printings) {
    const saleIds = sales
      .filter(sale => sale.printingId === previous.id)
      .map(sale => sale.id);
    if (saleIds.length === 0) continue;
    // A mistyped later year must not turn the original into a re-release.
    const printingYear = previous.type === 'original' ? null : previous.year;
    const printing = resolvePrinting(
      work,
      { ...previous, printingYear },
      userId,
    );
    await storeIdentities([{ work, printing }], transaction);
    await OwnSale.update(
      { workId, printingId: printing.id },
      { where: { id: saleIds }, transaction },
    );
  }
  await revalueUserPosters(userId, workIds, now, transaction);
}
