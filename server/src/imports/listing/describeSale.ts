import type { ExclusionReason, Kind, PrintingType } from '@foldline/contract';
import type { ParsedDescription } from '../../catalog/description';
import { parseEdition } from '../../catalog/editions';
import { FORMAT_NAME, normalizeSize } from '../../catalog/sizes';
import type { CatalogWork } from '../../catalog/types';
import { FILM_YEAR_TOLERANCE, isInFirstRun } from '../../catalog/works';
import { hasTerm, joinTerms, type Term } from './tokenize';
import { readYears } from './years';

/** What is known about a sale apart from the terms in its title. */
export interface SaleContext {
  /** What the file's columns state. */
  stated: ParsedDescription;
  saleYear: number;
  /** The operator vouches that the source sells originals. */
  isVouched: boolean;
}

/** Sizes in which film posters are copied but were rarely issued. */
const REPRINT_SIZES = ['11x17', '12x18'];

export function isReleasedBySale(work: CatalogWork, context: SaleContext) {
  return (work.year ?? 0) <= context.saleYear + FILM_YEAR_TOLERANCE;
}

function readKind(terms: readonly Term[]): Kind | null {
  return (
    (['movie', 'music', 'other'] as const).find(kind => hasTerm(terms, kind)) ??
    null
  );
}

/** The kind for a new work. A format such as "one sheet" implies a film. */
export function inferKind(
  { kind }: ParsedDescription,
  sizeText: string,
): Kind | null {
  return kind ?? (FORMAT_NAME.test(sizeText) ? 'movie' : null);
}

/** The years of NSS numbers. A bare "75/155" must fit the film's release. */
function readNssYears(
  terms: readonly Term[],
  work: CatalogWork | null,
  saleYear: number,
): number[] {
  const bareYears = readYears(terms, 'fraction', work, saleYear).filter(
    year => work?.kind === 'movie' && isInFirstRun(work, year),
  );
  return [...readYears(terms, 'nss', work, saleYear), ...bareYears];
}

function hasSignOfOriginal(terms: readonly Term[], nssYears: number[]) {
  const hasAuctionGrade = /fine/.test(joinTerms(terms, 'grade'));
  const isAuctionStyle =
    hasTerm(terms, 'size') &&
    (hasTerm(terms, 'studio') || (hasTerm(terms, 'year') && hasAuctionGrade));
  return (
    isAuctionStyle || hasTerm(terms, 'original', 'nss') || nssYears.length > 0
  );
}

/** The terms that a catalog would have in its edition column. */
function getEditionText(terms: readonly Term[], isFilm: boolean): string {
  return terms
    .filter(
      ({ type }) =>
        ['rerelease', 'printing', 'variant'].includes(type) ||
        (type === 'country' && isFilm),
    )
    .map(term => term.text)
    .join(', ');
}

function isReproduction(
  terms: readonly Term[],
  isFilm: boolean,
  type: PrintingType | null,
  sizeKey: string | null,
): boolean {
  if (hasTerm(terms, 'reproduction')) return true;
  const isReprintSize = type === null && REPRINT_SIZES.includes(sizeKey ?? '');
  return isFilm && (hasTerm(terms, 'artMedium') || isReprintSize);
}

/**
 * Describes a sale as one of `work`, or of an unknown work. A stated column wins
 * over the title's terms, unless they admit to a reproduction.
 */
export function describeSale(
  terms: readonly Term[],
  work: CatalogWork | null,
  { stated, saleYear }: SaleContext,
): ParsedDescription {
  if (terms.length === 0) return stated;
  const kind = stated.kind ?? readKind(terms);
  const sizeText = joinTerms(terms, 'size');
  const isFilm =
    (work?.kind ?? inferKind({ ...stated, kind }, sizeText)) === 'movie';
  const edition = parseEdition(getEditionText(terms, isFilm));
  const listedSizeKey = normalizeSize(sizeText || null);

  const years = readYears(terms, 'year', work, saleYear).sort();
  const nssYears = readNssYears(terms, work, saleYear);
  const printingYear =
    readYears(terms, 'rerelease', work, saleYear)[0] ??
    stated.printingYear ??
    years.at(-1) ??
    nssYears[0] ??
    null;
  const type =
    stated.type ??
    edition.type ??
    (hasSignOfOriginal(terms, nssYears) ? 'original' : null);
  return {
    ...stated,
    kind,
    year: stated.year ?? years[0] ?? printingYear,
    printingYear,
    type: isReproduction(terms, isFilm, type, listedSizeKey)
      ? 'reproduction'
      : type,
    variantKey: stated.variantKey || edition.variantKey,
    sizeKey: stated.sizeKey ?? listedSizeKey,
  };
}

/** Why a free-text listing names no one printing, or null if it does. */
export function findListingDoubt(
  { type, sizeKey }: ParsedDescription,
  work: CatalogWork,
  { stated, isVouched }: SaleContext,
): ExclusionReason | null {
  if (type === 'reproduction') return null;
  if (type === null && stated.variantKey === '' && !isVouched) {
    return 'unverified_original';
  }
  return work.kind === 'movie' && sizeKey === null ? 'unknown_size' : null;
}
