import { printingTypeSchema } from '@foldline/contract';
import { sortBy } from 'es-toolkit';
import { v5 as createNamedUuid } from 'uuid';
import { getEditionLabel, getSizeLabel } from './printingLabels';
import { isShopSize } from './sizes';
import type {
  CatalogPrinting,
  CatalogWork,
  PrintingKeys,
  Release,
} from './types';
import { getOriginalYear } from './works';

export const FILM_SIZE_KEY = 'one sheet';

/** The other US formats that a film had as a rule, and the last year of each. */
const LAST_YEAR_BY_FILM_FORMAT = {
  insert: 1984,
  'half sheet': 1984,
  'window card': 1975,
  'lobby card': 1985,
  'three sheet': 1980,
};

/** From this year on, posters other than a film's were issued in shop sizes. */
const FIRST_SHOP_SIZE_YEAR = 1950;

const REPRODUCTION_KEYS: PrintingKeys = {
  type: 'reproduction',
  variantKey: '',
  year: null,
  sizeKey: null,
};

/**
 * A printing that is not stored yet. Equal arguments give the same id, so it
 * can be offered before it is stored, and two requests store it only once.
 */
export function createPrinting(
  work: CatalogWork,
  keys: PrintingKeys,
  ownerId: string | null = null,
): CatalogPrinting {
  const { type, variantKey, year, sizeKey } = keys;
  const name = [work.id, ownerId, type, variantKey, year, sizeKey].join('\t');
  return {
    id: createNamedUuid(name, createNamedUuid.URL),
    ownerId,
    isCatalogued: false,
    type,
    variantKey,
    year,
    sizeKey,
    edition: getEditionLabel(keys),
    sizeLabel: getSizeLabel(keys, work.kind),
    rarity: null,
    howToTell: null,
    guidePriceCents: null,
  };
}

export function isPlainOriginal({ type, variantKey }: PrintingKeys): boolean {
  return type === 'original' && variantKey === '';
}

/** True when both are of one edition and year, in any size. */
export function isSameRelease(first: Release, second: Release) {
  return (
    first.type === second.type &&
    first.variantKey === second.variantKey &&
    (first.type !== 'rerelease' || first.year === second.year)
  );
}

/** For a film the one sheet, else the size of the work's first original. */
export function getDefaultSizeKey(work: CatalogWork): string | null {
  if (work.kind === 'movie') return FILM_SIZE_KEY;
  return work.printings.find(isPlainOriginal)?.sizeKey ?? null;
}

/** True for a size in which shops sell `work` and it was probably not issued. */
export function isUnissuedShopSize(
  work: CatalogWork,
  sizeKey: string | null,
): boolean {
  return (
    isShopSize(sizeKey) &&
    (work.kind === 'movie' || (work.year ?? Infinity) < FIRST_SHOP_SIZE_YEAR)
  );
}

function getStandardSizeKeys(work: CatalogWork): (string | null)[] {
  const year = getOriginalYear(work);
  if (work.kind !== 'movie' || year === null) return [getDefaultSizeKey(work)];
  const formats = Object.entries(LAST_YEAR_BY_FILM_FORMAT)
    .filter(([, lastYear]) => year <= lastYear)
    .map(([sizeKey]) => sizeKey);
  return [FILM_SIZE_KEY, ...formats];
}

/** Style A is the regular design, so a work that lists it has no other. */
export function getRegularVariantKey({ printings }: CatalogWork): string {
  const isStyleOnly =
    !printings.some(isPlainOriginal) &&
    printings.some(({ variantKey }) => variantKey === 'style a');
  return isStyleOnly ? 'style a' : '';
}

/** The keys of the printings that every such work has and `work` lacks. */
export function getUnstoredStandardKeys(work: CatalogWork): PrintingKeys[] {
  const originals = getStandardSizeKeys(work).map(sizeKey => ({
    type: 'original' as const,
    variantKey: getRegularVariantKey(work),
    year: getOriginalYear(work),
    sizeKey,
  }));
  return [...originals, REPRODUCTION_KEYS].filter(
    keys =>
      !work.printings.some(
        stored =>
          isSameRelease(stored, keys) && stored.sizeKey === keys.sizeKey,
      ),
  );
}

/** One printing stands for all reproductions, whatever their year and size. */
export function getReproduction(work: CatalogWork): CatalogPrinting {
  return (
    work.printings.find(({ type }) => type === 'reproduction') ??
    createPrinting(work, REPRODUCTION_KEYS)
  );
}

/**
 * The stored and the standard printings: originals, re-releases, and last the
 * reproduction. The first is the first US release in the default format.
 */
export function listPrintings(work: CatalogWork): CatalogPrinting[] {
  const standardPrintings = getUnstoredStandardKeys(work).map(keys =>
    createPrinting(work, keys),
  );
  const regularVariantKey = getRegularVariantKey(work);
  const sizeKeys = getStandardSizeKeys(work);
  return sortBy(
    [...work.printings, ...standardPrintings],
    [
      ({ type }) => printingTypeSchema.options.indexOf(type),
      ({ variantKey }) => Number(variantKey !== regularVariantKey),
      ({ type, year }) => (type === 'rerelease' ? (year ?? Infinity) : 0),
      ({ variantKey }) => variantKey,
      ({ sizeKey }) =>
        sizeKeys.includes(sizeKey) ? sizeKeys.indexOf(sizeKey) : Infinity,
    ],
  );
}
