import { compareCredits, findNewCredits } from '../../catalog/credits';
import { getPrintingType } from '../../catalog/printingKeys';
import type { CatalogWork } from '../../catalog/types';
import { isReleaseYear } from '../../catalog/workYears';
import { RowError } from '../report';
import type { CatalogRow } from './readCatalogFile';

/** What is known about one title and kind while a file is merged. */
export interface TitleGroup {
  works: CatalogWork[];
  /** The years of the file's originals. Several years mean remakes. */
  originalYears: Set<number>;
  /** The work that the file last added a row to. */
  previousWork?: CatalogWork;
}

export function hasOriginalPrinting(work: CatalogWork): boolean {
  return work.printings.some(({ editionKey }) => editionKey === 'original');
}

function doCreditsFit(row: CatalogRow, work: CatalogWork): boolean {
  if (row.kind === 'movie') {
    // Lists credit a film to its cast, its director or its studio.
    const isSameYear = row.year !== null && row.year === work.year;
    return (
      isSameYear || compareCredits(row.credits, work.credits) !== 'conflict'
    );
  }
  // Two artists' posters for one band share a credit, and each has another.
  return (
    findNewCredits(row.credits, work.credits).length === 0 ||
    findNewCredits(work.credits, row.credits).length === 0
  );
}

function doesYearFit(
  row: CatalogRow,
  work: CatalogWork,
  group: TitleGroup,
): boolean {
  if (row.year === null || row.year === work.year) return true;
  if (work.year === null) return group.originalYears.size <= 1;
  const isLater = row.year > work.year;
  const isAdjacent = isReleaseYear(work, row.year);
  const hasSharedCredit =
    compareCredits(row.credits, work.credits) === 'overlap';

  // Until its original arrives, a work has the year of some other printing.
  if (!hasOriginalPrinting(work) && (isAdjacent || !isLater)) return true;
  if (getPrintingType(row.editionKey) !== 'original') return isLater;
  if (row.editionKey !== 'original') {
    return isAdjacent || (isLater && hasSharedCredit);
  }
  // Lists date a film by its premiere or by its general release.
  return row.kind === 'movie' && isAdjacent && hasSharedCredit;
}

/** Selects the work that `row` belongs to. Returns null for a new work. */
export function findWork(
  row: CatalogRow,
  group: TitleGroup,
): CatalogWork | null {
  const { works, previousWork } = group;
  const isOriginal = row.editionKey === 'original';
  const tieBreakers: ((work: CatalogWork) => boolean)[] = [
    work => isOriginal && work.year === row.year,
    work => compareCredits(row.credits, work.credits) === 'overlap',
    work =>
      work.printings.some(
        ({ year, editionKey }) =>
          year === row.year && editionKey === row.editionKey,
      ),
    work =>
      isOriginal
        ? work.year === row.year && work.credits.length === 0
        : work === previousWork,
  ];
  let candidates = works.filter(
    work => doCreditsFit(row, work) && doesYearFit(row, work, group),
  );
  for (const isPreferred of tieBreakers) {
    if (candidates.length > 1 && candidates.some(isPreferred)) {
      candidates = candidates.filter(isPreferred);
    }
  }
  if (candidates.length <= 1) return candidates[0] ?? null;

  const examples = candidates
    .slice(0, 3)
    .map(work =>
      [work.year ?? 'undated', ...work.credits.slice(0, 1)].join(', '),
    );
  throw new RowError(
    `could belong to ${candidates.length} works of this title (${examples.join('; ')}); add the year or credits that tell them apart`,
  );
}
