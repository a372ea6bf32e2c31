import { MIN_COMP_COUNT } from '@foldline/contract';
import { groupBy } from '../groupBy';
import { isInCompWindow } from '../selectComps';
import { getMean, getMedian, shrinkEstimate } from '../statistics';
import type { SaleRecord } from '../types';
import { MAX_OWN_SALE_COUNT, predictLogPrice, type Evidence } from './predict';
import { getCurrentLogPrice } from './priceIndex';
import { applyRegression, type RegressionFitter } from './regression';
import {
  MIN_VARIANCE,
  type TrainingRow,
  type TrainingSet,
} from './trainingSet';
import type {
  Predictor,
  PriceIndex,
  PriceModel,
  Regression,
  Variances,
} from './types';

/** A work with a regression that was fitted without it. */
interface HeldOutWork {
  regression: Regression;
  rows: (TrainingRow & { residual: number })[];
}

interface Validation {
  trustsTitles: boolean;
  works: HeldOutWork[];
}

const FOLD_COUNT = 5;
/** More held-out works than this add time but no accuracy. */
const MAX_HELD_OUT_WORK_COUNT = 2_000;
const MAX_REPLAYED_SALE_COUNT = 10;

const DEFAULT_PRINTING_SHARE = 0.25;
const NORMAL_QUARTILE = 0.6745;

function holdOutWorks(
  rows: readonly TrainingRow[],
  fitRegression: RegressionFitter,
  trustsTitles: boolean,
): HeldOutWork[] {
  const works: HeldOutWork[] = [];
  for (let fold = 0; fold < FOLD_COUNT; fold += 1) {
    const isHeldOut = (row: TrainingRow) => row.workIndex % FOLD_COUNT === fold;
    const regression = fitRegression({
      trustsTitles,
      isIncluded: row => !isHeldOut(row),
    });
    for (const workRows of groupBy(
      rows.filter(isHeldOut),
      row => row.workIndex,
    ).values()) {
      works.push({
        regression,
        rows: workRows.map(row => ({
          ...row,
          residual: row.logPrice - applyRegression(regression, row.item),
        })),
      });
      if (works.length === MAX_HELD_OUT_WORK_COUNT) return works;
    }
  }
  return works;
}

function getMeanAbsoluteError({ works }: Validation): number {
  return getMean(
    works.flatMap(work => work.rows.map(row => Math.abs(row.residual))),
  );
}

/** Titles say much about art prints and little about films, so both are tried. */
export function crossValidate(
  { rows }: TrainingSet,
  fitRegression: RegressionFitter,
): Validation {
  return [false, true]
    .map(trustsTitles => ({
      trustsTitles,
      works: holdOutWorks(rows, fitRegression, trustsTitles),
    }))
    .reduce((best, next) =>
      getMeanAbsoluteError(next) < getMeanAbsoluteError(best) ? next : best,
    );
}

/** Splits the held-out error into a part per work and a part per printing. */
export function estimateVariances(
  works: readonly HeldOutWork[],
  saleVariance: number,
): Variances {
  const getNoise = (row: TrainingRow) => saleVariance / row.sales.length;
  const unexplained = getMean(
    works.flatMap(({ rows }) =>
      rows.map(row => row.residual ** 2 - getNoise(row)),
    ),
  );
  const withinWork = works
    .filter(({ rows }) => rows.length > 1)
    .flatMap(({ rows }) => {
      const mean = getMean(rows.map(row => row.residual));
      const correction = rows.length / (rows.length - 1);
      return rows.map(
        row => correction * (row.residual - mean) ** 2 - getNoise(row),
      );
    });
  const printing = Math.max(
    MIN_VARIANCE,
    shrinkEstimate(withinWork, getMean, unexplained * DEFAULT_PRINTING_SHARE),
  );
  return {
    work: Math.max(MIN_VARIANCE, unexplained - printing),
    printing,
    sale: saleVariance,
  };
}

function getEvidenceBefore(
  sale: SaleRecord,
  row: TrainingRow,
  work: HeldOutWork,
): Evidence {
  const isEarlier = (other: SaleRecord) => other.soldDay < sale.soldDay;
  return {
    item: row.item,
    day: sale.soldDay,
    ownSales: row.sales.filter(isEarlier).slice(-MAX_OWN_SALE_COUNT),
    otherPrintings: work.rows
      .filter(other => other !== row)
      .map(({ item, sales }) => ({ item, sales: sales.filter(isEarlier) }))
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
