import BlobUtil from 'react-native-blob-util';
import type { PhotoFiles } from '../device';
import {
  deletePath,
  ensureDirectory,
  moveFile,
  toFilePath,
  toFileUri,
} from './fileSystem';

const PHOTO_DIRECTORY = `${BlobUtil.fs.dirs.DocumentDir}/pending-photos`;

export const photoFiles: PhotoFiles = {
  async saveFile(sourceUri, fileName) {
    await ensureDirectory(PHOTO_DIRECTORY);
    await moveFile(toFilePath(sourceUri), `${PHOTO_DIRECTORY}/${fileName}`);
  },

  async getFileUri(fileName) {
    const path = `${PHOTO_DIRECTORY}/${fileName}`;
    return (await BlobUtil.fs.exists(path)) ? toFileUri(path) : null;
  },

  deleteFile: fileName => deletePath(`${PHOTO_DIRECTORY}/${fileName}`),
};
