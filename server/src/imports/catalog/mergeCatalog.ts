import { CatalogIndex } from '../../catalog/CatalogIndex';
import { findNewCredits } from '../../catalog/credits';
import {
  parseDescription,
  type ParsedDescription,
} from '../../catalog/description';
import { getNameKey, getNameKeys } from '../../catalog/nameKeys';
import { isPlainOriginal } from '../../catalog/printings';
import { mergePrinting } from '../../catalog/resolveIdentity';
import { resolveWork } from '../../catalog/resolveWork';
import type { CatalogPrinting, CatalogWork } from '../../catalog/types';
import { createWork } from '../../catalog/works';
import { recordRefusal, RowError, type ImportReport } from '../report';
import type { CatalogRow } from './readCatalogFile';

export interface MergedRow {
  row: CatalogRow;
  work: CatalogWork;
  outcome: 'added' | 'updated' | 'unchanged';
}

type PrintingDetails = Pick<
  CatalogPrinting,
  'edition' | 'sizeLabel' | 'rarity' | 'howToTell' | 'guidePriceCents'
>;

function resolveRowWork(
  description: ParsedDescription,
  catalog: CatalogIndex,
): CatalogWork {
  const namesakes = catalog.findNamesakes(description.title);
  const resolution = resolveWork(description, namesakes);
  if (resolution.status === 'found') return resolution.work;
  if (resolution.status === 'unknown')
    return createWork(description, 'catalog');
  const examples = resolution.works
    .slice(0, 3)
    .map(work =>
      [work.year ?? 'undated', ...work.credits.slice(0, 1)].join(', '),
    );
  throw new RowError(
    `could belong to ${resolution.works.length} works of this title (${examples.join('; ')}); add the year or credits that tell them apart`,
  );
}

function mergeWorkDetails(work: CatalogWork, row: CatalogRow): void {
  work.credits.push(...findNewCredits(row.credits, work.credits));
  for (const alias of row.aliases) {
    if (!getNameKeys(work).includes(getNameKey(alias)))
      work.aliases.push(alias);
  }
  if (row.usYear === null) return;
  work.usYear = row.usYear;
  for (const printing of work.printings.filter(isPlainOriginal)) {
    printing.year = row.usYear;
  }
}

/** Adds or updates a printing as a catalog states it. A blank changes nothing. */
export function mergeCatalogPrinting(
  work: CatalogWork,
  description: ParsedDescription,
  details: PrintingDetails,
): void {
  const printing = mergePrinting(work, description);
  if (!printing.isCatalogued && printing.type !== 'reproduction') {
    printing.edition &&= details.edition ?? printing.edition;
    printing.sizeLabel = details.sizeLabel ?? printing.sizeLabel;
  }
  printing.isCatalogued = true;
  printing.rarity = details.rarity ?? printing.rarity;
  printing.howToTell = details.howToTell ?? printing.howToTell;
  printing.guidePriceCents =
    details.guidePriceCents ?? printing.guidePriceCents;
}

function countCataloguedPrintings({ printings }: CatalogWork): number {
  return printings.filter(printing => printing.isCatalogued).length;
}

function isDatedOriginal({ type, variantKey, year }: ParsedDescription) {
  return (
    year !== null && variantKey === '' && (type ?? 'original') === 'original'
  );
}

function mergeRow(
  work: CatalogWork,
  description: ParsedDescription,
  row: CatalogRow,
): MergedRow['outcome'] {
  const printingCount = countCataloguedPrintings(work);
  const snapshot = JSON.stringify(work);
  if (work.source === 'sale') {
    const { title, titleKey } = description;
    Object.assign(work, { title, titleKey });
  }
  // Until its original arrives, a work has the year of some other printing.
  if (isDatedOriginal(description) && !work.printings.some(isPlainOriginal)) {
    work.year = description.year;
  }
  mergeWorkDetails(work, row);
  mergeCatalogPrinting(work, description, row);
  work.source = 'catalog';
  if (countCataloguedPrintings(work) > printingCount) return 'added';
  return JSON.stringify(work) === snapshot ? 'unchanged' : 'updated';
}

/**
 * Merges `rows` into `works`, which it mutates, or into new works. A row that
 * could belong to several works is refused in `report`.
 */
export function mergeCatalog(
  works: Iterable<CatalogWork>,
  rows: CatalogRow[],
  report: ImportReport,
): MergedRow[] {
  const catalog = new CatalogIndex([...works]);
  const mergedRows = new Map<CatalogRow, MergedRow>();

  function addRow(row: CatalogRow, description: ParsedDescription): void {
    try {
      const work = resolveRowWork(description, catalog);
      const outcome = mergeRow(work, description, row);
      catalog.addWork(work);
      if (row.aliases.length > 0) catalog.indexNames(work);
      mergedRows.set(row, { row, work, outcome });
    } catch (error) {
      recordRefusal(report, row.line, error);
    }
  }

  const entries = rows.map(row => ({
    row,
    description: parseDescription({ ...row, definesWork: true }),
  }));
  // Dated originals define the works, wherever they stand in the file.
  for (const { row, description } of entries) {
    if (isDatedOriginal(description)) addRow(row, description);
  }
  const previousWorkIds = new Map<string, string>();
  for (const { row, description } of entries) {
    if (!isDatedOriginal(description)) {
      // A re-release or variant belongs to the work that is listed before it.
      const previousId =
        row.edition && previousWorkIds.get(description.titleKey);
      addRow(row, { ...description, workId: previousId ?? null });
    }
    const work = mergedRows.get(row)?.work;
    if (work) previousWorkIds.set(description.titleKey, work.id);
  }
  return rows.flatMap(row => mergedRows.get(row) ?? []);
}
