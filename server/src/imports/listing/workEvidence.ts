import type { Kind } from '@foldline/contract';
import { compareCredits } from '../../catalog/credits';
import { getPrintingType } from '../../catalog/printingKeys';
import type { CatalogWork } from '../../catalog/types';
import {
  isPrintingYear,
  isReleaseYear,
  YEAR_TOLERANCE,
} from '../../catalog/workYears';
import { hasTerm, type Term } from './tokenize';
import { readYears } from './years';

/** What is known about a sale apart from its title. */
export interface SaleContext {
  kind: Kind | null;
  year: number | null;
  editionKey: string | null;
  sizeKey: string | null;
  credits: string[];
  saleYear: number;
}

interface WorkEvidence {
  work: CatalogWork;
  hasYearMatch: boolean;
  /** Ranks works of the same name. Zero means that only the name matches. */
  score: number;
}

export function readKind(terms: readonly Term[]): Kind | null {
  return (
    (['movie', 'music', 'other'] as const).find(kind => hasTerm(terms, kind)) ??
    null
  );
}

function isLaterPrinting(
  terms: readonly Term[],
  { editionKey }: SaleContext,
): boolean {
  return editionKey
    ? getPrintingType(editionKey) !== 'original'
    : hasTerm(terms, 'rerelease', 'reproduction', 'printing');
}

/** Returns null when the kind, a year or the credits contradict `work`. */
export function assessWork(
  work: CatalogWork,
  terms: readonly Term[],
  context: SaleContext,
): WorkEvidence | null {
  const kind = context.kind ?? readKind(terms);
  if (kind && kind !== work.kind) return null;

  const years = readYears(terms, 'year', work, context.saleYear);
  if (context.year !== null) years.push(context.year);
  const knownYears = years.filter(
    year => isReleaseYear(work, year) || isPrintingYear(work, year),
  );
  const rereleaseYears = readYears(terms, 'rerelease', work, context.saleYear);
  if (work.year !== null) {
    const earliestYear = Math.min(
      context.saleYear,
      ...years,
      ...rereleaseYears,
    );
    if (earliestYear < work.year - YEAR_TOLERANCE) return null;
    if (knownYears.length < years.length && !isLaterPrinting(terms, context)) {
      return null;
    }
  }

  const hasYearMatch =
    knownYears.length > 0 ||
    rereleaseYears.some(
      year => year !== work.year && isPrintingYear(work, year),
    );
  const credits = compareCredits(context.credits, work.credits);
  // A film's sale may credit the poster's artist while the catalog has the cast.
  const isSameFilm =
    work.kind === 'movie' && (kind === 'movie' || hasYearMatch);
  if (credits === 'conflict' && !isSameFilm) return null;

  const hasExactYear = work.year !== null && years.includes(work.year);
  return {
    work,
    hasYearMatch,
    score:
      Number(hasYearMatch) +
      Number(hasExactYear) +
      Number(credits === 'overlap'),
  };
}

/** The candidate with the highest score, or null when two works tie. */
export function selectBest<
  Candidate extends Pick<WorkEvidence, 'work' | 'score'>,
>(candidates: Candidate[]): Candidate | null {
  const [best, ...others] = candidates.toSorted((a, b) => b.score - a.score);
  if (!best) return null;
  return others.some(
    ({ score, work }) => score === best.score && work !== best.work,
  )
    ? null
    : best;
}
