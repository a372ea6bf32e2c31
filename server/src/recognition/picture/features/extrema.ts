import { interpolatePeak } from '../../statistics';
import type { GrayImage } from '../grayImage';
import { getLevelSigma, LEVELS_PER_OCTAVE, type Octave } from './scaleSpace';
import { ScratchMemory } from './scratchMemory';

/** In gray levels. Low, so that dim photos still give features. */
const MIN_CONTRAST = 0.6;
const MAX_CURVATURE_RATIO = 16;
const BORDER_WIDTH = 3;

const scratch = new ScratchMemory();

/** A blob. Position and sigma are in pixels of `image`. */
export interface Extremum {
  x: number;
  y: number;
  sigma: number;
  contrast: number;
  image: GrayImage;
  pixelSize: number;
}

/** A difference of Gaussians with its neighbors in scale. */
interface Layer {
  finer: Float32Array;
  current: Float32Array;
  coarser: Float32Array;
  level: number;
  image: GrayImage;
  pixelSize: number;
}

function subtractPixels(minuend: Float32Array, subtrahend: Float32Array) {
  const difference = scratch.allocate(minuend.length);
  for (let offset = 0; offset < difference.length; offset++) {
    difference[offset] = minuend[offset]! - subtrahend[offset]!;
  }
  return difference;
}

/** True when no sample of the 3 x 3 block at `offset` lies beyond `value`. */
function isBlockExtremum(
  data: Float32Array,
  offset: number,
  width: number,
  value: number,
): boolean {
  // Multiplying by `value` covers minima and maxima with one comparison.
  const limit = value * value;
  for (let center = offset - width; center <= offset + width; center += width) {
    if (
      data[center]! * value > limit ||
      data[center - 1]! * value > limit ||
      data[center + 1]! * value > limit
    ) {
      return false;
    }
  }
  return true;
}

/** Interpolates position and scale. Returns null for a point along an edge. */
function refineExtremum(
  layer: Layer,
  column: number,
  row: number,
): Extremum | null {
  const { finer, current, coarser, level, image, pixelSize } = layer;
  const offset = row * image.width + column;
  const above = offset - image.width;
  const below = offset + image.width;
  const value = current[offset]!;
  const dxx = current[offset + 1]! + current[offset - 1]! - 2 * value;
  const dyy = current[below]! + current[above]! - 2 * value;
  const dxy =
    (current[below + 1]! -
      current[below - 1]! -
      current[above + 1]! +
      current[above - 1]!) /
    4;
  const determinant = dxx * dyy - dxy * dxy;
  const isEdge =
    (dxx + dyy) ** 2 * MAX_CURVATURE_RATIO >=
    (MAX_CURVATURE_RATIO + 1) ** 2 * determinant;
  if (isEdge) return null;

  const dx = (current[offset + 1]! - current[offset - 1]!) / 2;
  const dy = (current[below]! - current[above]!) / 2;
  const levelShift = interpolatePeak(finer[offset]!, value, coarser[offset]!);
  return {
    x: column + (dxy * dy - dyy * dx) / determinant,
    y: row + (dxy * dx - dxx * dy) / determinant,
    sigma: getLevelSigma(level + levelShift),
    contrast: Math.abs(value),
    image,
    pixelSize,
  };
}

function findLayerExtrema(layer: Layer): Extremum[] {
  const { finer, current, coarser } = layer;
  const { width, height } = layer.image;
  const extrema: Extremum[] = [];
  for (let row = BORDER_WIDTH; row < height - BORDER_WIDTH; row++) {
    for (let column = BORDER_WIDTH; column < width - BORDER_WIDTH; column++) {
      const offset = row * width + column;
      const value = current[offset]!;
      const isExtremum =
        Math.abs(value) >= MIN_CONTRAST &&
        (value - current[offset - 1]!) * (value - current[offset + 1]!) > 0 &&
        isBlockExtremum(current, offset, width, value) &&
        isBlockExtremum(finer, offset, width, value) &&
        isBlockExtremum(coarser, offset, width, value);
      const extremum = isExtremum && refineExtremum(layer, column, row);
      if (extremum) extrema.push(extremum);
    }
  }
  return extrema;
}

export function findExtrema({ levels, pixelSize }: Octave): Extremum[] {
  scratch.reset();
  const differences = levels
    .slice(1)
    .map((image, level) => subtractPixels(image.data, levels[level]!.data));
  return Array.from(
    { length: LEVELS_PER_OCTAVE },
    (_, index) => index + 1,
  ).flatMap(level =>
    findLayerExtrema({
      finer: differences[level - 1]!,
      current: differences[level]!,
      coarser: differences[level + 1]!,
      level,
      image: levels[level]!,
      pixelSize,
    }),
  );
}
