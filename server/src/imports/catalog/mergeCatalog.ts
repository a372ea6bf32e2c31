import { randomUUID } from 'node:crypto';
import { areCompatible } from '../../catalog/compatibility';
import { findNewCredits } from '../../catalog/credits';
import type { CatalogWork } from '../../catalog/types';
import { recordRefusal, type ImportReport } from '../report';
import { findWork, hasOriginalPrinting, type TitleGroup } from './findWork';
import type { CatalogRow } from './readCatalogFile';

export interface MergedRow {
  row: CatalogRow;
  work: CatalogWork;
  outcome: 'added' | 'updated' | 'unchanged';
}

/** A work and all its originals take the year of its first dated original. */
function mergeYear(work: CatalogWork, row: CatalogRow): void {
  if (row.editionKey !== 'original' || row.year === null) return;
  if (work.year === null || !hasOriginalPrinting(work)) work.year = row.year;
  for (const printing of work.printings) {
    if (printing.editionKey === 'original') printing.year ??= work.year;
  }
}

/** A blank year or size matches any; stated values fill in what was blank. */
function mergePrinting(work: CatalogWork, row: CatalogRow): void {
  const { edition, editionKey, sizeLabel, sizeKey, rarity, howToTell } = row;
  const year = editionKey === 'original' ? work.year : row.year;
  const candidates = work.printings.filter(
    printing =>
      printing.editionKey === editionKey &&
      areCompatible(printing.year, year) &&
      areCompatible(printing.sizeKey, sizeKey),
  );
  const printing =
    candidates.find(
      candidate => candidate.year === year && candidate.sizeKey === sizeKey,
    ) ?? candidates[0];
  if (!printing) {
    work.printings.push({
      id: randomUUID(),
      year,
      edition,
      editionKey,
      sizeLabel,
      sizeKey,
      rarity,
      howToTell,
    });
    return;
  }
  printing.year ??= year;
  printing.sizeKey ??= sizeKey;
  printing.sizeLabel ??= sizeLabel;
  printing.rarity = rarity ?? printing.rarity;
  printing.howToTell = howToTell ?? printing.howToTell;
}

function createWork({ title, titleKey, kind, year }: CatalogRow): CatalogWork {
  return {
    id: randomUUID(),
    title,
    titleKey,
    kind,
    year,
    credits: [],
    printings: [],
  };
}

function mergeRow(work: CatalogWork, row: CatalogRow): MergedRow['outcome'] {
  const printingCount = work.printings.length;
  const snapshot = JSON.stringify(work);
  work.credits.push(...findNewCredits(row.credits, work.credits));
  mergeYear(work, row);
  mergePrinting(work, row);
  if (work.printings.length > printingCount) return 'added';
  return JSON.stringify(work) === snapshot ? 'unchanged' : 'updated';
}

function getGroup(
  groups: Map<string, TitleGroup>,
  { kind, titleKey }: CatalogWork | CatalogRow,
): TitleGroup {
  const key = `${kind} ${titleKey}`;
  const group = groups.get(key) ?? { works: [], originalYears: new Set() };
  groups.set(key, group);
  return group;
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
  const groups = new Map<string, TitleGroup>();
  for (const work of works) getGroup(groups, work).works.push(work);
  for (const row of rows) {
    if (row.editionKey === 'original' && row.year !== null) {
      getGroup(groups, row).originalYears.add(row.year);
    }
  }

  const mergedRows: MergedRow[] = [];
  for (const row of rows) {
    const group = getGroup(groups, row);
    try {
      const work = findWork(row, group) ?? createWork(row);
      if (!group.works.includes(work)) group.works.push(work);
      group.previousWork = work;
      mergedRows.push({ row, work, outcome: mergeRow(work, row) });
    } catch (error) {
      recordRefusal(report, row.line, error);
    }
  }
  return mergedRows;
}
