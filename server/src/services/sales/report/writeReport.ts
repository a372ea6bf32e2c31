import { createWriteStream } from 'node:fs';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { chunk, mapValues } from 'es-toolkit';
import type { Transaction } from 'sequelize';
import type { RefusedRow } from '../../../imports/sales/openSalesFile';
import { listSaleIds } from '../saleImports';
import type { AcceptedRow } from '../SaleWriter';
import { formatSaleKey } from '../StoredSales';
import { loadReportedSales } from './loadReportedSales';
import { SALE_COLUMNS } from './reportColumns';

const BATCH_SIZE = 5_000;
const OUTCOMES = {
  added: 'added',
  updated: 'updated',
  unchanged: 'already held',
};

function writeCsv(
  records: AsyncIterable<object>,
  columns: string[],
  output: Writable,
): Promise<void> {
  const csv = stringify({
    header: true,
    columns,
    bom: true,
    escape_formulas: true,
  });
  return pipeline(records, csv, output);
}

/** Writes one line for each row of an imported file, in the file's order. */
export function writeRowReport(
  filePath: string,
  rows: (AcceptedRow | RefusedRow)[],
  now: Date,
  transaction: Transaction,
): Promise<void> {
  async function* generateRecords() {
    for (const batch of chunk(rows, BATCH_SIZE)) {
      const keys = batch.flatMap(row => row.sale ?? []);
      const sales = await loadReportedSales(
        '(source_item_id, sold_at) IN (SELECT * FROM unnest($itemIds::text[], $dates::date[]))',
        {
          itemIds: keys.map(key => key.sourceItemId),
          dates: keys.map(key => key.soldAt),
        },
        now,
        transaction,
      );
      const salesByKey = new Map(
        sales.map(sale => [formatSaleKey(sale), sale]),
      );
      for (const row of batch) {
        const { line } = row;
        if (row.sale === null) {
          const { title, error } = row;
          yield {
            line,
            outcome: 'refused',
            title,
            is_comp: 'no',
            reason: error.message,
          };
          continue;
        }
        const sale = salesByKey.get(formatSaleKey(row.sale));
        const cells = sale && mapValues(SALE_COLUMNS, getCell => getCell(sale));
        yield { line, outcome: OUTCOMES[row.outcome], ...cells };
      }
    }
  }
  const columns = ['line', 'outcome', ...Object.keys(SALE_COLUMNS)];
  return writeCsv(generateRecords(), columns, createWriteStream(filePath));
}

/** Writes one line for each stored sale, or for each that `importId` holds. */
export async function writeSalesReport(
  output: Writable,
  importId: number | null,
  now = new Date(),
): Promise<void> {
  const allSaleIds = await listSaleIds(importId);
  async function* generateRecords() {
    for (const saleIds of chunk(allSaleIds, BATCH_SIZE)) {
      const sales = await loadReportedSales(
        'id = ANY($saleIds)',
        { saleIds },
        now,
      );
      yield* sales.map(sale =>
        mapValues(SALE_COLUMNS, getCell => getCell(sale)),
      );
    }
  }
  await writeCsv(generateRecords(), Object.keys(SALE_COLUMNS), output);
}
