import { queryPreparedRows } from '../../db/preparedQuery';
import type { EpochDay } from '../../valuation/days';
import type { HistoryPoint } from '../../valuation/history';
import { decodePoints, type PointRun } from '../../valuation/pointRuns';

/** The poster's points from `oldestDay`, oldest first. None while it is unvalued. */
export async function loadPoints(
  posterId: string,
  oldestDay: EpochDay,
): Promise<HistoryPoint[]> {
  const [row] = await queryPreparedRows<{ pointRuns: PointRun[] }>(
    `SELECT point_runs AS "pointRuns"
     FROM value_estimates JOIN price_histories USING (poster_id)
     WHERE poster_id = $posterId`,
    { posterId },
  );
  return decodePoints(row?.pointRuns ?? [], oldestDay);
}
