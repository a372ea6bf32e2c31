import type { PolarGradients } from '../angles';
import type { Extremum } from './extrema';
import { createGradientSampler } from './gradientSampler';

export const CELLS_PER_SIDE = 4;
export const DIRECTION_COUNT = 8;
export const HISTOGRAM_LENGTH = CELLS_PER_SIDE ** 2 * DIRECTION_COUNT;

const CELL_WIDTH_IN_SIGMAS = 3.2;
const SAMPLES_PER_CELL = 4;
const SAMPLES_PER_SIDE = CELLS_PER_SIDE * SAMPLES_PER_CELL;
/** One more cell on each side takes the weight that falls outside the grid. */
const PADDED_ROW_LENGTH = (CELLS_PER_SIDE + 2) * DIRECTION_COUNT;

const sampleGradients = createGradientSampler(
  SAMPLES_PER_SIDE,
  CELL_WIDTH_IN_SIGMAS / SAMPLES_PER_CELL,
);

// Reused between calls: allocating them would cost more than filling them.
const paddedCells = new Float64Array((CELLS_PER_SIDE + 2) * PADDED_ROW_LENGTH);
const histogram = new Float64Array(HISTOGRAM_LENGTH);

/** Splits `weight` between the four cells around (cellX, cellY). */
function addToCells(
  cellX: number,
  cellY: number,
  direction: number,
  weight: number,
): void {
  const column = cellX | 0;
  const row = cellY | 0;
  const upper =
    row * PADDED_ROW_LENGTH +
    column * DIRECTION_COUNT +
    (direction % DIRECTION_COUNT);
  const lower = upper + PADDED_ROW_LENGTH;
  const rightShare = cellX - column;
  const lowerWeight = weight * (cellY - row);
  const upperWeight = weight - lowerWeight;
  paddedCells[upper]! += upperWeight * (1 - rightShare);
  paddedCells[upper + DIRECTION_COUNT]! += upperWeight * rightShare;
  paddedCells[lower]! += lowerWeight * (1 - rightShare);
  paddedCells[lower + DIRECTION_COUNT]! += lowerWeight * rightShare;
}

function accumulateGradients({ magnitudes, directions }: PolarGradients): void {
  paddedCells.fill(0);
  for (let row = 0; row < SAMPLES_PER_SIDE; row++) {
    const cellY = (row + 0.5) / SAMPLES_PER_CELL + 0.5;
    for (let column = 0; column < SAMPLES_PER_SIDE; column++) {
      const cellX = (column + 0.5) / SAMPLES_PER_CELL + 0.5;
      const sample = row * SAMPLES_PER_SIDE + column;
      const magnitude = magnitudes[sample]!;
      const position = directions[sample]! * DIRECTION_COUNT;
      const direction = position | 0;
      const nextWeight = magnitude * (position - direction);
      addToCells(cellX, cellY, direction, magnitude - nextWeight);
      addToCells(cellX, cellY, direction + 1, nextWeight);
    }
  }
}

/**
 * The RootSIFT histogram, indexed by cell row, cell column and direction. It is
 * not normalized, since only signs are taken from it. The next call overwrites
 * the returned array.
 */
export function computeGradientHistogram(
  extremum: Extremum,
  angle: number,
): Float64Array {
  accumulateGradients(sampleGradients(extremum, angle));
  const rowLength = CELLS_PER_SIDE * DIRECTION_COUNT;
  for (let row = 0; row < CELLS_PER_SIDE; row++) {
    const start = (row + 1) * PADDED_ROW_LENGTH + DIRECTION_COUNT;
    for (let index = 0; index < rowLength; index++) {
      histogram[row * rowLength + index] = Math.sqrt(
        paddedCells[start + index]!,
      );
    }
  }
  return histogram;
}
