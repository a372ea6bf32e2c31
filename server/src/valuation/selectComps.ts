import {
  COMP_WINDOW_DAYS,
  MIN_COMP_COUNT,
  type ExclusionReason,
} from '@foldline/contract';
import { isSameRelease } from '../catalog/printings';
import type { CatalogPrinting } from '../catalog/types';
import type { EpochDay } from './days';
import type { Copy, RelatedSale, SaleRecord } from './types';

/** Doubts about the record itself, which come before what it is a sale of. */
const RECORD_DOUBTS = new Set<ExclusionReason | null>([
  'duplicate',
  'excluded',
  'sample',
]);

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
  if (RECORD_DOUBTS.has(sale.doubt)) return sale.doubt;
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

/** Each sale with its first reason for exclusion, newest first. */
export function classifySales(
  copy: Copy,
  sales: readonly SaleRecord[],
  day: EpochDay,
): RelatedSale[] {
  const valuedCopy = getValuedCopy(copy, sales, day);
  return sales.toReversed().map(sale => ({
    sale,
    reason:
      findMismatch(valuedCopy, sale) ??
      (isInCompWindow(sale, day) ? null : 'too_old'),
  }));
}

export function selectSalesUntil(
  sales: readonly SaleRecord[],
  day: EpochDay,
): SaleRecord[] {
  return sales.filter(sale => sale.soldDay <= day);
}
