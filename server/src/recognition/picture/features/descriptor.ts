import {
  CELLS_PER_SIDE,
  DIRECTION_COUNT,
  HISTOGRAM_LENGTH,
} from './gradientHistogram';

/*
 * A descriptor is 96 signs of the gradient histogram's spectrum: a cosine
 * transform across the cells and a Fourier transform around the directions.
 * These 96 of the 128 coefficients change sign when the patch is mirrored or
 * its contrast is inverted. Each bit is therefore set for about half of all
 * patches, and no threshold or vocabulary has to be trained.
 */
export const DESCRIPTOR_BITS = 96;
export const DESCRIPTOR_WORDS = DESCRIPTOR_BITS / 32;

function createBasis(
  size: number,
  getValue: (term: number, sample: number) => number,
) {
  return Float64Array.from({ length: size * size }, (_, index) =>
    getValue(Math.floor(index / size), index % size),
  );
}

const CELL_BASIS = createBasis(CELLS_PER_SIDE, (term, cell) =>
  Math.cos((Math.PI * term * (cell + 0.5)) / CELLS_PER_SIDE),
);

/** The terms are 1, cos θ, sin θ, cos 2θ, sin 2θ, cos 3θ, sin 3θ and cos 4θ. */
const DIRECTION_BASIS = createBasis(DIRECTION_COUNT, (term, direction) => {
  const phase =
    (2 * Math.PI * Math.ceil(term / 2) * direction) / DIRECTION_COUNT;
  return isSineTerm(term) ? Math.sin(phase) : Math.cos(phase);
});

function isSineTerm(directionTerm: number): boolean {
  return directionTerm > 0 && directionTerm % 2 === 0;
}

function describeCoefficient(offset: number) {
  const directionTerm = offset % DIRECTION_COUNT;
  const cell = Math.floor(offset / DIRECTION_COUNT);
  const xTerm = cell % CELLS_PER_SIDE;
  const yTerm = Math.floor(cell / CELLS_PER_SIDE);
  const flipsWhenMirrored = (yTerm % 2 === 1) !== isSineTerm(directionTerm);
  const flipsWhenInverted = (xTerm + yTerm) % 2 === 1;
  return {
    offset,
    flipsWhenMirrored,
    isBalanced: flipsWhenMirrored || flipsWhenInverted,
    frequency: Math.hypot(xTerm, yTerm, Math.ceil(directionTerm / 2)),
  };
}

/** Lowest frequency first: those signs are the most stable across views. */
const BITS = Array.from({ length: HISTOGRAM_LENGTH }, (_, offset) =>
  describeCoefficient(offset),
)
  .filter(({ isBalanced }) => isBalanced)
  .sort((first, second) => first.frequency - second.frequency);
const BIT_OFFSETS = BITS.map(({ offset }) => offset);

const partialSpectrum = new Float64Array(HISTOGRAM_LENGTH);
const spectrum = new Float64Array(HISTOGRAM_LENGTH);

/**
 * Transforms the last axis of `input` and makes it the first axis of `output`,
 * so that three calls restore the order of the axes.
 */
function transformLastAxis(
  input: Float64Array,
  basis: Float64Array,
  output: Float64Array,
): void {
  const size = Math.sqrt(basis.length) | 0;
  const lineCount = (input.length / size) | 0;
  for (let term = 0; term < size; term++) {
    for (let line = 0; line < lineCount; line++) {
      let sum = 0;
      for (let sample = 0; sample < size; sample++) {
        sum += basis[term * size + sample]! * input[line * size + sample]!;
      }
      output[term * lineCount + line] = sum;
    }
  }
}

/** Writes the DESCRIPTOR_BITS coefficients whose signs are the descriptor. */
export function writeCoefficients(
  histogram: Float64Array,
  output: Float32Array,
): void {
  transformLastAxis(histogram, DIRECTION_BASIS, spectrum);
  transformLastAxis(spectrum, CELL_BASIS, partialSpectrum);
  transformLastAxis(partialSpectrum, CELL_BASIS, spectrum);
  for (let bit = 0; bit < DESCRIPTOR_BITS; bit++) {
    output[bit] = spectrum[BIT_OFFSETS[bit]!]!;
  }
}

/** The coefficients of the same features in the image's mirror image. */
export function mirrorCoefficients(coefficients: Float32Array): Float32Array {
  return coefficients.map((value, index) =>
    BITS[index % BITS.length]!.flipsWhenMirrored ? -value : value,
  );
}

/** Packs 32 signs into each word, from the most significant bit down. */
export function packSigns(coefficients: Float32Array): Int32Array {
  const words = new Int32Array(coefficients.length / 32);
  for (let bit = 0; bit < coefficients.length; bit++) {
    words[bit >> 5] = (words[bit >> 5]! << 1) | Number(coefficients[bit]! > 0);
  }
  return words;
}
