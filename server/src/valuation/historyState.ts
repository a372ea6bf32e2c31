import { sumBy } from 'es-toolkit';
import { adjustPrice } from './compsRule';
import type { EpochDay } from './days';
import { selectSalesUntil } from './selectComps';
import type { SaleRecord } from './types';

/** What a stored history was computed from. */
export interface HistoryState {
  lastDay: EpochDay;
  isSample: boolean;
  /** The highest id among the printing's sales. A higher id is a new import. */
  lastSaleId: number;
  /** Covers the printing's sales up to `lastDay` and `lastSaleId`. */
  salesChecksum: string;
}

/** Which of a poster's stored points no longer hold. */
export type StalePoints = 'all' | 'comps' | 'none';

function getSalesChecksum(sales: readonly SaleRecord[]): string {
  return [
    sales.length,
    sumBy(sales, sale => sale.id),
    sumBy(sales, sale => Math.round(adjustPrice(sale, 'C10'))),
  ].join(':');
}

/** An added sale removes no point: the points from its date on are overwritten. */
export function findStalePoints(
  stored: HistoryState | null,
  isSample: boolean,
  sales: readonly SaleRecord[],
): StalePoints {
  if (stored?.isSample !== isSample) return 'all';
  const checksum = getSalesChecksum(
    selectSalesUntil(sales, stored.lastDay).filter(
      sale => sale.id <= stored.lastSaleId,
    ),
  );
  return checksum === stored.salesChecksum ? 'none' : 'comps';
}

export function createHistoryState(
  lastDay: EpochDay,
  isSample: boolean,
  sales: readonly SaleRecord[],
): HistoryState {
  return {
    lastDay,
    isSample,
    lastSaleId: sales.reduce((id, sale) => Math.max(id, sale.id), 0),
    salesChecksum: getSalesChecksum(sales),
  };
}
