import type { Point } from '../../types';
import type { GrayImage } from '../grayImage';
import type { CellGrid, EdgeCell } from './edgeCells';

/** As a share of the image's long edge. */
const MAX_SHIFT = 0.035;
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
  { directionsX, directionsY, width }: DirectionField,
  shift: Point,
): number {
  const shiftOffset = shift.y * width + shift.x;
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

/** The best match within one pixel of `center`. */
function matchNear(
  cell: EdgeCell,
  actual: DirectionField,
  center: Point,
): CellMatch {
  const maxShift = MAX_SHIFT * Math.max(actual.width, actual.height);
  let best = { cell, similarity: -1, shift: center };
  for (const step of STEPS) {
    const shift = { x: center.x + step.x, y: center.y + step.y };
    if (Math.max(Math.abs(shift.x), Math.abs(shift.y)) > maxShift) continue;
    const similarity = measureSimilarity(cell, actual, shift);
    if (similarity > best.similarity) best = { cell, similarity, shift };
  }
  return best;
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
  const matches = new Map(
    cells.map(cell => [cell.index, matchNear(cell, actual, { x: 0, y: 0 })]),
  );
  const queue = [...matches.values()].filter(isAgreeing);
  const triedKeys = new Set(cells.map(({ index }) => `${index} 0 0`));
  for (const { cell, shift } of queue) {
    for (const index of listNeighborIndexes(cell.index, grid)) {
      const current = matches.get(index);
      const key = `${index} ${shift.x} ${shift.y}`;
      if (!current || triedKeys.has(key)) continue;
      triedKeys.add(key);
      const match = matchNear(current.cell, actual, shift);
      if (match.similarity <= current.similarity) continue;
      matches.set(index, match);
      if (isAgreeing(match)) queue.push(match);
    }
  }
  return [...matches.values()];
}
