import type { PrintingType } from '@foldline/contract';
import { getSizeInches } from '../../catalog/sizes';
import type { PrintingHints } from '../../recognition/types';
import { isYearAllowed, type Market } from '../market';
import { createOption, type PrintingOption } from './options';

/** Allows for perspective, trimming and the half inch that copies vary by. */
const MAX_LOG_ASPECT_ERROR = 0.07;

/** A copyright notice can be dated the year before or after the printing. */
const COPYRIGHT_YEAR_TOLERANCE = 1;

function selectByYear(
  options: PrintingOption[],
  year: number | null,
): PrintingOption[] {
  if (year === null) return options;
  const ofYear = options.filter(option => option.year === year);
  if (ofYear.length > 0) return ofYear;
  return options.filter(
    option =>
      option.year !== null &&
      Math.abs(option.year - year) <= COPYRIGHT_YEAR_TOLERANCE,
  );
}

/** The options that fit the border text. Empty when it decides nothing. */
export function selectByBorder(
  options: PrintingOption[],
  hints: PrintingHints,
  market: Market,
): PrintingOption[] {
  const year = isYearAllowed(hints.year, market) ? hints.year : null;
  const selectByType = (type: PrintingType) =>
    options.filter(option => option.type === type);
  const reproductions = selectByType('reproduction');
  if (hints.type === 'reproduction') return reproductions;
  if (hints.type === 'original') {
    // A reproduction copies the original's border, so it stays a candidate.
    const originals = selectByYear(selectByType('original'), year);
    return originals.length > 0 ? [...originals, ...reproductions] : [];
  }
  if (hints.type === 'rerelease') {
    const rereleases = selectByYear(selectByType('rerelease'), year);
    return rereleases.length > 0
      ? rereleases
      : [createOption({ year, edition: 'Re-release', sizeLabel: null })];
  }
  if (year === null) return [];
  const ofYear = selectByYear(options, year);
  // A date after the work's own that no known printing has marks a reprint.
  const isLater = year > (market.work?.year ?? year) + COPYRIGHT_YEAR_TOLERANCE;
  return ofYear.length === 0 && isLater ? reproductions : ofYear;
}

/** Whether the option's size has this shape, or null when that is unknown. */
function hasAspectRatio(option: PrintingOption, ratio: number): boolean | null {
  const inches = option.sizeKey === null ? null : getSizeInches(option.sizeKey);
  if (!inches) return null;
  const expected = Math.log(inches.width / inches.height);
  // A key such as "24x36" has its short edge first, whatever the orientation.
  const isNamedFormat = !/^\d/.test(option.sizeKey ?? '');
  const observed = isNamedFormat ? Math.log(ratio) : -Math.abs(Math.log(ratio));
  return Math.abs(observed - expected) <= MAX_LOG_ASPECT_ERROR;
}

/**
 * Drops the genuine printings whose shape differs from the photo's. A
 * reproduction can have any shape, so shape never argues for or against one.
 */
export function selectByShape(
  options: PrintingOption[],
  ratio: number | null,
): PrintingOption[] {
  if (ratio === null) return options;
  const genuine = options.filter(option => option.type !== 'reproduction');
  if (!genuine.some(option => hasAspectRatio(option, ratio))) return options;
  return options.filter(
    option =>
      option.type === 'reproduction' || hasAspectRatio(option, ratio) !== false,
  );
}
