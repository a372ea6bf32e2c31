import Share from 'react-native-share';
import type { Sharing } from '../device';
import { createError } from '../errors';
import { DOWNLOAD_DIRECTORY, downloadFile } from './download';
import { deletePath, ensureDirectory, toFileUri } from './fileSystem';

// On Android, react-native-share's FileProvider serves the cache directory but
// not the documents directory.
const EXPORT_DIRECTORY = `${DOWNLOAD_DIRECTORY}/exports`;
const EXPORT_TIMEOUT_MS = 180_000;

export const sharing: Sharing = {
  async shareDownload({ url, headers, fileName, mimeType }) {
    // A file stays until the next export, because the receiving Android app may
    // read it after Share.open resolves.
    await deletePath(EXPORT_DIRECTORY);
    await ensureDirectory(EXPORT_DIRECTORY).catch(error => {
      throw createError('storage_full', error);
    });

    const path = `${EXPORT_DIRECTORY}/${fileName}`;
    const response = await downloadFile({
      url,
      headers,
      path,
      timeoutMs: EXPORT_TIMEOUT_MS,
    });
    if (response.status === 200) {
      await Share.open({
        url: toFileUri(path),
        type: mimeType,
        failOnCancel: false,
      }).catch(error => {
        throw createError('share_failed', error);
      });
    }
    return response;
  },
};
