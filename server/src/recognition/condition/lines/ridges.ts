import type { GrayImage } from '../../picture/grayImage';
import type { Point } from '../../types';
import { CELL_SIZE, getLocalMean } from '../planes';
import { suppressTexture } from './texture';

/** Pixels this close to the outline are not examined. */
const BORDER_WIDTH = 6;
/** In gray levels. */
const NOISE_LEVEL = 3;
/** Cameras sharpen a step into a ridge of up to this share of its height. */
const OVERSHOOT_SHARE = 0.2;
/** A printed line may be this much stronger in the photo than in the reference. */
const PRINTED_LINE_GAIN = 2;
/** In pixels. Covers the error that remains after alignment. */
const PRINTED_LINE_SHIFTS = [0, -1, 1, -2, 2];
const DARK_LINE_WEIGHT = 0.8;

interface Orientation {
  along: Point;
  /** From the middle of a line to the background beside it. */
  across: Point;
}

/** For each pixel, the signal-to-clutter ratio of a line that runs `along`. */
export interface RidgeMap extends GrayImage {
  along: Point;
}

/** Horizontal, vertical and the diagonals: perpendicular ones are adjacent. */
const ORIENTATIONS: Orientation[] = [
  { along: { x: 1, y: 0 }, across: { x: 0, y: 3 } },
  { along: { x: 0, y: 1 }, across: { x: 3, y: 0 } },
  { along: { x: 1, y: 1 }, across: { x: -2, y: 2 } },
  { along: { x: -1, y: 1 }, across: { x: 2, y: 2 } },
];

/**
 * For each cell, how much the unexplained detail varies along `stride`. Text
 * and texture raise it, and a line in that direction does not.
 */
function measureClutter(
  { data, width, height }: GrayImage,
  expected: Float32Array | null,
  stride: number,
): GrayImage {
  const cellsPerPixel = 1 / CELL_SIZE;
  const grid = { width: width / CELL_SIZE, height: height / CELL_SIZE };
  const sums = new Float32Array(grid.width * grid.height);
  // Every other pixel is sampled, in a checkerboard pattern.
  const weight = 2 * cellsPerPixel ** 2;
  for (let row = 2; row < height - 2; row++) {
    const firstCell = Math.floor(row * cellsPerPixel) * grid.width;
    for (let column = 2 + (row % 2); column < width - 2; column += 2) {
      const next = row * width + column + stride;
      const previous = next - 2 * stride;
      const printedChange = expected
        ? expected[next]! - expected[previous]!
        : 0;
      sums[firstCell + ((column * cellsPerPixel) | 0)]! +=
        weight * Math.abs(data[next]! - data[previous]! - printedChange);
    }
  }
  return getLocalMean({ data: sums, ...grid }, 1);
}

/** `ridge` is signed. Returns what no printed ridge within two `step`s explains. */
function subtractPrintedRidge(
  ridge: number,
  expected: Float32Array,
  index: number,
  across: number,
  step: number,
): number {
  const sign = Math.sign(ridge);
  let unexplained = sign * ridge;
  for (
    let attempt = 0;
    attempt < PRINTED_LINE_SHIFTS.length && unexplained > 0;
    attempt++
  ) {
    const center = index + PRINTED_LINE_SHIFTS[attempt]! * step;
    const value = expected[center]!;
    const printed = Math.min(
      sign * (value - expected[center - across]!),
      sign * (value - expected[center + across]!),
    );
    unexplained = Math.min(
      unexplained,
      sign * ridge - PRINTED_LINE_GAIN * printed,
    );
  }
  return sign > 0 ? unexplained : DARK_LINE_WEIGHT * unexplained;
}

/**
 * Finds thin lines that `expected` lacks. Without it only light lines count:
 * broken paper shows white fibers, and most dark lines are printed.
 */
function measureRidges(
  photo: GrayImage,
  expected: Float32Array | null,
  orientation: Orientation,
): RidgeMap {
  const { data, width, height } = photo;
  const along = orientation.along.y * width + orientation.along.x;
  const across = orientation.across.y * width + orientation.across.x;
  const step = orientation.across.y === 0 ? 1 : width;
  const clutter = measureClutter(photo, expected, along);
  const cellsPerPixel = 1 / CELL_SIZE;
  const ratios = new Float32Array(data.length);
  for (let row = BORDER_WIDTH; row < height - BORDER_WIDTH; row++) {
    const firstCell = Math.floor(row * cellsPerPixel) * clutter.width;
    for (let column = BORDER_WIDTH; column < width - BORDER_WIDTH; column++) {
      const index = row * width + column;
      const rise = data[index]! - data[index - across]!;
      const fall = data[index]! - data[index + across]!;
      const strength =
        Math.abs(rise + fall) / 2 -
        (0.5 + OVERSHOOT_SHARE) * Math.abs(rise - fall);
      if (strength < NOISE_LEVEL) continue;
      const ridge = rise > 0 ? strength : -strength;
      const signal = expected
        ? subtractPrintedRidge(ridge, expected, index, across, step)
        : ridge;
      if (signal <= 0) continue;
      ratios[index] =
        signal /
        (NOISE_LEVEL +
          clutter.data[firstCell + ((column * cellsPerPixel) | 0)]!);
    }
  }
  return { data: ratios, width, height, along: orientation.along };
}

/** One map per orientation: horizontal, vertical and the two diagonals. */
export function buildRidgeMaps(
  photo: GrayImage,
  expectedDetail: GrayImage | null,
): RidgeMap[] {
  const maps = ORIENTATIONS.map(orientation =>
    measureRidges(photo, expectedDetail?.data ?? null, orientation),
  );
  if (!expectedDetail) suppressTexture(maps);
  return maps;
}
