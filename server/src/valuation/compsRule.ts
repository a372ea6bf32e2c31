import {
  ASSUMED_GRADE,
  getGradeFactor,
  MIN_COMP_COUNT,
  type Grade,
} from '@foldline/contract';
import { getQuantile } from './statistics';
import type { PriceRange, SaleRecord } from './types';

/** The sold price converted to `grade`, in unrounded cents. */
export function adjustPrice(
  sale: Pick<SaleRecord, 'priceCents' | 'grade'>,
  grade: Grade,
): number {
  const ratio =
    getGradeFactor(grade) / getGradeFactor(sale.grade ?? ASSUMED_GRADE);
  return sale.priceCents * ratio;
}

/** The quartiles of the adjusted prices, or null below `MIN_COMP_COUNT`. */
export function applyCompsRule(
  comps: readonly SaleRecord[],
  grade: Grade,
): PriceRange | null {
  if (comps.length < MIN_COMP_COUNT) return null;
  const prices = new Float64Array(
    comps.map(comp => adjustPrice(comp, grade)),
  ).sort();
  return {
    lowCents: Math.round(getQuantile(prices, 0.25)),
    fairCents: Math.round(getQuantile(prices, 0.5)),
    highCents: Math.round(getQuantile(prices, 0.75)),
  };
}
