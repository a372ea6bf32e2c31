import { stripVTControlCharacters } from 'node:util';
import { recordRefusal, RowError, type ImportReport } from '../report';
import { createColumnFinder, type Header } from './header';
import type { FileRecord } from './types';

export interface TableRow<Field extends string> extends FileRecord {
  /** A field without a column has an empty value. */
  values: Record<Field, string>;
}

const PLAIN_ASCII = /^[ -~]*$/;
const NOTE_CELL =
  /^(?:(?:grand |sub)?totals?(?:$| ?[:(]| \d)|sum$|seller id\b|(?:\d+ )?(?:record\(s\)|records|rows)(?: |$)|(?:report )?(?:exported|generated|downloaded|printed)\b|page \d|end of report|```)/i;

export function cleanCell(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.trim();
  return stripVTControlCharacters(text)
    .normalize('NFC')
    .replace(/[\s\p{Cc}\p{Cs}\u200b]+/gu, ' ')
    .trim();
}

export class Table<Field extends string> {
  constructor(
    private readonly header: Header<Field>,
    private readonly fields: Field[],
  ) {}

  /** The header text of the column that holds `field`. */
  getColumnName(field: Field): string | undefined {
    const columnIndex = this.header.columnIndexes.get(field);
    return columnIndex === undefined
      ? undefined
      : this.header.cells[columnIndex];
  }

  hasHeader(name: string): boolean {
    return createColumnFinder(this.header.cells)([name]) !== undefined;
  }

  /** The headers of the columns that no field is read from. */
  getUnreadColumnNames(): string[] {
    const readIndexes = new Set(this.header.columnIndexes.values());
    return this.header.cells
      .map(cleanCell)
      .filter((name, index) => name !== '' && !readIndexes.has(index));
  }

  /** Reads each field of `columns` from that header, or not at all without it. */
  withColumns(columns: Partial<Record<Field, string>>): Table<Field> {
    const findColumn = createColumnFinder(this.header.cells);
    const columnIndexes = new Map(this.header.columnIndexes);
    for (const field of this.fields.filter(name => name in columns)) {
      const name = columns[field];
      const columnIndex = name ? findColumn([name]) : undefined;
      if (columnIndex === undefined) columnIndexes.delete(field);
      else columnIndexes.set(field, columnIndex);
    }
    return new Table({ ...this.header, columnIndexes }, this.fields);
  }

  getHiddenCurrencySymbol(): string | undefined {
    return this.header.source.hiddenCurrencySymbol;
  }

  /** `alternative` names an option that makes the column unnecessary. */
  requireColumn(field: Field, alternative?: string): void {
    if (this.header.columnIndexes.has(field)) return;
    const names = this.header.cells.map(cleanCell).filter(Boolean).join(', ');
    throw new Error(
      `There is no ${field} column on line ${this.header.line} (${names}). ` +
        `Name it with --column ${field}=HEADER${alternative ? `, or pass ${alternative}` : ''}.`,
    );
  }

  /** Streams the rows below the header. Each call reads from the start. */
  async *readRows(): AsyncGenerator<TableRow<Field>> {
    const { header } = this;
    const blankValues = Object.fromEntries(
      this.fields.map(field => [field, '']),
    ) as Record<Field, string>;
    for await (const { line, cells } of header.source.readRecords()) {
      const isBlankOrHeader = cells.every(
        (cell, index) => cell === header.cells[index] || cell.trim() === '',
      );
      if (line <= header.line || isBlankOrHeader) continue;
      const values = { ...blankValues };
      for (const [field, columnIndex] of header.columnIndexes) {
        values[field] = cleanCell(cells[columnIndex] ?? '');
      }
      yield { line, cells, values };
    }
  }

  /** Returns a RowError instead of throwing it, or null for a total or a footer. */
  tryParseRow<Result>(
    row: TableRow<Field>,
    parseRow: (row: TableRow<Field>) => Result,
  ): Result | RowError | null {
    try {
      this.assertReadable(row);
      return parseRow(row);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      return isNoteRow(row) ? null : error;
    }
  }

  /** Streams the non-null results of `parseRow`. A RowError refuses its row. */
  async *parseRows<Result>(
    parseRow: (row: TableRow<Field>) => Result | null,
    report: ImportReport,
  ): AsyncGenerator<Result> {
    for await (const row of this.readRows()) {
      const result = this.tryParseRow(row, parseRow);
      if (result instanceof RowError) recordRefusal(report, row.line, result);
      else if (result !== null) yield result;
    }
  }

  /** An unclosed quotation mark makes one cell run on through later rows. */
  private containsRows(cell: string): boolean {
    const { source, cells } = this.header;
    return (
      source.delimiter !== undefined &&
      /[\r\n]/.test(cell) &&
      cell.split(source.delimiter).filter(part => !part.startsWith(' '))
        .length >= Math.max(cells.length, 2)
    );
  }

  private assertReadable({ cells, values }: TableRow<Field>): void {
    if (cells.some(cell => this.containsRows(cell))) {
      throw new RowError(
        'has an unclosed quotation mark, so the lines after it were read as part of this row',
      );
    }
    if (cells.slice(this.header.cells.length).some(cell => cell.trim())) {
      throw new RowError(
        'has more cells than the header; put quotation marks around a value that contains the separator',
      );
    }
    const field = this.fields.find(name => values[name].includes('\uFFFD'));
    if (field) {
      throw new RowError(
        `${field} has unreadable characters; save the file as UTF-8`,
      );
    }
  }
}

/** A row whose first text, after any counts, marks a total or a footer. */
export function isNoteRow({ cells }: FileRecord): boolean {
  const textCells = cells.filter(cell => /[\p{L}`]/u.test(cell));
  return textCells.length <= 2 && NOTE_CELL.test(textCells[0]?.trim() ?? '');
}
