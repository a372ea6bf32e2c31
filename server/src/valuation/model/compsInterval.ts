import { MIN_COMP_COUNT } from '@foldline/contract';
import { mean, median } from 'es-toolkit';
import { isInCompWindow } from '../selectComps';
import { shrinkEstimate } from '../statistics';
import type { SaleRecord } from '../types';
import { calibrateWidths, MAX_REPLAYED_SALE_COUNT } from './calibration';
import { getLogPrice, type SoldPrinting } from './soldPrintings';

/** More replayed printings than this add time but no accuracy. */
const MAX_REPLAYED_PRINTING_COUNT = 2_000;

/** The mean absolute deviation of a standard normal distribution. */
const NORMAL_MEAN_DEVIATION = Math.sqrt(2 / Math.PI);

/** The variance of a sample's median, relative to that of its mean. */
const MEDIAN_VARIANCE_RATIO = Math.PI / 2;

/**
 * The standard deviation of the next log price around the median of `comps`.
 * A few comps can agree by chance, so their spread starts from the market's.
 */
export function getCompsSpread(
  comps: readonly SaleRecord[],
  saleVariance: number,
): number {
  const logPrices = comps.map(getLogPrice);
  const center = median(logPrices);
  const deviation = shrinkEstimate(
    logPrices.map(
      logPrice => Math.abs(logPrice - center) / NORMAL_MEAN_DEVIATION,
    ),
    mean,
    Math.sqrt(saleVariance),
  );
  return deviation * Math.sqrt(1 + MEDIAN_VARIANCE_RATIO / comps.length);
}

/** Finds the multiple of `getCompsSpread` that held 80% of past sales. */
export function calibrateCompsVerdict(
  printings: readonly SoldPrinting[],
  saleVariance: number,
): number {
  const scores = printings
    .filter(({ sales }) => sales.length > MIN_COMP_COUNT)
    .slice(0, MAX_REPLAYED_PRINTING_COUNT)
    .flatMap(({ sales }) =>
      sales.slice(-MAX_REPLAYED_SALE_COUNT).flatMap(sale => {
        const comps = sales.filter(
          other =>
            other.soldDay < sale.soldDay && isInCompWindow(other, sale.soldDay),
        );
        if (comps.length < MIN_COMP_COUNT) return [];
        const error = getLogPrice(sale) - median(comps.map(getLogPrice));
        return Math.abs(error) / getCompsSpread(comps, saleVariance);
      }),
    );
  return calibrateWidths(scores).verdict;
}
