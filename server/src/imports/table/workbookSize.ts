import { Unzip, UnzipInflate } from 'fflate';

export const MAX_WORKBOOK_ROW_COUNT = 100_000;
const MAX_UNPACKED_MEGABYTES = 200;
/** Allows for titles, headers and totals. */
const EXTRA_ROW_COUNT = 100;
const CHUNK_BYTES = 16_384;
const ROW_END = /<\/(?:\w+:)?row>/g;

/** Unpacks only until a limit is passed, and so ends long before a parser would. */
export function assertWorkbookSize(bytes: Uint8Array): void {
  let rowCount = 0;
  let unpackedBytes = 0;
  const unzip = new Unzip(file => {
    if (!file.name.endsWith('.xml')) return;
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      const text = Buffer.from(chunk).toString('latin1');
      rowCount += text.match(ROW_END)?.length ?? 0;
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES));
    if (
      rowCount > MAX_WORKBOOK_ROW_COUNT + EXTRA_ROW_COUNT ||
      unpackedBytes > MAX_UNPACKED_MEGABYTES * 2 ** 20
    ) {
      throw new WorkbookSizeError(
        `A workbook is limited to ${MAX_WORKBOOK_ROW_COUNT.toLocaleString('en-US')} rows and ${MAX_UNPACKED_MEGABYTES} MB unpacked. Save the table as CSV, or split it.`,
      );
    }
  }
}

export class WorkbookSizeError extends Error {}
