import { RowError } from '../report';
import { openTable } from '../table/openTable';
import type { Table, TableRow } from '../table/Table';
import { SALE_ALIASES, type SaleField, type SaleValues } from './columns';
import { parseSaleRow, type SaleRow } from './parseSaleRow';
import { parseRowKey, type RowKey } from './saleKey';
import {
  detectSalesFormat,
  type SalesFileOptions,
  type SalesFormat,
} from './salesFormat';
import { detectShop } from './shops';
import { UnsoldError } from './status';

export interface RefusedRow {
  line: number;
  sale: null;
  title: string;
  error: RowError;
  /** The key of a row that is no completed sale. */
  unsoldKey: RowKey | null;
}

export type SalesFileRow = { line: number; sale: SaleRow } | RefusedRow;

export interface SalesFile {
  unreadColumnNames: string[];
  readRows(): AsyncGenerator<SalesFileRow>;
}

interface FileContext {
  table: Table<SaleField>;
  format: SalesFormat;
  options: SalesFileOptions;
}

function findUnsoldKey(
  values: SaleValues,
  { format, options }: FileContext,
): RowKey | null {
  try {
    return parseRowKey(values, format, options);
  } catch (error) {
    // Without an id or a date, the row was never stored.
    if (error instanceof RowError) return null;
    throw error;
  }
}

function parseOrder(
  tableRows: TableRow<SaleField>[],
  context: FileContext,
): SalesFileRow[] {
  const { table, format, options } = context;
  const writtenLines = tableRows.map(row => row.values);
  const rows = tableRows.flatMap(row => {
    if (!format.shop) return row;
    const values = format.shop.completeLine(row.values, writtenLines);
    return values ? { ...row, values } : [];
  });
  const orderLines = rows.map(row => row.values);

  return rows.flatMap((row): SalesFileRow | [] => {
    const { line, values } = row;
    const result = table.tryParseRow(row, () =>
      parseSaleRow(values, orderLines, format, options),
    );
    if (result === null) return [];
    if (!(result instanceof RowError)) return { line, sale: result };
    const unsoldKey =
      result instanceof UnsoldError ? findUnsoldKey(values, context) : null;
    return { line, sale: null, title: values.title, error: result, unsoldKey };
  });
}

/** A shop lists the lines of an order together. Any other row stands alone. */
async function* readRows(context: FileContext): AsyncGenerator<SalesFileRow> {
  let orderRows: TableRow<SaleField>[] = [];
  let previousOrder = '';
  for await (const row of context.table.readRows()) {
    const { order, order_record: record } = row.values;
    const currentOrder = context.format.shop ? order || record : '';
    if (currentOrder === '' || currentOrder !== previousOrder) {
      for (const parsed of parseOrder(orderRows, context)) yield parsed;
      orderRows = [];
    }
    orderRows.push(row);
    previousOrder = currentOrder;
  }
  yield* parseOrder(orderRows, context);
}

export async function openSalesFile(
  filePath: string,
  options: SalesFileOptions = {},
): Promise<SalesFile> {
  const genericTable = await openTable(filePath, SALE_ALIASES, options);
  const shop = detectShop(genericTable);
  const table = genericTable.withColumns({
    ...shop?.columns,
    ...options.columns,
  });
  const format = await detectSalesFormat(table, shop, options);
  return {
    unreadColumnNames: table.getUnreadColumnNames(),
    readRows: () => readRows({ table, format, options }),
  };
}
