import BlobUtil from 'react-native-blob-util';
import type { ImageLoader } from '../device';
import { DOWNLOAD_DIRECTORY, downloadFile } from './download';
import { deletePath, ensureDirectory, toFileUri } from './fileSystem';

const IMAGE_TIMEOUT_MS = 60_000;

/** Not in the cache directory, which the system may empty while offline. */
function getImageDirectory(userId: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/images/${userId}`;
}

export const imageLoader: ImageLoader = {
  async listImages(userId) {
    const directory = getImageDirectory(userId);
    return (await BlobUtil.fs.exists(directory))
      ? BlobUtil.fs.ls(directory)
      : [];
  },

  getImageUri: (userId, fileName) =>
    toFileUri(`${getImageDirectory(userId)}/${fileName}`),

  async downloadImage({ url, headers, userId, fileName }) {
    const directory = getImageDirectory(userId);
    const path = `${directory}/${fileName}`;
    // Created first, so that a download that outlasts deleteAllImages fails.
    await ensureDirectory(directory);
    const { status } = await downloadFile({
      url,
      headers,
      path,
      timeoutMs: IMAGE_TIMEOUT_MS,
    });
    if (status !== 200) throw new Error(`GET ${url} returned ${status}`);
    return toFileUri(path);
  },

  deleteImage: (userId, fileName) =>
    deletePath(`${getImageDirectory(userId)}/${fileName}`),

  async deleteAllImages(userId) {
    await deletePath(getImageDirectory(userId));
    // Partial downloads and an exported report also contain the user's images.
    await deletePath(DOWNLOAD_DIRECTORY);
  },
};
