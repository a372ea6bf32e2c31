import type { ImageSize } from '@foldline/contract';
import { createError, ignoreError } from './errors';
import type { ServerData } from './records/serverData';
import type { UserContext } from './session/userContext';
import { canSync, createSyncTask } from './tasks/syncTask';

/** Leaves connections free for the images and calls of the visible screen. */
const PREFETCH_CONCURRENCY = 2;

export interface ImageSource {
  path: string;
  fileName: string;
}

export function getPhotoSource(imageKey: string, size: ImageSize): ImageSource {
  return {
    path: `/images/${imageKey}?size=${size}`,
    fileName: `${imageKey}-${size}.jpg`,
  };
}

export function getCatalogSource(workId: string): ImageSource {
  return {
    path: `/catalog/works/${workId}/thumbnail`,
    fileName: `${workId}-catalog.jpg`,
  };
}

/** Downloads each image once, and keeps every thumbnail for offline use. */
export async function loadImageCache(
  context: UserContext,
  serverData: ServerData,
) {
  const { userId, http, services } = context;
  const { imageLoader } = services;
  const uris = new Map(Object.entries(await imageLoader.listImages(userId)));
  const downloads = new Map<string, Promise<string>>();
  const failedPrefetches = new Set<string>();

  async function downloadImage({ path, fileName }: ImageSource) {
    if (!canSync(context)) throw createError('offline');
    const request = { ...http.authorizeRequest(path), userId, fileName };
    const uri = await imageLoader.downloadImage(request).catch(error => {
      void context.connectivity.probeServer();
      throw createError('unavailable', error);
    });
    uris.set(fileName, uri);
    return uri;
  }

  /** Resolves with the local URI. */
  async function loadImage(source: ImageSource): Promise<string> {
    const { fileName } = source;
    const existing = uris.get(fileName) ?? downloads.get(fileName);
    if (existing) return existing;
    const download = downloadImage(source).finally(() =>
      downloads.delete(fileName),
    );
    downloads.set(fileName, download);
    return download;
  }

  function deleteImage(fileName: string) {
    uris.delete(fileName);
    imageLoader.deleteImage(userId, fileName).catch(ignoreError);
  }

  const getImageOwners = () => [
    ...(serverData.getPosters() ?? []),
    ...(serverData.scans.getData() ?? []),
  ];

  const prefetchThumbnails = createSyncTask(context, async () => {
    const sources = getImageOwners()
      .map(owner => getPhotoSource(owner.displayImageKey, 'thumbnail'))
      .filter(
        ({ fileName }) =>
          !uris.has(fileName) && !failedPrefetches.has(fileName),
      );

    async function runWorker() {
      while (canSync(context)) {
        const source = sources.pop();
        if (!source) return;
        await loadImage(source).catch(() =>
          failedPrefetches.add(source.fileName),
        );
      }
    }
    await Promise.all(Array.from({ length: PREFETCH_CONCURRENCY }, runWorker));
  });

  function deleteUnreferencedImages() {
    const referenced = new Set(
      getImageOwners().flatMap(({ imageKey, displayImageKey }) => [
        getPhotoSource(displayImageKey, 'thumbnail').fileName,
        getPhotoSource(displayImageKey, 'full').fileName,
        getPhotoSource(imageKey, 'full').fileName,
      ]),
    );
    [...uris.keys()].filter(name => !referenced.has(name)).forEach(deleteImage);
  }

  // Runs only at startup, when no screen is showing one of these files.
  if (serverData.getPosters()) deleteUnreferencedImages();
  serverData.posters.onChange(prefetchThumbnails);
  serverData.scans.onChange(prefetchThumbnails);
  context.lifecycle.addCleanup(
    context.connectivity.onReconnect(() => failedPrefetches.clear()),
  );

  return {
    loadImage,
    prefetchThumbnails,
    getCachedUri: (source: ImageSource) => uris.get(source.fileName),

    /** Also deletes the files of downloads that are still in flight. */
    async deleteAllImages() {
      downloads.forEach((download, fileName) => {
        download.then(() => deleteImage(fileName), ignoreError);
      });
      await imageLoader.deleteAllImages(userId);
    },
  };
}
