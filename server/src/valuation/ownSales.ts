import { compareSales } from './saleGroups';
import type { SaleRecord, WorkSales } from './types';

export interface OwnSaleRow extends Pick<
  SaleRecord,
  'id' | 'isAutographed' | 'soldDay' | 'priceCents' | 'grade'
> {
  userId: string;
  workId: string;
  printingId: string;
  /** The operator's imports of this sale, after its author shared it. */
  importedIds: number[];
}

/** Adds one user's `ownSales` of the work. A shared sale counts once, as theirs. */
export function mergeOwnSales(
  workSales: WorkSales,
  ownSales: readonly OwnSaleRow[],
): WorkSales {
  if (ownSales.length === 0) return workSales;
  const { work } = workSales;
  const importedIds = new Set(ownSales.flatMap(sale => sale.importedIds));
  const records = ownSales.map((row): SaleRecord => {
    const { id, isAutographed, soldDay, priceCents, grade } = row;
    const printing = work.printings.find(({ id }) => id === row.printingId);
    return {
      id,
      identity: printing ? { work, printing } : null,
      doubt: printing ? null : 'other_printing',
      isAutographed,
      isSample: false,
      isOwn: true,
      isUnvouched: false,
      isLot: false,
      isUsSale: true,
      soldDay,
      priceCents,
      grade,
    };
  });
  const sales = workSales.sales
    .filter(sale => !importedIds.has(sale.id))
    .concat(records)
    .sort(compareSales);
  return { ...workSales, sales };
}
