import type { GrayImage } from './grayImage';

export const FULL_TURN = 2 * Math.PI;

/**
 * The direction of (x, y) from 0 to 2π. It is within 0.004 rad of Math.atan2
 * and several times faster.
 */
export function getDirection(x: number, y: number): number {
  const absoluteX = Math.abs(x);
  const absoluteY = Math.abs(y);
  const ratio = (absoluteY - absoluteX) / (absoluteY + absoluteX + 1e-9);
  const acute =
    Math.PI / 4 + ratio * (Math.PI / 4 + 0.273 * (1 - Math.abs(ratio)));
  const upper = x < 0 ? Math.PI - acute : acute;
  return y < 0 ? FULL_TURN - upper : upper;
}

/** The smaller angle between two directions, from 0 to π. */
export function getAngleBetween(first: number, second: number): number {
  const difference = first - second;
  return Math.abs(difference - FULL_TURN * Math.round(difference / FULL_TURN));
}

export interface PolarGradients {
  magnitudes: Float64Array;
  /** In turns, from 0 to 1. */
  directions: Float64Array;
}

/** Writes the gradient of each pixel that is not on the border, row by row. */
export function writePolarGradients(
  { data, width, height }: GrayImage,
  { magnitudes, directions }: PolarGradients,
): void {
  let sample = 0;
  for (let row = 1; row < height - 1; row++) {
    for (let column = 1; column < width - 1; column++, sample++) {
      const offset = row * width + column;
      const dx = data[offset + 1]! - data[offset - 1]!;
      const dy = data[offset + width]! - data[offset - width]!;
      magnitudes[sample] = Math.sqrt(dx * dx + dy * dy);
      directions[sample] = getDirection(dx, dy) * (1 / FULL_TURN);
    }
  }
}
