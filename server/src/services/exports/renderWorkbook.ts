import writeWorkbook, {
  type Cell as WorkbookCell,
} from 'write-excel-file/universal-single-thread';
import { createPosterRows, HEADER_ROW, type Cell } from './spreadsheetRows';
import type { ExportSection } from './types';

const MIN_COLUMN_WIDTH = 14;
const WIDE_COLUMN_WIDTH = 40;
const WIDE_HEADERS = new Set(['Title', 'Credits', 'Basis', 'Notes']);

/** A string cell is never evaluated, so "@seller" needs no apostrophe. */
function toWorkbookCell(cell: Cell): WorkbookCell {
  if (cell === null || typeof cell !== 'object') return cell;
  return 'cents' in cell
    ? { type: Number, value: cell.cents / 100, format: '#,##0.00' }
    : { type: Date, value: new Date(cell.date), format: 'yyyy-mm-dd' };
}

export async function renderWorkbook(
  sections: ExportSection[],
): Promise<Uint8Array> {
  const workbook = writeWorkbook([
    {
      sheet: 'Posters',
      stickyRowsCount: 1,
      columns: HEADER_ROW.map(header => ({
        width: WIDE_HEADERS.has(header)
          ? WIDE_COLUMN_WIDTH
          : Math.max(MIN_COLUMN_WIDTH, header.length),
      })),
      data: [
        HEADER_ROW.map(value => ({ value, fontWeight: 'bold' as const })),
        ...createPosterRows(sections).map(row => row.map(toWorkbookCell)),
      ],
    },
  ]);
  return new Uint8Array(await workbook.toArrayBuffer());
}
