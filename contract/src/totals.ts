import { isSold, type Poster } from './posters';
import { isOpinionEstimate } from './valuation';

export interface Totals {
  posterCount: number;
  totalCents: number;
  unvaluedCount: number;
  modelEstimateCount: number;
  /** The part of `totalCents` that rests on guide or typical prices alone. */
  opinionCents: number;
  opinionCount: number;
  /** The part of `totalCents` whose printing the owner has not confirmed. */
  unconfirmedCents: number;
  unconfirmedCount: number;
  /** Like `totalCents`, but with the owner's own value where there is one. */
  insuredCents: number;
  ownValueCount: number;
  costCents: number;
  purchaseCount: number;
  /** Covers only the `gainCount` posters that have a value and a price. */
  gainCents: number;
  gainCount: number;
  isSample: boolean;
}

type PricedPoster = Pick<
  Poster,
  | 'currentValueCents'
  | 'purchasePriceCents'
  | 'estimate'
  | 'isPrintingConfirmed'
  | 'ownValueCents'
  | 'soldDate'
  | 'soldPriceCents'
>;

/** Leaves out sold posters. */
export function computeTotals(allPosters: readonly PricedPoster[]): Totals {
  const posters = allPosters.filter(poster => !isSold(poster));
  const totals: Totals = {
    posterCount: posters.length,
    totalCents: 0,
    unvaluedCount: 0,
    modelEstimateCount: 0,
    opinionCents: 0,
    opinionCount: 0,
    unconfirmedCents: 0,
    unconfirmedCount: 0,
    insuredCents: 0,
    ownValueCount: 0,
    costCents: 0,
    purchaseCount: 0,
    gainCents: 0,
    gainCount: 0,
    isSample: false,
  };
  for (const poster of posters) {
    const { currentValueCents, purchasePriceCents, estimate } = poster;
    totals.totalCents += currentValueCents ?? 0;
    totals.insuredCents += poster.ownValueCents ?? currentValueCents ?? 0;
    if (poster.ownValueCents !== null) totals.ownValueCount += 1;
    totals.costCents += purchasePriceCents ?? 0;
    if (currentValueCents === null) totals.unvaluedCount += 1;
    if (purchasePriceCents !== null) totals.purchaseCount += 1;
    if (currentValueCents !== null && purchasePriceCents !== null) {
      totals.gainCents += currentValueCents - purchasePriceCents;
      totals.gainCount += 1;
    }
    if (estimate?.method === 'model') totals.modelEstimateCount += 1;
    if (estimate && isOpinionEstimate(estimate)) {
      totals.opinionCents += currentValueCents ?? 0;
      totals.opinionCount += 1;
    }
    if (currentValueCents !== null && !poster.isPrintingConfirmed) {
      totals.unconfirmedCents += currentValueCents;
      totals.unconfirmedCount += 1;
    }
    if (estimate?.isSample) totals.isSample = true;
  }
  return totals;
}

type SoldPoster = Pick<Poster, 'soldPriceCents' | 'purchasePriceCents'>;

/** Null unless both prices are recorded. */
export function getRealizedGainCents(poster: SoldPoster): number | null {
  const { soldPriceCents, purchasePriceCents } = poster;
  if (soldPriceCents === null || purchasePriceCents === null) return null;
  return soldPriceCents - purchasePriceCents;
}

/** `gainCents` covers only the `gainCount` posters that have a purchase price. */
export function computeSoldTotals(soldPosters: readonly SoldPoster[]) {
  const totals = {
    posterCount: soldPosters.length,
    proceedsCents: 0,
    gainCents: 0,
    gainCount: 0,
  };
  for (const poster of soldPosters) {
    const gainCents = getRealizedGainCents(poster);
    totals.proceedsCents += poster.soldPriceCents ?? 0;
    totals.gainCents += gainCents ?? 0;
    if (gainCents !== null) totals.gainCount += 1;
  }
  return totals;
}
