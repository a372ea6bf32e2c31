import { hash } from 'node:crypto';
import { TREND_WINDOWS, type Grade } from '@foldline/contract';
import { adjustPrice, applyCompsRule } from './compsRule';
import type { EpochDay } from './days';
import { estimateValue } from './estimate';
import { getMarketItem, type Market } from './market';
import { isInCompWindow, selectMatchingSales } from './selectComps';
import { getSum } from './statistics';
import type {
  DayEstimate,
  Item,
  PriceRange,
  SaleRecord,
  Subject,
} from './types';

export const HISTORY_DAYS = Math.max(...TREND_WINDOWS);

export interface HistoryPoint extends PriceRange {
  day: EpochDay;
  method: DayEstimate['method'];
  /** The printing's sales of any age, up to and including `day`. */
  cumulativeSaleCount: number;
}

/** What a stored history was computed from. */
export interface HistoryState {
  lastDay: EpochDay;
  subjectDigest: string;
  /** Covers the printing's sales up to and including `lastDay`. */
  salesChecksum: string;
}

export interface HistoryUpdate {
  estimate: DayEstimate | null;
  /** Which stored points to delete before `points` are written. */
  stalePoints: 'all' | 'comps' | 'none';
  points: HistoryPoint[];
  state: HistoryState;
}

function getSubjectDigest(item: Item, grade: Grade, isSample: boolean): string {
  // A catalog import can link a poster to a work without changing what it is.
  const { workId, ...identityKeys } = item;
  return hash(
    'sha1',
    JSON.stringify([identityKeys, grade, isSample]),
    'base64',
  );
}

function selectSalesUntil(sales: readonly SaleRecord[], day: EpochDay) {
  return sales.filter(sale => sale.soldDay <= day);
}

function getSalesChecksum(sales: readonly SaleRecord[]): string {
  return [
    sales.length,
    getSum(sales.map(sale => sale.id)),
    getSum(sales.map(sale => Math.round(adjustPrice(sale, 'C10')))),
  ].join(':');
}

function findStalePoints(
  stored: HistoryState | null,
  subjectDigest: string,
  sales: readonly SaleRecord[],
): HistoryUpdate['stalePoints'] {
  if (stored?.subjectDigest !== subjectDigest) return 'all';
  const checksum = getSalesChecksum(selectSalesUntil(sales, stored.lastDay));
  return checksum === stored.salesChecksum ? 'none' : 'comps';
}

/** The comps rule's result on each day of the span that has enough comps. */
function computeDailyRanges(
  sales: readonly SaleRecord[],
  grade: Grade,
  firstDay: EpochDay,
  lastDay: EpochDay,
): Map<EpochDay, PriceRange> {
  const ranges = new Map<EpochDay, PriceRange>();
  let range: PriceRange | null = null;
  for (let day = firstDay; day <= lastDay; day += 1) {
    const haveCompsChanged =
      day === firstDay ||
      sales.some(
        sale => isInCompWindow(sale, day) !== isInCompWindow(sale, day - 1),
      );
    if (haveCompsChanged) {
      const comps = sales.filter(sale => isInCompWindow(sale, day));
      range = applyCompsRule(comps, grade);
    }
    if (range) ranges.set(day, range);
  }
  return ranges;
}

/**
 * Brings a poster's history from `stored` up to `market.today`.
 *
 * A new poster, a changed identity or grade, or a change to past sales rebuilds
 * the last `HISTORY_DAYS` from comps. The model answers only for today and for
 * days that passed since `stored`, never for days that are being rebuilt.
 */
export function computeHistoryUpdate(
  subject: Subject,
  market: Market,
  stored: HistoryState | null,
): HistoryUpdate {
  const { today } = market;
  const grade = subject.conditionGrade;
  const item = getMarketItem(subject, market);
  const sales = selectMatchingSales(item, market.sales);
  const subjectDigest = getSubjectDigest(item, grade, market.isSample);
  const stalePoints = findStalePoints(stored, subjectDigest, sales);

  const oldestDay = today - HISTORY_DAYS;
  const firstNewDay =
    stored && stalePoints !== 'all'
      ? Math.max(oldestDay, Math.min(stored.lastDay + 1, today))
      : today;
  const firstDay = stalePoints === 'none' ? firstNewDay : oldestDay;

  const points: HistoryPoint[] = [];
  const addPoint = (
    day: EpochDay,
    { lowCents, fairCents, highCents }: PriceRange,
    method: HistoryPoint['method'],
  ) => {
    const cumulativeSaleCount =
      sales.findLastIndex(sale => sale.soldDay <= day) + 1;
    points.push({
      day,
      lowCents,
      fairCents,
      highCents,
      method,
      cumulativeSaleCount,
    });
  };
  computeDailyRanges(sales, grade, firstDay, firstNewDay - 1).forEach(
    (range, day) => addPoint(day, range, 'comps'),
  );
  let estimate: DayEstimate | null = null;
  for (let day = firstNewDay; day <= today; day += 1) {
    estimate = estimateValue(item, grade, {
      ...market,
      today: day,
      sales: selectSalesUntil(market.sales, day),
    });
    if (estimate) addPoint(day, estimate, estimate.method);
  }

  const salesChecksum = getSalesChecksum(sales);
  return {
    estimate,
    stalePoints,
    points,
    state: { lastDay: today, subjectDigest, salesChecksum },
  };
}
