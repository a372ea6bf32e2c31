/** A matrix as parallel lists of its non-zero entries. */
export interface SparseMatrix {
  rowIndexes: Int32Array;
  columnIndexes: Int32Array;
  values: Float64Array;
}

interface RidgeProblem {
  matrix: SparseMatrix;
  targets: Float64Array;
  /** Each target's inverse variance. A row with 0 is ignored. */
  precisions: Float64Array;
  /** Each weight's inverse prior variance. */
  penalties: Float64Array;
}

const MAX_ITERATION_COUNT = 100;
const RELATIVE_TOLERANCE = 1e-6;

// These helpers use index loops because TypedArray.map is far slower.

function getDotProduct(first: Float64Array, second: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) {
    sum += first[index]! * second[index]!;
  }
  return sum;
}

function multiplyElements(
  first: Float64Array,
  second: Float64Array,
): Float64Array {
  const product = first.slice();
  for (let index = 0; index < first.length; index += 1) {
    product[index]! *= second[index]!;
  }
  return product;
}

/** Adds `scale * step` to `target` in place. */
function addScaled(
  target: Float64Array,
  step: Float64Array,
  scale: number,
): void {
  for (let index = 0; index < target.length; index += 1) {
    target[index]! += scale * step[index]!;
  }
}

function multiplyMatrix(
  { rowIndexes, columnIndexes, values }: SparseMatrix,
  vector: Float64Array,
  rowCount: number,
): Float64Array {
  const product = new Float64Array(rowCount);
  for (let entry = 0; entry < values.length; entry += 1) {
    product[rowIndexes[entry]!]! +=
      values[entry]! * vector[columnIndexes[entry]!]!;
  }
  return product;
}

/** The system (XᵀPX + Λ) w = XᵀPy, without forming its matrix. */
function createNormalEquations({
  matrix,
  targets,
  precisions,
  penalties,
}: RidgeProblem) {
  const multiplyTransposed = (vector: Float64Array, values = matrix.values) =>
    multiplyMatrix(
      {
        rowIndexes: matrix.columnIndexes,
        columnIndexes: matrix.rowIndexes,
        values,
      },
      vector,
      penalties.length,
    );
  const diagonal = multiplyTransposed(
    precisions,
    multiplyElements(matrix.values, matrix.values),
  );
  addScaled(diagonal, penalties, 1);
  return {
    rightSide: multiplyTransposed(multiplyElements(targets, precisions)),
    inverseDiagonal: diagonal.map(value => 1 / value),
    applyMatrix(vector: Float64Array): Float64Array {
      const predictions = multiplyMatrix(matrix, vector, targets.length);
      const product = multiplyTransposed(
        multiplyElements(predictions, precisions),
      );
      addScaled(product, multiplyElements(penalties, vector), 1);
      return product;
    },
  };
}

/**
 * Solves weighted ridge regression by conjugate gradients with a diagonal
 * preconditioner, in time linear in the number of entries.
 */
export function solveRidge(problem: RidgeProblem): Float64Array {
  const {
    rightSide: residual,
    inverseDiagonal,
    applyMatrix,
  } = createNormalEquations(problem);
  const weights = new Float64Array(residual.length);
  let direction = multiplyElements(residual, inverseDiagonal);
  let error = getDotProduct(residual, direction);
  const tolerance = error * RELATIVE_TOLERANCE;
  for (
    let count = 0;
    count < MAX_ITERATION_COUNT && error > tolerance;
    count += 1
  ) {
    const product = applyMatrix(direction);
    const stepSize = error / getDotProduct(direction, product);
    addScaled(weights, direction, stepSize);
    addScaled(residual, product, -stepSize);
    const nextDirection = multiplyElements(residual, inverseDiagonal);
    const nextError = getDotProduct(residual, nextDirection);
    addScaled(nextDirection, direction, nextError / error);
    direction = nextDirection;
    error = nextError;
  }
  return weights;
}
