import { DAYS_PER_YEAR } from '../days';
import { groupBy } from '../groupBy';
import { getSum } from '../statistics';
import type { Item } from '../types';
import {
  getFeatures,
  getVarianceShare,
  isWordGroup,
  type Feature,
} from './features';
import { solveRidge, type SparseMatrix } from './ridge';
import type { TrainingRow, TrainingSet } from './trainingSet';
import type { Regression } from './types';

interface Column {
  rowIndexes: number[];
  values: number[];
}

type FeatureColumn = Column & Omit<Feature, 'value'>;

/** Fits on the rows that `isIncluded` accepts. `wordShare` is below 1. */
export type RegressionFitter = (
  wordShare: number,
  isIncluded: (row: TrainingRow) => boolean,
) => Regression;

const PRINTING_VARIANCE_SHARE = 0.1;
const AGE_VARIANCE_SHARE_PER_YEAR = 0.03;

/** Bounds the stored model, which every process keeps in memory. */
const MAX_WORD_WEIGHT_COUNT = 20_000;

function createFeatureColumns(rows: readonly TrainingRow[]): FeatureColumn[] {
  const columns = new Map<string, FeatureColumn>();
  rows.forEach(({ item }, rowIndex) => {
    for (const { group, key, value } of getFeatures(item)) {
      const column = columns.get(key) ?? {
        group,
        key,
        rowIndexes: [],
        values: [],
      };
      column.rowIndexes.push(rowIndex);
      column.values.push(value);
      columns.set(key, column);
    }
  });
  const wordColumns = [...columns.values()]
    .filter(column => isWordGroup(column.group))
    .sort((a, b) => b.values.length - a.values.length)
    .slice(0, MAX_WORD_WEIGHT_COUNT);
  return [...columns.values()]
    .filter(column => !isWordGroup(column.group))
    .concat(wordColumns);
}

/**
 * Each work gets a weight of its own, so that size and edition are learned by
 * comparing printings of one work. It is not kept: a prediction derives it
 * from the work's sales.
 */
function createWorkColumns(rows: readonly TrainingRow[]): Column[] {
  const groups = groupBy(rows.keys(), rowIndex => rows[rowIndex]?.workIndex);
  return [...groups.values()].map(rowIndexes => ({
    rowIndexes,
    values: rowIndexes.map(() => 1),
  }));
}

function toSparseMatrix(columns: readonly Column[]): SparseMatrix {
  const entryCount = getSum(columns.map(column => column.values.length));
  const matrix = {
    rowIndexes: new Int32Array(entryCount),
    columnIndexes: new Int32Array(entryCount),
    values: new Float64Array(entryCount),
  };
  let offset = 0;
  columns.forEach(({ rowIndexes, values }, columnIndex) => {
    matrix.rowIndexes.set(rowIndexes, offset);
    matrix.values.set(values, offset);
    matrix.columnIndexes.fill(columnIndex, offset, offset + values.length);
    offset += values.length;
  });
  return matrix;
}

/** A printing counts for less when its sales are few or old. */
function getRowVariance(
  { sales }: TrainingRow,
  trainingSet: TrainingSet,
): number {
  const {
    totalVariance,
    saleVariance,
    priceIndex: { lastDay },
  } = trainingSet;
  const ageYears =
    (lastDay - (sales.at(-1)?.soldDay ?? lastDay)) / DAYS_PER_YEAR;
  const share =
    PRINTING_VARIANCE_SHARE + AGE_VARIANCE_SHARE_PER_YEAR * ageYears;
  return totalVariance * share + saleVariance / sales.length;
}

/** Builds the design matrix once, for all cross-validation folds. */
export function createRegressionFitter(
  trainingSet: TrainingSet,
): RegressionFitter {
  const { rows, meanLogPrice, totalVariance } = trainingSet;
  const featureColumns = createFeatureColumns(rows);
  const workColumns = createWorkColumns(rows);
  const matrix = toSparseMatrix([...featureColumns, ...workColumns]);
  const targets = Float64Array.from(rows, row => row.logPrice - meanLogPrice);

  return (wordShare, isIncluded) => {
    const varianceShares = [
      ...featureColumns.map(({ group }) => getVarianceShare(group, wordShare)),
      ...workColumns.map(() => 1 - wordShare),
    ];
    const penalties = new Float64Array(
      varianceShares.map(share => 1 / (share * totalVariance)),
    );
    const precisions = Float64Array.from(rows, row =>
      isIncluded(row) ? 1 / getRowVariance(row, trainingSet) : 0,
    );
    const solution = solveRidge({ matrix, targets, precisions, penalties });
    return {
      intercept: meanLogPrice,
      weights: new Map(
        featureColumns.map(({ key }, index) => [key, solution[index]!]),
      ),
    };
  };
}

/** The log price that the item's facts suggest, before any sale of its work. */
export function applyRegression(
  { intercept, weights }: Regression,
  item: Item,
): number {
  return (
    intercept +
    getSum(
      getFeatures(item).map(
        ({ key, value }) => value * (weights.get(key) ?? 0),
      ),
    )
  );
}
