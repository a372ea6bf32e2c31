import {
  formatDollars,
  MAX_PURCHASE_PRICE_CENTS,
  parseMoney,
} from '@foldline/contract';
import { CellError, RowError } from '../report';

export const DECIMAL_MARKS = ['point', 'comma'] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export interface Price {
  cents: number;
  /** Null for a bare amount and for "$", which several currencies use. */
  currency: string | null;
}

const CURRENCY_CODES = new Map([
  ...Intl.supportedValuesOf('currency').map(code => [code, code] as const),
  ...Object.entries({
    US: 'USD',
    DOLLAR: 'USD',
    DOLLARS: 'USD',
    USDOLLAR: 'USD',
    USDOLLARS: 'USD',
    '£': 'GBP',
    POUNDS: 'GBP',
    '€': 'EUR',
    EURO: 'EUR',
    EUROS: 'EUR',
    '¥': 'JPY',
    C: 'CAD',
    CA: 'CAD',
    A: 'AUD',
    AU: 'AUD',
    NZ: 'NZD',
    HK: 'HKD',
  }),
]);

const AMOUNT_WITH_UNITS =
  /^(\D*?)(\.?\d(?:[\d.,' ]*\d)?(?:e[+-]?\d+)?)(?:[.,]-)?(\D*)$/i;
const MAX_PRICE_LENGTH = 60;

/** The ISO 4217 code for a code, symbol or name such as "US $" or "£". */
export function findCurrency(text: string): string | null {
  const unit = text.toUpperCase().replace(/[$. ]/g, '');
  // "C" and "CA" are currencies only before a dollar sign; "ca. 50" is not.
  if (/^[A-Z]{1,2}$/.test(unit) && !text.includes('$')) return null;
  return CURRENCY_CODES.get(unit) ?? null;
}

/** The decimal mark that `text` proves. "1,250" and "1.250" prove none. */
export function detectDecimalMark(text: string): DecimalMark | null {
  const mark = /\d([.,])\d{1,2}\D*$/.exec(text)?.[1];
  if (!mark) return null;
  return mark === '.' ? 'point' : 'comma';
}

function convertToUsNotation(amount: string, decimalMark: DecimalMark): string {
  const withDecimalPoint =
    decimalMark === 'comma'
      ? amount.replace(/[.,]/g, mark => (mark === '.' ? ',' : '.'))
      : amount;
  return withDecimalPoint.replace(/[' ]/g, ',');
}

function parseAmount(amount: string, decimalMark?: DecimalMark) {
  const usAmount = /e/i.test(amount)
    ? amount.replace(',', '.')
    : convertToUsNotation(amount, decimalMark ?? 'point');
  // Spreadsheet formulas leave fractions of a cent. Exactly three decimals
  // after one to three digits could be a thousands group instead.
  const isComputed = /^(?:[\d.]+e.+|\d+\.\d{4,}|\d{4,}\.\d{3})$/i.test(
    usAmount,
  );
  return parseMoney(isComputed ? Number(usAmount).toFixed(2) : usAmount);
}

/** Parses "$1,250.00", "1250 USD" or "£40". `field` names it in errors. */
export function parsePrice(
  text: string,
  decimalMark?: DecimalMark,
  field = 'sold_price',
): Price {
  if (text === '') throw new RowError(`${field} is blank`);

  const match =
    text.length <= MAX_PRICE_LENGTH &&
    AMOUNT_WITH_UNITS.exec(text.normalize('NFKC'));
  if (!match) throw new CellError(field, text, 'is not a price');
  const [, prefix = '', amount = '', suffix = ''] = match;
  const currencies = new Set(
    [prefix, suffix].filter(unit => /[^$ ]/.test(unit)).map(findCurrency),
  );
  if (currencies.has(null) || currencies.size > 1) {
    throw new CellError(field, text, 'is not a price');
  }

  const money = parseAmount(amount, decimalMark);
  if (money.status === 'ambiguous') {
    const otherMark = decimalMark === 'comma' ? 'point' : 'comma';
    throw new CellError(
      field,
      text,
      `is ambiguous; correct it, or pass --decimal-mark ${otherMark} if a ${otherMark} marks the cents`,
    );
  }
  if (money.status !== 'valid')
    throw new CellError(field, text, 'is not a price');
  if (money.cents > MAX_PURCHASE_PRICE_CENTS) {
    throw new CellError(
      field,
      text,
      `is over ${formatDollars(MAX_PURCHASE_PRICE_CENTS)}`,
    );
  }
  const [currency = null] = currencies;
  return { cents: money.cents, currency };
}
