import { compareCredits } from '../../catalog/credits';
import { getPrintingType } from '../../catalog/printingKeys';
import type { CatalogWork } from '../../catalog/types';
import { isReleaseYear } from '../../catalog/workYears';
import { RowError } from '../report';
import type { CatalogRow } from './readCatalogFile';

export function hasOriginalPrinting(work: CatalogWork): boolean {
  return work.printings.some(({ editionKey }) => editionKey === 'original');
}

/** Whether `row` can be a printing of `work`, which has its title and kind. */
function canBelongTo(row: CatalogRow, work: CatalogWork): boolean {
  const credits = compareCredits(row.credits, work.credits);
  // Lists credit a film to its cast, its director or its studio.
  if (row.kind === 'movie' && row.year !== null && row.year === work.year)
    return true;
  if (credits === 'conflict') return false;
  if (row.year === null || work.year === null || row.year === work.year)
    return true;

  // Until its original arrives, a work has the year of some other printing.
  if (
    !hasOriginalPrinting(work) &&
    (row.year < work.year || isReleaseYear(work, row.year))
  )
    return true;
  if (getPrintingType(row.editionKey) !== 'original')
    return row.year > work.year;
  if (row.editionKey !== 'original') {
    return (
      isReleaseYear(work, row.year) ||
      (credits === 'overlap' && row.year > work.year)
    );
  }
  // Lists date a film by its premiere or by its general release.
  return (
    row.kind === 'movie' &&
    credits === 'overlap' &&
    isReleaseYear(work, row.year)
  );
}

/**
 * Selects the work that `row` belongs to from `works`, which share its title
 * and kind. `previousWork` is the one that the file last added a row to.
 * Returns null for a new work.
 */
export function findWork(
  row: CatalogRow,
  works: CatalogWork[],
  previousWork?: CatalogWork,
): CatalogWork | null {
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
  let candidates = works.filter(work => canBelongTo(row, work));
  for (const isPreferred of tieBreakers) {
    if (candidates.length > 1 && candidates.some(isPreferred))
      candidates = candidates.filter(isPreferred);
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
