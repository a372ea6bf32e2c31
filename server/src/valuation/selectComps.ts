import {
  COMP_WINDOW_DAYS,
  exclusionReasonSchema,
  MIN_COMP_COUNT,
  type ExclusionReason,
  type Valuation,
} from '@foldline/contract';
import { countBy } from 'es-toolkit';
import { isSameRelease } from '../catalog/printings';
import type { CatalogPrinting } from '../catalog/types';
import type { EpochDay } from './days';
import type { Copy, SaleRecord } from './types';

function findPrintingMismatch(
  printing: CatalogPrinting,
  { identity, doubt }: SaleRecord,
): ExclusionReason | null {
  if (!identity) return doubt ?? 'unverified_original';
  const sold = identity.printing;
  if (sold.id === printing.id) return null;
  if (sold.type === 'reproduction') return 'reproduction';
  return isSameRelease(sold, printing) ? 'other_size' : 'other_printing';
}

/** Why `sale` is never a comp for `copy`, whatever its date. */
function findMismatch(copy: Copy, sale: SaleRecord): ExclusionReason | null {
  if (sale.isLot) return 'lot';
  if (sale.isAutographed && !copy.isAutographed) return 'signed';
  const printingMismatch = findPrintingMismatch(copy.printing, sale);
  if (printingMismatch) return printingMismatch;
  if (copy.isAutographed && !sale.isAutographed) return 'unsigned';
  return sale.isUsSale ? null : 'not_us';
}

/** The sales of any date that would be comps for `copy`. */
export function selectMatchingSales<Sale extends SaleRecord>(
  copy: Copy,
  sales: readonly Sale[],
): Sale[] {
  return sales.filter(sale => findMismatch(copy, sale) === null);
}

export function isInCompWindow(sale: SaleRecord, day: EpochDay): boolean {
  return sale.soldDay <= day && sale.soldDay >= day - COMP_WINDOW_DAYS;
}

export function selectComps(
  copy: Copy,
  sales: readonly SaleRecord[],
  day: EpochDay,
): SaleRecord[] {
  return selectMatchingSales(
    copy,
    sales.filter(sale => isInCompWindow(sale, day)),
  );
}

/** An autographed copy with too few such comps is valued as an unsigned one. */
export function getValuedCopy(
  copy: Copy,
  sales: readonly SaleRecord[],
  day: EpochDay,
): Copy {
  const isAutographed =
    copy.isAutographed &&
    selectComps(copy, sales, day).length >= MIN_COMP_COUNT;
  return { ...copy, isAutographed };
}

/** Counts each sale that is not a comp once, under its first reason. */
export function countExclusions(
  copy: Copy,
  sales: readonly SaleRecord[],
  day: EpochDay,
): Valuation['exclusions'] {
  const counts = countBy(
    sales,
    sale =>
      findMismatch(copy, sale) ??
      (isInCompWindow(sale, day) ? 'comp' : 'too_old'),
  );
  return exclusionReasonSchema.options
    .filter(reason => reason in counts)
    .map(reason => ({ reason, count: counts[reason] }));
}

export function selectSalesUntil(
  sales: readonly SaleRecord[],
  day: EpochDay,
): SaleRecord[] {
  return sales.filter(sale => sale.soldDay <= day);
}
