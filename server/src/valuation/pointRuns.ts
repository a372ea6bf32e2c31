import type { EpochDay } from './days';
import type { HistoryPoint } from './history';

/**
 * Consecutive days whose points are equal. A value changes only when a sale
 * enters or leaves the comps, so a history is stored run-length encoded.
 */
export interface PointRun extends Omit<HistoryPoint, 'day'> {
  firstDay: EpochDay;
  lastDay: EpochDay;
}

function continuesRun(run: PointRun, point: HistoryPoint): boolean {
  return (
    point.day === run.lastDay + 1 &&
    point.lowCents === run.lowCents &&
    point.fairCents === run.fairCents &&
    point.highCents === run.highCents &&
    point.method === run.method &&
    point.cumulativeSaleCount === run.cumulativeSaleCount
  );
}

/** `points` must be oldest first. */
export function encodePoints(points: readonly HistoryPoint[]): PointRun[] {
  const runs: PointRun[] = [];
  for (const point of points) {
    const lastRun = runs.at(-1);
    if (lastRun && continuesRun(lastRun, point)) {
      lastRun.lastDay = point.day;
    } else {
      const { day, ...value } = point;
      runs.push({ firstDay: day, lastDay: day, ...value });
    }
  }
  return runs;
}

/** The points from `oldestDay` on, oldest first. */
export function decodePoints(
  runs: readonly PointRun[],
  oldestDay: EpochDay,
): HistoryPoint[] {
  const points: HistoryPoint[] = [];
  for (const run of runs) {
    const { lowCents, fairCents, highCents, method, cumulativeSaleCount } = run;
    const firstDay = Math.max(run.firstDay, oldestDay);
    for (let day = firstDay; day <= run.lastDay; day += 1) {
      points.push({
        day,
        lowCents,
        fairCents,
        highCents,
        method,
        cumulativeSaleCount,
      });
    }
  }
  return points;
}
