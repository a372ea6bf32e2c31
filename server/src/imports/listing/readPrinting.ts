import {
  getPrintingType,
  normalizeEdition,
  normalizeSize,
} from '../../catalog/printingKeys';
import {
  findCatalogYear,
  isPrintingYear,
  isReleaseYear,
} from '../../catalog/workYears';
import type { ParsedTitle } from './parseTitle';
import { hasTerm, joinTerms } from './tokenize';
import { readKind, type SaleContext } from './workEvidence';
import { readYears } from './years';

export interface SalePrinting {
  year: number | null;
  /** Null for a listing that gives no sign of its printing. */
  editionKey: string | null;
  sizeKey: string | null;
}

/** Sizes in which film posters are copied but were rarely issued. */
const REPRINT_SIZES = ['11x17', '12x18'];
/** Formats that already tell a foreign poster from the US one. */
const FOREIGN_FORMAT = /^(?:british|french|japanese|locandina|daybill)/;

const VARIANT_NAMES: Record<string, string> = {
  adv: 'advance',
  uk: 'british',
  gid: 'glow in the dark',
  ap: 'artists proof',
  'a/p': 'artists proof',
};

/** The years of NSS numbers. A bare "75/155" must fit the film's release. */
function readNssYears(
  { terms, work }: ParsedTitle,
  saleYear: number,
): number[] {
  const bareYears = readYears(terms, 'fraction', work, saleYear).filter(
    year => work?.kind === 'movie' && isReleaseYear(work, year),
  );
  return [...readYears(terms, 'nss', work, saleYear), ...bareYears];
}

function hasSignOfOriginal(title: ParsedTitle, saleYear: number): boolean {
  const { terms } = title;
  const hasAuctionGrade = /fine/.test(joinTerms(terms, 'grade'));
  const isAuctionStyle =
    hasTerm(terms, 'size') &&
    (hasTerm(terms, 'studio') || (hasTerm(terms, 'year') && hasAuctionGrade));
  return (
    isAuctionStyle ||
    hasTerm(terms, 'original', 'nss') ||
    readNssYears(title, saleYear).length > 0
  );
}

/** Words such as "teaser" or "belgian", as the work's printings name them. */
function readVariant(
  { terms, work }: ParsedTitle,
  sizeKey: string | null,
  isFilm: boolean,
): string {
  const isCountryVariant = isFilm && !FOREIGN_FORMAT.test(sizeKey ?? '');
  const names = terms
    .filter(
      ({ type }) =>
        type === 'variant' || (type === 'country' && isCountryVariant),
    )
    .map(({ text }) => VARIANT_NAMES[text] ?? text.replace('"', ''));
  const variant = [...new Set(names)].join(' ');
  const editionKeys =
    work?.printings.map(printing => printing.editionKey) ?? [];
  if (editionKeys.includes(variant)) return variant;
  // Sellers swap "teaser" and "advance", and style A is the regular design.
  if (variant === 'teaser' && editionKeys.includes('advance')) return 'advance';
  if (variant === 'advance' && editionKeys.includes('teaser')) return 'teaser';
  return variant === 'style a' ? '' : variant;
}

function readEdition(
  title: ParsedTitle,
  sizeKey: string | null,
  context: SaleContext,
  isVouched: boolean,
): string | null {
  const { terms, work, isListing } = title;
  if (hasTerm(terms, 'reproduction')) return 'reproduction';
  if (context.editionKey) return context.editionKey;
  if (!isListing) return 'original';

  const isFilm = (context.kind ?? work?.kind ?? readKind(terms)) === 'movie';
  if (isFilm && hasTerm(terms, 'artMedium')) return 'reproduction';
  const isOriginal = hasSignOfOriginal(title, context.saleYear);
  if (isFilm && !isOriginal && REPRINT_SIZES.includes(sizeKey ?? '')) {
    return 'reproduction';
  }

  const printing = hasTerm(terms, 'rerelease')
    ? 'rerelease'
    : joinTerms(terms, 'printing');
  if (!printing && !isOriginal && !isVouched) return null;
  return normalizeEdition(`${printing} ${readVariant(title, sizeKey, isFilm)}`);
}

function readListedYear(
  title: ParsedTitle,
  editionKey: string,
  saleYear: number,
): number | null {
  const { terms, work } = title;
  const years = readYears(terms, 'year', work, saleYear);
  if (getPrintingType(editionKey) === 'rerelease') {
    // In "Jaws 1975 re-release", 1975 is the year of the film.
    const isFilmYear = (year: number) =>
      work?.kind === 'movie' && year === work.year;
    const [rereleaseYear] = readYears(terms, 'rerelease', work, saleYear);
    return rereleaseYear ?? years.findLast(year => !isFilmYear(year)) ?? null;
  }
  const year = years.at(-1) ?? readNssYears(title, saleYear)[0];
  if (year === undefined) return null;
  const isOffByOne =
    work && isReleaseYear(work, year) && !isPrintingYear(work, year);
  return isOffByOne ? work.year : year;
}

/**
 * A stated column wins over the title, unless the title admits to a
 * reproduction. The title wins over the catalog.
 */
export function readPrinting(
  title: ParsedTitle,
  context: SaleContext,
  isVouched: boolean,
): SalePrinting {
  const sizeKey =
    context.sizeKey ?? normalizeSize(joinTerms(title.terms, 'size') || null);
  const editionKey = readEdition(title, sizeKey, context, isVouched);
  const presumedEditionKey = editionKey ?? 'original';
  const year =
    context.year ??
    readListedYear(title, presumedEditionKey, context.saleYear) ??
    (title.work && findCatalogYear(title.work, presumedEditionKey, sizeKey));
  return { year, editionKey, sizeKey };
}
