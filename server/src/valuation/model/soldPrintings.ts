import { ASSUMED_GRADE } from '@foldline/contract';
import { groupBy } from 'es-toolkit';
import type { Identity } from '../../catalog/types';
import { adjustPrice } from '../compsRule';
import type { IdentifiedSale, SaleRecord } from '../types';

/** The grade at which the model learns and predicts. */
export const MODEL_GRADE = ASSUMED_GRADE;

export interface SoldPrinting {
  identity: Identity;
  sales: SaleRecord[];
}

/** True for a US sale of one plain copy of a known printing, above zero. */
export function isLearnable(sale: SaleRecord): sale is IdentifiedSale {
  return (
    sale.isUsSale &&
    !sale.isLot &&
    !sale.isAutographed &&
    sale.identity !== null &&
    sale.priceCents > 0
  );
}

export function isReproduction({ printing }: Identity): boolean {
  return printing.type === 'reproduction';
}

/** Each kind has one model for genuine printings and one for reproductions. */
export function getSegmentKey(identity: Identity): string {
  return `${identity.work.kind} ${isReproduction(identity) ? 'reproduction' : 'genuine'}`;
}

export function getLogPrice(sale: SaleRecord): number {
  return Math.log(adjustPrice(sale, MODEL_GRADE));
}

export function groupByPrinting(
  sales: readonly IdentifiedSale[],
): SoldPrinting[] {
  const groups = groupBy(sales, sale => sale.identity.printing.id);
  return Object.values(groups).map(group => ({
    identity: group[0]!.identity,
    sales: group,
  }));
}
