import {
  COMPUTED_COLUMNS,
  formatCount,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ROW_COUNT,
} from '@foldline/contract';
import { dropRightWhile, range } from 'es-toolkit';
import { RowError } from '../report';
import { createColumnFinder, type Header } from '../table/header';
import { cleanCell, isNoteRow, Table } from '../table/Table';
import { SheetError, type Sheet, type SheetRow } from './types';

const MAX_HEADER_LENGTH = 80;
/** What a template's checkboxes and formulas show in an unused row. */
const UNUSED_CELL = /^(?:false|[-$0.\s]*)$/i;
const UNSTORABLE_CHARACTER = /[\0\p{Cs}]/gu;
const TOTAL_CELL = /^\s*(?:grand |sub)?total/i;
/** An export writes this apostrophe, so that a spreadsheet runs no formula. */
const FORMULA_ESCAPE = /^'(?=[-=+@＝＋－＠])/;

export function createRowLimitError(): SheetError {
  return new SheetError(
    `One import takes up to ${formatCount(MAX_IMPORT_ROW_COUNT, 'row')}. Split this file and import each part.`,
    'too_large',
  );
}

async function readRows(header: Header<string>): Promise<SheetRow[]> {
  const table = new Table({ ...header, columnIndexes: new Map() }, []);
  const rows: SheetRow[] = [];
  for await (const row of table.readRows()) {
    const { line, cells } = row;
    if (cells.every(cell => UNUSED_CELL.test(cell))) continue;
    const error = table.tryParseRow(row, () => {
      if (cells.some(cell => cell.includes('\uFFFD'))) {
        throw new RowError(
          'has unreadable characters; save the file as .xlsx or "CSV UTF-8"',
        );
      }
    });
    rows.push({ line, cells, problem: error?.message });
    // Totals may still be among the rows, so the exact limit is checked later.
    if (rows.length > 2 * MAX_IMPORT_ROW_COUNT) throw createRowLimitError();
  }
  return rows;
}

/** Above the last poster, only a total is dropped: a title may start with "Printed". */
function removeTotals(rows: SheetRow[]): SheetRow[] {
  return dropRightWhile(rows, isNoteRow).filter(
    row => !(isNoteRow(row) && row.cells.some(cell => TOTAL_CELL.test(cell))),
  );
}

/** A, B, ..., Z, AA, as a spreadsheet names its columns. */
function getColumnLetters(index: number): string {
  const prefix = index < 26 ? '' : getColumnLetters(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode(65 + (index % 26));
}

function nameColumns(cells: string[], columnIndexes: number[]): string[] {
  const names: string[] = [];
  for (const index of columnIndexes) {
    const columnName = `Column ${getColumnLetters(index)}`;
    const characters = Array.from(cleanCell(cells[index] ?? '') || columnName);
    const name = characters.slice(0, MAX_HEADER_LENGTH).join('');
    names.push(names.includes(name) ? `${name} (${columnName})` : name);
  }
  return names;
}

function cleanText(cell: string, isExport: boolean): string {
  const text = cell
    .replace(UNSTORABLE_CHARACTER, '')
    .trim()
    .replace(FORMULA_ESCAPE, '');
  return isExport
    ? text
    : text
        .split(/\r\n?|\n/)
        .map(cleanCell)
        .join('\n');
}

/** Reads the table below `header`, without its unused rows and columns. */
export async function readSheet(header: Header<string>): Promise<Sheet> {
  const allRows = await readRows(header);
  const rows = removeTotals(allRows);
  if (rows.length > MAX_IMPORT_ROW_COUNT) throw createRowLimitError();

  const records = [header, ...rows];
  const columnIndexes = range(header.cells.length).filter(index =>
    records.some(({ cells }) => cells[index]?.trim()),
  );
  if (columnIndexes.length > MAX_IMPORT_COLUMN_COUNT) {
    throw new SheetError(
      `One import takes up to ${MAX_IMPORT_COLUMN_COUNT} columns. Remove some and try again.`,
      'too_large',
    );
  }

  const findColumn = createColumnFinder(header.cells);
  const isExport = [COMPUTED_COLUMNS.fairValue, COMPUTED_COLUMNS.basis].every(
    name => findColumn([name]) !== undefined,
  );
  const totalCount = allRows.length - rows.length;
  return {
    name: header.source.sheetName ?? null,
    headers: nameColumns(header.cells, columnIndexes),
    rows: rows.map(row => ({
      ...row,
      cells: columnIndexes.map(index =>
        cleanText(row.cells[index] ?? '', isExport),
      ),
    })),
    isExport,
    hiddenCurrencySymbol: header.source.hiddenCurrencySymbol,
    warnings:
      totalCount > 0
        ? [
            `${formatCount(totalCount, 'total or footer row is', 'total or footer rows are')} left out.`,
          ]
        : [],
  };
}
