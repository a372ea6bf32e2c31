import { randomUUID } from 'node:crypto';
import { isLaterPrinting, type ParsedDescription } from './description';
import type { CatalogWork } from './types';

/** A film's posters are often printed in the year before or after a release. */
export const FILM_YEAR_TOLERANCE = 1;

export function getYearTolerance({ kind }: CatalogWork): number {
  return kind === 'movie' ? FILM_YEAR_TOLERANCE : 0;
}

/** A film's first US poster is its original, even years after its premiere. */
export function getOriginalYear({ year, usYear }: CatalogWork): number | null {
  return usYear ?? year;
}

export function isReleaseYear(work: CatalogWork, year: number): boolean {
  return (
    year === work.year ||
    year === work.usYear ||
    (work.mergedReleases?.some(merged => merged.year === year) ?? false)
  );
}

/** True from the first release to the first US release, within the tolerance. */
export function isInFirstRun(work: CatalogWork, year: number): boolean {
  if (work.year === null) return false;
  const tolerance = getYearTolerance(work);
  return (
    year >= work.year - tolerance &&
    year <= (work.usYear ?? work.year) + tolerance
  );
}

/** A work that is not stored yet and has no printing. */
export function createWork(
  description: ParsedDescription,
  source: CatalogWork['source'],
  ownerId: string | null = null,
): CatalogWork {
  const { title, titleKey, kind, year, printingYear, credits } = description;
  // The year of a re-release does not date the work.
  const isPrintingYear = isLaterPrinting(description) && year === printingYear;
  return {
    id: randomUUID(),
    source,
    ownerId,
    title,
    titleKey,
    aliases: [],
    kind: kind ?? 'other',
    year: isPrintingYear && source !== 'user' ? null : year,
    usYear: null,
    credits: [...credits],
    printings: [],
  };
}

/** `work` without the printings that only other users see. */
export function restrictToUser(
  work: CatalogWork,
  userId: string | null,
): CatalogWork {
  return {
    ...work,
    printings: work.printings.filter(
      ({ ownerId }) => ownerId === null || ownerId === userId,
    ),
  };
}
