import { WORKBOOK_CONTENT_TYPE } from '@foldline/contract';
import axios from 'axios';
import { toLocalDate } from '../utils/localDate';
import type { EditQueue } from './edits/editQueue';
import type { UserContext } from './session/userContext';

const EXPORTS = {
  csv: { path: '/exports/posters.csv', name: 'posters', mimeType: 'text/csv' },
  xlsx: {
    path: '/exports/posters.xlsx',
    name: 'posters',
    mimeType: WORKBOOK_CONTENT_TYPE,
  },
  pdf: {
    path: '/exports/report.pdf',
    name: 'report',
    mimeType: 'application/pdf',
  },
};

export interface ExportRequest {
  format: keyof typeof EXPORTS;
  /** Omit to export every collection. */
  collectionId?: string;
  /** For the report. A spreadsheet always has the notes. */
  includeNotes?: boolean;
}

/** Downloads an export and opens the share sheet. */
export async function shareExport(
  { http, services }: UserContext,
  editQueue: EditQueue,
  { format, ...options }: ExportRequest,
): Promise<void> {
  // The server writes the file, so it must have every edit that the user sees.
  await editQueue.flushEdits();

  const { path, name, mimeType } = EXPORTS[format];
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const url = axios.getUri({ url: path, params: { timeZone, ...options } });
  const today = toLocalDate(new Date());
  const fileName = `foldline-${name}-${today}.${format}`;
  await http.sendWithTransport(url, request =>
    services.sharing.shareDownload({ ...request, fileName, mimeType }),
  );
}
