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
  /** How readily the expectation yields to higher sales of the work, or the printing. */
  tailWeights: { work: number; printing: number };
}

interface Normal {
  mean: number;
  variance: number;
}

/** How fast a price drifts from the market index, or with a market that has none. */
const DRIFT_VARIANCES_PER_YEAR = { indexed: 0.01, unindexed: 0.08 };

/** Another release says less about a printing than another size of its own. */
const OTHER_RELEASE_VARIANCE_FACTOR = 3;

const SALE_TAIL_WEIGHT = 1 / 6;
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
function discountOutlier(
  { mean, variance }: Normal,
  center: number,
  tailWeight: number,
): Normal {
  return {
    mean,
    variance: variance + tailWeight * (mean - center) ** 2,
  };
}

/** The prior yields only upward, as a far lower price may be a mislabelled copy's. */
function combineRobustly(
  prior: Normal,
  observations: readonly Normal[],
  priorTailWeight: number,
): Normal {
  if (observations.length === 0) return prior;
  let posterior = {
    ...prior,
    mean: median(observations.map(({ mean }) => mean)),
  };
  for (let count = 0; count < REWEIGHTING_COUNT; count += 1) {
    const center = posterior.mean;
    posterior = combineEstimates([
      discountOutlier(prior, center, center > prior.mean ? priorTailWeight : 0),
      ...observations.map(observation =>
        discountOutlier(observation, center, SALE_TAIL_WEIGHT),
      ),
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
    predictor.tailWeights.work,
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
  const { indexed, unindexed } = DRIFT_VARIANCES_PER_YEAR;
  const driftVariance = priceIndex.levels.length > 0 ? indexed : unindexed;
  const { mean, variance } = combineRobustly(
    estimateFromWork(predictor, evidence),
    evidence.printingSales.map(sale => ({
      mean: getCurrentLogPrice(sale, priceIndex),
      variance:
        saleVariance +
        (driftVariance * (evidence.day - sale.soldDay)) / DAYS_PER_YEAR,
    })),
    predictor.tailWeights.printing,
  );
  return { mean, variance: variance + saleVariance };
}
