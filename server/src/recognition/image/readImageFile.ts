import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MAX_IMAGE_BYTES } from '@foldline/contract';
import { ImageError } from './ImageError';

/** Stops one byte past the size limit, so `decodeImage` still rejects the file. */
export async function readImageFile(filePath: string): Promise<Buffer> {
  try {
    return await buffer(createReadStream(filePath, { end: MAX_IMAGE_BYTES }));
  } catch (error) {
    throw new ImageError('unreadable_file', { cause: error });
  }
}
