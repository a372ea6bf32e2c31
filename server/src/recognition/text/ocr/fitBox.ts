import { meanBy } from 'es-toolkit';
import type { Point } from '../../types';
import type { TextBox } from '../types';

/** The detector marks a shrunken core of each line. This factor restores it. */
const UNCLIP_RATIO = 1.6;
/** The first and the last letter need more room than that. */
const SIDE_PADDING_SHARE = 0.7;
/** A rounder region, such as one letter, has no reliable direction. */
const MIN_ECCENTRICITY = 0.7;
/** A line is arched when a parabola leaves this share of its height or less. */
const MAX_ARCHED_HEIGHT_SHARE = 0.82;
const MIN_ARCHED_ELONGATION = 3;

function getPrincipalAngle(points: Point[]): number {
  const meanX = meanBy(points, ({ x }) => x);
  const meanY = meanBy(points, ({ y }) => y);
  let [xx, xy, yy] = [0, 0, 0];
  for (const { x, y } of points) {
    xx += (x - meanX) ** 2;
    xy += (x - meanX) * (y - meanY);
    yy += (y - meanY) ** 2;
  }
  const eccentricity = Math.hypot(xx - yy, 2 * xy) / (xx + yy);
  return eccentricity < MIN_ECCENTRICITY ? 0 : Math.atan2(2 * xy, xx - yy) / 2;
}

function rotatePoint({ x, y }: Point, cos: number, sin: number): Point {
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

function getExtent(points: Point[], getValue: (point: Point) => number) {
  let [min, max] = [Infinity, -Infinity];
  for (const point of points) {
    const value = getValue(point);
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return { middle: (min + max) / 2, length: max - min + 0.5 };
}

/** The least-squares `c` of `y = c * (x - middleX)² + constant`. */
function fitCurvature(points: Point[], middleX: number): number {
  const meanSquare = meanBy(points, ({ x }) => (x - middleX) ** 2);
  const getDeviation = ({ x }: Point) => (x - middleX) ** 2 - meanSquare;
  return (
    meanBy(points, point => getDeviation(point) * point.y) /
    meanBy(points, point => getDeviation(point) ** 2)
  );
}

/** The box of the line whose core the detector marked with `pixels`. */
export function fitBox(pixels: Point[]): TextBox {
  const angle = getPrincipalAngle(pixels);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const points = pixels.map(pixel => rotatePoint(pixel, cos, -sin));
  const along = getExtent(points, ({ x }) => x);
  const straight = getExtent(points, ({ y }) => y);
  const curvature = fitCurvature(points, along.middle);
  const arched = getExtent(
    points,
    ({ x, y }) => y - curvature * (x - along.middle) ** 2,
  );
  const isArched =
    arched.length <= MAX_ARCHED_HEIGHT_SHARE * straight.length &&
    along.length >= MIN_ARCHED_ELONGATION * arched.length;
  const across = isArched ? arched : straight;
  const [width, height] = [along.length, across.length];
  const padding = (width * height * UNCLIP_RATIO) / (width + height);
  return {
    center: rotatePoint({ x: along.middle, y: across.middle }, cos, sin),
    width: width + padding * (1 + SIDE_PADDING_SHARE),
    height: height + padding,
    angle,
    curvature: isArched ? curvature : 0,
  };
}
