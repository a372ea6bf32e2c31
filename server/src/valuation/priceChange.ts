// The trend rule: which points a change is measured on, and how.
import { getPercentChange, type PriceChange } from '@foldline/contract';
import type { EpochDay } from './days';
import type { PointRun } from './pointRuns';

/** A tuple, because a ranking reads the runs of thousands of posters. */
export type MarketRun = [
  firstDay: EpochDay,
  lastDay: EpochDay,
  fairCents: number,
  cumulativeSaleCount: number,
];

/** The part of a history that lies within a trend's window. */
export interface MarketSpan {
  firstDay: EpochDay;
  lastDay: EpochDay;
  startCents: number;
  changeCents: number;
  /** A sale on `firstDay` is part of the starting value, not of the change. */
  saleCount: number;
  runs: MarketRun[];
}

/**
 * The points from comps, and none while the model values the poster, so that a
 * refit never looks like a market move.
 */
export function selectMarketRuns(runs: readonly PointRun[]): MarketRun[] {
  if (runs.at(-1)?.method !== 'comps') return [];
  return runs
    .filter(run => run.method === 'comps')
    .map(run => [
      run.firstDay,
      run.lastDay,
      run.fairCents,
      run.cumulativeSaleCount,
    ]);
}

/** Null when `marketRuns` has fewer than two points from `oldestDay` on. */
export function findMarketSpan(
  marketRuns: readonly MarketRun[],
  oldestDay: EpochDay,
): MarketSpan | null {
  const runs = marketRuns.filter(([, lastDay]) => lastDay >= oldestDay);
  if (runs.length === 0) return null;
  const [runStartDay, , startCents, startSaleCount] = runs[0]!;
  const [, lastDay, endCents, endSaleCount] = runs.at(-1)!;
  const firstDay = Math.max(runStartDay, oldestDay);
  if (firstDay === lastDay) return null;
  return {
    firstDay,
    lastDay,
    startCents,
    changeCents: endCents - startCents,
    saleCount: endSaleCount - startSaleCount,
    runs,
  };
}

export function toPriceChange(span: MarketSpan | null): PriceChange {
  return {
    percentChange: span && getPercentChange(span.startCents, span.changeCents),
    changeCents: span && span.changeCents,
    spanDays: span && span.lastDay - span.firstDay,
    saleCount: span && span.saleCount,
  };
}

/**
 * The sum of `spans` on each day that any of them covers, oldest first. Outside
 * its own points a span keeps its nearest value, so its start is not a move.
 */
export function sumDailyValues(
  spans: readonly MarketSpan[],
): { day: EpochDay; fairCents: number }[] {
  const stepsByDay = new Map<EpochDay, number>();
  let firstDay = Infinity;
  let lastDay = -Infinity;
  let fairCents = 0;
  for (const span of spans) {
    firstDay = Math.min(firstDay, span.firstDay);
    lastDay = Math.max(lastDay, span.lastDay);
    fairCents += span.startCents;
    let previousCents = span.startCents;
    for (const [day, , cents] of span.runs) {
      if (cents === previousCents) continue;
      stepsByDay.set(day, (stepsByDay.get(day) ?? 0) + cents - previousCents);
      previousCents = cents;
    }
  }
  const values = [];
  for (let day = firstDay; day <= lastDay; day += 1) {
    fairCents += stepsByDay.get(day) ?? 0;
    values.push({ day, fairCents });
  }
  return values;
}
