import {
  getPercentChange,
  isExpiryChange,
  type TrendRanking,
  type TrendRankingQuery,
  type TrendRow,
} from '@foldline/contract';
import { sum, sumBy } from 'es-toolkit';
import { queryPreparedRows } from '../../db/preparedQuery';
import { toEpochDay, toIsoDate, type EpochDay } from '../../valuation/days';
import {
  findMarketSpan,
  sumDailyValues,
  toPriceChange,
  type MarketRun,
} from '../../valuation/priceChange';
import type { Caller } from '../accounts/caller';
import { ApiError } from '../ApiError';
import { getCollection } from '../collections/readCollections';

const PAGE_SIZE = 50;

// One JSON value parses several times faster than thousands of rows.
const HOLDINGS_SQL = `
  SELECT json_agg(json_build_array(
    id, printing_id, fair_cents, estimate.is_sample, market_runs
  )) AS tuples
  FROM posters
  LEFT JOIN value_estimates AS estimate ON estimate.poster_id = posters.id
  LEFT JOIN price_histories AS history ON history.poster_id = estimate.poster_id
  WHERE user_id = $userId AND sold_date IS NULL AND sold_price_cents IS NULL
    AND ($collectionId::uuid IS NULL OR collection_id = $collectionId)`;

/** The last three are null for an unvalued poster. */
type HoldingTuple = [
  posterId: string,
  printingId: string,
  fairCents: number | null,
  isSample: boolean | null,
  marketRuns: MarketRun[] | null,
];

/** Below any real change, which is at least -100. */
const NO_HISTORY_SORT_KEY = -101;

function toHolding(tuple: HoldingTuple, oldestDay: EpochDay) {
  const [posterId, printingId, fairCents, isSample, marketRuns] = tuple;
  const span = findMarketSpan(marketRuns ?? [], oldestDay);
  const sortKey = toPriceChange(span).percentChange ?? NO_HISTORY_SORT_KEY;
  return { posterId, printingId, fairCents, isSample, span, sortKey };
}

type Holding = ReturnType<typeof toHolding>;

function compareHoldings(first: Holding, second: Holding): number {
  return (
    second.sortKey - first.sortKey ||
    (second.fairCents ?? -1) - (first.fairCents ?? -1) ||
    (first.posterId < second.posterId ? -1 : 1)
  );
}

/** Copies of one printing share their sales. */
function countDistinctSales(holdings: Holding[]): number {
  const countsByPrinting = new Map<string, number>();
  for (const { printingId, span } of holdings) {
    const knownCount = countsByPrinting.get(printingId) ?? 0;
    countsByPrinting.set(
      printingId,
      Math.max(knownCount, span?.saleCount ?? 0),
    );
  }
  return sum([...countsByPrinting.values()]);
}

function sumHoldings(
  holdings: Holding[],
): Pick<TrendRanking, 'total' | 'points'> {
  const spans = holdings.map(({ span }) => span).filter(span => span !== null);
  const startCents = sumBy(spans, span => span.startCents);
  const changeCents = sumBy(spans, span => span.changeCents);
  const constantCents = sumBy(holdings, ({ fairCents, span }) =>
    span ? 0 : (fairCents ?? 0),
  );
  return {
    total: {
      startCents,
      changeCents,
      percentChange: getPercentChange(startCents, changeCents),
      expiryChangeCents: sumBy(
        spans.filter(isExpiryChange),
        span => span.changeCents,
      ),
      posterCount: spans.length,
      saleCount: countDistinctSales(holdings),
      isSample: holdings.some(({ isSample }) => isSample),
    },
    points: sumDailyValues(spans).map(({ day, fairCents }) => ({
      date: toIsoDate(day),
      fairCents: fairCents + constantCents,
    })),
  };
}

async function loadTrendRows(holdings: Holding[]): Promise<TrendRow[]> {
  const labels = await queryPreparedRows<
    Pick<TrendRow, 'posterId' | 'title' | 'displayImageKey'>
  >(
    `SELECT id AS "posterId", title, display_image_key AS "displayImageKey"
     FROM posters WHERE id = ANY($posterIds)`,
    { posterIds: holdings.map(({ posterId }) => posterId) },
  );
  const labelsById = new Map(labels.map(label => [label.posterId, label]));
  return holdings.flatMap(({ posterId, fairCents, span }) => {
    const label = labelsById.get(posterId);
    // The poster was deleted between the two queries.
    if (!label) return [];
    return {
      fairCents,
      sparklineCents: sumDailyValues(span ? [span] : []).map(
        value => value.fairCents,
      ),
      ...label,
      ...toPriceChange(span),
    };
  });
}

/** One page of the caller's posters by percent change, those without history last. */
export async function rankTrends(
  caller: Caller,
  { window, offset, collectionId }: TrendRankingQuery,
  now: Date,
): Promise<TrendRanking> {
  if (collectionId) await getCollection(caller, collectionId);
  if (caller.plan === 'free') {
    throw new ApiError('premium_required', 'Trends are part of Premium.');
  }
  const [row] = await queryPreparedRows<{ tuples: HoldingTuple[] | null }>(
    HOLDINGS_SQL,
    {
      userId: caller.id,
      collectionId: collectionId ?? null,
    },
  );
  const oldestDay = toEpochDay(now) - window;
  const holdings = (row?.tuples ?? [])
    .map(tuple => toHolding(tuple, oldestDay))
    .sort(compareHoldings);
  const nextOffset = offset + PAGE_SIZE;
  return {
    ...sumHoldings(holdings),
    rows: await loadTrendRows(holdings.slice(offset, nextOffset)),
    nextOffset: nextOffset < holdings.length ? nextOffset : null,
  };
}
