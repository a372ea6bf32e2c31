import type { Point } from '../types';
import type { EdgeMap } from './edgeMap';
import { addVotes, createAccumulator, iteratePeaks, type Line } from './hough';

const MAX_LINE_COUNT = 56;
/** The cosine of the largest angle between a line and an edge pixel on it. */
const MIN_ALIGNMENT = 0.96;
/** In pixels to the side of a line, in the order in which they are tried. */
const TRACE_DEVIATIONS = [0, -0.7, 0.7, -1.4, 1.4];

export interface EdgeLine extends Line {
  /** The running count of edge pixels along the line. */
  supportCounts: Uint16Array;
}

/** Collects the edge pixels that lie along `line`, to within one pixel. */
function traceLine(edges: EdgeMap, { normal, offset }: Line, radius: number) {
  const { width, height, angles } = edges;
  const lineAngle = Math.atan2(normal.y, normal.x);
  const pixelIndexes: number[] = [];
  const supportCounts = new Uint16Array(2 * radius);
  for (let position = -radius; position < radius; position++) {
    for (const deviation of TRACE_DEVIATIONS) {
      const distance = offset + deviation;
      const x = Math.floor(
        width / 2 + distance * normal.x - position * normal.y,
      );
      const y = Math.floor(
        height / 2 + distance * normal.y + position * normal.x,
      );
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      const angle = angles[y * width + x]!;
      if (Number.isNaN(angle)) continue;
      if (Math.abs(Math.cos(angle - lineAngle)) >= MIN_ALIGNMENT) {
        pixelIndexes.push(y * width + x);
        break;
      }
    }
    supportCounts[position + radius] = pixelIndexes.length;
  }
  return { pixelIndexes, supportCounts };
}

/**
 * The longest straight edges. Each line's pixels withdraw their votes, so that
 * one edge does not yield a fan of near-duplicates.
 */
export function findEdgeLines(edges: EdgeMap): EdgeLine[] {
  const accumulator = createAccumulator(edges);
  const { radius } = accumulator;
  const hasWithdrawn = new Uint8Array(edges.angles.length);
  const lines: EdgeLine[] = [];
  for (const line of iteratePeaks(accumulator)) {
    const { pixelIndexes, supportCounts } = traceLine(edges, line, radius);
    for (const index of pixelIndexes) {
      if (!hasWithdrawn[index]) addVotes(accumulator, edges, index, -1);
      hasWithdrawn[index] = 1;
    }
    lines.push({ normal: line.normal, offset: line.offset, supportCounts });
    if (lines.length === MAX_LINE_COUNT) break;
  }
  return lines;
}

/** The signed distance along `line` from its point nearest the image center. */
export function getLinePosition({ normal }: EdgeLine, point: Point): number {
  return point.y * normal.x - point.x * normal.y;
}

function getSupportCount(
  { supportCounts }: EdgeLine,
  position: number,
): number {
  const index = Math.round(position + supportCounts.length / 2);
  return supportCounts[Math.min(Math.max(index, 0), supportCounts.length - 1)]!;
}

/** The share of the span between two line positions that lies on an edge. */
export function getSupport(line: EdgeLine, start: number, end: number): number {
  return (
    (getSupportCount(line, end) - getSupportCount(line, start)) / (end - start)
  );
}

export function intersectLines(a: Line, b: Line): Point {
  const determinant = a.normal.x * b.normal.y - a.normal.y * b.normal.x;
  return {
    x: (a.offset * b.normal.y - b.offset * a.normal.y) / determinant,
    y: (b.offset * a.normal.x - a.offset * b.normal.x) / determinant,
  };
}
