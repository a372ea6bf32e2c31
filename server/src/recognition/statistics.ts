/** `share` is from 0 to 1. NaN when `values` is empty. */
export function getQuantile(values: ArrayLike<number>, share: number): number {
  return (
    new Float32Array(values).sort()[Math.round(share * (values.length - 1))] ??
    NaN
  );
}

/** NaN when `values` is empty. */
export function getMean(values: ArrayLike<number>): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index]!;
  return sum / values.length;
}

/** 0 when `items` is empty. */
export function getShare<Item>(
  items: Item[],
  predicate: (item: Item) => boolean,
): number {
  return items.filter(predicate).length / Math.max(1, items.length);
}

export function getMedian(values: ArrayLike<number>): number {
  return getQuantile(values, 0.5);
}

/**
 * The vertex of the parabola through three samples, relative to the middle one,
 * which must be the highest or the lowest.
 */
export function interpolatePeak(
  before: number,
  peak: number,
  after: number,
): number {
  return (before - after) / (2 * (before - 2 * peak + after)) || 0;
}
