import { createHash } from 'node:crypto';
import {
  assignColumns,
  formatCount,
  MAX_LISTED_REFUSAL_COUNT,
  type ImportColumn,
  type ImportOptions,
  type ImportPreview,
  type ImportRefusal,
  type IsoDate,
} from '@foldline/contract';
import { compact, uniq } from 'es-toolkit';
import { quoteValue, RowError } from '../report';
import { detectCellFormat } from './cellFormat';
import { guessColumns, guessKind } from './guessColumns';
import { formatCellText, readRow } from './readRow';
import {
  SheetError,
  type Cell,
  type PosterRow,
  type Sheet,
  type SheetRow,
} from './types';

const MAX_EXAMPLE_LENGTH = 80;

export interface PlannedPoster {
  /** Equal for rows with the same cells, in any file. */
  rowKey: string;
  poster: PosterRow;
}

export interface ImportPlan {
  posters: PlannedPoster[];
  isExport: boolean;
  preview: Omit<
    ImportPreview,
    'id' | 'fileName' | 'duplicateCount' | 'firstPoster'
  >;
}

type UnreadCell = Cell & { line: number };

function selectSheet(sheets: Sheet[], sheetName?: string): Sheet {
  const sheet = sheets.find(({ name }) => (sheetName ?? name) === name);
  if (sheet) return sheet;
  throw new SheetError(
    `This file has no sheet ${quoteValue(sheetName ?? '')}.`,
  );
}

function selectColumns(
  sheet: Sheet,
  changes: ImportColumn[] = [],
): ImportColumn[] {
  const unknown = changes.find(({ header }) => !sheet.headers.includes(header));
  if (unknown) {
    throw new SheetError(
      `This file has no column ${quoteValue(unknown.header)}.`,
    );
  }
  return assignColumns(guessColumns(sheet), changes);
}

function computeRowKey({ cells }: SheetRow): string {
  return createHash('sha256')
    .update(JSON.stringify(compact(cells).sort()))
    .digest('base64');
}

/** One sentence for each column. */
function describeUnreadCells(unreadCells: UnreadCell[]): string[] {
  return uniq(unreadCells.map(cell => cell.header)).map(header => {
    const cells = unreadCells.filter(cell => cell.header === header);
    const [{ text, line }] = cells as [UnreadCell];
    const others =
      cells.length > 1
        ? ` and ${formatCount(cells.length - 1, 'more cell')}`
        : '';
    return `${header}: ${quoteValue(text)} on line ${line}${others} will go to the notes instead.`;
  });
}

/** Reads a sheet's rows as posters under `options`. Stores nothing. */
export function planImport(
  sheets: Sheet[],
  options: ImportOptions,
  today: IsoDate,
): ImportPlan {
  const sheet = selectSheet(sheets, options.sheetName);
  const columns = selectColumns(sheet, options.columns);
  const { kind = guessKind(sheet) } = options;
  const { format, assumedDateOrder } = detectCellFormat(
    sheet,
    columns,
    today,
    options.dateOrder,
  );

  const posters: PlannedPoster[] = [];
  const refusals: ImportRefusal[] = [];
  const unreadCells: UnreadCell[] = [];
  for (const row of sheet.rows) {
    const { line } = row;
    try {
      const reading = readRow(row, columns, format);
      posters.push({
        rowKey: computeRowKey(row),
        poster: { ...(kind && { kind }), ...reading.poster },
      });
      unreadCells.push(...reading.unreadCells.map(cell => ({ ...cell, line })));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      refusals.push({ line, reason: `This row ${error.message}.` });
    }
  }

  const hasIncompleteSale = columns.some(
    ({ header, field }) =>
      (field === 'soldPriceCents' || field === 'soldDate') &&
      unreadCells.some(cell => cell.header === header),
  );
  const findExample = (index: number) =>
    sheet.rows.find(row => row.cells[index])?.cells[index] ?? '';
  return {
    posters,
    isExport: sheet.isExport,
    preview: {
      sheetName: sheet.name,
      sheetNames: compact(sheets.map(({ name }) => name)),
      rowCount: sheet.rows.length,
      sortedCount: posters.filter(({ poster }) => poster.collectionName).length,
      refusedCount: refusals.length,
      refusals: refusals.slice(0, MAX_LISTED_REFUSAL_COUNT),
      columns: columns.map((column, index) => ({
        ...column,
        example: formatCellText(findExample(index), null).slice(
          0,
          MAX_EXAMPLE_LENGTH,
        ),
      })),
      kind,
      dateOrder: assumedDateOrder,
      warnings: compact([
        sheets.length > 1 &&
          `Only the sheet ${quoteValue(sheet.name ?? '')} is imported. For another sheet, import the file again.`,
        assumedDateOrder &&
          `A date such as 3/4/2020 is read as ${assumedDateOrder === 'mdy' ? 'March 4' : 'April 3'}.`,
        sheet.hiddenCurrencySymbol &&
          `This workbook shows amounts in ${sheet.hiddenCurrencySymbol}. Choose a price for a column only if it is in US dollars.`,
        ...sheet.warnings,
        ...describeUnreadCells(unreadCells),
        hasIncompleteSale &&
          'A sale needs both a price and a date. A poster without them stays in your totals until you mark it as sold.',
      ]),
    },
  };
}
