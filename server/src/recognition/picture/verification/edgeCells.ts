import type { Region } from 'sharp';
import type { Size } from '../../sheet/quad';
import type { GrayImage } from '../grayImage';

/** A stronger gradient weighs no more, so one edge cannot decide a cell. */
const MAX_WEIGHT = 32;
const MIN_PIXELS_PER_CELL = 20;

/** The edge pixels of a reference within one cell of a grid. */
export interface EdgeCell {
  /** Its position in the grid, row by row. */
  index: number;
  offsets: number[];
  /** Each pixel's gradient direction, scaled by its weight. */
  normalsX: number[];
  normalsY: number[];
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

function collectEdges(
  expected: GrayImage,
  actual: GrayImage,
  grid: CellGrid,
  index: number,
): EdgeCell {
  const { data, width } = expected;
  const { region, minGradient } = grid;
  const cellWidth = region.width / grid.width;
  const cellHeight = region.height / grid.height;
  const left = region.left + (index % grid.width) * cellWidth;
  const top = region.top + Math.floor(index / grid.width) * cellHeight;
  const cell: EdgeCell = {
    index,
    offsets: [],
    normalsX: [],
    normalsY: [],
    totalWeight: 0,
  };
  for (let row = Math.ceil(top); row < top + cellHeight; row++) {
    for (let column = Math.ceil(left); column < left + cellWidth; column++) {
      const offset = row * width + column;
      const dx = data[offset + 1]! - data[offset - 1]!;
      const dy = data[offset + width]! - data[offset - width]!;
      const magnitude = Math.sqrt(dx * dx + dy * dy);
      if (magnitude >= minGradient && !Number.isNaN(actual.data[offset])) {
        const weight = Math.min(magnitude, MAX_WEIGHT);
        cell.offsets.push(offset);
        cell.normalsX.push((weight * dx) / magnitude);
        cell.normalsY.push((weight * dy) / magnitude);
        cell.totalWeight += weight;
      }
    }
  }
  return cell;
}

/** The cells in which `expected` has edges where `actual` is not NaN. */
export function listEdgeCells(
  expected: GrayImage,
  actual: GrayImage,
  grid: CellGrid,
): EdgeCell[] {
  return Array.from({ length: grid.width * grid.height }, (_, index) =>
    collectEdges(expected, actual, grid, index),
  ).filter(({ offsets }) => offsets.length >= MIN_PIXELS_PER_CELL);
}
