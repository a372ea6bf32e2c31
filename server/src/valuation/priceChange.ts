import type { Trend } from '@foldline/contract';
import type { HistoryPoint } from './history';

type PriceChange = Pick<
  Trend,
  'percentChange' | 'changeCents' | 'spanDays' | 'saleCount'
>;

export const NO_PRICE_CHANGE: PriceChange = {
  percentChange: null,
  changeCents: null,
  spanDays: null,
  saleCount: null,
};

/** 12.5 means +12.5%. Null from a start of zero, which has no percentage. */
export function getPercentChange(
  startCents: number,
  endCents: number,
): number | null {
  return startCents === 0 ? null : ((endCents - startCents) * 100) / startCents;
}

/**
 * The points that a change is measured on: those from comps, and none while the
 * model values the poster, so that a refit never looks like a market move.
 */
export function selectMarketPoints(
  points: readonly HistoryPoint[],
): HistoryPoint[] {
  if (points.at(-1)?.method !== 'comps') return [];
  const compsPoints = points.filter(point => point.method === 'comps');
  return compsPoints.length < 2 ? [] : compsPoints;
}

/** Compares the latest of `points` (oldest first) with the earliest from comps. */
export function computePriceChange(
  points: readonly HistoryPoint[],
): PriceChange {
  const marketPoints = selectMarketPoints(points);
  const first = marketPoints.at(0);
  const last = marketPoints.at(-1);
  if (!first || !last) return NO_PRICE_CHANGE;
  return {
    percentChange: getPercentChange(first.fairCents, last.fairCents),
    changeCents: last.fairCents - first.fairCents,
    spanDays: last.day - first.day,
    saleCount: last.cumulativeSaleCount - first.cumulativeSaleCount,
  };
}
