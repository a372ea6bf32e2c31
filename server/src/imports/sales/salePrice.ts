import { CellError } from '../report';
import { isPlaceholder } from '../values/fields';
import { findCurrency, parsePrice, type Price } from '../values/price';
import type { SaleValues } from './columns';
import { getDiscountCents, parseQuantity } from './discounts';
import type { SalesFormat } from './salesFormat';
import { UnsoldError } from './status';

export interface SalePrice extends Price {
  /** True for the price of several copies together. */
  isLot: boolean;
  isDiscounted: boolean;
  isPremiumAdded: boolean;
  /** True when `premiumPercent` was given for a price that has its premium. */
  isPremiumIgnored: boolean;
}

function parseCurrency(text: string): string | null {
  if (isPlaceholder(text) || text === '$') return null;
  const currency = findCurrency(text.normalize('NFKC'));
  if (currency) return currency;
  throw new CellError('currency', text, 'is not a code such as USD');
}

/** Reads "25%", a spreadsheet's 0.25, or an amount of money. */
function parsePremiumCents(
  text: string,
  priceCents: number,
  format: SalesFormat,
): number {
  const number = Number(text.replace('%', '').replace(',', '.'));
  const hasPercentSign = text.includes('%');
  if (!hasPercentSign && number >= 0 && number < 1) return priceCents * number;
  if (!hasPercentSign && !format.isPremiumInPercent) {
    return parsePrice(text, format.decimalMark, 'premium').cents;
  }
  if (number >= 0 && number <= 100) return (priceCents * number) / 100;
  throw new CellError('premium', text, 'is not from 0 to 100%');
}

/** A price above the row's hammer price has the premium in it. */
function isPremiumIncluded(
  values: SaleValues,
  priceCents: number,
  format: SalesFormat,
): boolean {
  if (format.priceBasis === 'realized') return true;
  if (format.priceBasis === 'paid' && !isPlaceholder(values.premium))
    return true;
  return (
    !isPlaceholder(values.hammer_price) &&
    parsePrice(values.hammer_price, format.decimalMark, 'hammer_price').cents <
      priceCents
  );
}

/** The price with its buyer's premium, once, less any discount. */
export function parseSalePrice(
  values: SaleValues,
  orderLines: SaleValues[],
  format: SalesFormat,
  premiumPercent = 0,
): SalePrice {
  const price = parsePrice(values.sold_price, format.decimalMark);
  const currency = parseCurrency(values.currency) ?? format.headerCurrency;
  if (currency && price.currency && currency !== price.currency) {
    throw new CellError(
      'sold_price',
      values.sold_price,
      `is not in the stated currency, ${currency}`,
    );
  }

  const quantity = parseQuantity(values.quantity);
  const copyCount = format.isUnitPrice ? quantity : 1;
  const discountCents =
    format.priceBasis === 'listed'
      ? getDiscountCents(values, copyCount, orderLines, format.decimalMark)
      : 0;
  const cents = Math.round(price.cents - discountCents / copyCount);
  if (cents <= 0) {
    const qualifier = discountCents > 0 ? ' after its discount' : '';
    throw new UnsoldError(
      'sold_price',
      values.sold_price,
      `is no sale${qualifier}`,
    );
  }

  const hasPremium = isPremiumIncluded(values, price.cents, format);
  let premiumCents = 0;
  if (!hasPremium) {
    premiumCents = isPlaceholder(values.premium)
      ? (cents * premiumPercent) / 100
      : parsePremiumCents(values.premium, cents, format);
  }
  return {
    cents: cents + Math.round(premiumCents),
    currency: currency ?? price.currency,
    isLot: quantity > copyCount,
    isDiscounted: discountCents > 0,
    isPremiumAdded: premiumCents > 0,
    isPremiumIgnored: hasPremium && premiumPercent > 0,
  };
}
