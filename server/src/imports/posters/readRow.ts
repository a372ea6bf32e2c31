import {
  countCharacters,
  formatCount,
  MAX_LENGTH,
  NO_COPY_DETAILS,
  type ImportColumn,
} from '@foldline/contract';
import { partition, pickBy } from 'es-toolkit';
import { RowError } from '../report';
import { isPlaceholder } from '../values/fields';
import { findCurrency } from '../values/price';
import { isCurrencyHeader, isNotesHeader } from './columnAliases';
import { readFields, type FieldCell } from './readFields';
import { readTitle } from './readTitle';
import type { Cell, CellFormat, PosterRow, RowFields, SheetRow } from './types';

/** How the workbook reader writes a number with three or more decimals. */
const EXPONENT_NUMBER = /^-?\d(?:\.\d+)?e[+-]\d+$/;
const SPREADSHEET_PRECISION = 15;

/** The text as a spreadsheet shows it, on one line unless it is a note. */
export function formatCellText(
  text: string,
  field: ImportColumn['field'],
): string {
  if (EXPONENT_NUMBER.test(text) && !field?.endsWith('Cents')) {
    return String(Number(Number(text).toPrecision(SPREADSHEET_PRECISION)));
  }
  return field === 'notes' ? text : text.replace(/\n+/g, ' ');
}

/** The user's own notes, then a "Header: text" line for each other cell. */
function formatNotes(cells: Cell[]): string {
  const [ownNotes, otherCells] = partition(cells, cell =>
    isNotesHeader(cell.header),
  );
  const notes = [
    ...ownNotes.map(cell => cell.text),
    ...otherCells.map(
      ({ header, text }) =>
        `${header}${/[?:]$/.test(header) ? '' : ':'} ${text}`,
    ),
  ].join('\n');
  const length = countCharacters(notes);
  if (length > MAX_LENGTH.notes) {
    throw new RowError(
      `has ${formatCount(length, 'character')} for its notes, which hold ${MAX_LENGTH.notes.toLocaleString('en-US')}; shorten a cell or leave a column out`,
    );
  }
  return notes;
}

/** In an export a blank cell means "none", so nothing is inferred in its place. */
function getExportDefaults(
  columns: ImportColumn[],
  fields: RowFields,
): RowFields {
  const hasColumn = (name: string) =>
    columns.some(({ field }) => field === name);
  return {
    ...pickBy(
      { ...NO_COPY_DETAILS, year: null, sizeLabel: null },
      (_value, name) => hasColumn(name),
    ),
    // Release 1.0, which lacks this column, also called a re-release "Original".
    isDifferentWork:
      hasColumn('isPrintingConfirmed') &&
      fields.kind === 'movie' &&
      Boolean(fields.year) &&
      !fields.edition,
  };
}

/**
 * Whatever no field fully holds goes to the notes. `unreadCells` are those that
 * their field could not take at all. Throws a RowError to refuse the row.
 */
export function readRow(
  row: SheetRow,
  columns: ImportColumn[],
  format: CellFormat,
): { poster: PosterRow; unreadCells: Cell[] } {
  if (row.problem) throw new RowError(row.problem);
  const { isExport } = format;
  const cells = columns.flatMap(({ header, field }, index) => {
    const text = row.cells[index];
    return text
      ? { header, field, text: isExport ? text : formatCellText(text, field) }
      : [];
  });

  const { title, remark, ...titleReading } = readTitle(
    cells.filter(cell => cell.field === 'title'),
    isExport,
  );
  if (remark) cells.push(remark);
  const fieldCells = cells.filter(
    (cell): cell is FieldCell =>
      ![null, 'title', 'notes'].includes(cell.field) &&
      (isExport || !isPlaceholder(cell.text)),
  );
  const currencyCell = cells.find(cell => isCurrencyHeader(cell.header));
  const { fields, partialCells, unreadCells } = readFields(fieldCells, {
    ...format,
    currency: currencyCell && findCurrency(currencyCell.text),
  });

  const notedCells = new Set([
    ...titleReading.partialCells,
    ...partialCells,
    ...unreadCells,
  ]);
  const notes = formatNotes(
    cells.filter(cell => cell.field === 'notes' || notedCells.has(cell)),
  );
  return {
    poster: {
      ...(isExport && getExportDefaults(columns, fields)),
      ...fields,
      title,
      notes,
    },
    unreadCells,
  };
}
