import { lerp, mapValues } from 'es-toolkit';
import type { Identity } from '../../catalog/types';
import { getPriceModel, type Market } from '../market';
import { getPrior, type Prior } from '../prior/priorPrice';
import type { Copy } from '../types';
import {
  DEFAULT_VARIANCES,
  DEFAULT_WIDTH_FACTORS,
  TAIL_WEIGHTS,
} from './defaults';
import { gatherEvidence, hasWorkSales, type Evidence } from './evidence';
import { countArtistWorks, getFitRelevance } from './peers';
import { predictLogPrice } from './predict';
import { applyRegression } from './regression';
import type { PriorFit, Widths } from './types';

/** The price model's answer at grade C6, and what it used. */
export interface Forecast {
  logPrice: number;
  /** In log price. */
  halfWidths: Widths;
  evidence: Evidence;
  prior: Prior;
  /** Null when no sale of another work had a part. */
  fit: PriorFit | null;
}

/** Null with no guide price, no year, and no sale of the work or by its artist. */
export function forecastPrice(copy: Copy, market: Market): Forecast | null {
  const evidence = gatherEvidence(copy, market, market.today);
  const { identity, printingSales } = evidence;
  const prior = getPrior(identity);
  const { fits, priceIndex, saleVariance } = getPriceModel(
    copy.printing,
    market,
  );
  const priorType = prior.source === 'guide' ? 'guide' : 'typical';
  const storedFit = fits[priorType];
  const relevance = storedFit ? getFitRelevance(storedFit, identity) : 0;
  const fit = relevance > 0 ? storedFit : null;
  const isArtistKnown = fit !== null && countArtistWorks(fit, identity) > 0;
  if (prior.source === 'none' && !hasWorkSales(evidence) && !isArtistKnown) {
    return null;
  }

  const fitShare = prior.source === 'none' && isArtistKnown ? 1 : relevance;
  const blend = (unfitted: number, getFitted: (fit: PriorFit) => number) =>
    fit ? lerp(unfitted, getFitted(fit), fitShare) : unfitted;
  const tailWeight = TAIL_WEIGHTS[priorType];
  const { mean, variance } = predictLogPrice(
    {
      priceIndex,
      saleVariance,
      tailWeights: { work: tailWeight, printing: blend(tailWeight, () => 0) },
      getExpectedLogPrice: (other: Identity) =>
        blend(Math.log(getPrior(other).cents), regression =>
          applyRegression(regression, other),
        ),
      variances: mapValues(DEFAULT_VARIANCES[prior.source], (value, key) =>
        blend(value, ({ variances }) => variances[key]),
      ),
    },
    evidence,
  );
  const history = printingSales.length > 0 ? 'sold' : 'unsold';
  const halfWidths = mapValues(
    DEFAULT_WIDTH_FACTORS,
    (factor, key) =>
      blend(factor, ({ widthFactors }) => widthFactors[history][key]) *
      Math.sqrt(variance),
  );
  return { logPrice: mean, halfWidths, evidence, prior, fit };
}
