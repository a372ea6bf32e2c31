import { Unzip, UnzipInflate } from 'fflate';

const DEFAULT_LIMITS = { rowCount: 100_000, unpackedMegabytes: 200 };
export type WorkbookLimits = typeof DEFAULT_LIMITS;

/** Allows for titles, headers and totals. */
const EXTRA_ROW_COUNT = 100;
const CHUNK_BYTES = 16_384;
const ROW_END = /<\/(?:\w+:)?row>/;
/** A row that is only formatted has no value. */
const VALUE_END = /<\/(?:\w+:)?(?:v|is)>/;

/** Unpacks only until a limit is passed, and so ends long before a parser would. */
export function assertWorkbookSize(
  bytes: Uint8Array,
  limits = DEFAULT_LIMITS,
): void {
  let rowCount = 0;
  let unpackedBytes = 0;
  const unzip = new Unzip(file => {
    if (!file.name.endsWith('.xml')) return;
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      const text = Buffer.from(chunk).toString('latin1');
      const rows = text.split(ROW_END).slice(0, -1);
      rowCount += rows.filter(row => VALUE_END.test(row)).length;
    };
    file.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzip.push(bytes.subarray(offset, offset + CHUNK_BYTES));
    if (
      rowCount > limits.rowCount + EXTRA_ROW_COUNT ||
      unpackedBytes > limits.unpackedMegabytes * 2 ** 20
    ) {
      throw new WorkbookSizeError(
        `A workbook is limited to ${limits.rowCount.toLocaleString('en-US')} rows and ${limits.unpackedMegabytes} MB unpacked. Save the table as CSV, or split it.`,
      );
    }
  }
}

export class WorkbookSizeError extends Error {}
