import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { CsvError, parse } from 'csv-parse';
import readWorkbook from 'read-excel-file/node';
import { z } from 'zod';

export interface FileRecord {
  /** The line on which the record starts, or the number of a JSON entry. */
  line: number;
  cells: string[];
}

/** One way to read a file: with one delimiter, or one sheet of a workbook. */
export interface RecordSource {
  sheetName?: string;
  readRecords(): AsyncIterable<FileRecord> | Iterable<FileRecord>;
}

export class MalformedCsvError extends Error {}

const DELIMITERS = [',', ';', '\t', '|'];
const LINE_BREAK = /\r\n|\r|\n/g;
const MAX_RECORD_BYTES = 1_000_000;

/** Workbooks and JSON are parsed in memory. Delimited text is streamed. */
const MAX_MEGABYTES: Record<string, number> = { '.xlsx': 20, '.json': 100 };

async function* readDelimitedRecords(
  filePath: string,
  delimiter: string,
): AsyncIterable<FileRecord> {
  const parser = parse({
    delimiter,
    bom: true,
    ltrim: true,
    max_record_size: MAX_RECORD_BYTES,
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    // Inch marks, as in 27" x 41", are often left unescaped.
    relax_quotes: true,
  });
  const input = createReadStream(filePath);
  input.on('error', error => parser.destroy(error));
  let line = 1;
  try {
    for await (const cells of input.pipe(parser) as AsyncIterable<string[]>) {
      yield { line, cells };
      line += 1 + (cells.join().match(LINE_BREAK)?.length ?? 0);
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new MalformedCsvError(
      `Row ${parser.info.records + 1} has a quotation mark that is never closed, or is longer than 1 MB. The file may be cut short.`,
      { cause: error },
    );
  } finally {
    input.destroy();
  }
}

function formatWorkbookCell(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  // As text, 156.255 could be read as thousands. Exponent notation cannot.
  if (typeof value === 'number' && /\.\d{3}/.test(String(value))) {
    return value.toExponential();
  }
  return String(value ?? '');
}

async function openWorkbook(filePath: string): Promise<RecordSource[]> {
  const sheets = await readWorkbook(filePath).catch((error: Error) => {
    throw new Error(
      `The file is not a readable .xlsx workbook: ${error.message}`,
    );
  });
  return sheets.map(({ sheet, data }) => ({
    sheetName: sheet,
    *readRecords() {
      for (const [index, row] of data.entries()) {
        yield { line: index + 1, cells: row.map(formatWorkbookCell) };
      }
    },
  }));
}

const filmListSchema = z.array(
  z.object({
    title: z.union([z.string(), z.number()]).nullish(),
    year: z.union([z.string(), z.number()]).nullish(),
    cast: z.array(z.string()).nullish(),
  }),
);

async function openFilmList(filePath: string): Promise<RecordSource[]> {
  const text = new TextDecoder().decode(await readFile(filePath));
  let films: z.infer<typeof filmListSchema>;
  try {
    films = filmListSchema.parse(JSON.parse(text));
  } catch (error) {
    const detail =
      error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(
      `The file is not a JSON list of films with title, year and cast: ${detail.slice(0, 200)}`,
      { cause: error },
    );
  }
  const records = [
    ['title', 'kind', 'year', 'credits'],
    ...films.map(({ title, year, cast }) =>
      [title, 'movie', year, cast?.join(';')].map(value => String(value ?? '')),
    ),
  ].map((cells, line) => ({ line, cells }));
  return [{ readRecords: () => records }];
}

export async function openRecordSources(
  filePath: string,
): Promise<RecordSource[]> {
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) throw new Error(`There is no file at ${filePath}`);
  if (stats.size === 0) throw new Error('The file is empty.');

  const extension = path.extname(filePath).toLowerCase();
  const maxMegabytes = MAX_MEGABYTES[extension] ?? Infinity;
  if (stats.size > maxMegabytes * 1024 * 1024) {
    throw new Error(
      `${extension} files are limited to ${maxMegabytes} MB. Save the table as CSV, which has no limit.`,
    );
  }
  if (['.xls', '.ods', '.numbers'].includes(extension)) {
    throw new Error(
      `${extension} files cannot be read. Save the table as .xlsx or CSV.`,
    );
  }
  if (extension === '.xlsx') return openWorkbook(filePath);
  if (extension === '.json') return openFilmList(filePath);
  return DELIMITERS.map(delimiter => ({
    readRecords: () => readDelimitedRecords(filePath, delimiter),
  }));
}
