import type { Quad } from '../types';
import {
  getLinePosition,
  getSupport,
  intersectLines,
  type EdgeLine,
} from './edgeLines';

const MIN_SIDE_SUPPORT = 0.55;
const MIN_SIDE_LENGTH = 40;
/** How far perspective may move a corner from a right angle, in radians. */
const MAX_CORNER_SKEW = 0.5;

/** Four edge lines that enclose the image center, in clockwise order. */
export interface Outline {
  /** Side i runs from corner i to corner i + 1. */
  sides: EdgeLine[];
  /** Relative to the image center. */
  corners: Quad;
  perimeter: number;
  /** The share of the perimeter that lies on an edge. */
  support: number;
}

/** The direction from the image center to `line`, from -π to π. */
function getBearing({ normal, offset }: EdgeLine): number {
  return Math.atan2(normal.y * offset, normal.x * offset);
}

function measureSide(previous: EdgeLine, side: EdgeLine, next: EdgeLine) {
  const start = getLinePosition(side, intersectLines(previous, side));
  const end = getLinePosition(side, intersectLines(side, next));
  // Negative when the neighboring sides cross before they reach this one.
  const length = (end - start) * Math.sign(side.offset);
  return { length, support: getSupport(side, start, end) };
}

function isVisibleSide(side: { length: number; support: number }): boolean {
  return side.length >= MIN_SIDE_LENGTH && side.support >= MIN_SIDE_SUPPORT;
}

function createOutline(
  a: EdgeLine,
  b: EdgeLine,
  c: EdgeLine,
  d: EdgeLine,
): Outline | null {
  const measures = [
    measureSide(d, a, b),
    measureSide(a, b, c),
    measureSide(b, c, d),
    measureSide(c, d, a),
  ];
  if (!measures.every(isVisibleSide)) return null;
  const perimeter = measures.reduce((sum, { length }) => sum + length, 0);
  const supportedLength = measures.reduce(
    (sum, { length, support }) => sum + length * support,
    0,
  );
  return {
    sides: [a, b, c, d],
    corners: [
      intersectLines(d, a),
      intersectLines(a, b),
      intersectLines(b, c),
      intersectLines(c, d),
    ],
    perimeter,
    support: supportedLength / perimeter,
  };
}

function isNextSide(side: EdgeLine, next: EdgeLine): boolean {
  return (
    Math.sin(getBearing(next) - getBearing(side)) >= Math.cos(MAX_CORNER_SKEW)
  );
}

export function findOutlines(lines: EdgeLine[]): Outline[] {
  // Bearings must increase, so that each outline is found from one side only.
  const successors = new Map(
    lines.map(side => [
      side,
      lines.filter(
        next => isNextSide(side, next) && getBearing(next) > getBearing(side),
      ),
    ]),
  );
  const outlines: Outline[] = [];
  for (const a of lines) {
    for (const b of successors.get(a)!) {
      for (const c of successors.get(b)!) {
        if (!isVisibleSide(measureSide(a, b, c))) continue;
        for (const d of successors.get(c)!) {
          const outline = isNextSide(d, a) && createOutline(a, b, c, d);
          if (outline) outlines.push(outline);
        }
      }
    }
  }
  return outlines;
}

/** True when the edges on both ends of side `index` stop at its corners. */
export function isFreeSide({ sides }: Outline, index: number): boolean {
  const side = sides[index]!;
  return [sides.at(index - 1)!, sides.at(index - 3)!].every(neighbor => {
    const corner = getLinePosition(neighbor, intersectLines(side, neighbor));
    const opposite = getLinePosition(
      neighbor,
      intersectLines(sides.at(index - 2)!, neighbor),
    );
    const direction = Math.sign(corner - opposite);
    return (
      getSupport(neighbor, corner + direction, corner + 6 * direction) < 0.3
    );
  });
}
