import { workerData } from 'piscina';
import { CatalogIndex } from '../../catalog/CatalogIndex';
import type { CatalogWork } from '../../catalog/types';
import {
  readSale,
  type SaleDescription,
  type SaleFacts,
  type SaleMatch,
} from './readSale';

/** A `SaleReading` that gives a catalog work by its id. */
export interface SentReading {
  match: (Omit<SaleMatch, 'work'> & { work: CatalogWork | string }) | null;
  facts: SaleFacts;
}

const catalog = new CatalogIndex(JSON.parse(workerData));

/** Takes and returns JSON, which threads exchange faster than many small objects. */
export function readSales(salesJson: string): string {
  const sales: SaleDescription[] = JSON.parse(salesJson);
  const readings = sales.map((sale): SentReading => {
    const { match, facts } = readSale(sale, catalog);
    if (!match || !catalog.hasWork(match.work)) return { match, facts };
    const { work, description, doubt } = match;
    return { match: { work: work.id, description, doubt }, facts };
  });
  return JSON.stringify(readings);
}
