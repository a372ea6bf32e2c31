import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { openFilmList } from './filmList';
import type { FileRecord, RecordSource } from './types';
import { openWorkbook } from './workbook';

export class MalformedCsvError extends Error {}

const DELIMITERS = [',', ';', '\t', '|'];
const LINE_BREAK = /\r\n|\r|\n/g;
const MAX_RECORD_BYTES = 1_000_000;
/** A chunk is parsed without a pause, in which a finished query would wait. */
const CHUNK_BYTES = 16 * 1024;

/** Workbooks and JSON are parsed in memory. Delimited text is streamed. */
const MAX_MEGABYTES: Record<string, number> = { '.xlsx': 20, '.json': 100 };

async function* readDelimitedRecords(
  openInput: () => Readable,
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
  const input = openInput();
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

/** One source for each delimiter. */
export function createDelimitedSources(
  openInput: () => Readable,
): RecordSource[] {
  return DELIMITERS.map(delimiter => ({
    delimiter,
    readRecords: () => readDelimitedRecords(openInput, delimiter),
  }));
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
      `${extension} files are limited to ${maxMegabytes} MB. Save the table as CSV.`,
    );
  }
  if (['.xls', '.ods', '.numbers'].includes(extension)) {
    throw new Error(
      `${extension} files cannot be read. Save the table as .xlsx or CSV.`,
    );
  }
  if (extension === '.xlsx') return openWorkbook(await readFile(filePath));
  if (extension === '.json') return openFilmList(filePath);
  return createDelimitedSources(() =>
    createReadStream(filePath, { highWaterMark: CHUNK_BYTES }),
  );
}
