import { promisify } from 'node:util';
import {
  IMPORT_TOO_LARGE_MESSAGE,
  MAX_IMAGE_BYTES,
  MAX_IMPORT_BYTES,
} from '@foldline/contract';
import { json, type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import { ImageError } from '../recognition/image';
import type { FileField, UploadedFile } from '../routes/defineRoute';
import { ApiError, createFieldError } from '../services/ApiError';

const MAX_JSON_BYTES = 100 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

const parseJson = promisify(json({ limit: MAX_JSON_BYTES }));

const UPLOAD_RULES = {
  image: {
    maxBytes: MAX_IMAGE_BYTES,
    tooLargeMessage: new ImageError('too_many_bytes').message,
    missingMessage: 'Attach one photo',
  },
  file: {
    maxBytes: MAX_IMPORT_BYTES,
    tooLargeMessage: IMPORT_TOO_LARGE_MESSAGE,
    missingMessage: 'Attach one file',
  },
};

export function createUnreadableRequestError(): ApiError {
  return new ApiError('invalid_input', "We couldn't read this request.");
}

export async function readJsonBody(
  request: Request,
  response: Response,
): Promise<unknown> {
  try {
    await parseJson(request, response);
  } catch (error) {
    throw (error as { status?: number }).status === 413
      ? new ApiError('too_large', 'This request is too large.')
      : createUnreadableRequestError();
  }
  return request.body ?? {};
}

export async function readUploadedFile(
  request: Request,
  response: Response,
  fieldName: FileField,
): Promise<UploadedFile> {
  const { maxBytes, tooLargeMessage, missingMessage } = UPLOAD_RULES[fieldName];
  // multer reads a refused body to its end before it reports the error.
  if (
    Number(request.get('Content-Length')) >
    maxBytes + MAX_MULTIPART_OVERHEAD_BYTES
  ) {
    throw new ApiError('too_large', tooLargeMessage);
  }
  const upload = multer({
    limits: { fileSize: maxBytes, files: 1, fields: 8, fieldSize: 1024 },
    defParamCharset: 'utf8',
  });
  try {
    await promisify(upload.single(fieldName))(request, response);
  } catch (error) {
    if (!(error instanceof MulterError)) throw createUnreadableRequestError();
    throw error.code === 'LIMIT_FILE_SIZE'
      ? new ApiError('too_large', tooLargeMessage)
      : createFieldError(fieldName, missingMessage);
  }
  if (!request.file) throw createFieldError(fieldName, missingMessage);
  return { fileName: request.file.originalname, bytes: request.file.buffer };
}
