import { MIN_COMP_COUNT } from '@foldline/contract';
import { isInCompWindow } from '../selectComps';
import { getMedian, shrinkEstimate } from '../statistics';
import type { SaleRecord } from '../types';
import type { HeldOutWork } from './crossValidation';
import { MAX_OWN_SALE_COUNT, predictLogPrice, type Evidence } from './predict';
import { getCurrentLogPrice } from './priceIndex';
import type { TrainingRow } from './trainingSet';
import type { Predictor, PriceIndex, PriceModel, Variances } from './types';

const MAX_REPLAYED_SALE_COUNT = 10;
const NORMAL_QUARTILE = 0.6745;

function getEvidenceBefore(
  sale: SaleRecord,
  row: TrainingRow,
  work: HeldOutWork,
): Evidence {
  const isEarlier = (other: SaleRecord) => other.soldDay < sale.soldDay;
  return {
    identity: row.identity,
    day: sale.soldDay,
    ownSales: row.sales.filter(isEarlier).slice(-MAX_OWN_SALE_COUNT),
    otherPrintings: work.rows
      .filter(other => other !== row)
      .map(({ identity, sales }) => ({
        identity,
        sales: sales.filter(isEarlier),
      }))
      .filter(({ sales }) => sales.length > 0),
  };
}

/** Predicts those of the work's sales that the comps rule could not have. */
function replaySales(work: HeldOutWork, predictor: Predictor) {
  return work.rows.flatMap(row =>
    row.sales.slice(-MAX_REPLAYED_SALE_COUNT).flatMap(sale => {
      const evidence = getEvidenceBefore(sale, row, work);
      const comps = evidence.ownSales.filter(other =>
        isInCompWindow(other, sale.soldDay),
      );
      if (comps.length >= MIN_COMP_COUNT) return [];
      const { mean, variance } = predictLogPrice(predictor, evidence);
      const error = getCurrentLogPrice(sale, predictor.priceIndex) - mean;
      return {
        hasOwnSales: evidence.ownSales.length > 0,
        score: Math.abs(error) / Math.sqrt(variance),
      };
    }),
  );
}

/** Finds the range widths that held half of the held-out prices. */
export function calibrateRange(
  works: readonly HeldOutWork[],
  priceIndex: PriceIndex,
  variances: Variances,
): PriceModel['rangeFactors'] {
  const replays = works.flatMap(work =>
    replaySales(work, { ...work.regression, priceIndex, variances }),
  );
  const getFactor = (hasOwnSales: boolean) =>
    shrinkEstimate(
      replays
        .filter(replay => replay.hasOwnSales === hasOwnSales)
        .map(replay => replay.score),
      getMedian,
      NORMAL_QUARTILE,
    );
  return { withOwnSales: getFactor(true), withoutOwnSales: getFactor(false) };
}
