import { groupBy, mean } from 'es-toolkit';
import { shrinkEstimate } from '../statistics';
import { applyRegression, type RegressionFitter } from './regression';
import { MIN_VARIANCE } from './segment';
import type { TrainingRow, TrainingSet } from './trainingSet';
import type { Regression, Variances } from './types';

/** A work with a regression that was fitted without it. */
export interface HeldOutWork {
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

const DEFAULT_PRINTING_SHARE = 0.25;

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
    for (const workRows of Object.values(
      groupBy(rows.filter(isHeldOut), row => row.workIndex),
    )) {
      works.push({
        regression,
        rows: workRows.map(row => ({
          ...row,
          residual: row.logPrice - applyRegression(regression, row.identity),
        })),
      });
      if (works.length === MAX_HELD_OUT_WORK_COUNT) return works;
    }
  }
  return works;
}

function getMeanAbsoluteError({ works }: Validation): number {
  return mean(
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
  const unexplained = mean(
    works.flatMap(({ rows }) =>
      rows.map(row => row.residual ** 2 - getNoise(row)),
    ),
  );
  const withinWork = works
    .filter(({ rows }) => rows.length > 1)
    .flatMap(({ rows }) => {
      const workMean = mean(rows.map(row => row.residual));
      const correction = rows.length / (rows.length - 1);
      return rows.map(
        row => correction * (row.residual - workMean) ** 2 - getNoise(row),
      );
    });
  const printing = Math.max(
    MIN_VARIANCE,
    shrinkEstimate(withinWork, mean, unexplained * DEFAULT_PRINTING_SHARE),
  );
  return {
    work: Math.max(MIN_VARIANCE, unexplained - printing),
    printing,
  };
}
