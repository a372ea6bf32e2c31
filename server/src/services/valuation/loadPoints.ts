import { queryRows } from '../../db/connection';
import { EPOCH_DATE, toIsoDate, type EpochDay } from '../../valuation/days';
import type { HistoryPoint } from '../../valuation/history';

const POINTS_SQL = `
  SELECT poster_id AS "posterId", (
    SELECT coalesce(json_agg(point), '[]') FROM (
      SELECT date - DATE '${EPOCH_DATE}' AS day, low_cents AS "lowCents",
        fair_cents AS "fairCents", high_cents AS "highCents", method,
        cumulative_sale_count AS "cumulativeSaleCount"
      FROM price_points
      WHERE poster_id = value_estimates.poster_id AND date >= $firstDate
      ORDER BY date
    ) AS point
  ) AS points
  FROM value_estimates WHERE poster_id = ANY($posterIds)`;

/** Each poster's points from `firstDay`, oldest first. None while it is unvalued. */
export async function loadPoints(
  posterIds: string[],
  firstDay: EpochDay,
): Promise<Map<string, HistoryPoint[]>> {
  const rows = await queryRows<{ posterId: string; points: HistoryPoint[] }>(
    POINTS_SQL,
    {
      posterIds,
      firstDate: toIsoDate(firstDay),
    },
  );
  return new Map(rows.map(({ posterId, points }) => [posterId, points]));
}
