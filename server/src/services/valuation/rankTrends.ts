import {
  getPercentChange,
  isExpiryChange,
  type TrendRanking,
  type TrendRankingQuery,
  type TrendRow,
} from '@foldline/contract';
import { keyBy, sumBy, uniqBy } from 'es-toolkit';
import { queryPreparedRows } from '../../db/preparedQuery';
import { toEpochDay, toIsoDate } from '../../valuation/days';
import {
  findMarketSpan,
  sumDailyValues,
  toPriceChange,
  type MarketRun,
  type MarketSpan,
} from '../../valuation/priceChange';
import type { Caller } from '../accounts/caller';
import { ApiError } from '../ApiError';
import { getCollection } from '../collections/readCollections';

const PAGE_SIZE = 50;

const HOLDINGS_SQL = `
  SELECT id, printing_id AS "printingId", fair_cents AS "fairCents",
    estimate.is_sample AS "isSample", market_runs AS "marketRuns"
  FROM posters
  LEFT JOIN value_estimates AS estimate ON estimate.poster_id = posters.id
  LEFT JOIN price_histories AS history ON history.poster_id = estimate.poster_id
  WHERE user_id = $userId AND sold_date IS NULL AND sold_price_cents IS NULL
    AND ($collectionId::uuid IS NULL OR collection_id = $collectionId)`;

interface HoldingRow {
  id: string;
  printingId: string;
  /** This and the following fields are null for an unvalued poster. */
  fairCents: number | null;
  isSample: boolean | null;
  marketRuns: MarketRun[] | null;
}

interface Holding {
  poster: HoldingRow;
  span: MarketSpan | null;
}

/** Below that of any real change, which is at least -100. */
const NO_HISTORY_SORT_KEY = -101;

function getSortKey({ span }: Holding): number {
  const percent = span && getPercentChange(span.startCents, span.changeCents);
  return percent ?? NO_HISTORY_SORT_KEY;
}

function compareHoldings(first: Holding, second: Holding): number {
  return (
    getSortKey(second) - getSortKey(first) ||
    (second.poster.fairCents ?? -1) - (first.poster.fairCents ?? -1) ||
    (first.poster.id < second.poster.id ? -1 : 1)
  );
}

function sumHoldings(
  holdings: Holding[],
): Pick<TrendRanking, 'total' | 'points'> {
  const spans = holdings.map(({ span }) => span).filter(span => span !== null);
  const startCents = sumBy(spans, span => span.startCents);
  const changeCents = sumBy(spans, span => span.changeCents);
  const constantCents = sumBy(holdings, ({ poster, span }) =>
    span ? 0 : (poster.fairCents ?? 0),
  );
  // Copies of one printing share their sales, unless one has autographed comps.
  const distinctMarkets = uniqBy(
    holdings,
    ({ poster, span }) => `${poster.printingId} ${span?.saleCount}`,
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
      saleCount: sumBy(distinctMarkets, ({ span }) => span?.saleCount ?? 0),
      isSample: holdings.some(({ poster }) => poster.isSample),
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
    { posterIds: holdings.map(({ poster }) => poster.id) },
  );
  const labelsById = keyBy(labels, ({ posterId }) => posterId);
  return holdings.flatMap(({ poster, span }) => {
    const label = labelsById[poster.id];
    // The poster was deleted between the two queries.
    if (!label) return [];
    return {
      ...label,
      ...toPriceChange(span),
      fairCents: poster.fairCents,
      sparklineCents: sumDailyValues(span ? [span] : []).map(
        value => value.fairCents,
      ),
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
  const posters = await queryPreparedRows<HoldingRow>(HOLDINGS_SQL, {
    userId: caller.id,
    collectionId: collectionId ?? null,
  });
  const oldestDay = toEpochDay(now) - window;
  const holdings = posters
    .map(poster => ({
      poster,
      span: findMarketSpan(poster.marketRuns ?? [], oldestDay),
    }))
    .sort(compareHoldings);
  const nextOffset = offset + PAGE_SIZE;
  return {
    ...sumHoldings(holdings),
    rows: await loadTrendRows(holdings.slice(offset, nextOffset)),
    nextOffset: nextOffset < holdings.length ? nextOffset : null,
  };
}
