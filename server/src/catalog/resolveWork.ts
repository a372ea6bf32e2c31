import { compareCredits, findNewCredits } from './credits';
import { isLaterPrinting, type ParsedDescription } from './description';
import type { CatalogWork } from './types';
import { isInFirstRun, isReleaseYear } from './works';

/** How the described year relates to a work. */
type YearFit = 'release' | 'printing' | 'adjacent' | 'later' | 'unknown';

export interface WorkFit {
  work: CatalogWork;
  /** True when the year is evidence for the work, and not merely possible. */
  hasYearMatch: boolean;
  /** True when only an unstated re-release would explain the year. */
  isRereleaseAssumed: boolean;
  /** Ranks works of one name. Each criterion outweighs all that follow it. */
  score: number;
}

export type WorkResolution =
  | { status: 'found'; work: CatalogWork }
  | { status: 'ambiguous'; works: CatalogWork[] }
  | { status: 'unknown' };

/** "other" is also the default kind, so it contradicts little. */
function doesKindFit(
  work: CatalogWork,
  { kind, definesWork }: ParsedDescription,
): boolean {
  if (kind === null || kind === work.kind) return true;
  if (work.mergedReleases?.some(merged => merged.kind === kind)) return true;
  if (work.kind === 'other' && work.source === 'sale') return true;
  if (definesWork) return false;
  return kind === 'other' || (work.kind === 'other' && kind !== 'movie');
}

/** A travel poster or a play often has a film's name: "Paris", "Macbeth". */
function isFilmNamesake(
  work: CatalogWork,
  description: ParsedDescription,
  yearFit: YearFit,
): boolean {
  const { kind, credits, workId } = description;
  if (kind !== 'other' || work.kind !== 'movie' || work.year === null)
    return false;
  return !(
    yearFit === 'release' ||
    yearFit === 'printing' ||
    description.type === 'rerelease' ||
    work.id === workId ||
    work.mergedReleases?.some(merged => merged.kind === kind) ||
    compareCredits(credits, work.credits) === 'overlap'
  );
}

function canBeLaterPrinting(
  work: CatalogWork,
  description: ParsedDescription,
): boolean {
  if (isLaterPrinting(description)) return true;
  const { kind, credits, variantKey, definesWork } = description;
  if (
    variantKey !== '' &&
    compareCredits(credits, work.credits) === 'overlap'
  ) {
    return true;
  }
  return work.kind === 'movie' && kind !== 'other' && !definesWork;
}

function findYearFit(
  work: CatalogWork,
  description: ParsedDescription,
): YearFit | null {
  const { year, variantKey, definesWork, isSale } = description;
  if (year === null) return 'unknown';
  if (isReleaseYear(work, year)) return 'release';

  const isFirstRelease =
    definesWork && !isLaterPrinting(description) && variantKey === '';
  const isPrintingYear = work.printings.some(
    printing => printing.year === year && (printing.isCatalogued || !isSale),
  );
  if (isPrintingYear && !isFirstRelease) return 'printing';
  if (work.year === null) {
    // A film's undated sales may be of any remake.
    const isUndatedSale = work.kind === 'movie' && work.source === 'sale';
    return isUndatedSale && !definesWork && !isLaterPrinting(description)
      ? null
      : 'unknown';
  }
  const isLater = year > work.year;
  if (isInFirstRun(work, year) && !(isLater && isLaterPrinting(description))) {
    return 'adjacent';
  }
  return isLater && canBeLaterPrinting(work, description) ? 'later' : null;
}

function doCreditsFit(
  work: CatalogWork,
  description: ParsedDescription,
  yearFit: YearFit,
): boolean {
  const { kind, credits, definesWork } = description;
  const isConflict = compareCredits(credits, work.credits) === 'conflict';
  if (work.kind !== 'movie') {
    // Two artists' posters for one band share a credit, and each has another.
    const isOtherDesign =
      definesWork &&
      findNewCredits(credits, work.credits).length > 0 &&
      findNewCredits(work.credits, credits).length > 0;
    return !isConflict && !isOtherDesign;
  }
  // A film is credited to its cast, its director or its poster's artist.
  if (!isConflict || yearFit === 'release') return true;
  if (definesWork) return false;
  if (yearFit === 'later') return isLaterPrinting(description);
  return yearFit !== 'unknown' || kind === 'movie';
}

/** Nobody has checked what a user typed, so it fits only the same words. */
function doesPrivateWorkFit(
  work: CatalogWork,
  description: ParsedDescription,
): boolean {
  const isSamePoster =
    work.id === description.workId && isLaterPrinting(description);
  return (
    (description.kind ?? work.kind) === work.kind &&
    (description.year === work.year || isSamePoster)
  );
}

/** Returns null when the kind, the year or the credits contradict `work`. */
export function assessWork(
  work: CatalogWork,
  description: ParsedDescription,
): WorkFit | null {
  if (!doesKindFit(work, description)) return null;
  if (work.source === 'user' && !doesPrivateWorkFit(work, description)) {
    return null;
  }
  const yearFit = findYearFit(work, description);
  if (!yearFit || !doCreditsFit(work, description, yearFit)) return null;
  if (isFilmNamesake(work, description, yearFit)) return null;

  const isRereleaseYear =
    yearFit === 'printing' && description.type === 'rerelease';
  const hasYearMatch = yearFit !== 'later' && yearFit !== 'unknown';
  const hasSharedCredit =
    compareCredits(description.credits, work.credits) === 'overlap';
  const criteria = [
    // A later printing may date from the year of a remake.
    hasSharedCredit && isLaterPrinting(description),
    hasYearMatch,
    work.source !== 'user',
    yearFit === 'release' || isRereleaseYear,
    yearFit === 'printing',
    hasSharedCredit,
    work.id === description.workId,
    work.source === 'catalog',
    work.kind === description.kind,
    work.titleKey === description.titleKey,
    // A repeated undated or uncredited row finds the work that it made.
    description.definesWork && work.year === description.year,
    description.definesWork && work.credits.length === 0,
  ];
  const score = criteria.reduce((sum, isMet) => 2 * sum + Number(isMet), 0);
  // Of several earlier works, a re-release is likeliest to be of the latest.
  const recency = yearFit === 'later' ? (work.year ?? 0) / 10_000 : 0;
  return {
    work,
    hasYearMatch,
    isRereleaseAssumed: yearFit === 'later' && !isLaterPrinting(description),
    score: score + recency,
  };
}

/** Chooses among `namesakes`, the works that have the described name. */
export function resolveWork(
  description: ParsedDescription,
  namesakes: readonly CatalogWork[],
): WorkResolution {
  const fits = namesakes.flatMap(work => assessWork(work, description) ?? []);
  const bestScore = Math.max(...fits.map(fit => fit.score));
  const works = fits
    .filter(fit => fit.score === bestScore)
    .map(fit => fit.work);
  const [work] = works;
  if (!work) return { status: 'unknown' };
  return works.length === 1
    ? { status: 'found', work }
    : { status: 'ambiguous', works };
}
