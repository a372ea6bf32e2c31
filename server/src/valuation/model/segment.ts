import { groupBy, median } from 'es-toolkit';
import { compareSales } from '../saleGroups';
import { shrinkEstimate } from '../statistics';
import type { IdentifiedSale } from '../types';
import { UNFITTED_MODEL } from './defaults';
import {
  fitPriceIndex,
  getCurrentLogPrice,
  getMedianLogPrice,
} from './priceIndex';
import { groupByPrinting, type SoldPrinting } from './soldPrintings';
import type { PriceIndex, PriceModel } from './types';

export interface PricedPrinting extends SoldPrinting {
  workIndex: number;
  /** The printing's median log price at the latest market level. */
  logPrice: number;
}

/** The sales of one kind's genuine printings, or of its reproductions. */
export interface Segment extends Pick<
  PriceModel,
  'priceIndex' | 'saleVariance'
> {
  printings: PricedPrinting[];
}

/** Keeps identical prices from producing a range of zero width. */
export const MIN_VARIANCE = 0.01;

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
    shrinkEstimate(squaredSteps, median, UNFITTED_MODEL.saleVariance),
  );
}

/** Each work's sales, in an order that does not depend on that of `sales`. */
function groupByWork(sales: readonly IdentifiedSale[]): IdentifiedSale[][] {
  const groups = groupBy(sales, ({ identity: { work } }) =>
    [work.titleKey, work.kind, work.credits[0], work.year, work.id].join(),
  );
  return Object.entries(groups)
    .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1))
    .map(([, group]) => group.sort(compareSales));
}

export function measureSegment(sales: readonly IdentifiedSale[]): Segment {
  const printings = groupByWork(sales).flatMap((workSales, workIndex) =>
    groupByPrinting(workSales).map(printing => ({ ...printing, workIndex })),
  );
  const lastDay = sales.reduce(
    (day, sale) => Math.max(day, sale.soldDay),
    -Infinity,
  );
  const priceIndex = fitPriceIndex(printings, lastDay);
  return {
    printings: printings.map(printing => ({
      ...printing,
      logPrice: getMedianLogPrice(printing.sales, priceIndex),
    })),
    priceIndex,
    saleVariance: estimateSaleVariance(printings, priceIndex),
  };
}
