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
