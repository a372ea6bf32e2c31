/** Interpolates linearly, ends included. `sortedValues` must not be empty. */
export function getQuantile(
  sortedValues: ArrayLike<number>,
  fraction: number,
): number {
  const position = (sortedValues.length - 1) * fraction;
  const lower = sortedValues[Math.floor(position)];
  const upper = sortedValues[Math.ceil(position)];
  if (lower === undefined || upper === undefined) {
    throw new RangeError('sortedValues must not be empty');
  }
  return lower + (upper - lower) * (position % 1);
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(new Float64Array(values).sort(), 0.5);
}

export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
