import { groupBy, sum } from 'es-toolkit';
import { getFeatures, isWordGroup, type Feature } from './features';
import type { SparseMatrix } from './ridge';
import type { TrainingRow } from './trainingSet';

interface Column {
  rowIndexes: number[];
  values: number[];
}

type FeatureColumn = Column & Omit<Feature, 'value'>;

/** Bounds the stored model, which every process keeps in memory. */
const MAX_WORD_WEIGHT_COUNT = 20_000;

function createFeatureColumns(rows: readonly TrainingRow[]): FeatureColumn[] {
  const columns = new Map<string, FeatureColumn>();
  rows.forEach(({ identity }, rowIndex) => {
    for (const { group, key, value } of getFeatures(identity)) {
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
  const groups = groupBy([...rows.keys()], index => rows[index]!.workIndex);
  return Object.values(groups).map(rowIndexes => ({
    rowIndexes,
    values: rowIndexes.map(() => 1),
  }));
}

function toSparseMatrix(columns: readonly Column[]): SparseMatrix {
  const entryCount = sum(columns.map(column => column.values.length));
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

/** The matrix has a column per feature, followed by a column per work. */
export function createDesignMatrix(rows: readonly TrainingRow[]) {
  const featureColumns = createFeatureColumns(rows);
  const workColumns = createWorkColumns(rows);
  return {
    matrix: toSparseMatrix([...featureColumns, ...workColumns]),
    features: featureColumns.map(({ group, key }) => ({ group, key })),
    workCount: workColumns.length,
  };
}
