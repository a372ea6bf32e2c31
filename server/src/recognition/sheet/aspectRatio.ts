import type { Quad } from '../types';
import { getProjection, type Size } from './quad';

/** The focal length of a phone's main camera (28 mm) in image diagonals. */
const FOCAL_LENGTH_RATIO = 0.65;

/**
 * Width divided by height of the rectangle that `quad` is a perspective view
 * of. The focal length is assumed, since solving for it is unstable when two
 * sides are nearly parallel, as they are in most photos of a poster.
 */
export function estimateAspectRatio(quad: Quad, photoSize: Size): number {
  const { width, height } = photoSize;
  const { a, b, d, e, g, h } = getProjection(quad);
  const focalLength = FOCAL_LENGTH_RATIO * Math.hypot(width, height);
  const getSideLength = (x: number, y: number, z: number) =>
    Math.hypot(x - (z * width) / 2, y - (z * height) / 2, z * focalLength);
  return getSideLength(a, d, g) / getSideLength(b, e, h);
}
