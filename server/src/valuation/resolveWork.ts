import { areKindsCompatible } from '../catalog/compatibility';
import { normalizeCredit } from '../catalog/credits';
import type { CatalogWork } from '../catalog/types';
import { areCreditsCompatible, getItemType, isReproduction } from './items';
import type { Item } from './types';

/** A teaser or a foreign first release can be this far from the work's year. */
const RELEASE_SPAN_YEARS = 2;

export function isInReleaseSpan(
  year: number | null,
  workYear: number | null,
): boolean {
  return (
    year !== null &&
    workYear !== null &&
    Math.abs(year - workYear) <= RELEASE_SPAN_YEARS
  );
}

/** False when `item` is dated as a remake or a predecessor would be. */
export function isYearPlausible(item: Item, workYear: number | null): boolean {
  if (item.year === null || workYear === null || isReproduction(item)) {
    return true;
  }
  return getItemType(item) === 'rerelease'
    ? item.year >= workYear
    : isInReleaseSpan(item.year, workYear);
}

function hasYear(work: CatalogWork, year: number | null): boolean {
  return (
    year !== null &&
    (work.year === year ||
      work.printings.some(printing => printing.year === year))
  );
}

function isWorkPlausible(item: Item, work: CatalogWork): boolean {
  return (
    areKindsCompatible(item.kind, work.kind) &&
    (hasYear(work, item.year) || isYearPlausible(item, work.year)) &&
    areCreditsCompatible(item.creditKeys, work.credits.map(normalizeCredit))
  );
}

/**
 * The work among `works` (all of one title) that `item` is a printing of, or
 * null when that is ambiguous. A link holds unless the item's year belongs
 * only to another work, as after a user corrects a film to its remake.
 */
export function resolveWork(
  item: Item,
  works: readonly CatalogWork[],
): CatalogWork | null {
  const linkedWork = works.find(work => work.id === item.workId);
  if (linkedWork && (isReproduction(item) || hasYear(linkedWork, item.year))) {
    return linkedWork;
  }
  const plausibleWorks = works.filter(work => isWorkPlausible(item, work));
  const worksOfYear = plausibleWorks.filter(work => hasYear(work, item.year));
  const isCorrected =
    worksOfYear.length === 1 && getItemType(item) === 'original';
  if (linkedWork && !isCorrected) return linkedWork;
  const [work, ...others] =
    worksOfYear.length > 0 ? worksOfYear : plausibleWorks;
  return work && others.length === 0 ? work : null;
}
