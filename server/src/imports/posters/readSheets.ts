import path from 'node:path';
import { Readable } from 'node:stream';
import {
  IMPORT_TOO_LARGE_MESSAGE,
  MAX_IMPORT_BYTES,
  MAX_IMPORT_ROW_COUNT,
} from '@foldline/contract';
import { compact, sortBy, sumBy } from 'es-toolkit';
import {
  createDelimitedSources,
  MalformedCsvError,
} from '../table/recordSources';
import type { RecordSource } from '../table/types';
import { openWorkbook } from '../table/workbook';
import { WorkbookSizeError } from '../table/workbookSize';
import { findSheetHeader } from './findSheetHeader';
import { createRowLimitError, readSheet } from './readSheet';
import { SheetError, type Sheet } from './types';

export interface SheetFile {
  fileName: string;
  bytes: Uint8Array;
}

const WORKBOOK_LIMITS = {
  rowCount: MAX_IMPORT_ROW_COUNT,
  unpackedMegabytes: 50,
};
const ZIP_SIGNATURE = 'PK\x03\x04';
/** Starts Excel's "Unicode text", the one text format that has zero bytes. */
const UTF16_BOM = '\xff\xfe';
const CHUNK_BYTES = 16_384;
const UNREADABLE_MESSAGE =
  'We couldn\'t read this file. Save it as .xlsx or "CSV UTF-8" and try again.';

/** In chunks, so that a search for the header parses only the first lines. */
function* splitBytes(bytes: Buffer): Iterable<Buffer> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    yield bytes.subarray(offset, offset + CHUNK_BYTES);
  }
}

/** For each table in the file, the ways to read it. */
async function openTables({
  fileName,
  bytes,
}: SheetFile): Promise<RecordSource[][]> {
  const buffer = Buffer.from(bytes);
  const signature = buffer.toString('latin1', 0, ZIP_SIGNATURE.length);
  // A phone's file provider may give a name without an extension.
  const isWorkbook =
    path.extname(fileName).toLowerCase() === '.xlsx' ||
    signature === ZIP_SIGNATURE;
  if (!isWorkbook) {
    if (buffer.includes(0) && !signature.startsWith(UTF16_BOM)) {
      throw new SheetError(UNREADABLE_MESSAGE);
    }
    return [createDelimitedSources(() => Readable.from(splitBytes(buffer)))];
  }
  try {
    const sources = await openWorkbook(buffer, WORKBOOK_LIMITS);
    return sources.map(source => [source]);
  } catch (error) {
    throw error instanceof WorkbookSizeError
      ? createRowLimitError()
      : new SheetError(UNREADABLE_MESSAGE);
  }
}

async function readTables(file: SheetFile): Promise<Sheet[]> {
  const headers = await Promise.all(
    (await openTables(file)).map(findSheetHeader),
  );
  const sheets = await Promise.all(
    sortBy(compact(headers), [header => -header.columnIndexes.size]).map(
      readSheet,
    ),
  );
  return sheets.filter(sheet => sheet.rows.length > 0);
}

/** Reads each sheet that has rows, the one with the most known headers first. */
export async function readSheets(file: SheetFile): Promise<Sheet[]> {
  const sheets = await readTables(file).catch((error: unknown) => {
    throw error instanceof MalformedCsvError
      ? new SheetError(error.message)
      : error;
  });
  if (sheets.length === 0) {
    throw new SheetError('This file has no rows to import.');
  }
  // A workbook stores a repeated text once, so its size does not bound its cells.
  const cells = sheets.flatMap(sheet => sheet.rows.flatMap(row => row.cells));
  if (sumBy(cells, cell => cell.length) > MAX_IMPORT_BYTES) {
    throw new SheetError(IMPORT_TOO_LARGE_MESSAGE, 'too_large');
  }
  return sheets;
}
