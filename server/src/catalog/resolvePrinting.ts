import type { PrintingDescription } from './description';
import { COUNTRY_NAME } from './editionVocabulary';
import {
  createPrinting,
  FILM_SIZE_KEY,
  getDefaultSizeKey,
  getRegularVariantKey,
  getReproduction,
  getUnstoredStandardKeys,
  isSameRelease,
  isUnissuedShopSize,
} from './printings';
import { applyPrintingTitle } from './printingTitles';
import { areSizesClose, isForeignFormat } from './sizes';
import type { CatalogPrinting, CatalogWork, Release } from './types';
import {
  getOriginalYear,
  getYearTolerance,
  isInFirstRun,
  isReleaseYear,
} from './works';

/** Sellers name a recalled or mylar design with and without "teaser". */
function getComparisonKey(variantKey: string): string {
  return variantKey
    .split(' ')
    .sort()
    .join(' ')
    .replace(/^(recalled|mylar) teaser$/, '$1');
}

/** The variant as the work's printings name it. */
function resolveVariantKey(
  work: CatalogWork,
  description: PrintingDescription,
): string {
  // A format such as the British quad already names its country.
  const variantKey = isForeignFormat(description.sizeKey)
    ? description.variantKey.replace(COUNTRY_NAME, '').trim()
    : description.variantKey;
  if (variantKey === '') return '';
  const known = work.printings.find(
    printing =>
      getComparisonKey(printing.variantKey) === getComparisonKey(variantKey),
  );
  return known?.variantKey ?? (variantKey === 'style a' ? '' : variantKey);
}

/** The year of the known re-release that `year` means, else `year` itself. */
function resolveRereleaseYear(
  work: CatalogWork,
  variantKey: string,
  { type, printingYear: year }: PrintingDescription,
): number | null {
  const knownYears = work.printings
    .filter(known => known.type === 'rerelease')
    .filter(known => known.variantKey === variantKey)
    .map(known => known.year);
  if (knownYears.includes(year)) return year;
  // In "Jaws 1975 re-release", 1975 is the year of the film.
  if (year === null || isReleaseYear(work, year)) {
    if (new Set(knownYears).size === 1) return knownYears[0] ?? null;
    return work.kind === 'movie' ? null : year;
  }
  if (type === 'rerelease') return year;
  const tolerance = getYearTolerance(work);
  return (
    knownYears.find(
      known => known !== null && Math.abs(known - year) <= tolerance,
    ) ?? year
  );
}

function isRerelease(
  work: CatalogWork,
  variantKey: string,
  { type, printingYear: year }: PrintingDescription,
): boolean {
  if (type === 'rerelease') return true;
  if (year === null || isReleaseYear(work, year)) return false;
  const known = work.printings.find(
    printing => printing.year === year && printing.variantKey === variantKey,
  );
  if (known) return known.type === 'rerelease';
  const isLater = work.year !== null && year > work.year;
  // An artist's later variant is a first printing of that variant.
  const isLaterVariant = work.kind !== 'movie' && variantKey !== '';
  return isLater && !isInFirstRun(work, year) && !isLaterVariant;
}

/** A bare year after the first run may date a named later printing. */
function findReleaseOfYear(
  work: CatalogWork,
  { variantKey, printingYear: year }: PrintingDescription,
): Release | undefined {
  if (variantKey !== '' || year === null || isInFirstRun(work, year)) return;
  const ofYear = work.printings.filter(printing => printing.year === year);
  if (ofYear.some(printing => printing.variantKey === '')) return;
  return ofYear.find(
    ({ type, variantKey }) =>
      type === 'rerelease' && !COUNTRY_NAME.test(variantKey),
  );
}

function resolveRelease(
  work: CatalogWork,
  description: PrintingDescription,
): Release {
  // What other sales added must not decide, or the order of rows would matter.
  const printings = work.printings.filter(
    known => known.isCatalogued || !description.isSale,
  );
  const knownWork =
    printings.length === work.printings.length ? work : { ...work, printings };
  const releaseOfYear = findReleaseOfYear(knownWork, description);
  if (releaseOfYear) return releaseOfYear;

  const variantKey = resolveVariantKey(work, description);
  if (isRerelease(knownWork, variantKey, description)) {
    const year = resolveRereleaseYear(knownWork, variantKey, description);
    return { type: 'rerelease', variantKey, year };
  }
  const variantYear = variantKey === '' ? null : description.printingYear;
  return {
    type: 'original',
    variantKey: variantKey || getRegularVariantKey(work),
    year: variantYear ?? getOriginalYear(work),
  };
}

/** The format of a description that states none. */
function getImpliedSizeKey(
  work: CatalogWork,
  release: Release,
  ofRelease: CatalogPrinting[],
): string | null {
  const [first] = ofRelease;
  if (work.kind !== 'movie') {
    return first ? first.sizeKey : getDefaultSizeKey(work);
  }
  if (!COUNTRY_NAME.test(release.variantKey)) return FILM_SIZE_KEY;
  return first?.sizeKey ?? null;
}

/** A British 30x40 is the quad. */
function withNamedFormat(
  description: PrintingDescription,
): PrintingDescription {
  const { variantKey, sizeKey } = description;
  return variantKey.includes('british') && sizeKey === '30x40'
    ? { ...description, sizeKey: 'british quad' }
    : description;
}

/**
 * The printing of `work` that `description` names. One that the work lacks is
 * created but not added to it, and belongs to `ownerId` unless it is standard.
 */
export function resolvePrinting(
  work: CatalogWork,
  stated: PrintingDescription,
  ownerId: string | null = null,
): CatalogPrinting {
  if (stated.type === 'reproduction') return getReproduction(work);

  const description = applyPrintingTitle(work, withNamedFormat(stated));
  const release = resolveRelease(work, description);
  const ofRelease = work.printings.filter(printing =>
    isSameRelease(printing, release),
  );
  const sizeKey =
    description.sizeKey ?? getImpliedSizeKey(work, release, ofRelease);
  const stored =
    ofRelease.find(printing => printing.sizeKey === sizeKey) ??
    ofRelease.find(printing => areSizesClose(printing.sizeKey, sizeKey)) ??
    // An unknown size fits any, but a shop's copy must not get its guide price.
    ofRelease.find(
      printing =>
        printing.sizeKey === null &&
        !(printing.guidePriceCents && isUnissuedShopSize(work, sizeKey)),
    );
  if (stored) return stored;

  const { type, variantKey, year } = release;
  const keys = { type, variantKey, year, sizeKey };
  if (type !== 'original') return createPrinting(work, keys, ownerId);
  const standardKeys = getUnstoredStandardKeys(work).find(
    standard => isSameRelease(standard, keys) && standard.sizeKey === sizeKey,
  );
  return standardKeys
    ? createPrinting(work, standardKeys)
    : createPrinting(work, keys, ownerId);
}
