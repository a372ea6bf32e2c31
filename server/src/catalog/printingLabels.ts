import type { Kind } from '@foldline/contract';
import { ORDINALS } from './editionVocabulary';
import { findSize, getSizeInches } from './sizes';
import type { CatalogPrinting, PrintingKeys } from './types';

export const PRINTING_TYPE_LABELS = {
  original: 'Original',
  rerelease: 'Re-release',
  reproduction: 'Reproduction',
};

/** One sheets were 27x41 before these years, 27x40 after, and either within. */
const ONE_SHEET_CHANGE_YEARS = { first: 1984, last: 1994 };

/** Upper-cases the first letter, style letters and codes such as "b2". */
function capitalizeKey(key: string): string {
  return key.replace(/^.|(?<= )[a-z]\d?(?= |$)/g, text => text.toUpperCase());
}

/** Text that `parseEdition` maps back to the keys. Null for a plain original. */
export function getEditionLabel({
  type,
  variantKey,
}: Pick<PrintingKeys, 'type' | 'variantKey'>): string | null {
  if (type === 'reproduction') return 'Reproduction';
  const variant = variantKey.replace(
    /printing ([2-9])/,
    (_match, digit) =>
      `${ORDINALS[Number(digit) - 1] ?? `${digit}th`} printing`,
  );
  const needsType =
    type === 'rerelease' && !/printing|anniversary/.test(variant);
  return (
    capitalizeKey(needsType ? `re-release ${variant}`.trim() : variant) || null
  );
}

function getDimensions(sizeKey: string, year: number | null): string | null {
  if (sizeKey !== 'one sheet') {
    const inches = getSizeInches(sizeKey);
    if (!inches) return null;
    const { width, height } = inches;
    return `${Math.min(width, height)}x${Math.max(width, height)}`;
  }
  if (year === null) return null;
  if (year < ONE_SHEET_CHANGE_YEARS.first) return '27x41';
  return year > ONE_SHEET_CHANGE_YEARS.last ? '27x40' : null;
}

/** Text that `normalizeSize` maps back to `sizeKey`: "Insert 14x36". */
export function getSizeLabel(
  { sizeKey, year }: Pick<PrintingKeys, 'sizeKey' | 'year'>,
  kind: Kind,
): string | null {
  if (sizeKey === null) return null;
  const dimensions = getDimensions(sizeKey, year);
  if (dimensions === null) return capitalizeKey(sizeKey);
  // Only a film poster of 11x14 is called a lobby card.
  const needsName = kind === 'movie' || findSize(dimensions) !== sizeKey;
  return needsName && dimensions !== sizeKey
    ? `${capitalizeKey(sizeKey)} ${dimensions}`
    : dimensions;
}

function lowerFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

function selectSameEdition(
  { type, variantKey }: CatalogPrinting,
  printings: readonly CatalogPrinting[],
): CatalogPrinting[] {
  return printings.filter(
    other => other.type === type && other.variantKey === variantKey,
  );
}

/** Has no size, and a year only for a re-release or where `printings` needs it. */
export function getPrintingName(
  printing: CatalogPrinting,
  printings: readonly CatalogPrinting[],
): string {
  const { type, variantKey, year } = printing;
  const needsYear =
    (type === 'rerelease' && variantKey === '') ||
    selectSameEdition(printing, printings).some(other => other.year !== year);
  const edition = getEditionLabel(printing) ?? 'Original';
  return needsYear && year !== null
    ? `${year} ${lowerFirstLetter(edition)}`
    : edition;
}

/** Adds the size to the name only where `printings` needs it to stay distinct. */
export function getPrintingLabel(
  printing: CatalogPrinting,
  printings: readonly CatalogPrinting[],
): string {
  const name = getPrintingName(printing, printings);
  const ofYear = selectSameEdition(printing, printings).filter(
    other => other.year === printing.year,
  );
  return ofYear.length <= 1
    ? name
    : `${name} · ${printing.sizeLabel ?? 'size unknown'}`;
}
