import { FULL_TURN, getDirection } from '../angles';
import { samplePixel } from '../grayImage';
import type { Extremum } from './extrema';

export const CELLS_PER_SIDE = 4;
export const DIRECTION_COUNT = 8;
export const HISTOGRAM_LENGTH = CELLS_PER_SIDE ** 2 * DIRECTION_COUNT;

const CELL_WIDTH_IN_SIGMAS = 3.5;
const SAMPLES_PER_CELL = 4;
const SAMPLES_PER_SIDE = CELLS_PER_SIDE * SAMPLES_PER_CELL;
/** One more sample on each side gives the outer samples a gradient. */
const PATCH_SIDE = SAMPLES_PER_SIDE + 2;
/** One more cell on each side takes the weight that falls outside the grid. */
const PADDED_ROW_LENGTH = (CELLS_PER_SIDE + 2) * DIRECTION_COUNT;

// Reused between calls: allocating them would cost more than filling them.
const patch = new Float64Array(PATCH_SIDE ** 2);
const paddedCells = new Float64Array((CELLS_PER_SIDE + 2) * PADDED_ROW_LENGTH);
const histogram = new Float64Array(HISTOGRAM_LENGTH);

function samplePatch({ x, y, sigma, image }: Extremum, angle: number): void {
  const spacing = (CELL_WIDTH_IN_SIGMAS * sigma) / SAMPLES_PER_CELL;
  const cosine = Math.cos(angle) * spacing;
  const sine = Math.sin(angle) * spacing;
  const center = (PATCH_SIDE - 1) / 2;
  for (let row = 0; row < PATCH_SIDE; row++) {
    for (let column = 0; column < PATCH_SIDE; column++) {
      patch[row * PATCH_SIDE + column] = samplePixel(
        image,
        x + (column - center) * cosine - (row - center) * sine,
        y + (column - center) * sine + (row - center) * cosine,
      );
    }
  }
}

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

function accumulateGradients(): void {
  paddedCells.fill(0);
  for (let row = 1; row <= SAMPLES_PER_SIDE; row++) {
    const cellY = (row - 0.5) / SAMPLES_PER_CELL + 0.5;
    for (let column = 1; column <= SAMPLES_PER_SIDE; column++) {
      const cellX = (column - 0.5) / SAMPLES_PER_CELL + 0.5;
      const offset = row * PATCH_SIDE + column;
      const dx = patch[offset + 1]! - patch[offset - 1]!;
      const dy = patch[offset + PATCH_SIDE]! - patch[offset - PATCH_SIDE]!;
      const magnitude = Math.sqrt(dx * dx + dy * dy);
      const position = getDirection(dx, dy) * (DIRECTION_COUNT / FULL_TURN);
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
  samplePatch(extremum, angle);
  accumulateGradients();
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
