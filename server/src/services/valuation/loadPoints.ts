import { queryRows } from '../../db/connection';
import { EPOCH_DATE, toIsoDate, type EpochDay } from '../../valuation/days';
import { groupBy } from '../../valuation/groupBy';
import type { HistoryPoint } from '../../valuation/history';

const POINTS_SQL = `
  SELECT poster_id AS "posterId", date - DATE '${EPOCH_DATE}' AS day,
    low_cents AS "lowCents", fair_cents AS "fairCents", high_cents AS "highCents",
    method, cumulative_sale_count AS "cumulativeSaleCount"
  FROM price_points
  WHERE poster_id = ANY(ARRAY(
    SELECT poster_id FROM value_estimates WHERE poster_id = ANY($posterIds)
  )) AND date >= $firstDate
  ORDER BY poster_id, date`;

/** Each poster's points from `firstDay`, oldest first. None while it is unvalued. */
export async function loadPoints(
  posterIds: string[],
  firstDay: EpochDay,
): Promise<Map<string, HistoryPoint[]>> {
  const rows = await queryRows<HistoryPoint & { posterId: string }>(
    POINTS_SQL,
    {
      posterIds,
      firstDate: toIsoDate(firstDay),
    },
  );
  return groupBy(rows, row => row.posterId);
}
