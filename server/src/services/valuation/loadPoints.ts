import { queryPreparedRows } from '../../db/preparedQuery';
import type { EpochDay } from '../../valuation/days';
import type { HistoryPoint } from '../../valuation/history';
import { decodePoints, type PointRun } from '../../valuation/pointRuns';

/** Each poster's points from `firstDay`, oldest first. None while it is unvalued. */
export async function loadPoints(
  posterIds: string[],
  firstDay: EpochDay,
): Promise<Map<string, HistoryPoint[]>> {
  const rows = await queryPreparedRows<{
    posterId: string;
    pointRuns: PointRun[];
  }>(
    `SELECT poster_id AS "posterId", point_runs AS "pointRuns"
     FROM value_estimates JOIN price_histories USING (poster_id)
     WHERE poster_id = ANY($posterIds)`,
    { posterIds },
  );
  return new Map(
    rows.map(row => [row.posterId, decodePoints(row.pointRuns, firstDay)]),
  );
}
