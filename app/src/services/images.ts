import { listPhotos, type ImageSize } from '@foldline/contract';
import { createImageFiles, type ImageSource } from './imageFiles';
import type { ServerData } from './records/serverData';
import type { UserContext } from './session/userContext';
import { canSync, createSyncTask } from './tasks/syncTask';

/** Leaves connections free for the images and calls of the visible screen. */
const PREFETCH_CONCURRENCY = 2;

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

/** Keeps the thumbnails of the user's records for offline use, and no others. */
export function createImageCache(context: UserContext, serverData: ServerData) {
  const files = createImageFiles(context);
  const failedPrefetches = new Set<string>();

  const listAllPhotos = () => [
    ...(serverData.getPosters() ?? []).flatMap(listPhotos),
    ...(serverData.scans.getData() ?? []),
  ];

  const prefetchThumbnails = createSyncTask(context, async () => {
    await files.listing;
    const sources = listAllPhotos()
      .map(photo => getPhotoSource(photo.displayImageKey, 'thumbnail'))
      .filter(
        ({ fileName }) =>
          !files.hasFile(fileName) && !failedPrefetches.has(fileName),
      );

    async function runWorker() {
      while (canSync(context) && files.hasRoomForThumbnail()) {
        const source = sources.pop();
        if (!source) return;
        await files
          .loadImage(source)
          .catch(() => failedPrefetches.add(source.fileName));
      }
    }
    await Promise.all(Array.from({ length: PREFETCH_CONCURRENCY }, runWorker));
  });

  function deleteUnreferencedImages() {
    const referenced = new Set(
      listAllPhotos().flatMap(({ imageKey, displayImageKey }) => [
        getPhotoSource(displayImageKey, 'thumbnail').fileName,
        getPhotoSource(displayImageKey, 'full').fileName,
        getPhotoSource(imageKey, 'full').fileName,
      ]),
    );
    files
      .listFileNames()
      .filter(name => !referenced.has(name))
      .forEach(files.deleteFile);
  }

  // Runs only at startup, when no screen is showing one of these files.
  if (serverData.getPosters())
    void files.listing.then(deleteUnreferencedImages);
  serverData.posters.onChange(prefetchThumbnails);
  serverData.scans.onChange(prefetchThumbnails);
  context.lifecycle.addCleanup(
    context.connectivity.onReconnect(() => failedPrefetches.clear()),
  );

  const { loadImage, getCachedUri, deleteAllImages } = files;
  return { loadImage, getCachedUri, deleteAllImages, prefetchThumbnails };
}

export type ImageCache = ReturnType<typeof createImageCache>;
