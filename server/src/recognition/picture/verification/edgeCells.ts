import type { Region } from 'sharp';
import type { Size } from '../../sheet/quad';
import type { GrayImage } from '../grayImage';

/** A stronger gradient weighs no more, so one edge cannot decide a cell. */
const MAX_WEIGHT = 32;
const MIN_PIXELS_PER_CELL = 20;

interface EdgePixels {
  offsets: Int32Array;
  /** Each pixel's gradient direction, scaled by its weight. */
  normalsX: Float32Array;
  normalsY: Float32Array;
}

/** The edge pixels of a reference within one cell of a grid. */
export interface EdgeCell extends EdgePixels {
  /** Its position in the grid, row by row. */
  index: number;
  totalWeight: number;
}

export interface CellGrid extends Size {
  /** The pixels that the grid spans. */
  region: Region;
  /** In gray levels across two pixels. A weaker gradient is a flat area. */
  minGradient: number;
  /** From this similarity on, a cell shows the same edges in both images. */
  minSimilarity: number;
}

/** Appends to `pixels`, which all cells of the grid share. */
function collectEdges(
  expected: GrayImage,
  actual: GrayImage,
  grid: CellGrid,
  index: number,
  pixels: EdgePixels & { count: number },
): EdgeCell {
  const { data, width } = expected;
  const { region, minGradient } = grid;
  const cellWidth = region.width / grid.width;
  const cellHeight = region.height / grid.height;
  const left = region.left + (index % grid.width) * cellWidth;
  const top = region.top + Math.floor(index / grid.width) * cellHeight;
  const { offsets, normalsX, normalsY } = pixels;
  const start = pixels.count;
  let end = start;
  let totalWeight = 0;
  for (let row = Math.ceil(top); row < top + cellHeight; row++) {
    for (let column = Math.ceil(left); column < left + cellWidth; column++) {
      const offset = (row * width + column) | 0;
      const dx = data[offset + 1]! - data[offset - 1]!;
      const dy = data[offset + width]! - data[offset - width]!;
      const magnitude = Math.sqrt(dx * dx + dy * dy);
      if (magnitude >= minGradient && !Number.isNaN(actual.data[offset])) {
        const weight = magnitude < MAX_WEIGHT ? magnitude : MAX_WEIGHT;
        offsets[end] = offset;
        normalsX[end] = (weight / magnitude) * dx;
        normalsY[end] = (weight / magnitude) * dy;
        totalWeight += weight;
        end++;
      }
    }
  }
  pixels.count = end;
  return {
    index,
    offsets: offsets.subarray(start, end),
    normalsX: normalsX.subarray(start, end),
    normalsY: normalsY.subarray(start, end),
    totalWeight,
  };
}

/** The cells in which `expected` has edges where `actual` is not NaN. */
export function listEdgeCells(
  expected: GrayImage,
  actual: GrayImage,
  grid: CellGrid,
): EdgeCell[] {
  const pixels = {
    offsets: new Int32Array(expected.data.length),
    normalsX: new Float32Array(expected.data.length),
    normalsY: new Float32Array(expected.data.length),
    count: 0,
  };
  return Array.from({ length: grid.width * grid.height }, (_, index) =>
    collectEdges(expected, actual, grid, index, pixels),
  ).filter(({ offsets }) => offsets.length >= MIN_PIXELS_PER_CELL);
}
