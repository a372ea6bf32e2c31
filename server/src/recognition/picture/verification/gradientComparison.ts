import { getMedian } from '../../statistics';
import type { GrayImage } from '../grayImage';

const GRID_SIDE = 6;
/** In gray levels across two pixels. A weaker gradient is a flat area. */
const MIN_GRADIENT = 4;
/** Leaves out the outline of the artwork, which any two posters share. */
const OUTLINE_WIDTH = 4;
const MIN_PIXELS_PER_CELL = 20;
/** In pixels. Curled or folded paper does not follow one homography exactly. */
const CELL_SHIFTS = [-1, 0, 1];

/** A pixel of the reference with its gradient as a unit vector. */
interface EdgePixel {
  offset: number;
  normalX: number;
  normalY: number;
}

function listVisibleEdgePixels(
  expected: GrayImage,
  actual: GrayImage,
): EdgePixel[] {
  const { data, width, height } = expected;
  const pixels: EdgePixel[] = [];
  for (let row = 1; row < height - 1; row++) {
    for (let column = 1; column < width - 1; column++) {
      const offset = row * width + column;
      const dx = data[offset + 1]! - data[offset - 1]!;
      const dy = data[offset + width]! - data[offset - width]!;
      const magnitude = Math.sqrt(dx * dx + dy * dy);
      if (magnitude >= MIN_GRADIENT && !Number.isNaN(actual.data[offset])) {
        pixels.push({
          offset,
          normalX: dx / magnitude,
          normalY: dy / magnitude,
        });
      }
    }
  }
  return pixels;
}

/** Each coordinate's cell in a grid that spans them all, or null on the outline. */
function assignCells(coordinates: number[]): (number | null)[] {
  const start =
    coordinates.reduce((min, value) => Math.min(min, value), Infinity) +
    OUTLINE_WIDTH;
  const end =
    coordinates.reduce((max, value) => Math.max(max, value), 0) +
    1 -
    OUTLINE_WIDTH;
  return coordinates.map(coordinate =>
    coordinate >= start && coordinate < end
      ? Math.floor(((coordinate - start) * GRID_SIDE) / (end - start))
      : null,
  );
}

function groupByCell(pixels: EdgePixel[], width: number): EdgePixel[][] {
  const columns = assignCells(pixels.map(({ offset }) => offset % width));
  const rows = assignCells(
    pixels.map(({ offset }) => Math.floor(offset / width)),
  );
  const cells = Array.from({ length: GRID_SIDE ** 2 }, (): EdgePixel[] => []);
  pixels.forEach((pixel, index) => {
    const column = columns[index] ?? null;
    const row = rows[index] ?? null;
    if (column !== null && row !== null)
      cells[row * GRID_SIDE + column]!.push(pixel);
  });
  return cells;
}

function getMeanCosine(
  cell: EdgePixel[],
  { data, width }: GrayImage,
  shift: number,
): number {
  let sum = 0;
  for (const { offset, normalX, normalY } of cell) {
    const center = offset + shift;
    const dx = data[center + 1]! - data[center - 1]!;
    const dy = data[center + width]! - data[center - width]!;
    // NaN, for a flat pixel or one outside the photo, counts as 0.
    sum += (dx * normalX + dy * normalY) / Math.sqrt(dx * dx + dy * dy) || 0;
  }
  return sum / cell.length;
}

/**
 * For each grid cell where `expected` has visible edges, the mean cosine of the
 * angle between the two images' gradients. `actual` is NaN where not visible.
 */
export function getCellSimilarities(
  expected: GrayImage,
  actual: GrayImage,
): number[] {
  const { width } = expected;
  const shifts = CELL_SHIFTS.flatMap(y => CELL_SHIFTS.map(x => y * width + x));
  return groupByCell(listVisibleEdgePixels(expected, actual), width)
    .filter(cell => cell.length >= MIN_PIXELS_PER_CELL)
    .map(cell =>
      Math.max(...shifts.map(shift => getMeanCosine(cell, actual, shift))),
    );
}

function getGradientMagnitude(
  { data, width }: GrayImage,
  offset: number,
): number {
  const dx = data[offset + 1]! - data[offset - 1]!;
  const dy = data[offset + width]! - data[offset - width]!;
  return Math.sqrt(dx * dx + dy * dy);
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
  for (
    let offset = expected.width;
    offset < expected.data.length - expected.width;
    offset++
  ) {
    const magnitude = getGradientMagnitude(actual, offset);
    if (Number.isNaN(magnitude)) continue;
    const isEdge = getGradientMagnitude(expected, offset) >= MIN_GRADIENT;
    (isEdge ? onEdges : onFlatAreas).push(magnitude);
  }
  return getMedian(onFlatAreas) / getMedian(onEdges) || 0;
}
