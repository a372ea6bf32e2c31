interface Format {
  key: string;
  /** Regular expression source for the names that sellers use. */
  names: string;
  /** Short and long edge in inches, where those identify the format. */
  inches?: [number, number][];
}

const SHEET = '[ -]?(?:sheet|sht|sh)s?';

// Longer names come before the names that they contain.
const FORMATS: Format[] = [
  { key: 'half sheet', names: `(?:half|1/2|½)${SHEET}`, inches: [[22, 28]] },
  {
    key: 'one sheet',
    names: `(?:one|1)${SHEET}`,
    inches: [
      [27, 41],
      [27, 40],
    ],
  },
  { key: 'two sheet', names: `two${SHEET}|2-?sh(?:eet)?` },
  { key: 'three sheet', names: `(?:three|3)${SHEET}`, inches: [[41, 81]] },
  { key: 'six sheet', names: `(?:six|6)${SHEET}`, inches: [[81, 81]] },
  { key: 'mini window card', names: 'mini window ?card', inches: [[8, 14]] },
  { key: 'jumbo window card', names: 'jumbo window ?card' },
  { key: 'window card', names: 'window ?card|wc', inches: [[14, 22]] },
  { key: 'title card', names: 'title (?:lobby )?card|tc' },
  { key: 'lobby card', names: 'lobby(?: ?cards?)?|lcs?', inches: [[11, 14]] },
  { key: 'insert', names: 'insert', inches: [[14, 36]] },
  // 30x40 inches alone is not a quad: an upright US format has that size too.
  { key: 'quad', names: '(?:british |uk )?quad' },
  { key: 'french grande', names: 'french (?:grande|1p)', inches: [[47, 63]] },
  { key: 'locandina', names: '(?:italian )?locandina' },
  { key: 'japanese b2', names: '(?:japanese )?b2' },
  { key: 'daybill', names: '(?:australian )?day ?bill' },
];

function createWordPattern(source: string, flags: string): RegExp {
  return new RegExp(`(?<![a-z0-9])(?:${source})(?![a-z0-9])`, flags);
}

const FORMAT_PATTERNS = FORMATS.map(({ key, names }) => ({
  key,
  pattern: createWordPattern(names, 'i'),
}));

export const FORMAT_NAME = createWordPattern(
  FORMATS.map(format => format.names).join('|'),
  'i',
);

const LENGTH = String.raw`(\d{1,4}(?:[.,]\d{1,2})?)(?:[ -](\d)/(\d{1,2})| ?([¼½¾]))?`;
const UNIT = String.raw`(?: ?(["”″]|''|(?:inch(?:es)?|in|cm|mm)\b\.?))?`;
export const DIMENSIONS = new RegExp(
  String.raw`(?<![\d/])${LENGTH}${UNIT} ?(?:[x×]|by) ?${LENGTH}(?!\d)${UNIT}`,
  'i',
);

const FRACTIONS: Record<string, number> = { '¼': 0.25, '½': 0.5, '¾': 0.75 };
const UNITS_PER_INCH: Record<string, number> = { cm: 2.54, mm: 25.4 };

/** Copies of one format differ by about half an inch. */
const TOLERANCE_INCHES = 0.6;

function parseLength(groups: (string | undefined)[]): number {
  const [whole = '', numerator = 0, denominator = 1, symbol = ''] = groups;
  const fraction = Number(numerator) / (Number(denominator) || 1);
  return Number(whole.replace(',', '.')) + (FRACTIONS[symbol] ?? fraction);
}

function findDimensions(text: string): string | null {
  const match = DIMENSIONS.exec(text);
  if (!match) return null;
  const unit = (match[10] ?? match[5] ?? '').slice(0, 2).toLowerCase();
  const edges = [match.slice(1, 5), match.slice(6, 10)].map(
    groups => parseLength(groups) / (UNITS_PER_INCH[unit] ?? 1),
  );
  const shortEdge = Math.min(...edges);
  const longEdge = Math.max(...edges);
  const format = FORMATS.find(({ inches }) =>
    inches?.some(
      ([formatShortEdge, formatLongEdge]) =>
        Math.abs(shortEdge - formatShortEdge) <= TOLERANCE_INCHES &&
        Math.abs(longEdge - formatLongEdge) <= TOLERANCE_INCHES,
    ),
  );
  return format?.key ?? `${Math.round(shortEdge)}x${Math.round(longEdge)}`;
}

/** The size key for a format name or dimensions anywhere in `text`. */
export function findSize(text: string): string | null {
  const name = FORMAT_NAME.exec(text)?.[0];
  const format =
    name && FORMAT_PATTERNS.find(({ pattern }) => pattern.test(name));
  return format ? format.key : findDimensions(text);
}
