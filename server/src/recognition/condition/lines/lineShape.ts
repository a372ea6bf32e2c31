import { getDistance, type Size } from '../../sheet/quad';
import type { Point } from '../../types';
import { getMean } from '../../statistics';

/** Roughness is measured on chords that span twice this many points. */
const CHORD_RADIUS = 10;

/** All lengths are in pixels. */
export interface LineShape {
  /** The end that is nearer to the outline of the sheet. */
  start: Point;
  end: Point;
  length: number;
  /** From `start` to the outline. */
  edgeDistance: number;
  /** The mean distance of the line from its own short chords. */
  roughness: number;
  /** The angle to the nearer axis of the sheet, in radians. */
  axisAngle: number;
}

export function getEdgeDistance(
  { x, y }: Point,
  { width, height }: Size,
): number {
  return Math.min(x, y, width - 1 - x, height - 1 - y);
}

function getChordDistance(point: Point, start: Point, end: Point): number {
  const area =
    (end.x - start.x) * (point.y - start.y) -
    (end.y - start.y) * (point.x - start.x);
  return Math.abs(area) / getDistance(start, end);
}

export function measureLineShape(points: Point[], size: Size): LineShape {
  const [first, last] = [points[0]!, points.at(-1)!];
  const [start, end] =
    getEdgeDistance(first, size) <= getEdgeDistance(last, size)
      ? [first, last]
      : [last, first];
  const angle = Math.atan2(
    Math.abs(end.y - start.y),
    Math.abs(end.x - start.x),
  );
  const deviations = points
    .slice(CHORD_RADIUS, -CHORD_RADIUS)
    .map((point, index) =>
      getChordDistance(
        point,
        points[index]!,
        points[index + 2 * CHORD_RADIUS]!,
      ),
    );
  return {
    start,
    end,
    length: getDistance(start, end),
    edgeDistance: getEdgeDistance(start, size),
    roughness: getMean(deviations) || 0,
    axisAngle: Math.min(angle, Math.PI / 2 - angle),
  };
}
