import type { Poster } from './posters';

export interface Totals {
  posterCount: number;
  totalCents: number;
  unvaluedCount: number;
  modelEstimateCount: number;
  costCents: number;
  purchaseCount: number;
  /** Covers only the `gainCount` posters that have a value and a price. */
  gainCents: number;
  gainCount: number;
  isSample: boolean;
}

type PricedPoster = Pick<
  Poster,
  'currentValueCents' | 'purchasePriceCents' | 'estimate'
>;

export function computeTotals(posters: readonly PricedPoster[]): Totals {
  const totals: Totals = {
    posterCount: posters.length,
    totalCents: 0,
    unvaluedCount: 0,
    modelEstimateCount: 0,
    costCents: 0,
    purchaseCount: 0,
    gainCents: 0,
    gainCount: 0,
    isSample: false,
  };
  for (const { currentValueCents, purchasePriceCents, estimate } of posters) {
    totals.totalCents += currentValueCents ?? 0;
    totals.costCents += purchasePriceCents ?? 0;
    if (currentValueCents === null) totals.unvaluedCount += 1;
    if (purchasePriceCents !== null) totals.purchaseCount += 1;
    if (currentValueCents !== null && purchasePriceCents !== null) {
      totals.gainCents += currentValueCents - purchasePriceCents;
      totals.gainCount += 1;
    }
    if (estimate?.method === 'model') totals.modelEstimateCount += 1;
    if (estimate?.isSample) totals.isSample = true;
  }
  return totals;
}
