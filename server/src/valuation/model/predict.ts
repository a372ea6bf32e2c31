import type { Identity } from '../../catalog/types';
import { DAYS_PER_YEAR, type EpochDay } from '../days';
import { getMedian, getSum } from '../statistics';
import type { SaleRecord } from '../types';
import { getCurrentLogPrice, getMedianLogPrice } from './priceIndex';
import { applyRegression } from './regression';
import type { SoldPrinting } from './soldPrintings';
import type { Predictor } from './types';

/** What is known about one printing on `day`. */
export interface Evidence {
  identity: Identity;
  day: EpochDay;
  /** Of any age, oldest first. */
  ownSales: SaleRecord[];
  otherPrintings: SoldPrinting[];
}

interface Normal {
  mean: number;
  variance: number;
}

export const MAX_OWN_SALE_COUNT = 20;

/** How fast a printing's price drifts from the market index. */
const DRIFT_VARIANCE_PER_YEAR = 0.01;

const DEGREES_OF_FREEDOM = 6;
const REWEIGHTING_COUNT = 8;

/** The precision-weighted mean: each estimate counts as far as it is certain. */
function combineEstimates(estimates: readonly Normal[]): Normal {
  const precision = getSum(estimates.map(({ variance }) => 1 / variance));
  return {
    mean:
      getSum(estimates.map(({ mean, variance }) => mean / variance)) /
      precision,
    variance: 1 / precision,
  };
}

/** The regression, shifted by the residuals of the work's other printings. */
function estimatePrior(predictor: Predictor, evidence: Evidence): Normal {
  const { variances, priceIndex } = predictor;
  const workEffect = combineEstimates([
    { mean: 0, variance: variances.work },
    ...evidence.otherPrintings.map(({ identity, sales }) => ({
      mean:
        getMedianLogPrice(sales, priceIndex) -
        applyRegression(predictor, identity),
      variance: variances.printing + variances.sale / sales.length,
    })),
  ]);
  return {
    mean: applyRegression(predictor, evidence.identity) + workEffect.mean,
    variance: workEffect.variance + variances.printing,
  };
}

/** Treats sales as Student-t distributed, so that an outlier counts less. */
function combineRobustly(
  prior: Normal,
  observations: readonly Normal[],
): Normal {
  if (observations.length === 0) return prior;
  let posterior = {
    ...prior,
    mean: getMedian(observations.map(({ mean }) => mean)),
  };
  for (let count = 0; count < REWEIGHTING_COUNT; count += 1) {
    const center = posterior.mean;
    posterior = combineEstimates([
      prior,
      ...observations.map(({ mean, variance }) => ({
        mean,
        variance: variance + (mean - center) ** 2 / DEGREES_OF_FREEDOM,
      })),
    ]);
  }
  return posterior;
}

/** The distribution of the log price of the printing's next sale. */
export function predictLogPrice(
  predictor: Predictor,
  evidence: Evidence,
): Normal {
  const { variances, priceIndex } = predictor;
  const { mean, variance } = combineRobustly(
    estimatePrior(predictor, evidence),
    evidence.ownSales.map(sale => ({
      mean: getCurrentLogPrice(sale, priceIndex),
      variance:
        variances.sale +
        (DRIFT_VARIANCE_PER_YEAR * (evidence.day - sale.soldDay)) /
          DAYS_PER_YEAR,
    })),
  );
  return { mean, variance: variance + variances.sale };
}
