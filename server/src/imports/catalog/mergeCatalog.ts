import { CatalogIndex } from '../../catalog/CatalogIndex';
import type { ParsedDescription } from '../../catalog/description';
import { resolveWork } from '../../catalog/resolveWork';
import type { CatalogWork } from '../../catalog/types';
import { createWork } from '../../catalog/works';
import { recordRefusal, RowError, type ImportReport } from '../report';
import { applyRow, describeRow, isDatedOriginal } from './applyRows';
import { findRetitledWorks } from './retitledWorks';
import type { CatalogRow } from './types';

export interface MergedRow {
  row: CatalogRow;
  work: CatalogWork;
  outcome: 'added' | 'updated' | 'unchanged';
  /** True when the row's title became an alias of a stored work. */
  isRetitled: boolean;
}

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

function countCataloguedPrintings({ printings }: CatalogWork): number {
  return printings.filter(printing => printing.isCatalogued).length;
}

function mergeRow(
  work: CatalogWork,
  description: ParsedDescription,
  row: CatalogRow,
): MergedRow['outcome'] {
  const printingCount = countCataloguedPrintings(work);
  const snapshot = JSON.stringify(work);
  applyRow(work, description, row);
  if (countCataloguedPrintings(work) > printingCount) return 'added';
  return JSON.stringify(work) === snapshot ? 'unchanged' : 'updated';
}

/**
 * Merges `rows` into `works`, which it mutates, or into new works. A row that
 * could belong to several works is refused in `report`.
 */
export function mergeCatalog(
  works: CatalogWork[],
  rows: CatalogRow[],
  report: ImportReport,
  { hasExactTitles = false } = {},
): MergedRow[] {
  const catalog = new CatalogIndex(works);
  const parsedRows = rows.map(row => ({ row, description: describeRow(row) }));
  const originals = parsedRows.filter(({ description }) =>
    isDatedOriginal(description),
  );
  const retitledWorks = findRetitledWorks(
    hasExactTitles ? [] : originals,
    works,
    catalog,
  );
  const mergedRows = new Map<CatalogRow, MergedRow>();

  function addRow(row: CatalogRow, description: ParsedDescription): void {
    try {
      const work =
        retitledWorks.get(row) ?? resolveRowWork(description, catalog);
      const outcome = mergeRow(work, description, row);
      const isRetitled = retitledWorks.has(row);
      catalog.addWork(work);
      if (row.aliases.length > 0 || isRetitled) catalog.indexNames(work);
      mergedRows.set(row, { row, work, outcome, isRetitled });
    } catch (error) {
      recordRefusal(report, row.line, error);
    }
  }

  // Dated originals define the works, wherever they stand in the file.
  for (const { row, description } of originals) addRow(row, description);
  const previousWorkIds = new Map<string, string>();
  for (const { row, description } of parsedRows) {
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
