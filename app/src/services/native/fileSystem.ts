import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

export function toFileUri(path: string): string {
  return `file://${path.split('/').map(encodeURIComponent).join('/')}`;
}

/** react-native-blob-util takes paths; the other libraries return URIs. */
export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** Creates `path` and its parents if needed, and excludes it from backups. */
export async function ensureDirectory(path: string): Promise<void> {
  try {
    await BlobUtil.fs.mkdir(path);
  } catch (error) {
    if (!(await BlobUtil.fs.isDir(path))) throw error;
  }
  // On Android the manifest disables backups.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(path);
}

/** Deletes a file or a directory tree. Succeeds when `path` does not exist. */
export async function deletePath(path: string): Promise<void> {
  try {
    await BlobUtil.fs.unlink(path);
  } catch (error) {
    if (await BlobUtil.fs.exists(path)) throw error;
  }
}

/** Replaces `targetPath`, which `fs.mv` refuses to do on iOS. */
export async function moveFile(
  sourcePath: string,
  targetPath: string,
): Promise<void> {
  await deletePath(targetPath);
  await BlobUtil.fs.mv(sourcePath, targetPath);
}
