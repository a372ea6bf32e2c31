import { cacheResults } from './cacheResults';
import { normalizeText } from './normalizeTitle';

interface SizeInches {
  width: number;
  height: number;
}

interface Format extends SizeInches {
  key: string;
  /** Regular expression source for the names that sellers use. */
  names: string;
}

function defineFormat(
  key: string,
  names: string,
  width: number,
  height: number,
): Format {
  return { key, names, width, height };
}

const SHEET = '[ -]?(?:sheet|sht|sh)s?';

/** Formats that their dimensions alone identify. */
const MEASURED_FORMATS = [
  // 27x41 until about 1985, and 27x40 since.
  defineFormat('one sheet', `(?<!mini[ -])(?:one|1)${SHEET}`, 27, 40.5),
  defineFormat('half sheet', `(?:half|1/2|½)${SHEET}`, 28, 22),
  defineFormat('three sheet', `(?:three|3)${SHEET}`, 41, 81),
  defineFormat('six sheet', `(?:six|6)${SHEET}`, 81, 81),
  defineFormat('insert', 'insert', 14, 36),
  defineFormat('window card', 'window ?card|wc', 14, 22),
  defineFormat(
    'mini window card',
    '(?:mini|midget)[ -](?:window ?card|wc)',
    8,
    14,
  ),
  defineFormat('lobby card', 'lobby(?: ?cards?)?|lcs?', 14, 11),
  defineFormat('french grande', 'french (?:grande|1p)', 47, 63),
];

const FORMATS = [
  ...MEASURED_FORMATS,
  // "30x40" alone is not a quad: an upright US format has that size too.
  defineFormat('british quad', '(?:british |uk )?quad', 40, 30),
  defineFormat('title card', 'title (?:lobby )?card|tc', 14, 11),
  defineFormat('mini lobby card', 'mini[ -]+lobby(?: cards?)?|mlcs?', 10, 8),
  defineFormat('jumbo window card', 'jumbo (?:window ?card|wc)', 22, 28),
  defineFormat('jumbo lobby card', 'jumbo (?:lobby(?: ?cards?)?|lcs?)', 17, 14),
  defineFormat('two sheet', `(?:two|2)${SHEET}`, 41, 54),
  defineFormat('locandina', '(?:italian )?locandina', 13, 27),
  defineFormat('japanese b2', '(?:japanese )?b2', 20, 29),
  defineFormat('daybill', '(?:aus(?:t|tralian)? )?day ?bill', 13, 30),
];

const FORMAT_PATTERNS = FORMATS.map(({ key, names }) => ({
  key,
  pattern: new RegExp(`^(?:${names})$`, 'i'),
}));

export const FORMAT_NAME = new RegExp(
  `(?<![a-z0-9])(?:${FORMATS.map(format => format.names).join('|')})(?![a-z0-9])`,
  'i',
);

const LENGTH = String.raw`(\d{1,4}(?:[.,]\d{1,2})?)(?:[ -](\d)/(\d{1,2})| ?([¼½¾]))?`;
const UNIT = String.raw`(?: ?(["”″]|''|(?:inch(?:es)?|in|cm|mm)\b\.?))?`;
/** The letters in `27"W x 41"H`. */
const AXIS = String.raw`(?: ?[wh]\b(?![/.]))?`;
export const DIMENSIONS = new RegExp(
  String.raw`(?<![\d/])${LENGTH}${UNIT}${AXIS} ?(?:[x×]|by|(?<=\b\d\d)\*(?=\d\d\b)) ?${LENGTH}(?!\d)${UNIT}${AXIS}`,
  'i',
);

const FRACTIONS: Record<string, number> = { '¼': 0.25, '½': 0.5, '¾': 0.75 };
const UNITS_PER_INCH: Record<string, number> = { cm: 2.54, mm: 25.4 };

/** Copies of one format differ by about half an inch. */
const TOLERANCE_INCHES = 0.8;

/** Without a unit, a long edge in this range is in centimeters: "70 x 100". */
const METRIC_LONG_EDGE = { min: 90, max: 110 };

/** Sizes of ready-made frames, which theaters rarely used. */
const SHOP_SIZE_KEYS = new Set(
  '8x12 9x11 11x17 12x18 13x19 16x20 16x24 18x24 20x30 24x36'.split(' '),
);

function parseLength(groups: (string | undefined)[]): number {
  const [whole = '', numerator = 0, denominator = 1, symbol = ''] = groups;
  const fraction = Number(numerator) / (Number(denominator) || 1);
  return Number(whole.replace(',', '.')) + (FRACTIONS[symbol] ?? fraction);
}

function findDimensions(text: string): string | null {
  const match = DIMENSIONS.exec(text);
  if (!match) return null;
  const lengths = [match.slice(1, 5), match.slice(6, 10)].map(parseLength);
  const maxLength = Math.max(...lengths);
  const isMetric =
    maxLength >= METRIC_LONG_EDGE.min && maxLength <= METRIC_LONG_EDGE.max;
  const unit = match[10] ?? match[5] ?? (isMetric ? 'cm' : '');
  const unitsPerInch = UNITS_PER_INCH[unit.slice(0, 2).toLowerCase()] ?? 1;
  const shortEdge = Math.min(...lengths) / unitsPerInch;
  const longEdge = maxLength / unitsPerInch;
  const format = MEASURED_FORMATS.find(
    ({ width, height }) =>
      Math.abs(shortEdge - Math.min(width, height)) <= TOLERANCE_INCHES &&
      Math.abs(longEdge - Math.max(width, height)) <= TOLERANCE_INCHES,
  );
  return format?.key ?? `${Math.round(shortEdge)}x${Math.round(longEdge)}`;
}

/** The size key for a format name or dimensions anywhere in `text`. */
export const findSize = cacheResults((text): string | null => {
  const name = FORMAT_NAME.exec(text)?.[0];
  const format =
    name && FORMAT_PATTERNS.find(({ pattern }) => pattern.test(name));
  return format ? format.key : findDimensions(text);
});

/** A key such as "24x36" has no orientation and is returned as upright. */
export function getSizeInches(sizeKey: string): SizeInches | null {
  const format = FORMATS.find(({ key }) => key === sizeKey);
  if (format) return { width: format.width, height: format.height };
  const match = /^(\d+)x(\d+)$/.exec(sizeKey);
  return match && { width: Number(match[1]), height: Number(match[2]) };
}

/** Text that states no size, and so means the default format. */
const UNSTATED_SIZE =
  /^(?:standard|regular|normal|usual|full|original|poster|unknown|not sure|n ?a|any|none)?(?: ?size)?$/;

/**
 * The key on which sizes are matched, or null when `text` states none. "1sh",
 * "One Sheet" and `27" x 41"` give "one sheet"; "36 x 24 in" gives "24x36".
 */
export function normalizeSize(text: string | null): string | null {
  if (text === null) return null;
  const sizeKey = findSize(text) ?? normalizeText(text);
  if (sizeKey === 'os') return 'one sheet';
  return UNSTATED_SIZE.test(sizeKey) ? null : sizeKey;
}

export function isShopSize(sizeKey: string | null): boolean {
  return SHOP_SIZE_KEYS.has(sizeKey ?? '');
}

export function isForeignFormat(sizeKey: string | null): boolean {
  return /^(?:british|french|japanese|locandina|daybill)/.test(sizeKey ?? '');
}

/** True for measurements that differ only by rounding: "14x20" and "14x21". */
export function areSizesClose(
  firstKey: string | null,
  secondKey: string | null,
): boolean {
  const [first, second] = [firstKey, secondKey].map(key =>
    key !== null && /^\d/.test(key) ? getSizeInches(key) : null,
  );
  if (!first || !second) return false;
  return (
    Math.abs(first.width - second.width) +
      Math.abs(first.height - second.height) <=
    1
  );
}
