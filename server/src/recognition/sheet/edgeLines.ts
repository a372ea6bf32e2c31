import type { Point } from '../types';
import type { EdgeMap } from './edgeMap';

const ANGLE_BIN_COUNT = 360;
/** An edge pixel votes this many bins to each side of its own direction. */
const VOTE_SPREAD = 12;
const MIN_VOTE_COUNT = 28;
const MAX_LINE_COUNT = 56;
/** The cosine of the largest angle between a line and an edge pixel on it. */
const MIN_ALIGNMENT = 0.96;

/** The points p, relative to the image center, where normal · p = offset. */
interface Line {
  normal: Point;
  offset: number;
}

export interface EdgeLine extends Line {
  /** The running count of edge pixels along the line. */
  supportCounts: Uint16Array;
}

const NORMALS = Array.from({ length: ANGLE_BIN_COUNT }, (_, bin) => ({
  x: Math.cos((bin * Math.PI) / ANGLE_BIN_COUNT),
  y: Math.sin((bin * Math.PI) / ANGLE_BIN_COUNT),
}));

/** A Hough accumulator with one row of offsets per angle. */
interface Accumulator {
  votes: Int16Array;
  radius: number;
}

function addVotes(
  { votes, radius }: Accumulator,
  edges: EdgeMap,
  pixelIndex: number,
  weight: number,
): void {
  const x = (pixelIndex % edges.width) + 0.5 - edges.width / 2;
  const y = Math.floor(pixelIndex / edges.width) + 0.5 - edges.height / 2;
  const centerBin = Math.round(
    (edges.angles[pixelIndex]! / Math.PI + 2) * ANGLE_BIN_COUNT,
  );
  for (let step = -VOTE_SPREAD; step <= VOTE_SPREAD; step++) {
    const bin = (centerBin + step) % ANGLE_BIN_COUNT;
    const normal = NORMALS[bin]!;
    const offset = Math.round(x * normal.x + y * normal.y);
    votes[bin * 2 * radius + radius + offset]! += weight;
  }
}

/** Collects the edge pixels that lie along `line`, to within one pixel. */
function traceLine(edges: EdgeMap, { normal, offset }: Line, radius: number) {
  const { width, height, angles } = edges;
  const lineAngle = Math.atan2(normal.y, normal.x);
  const pixelIndexes: number[] = [];
  const supportCounts = new Uint16Array(2 * radius);
  for (let position = -radius; position < radius; position++) {
    for (const distance of [
      offset,
      offset - 0.7,
      offset + 0.7,
      offset - 1.4,
      offset + 1.4,
    ]) {
      const x = Math.floor(
        width / 2 + distance * normal.x - position * normal.y,
      );
      const y = Math.floor(
        height / 2 + distance * normal.y + position * normal.x,
      );
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      if (
        Math.abs(Math.cos(angles[y * width + x]! - lineAngle)) >= MIN_ALIGNMENT
      ) {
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
  const radius = Math.ceil(Math.hypot(edges.width, edges.height) / 2) + 1;
  const votes = new Int16Array(ANGLE_BIN_COUNT * 2 * radius);
  const accumulator = { votes, radius };
  const votingPixels = new Set<number>();
  edges.angles.forEach((angle, index) => {
    if (!Number.isNaN(angle)) votingPixels.add(index);
  });
  for (const index of votingPixels) addVotes(accumulator, edges, index, 1);
  const cells: number[] = [];
  votes.forEach((count, cell) => {
    if (count >= MIN_VOTE_COUNT) cells.push(cell);
  });

  const lines: EdgeLine[] = [];
  while (lines.length < MAX_LINE_COUNT) {
    const peak = cells.reduce((a, b) => (votes[b]! > votes[a]! ? b : a), 0);
    if (votes[peak]! < MIN_VOTE_COUNT) break;
    const line = {
      normal: NORMALS[Math.floor(peak / (2 * radius))]!,
      offset: (peak % (2 * radius)) - radius,
    };
    const { pixelIndexes, supportCounts } = traceLine(edges, line, radius);
    for (const index of pixelIndexes) {
      if (votingPixels.delete(index)) addVotes(accumulator, edges, index, -1);
    }
    votes[peak] = 0;
    lines.push({ ...line, supportCounts });
  }
  return lines;
}

/** The signed distance along `line` from its point nearest the image center. */
export function getLinePosition({ normal }: EdgeLine, point: Point): number {
  return point.y * normal.x - point.x * normal.y;
}

/** The share of the span between two line positions that lies on an edge. */
export function getSupport(
  { supportCounts }: EdgeLine,
  start: number,
  end: number,
): number {
  const getCount = (position: number) => {
    const index = Math.round(position + supportCounts.length / 2);
    return supportCounts[
      Math.min(Math.max(index, 0), supportCounts.length - 1)
    ]!;
  };
  return (getCount(end) - getCount(start)) / (end - start);
}

export function intersectLines(a: Line, b: Line): Point {
  const determinant = a.normal.x * b.normal.y - a.normal.y * b.normal.x;
  return {
    x: (a.offset * b.normal.y - b.offset * a.normal.y) / determinant,
    y: (b.offset * a.normal.x - a.offset * b.normal.x) / determinant,
  };
}
