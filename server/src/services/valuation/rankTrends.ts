import type { TrendRanking, TrendRow, TrendWindow } from '@foldline/contract';
import { queryPreparedRows } from '../../db/preparedQuery';
import { EPOCH_DATE, toEpochDay } from '../../valuation/days';
import type { HistoryPoint } from '../../valuation/history';
import {
  computePriceChange,
  getPercentChange,
  selectMarketPoints,
} from '../../valuation/priceChange';
import type { Caller } from '../accounts/caller';
import { ApiError } from '../ApiError';
import { loadPoints } from './loadPoints';

const PAGE_SIZE = 50;

type RankedPoster = Pick<
  TrendRow,
  'posterId' | 'title' | 'displayImageKey' | 'fairCents'
>;

interface RankingRow {
  page: RankedPoster[];
  posterCount: number;
  /** The remaining fields cover only posters that have history. */
  historyCount: number;
  startCents: number;
  endCents: number;
  isSample: boolean;
}

// "startCents" is null exactly where selectMarketPoints() returns no points.
const RANKING_SQL = `
  WITH changes AS (
    SELECT posters.id AS "posterId", title,
      display_image_key AS "displayImageKey", estimate.fair_cents AS "fairCents",
      estimate.is_sample AS "isSample",
      CASE WHEN estimate.method = 'comps' THEN (
        SELECT (run -> 'fairCents')::bigint
        FROM jsonb_array_elements(
          (SELECT point_runs FROM price_histories WHERE poster_id = posters.id)
        ) WITH ORDINALITY AS runs(run, position)
        WHERE (run -> 'lastDay')::integer >= $firstDay AND run ->> 'method' = 'comps'
          AND greatest((run -> 'firstDay')::integer, $firstDay)
            < (estimate.computed_at AT TIME ZONE 'UTC')::date - DATE '${EPOCH_DATE}'
        ORDER BY position LIMIT 1
      ) END AS "startCents"
    FROM posters
    LEFT JOIN value_estimates AS estimate ON estimate.poster_id = posters.id
    WHERE user_id = $userId
  )
  SELECT
    to_json(ARRAY(
      SELECT changes FROM changes
      ORDER BY "fairCents"::float8 / nullif("startCents", 0) DESC NULLS LAST,
        "fairCents" DESC NULLS LAST, "posterId"
      LIMIT ${PAGE_SIZE} OFFSET $offset
    )) AS page,
    (SELECT count(*) FROM changes) AS "posterCount",
    count(*) AS "historyCount",
    coalesce(sum("startCents"), 0)::bigint AS "startCents",
    coalesce(sum("fairCents"), 0)::bigint AS "endCents",
    coalesce(bool_or("isSample"), false) AS "isSample"
  FROM changes WHERE "startCents" IS NOT NULL`;

function toTrendRow(poster: RankedPoster, points: HistoryPoint[]): TrendRow {
  const { posterId, title, displayImageKey, fairCents } = poster;
  return {
    posterId,
    title,
    displayImageKey,
    fairCents,
    ...computePriceChange(points),
    sparklineCents: selectMarketPoints(points).map(point => point.fairCents),
  };
}

/** One page of the caller's posters by percent change, those without history last. */
export async function rankTrends(
  caller: Caller,
  { window, offset }: { window: TrendWindow; offset: number },
  now: Date,
): Promise<TrendRanking> {
  if (caller.plan === 'free') {
    throw new ApiError('premium_required', 'Trends are part of Premium.');
  }
  const firstDay = toEpochDay(now) - window;
  const [ranking] = await queryPreparedRows<RankingRow>(RANKING_SQL, {
    userId: caller.id,
    firstDay,
    offset,
  });
  if (!ranking) throw new Error('RANKING_SQL returned no aggregate row');
  const { page, posterCount, historyCount, startCents, endCents } = ranking;
  const pointsByPoster = await loadPoints(
    page.map(poster => poster.posterId),
    firstDay,
  );
  return {
    total: {
      changeCents: endCents - startCents,
      percentChange: getPercentChange(startCents, endCents),
      posterCount: historyCount,
      isSample: ranking.isSample,
    },
    rows: page.map(poster =>
      toTrendRow(poster, pointsByPoster.get(poster.posterId) ?? []),
    ),
    nextOffset: offset + PAGE_SIZE < posterCount ? offset + PAGE_SIZE : null,
  };
}
