import { TimeoutError, withTimeout } from 'es-toolkit';
import BlobUtil from 'react-native-blob-util';
import type { AuthorizedRequest, HttpResponse } from '../device';
import { createId } from './createId';
import { deletePath, moveFile } from './fileSystem';

/** Holds partial downloads and the most recent export. */
export const DOWNLOAD_DIRECTORY = `${BlobUtil.fs.dirs.CacheDir}/downloads`;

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

/**
 * Writes `request.path` only for a complete response with status 200. Resolves
 * with the body of any other status. Rejects on a network failure or timeout.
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
  } finally {
    await deletePath(partialPath);
  }
}
