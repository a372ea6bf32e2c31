import { ScratchMemory } from '../../picture/features/scratchMemory';
import type { GrayImage } from '../../picture/grayImage';
import type { Point } from '../../types';
import { getPoint } from '../regions';
import type { RidgeMap } from './ridges';

/** Caps a pixel's evidence, so that a few bright specks do not make a line. */
export const MAX_EVIDENCE = 2;
/** What each pixel of length costs. A line must average more than this. */
const LENGTH_COST = 0.6;
const TURN_COST = 0.15;
/** A path ends when its score falls this far below its peak. */
const MAX_SCORE_DROP = 9;
/** No line below this is classified as damage. */
const MIN_SCORE = 50;
/** Paths that share cells of this size with a better path repeat it. */
const OVERLAP_CELL_SIZE = 4;
const MAX_OVERLAP_SHARE = 0.3;

const scratch = new ScratchMemory();

export interface Line {
  points: Point[];
  /** The evidence along the line, less its costs. */
  score: number;
}

interface PathEnd {
  index: number;
  score: number;
  /** The previous pixel of each pixel's best path, or 0 where it starts. */
  predecessors: Int32Array;
}

/** Straight ahead, and 45 degrees to each side. */
function listSteps({ x, y }: Point, width: number) {
  const { sign } = Math;
  return [
    { x, y },
    { x: sign(x - y), y: sign(x + y) },
    { x: sign(x + y), y: sign(y - x) },
  ].map((step, index) => ({
    stride: step.y * width + step.x,
    length: (step.x * x + step.y * y) / Math.hypot(x, y),
    cost: index === 0 ? 0 : TURN_COST,
  }));
}

/** The pixel indexes in an order in which no step of `along` goes backward. */
function getScanOrder({ width, height }: GrayImage, along: Point) {
  if (along.y === 0) {
    return {
      first: 0,
      outerCount: width,
      outerStride: 1,
      innerCount: height,
      innerStride: width,
    };
  }
  const isLeftward = along.x < 0;
  return {
    first: isLeftward ? width - 1 : 0,
    outerCount: height,
    outerStride: width,
    innerCount: width,
    innerStride: isLeftward ? -1 : 1,
  };
}

/** Local alignment by dynamic programming: the best path into each pixel. */
function findPathEnds(ridges: RidgeMap): PathEnd[] {
  const { data, along } = ridges;
  const steps = listSteps(along, ridges.width);
  const { first, outerCount, outerStride, innerCount, innerStride } =
    getScanOrder(ridges, along);
  scratch.reset();
  const scores = scratch.allocate(data.length).fill(0);
  const peaks = scratch.allocate(data.length).fill(0);
  const predecessors = new Int32Array(data.length);
  const ends: PathEnd[] = [];
  for (let outer = 1; outer < outerCount - 1; outer++) {
    for (let inner = 1; inner < innerCount - 1; inner++) {
      const index = first + outer * outerStride + inner * innerStride;
      const score = scores[index]!;
      if (score === 0 && data[index]! < LENGTH_COST) continue;
      const peak = Math.max(score, peaks[index]!);
      if (score >= MIN_SCORE && score === peak)
        ends.push({ index, score, predecessors });
      for (const { stride, length, cost } of steps) {
        const next = index + stride;
        const nextScore =
          score +
          length * (Math.min(data[next]!, MAX_EVIDENCE) - LENGTH_COST) -
          cost;
        if (nextScore <= scores[next]! || nextScore < peak - MAX_SCORE_DROP)
          continue;
        scores[next] = nextScore;
        peaks[next] = peak;
        predecessors[next] = index;
      }
    }
  }
  return ends;
}

function listPathPoints(
  { index, predecessors }: PathEnd,
  ridges: RidgeMap,
): Point[] {
  const points: Point[] = [];
  for (let current = index; current > 0; current = predecessors[current]!) {
    points.push(getPoint(current, ridges));
  }
  return points;
}

/** Links ridge pixels into lines that may bend and have gaps, best first. */
export function traceLines(ridgeMaps: RidgeMap[]): Line[] {
  const size = ridgeMaps[0]!;
  const getCell = ({ x, y }: Point) =>
    Math.floor(y / OVERLAP_CELL_SIZE) * size.width +
    Math.floor(x / OVERLAP_CELL_SIZE);
  const usedCells = new Set<number>();
  const isUsed = (point: Point) => usedCells.has(getCell(point));
  const lines: Line[] = [];
  for (const end of ridgeMaps
    .flatMap(findPathEnds)
    .sort((a, b) => b.score - a.score)) {
    if (isUsed(getPoint(end.index, size))) continue;
    const points = listPathPoints(end, size);
    if (points.filter(isUsed).length <= MAX_OVERLAP_SHARE * points.length) {
      lines.push({ points, score: end.score });
    }
    for (const cell of points.map(getCell)) {
      for (const offset of [0, -1, 1, -size.width, size.width])
        usedCells.add(cell + offset);
    }
  }
  return lines;
}
