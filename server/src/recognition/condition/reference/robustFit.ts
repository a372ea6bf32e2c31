import { Matrix, solve } from 'ml-matrix';
import type { GrayImage } from '../../picture/grayImage';
import { getMedian } from '../../statistics';

const SAMPLE_COUNT = 700;
const ROUND_COUNT = 3;
const RIDGE_PENALTY = 0.01;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

function combinePlanes(terms: GrayImage[], coefficients: number[]): GrayImage {
  const { width, height } = terms[0]!;
  const data = new Float32Array(width * height);
  for (const [termIndex, { data: values }] of terms.entries()) {
    const coefficient = coefficients[termIndex]!;
    for (let index = 0; index < data.length; index++)
      data[index]! += coefficient * values[index]!;
  }
  return { data, width, height };
}

/** A low-discrepancy subset, which cannot fall into step with the rows. */
function samplePlane({ data }: GrayImage): GrayImage {
  const samples = new Float32Array(SAMPLE_COUNT);
  for (let index = 0; index < SAMPLE_COUNT; index++) {
    samples[index] =
      data[Math.floor(index * GOLDEN_RATIO * data.length) % data.length]!;
  }
  return { data: samples, width: SAMPLE_COUNT, height: 1 };
}

function sumProducts(
  first: GrayImage,
  second: GrayImage,
  weights: Float32Array,
): number {
  let sum = 0;
  for (let index = 0; index < weights.length; index++) {
    sum += weights[index]! * first.data[index]! * second.data[index]!;
  }
  return sum;
}

function solveWeighted(
  terms: GrayImage[],
  target: GrayImage,
  weights: Float32Array,
): number[] {
  const normalMatrix = new Matrix(
    terms.map(row => terms.map(column => sumProducts(row, column, weights))),
  );
  return solve(
    normalMatrix.add(Matrix.eye(terms.length).mul(RIDGE_PENALTY)),
    Matrix.columnVector(terms.map(term => sumProducts(term, target, weights))),
  ).to1DArray();
}

/**
 * The linear combination of `terms`, whose values are of the order of 1, that
 * is closest to `target`. Cauchy weights keep damage and glare out of the fit.
 */
export function fitPlane(terms: GrayImage[], target: GrayImage): GrayImage {
  const termSamples = terms.map(samplePlane);
  const targetSamples = samplePlane(target);
  let coefficients = solveWeighted(
    termSamples,
    targetSamples,
    new Float32Array(SAMPLE_COUNT).fill(1),
  );
  for (let round = 1; round < ROUND_COUNT; round++) {
    const errors = combinePlanes(termSamples, coefficients).data.map(
      (value, index) => Math.abs(value - targetSamples.data[index]!),
    );
    const scale = 2 * getMedian(errors) + 1e-6;
    const weights = errors.map(error => 1 / (1 + (error / scale) ** 2));
    coefficients = solveWeighted(termSamples, targetSamples, weights);
  }
  return combinePlanes(terms, coefficients);
}
