import { getGradeFactor, type Estimate } from '@foldline/contract';
import type { Market } from '../market';
import type { Copy, PriceRange } from '../types';
import { hasWorkSales } from './evidence';
import { forecastPrice, type Forecast } from './forecast';
import { MODEL_GRADE } from './soldPrintings';

/** How far low and high lie from an estimate that no sale supports. */
const OPINION_RANGE_RATIOS = { guide: 2, typical: 2.5 };

function getSource({ prior, fit, evidence }: Forecast): Estimate['source'] {
  return fit || hasWorkSales(evidence) || prior.source === 'none'
    ? 'sales'
    : prior.source;
}

/** Two significant figures, and whole dollars from $1 up. */
function roundOpinion(cents: number, round: (value: number) => number): number {
  const exponent = Math.floor(Math.log10(cents)) - 1;
  const step = 10 ** Math.max(exponent, cents < 100 ? 0 : 2);
  return round(cents / step) * step;
}

/** The price model's range. Null with no sale, guide price or year. */
export function applyPriceModel(
  copy: Copy,
  market: Market,
): (PriceRange & Pick<Estimate, 'source'>) | null {
  const forecast = forecastPrice(copy, market);
  if (!forecast) return null;
  const source = getSource(forecast);
  const gradeRatio = getGradeFactor(copy.grade) / getGradeFactor(MODEL_GRADE);
  if (source === 'sales') {
    const cents = Math.exp(forecast.logPrice) * gradeRatio;
    const ratio = Math.exp(forecast.halfWidths.range);
    return {
      source,
      lowCents: Math.round(cents / ratio),
      fairCents: Math.round(cents),
      highCents: Math.round(cents * ratio),
    };
  }
  const fairCents = roundOpinion(forecast.prior.cents * gradeRatio, Math.round);
  const ratio = OPINION_RANGE_RATIOS[source];
  return {
    source,
    lowCents: roundOpinion(fairCents / ratio, Math.floor),
    fairCents,
    highCents: roundOpinion(fairCents * ratio, Math.ceil),
  };
}
