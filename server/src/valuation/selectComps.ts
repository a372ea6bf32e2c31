import {
  COMP_WINDOW_DAYS,
  exclusionReasonSchema,
  type ExclusionReason,
  type Valuation,
} from '@foldline/contract';
import { areCompatible } from '../catalog/compatibility';
import type { EpochDay } from './days';
import { groupBy } from './groupBy';
import { hasOtherArtist, isOtherWork, isReproduction } from './items';
import type { Item, SaleRecord } from './types';

function findPrintingMismatch(item: Item, sold: Item): ExclusionReason | null {
  if (sold.editionKey === null) return 'unverified_original';
  if (sold.editionKey !== item.editionKey) {
    return isReproduction(sold) ? 'reproduction' : 'other_printing';
  }
  // Reproductions match on the work, whatever their year.
  const isSameYear = isReproduction(item) || sold.year === item.year;
  return isSameYear && !isOtherWork(item, sold) ? null : 'other_printing';
}

/** Why `sale` is never a comp for `item`, whatever its date. */
function findMismatch(item: Item, sale: SaleRecord): ExclusionReason | null {
  const sold = sale.item;
  if (hasOtherArtist(item, sold)) return 'other_artist';
  if (sale.isLot) return 'lot';
  if (sold.isSigned && !item.isSigned) return 'signed';
  const printingMismatch = findPrintingMismatch(item, sold);
  if (printingMismatch) return printingMismatch;
  if (item.isSigned && !sold.isSigned) return 'other_printing';
  if (!areCompatible(item.sizeKey, sold.sizeKey)) return 'other_size';
  return sale.isUsSale ? null : 'not_us';
}

/** The sales of any date that are of the same printing as `item`. */
export function selectMatchingSales(
  item: Item,
  sales: readonly SaleRecord[],
): SaleRecord[] {
  return sales.filter(sale => findMismatch(item, sale) === null);
}

export function isInCompWindow(sale: SaleRecord, day: EpochDay): boolean {
  return sale.soldDay <= day && sale.soldDay >= day - COMP_WINDOW_DAYS;
}

/** Counts each sale that is not a comp once, under its first reason. */
export function countExclusions(
  item: Item,
  sales: readonly SaleRecord[],
  day: EpochDay,
): Valuation['exclusions'] {
  const salesByReason = groupBy(
    sales,
    sale =>
      findMismatch(item, sale) ??
      (isInCompWindow(sale, day) ? null : 'too_old'),
  );
  return exclusionReasonSchema.options
    .map(reason => ({ reason, count: salesByReason.get(reason)?.length ?? 0 }))
    .filter(({ count }) => count > 0);
}

export function selectSalesUntil(
  sales: readonly SaleRecord[],
  day: EpochDay,
): SaleRecord[] {
  return sales.filter(sale => sale.soldDay <= day);
}
