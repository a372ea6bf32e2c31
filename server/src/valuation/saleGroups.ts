import type { Grade } from '@foldline/contract';
import type { EpochDay } from './days';
import { createItem, type ItemColumns } from './items';
import type { SaleRecord } from './types';

/** Sales that differ only in their id, date, price and grade. */
export interface SaleGroupRow
  extends ItemColumns, Pick<SaleRecord, 'isSample' | 'isLot' | 'isUsSale'> {
  sales: [
    id: number,
    soldDay: EpochDay,
    priceCents: number,
    grade: Grade | null,
  ][];
}

export function expandSaleGroup(group: SaleGroupRow): SaleRecord[] {
  const { isSample, isLot, isUsSale } = group;
  const item = createItem(group);
  return group.sales.map(([id, soldDay, priceCents, grade]) => ({
    id,
    item,
    isSample,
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
