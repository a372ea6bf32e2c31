import { sumBy } from 'es-toolkit';
import { CellError } from '../report';
import { isPlaceholder } from '../values/fields';
import { parsePrice, type DecimalMark } from '../values/price';
import type { SaleValues } from './columns';
import { UnsoldError } from './status';

export function parseQuantity(text: string): number {
  const quantity = Number.parseInt(text.replaceAll(',', ''), 10);
  if (quantity <= 0) throw new UnsoldError('quantity', text, 'is no sale');
  return quantity || 1;
}

/** Reads "10%" or an amount, which a shop may write as negative. */
function parseDiscountCents(
  text: string,
  totalCents: number,
  decimalMark: DecimalMark,
): number {
  if (isPlaceholder(text)) return 0;
  const amount = text.replace(/^[-−]|(?<=^\$)-|[()]/g, '');
  if (!amount.includes('%'))
    return parsePrice(amount, decimalMark, 'discount').cents;
  const percent = Number(amount.replace('%', '').replace(',', '.'));
  if (percent >= 0 && percent <= 100) return (totalCents * percent) / 100;
  throw new CellError('discount', text, 'is not from 0 to 100%');
}

function parseLineAmounts(
  line: SaleValues,
  copyCount: number,
  decimalMark: DecimalMark,
) {
  const totalCents = parsePrice(line.sold_price, decimalMark).cents * copyCount;
  const discountCents = parseDiscountCents(
    line.discount,
    totalCents,
    decimalMark,
  );
  return { discountCents, netCents: totalCents - discountCents };
}

/**
 * The discount on `copyCount` copies of `line`: its own, plus a share by price
 * of what the order's discount has beyond the discounts of its lines.
 */
export function getDiscountCents(
  line: SaleValues,
  copyCount: number,
  orderLines: SaleValues[],
  decimalMark: DecimalMark,
): number {
  if (!line.discount && !line.order_discount) return 0;
  const { discountCents, netCents } = parseLineAmounts(
    line,
    copyCount,
    decimalMark,
  );
  if (!/[1-9]/.test(line.order_discount) || netCents <= 0) return discountCents;

  const amounts = orderLines.map(other =>
    parseLineAmounts(
      other,
      Number.parseInt(other.quantity, 10) || 1,
      decimalMark,
    ),
  );
  const orderNetCents = sumBy(amounts, amount => amount.netCents);
  const sharedCents =
    parseDiscountCents(line.order_discount, orderNetCents, decimalMark) -
    sumBy(amounts, amount => amount.discountCents);
  return discountCents + (Math.max(sharedCents, 0) * netCents) / orderNetCents;
}
