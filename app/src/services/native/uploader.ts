import BlobUtil from 'react-native-blob-util';
import type { Uploader } from '../device';
import { toFilePath } from './fileSystem';

const PROGRESS_INTERVAL_MS = 100;

export const uploader: Uploader = {
  async uploadFile({
    url,
    headers,
    fieldName,
    fileUri,
    fileName = 'photo.jpg',
    mimeType = 'image/jpeg',
    signal,
    onProgress,
  }) {
    if (signal.aborted) throw new Error(`POST ${url} was aborted`);

    const filePart = {
      name: fieldName,
      filename: fileName,
      type: mimeType,
      data: BlobUtil.wrap(toFilePath(fileUri)),
    };
    const task = BlobUtil.fetch(
      'POST',
      url,
      { ...headers, 'Content-Type': 'multipart/form-data' },
      [filePart],
    );
    task.uploadProgress(
      { interval: PROGRESS_INTERVAL_MS },
      (sentBytes, totalBytes) => onProgress(sentBytes / totalBytes),
    );

    const cancelTask = () => task.cancel();
    signal.addEventListener('abort', cancelTask);
    try {
      const response = await task;
      return { status: response.info().status, body: await response.text() };
    } finally {
      signal.removeEventListener('abort', cancelTask);
    }
  },
};
