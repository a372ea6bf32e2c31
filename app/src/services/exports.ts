import { toLocalDate } from '../utils/localDate';
import type { EditQueue } from './edits/editQueue';
import type { UserContext } from './session/userContext';

const EXPORTS = {
  csv: { path: '/exports/posters.csv', name: 'posters', mimeType: 'text/csv' },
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
}

/** Downloads an export and opens the share sheet. */
export async function shareExport(
  { http, services }: UserContext,
  editQueue: EditQueue,
  { format, collectionId }: ExportRequest,
): Promise<void> {
  // The server writes the file, so it must have every edit that the user sees.
  await editQueue.flushEdits();

  const { path, name, mimeType } = EXPORTS[format];
  const query = collectionId ? `?collectionId=${collectionId}` : '';
  const today = toLocalDate(new Date());
  const fileName = `foldline-${name}-${today}.${format}`;
  await http.sendWithTransport(path + query, request =>
    services.sharing.shareDownload({ ...request, fileName, mimeType }),
  );
}
