import type { Region } from 'sharp';
import { getMedian } from '../../statistics';
import type { GrayImage } from '../grayImage';

/** In gray levels across two pixels. A weaker gradient is a flat area. */
export const MIN_GRADIENT = 4;
/** Leaves out the outline of the artwork, which any two posters share. */
const OUTLINE_WIDTH = 4;
const CLUTTER_SAMPLE_STRIDE = 5;

function getGradientMagnitude(
  { data, width }: GrayImage,
  offset: number,
): number {
  const dx = data[offset + 1]! - data[offset - 1]!;
  const dy = data[offset + width]! - data[offset - width]!;
  return Math.sqrt(dx * dx + dy * dy);
}

/** Spans the edges of `expected` where `actual` is not NaN. It may be empty. */
export function findArtworkRegion(
  expected: GrayImage,
  actual: GrayImage,
): Region {
  const { width, height } = expected;
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let row = 1; row < height - 1; row++) {
    for (let column = 1; column < width - 1; column++) {
      const offset = row * width + column;
      if (
        Number.isNaN(actual.data[offset]) ||
        getGradientMagnitude(expected, offset) < MIN_GRADIENT
      )
        continue;
      left = Math.min(left, column);
      right = Math.max(right, column + 1);
      top = Math.min(top, row);
      bottom = row + 1;
    }
  }
  return {
    left: left + OUTLINE_WIDTH,
    top: top + OUTLINE_WIDTH,
    width: Math.max(0, right - left - 2 * OUTLINE_WIDTH),
    height: Math.max(0, bottom - top - 2 * OUTLINE_WIDTH),
  };
}

/**
 * The typical gradient of `actual` where `expected` is flat, divided by that
 * where it has edges. Near 1, the edges of `actual` line up only by chance.
 */
export function getClutterRatio(
  expected: GrayImage,
  actual: GrayImage,
): number {
  const onFlatAreas: number[] = [];
  const onEdges: number[] = [];
  const end = expected.data.length - expected.width;
  for (
    let offset = expected.width;
    offset < end;
    offset += CLUTTER_SAMPLE_STRIDE
  ) {
    const magnitude = getGradientMagnitude(actual, offset);
    if (Number.isNaN(magnitude)) continue;
    const isEdge = getGradientMagnitude(expected, offset) >= MIN_GRADIENT;
    (isEdge ? onEdges : onFlatAreas).push(magnitude);
  }
  return getMedian(onFlatAreas) / getMedian(onEdges) || 0;
}
