import { addDays, MIN_YEAR, type IsoDate } from '@foldline/contract';
import { formatISO } from 'date-fns/formatISO';
import { parse } from 'date-fns/parse';
import { CellError, RowError } from '../report';

export const DATE_ORDERS = ['mdy', 'dmy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DATE_ORDER_ADVICE =
  'Pass --date-order mdy (month first) or dmy (day first).';

const MAX_DATE_LENGTH = 60;
const TIME_OF_DAY = /(?:T|,? (?:at )?)\d{1,2}:\d\d.*$/i;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const DAY_AND_MONTH_NUMBERS = /^(\d{1,2}) (\d{1,2}) (?:\d\d|\d{4})$/;

/** Day 0 of the serial numbers that spreadsheets store dates as. */
const SERIAL_EPOCH = '1899-12-30';

const UNAMBIGUOUS_FORMATS = [
  'yyyy M d',
  'yyyy MMMM d',
  'MMMM d yy',
  'MMMM d yyyy',
  'd MMMM yy',
  'd MMMM yyyy',
];
const FORMATS: Record<DateOrder, string[]> = {
  mdy: [...UNAMBIGUOUS_FORMATS, 'M d yy', 'M d yyyy'],
  dmy: [...UNAMBIGUOUS_FORMATS, 'd M yy', 'd M yyyy'],
};

/** Reduces a date to its three parts, separated by spaces. */
function normalizeDate(text: string): string {
  return text
    .slice(0, MAX_DATE_LENGTH)
    .normalize('NFKC')
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(/^(\d{4})(\d\d)(\d\d)(?:\d{4}|\d{6})?$/, '$1 $2 $3')
    .replace(/^(\d{5})[.,]\d+$/, '$1')
    .replace(/(?<=\d)(?:st|nd|rd|th)\b|(?<=sep)t\b/gi, '')
    .replace(/[-/., ]+/g, ' ')
    .trim();
}

/** What `text` shows about the order of day and month, if that matters. */
export function detectDateOrder(text: string): DateOrder | 'ambiguous' | null {
  const match = DAY_AND_MONTH_NUMBERS.exec(normalizeDate(text));
  if (!match) return null;
  const first = Number(match[1]);
  const second = Number(match[2]);
  if (
    first === second ||
    Math.min(first, second) > 12 ||
    Math.max(first, second) > 31
  ) {
    return null;
  }
  if (first > 12) return 'dmy';
  return second > 12 ? 'mdy' : 'ambiguous';
}

function parseNormalizedDate(
  text: string,
  order: DateOrder,
  today: IsoDate,
): IsoDate | undefined {
  if (/^[2-6]\d{4}$/.test(text)) return addDays(SERIAL_EPOCH, Number(text));
  for (const format of FORMATS[order]) {
    const date = parse(text, format, new Date(today));
    // An invalid date has the year NaN, and "yyyy" also accepts short years.
    if (date.getFullYear() >= MIN_YEAR) {
      return formatISO(date, { representation: 'date' });
    }
  }
  return undefined;
}

/**
 * The parser returns the calendar date as written and ignores any time or time
 * zone. It caches results, since a large file repeats few distinct days.
 */
export function createDateParser(
  order: DateOrder | undefined,
  today: IsoDate,
): (text: string) => IsoDate {
  const cache = new Map<string, IsoDate>();
  return text => {
    if (text === '') throw new RowError('sold_at is blank');
    const key = normalizeDate(text);
    const cachedDate = cache.get(key);
    if (cachedDate) return cachedDate;

    const dependsOnOrder = detectDateOrder(text) !== null;
    if (dependsOnOrder && !order) {
      throw new CellError(
        'sold_at',
        text,
        `is unlike the file's first dates. ${DATE_ORDER_ADVICE}`,
      );
    }
    const date = parseNormalizedDate(key, order ?? 'mdy', today);
    if (!date) {
      const qualifier = dependsOnOrder ? ` with --date-order ${order}` : '';
      throw new CellError('sold_at', text, `is not a date${qualifier}`);
    }
    if (date > today) {
      throw new CellError('sold_at', text, 'is in the future');
    }
    cache.set(key, date);
    return date;
  };
}
