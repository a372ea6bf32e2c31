import {
  COMP_WINDOW_DAYS,
  TREND_WINDOWS,
  type Grade,
} from '@foldline/contract';
import { applyCompsRule } from './compsRule';
import type { EpochDay } from './days';
import { estimateValue } from './estimate';
import {
  createHistoryState,
  findStalePoints,
  type HistoryState,
  type StalePoints,
} from './historyState';
import type { Market } from './market';
import {
  getValuedCopy,
  isInCompWindow,
  selectMatchingSales,
  selectSalesUntil,
} from './selectComps';
import type { Copy, DayEstimate, PriceRange, SaleRecord } from './types';

export const HISTORY_DAYS = Math.max(...TREND_WINDOWS);

type PointValue = PriceRange & Pick<DayEstimate, 'method'>;

export interface HistoryPoint extends PointValue {
  day: EpochDay;
  /** The printing's sales of any age, up to and including `day`. */
  cumulativeSaleCount: number;
}

export interface HistoryUpdate {
  estimate: DayEstimate | null;
  /** To be dropped before `points` are added. */
  stalePoints: StalePoints;
  points: HistoryPoint[];
  state: HistoryState;
}

/** The comps rule's result on each day of the span that has enough comps. */
function computeCompsValues(
  sales: readonly SaleRecord[],
  grade: Grade,
  firstDay: EpochDay,
  lastDay: EpochDay,
): Map<EpochDay, PointValue> {
  const values = new Map<EpochDay, PointValue>();
  // The days on which a sale enters or leaves the window.
  const changeDays = new Set(
    sales.flatMap(({ soldDay }) => [soldDay, soldDay + COMP_WINDOW_DAYS + 1]),
  );
  let range: PriceRange | null = null;
  for (let day = firstDay; day <= lastDay; day += 1) {
    if (day === firstDay || changeDays.has(day)) {
      const comps = sales.filter(sale => isInCompWindow(sale, day));
      range = applyCompsRule(comps, grade);
    }
    if (range) values.set(day, { ...range, method: 'comps' });
  }
  return values;
}

/** Each day's estimate from `firstDay` to today, from the sales made by that day. */
function computeEstimates(
  copy: Copy,
  market: Market,
  firstDay: EpochDay,
): Map<EpochDay, DayEstimate> {
  const estimates = new Map<EpochDay, DayEstimate>();
  for (let today = firstDay; today <= market.today; today += 1) {
    const sales = selectSalesUntil(market.sales, today);
    const estimate = estimateValue(copy, { ...market, today, sales });
    if (estimate) estimates.set(today, estimate);
  }
  return estimates;
}

function createPoint(
  day: EpochDay,
  { lowCents, fairCents, highCents, method }: PointValue,
  sales: readonly SaleRecord[],
): HistoryPoint {
  const cumulativeSaleCount =
    sales.findLastIndex(sale => sale.soldDay <= day) + 1;
  return { day, lowCents, fairCents, highCents, method, cumulativeSaleCount };
}

/**
 * Brings a poster's history from `stored` up to `market.today`.
 *
 * No stored history, a change to or from samples, or a removed sale rebuilds
 * the last
 * `HISTORY_DAYS` from comps, and an added sale rebuilds them from its date. The
 * model answers only for today and for days that passed since `stored`.
 */
export function computeHistoryUpdate(
  copy: Copy,
  market: Market,
  stored: HistoryState | null,
): HistoryUpdate {
  const { today, isSample } = market;
  const valuedCopy = getValuedCopy(copy, market.sales, today);
  const sales = selectMatchingSales(valuedCopy, market.sales);
  const stalePoints = findStalePoints(stored, isSample, sales);

  const oldestDay = today - HISTORY_DAYS;
  const firstNewDay =
    stored && stalePoints !== 'all'
      ? Math.max(oldestDay, Math.min(stored.lastDay + 1, today))
      : today;
  const firstAddedSale = sales.find(
    sale => stored && sale.id > stored.lastSaleId,
  );
  const firstDay =
    stalePoints === 'none'
      ? Math.max(oldestDay, firstAddedSale?.soldDay ?? firstNewDay)
      : oldestDay;

  const rebuiltValues = computeCompsValues(
    sales,
    copy.grade,
    firstDay,
    firstNewDay - 1,
  );
  const newValues = computeEstimates(valuedCopy, market, firstNewDay);
  const points = [...rebuiltValues, ...newValues].map(([day, value]) =>
    createPoint(day, value, sales),
  );
  return {
    estimate: newValues.get(today) ?? null,
    stalePoints,
    points,
    state: createHistoryState(today, isSample, sales),
  };
}
