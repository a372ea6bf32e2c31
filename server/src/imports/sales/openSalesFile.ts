import { createReport, type ImportReport } from '../report';
import { openTable } from '../table/openTable';
import { SALE_ALIASES, type SaleValues } from './columns';
import { parseSaleRow, type SaleRow } from './parseSaleRow';
import {
  detectSalesFormat,
  type SalesFileOptions,
  type SalesFormat,
} from './salesFormat';

export interface SalesFile {
  /** Streams the valid rows and records the others in `report`. */
  readSales(report?: ImportReport): AsyncGenerator<SaleRow>;
}

type RowParser = (row: { values: SaleValues }) => SaleRow | null;

/**
 * In an eBay orders report, an order of several items has a summary row with
 * no title, followed by one row per item.
 */
function createEbayRowParser(
  format: SalesFormat,
  options: SalesFileOptions,
): RowParser {
  let summary: SaleValues | undefined;
  return ({ values }) => {
    if (
      values.order &&
      values.sold_at &&
      !values.title &&
      !values.source_item_id
    ) {
      summary = values;
      return null;
    }
    return parseSaleRow(values, format, {
      ...options,
      source: options.source ?? 'eBay',
      soldAt:
        summary?.order === values.order ? summary.sold_at : options.soldAt,
    });
  };
}

export async function openSalesFile(
  filePath: string,
  options: SalesFileOptions = {},
): Promise<SalesFile> {
  const table = await openTable(filePath, SALE_ALIASES, options);
  const format = await detectSalesFormat(table, options);
  return {
    readSales(report = createReport()) {
      const parseRow: RowParser = format.isEbayReport
        ? createEbayRowParser(format, options)
        : ({ values }) => parseSaleRow(values, format, options);
      return table.parseRows(parseRow, report);
    },
  };
}
