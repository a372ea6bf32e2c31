import type { Grade } from '@foldline/contract';
import type { CatalogWork } from '../catalog/types';
import type { EpochDay } from './days';
import type { SaleRecord, WorkSales } from './types';

/** Sales that differ only in their id, date, price and grade. */
interface SaleGroup extends Pick<
  SaleRecord,
  'doubt' | 'isAutographed' | 'isSample' | 'isUnvouched' | 'isLot' | 'isUsSale'
> {
  printingId: string | null;
  sales: [
    id: number,
    soldDay: EpochDay,
    priceCents: number,
    grade: Grade | null,
  ][];
}

/** `WorkSales` in the compact form that the database sends. */
export interface WorkSalesRow extends CatalogWork {
  starterGuideCents: number[];
  saleGroups: SaleGroup[];
}

function expandSaleGroup(group: SaleGroup, work: CatalogWork): SaleRecord[] {
  const { doubt, isAutographed, isSample, isUnvouched, isLot, isUsSale } =
    group;
  const printing = work.printings.find(({ id }) => id === group.printingId);
  const identity = printing ? { work, printing } : null;
  return group.sales.map(([id, soldDay, priceCents, grade]) => ({
    id,
    identity,
    doubt,
    isAutographed,
    isSample,
    isOwn: false,
    isUnvouched,
    isLot,
    isUsSale,
    soldDay,
    priceCents,
    grade,
  }));
}

/** Oldest first. Within a day, the order of import matters only for equal prices. */
export function compareSales(a: SaleRecord, b: SaleRecord): number {
  return a.soldDay - b.soldDay || a.priceCents - b.priceCents || a.id - b.id;
}

export function expandWorkSales({
  starterGuideCents,
  saleGroups,
  ...work
}: WorkSalesRow): WorkSales {
  const sales = saleGroups.flatMap(group => expandSaleGroup(group, work));
  return { work, starterGuideCents, sales: sales.sort(compareSales) };
}
