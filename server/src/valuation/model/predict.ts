import { median, sumBy } from 'es-toolkit';
import { isSameRelease } from '../../catalog/printings';
import type { Identity } from '../../catalog/types';
import { DAYS_PER_YEAR } from '../days';
import type { Evidence } from './evidence';
import { getCurrentLogPrice, getMedianLogPrice } from './priceIndex';
import type { PriceModel, Variances } from './types';

/** All that is needed to predict a log price. */
export interface Predictor extends Pick<
  PriceModel,
  'priceIndex' | 'saleVariance'
> {
  /** Before any sale of the work is seen. */
  getExpectedLogPrice(identity: Identity): number;
  variances: Variances;
  /** True when the expectation may be far off: it knows nothing of this title. */
  isHeavyTailed: boolean;
}

interface Normal {
  mean: number;
  variance: number;
}

/** How fast a printing's price drifts from the market index. */
const DRIFT_VARIANCE_PER_YEAR = 0.01;

/** Another release says less about a printing than another size of its own. */
const OTHER_RELEASE_VARIANCE_FACTOR = 3;

const DEGREES_OF_FREEDOM = 6;
const REWEIGHTING_COUNT = 8;

/** The precision-weighted mean: each estimate counts as far as it is certain. */
function combineEstimates(estimates: readonly Normal[]): Normal {
  const precision = sumBy(estimates, ({ variance }) => 1 / variance);
  return {
    mean: sumBy(estimates, ({ mean, variance }) => mean / variance) / precision,
    variance: 1 / precision,
  };
}

/** Student-t reweighting: the further from `center`, the less an estimate counts. */
function discountOutlier({ mean, variance }: Normal, center: number): Normal {
  return {
    mean,
    variance: variance + (mean - center) ** 2 / DEGREES_OF_FREEDOM,
  };
}

function combineRobustly(
  prior: Normal,
  observations: readonly Normal[],
  isPriorHeavyTailed: boolean,
): Normal {
  if (observations.length === 0) return prior;
  let posterior = {
    ...prior,
    mean: median(observations.map(({ mean }) => mean)),
  };
  for (let count = 0; count < REWEIGHTING_COUNT; count += 1) {
    const center = posterior.mean;
    posterior = combineEstimates([
      isPriorHeavyTailed ? discountOutlier(prior, center) : prior,
      ...observations.map(observation => discountOutlier(observation, center)),
    ]);
  }
  return posterior;
}

/** The expectation, shifted by how the work's other printings sold against theirs. */
function estimateFromWork(predictor: Predictor, evidence: Evidence): Normal {
  const { variances, saleVariance, priceIndex, getExpectedLogPrice } =
    predictor;
  const workEffect = combineRobustly(
    { mean: 0, variance: variances.work },
    evidence.otherPrintings.map(({ identity, sales }) => {
      const factor = isSameRelease(
        identity.printing,
        evidence.identity.printing,
      )
        ? 1
        : OTHER_RELEASE_VARIANCE_FACTOR;
      return {
        mean:
          getMedianLogPrice(sales, priceIndex) - getExpectedLogPrice(identity),
        variance: variances.printing * factor + saleVariance / sales.length,
      };
    }),
    predictor.isHeavyTailed,
  );
  return {
    mean: getExpectedLogPrice(evidence.identity) + workEffect.mean,
    variance: workEffect.variance + variances.printing,
  };
}

/** The distribution of the log price of the printing's next sale. */
export function predictLogPrice(
  predictor: Predictor,
  evidence: Evidence,
): Normal {
  const { saleVariance, priceIndex } = predictor;
  const { mean, variance } = combineRobustly(
    estimateFromWork(predictor, evidence),
    evidence.printingSales.map(sale => ({
      mean: getCurrentLogPrice(sale, priceIndex),
      variance:
        saleVariance +
        (DRIFT_VARIANCE_PER_YEAR * (evidence.day - sale.soldDay)) /
          DAYS_PER_YEAR,
    })),
    predictor.isHeavyTailed,
  );
  return { mean, variance: variance + saleVariance };
}
