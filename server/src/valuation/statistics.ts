/** Interpolates linearly, ends included, unlike es-toolkit's `percentile`. */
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

/** How many observations a default is worth in `shrinkEstimate`. */
const DEFAULT_WEIGHT = 10;

/** Moves from `defaultValue` to the statistic as `values` grows in number. */
export function shrinkEstimate(
  values: readonly number[],
  getStatistic: (values: readonly number[]) => number,
  defaultValue: number,
): number {
  if (values.length === 0) return defaultValue;
  const share = values.length / (values.length + DEFAULT_WEIGHT);
  return share * getStatistic(values) + (1 - share) * defaultValue;
}
