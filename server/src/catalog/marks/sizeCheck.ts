import { toInches, type SheetSize } from '@foldline/contract';
import { uniqBy } from 'es-toolkit';
import { FILM_SIZE_KEY, listPrintings } from '../printings';
import { findSize, getSizeInches } from '../sizes';
import type { CatalogPrinting, CatalogWork } from '../types';
import { getOriginalYear } from '../works';

const USUAL_REPRINT_SIZE: SheetSize = { width: 24, height: 36, unit: 'in' };
const REPRINT_SIZE_KEYS = ['24x36', '11x17', '12x18', '20x28', '22x34'];
/** US film formats that have no name. */
const UNNAMED_FILM_SIZE_KEYS = ['30x40', '40x60'];
/** A size key is rounded to whole inches, and copies vary by half an inch. */
const TOLERANCE_INCHES = 1;
const LAST_TALL_ONE_SHEET_YEAR = 1984;
const MIN_TALL_ONE_SHEET_INCHES = 40.4;

function getEdges({ width, height }: Pick<SheetSize, 'width' | 'height'>) {
  return {
    shortEdge: Math.min(width, height),
    longEdge: Math.max(width, height),
  };
}

function hasTallOneSheet(year: number | null): boolean {
  return year !== null && year <= LAST_TALL_ONE_SHEET_YEAR;
}

export function getSizeKey({ width, height, unit }: SheetSize): string | null {
  return findSize(`${width.toFixed(2)}x${height.toFixed(2)} ${unit}`);
}

/** True when theaters had posters of this size, whether or not a work lists it. */
export function isFilmFormat(sizeKey: string): boolean {
  return !/^\d/.test(sizeKey) || UNNAMED_FILM_SIZE_KEYS.includes(sizeKey);
}

/** A printing of unknown size fits any, as the reproduction does. */
export function fitsSize(
  { sizeKey }: CatalogPrinting,
  size: SheetSize,
): boolean {
  const inches = sizeKey === null ? null : getSizeInches(sizeKey);
  if (!inches) return true;
  const [expected, measured] = [getEdges(inches), getEdges(toInches(size))];
  return (
    Math.abs(expected.shortEdge - measured.shortEdge) <= TOLERANCE_INCHES &&
    Math.abs(expected.longEdge - measured.longEdge) <= TOLERANCE_INCHES
  );
}

function getNominalSize({ sizeKey, year }: CatalogPrinting): SheetSize | null {
  if (sizeKey === FILM_SIZE_KEY) {
    return { width: 27, height: hasTallOneSheet(year) ? 41 : 40, unit: 'in' };
  }
  const inches = sizeKey === null ? null : getSizeInches(sizeKey);
  if (!inches) return null;
  const { shortEdge, longEdge } = getEdges(inches);
  return { width: shortEdge, height: longEdge, unit: 'in' };
}

/** The sizes of the work's printings, then the usual size of a reprint. */
export function listSizeOptions(work: CatalogWork): SheetSize[] {
  const printings = uniqBy(listPrintings(work), ({ sizeKey }) => sizeKey);
  return uniqBy(
    [
      ...printings.flatMap(printing => getNominalSize(printing) ?? []),
      USUAL_REPRINT_SIZE,
    ],
    ({ width, height }) => `${width}x${height}`,
  );
}

/** A warning for the app's user, or null when `size` is as expected. */
export function describeSize(
  size: SheetSize,
  work: CatalogWork,
): string | null {
  const sizeKey = getSizeKey(size) ?? '';
  const year = getOriginalYear(work);
  const isShortOneSheet =
    work.kind === 'movie' &&
    sizeKey === FILM_SIZE_KEY &&
    getEdges(toInches(size)).longEdge < MIN_TALL_ONE_SHEET_INCHES;
  if (isShortOneSheet && hasTallOneSheet(year)) {
    return `One sheets of ${year} are usually 27×41. A shorter one is often a reprint, or has been trimmed.`;
  }
  const printings = listPrintings(work).filter(
    printing => printing.type !== 'reproduction' && fitsSize(printing, size),
  );
  if (printings.some(printing => printing.sizeKey !== null)) return null;
  if (REPRINT_SIZE_KEYS.includes(sizeKey))
    return 'This is a common size for reprints.';
  return printings.length > 0
    ? 'We don’t know the size of the original, so this rules nothing out.'
    : 'No printing that we know has this size. Measure the whole sheet, without its frame or backing.';
}
