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
  /** Covers the printing's sales up to and including `lastDay`. */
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

export function getSalesChecksum(sales: readonly SaleRecord[]): string {
  return [
    sales.length,
    getSum(sales.map(sale => sale.id)),
    getSum(sales.map(sale => Math.round(adjustPrice(sale, 'C10')))),
  ].join(':');
}

export function findStalePoints(
  stored: HistoryState | null,
  subjectDigest: string,
  sales: readonly SaleRecord[],
): StalePoints {
  if (stored?.subjectDigest !== subjectDigest) return 'all';
  const checksum = getSalesChecksum(selectSalesUntil(sales, stored.lastDay));
  return checksum === stored.salesChecksum ? 'none' : 'comps';
}
