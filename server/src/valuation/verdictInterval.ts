import type { Valuation } from '@foldline/contract';
import { getPriceModel, type Market } from './market';
import { getCompsSpread } from './model/compsInterval';
import { hasWorkSales } from './model/evidence';
import { forecastPrice } from './model/forecast';
import { selectComps } from './selectComps';
import type { Copy, DayEstimate } from './types';

/** In log price. Null when the estimate uses no sale of the work. */
function getHalfWidth(
  copy: Copy,
  { method }: DayEstimate,
  market: Market,
): number | null {
  if (method === 'comps') {
    const { compsVerdictFactor, saleVariance } = getPriceModel(
      copy.printing,
      market,
    );
    const comps = selectComps(copy, market.sales, market.today);
    return compsVerdictFactor * getCompsSpread(comps, saleVariance);
  }
  const forecast = forecastPrice(copy, market);
  return forecast && hasWorkSales(forecast.evidence)
    ? forecast.halfWidths.verdict
    : null;
}

/** The interval around `estimate` that should hold 80% of the next prices. */
export function computeVerdictInterval(
  copy: Copy,
  estimate: DayEstimate,
  market: Market,
): Valuation['verdictInterval'] {
  const halfWidth = getHalfWidth(copy, estimate, market);
  if (halfWidth === null) return null;
  const { lowCents, fairCents, highCents } = estimate;
  const ratio = Math.exp(halfWidth);
  // A price within the displayed range must not be called low or high.
  return {
    lowCents: Math.min(lowCents, Math.round(fairCents / ratio)),
    highCents: Math.max(highCents, Math.round(fairCents * ratio)),
  };
}
