import type { PricePoint, Trend, TrendWindow } from '@foldline/contract';
import { adjustPrice } from '../../valuation/compsRule';
import { toEpochDay, toIsoDate, type EpochDay } from '../../valuation/days';
import type { HistoryPoint } from '../../valuation/history';
import {
  computePriceChange,
  NO_PRICE_CHANGE,
} from '../../valuation/priceChange';
import {
  getValuedCopy,
  selectMatchingSales,
} from '../../valuation/selectComps';
import type { Caller } from '../accounts/caller';
import { findOwnPoster } from '../posters/findOwnPoster';
import { loadCopy, type StoredCopy } from './loadMarket';
import { loadPoints } from './loadPoints';

/** More dots than this cannot be told apart on a phone's chart. */
const MAX_CHART_SALE_COUNT = 500;

function toPricePoint(point: HistoryPoint): PricePoint {
  const { day, lowCents, fairCents, highCents, method } = point;
  return { date: toIsoDate(day), lowCents, fairCents, highCents, method };
}

/** A sale on `firstDay` is part of the starting value, not of the change. */
async function loadChartSales(
  poster: StoredCopy,
  firstDay: EpochDay,
  now: Date,
): Promise<Trend['sales']> {
  const { copy, market } = await loadCopy(poster, now);
  const valuedCopy = getValuedCopy(copy, market.sales, market.today);
  return selectMatchingSales(valuedCopy, market.sales)
    .filter(sale => sale.soldDay > firstDay)
    .slice(-MAX_CHART_SALE_COUNT)
    .map(sale => ({
      soldAt: toIsoDate(sale.soldDay),
      adjustedCents: Math.round(adjustPrice(sale, copy.grade)),
    }));
}

/** The poster's history in the window. A free user gets only the latest point. */
export async function getTrend(
  caller: Caller,
  posterId: string,
  window: TrendWindow,
  now: Date,
): Promise<Trend> {
  const poster = await findOwnPoster(caller, posterId);
  const firstDay = toEpochDay(now) - window;
  const points = (await loadPoints([poster.id], firstDay)).get(poster.id) ?? [];
  if (caller.plan === 'free') {
    return {
      ...NO_PRICE_CHANGE,
      isLocked: true,
      points: points.slice(-1).map(toPricePoint),
      sales: [],
    };
  }
  return {
    ...computePriceChange(points),
    isLocked: false,
    points: points.map(toPricePoint),
    sales: await loadChartSales(poster.get(), firstDay, now),
  };
}
