import { hash } from 'node:crypto';
import type { Grade } from '@foldline/contract';
import { adjustPrice } from './compsRule';
import type { EpochDay } from './days';
import { selectSalesUntil } from './selectComps';
import { getSum } from './statistics';
import type { Item, SaleRecord } from './types';

/** What a stored history was computed from. */
export interface HistoryState {
  lastDay: EpochDay;
  subjectDigest: string;
  /** The highest id among the printing's sales. A higher id is a new import. */
  lastSaleId: number;
  /** Covers the printing's sales up to `lastDay` and `lastSaleId`. */
  salesChecksum: string;
}

/** Which of a poster's stored points no longer hold. */
export type StalePoints = 'all' | 'comps' | 'none';

export function getSubjectDigest(
  item: Item,
  grade: Grade,
  isSample: boolean,
): string {
  // A catalog import can link a poster to a work without changing what it is.
  const { workId, ...identityKeys } = item;
  return hash(
    'sha1',
    JSON.stringify([identityKeys, grade, isSample]),
    'base64',
  );
}

function getSalesChecksum(sales: readonly SaleRecord[]): string {
  return [
    sales.length,
    getSum(sales.map(sale => sale.id)),
    getSum(sales.map(sale => Math.round(adjustPrice(sale, 'C10')))),
  ].join(':');
}

/** An added sale removes no point: the points from its date on are overwritten. */
export function findStalePoints(
  stored: HistoryState | null,
  subjectDigest: string,
  sales: readonly SaleRecord[],
): StalePoints {
  if (stored?.subjectDigest !== subjectDigest) return 'all';
  const checksum = getSalesChecksum(
    selectSalesUntil(sales, stored.lastDay).filter(
      sale => sale.id <= stored.lastSaleId,
    ),
  );
  return checksum === stored.salesChecksum ? 'none' : 'comps';
}

export function createHistoryState(
  lastDay: EpochDay,
  subjectDigest: string,
  sales: readonly SaleRecord[],
): HistoryState {
  return {
    lastDay,
    subjectDigest,
    lastSaleId: sales.reduce((id, sale) => Math.max(id, sale.id), 0),
    salesChecksum: getSalesChecksum(sales),
  };
}
