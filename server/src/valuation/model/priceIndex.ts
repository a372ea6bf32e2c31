import { countBy, groupBy, mean, median, range, sum } from 'es-toolkit';
import { Matrix, solve } from 'ml-matrix';
import { DAYS_PER_YEAR, type EpochDay } from '../days';
import { getPrior } from '../prior/priorPrice';
import type { SaleRecord } from '../types';
import { UNFITTED_MODEL } from './defaults';
import { getLogPrice, type SoldPrinting } from './soldPrintings';
import type { PriceIndex } from './types';

/** A period is one year. Older sales share the last period. */
const PERIOD_COUNT = 30;
const PERIODS = range(PERIOD_COUNT);

const MIN_GUIDED_PRINTING_COUNT = 6;

// The prior is a steady trend plus swings that fade over SWING_YEARS.
// Both variances are relative to that of a single sale.
const TREND_VARIANCE = 0.001;
const SWING_VARIANCE = 0.05;
const SWING_YEARS = 8;

function getPeriod(sale: SaleRecord, lastDay: EpochDay): number {
  const period = Math.floor((lastDay - sale.soldDay) / DAYS_PER_YEAR);
  return Math.max(0, Math.min(period, PERIOD_COUNT - 1));
}

function createPriorCovariance(): Matrix {
  return new Matrix(
    PERIODS.map(first =>
      PERIODS.map(
        second =>
          TREND_VARIANCE * first * second +
          SWING_VARIANCE * Math.exp(-Math.abs(first - second) / SWING_YEARS),
      ),
    ),
  );
}

interface NormalEquations {
  gram: Matrix;
  moments: Matrix;
}

/** From price differences within one printing, after subtracting its mean. */
function compareRepeatSales(
  printings: readonly SoldPrinting[],
  lastDay: EpochDay,
): NormalEquations {
  const gram = Matrix.zeros(PERIOD_COUNT, PERIOD_COUNT);
  const moments = Matrix.zeros(PERIOD_COUNT, 1);
  for (const { sales } of printings) {
    const meanLogPrice = mean(sales.map(getLogPrice));
    const salesByPeriod = Object.entries(
      groupBy(sales, sale => getPeriod(sale, lastDay)),
    ).map(([period, group]) => [Number(period), group] as const);
    for (const [row, rowSales] of salesByPeriod) {
      const deviation = sum(
        rowSales.map(sale => getLogPrice(sale) - meanLogPrice),
      );
      moments.set(row, 0, moments.get(row, 0) + deviation);
      for (const [column, columnSales] of salesByPeriod) {
        const share =
          Number(row === column) - columnSales.length / sales.length;
        gram.set(row, column, gram.get(row, column) + rowSales.length * share);
      }
    }
  }
  return { gram, moments };
}

/**
 * From how far each printing sold from its guide price, so that one that sold
 * once counts too. The worse the guide fits, the less these equations weigh.
 */
function compareWithGuide(
  printings: readonly SoldPrinting[],
  lastDay: EpochDay,
): NormalEquations | null {
  const rows = printings.flatMap(({ identity, sales }) => {
    const { cents, source } = getPrior(identity);
    if (source !== 'guide') return [];
    const counts = countBy(sales, sale => getPeriod(sale, lastDay));
    return {
      periodShares: PERIODS.map(period => (counts[period] ?? 0) / sales.length),
      error: mean(sales.map(getLogPrice)) - Math.log(cents),
    };
  });
  if (rows.length < MIN_GUIDED_PRINTING_COUNT) return null;
  const shares = new Matrix(rows.map(row => row.periodShares)).center('column');
  const errors = Matrix.columnVector(rows.map(row => row.error)).center();
  const weight = Math.min(1, UNFITTED_MODEL.saleVariance / errors.variance());
  const weightedShares = shares.transpose().mul(weight);
  return {
    gram: weightedShares.mmul(shares),
    moments: weightedShares.mmul(errors),
  };
}

/**
 * Compares each sale only with its own printing's sales and guide price, so a
 * season of expensive consignments does not look like a rising market.
 */
export function fitPriceIndex(
  printings: readonly SoldPrinting[],
  lastDay: EpochDay,
): PriceIndex {
  const { gram, moments } = compareRepeatSales(printings, lastDay);
  const guided = compareWithGuide(printings, lastDay);
  if (guided) {
    gram.add(guided.gram);
    moments.add(guided.moments);
  }
  const prior = createPriorCovariance();
  const levels = solve(
    prior.mmul(gram).add(Matrix.eye(PERIOD_COUNT)),
    prior.mmul(moments),
  );
  return { lastDay, levels: levels.sub(levels.get(0, 0)).to1DArray() };
}

/** The sale's log price at the latest market level. */
export function getCurrentLogPrice(
  sale: SaleRecord,
  { lastDay, levels }: PriceIndex,
): number {
  return getLogPrice(sale) - (levels[getPeriod(sale, lastDay)] ?? 0);
}

export function getMedianLogPrice(
  sales: readonly SaleRecord[],
  priceIndex: PriceIndex,
): number {
  return median(sales.map(sale => getCurrentLogPrice(sale, priceIndex)));
}
