import type { Point } from '../../types';
import type { GrayImage } from '../grayImage';
import type { CellGrid, EdgeCell } from './edgeCells';

/** As a share of the image's long edge. */
const MAX_SHIFT = 0.035;
const NO_SHIFT = { x: 0, y: 0 };
const STEPS = [0, -1, 1].flatMap(y => [0, -1, 1].map(x => ({ x, y })));

/** Unit gradients. They are 0 where the image is flat or NaN. */
export interface DirectionField {
  directionsX: Float32Array;
  directionsY: Float32Array;
  width: number;
  height: number;
}

export interface CellMatch {
  cell: EdgeCell;
  /** The weighted mean cosine of the angle between the two images' gradients. */
  similarity: number;
  shift: Point;
}

/** The best match of a cell so far. */
interface CellSearch extends CellMatch {
  /** The shifts already measured, as pixel offsets. */
  triedOffsets: Set<number>;
}

export function computeDirections({
  data,
  width,
  height,
}: GrayImage): DirectionField {
  const directionsX = new Float32Array(data.length);
  const directionsY = new Float32Array(data.length);
  for (let offset = width; offset < data.length - width; offset++) {
    const dx = data[offset + 1]! - data[offset - 1]!;
    const dy = data[offset + width]! - data[offset - width]!;
    const magnitude = Math.sqrt(dx * dx + dy * dy);
    if (magnitude > 0) {
      directionsX[offset] = dx / magnitude;
      directionsY[offset] = dy / magnitude;
    }
  }
  return { directionsX, directionsY, width, height };
}

function measureSimilarity(
  { offsets, normalsX, normalsY, totalWeight }: EdgeCell,
  { directionsX, directionsY }: DirectionField,
  shiftOffset: number,
): number {
  let sum = 0;
  for (let pixel = 0; pixel < offsets.length; pixel++) {
    const offset = offsets[pixel]! + shiftOffset;
    if (offset < 0 || offset >= directionsX.length) continue;
    sum +=
      normalsX[pixel]! * directionsX[offset]! +
      normalsY[pixel]! * directionsY[offset]!;
  }
  return sum / totalWeight;
}

/** Tries the new shifts within one pixel of `center`. True when one is better. */
function improveMatch(
  search: CellSearch,
  actual: DirectionField,
  center: Point,
): boolean {
  const maxShift = MAX_SHIFT * Math.max(actual.width, actual.height);
  const previousSimilarity = search.similarity;
  for (const step of STEPS) {
    const x = center.x + step.x;
    const y = center.y + step.y;
    const shiftOffset = (y * actual.width + x) | 0;
    if (Math.max(Math.abs(x), Math.abs(y)) > maxShift) continue;
    if (search.triedOffsets.has(shiftOffset)) continue;
    search.triedOffsets.add(shiftOffset);
    const similarity = measureSimilarity(search.cell, actual, shiftOffset);
    if (similarity > search.similarity) {
      search.similarity = similarity;
      search.shift = { x, y };
    }
  }
  return search.similarity > previousSimilarity;
}

function listNeighborIndexes(index: number, { width }: CellGrid): number[] {
  const indexes = [index - width, index + width];
  if (index % width > 0) indexes.push(index - 1);
  if (index % width < width - 1) indexes.push(index + 1);
  return indexes;
}

/**
 * Curled or sleeved paper does not follow one homography, so each cell that
 * agrees offers its shift to its neighbors. That follows a gradual bend without
 * the chance matches of a wide search in every cell.
 */
export function compareCells(
  cells: EdgeCell[],
  actual: DirectionField,
  grid: CellGrid,
): CellMatch[] {
  const isAgreeing = ({ similarity }: CellMatch) =>
    similarity >= grid.minSimilarity;
  const searches = new Map<number, CellSearch>();
  for (const cell of cells) {
    const search: CellSearch = {
      cell,
      similarity: -1,
      shift: NO_SHIFT,
      triedOffsets: new Set(),
    };
    improveMatch(search, actual, NO_SHIFT);
    searches.set(cell.index, search);
  }
  const queue = [...searches.values()].filter(isAgreeing);
  for (const { cell, shift } of queue) {
    for (const index of listNeighborIndexes(cell.index, grid)) {
      const neighbor = searches.get(index);
      if (
        neighbor &&
        improveMatch(neighbor, actual, shift) &&
        isAgreeing(neighbor)
      )
        queue.push(neighbor);
    }
  }
  return [...searches.values()];
}
