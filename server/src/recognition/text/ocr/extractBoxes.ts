import type { Point } from '../../types';
import type { TextBox } from '../types';

/** Far below PaddleOCR's defaults: recognition discards what is not text. */
const MIN_PIXEL_PROBABILITY = 0.03;
const MIN_BOX_PROBABILITY = 0.15;
const MIN_PIXEL_COUNT = 20;
/** The detector marks a shrunken core of each line. This factor restores it. */
const UNCLIP_RATIO = 1.6;
/** A rounder region, such as one letter, has no reliable direction. */
const MIN_ECCENTRICITY = 0.7;

/** Flood-fills the region around `seed` and clears it in `map`. */
function takeRegion(map: Float32Array, width: number, seed: number) {
  const points: Point[] = [];
  let probabilitySum = 0;
  const stack = [seed];
  for (let index = stack.pop(); index !== undefined; index = stack.pop()) {
    const probability = map[index] ?? 0;
    if (probability < MIN_PIXEL_PROBABILITY) continue;
    map[index] = 0;
    probabilitySum += probability;
    const column = index % width;
    points.push({ x: column + 0.5, y: Math.floor(index / width) + 0.5 });
    stack.push(index - width, index + width);
    if (column > 0) stack.push(index - 1);
    if (column < width - 1) stack.push(index + 1);
  }
  return { points, probability: probabilitySum / points.length };
}

function getPrincipalAngle(points: Point[]): number {
  const meanX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const meanY = points.reduce((sum, { y }) => sum + y, 0) / points.length;
  let [xx, xy, yy] = [0, 0, 0];
  for (const { x, y } of points) {
    xx += (x - meanX) ** 2;
    xy += (x - meanX) * (y - meanY);
    yy += (y - meanY) ** 2;
  }
  const eccentricity = Math.hypot(xx - yy, 2 * xy) / (xx + yy);
  return eccentricity < MIN_ECCENTRICITY ? 0 : Math.atan2(2 * xy, xx - yy) / 2;
}

function fitBox(points: Point[]): TextBox {
  const angle = getPrincipalAngle(points);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x * cos + y * sin);
    right = Math.max(right, x * cos + y * sin);
    top = Math.min(top, y * cos - x * sin);
    bottom = Math.max(bottom, y * cos - x * sin);
  }
  const [u, v] = [(left + right) / 2, (top + bottom) / 2];
  const [width, height] = [right - left + 0.5, bottom - top + 0.5];
  const padding = (width * height * UNCLIP_RATIO) / (width + height);
  return {
    center: { x: u * cos - v * sin, y: u * sin + v * cos },
    width: width + padding,
    height: height + padding,
    angle,
  };
}

/** `map` holds the detector's probability for each pixel, and is consumed. */
export function extractBoxes(map: Float32Array, width: number): TextBox[] {
  const boxes: TextBox[] = [];
  for (let index = 0; index < map.length; index++) {
    if (map[index]! < MIN_PIXEL_PROBABILITY) continue;
    const { points, probability } = takeRegion(map, width, index);
    if (
      points.length >= MIN_PIXEL_COUNT &&
      probability >= MIN_BOX_PROBABILITY
    ) {
      boxes.push(fitBox(points));
    }
  }
  return boxes;
}
