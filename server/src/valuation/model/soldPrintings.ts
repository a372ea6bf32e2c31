import { ASSUMED_GRADE } from '@foldline/contract';
import { adjustPrice } from '../compsRule';
import { groupBy } from '../groupBy';
import type { Item, SaleRecord } from '../types';

/** The grade at which the model learns and predicts. */
export const MODEL_GRADE = ASSUMED_GRADE;

export interface SoldPrinting {
  item: Item;
  sales: SaleRecord[];
}

/** True for a US sale of one copy of a known printing, above zero. */
export function isLearnable(sale: SaleRecord): boolean {
  return (
    sale.isUsSale &&
    !sale.isLot &&
    sale.item.editionKey !== null &&
    sale.priceCents > 0
  );
}

export function getLogPrice(sale: SaleRecord): number {
  return Math.log(adjustPrice(sale, MODEL_GRADE));
}

/** Groups the sales of one work. A group's item has credits if any sale does. */
export function groupByPrinting(sales: readonly SaleRecord[]): SoldPrinting[] {
  const groups = groupBy(
    sales,
    ({ item }) =>
      `${item.year}|${item.editionKey}|${item.sizeKey}|${item.isSigned}`,
  );
  return [...groups.values()].map(group => ({
    item: (group.findLast(sale => sale.item.creditKeys.length > 0) ?? group[0])
      .item,
    sales: group,
  }));
}
