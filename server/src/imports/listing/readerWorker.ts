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

export interface ReaderTask {
  /** The catalog's works as JSON. It is the same in every task. */
  catalogBytes: SharedArrayBuffer;
  salesJson: string;
}

let cachedCatalog: CatalogIndex | undefined;

function loadCatalog(bytes: SharedArrayBuffer): CatalogIndex {
  cachedCatalog ??= new CatalogIndex(JSON.parse(Buffer.from(bytes).toString()));
  return cachedCatalog;
}

/** Takes and returns JSON, which threads exchange faster than many small objects. */
export function readSales({ catalogBytes, salesJson }: ReaderTask): string {
  const catalog = loadCatalog(catalogBytes);
  const sales: SaleDescription[] = JSON.parse(salesJson);
  const readings = sales.map((sale): SentReading => {
    const { match, facts } = readSale(sale, catalog);
    if (!match || !catalog.hasWork(match.work)) return { match, facts };
    const { work, description, doubt } = match;
    return { match: { work: work.id, description, doubt }, facts };
  });
  return JSON.stringify(readings);
}
