import { createError, hasErrorCode, ignoreError } from './errors';
import { getImageQueryKey } from './queryClient';
import type { UserContext } from './session/userContext';
import { canSync } from './tasks/syncTask';

/** Beyond these counts, the least recently used file of that size is deleted. */
export const MAX_FILE_COUNTS = { full: 200, thumbnail: 10_000 };

export interface ImageSource {
  path: string;
  fileName: string;
}

const getSize = (fileName: string) =>
  fileName.endsWith('-full.jpg') ? 'full' : 'thumbnail';

/** One user's downloaded images. Each is downloaded once, up to a limit. */
export function createImageFiles(context: UserContext) {
  const { userId, http, queryClient } = context;
  const { imageLoader } = context.services;
  // A Set iterates in insertion order, so the first name is the least recent.
  const namesBySize = { full: new Set<string>(), thumbnail: new Set<string>() };
  const getNames = (fileName: string) => namesBySize[getSize(fileName)];
  const hasFile = (fileName: string) => getNames(fileName).has(fileName);
  const downloads = new Map<string, Promise<string>>();

  function deleteFile(fileName: string) {
    getNames(fileName).delete(fileName);
    imageLoader.deleteImage(userId, fileName).catch(ignoreError);
  }

  function markUsed(fileName: string) {
    const names = getNames(fileName);
    names.delete(fileName);
    names.add(fileName);
    for (const oldestName of names) {
      if (names.size <= MAX_FILE_COUNTS[getSize(fileName)]) return;
      deleteFile(oldestName);
      queryClient.removeQueries({ queryKey: getImageQueryKey(oldestName) });
    }
  }

  // Not awaited at startup: listing thousands of files would delay the first screen.
  const listing = imageLoader
    .listImages(userId)
    .then(fileNames => fileNames.forEach(markUsed), ignoreError);

  function getCachedUri({ fileName }: ImageSource): string | undefined {
    if (!hasFile(fileName)) return undefined;
    markUsed(fileName);
    return imageLoader.getImageUri(userId, fileName);
  }

  async function downloadImage({ path, fileName }: ImageSource) {
    if (!canSync(context)) throw createError('offline');
    const request = { ...http.authorizeRequest(path), userId, fileName };
    const uri = await imageLoader.downloadImage(request).catch(error => {
      if (hasErrorCode(error, 'storage_full')) throw error;
      void context.connectivity.probeServer();
      throw createError('unavailable', error);
    });
    markUsed(fileName);
    return uri;
  }

  /** Resolves with the local URI. */
  async function loadImage(source: ImageSource): Promise<string> {
    await listing;
    const { fileName } = source;
    const existing = getCachedUri(source) ?? downloads.get(fileName);
    if (existing) return existing;
    const download = downloadImage(source).finally(() =>
      downloads.delete(fileName),
    );
    downloads.set(fileName, download);
    return download;
  }

  return {
    /** Resolves once the files of earlier runs are known. */
    listing,
    hasFile,
    deleteFile,
    getCachedUri,
    loadImage,
    listFileNames: () => [...namesBySize.full, ...namesBySize.thumbnail],
    hasRoomForThumbnail: () =>
      namesBySize.thumbnail.size + downloads.size < MAX_FILE_COUNTS.thumbnail,

    /** Also deletes the files of downloads that are still in flight. */
    async deleteAllImages() {
      downloads.forEach((download, fileName) => {
        download.then(() => deleteFile(fileName), ignoreError);
      });
      Object.values(namesBySize).forEach(names => names.clear());
      await imageLoader.deleteAllImages(userId);
    },
  };
}
