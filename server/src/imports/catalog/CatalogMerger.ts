import { randomUUID } from 'node:crypto';
import { findNewCredits } from '../../catalog/credits';
import type { CatalogWork } from '../../catalog/types';
import { findWork, hasOriginalPrinting } from './findWork';
import type { CatalogRow } from './readCatalogFile';

export interface MergedRow {
  row: CatalogRow;
  work: CatalogWork;
  outcome: 'added' | 'updated' | 'held';
}

interface TitleGroup {
  works: CatalogWork[];
  previousWork?: CatalogWork;
}

/** A work takes the year of its first dated original. */
function mergeYear(work: CatalogWork, row: CatalogRow): void {
  if (row.editionKey !== 'original' || row.year === null) return;
  if (work.year === null || !hasOriginalPrinting(work)) work.year = row.year;
}

function areCompatible<Value>(first: Value | null, second: Value | null) {
  return first === null || second === null || first === second;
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

/** Merges rows into a catalog in memory. It mutates the works that it is given. */
export class CatalogMerger {
  private readonly groups = new Map<string, TitleGroup>();

  constructor(works: CatalogWork[]) {
    for (const work of works) this.getGroup(work).works.push(work);
  }

  /** Throws a RowError when the row could belong to several works. */
  mergeRow(row: CatalogRow): MergedRow {
    const group = this.getGroup(row);
    let work = findWork(row, group.works, group.previousWork);
    if (!work) {
      const { title, titleKey, kind, year } = row;
      work = {
        id: randomUUID(),
        title,
        titleKey,
        kind,
        year,
        credits: [],
        printings: [],
      };
      group.works.push(work);
    }
    group.previousWork = work;

    const printingCount = work.printings.length;
    const snapshot = JSON.stringify(work);
    work.credits.push(...findNewCredits(row.credits, work.credits));
    mergeYear(work, row);
    mergePrinting(work, row);
    if (work.printings.length > printingCount)
      return { row, work, outcome: 'added' };
    return {
      row,
      work,
      outcome: JSON.stringify(work) === snapshot ? 'held' : 'updated',
    };
  }

  private getGroup({
    kind,
    titleKey,
  }: Pick<CatalogWork, 'kind' | 'titleKey'>): TitleGroup {
    const key = `${kind} ${titleKey}`;
    const group = this.groups.get(key) ?? { works: [] };
    this.groups.set(key, group);
    return group;
  }
}
