import { TimeoutError, withTimeout } from 'es-toolkit';
import BlobUtil from 'react-native-blob-util';
import type { AuthorizedRequest, HttpResponse } from '../device';
import { createError } from '../errors';
import { createId } from './createId';
import { deletePath, moveFile } from './fileSystem';

/** Holds partial downloads and the most recent export. */
export const DOWNLOAD_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/downloads`;

const MIN_FREE_BYTES = 1024 * 1024;

interface DownloadRequest extends AuthorizedRequest {
  /** Its directory must exist. */
  path: string;
  timeoutMs: number;
}

async function fetchToFile({ url, headers, path, timeoutMs }: DownloadRequest) {
  const task = BlobUtil.config({ path }).fetch('GET', url, headers);
  try {
    // On Android the library's `timeout` covers only connecting for a download.
    return (await withTimeout(() => task, timeoutMs)).info();
  } catch (error) {
    if (error instanceof TimeoutError) task.cancel();
    throw error;
  }
}

/** On iOS the library ignores write errors, so full storage truncates a file. */
async function verifyFileSize(path: string, responseHeaders: Headers) {
  if (responseHeaders.has('Content-Encoding')) return;
  const expectedSize = Number(responseHeaders.get('Content-Length') ?? 0);
  const { size } = await BlobUtil.fs.stat(path);
  if (size < expectedSize) {
    throw new Error(`The download has ${size} of ${expectedSize} bytes`);
  }
}

/** The library reports a failed write as it reports a dropped connection. */
async function isStorageFull(): Promise<boolean> {
  const space = await BlobUtil.fs.df();
  return Number(space.free ?? space.internal_free) < MIN_FREE_BYTES;
}

/**
 * Writes `request.path` only for a complete response with status 200. Resolves
 * with the body of any other status. Rejects on a network failure, a timeout
 * or full storage.
 */
export async function downloadFile(
  request: DownloadRequest,
): Promise<HttpResponse> {
  const partialPath = `${DOWNLOAD_DIRECTORY}/${createId()}.partial`;
  try {
    const { status, headers } = await fetchToFile({
      ...request,
      path: partialPath,
    });
    if (status !== 200) {
      return { status, body: await BlobUtil.fs.readFile(partialPath, 'utf8') };
    }
    await verifyFileSize(partialPath, new Headers(headers));
    await moveFile(partialPath, request.path);
    return { status, body: '' };
  } catch (error) {
    throw (await isStorageFull()) ? createError('storage_full', error) : error;
  } finally {
    await deletePath(partialPath);
  }
}
