export type ParsedMoney =
  | { status: 'valid'; cents: number }
  | { status: 'blank' | 'ambiguous' | 'invalid' };

const US_AMOUNT = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
const DIGITS_AND_SEPARATORS = /^\d[\d., ]*$/;

/**
 * Parses a US dollar amount without floating-point arithmetic. Separators that
 * do not fit the US convention ("1.200", "12,50") are reported as ambiguous.
 */
export function parseMoney(text: string): ParsedMoney {
  if (text.trim() === '') return { status: 'blank' };
  const amount = text.trim().replace(/^\$\s*/, '');
  const match = /\d/.test(amount) ? US_AMOUNT.exec(amount) : null;
  if (!match) {
    return {
      status: DIGITS_AND_SEPARATORS.test(amount) ? 'ambiguous' : 'invalid',
    };
  }
  const [, dollars = '', fraction = ''] = match;
  const cents = Number(dollars.replace(/,/g, '') + fraction.padEnd(2, '0'));
  return Number.isSafeInteger(cents)
    ? { status: 'valid', cents }
    : { status: 'invalid' };
}

const USD = { style: 'currency', currency: 'USD' } as const;
const centsFormat = new Intl.NumberFormat('en-US', USD);
const dollarsFormat = new Intl.NumberFormat('en-US', {
  ...USD,
  minimumFractionDigits: 0,
  maximumFractionDigits: 0,
});

/** "$1,200.50", for totals and prices paid. */
export function formatCents(cents: number): string {
  return centsFormat.format(cents / 100);
}

/** "$1,201", for estimates. */
export function formatDollars(cents: number): string {
  return dollarsFormat.format(Math.round(cents / 100));
}

function formatSigned(cents: number, formatAmount: (cents: number) => string) {
  const amount = formatAmount(Math.abs(cents));
  if (amount === formatAmount(0)) return amount;
  return `${cents < 0 ? '−' : '+'}${amount}`;
}

/** "+$540" or "−$75", for changes in an estimate. */
export function formatSignedDollars(cents: number): string {
  return formatSigned(cents, formatDollars);
}

/** "+$540.25", for gains, which are totals less money paid. */
export function formatSignedCents(cents: number): string {
  return formatSigned(cents, formatCents);
}
