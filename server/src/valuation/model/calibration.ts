import { MIN_COMP_COUNT } from '@foldline/contract';
import { mapValues, memoize, partition } from 'es-toolkit';
import type { Identity } from '../../catalog/types';
import { isInCompWindow } from '../selectComps';
import { getQuantile, shrinkEstimate } from '../statistics';
import type { SaleRecord } from '../types';
import type { HeldOutWork } from './crossValidation';
import { COVERAGES, DEFAULT_WIDTH_FACTORS, TAIL_WEIGHTS } from './defaults';
import {
  MAX_PRINTING_SALE_COUNT,
  selectClosestPrintings,
  type Evidence,
} from './evidence';
import { predictLogPrice, type Predictor } from './predict';
import { getCurrentLogPrice } from './priceIndex';
import { applyRegression } from './regression';
import type { TrainingRow, TrainingSet } from './trainingSet';
import type { Variances, WidthFactors, Widths } from './types';

export const MAX_REPLAYED_SALE_COUNT = 10;

/** `scores` are absolute errors in standard deviations. */
export function calibrateWidths(scores: readonly number[]): Widths {
  const sortedScores = scores.toSorted((first, second) => first - second);
  return mapValues(COVERAGES, (coverage, key) =>
    shrinkEstimate(
      sortedScores,
      values => getQuantile(values, coverage),
      DEFAULT_WIDTH_FACTORS[key],
    ),
  );
}

function getEvidenceBefore(
  sale: SaleRecord,
  row: TrainingRow,
  work: HeldOutWork,
): Evidence {
  const selectEarlier = (sales: SaleRecord[]) =>
    sales
      .filter(other => other.soldDay < sale.soldDay)
      .slice(-MAX_PRINTING_SALE_COUNT);
  return {
    identity: row.identity,
    day: sale.soldDay,
    printingSales: selectEarlier(row.sales),
    otherPrintings: selectClosestPrintings(
      row.identity.printing,
      work.rows
        .filter(other => other !== row)
        .map(({ identity, sales }) => ({
          identity,
          sales: selectEarlier(sales),
        }))
        .filter(({ sales }) => sales.length > 0),
    ),
  };
}

/** Predicts those of the work's sales that the comps rule could not have. */
function replaySales(work: HeldOutWork, predictor: Predictor) {
  return work.rows.flatMap(row =>
    row.sales.slice(-MAX_REPLAYED_SALE_COUNT).flatMap(sale => {
      const evidence = getEvidenceBefore(sale, row, work);
      const comps = evidence.printingSales.filter(other =>
        isInCompWindow(other, sale.soldDay),
      );
      if (comps.length >= MIN_COMP_COUNT) return [];
      const { mean, variance } = predictLogPrice(predictor, evidence);
      const error = getCurrentLogPrice(sale, predictor.priceIndex) - mean;
      return {
        hasSold: evidence.printingSales.length > 0,
        score: Math.abs(error) / Math.sqrt(variance),
      };
    }),
  );
}

/** Finds the widths that held `COVERAGES` of the held-out prices. */
export function calibrateModel(
  works: readonly HeldOutWork[],
  { priceIndex, saleVariance, baseline }: TrainingSet,
  variances: Variances,
): WidthFactors {
  const replays = works.flatMap(work =>
    replaySales(work, {
      priceIndex,
      saleVariance,
      variances,
      tailWeights: { work: TAIL_WEIGHTS[baseline.priorType], printing: 0 },
      getExpectedLogPrice: memoize((identity: Identity) =>
        applyRegression(work.regression, identity),
      ),
    }),
  );
  const [sold, unsold] = partition(replays, replay => replay.hasSold);
  return {
    sold: calibrateWidths(sold.map(replay => replay.score)),
    unsold: calibrateWidths(unsold.map(replay => replay.score)),
  };
}
