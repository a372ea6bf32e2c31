import {
  IMPORT_TOO_LARGE_MESSAGE,
  importPreviewSchema,
  MAX_IMPORT_BYTES,
  type ImportPreview,
} from '@foldline/contract';
import { noop } from 'es-toolkit';
import { parseBody } from './api/responses';
import { AppError, createError, ignoreError } from './errors';
import type { UserContext } from './session/userContext';
import { sendUpload } from './uploads';

/** Lets the user choose a file and uploads it. Resolves with null on cancel. */
export async function uploadSpreadsheet(
  context: UserContext,
): Promise<ImportPreview | null> {
  const { filePicker } = context.services;
  if (!context.connectivity.isOnline()) throw createError('offline');
  const file = await filePicker.pickSpreadsheet().catch(error => {
    throw createError('file_unreadable', error);
  });
  if (!file) return null;
  try {
    if ((file.byteCount ?? 0) > MAX_IMPORT_BYTES) {
      throw new AppError({
        code: 'too_large',
        message: IMPORT_TOO_LARGE_MESSAGE,
      });
    }
    const body = await sendUpload(context, '/poster-imports', {
      fieldName: 'file',
      fileUri: file.uri,
      // The native uploader puts the name into a quoted header as it is.
      fileName: file.name.replace(/["\\/\r\n]/g, ' '),
      mimeType: 'application/octet-stream',
      onProgress: noop,
    });
    return parseBody(importPreviewSchema, body);
  } finally {
    void filePicker.releaseFile(file.uri).catch(ignoreError);
  }
}
