import { Readable } from 'node:stream';
import type { SaleLinker } from '../../imports/listing/SaleLinker';
import type { SaleReader } from '../../imports/listing/saleReader';
import type {
  RefusedRow,
  SalesFile,
  SalesFileRow,
} from '../../imports/sales/openSalesFile';
import type { LinkedRow } from './SaleWriter';

const BATCH_SIZE = 5_000;
/** Later batches are parsed and read while PostgreSQL inserts this one. */
const PENDING_BATCH_COUNT = 4;

async function* readBatches(file: SalesFile): AsyncGenerator<SalesFileRow[]> {
  let batch: SalesFileRow[] = [];
  for await (const row of file.readRows()) {
    batch.push(row);
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

async function linkBatch(
  rows: SalesFileRow[],
  linker: SaleLinker,
  readSales?: SaleReader,
): Promise<(LinkedRow | RefusedRow)[]> {
  const readings = await readSales?.(rows.flatMap(row => row.sale ?? []));
  return rows.map(row => {
    if (row.sale === null) return row;
    const { line, sale } = row;
    return { line, sale, link: linker.linkOrDefer(sale, readings?.shift()) };
  });
}

/**
 * Streams the file's rows in batches, with each sale linked or deferred. Without
 * `readSales`, titles are read on this thread.
 */
export function readLinkedRows(
  file: SalesFile,
  linker: SaleLinker,
  readSales?: SaleReader,
): AsyncIterable<(LinkedRow | RefusedRow)[]> {
  return Readable.from(readBatches(file)).map(
    (rows: SalesFileRow[]) => linkBatch(rows, linker, readSales),
    { concurrency: PENDING_BATCH_COUNT },
  );
}
