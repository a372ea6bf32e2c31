import { groupBy } from '../groupBy';
import { compareSales } from '../saleGroups';
import { getMean, getMedian, shrinkEstimate } from '../statistics';
import type { IdentifiedSale } from '../types';
import {
  fitPriceIndex,
  getCurrentLogPrice,
  getMedianLogPrice,
} from './priceIndex';
import { groupByPrinting, type SoldPrinting } from './soldPrintings';
import type { PriceIndex } from './types';

export interface TrainingRow extends SoldPrinting {
  workIndex: number;
  /** The printing's median log price at the latest market level. */
  logPrice: number;
}

export interface TrainingSet {
  /** One row per printing, so that an often sold one does not dominate the fit. */
  rows: TrainingRow[];
  priceIndex: PriceIndex;
  meanLogPrice: number;
  /** Of `logPrice` across `rows`. */
  totalVariance: number;
  saleVariance: number;
}

/** Keeps identical prices from producing a range of zero width. */
export const MIN_VARIANCE = 0.01;
const DEFAULT_SALE_VARIANCE = 0.15;

/** The median of (a − b)² for two independent standard normal values. */
const MEDIAN_SQUARED_DIFFERENCE = 0.91;

/** Estimated from consecutive sales of a printing, ignoring outliers. */
function estimateSaleVariance(
  printings: readonly SoldPrinting[],
  priceIndex: PriceIndex,
): number {
  const squaredSteps = printings.flatMap(({ sales }) => {
    const logPrices = sales.map(sale => getCurrentLogPrice(sale, priceIndex));
    return logPrices
      .slice(1)
      .map(
        (logPrice, index) =>
          (logPrice - logPrices[index]!) ** 2 / MEDIAN_SQUARED_DIFFERENCE,
      );
  });
  return Math.max(
    MIN_VARIANCE,
    shrinkEstimate(squaredSteps, getMedian, DEFAULT_SALE_VARIANCE),
  );
}

/** Each work's sales, in an order that does not depend on that of `sales`. */
function groupByWork(sales: readonly IdentifiedSale[]): IdentifiedSale[][] {
  const groups = groupBy(sales, ({ identity: { work } }) =>
    [work.titleKey, work.kind, work.credits[0], work.year, work.id].join(),
  );
  return [...groups]
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, group]) => group.sort(compareSales));
}

export function createTrainingSet(
  sales: readonly IdentifiedSale[],
): TrainingSet {
  const printings = groupByWork(sales).flatMap((workSales, workIndex) =>
    groupByPrinting(workSales).map(printing => ({ ...printing, workIndex })),
  );
  const lastDay = sales.reduce(
    (day, sale) => Math.max(day, sale.soldDay),
    -Infinity,
  );
  const priceIndex = fitPriceIndex(printings, lastDay);
  const rows = printings.map(printing => ({
    ...printing,
    logPrice: getMedianLogPrice(printing.sales, priceIndex),
  }));
  const meanLogPrice = getMean(rows.map(row => row.logPrice));
  const variance = getMean(rows.map(row => (row.logPrice - meanLogPrice) ** 2));
  return {
    rows,
    priceIndex,
    meanLogPrice,
    totalVariance: Math.max(MIN_VARIANCE, variance),
    saleVariance: estimateSaleVariance(printings, priceIndex),
  };
}
