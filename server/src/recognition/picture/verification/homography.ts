import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import type { Projection } from '../../sheet/quad';
import type { Point } from '../../types';

const UNKNOWN_COUNT = 8;
/**
 * Ridge penalties on a to h. Those on g and h pull the fit toward an affine
 * map, so that few or clustered points cannot imply an extreme perspective.
 */
const PENALTIES = [1e-6, 1e-6, 1e-9, 1e-6, 1e-6, 1e-9, 1e7, 1e7];

/** Adds one equation to the normal equations. Its last entry is the target. */
function addEquation(sums: Float64Array, equation: number[]): void {
  for (let row = 0; row < UNKNOWN_COUNT; row++) {
    for (let column = 0; column <= UNKNOWN_COUNT; column++) {
      sums[column * UNKNOWN_COUNT + row]! += equation[row]! * equation[column]!;
    }
  }
}

/**
 * The least-squares map from reference pixels to photo pixels, for three or
 * more pairs. Null when they are degenerate.
 */
export function fitHomography(
  pairs: { reference: Point; photo: Point }[],
): Projection | null {
  const sums = new Float64Array(UNKNOWN_COUNT * (UNKNOWN_COUNT + 1));
  for (const { reference, photo } of pairs) {
    const { x, y } = reference;
    addEquation(sums, [x, y, 1, 0, 0, 0, -x * photo.x, -y * photo.x, photo.x]);
    addEquation(sums, [0, 0, 0, x, y, 1, -x * photo.y, -y * photo.y, photo.y]);
  }
  const normalMatrix = Matrix.from1DArray(
    UNKNOWN_COUNT,
    UNKNOWN_COUNT,
    sums.subarray(0, -UNKNOWN_COUNT),
  );
  const decomposition = new CholeskyDecomposition(
    normalMatrix.add(Matrix.diag(PENALTIES)),
  );
  if (!decomposition.isPositiveDefinite()) return null;
  const solution = decomposition.solve(
    Matrix.columnVector(sums.subarray(-UNKNOWN_COUNT)),
  );
  const [a = 0, b = 0, c = 0, d = 0, e = 0, f = 0, g = 0, h = 0] =
    solution.to1DArray();
  return { a, b, c, d, e, f, g, h };
}
