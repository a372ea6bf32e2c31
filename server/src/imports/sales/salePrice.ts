import { CellError } from '../report';
import { isPlaceholder } from '../values/fields';
import { findCurrency, parsePrice, type Price } from '../values/price';
import type { SaleValues } from './columns';
import type { SalesFormat } from './salesFormat';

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

/** The price with its buyer's premium, and the currency if one is stated. */
export function parseSalePrice(
  values: SaleValues,
  format: SalesFormat,
  premiumPercent = 0,
): Price & { isPremiumAdded: boolean } {
  const price = parsePrice(values.sold_price, format.decimalMark);
  const currency = parseCurrency(values.currency) ?? format.headerCurrency;
  if (currency && price.currency && currency !== price.currency) {
    throw new CellError(
      'sold_price',
      values.sold_price,
      `is not in the stated currency, ${currency}`,
    );
  }
  const premiumCents =
    format.isPremiumIncluded || isPlaceholder(values.premium)
      ? (price.cents * premiumPercent) / 100
      : parsePremiumCents(values.premium, price.cents, format);
  return {
    cents: price.cents + Math.round(premiumCents),
    currency: currency ?? price.currency,
    isPremiumAdded: premiumCents > 0,
  };
}
