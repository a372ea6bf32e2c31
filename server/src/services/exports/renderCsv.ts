import { stringify } from 'csv-stringify/sync';
import { createPosterRows, HEADER_ROW, type Cell } from './spreadsheetRows';
import type { ExportSection } from './types';

function formatCell(cell: Cell): string | number | null {
  if (cell === null || typeof cell !== 'object') return cell;
  // Without "$" or grouping, so that a spreadsheet reads a number.
  return 'cents' in cell ? (cell.cents / 100).toFixed(2) : cell.date;
}

export function renderCsv(sections: ExportSection[]): Uint8Array {
  const rows = createPosterRows(sections).map(row => row.map(formatCell));
  const csv = stringify([HEADER_ROW, ...rows], {
    // Excel reads a file without a byte order mark in the local code page.
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });
  return new TextEncoder().encode(csv);
}
