import { Piscina } from 'piscina';
import type { CatalogWork } from '../../catalog/types';
import type { ReaderTask, SentReading } from './readerWorker';
import type { SaleDescription, SaleReading } from './readSale';

export type SaleReader = (sales: SaleDescription[]) => Promise<SaleReading[]>;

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

function createThreadedReader(
  pool: Piscina<ReaderTask, string>,
  works: readonly CatalogWork[],
): SaleReader {
  const worksById = new Map(works.map(work => [work.id, work]));
  const catalogJson = JSON.stringify(works.map(omitRegularPrintings));
  const catalogBytes = new SharedArrayBuffer(Buffer.byteLength(catalogJson));
  Buffer.from(catalogBytes).write(catalogJson);

  const readSales: SaleReader = async sales => {
    const salesJson = JSON.stringify(sales.map(toDescription));
    const readings: SentReading[] = JSON.parse(
      await pool.run({ catalogBytes, salesJson }),
    );
    return readings.map(reading => toReading(reading, worksById));
  };
  // Each thread indexes the catalog now. A failure recurs with the first batch.
  void Promise.allSettled(pool.threads.map(() => readSales([])));
  return readSales;
}

/** The threads start at once, and each later holds a copy of the catalog. */
export function startReaderThreads(threadCount: number) {
  const pool = new Piscina<ReaderTask, string>({
    filename: require.resolve('./readerWorker'),
    name: 'readSales',
    minThreads: threadCount,
    maxThreads: threadCount,
    // A queued batch keeps a thread busy while this one is.
    concurrentTasksPerWorker: 2,
    // A batch's objects then die young, which reduces garbage collection.
    resourceLimits: { maxYoungGenerationSizeMb: 192 },
  });
  return {
    createReader: (works: readonly CatalogWork[]) =>
      createThreadedReader(pool, works),
    close: () => pool.destroy(),
  };
}

export type ReaderThreads = ReturnType<typeof startReaderThreads>;
