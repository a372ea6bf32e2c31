import { normalizeText } from '../../catalog/normalizeTitle';
import { CellError } from '../report';
import type { SaleValues } from './columns';

/** Refuses a row that is no completed sale, and so removes one that is stored. */
export class UnsoldError extends CellError {}

const SOLD_PHRASES = [
  'sold|won|paid|complete|completed|settled|invoiced|reali[sz]ed|hammered',
  'shipped|delivered|dispatched|fulfilled|collected|picked up|successful',
  'after ?sale|post sale|private sale|buy it now|yes|y|true|x',
].join('|');
const QUALIFIERS =
  'lot|item|order|sale|payment|and|in|full|at|to|for|after|post|auction|online|floor|phone|absentee|internet|bidder|usd|\\d+';

/** "Sold after auction" is a sale, and "Partially paid" or "Sold out" is not. */
const SOLD_STATUS = new RegExp(
  `^(?:(?:${QUALIFIERS}) )*(?:${SOLD_PHRASES})(?: (?:${SOLD_PHRASES}|${QUALIFIERS}))*$`,
);
const MAX_STATUS_LENGTH = 100;
/** A column named "Sold" or "Result" may hold a price, a date or a count. */
const FIGURE = /^[$£€]?[\d.,/ -]+$/;
const UNSOLD_PRICE = /best offer accepted|unsold|not sold|passed|withdrawn/i;

function isSoldStatus(text: string): boolean {
  if (text === '') return true;
  if (text.length > MAX_STATUS_LENGTH) return false;
  if (FIGURE.test(text)) return /[1-9]/.test(text);
  return SOLD_STATUS.test(normalizeText(text));
}

function describeProblem(text: string): string {
  return /offer/i.test(text)
    ? 'shows the asking price, not the price paid'
    : 'is not a completed sale';
}

export function assertSold(values: SaleValues): void {
  for (const field of ['status', 'result', 'payment_status'] as const) {
    if (!isSoldStatus(values[field])) {
      throw new UnsoldError(
        field,
        values[field],
        describeProblem(values[field]),
      );
    }
  }
  const { cancelled_at: cancelledAt, sold_price: price } = values;
  if (/\d/.test(cancelledAt)) {
    throw new UnsoldError('cancelled_at', cancelledAt, 'is not blank');
  }
  if (UNSOLD_PRICE.test(price)) {
    throw new UnsoldError('sold_price', price, describeProblem(price));
  }
}
