import type { Kind, PrintingType } from '@foldline/contract';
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
  /** True for a source where anyone can sell and write a title. */
  isMarketplace: boolean;
  /** The country that the poster was printed for, if not the US. */
  origin: string | null;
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

export function hasFilmFormat(terms: readonly Term[]): boolean {
  return terms.some(
    ({ type, text }) => type === 'size' && FORMAT_NAME.test(text),
  );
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

/** `Jaws (Universal, 1975). One Sheet`, or a year, a size and a trade grade. */
export function isAuctionStyle(terms: readonly Term[]): boolean {
  if (hasTerm(terms, 'decor')) return false;
  if (hasTerm(terms, 'studio')) return hasTerm(terms, 'size', 'music');
  return (
    hasTerm(terms, 'size') &&
    hasTerm(terms, 'year') &&
    joinTerms(terms, 'grade').includes('fine')
  );
}

function hasSignOfOriginal(terms: readonly Term[], nssYears: number[]) {
  return (
    hasTerm(terms, 'original', 'nss') ||
    nssYears.length > 0 ||
    isAuctionStyle(terms)
  );
}

/** The terms that a catalog would have in its edition column, variants first. */
function getEditionText(
  terms: readonly Term[],
  isFilm: boolean,
  origin: string | null,
): string {
  const variants = isFilm && origin ? [origin] : [];
  const types: string[] = [];
  for (const { type, text } of terms) {
    if (type === 'rerelease' || type === 'printing') types.push(text);
    else if (type === 'variant' || type === 'variantNoun') variants.push(text);
    else if (type === 'country' && isFilm) variants.push(text);
    else if (type === 'homeVideo') variants.push('video');
  }
  return [...variants, ...types].join(', ');
}

/** A variant in the title or a country still counts beside an edition column. */
function joinVariantKeys(first: string, second: string): string {
  if (first === '' || second === '') return first || second;
  return [...new Set(`${first} ${second}`.split(' '))].join(' ');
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
  { stated, saleYear, origin }: SaleContext,
): ParsedDescription {
  const kind = stated.kind ?? readKind(terms);
  const sizeText = joinTerms(terms, 'size');
  const knownKind = work?.kind ?? kind;
  const isFilm = knownKind ? knownKind === 'movie' : hasFilmFormat(terms);
  const edition = parseEdition(getEditionText(terms, isFilm, origin));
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
  // A literal, because spreading `stated` is slow in a large import.
  return {
    title: stated.title,
    titleKey: stated.titleKey,
    credits: stated.credits,
    workId: null,
    definesWork: false,
    isSale: true,
    kind,
    year: stated.year ?? years[0] ?? printingYear,
    printingYear,
    type: isReproduction(terms, isFilm, type, listedSizeKey)
      ? 'reproduction'
      : type,
    variantKey: joinVariantKeys(stated.variantKey, edition.variantKey),
    sizeKey: stated.sizeKey ?? listedSizeKey,
  };
}
