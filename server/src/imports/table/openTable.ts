import {
  findHeader,
  normalizeHeader,
  type ColumnAliases,
  type Header,
} from './header';
import { openRecordSources } from './recordSources';
import { Table } from './Table';
import type { RecordSource } from './types';

export interface TableOptions {
  /** Maps a field to the header of its column. An empty header ignores it. */
  columns?: Record<string, string>;
  sheet?: string;
  /** Refuses a longer table before any of its rows is parsed. */
  maxRowCount?: number;
}

function selectSheet(sources: RecordSource[], sheet?: string): RecordSource[] {
  if (sheet === undefined) return sources;
  const source = sources.find(({ sheetName }) => sheetName === sheet);
  if (!source) throw new Error(`The file has no sheet named "${sheet}".`);
  return [source];
}

async function assertRowCount(
  header: Header<string>,
  maxRowCount: number,
): Promise<void> {
  let rowCount = 0;
  for await (const { line, cells } of header.source.readRecords()) {
    if (line > header.line && cells.some(Boolean)) rowCount += 1;
    if (rowCount > maxRowCount) {
      throw new Error(
        `The file has more than ${maxRowCount.toLocaleString('en-US')} rows, which is the limit.`,
      );
    }
  }
}

/** Opens delimited text, a workbook or a JSON film list and finds its header. */
export async function openTable<Field extends string>(
  filePath: string,
  defaultAliases: ColumnAliases<Field>,
  { columns = {}, sheet, maxRowCount }: TableOptions = {},
): Promise<Table<Field>> {
  const fields = Object.keys(defaultAliases) as Field[];
  const mappings = Object.entries(columns) as [Field, string][];
  const aliases = { ...defaultAliases };
  // A column that was given to one field is not also read as another.
  const mappedKeys = Object.values(columns).map(normalizeHeader);
  for (const field of fields) {
    aliases[field] = aliases[field].filter(
      alias => !mappedKeys.includes(normalizeHeader(alias)),
    );
  }
  for (const [field, name] of mappings) {
    if (!fields.includes(field)) {
      throw new Error(
        `--column: "${field}" is not one of ${fields.join(', ')}.`,
      );
    }
    aliases[field] = name ? [name] : [];
  }

  const sources = selectSheet(await openRecordSources(filePath), sheet);
  const header = await findHeader(sources, aliases);
  if (!header) {
    throw new Error(
      'No header row was found. The file must be a table in UTF-8 with a title column; name that column with --column title=HEADER.',
    );
  }
  for (const [field, name] of mappings) {
    if (name && !header.columnIndexes.has(field)) {
      throw new Error(
        `--column: there is no column "${name}" on line ${header.line}.`,
      );
    }
  }
  if (maxRowCount !== undefined) await assertRowCount(header, maxRowCount);
  return new Table(header, fields);
}
