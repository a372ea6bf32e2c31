import type {
  PricePoint,
  Trend,
  TrendWindow,
  WorkValuationQuery,
} from '@foldline/contract';
import { adjustPrice } from '../../valuation/compsRule';
import { toIsoDate } from '../../valuation/days';
import {
  computeHistoryUpdate,
  type HistoryPoint,
} from '../../valuation/history';
import { encodePoints } from '../../valuation/pointRuns';
import {
  findMarketSpan,
  selectMarketRuns,
  toPriceChange,
  type MarketSpan,
} from '../../valuation/priceChange';
import {
  getValuedCopy,
  selectMatchingSales,
} from '../../valuation/selectComps';
import type { Caller } from '../accounts/caller';
import { loadPosterCopy, loadWorkCopy } from './loadCopies';
import type { CopyInMarket } from './loadMarket';
import { loadPoints } from './loadPoints';

/** More dots than this cannot be told apart on a phone's chart. */
const MAX_CHART_SALE_COUNT = 500;

function toPricePoint(point: HistoryPoint): PricePoint {
  const { day, lowCents, fairCents, highCents, method } = point;
  return { date: toIsoDate(day), lowCents, fairCents, highCents, method };
}

function listChartSales(
  { copy, market }: CopyInMarket,
  { firstDay, lastDay }: MarketSpan,
): Trend['sales'] {
  const valuedCopy = getValuedCopy(copy, market.sales, market.today);
  return selectMatchingSales(valuedCopy, market.sales)
    .filter(({ soldDay }) => soldDay > firstDay && soldDay <= lastDay)
    .slice(-MAX_CHART_SALE_COUNT)
    .map(sale => ({
      soldAt: toIsoDate(sale.soldDay),
      adjustedCents: Math.round(adjustPrice(sale, copy.grade)),
    }));
}

/** `points` are those of the window. A free user gets only the latest. */
function buildTrend(
  caller: Caller,
  copyInMarket: CopyInMarket,
  points: HistoryPoint[],
): Trend {
  const isLocked = caller.plan === 'free';
  const visiblePoints = isLocked ? points.slice(-1) : points;
  const span = findMarketSpan(selectMarketRuns(encodePoints(visiblePoints)), 0);
  return {
    ...toPriceChange(span),
    isLocked,
    points: visiblePoints.map(toPricePoint),
    sales: span ? listChartSales(copyInMarket, span) : [],
  };
}

export async function getPosterTrend(
  caller: Caller,
  posterId: string,
  window: TrendWindow,
  now: Date,
): Promise<Trend> {
  const copyInMarket = await loadPosterCopy(caller, posterId, now);
  const points = await loadPoints(posterId, copyInMarket.market.today - window);
  return buildTrend(caller, copyInMarket, points);
}

/** The history that a copy of the work would get if it were saved now. */
export async function getWorkTrend(
  caller: Caller,
  workId: string,
  query: WorkValuationQuery & { window: TrendWindow },
  now: Date,
): Promise<Trend> {
  const copyInMarket = await loadWorkCopy(caller, workId, query, now);
  const { copy, market } = copyInMarket;
  const points = computeHistoryUpdate(copy, market, null).points.filter(
    ({ day }) => day >= market.today - query.window,
  );
  return buildTrend(caller, copyInMarket, points);
}
