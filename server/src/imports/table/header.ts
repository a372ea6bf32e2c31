import { normalizeText } from '../../catalog/normalizeTitle';
import { MalformedCsvError } from './recordSources';
import type { FileRecord, RecordSource } from './types';

const MAX_HEADER_LINE = 50;

/** The header names of each field, most preferred first. */
export type ColumnAliases<Field extends string> = Record<
  Field,
  readonly string[]
>;

export interface Header<Field extends string> extends FileRecord {
  source: RecordSource;
  columnIndexes: Map<Field, number>;
}

/** "Sold Price", "soldPrice" and "sold_price" share a key. */
export function normalizeHeader(name: string): string {
  return normalizeText(name).replaceAll(' ', '');
}

/** Returns a function that gives the index of the first of `names` in `cells`. */
export function createColumnFinder(
  cells: string[],
): (names: readonly string[]) => number | undefined {
  const keys = cells.map(normalizeHeader);
  const keysWithoutUnit = cells.map(cell =>
    normalizeHeader(
      cell.replace(/\([^()]*\)|\[[^[\]]*\]|[ _](?:usd|gbp|eur)\s*$/gi, ''),
    ),
  );
  return names =>
    names
      .map(normalizeHeader)
      .flatMap(key => [keys.indexOf(key), keysWithoutUnit.indexOf(key)])
      .find(index => index >= 0);
}

function matchColumns<Field extends string>(
  cells: string[],
  aliases: ColumnAliases<Field>,
): Map<Field, number> {
  const findColumn = createColumnFinder(cells);
  const columnIndexes = new Map<Field, number>();
  for (const field of Object.keys(aliases) as Field[]) {
    const columnIndex = findColumn(aliases[field]);
    if (columnIndex !== undefined) columnIndexes.set(field, columnIndex);
  }
  return columnIndexes;
}

/** The first of the leading records that names the most fields. */
async function findSourceHeader<Field extends string>(
  source: RecordSource,
  aliases: ColumnAliases<Field>,
): Promise<Header<Field> | null> {
  let header: Header<Field> | null = null;
  let fieldCount = 0;
  for await (const record of source.readRecords()) {
    if (record.line > MAX_HEADER_LINE) break;
    const columnIndexes = matchColumns(record.cells, aliases);
    if (columnIndexes.size > fieldCount) {
      header = { ...record, source, columnIndexes };
      fieldCount = columnIndexes.size;
    }
  }
  return header;
}

/** Selects the delimiter or sheet, and the row, that names the most fields. */
export async function findHeader<Field extends string>(
  sources: RecordSource[],
  aliases: ColumnAliases<Field>,
): Promise<Header<Field> | null> {
  const headers: Header<Field>[] = [];
  let syntaxError: MalformedCsvError | undefined;
  for (const source of sources) {
    try {
      const header = await findSourceHeader(source, aliases);
      if (header) headers.push(header);
    } catch (error) {
      // A valid file can be malformed under the wrong delimiter.
      if (!(error instanceof MalformedCsvError)) throw error;
      syntaxError ??= error;
    }
  }
  const [best, second] = headers.sort(
    (a, b) => b.columnIndexes.size - a.columnIndexes.size,
  );
  if (!best && syntaxError) throw syntaxError;
  if (
    best?.source.sheetName &&
    best.columnIndexes.size === second?.columnIndexes.size
  ) {
    throw new Error(
      `The sheets "${best.source.sheetName}" and "${second.source.sheetName}" both hold a table. Choose one with --sheet.`,
    );
  }
  return best ?? null;
}
