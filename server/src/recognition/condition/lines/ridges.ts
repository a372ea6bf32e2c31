import type { GrayImage } from '../../picture/grayImage';
import type { Point } from '../../types';
import { CELL_SIZE, getLocalMean } from '../planes';

/** Pixels this close to the outline are not examined. */
const BORDER_WIDTH = 6;
/** In gray levels. */
const NOISE_LEVEL = 3;
/** Cameras sharpen a step into a ridge of up to this share of its height. */
const OVERSHOOT_SHARE = 0.2;
/** A printed line may be this much stronger in the photo than in the reference. */
const PRINTED_LINE_GAIN = 2;
const DARK_LINE_WEIGHT = 0.8;
const TEXTURE_RADIUS = 8;
const TEXTURE_WEIGHT = 10;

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
  photo: GrayImage,
  expected: Float32Array,
  stride: number,
): GrayImage {
  const { data, width, height } = photo;
  const grid = { width: width / CELL_SIZE, height: height / CELL_SIZE };
  const cellSize = width / grid.width;
  const sums = new Float32Array(grid.width * grid.height);
  const weight = 2 / cellSize ** 2;
  for (let row = 2; row < height - 2; row++) {
    const firstCell = Math.floor(row / cellSize) * grid.width;
    for (let column = 2 + (row % 2); column < width - 2; column += 2) {
      const next = row * width + column + stride;
      const previous = next - 2 * stride;
      const change = data[next]! - data[previous]!;
      const unexplained = change - (expected[next]! - expected[previous]!);
      sums[firstCell + ((column / cellSize) | 0)]! +=
        weight * Math.abs(unexplained);
    }
  }
  return getLocalMean({ data: sums, ...grid }, 1);
}

/** The strongest printed ridge of the same `sign` within a pixel or two. */
function getPrintedRidge(
  expected: Float32Array,
  index: number,
  across: number,
  step: number,
  sign: number,
): number {
  let strongest = 0;
  for (let shift = -2; shift <= 2; shift++) {
    const center = index + shift * step;
    const value = expected[center]!;
    strongest = Math.max(
      strongest,
      Math.min(
        sign * (value - expected[center - across]!),
        sign * (value - expected[center + across]!),
      ),
    );
  }
  return strongest;
}

/**
 * Finds thin lines that `expectedDetail` lacks. Without it only light lines
 * count: broken paper shows white fibers, and most dark lines are printed.
 */
function measureRidges(
  photo: GrayImage,
  expectedDetail: GrayImage | null,
  orientation: Orientation,
): RidgeMap {
  const { data, width, height } = photo;
  const expected = expectedDetail?.data ?? new Float32Array(data.length);
  const darkLineWeight = expectedDetail ? DARK_LINE_WEIGHT : 0;
  const along = orientation.along.y * width + orientation.along.x;
  const across = orientation.across.y * width + orientation.across.x;
  const step = orientation.across.y === 0 ? 1 : width;
  const clutter = measureClutter(photo, expected, along);
  const cellSize = width / clutter.width;
  const ratios = new Float32Array(data.length);
  for (let row = BORDER_WIDTH; row < height - BORDER_WIDTH; row++) {
    const firstCell = Math.floor(row / cellSize) * clutter.width;
    for (let column = BORDER_WIDTH; column < width - BORDER_WIDTH; column++) {
      const index = row * width + column;
      const rise = data[index]! - data[index - across]!;
      const fall = data[index]! - data[index + across]!;
      const ridge =
        Math.abs(rise + fall) / 2 -
        (0.5 + OVERSHOOT_SHARE) * Math.abs(rise - fall);
      if (ridge < NOISE_LEVEL) continue;
      const sign = rise > 0 ? 1 : -1;
      const unexplained =
        ridge -
        PRINTED_LINE_GAIN *
          getPrintedRidge(expected, index, across, step, sign);
      if (unexplained <= 0) continue;
      ratios[index] =
        ((sign > 0 ? 1 : darkLineWeight) * unexplained) /
        (NOISE_LEVEL +
          clutter.data[firstCell + Math.floor(column / cellSize)]!);
    }
  }
  return { data: ratios, width, height, along: orientation.along };
}

/** Lettering and hatching have ridges in both directions. Damage has one. */
function suppressTexture(ridges: RidgeMap, perpendicular: RidgeMap): RidgeMap {
  const { data } = getLocalMean(perpendicular, TEXTURE_RADIUS);
  for (let index = 0; index < data.length; index++) {
    data[index] = ridges.data[index]! / (1 + TEXTURE_WEIGHT * data[index]!);
  }
  return { ...ridges, data };
}

/** One map per orientation: horizontal, vertical and the two diagonals. */
export function buildRidgeMaps(
  photo: GrayImage,
  expectedDetail: GrayImage | null,
): RidgeMap[] {
  const maps = ORIENTATIONS.map(orientation =>
    measureRidges(photo, expectedDetail, orientation),
  );
  return expectedDetail
    ? maps
    : maps.map((ridges, index) => suppressTexture(ridges, maps[index ^ 1]!));
}
