import { unzipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import type { RecordSource } from './types';
import {
  assertWorkbookSize,
  WorkbookSizeError,
  type WorkbookLimits,
} from './workbookSize';

const STYLES_PATH = 'xl/styles.xml';

function formatWorkbookCell(value: unknown): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  // As text, 156.255 could be read as thousands. Exponent notation cannot.
  if (typeof value === 'number' && /\.\d{3}/.test(String(value))) {
    return value.toExponential();
  }
  return String(value ?? '');
}

/** Excel stores a typed "£40" as the number 40 with a format. */
function findFormatCurrencySymbol(bytes: Uint8Array): string | undefined {
  const files = unzipSync(bytes, { filter: file => file.name === STYLES_PATH });
  return /formatCode="[^"]*([£€¥])/.exec(
    new TextDecoder().decode(files[STYLES_PATH]),
  )?.[1];
}

async function readSheets(bytes: Buffer, limits?: WorkbookLimits) {
  try {
    assertWorkbookSize(bytes, limits);
    return await readWorkbook(bytes);
  } catch (error) {
    if (error instanceof WorkbookSizeError) throw error;
    throw new Error(
      `The file is not a readable .xlsx workbook: ${(error as Error).message}`,
      { cause: error },
    );
  }
}

export async function openWorkbook(
  bytes: Buffer,
  limits?: WorkbookLimits,
): Promise<RecordSource[]> {
  const sheets = await readSheets(bytes, limits);
  const hiddenCurrencySymbol = findFormatCurrencySymbol(bytes);
  return sheets.map(({ sheet, data }) => ({
    sheetName: sheet,
    hiddenCurrencySymbol,
    *readRecords() {
      for (const [index, row] of data.entries()) {
        yield { line: index + 1, cells: row.map(formatWorkbookCell) };
      }
    },
  }));
}
