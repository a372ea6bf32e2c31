import type { Point } from '../types';
import type { EdgeMap } from './edgeMap';

const ANGLE_BIN_COUNT = 360;
/** An edge pixel votes this many bins to each side of its own direction. */
const VOTE_SPREAD = 12;
const MIN_VOTE_COUNT = 28;

const BIN_ANGLES = Float64Array.from(
  { length: ANGLE_BIN_COUNT },
  (_, bin) => (bin * Math.PI) / ANGLE_BIN_COUNT,
);
const COSINES = BIN_ANGLES.map(Math.cos);
const SINES = BIN_ANGLES.map(Math.sin);

/** The points p, relative to the image center, where normal · p = offset. */
export interface Line {
  normal: Point;
  offset: number;
}

/** A Hough accumulator with one row of offsets per angle. */
interface Accumulator {
  votes: Int16Array;
  radius: number;
}

export function addVotes(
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
  let bin = (centerBin - VOTE_SPREAD) % ANGLE_BIN_COUNT;
  for (let step = -VOTE_SPREAD; step <= VOTE_SPREAD; step++) {
    const column = (x * COSINES[bin]! + y * SINES[bin]! + radius + 0.5) | 0;
    votes[bin * 2 * radius + column]! += weight;
    if (++bin === ANGLE_BIN_COUNT) bin = 0;
  }
}

export function createAccumulator(edges: EdgeMap): Accumulator {
  const { width, height, angles } = edges;
  const radius = Math.ceil(Math.hypot(width, height) / 2) + 1;
  const votes = new Int16Array(ANGLE_BIN_COUNT * 2 * radius);
  const accumulator = { votes, radius };
  for (let index = 0; index < angles.length; index++) {
    if (!Number.isNaN(angles[index])) addVotes(accumulator, edges, index, 1);
  }
  return accumulator;
}

function listCandidateCells(votes: Int16Array): number[] {
  const cells: number[] = [];
  for (let cell = 0; cell < votes.length; cell++) {
    if (votes[cell]! >= MIN_VOTE_COUNT) cells.push(cell);
  }
  return cells;
}

function getCellLine(cell: number, radius: number): Line {
  const bin = Math.floor(cell / (2 * radius));
  return {
    normal: { x: COSINES[bin]!, y: SINES[bin]! },
    offset: (cell % (2 * radius)) - radius,
  };
}

/**
 * Yields the line with the most votes, again and again. Votes may only fall
 * meanwhile, so a cell that has lost some moves to a lower bucket.
 */
export function* iteratePeaks({ votes, radius }: Accumulator): Generator<Line> {
  const cellsByCount: number[][] = [];
  for (const cell of listCandidateCells(votes))
    (cellsByCount[votes[cell]!] ??= []).push(cell);
  for (let count = cellsByCount.length - 1; count >= MIN_VOTE_COUNT; count--) {
    for (const cell of cellsByCount[count]?.sort((a, b) => a - b) ?? []) {
      if (votes[cell] === count) yield getCellLine(cell, radius);
      else (cellsByCount[votes[cell]!] ??= []).push(cell);
    }
  }
}
