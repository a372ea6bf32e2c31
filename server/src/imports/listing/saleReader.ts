import { Piscina } from 'piscina';
import type { CatalogIndex } from '../../catalog/CatalogIndex';
import type { CatalogWork } from '../../catalog/types';
import type { SentReading } from './readerWorker';
import { readSale, type SaleDescription, type SaleReading } from './readSale';

export interface SaleReader {
  readSales(sales: SaleDescription[]): Promise<SaleReading[]>;
  close(): Promise<void>;
}

function toDescription(sale: SaleDescription): SaleDescription {
  const { source, title, credits, soldAt, conditionText, statedFacts } = sale;
  return { source, title, credits, soldAt, conditionText, statedFacts };
}

/** Only variants and later years affect a reading. The rest is half the catalog's size. */
function omitRegularPrintings(work: CatalogWork): CatalogWork {
  const printings = work.printings.filter(
    ({ variantKey, year }) => variantKey !== '' || year !== work.year,
  );
  return { ...work, printings };
}

function toReading(
  { match, facts }: SentReading,
  worksById: Map<string, CatalogWork>,
): SaleReading {
  if (!match) return { match, facts };
  const { description, doubt } = match;
  const work =
    typeof match.work === 'string' ? worksById.get(match.work) : match.work;
  if (!work)
    throw new Error(`A reader thread returned the unknown work ${match.work}`);
  return { match: { work, description, doubt }, facts };
}

/** Each thread holds a copy of `catalog`. With none, sales are read on this one. */
export function createSaleReader(
  catalog: CatalogIndex,
  threadCount: number,
): SaleReader {
  if (threadCount === 0) {
    return {
      readSales: async sales => sales.map(sale => readSale(sale, catalog)),
      close: async () => {},
    };
  }
  const works = catalog.listWorks();
  const worksById = new Map(works.map(work => [work.id, work]));
  const pool = new Piscina<string, string>({
    filename: require.resolve('./readerWorker'),
    name: 'readSales',
    workerData: JSON.stringify(works.map(omitRegularPrintings)),
    minThreads: threadCount,
    maxThreads: threadCount,
    // A queued batch keeps a thread busy while this one is.
    concurrentTasksPerWorker: 2,
  });
  return {
    async readSales(sales) {
      const json = await pool.run(JSON.stringify(sales.map(toDescription)));
      const readings: SentReading[] = JSON.parse(json);
      return readings.map(reading => toReading(reading, worksById));
    },
    close: () => pool.destroy(),
  };
}
