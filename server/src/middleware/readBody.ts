import { promisify } from 'node:util';
import { MAX_IMAGE_BYTES } from '@foldline/contract';
import { json, type Request, type Response } from 'express';
import multer, { MulterError } from 'multer';
import { ImageError } from '../recognition/image';
import { ApiError, createFieldError } from '../services/ApiError';
import { toUploadError } from '../services/images/images';

const MAX_JSON_BYTES = 100 * 1024;
const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;

const parseJson = promisify(json({ limit: MAX_JSON_BYTES }));
const upload = multer({
  limits: { fileSize: MAX_IMAGE_BYTES, files: 1, fields: 8, fieldSize: 1024 },
});

export function createUnreadableRequestError(): ApiError {
  return new ApiError('invalid_input', "We couldn't read this request.");
}

function createImageTooLargeError(): ApiError {
  return toUploadError(new ImageError('too_many_bytes'));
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

export async function readUploadedImage(
  request: Request,
  response: Response,
  fieldName: string,
): Promise<Buffer> {
  // multer reads a refused body to its end before it reports the error.
  if (
    Number(request.get('Content-Length')) >
    MAX_IMAGE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES
  ) {
    throw createImageTooLargeError();
  }
  try {
    await promisify(upload.single(fieldName))(request, response);
  } catch (error) {
    if (!(error instanceof MulterError)) throw createUnreadableRequestError();
    if (error.code === 'LIMIT_FILE_SIZE') throw createImageTooLargeError();
    throw createFieldError(fieldName, 'Attach one photo');
  }
  if (!request.file) throw createFieldError(fieldName, 'Attach one photo');
  return request.file.buffer;
}
