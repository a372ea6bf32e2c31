import { HISTORY_DAYS, type HistoryUpdate } from './history';
import { decodePoints, encodePoints, type PointRun } from './pointRuns';

/** Drops the stale and expired points of `storedRuns`, and adds the update's. */
export function mergeHistory(
  storedRuns: readonly PointRun[],
  { points, stalePoints, state }: HistoryUpdate,
): PointRun[] {
  if (stalePoints === 'all') return encodePoints(points);
  const today = state.lastDay;
  // Today's stored point also goes when the poster has become unvalued.
  const replacedDays = new Set([today, ...points.map(({ day }) => day)]);
  const keptPoints = decodePoints(storedRuns, today - HISTORY_DAYS).filter(
    ({ day, method }) =>
      !replacedDays.has(day) && (stalePoints === 'none' || method === 'model'),
  );
  return encodePoints([...keptPoints, ...points].sort((a, b) => a.day - b.day));
}
