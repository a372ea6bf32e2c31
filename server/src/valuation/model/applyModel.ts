import { getGradeFactor } from '@foldline/contract';
import { getPriceModel, type Market } from '../market';
import type { Copy, PriceRange } from '../types';
import { gatherEvidence, isEvidenceRelevant } from './evidence';
import { predictLogPrice } from './predict';
import { MODEL_GRADE } from './soldPrintings';

/** The price model's range, or null without a model or relevant sales. */
export function applyPriceModel(copy: Copy, market: Market): PriceRange | null {
  const model = getPriceModel(copy.printing, market);
  if (!model) return null;
  const evidence = gatherEvidence(copy, market);
  if (!isEvidenceRelevant(model, evidence)) return null;

  const { mean, variance } = predictLogPrice(model, evidence);
  const { withOwnSales, withoutOwnSales } = model.rangeFactors;
  const halfWidth =
    Math.sqrt(variance) *
    (evidence.ownSales.length > 0 ? withOwnSales : withoutOwnSales);
  const gradeRatio = getGradeFactor(copy.grade) / getGradeFactor(MODEL_GRADE);
  const toCents = (logPrice: number) =>
    Math.round(Math.exp(logPrice) * gradeRatio);
  return {
    lowCents: toCents(mean - halfWidth),
    fairCents: toCents(mean),
    highCents: toCents(mean + halfWidth),
  };
}
