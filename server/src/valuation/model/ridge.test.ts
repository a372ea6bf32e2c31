import { Matrix, solve } from 'ml-matrix';
import { solveRidge } from './ridge';

test('equals the direct solution of the normal equations', () => {
  const design = new Matrix([
    [1, 0, 2],
    [0, 3, 0],
    [1, 1, 0],
    [0, 0, 5],
  ]);
  const targets = [1, -2, 0.5, 9];
  const precisions = [1, 4, 2, 0];
  const penalties = [0.5, 1, 2];
  const weighted = design.transpose().mmul(Matrix.diag(precisions));
  const expected = solve(
    weighted.mmul(design).add(Matrix.diag(penalties)),
    weighted.mmul(Matrix.columnVector(targets)),
  );

  const weights = solveRidge({
    matrix: {
      rowIndexes: Int32Array.of(0, 0, 1, 2, 2, 3),
      columnIndexes: Int32Array.of(0, 2, 1, 0, 1, 2),
      values: Float64Array.of(1, 2, 3, 1, 1, 5),
    },
    targets: new Float64Array(targets),
    precisions: new Float64Array(precisions),
    penalties: new Float64Array(penalties),
  });

  expect([...weights]).toEqual(
    expected.to1DArray().map(weight => expect.closeTo(weight, 4)),
  );
});
