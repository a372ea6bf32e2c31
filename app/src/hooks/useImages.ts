import type { ImageSize } from '@foldline/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { ImageSource } from '../services/imageFiles';
import { getCatalogSource, getPhotoSource } from '../services/images';
import { getImageQueryKey } from '../services/queryClient';
import { useUserServices } from './contexts';
import { useResource, type Resource } from './useResource';

function useCachedImage(source: ImageSource | null) {
  const { images } = useUserServices();
  const cachedUri = source ? images.getCachedUri(source) : undefined;
  const { data, error, refetch } = useQuery({
    queryKey: getImageQueryKey(source?.fileName),
    queryFn: source && !cachedUri ? () => images.loadImage(source) : skipToken,
  });
  return { uri: cachedUri ?? data ?? null, error, refetch };
}

/** The file of an added photo that the server has not confirmed, or else null. */
export function usePendingPhotoUri(imageKey?: string | null): string | null {
  const { store } = useUserServices().editQueue.pendingPhotos;
  return useStore(store, uris => (imageKey && uris[imageKey]) || null);
}

function usePhoto(imageKey: string | null | undefined, size: ImageSize) {
  const pendingUri = usePendingPhotoUri(imageKey);
  const image = useCachedImage(
    imageKey && !pendingUri ? getPhotoSource(imageKey, size) : null,
  );
  return { ...image, uri: pendingUri ?? image.uri };
}

/**
 * A local URI for `<Image>`, on the first render when the image is cached. Null
 * while it loads or is unavailable.
 */
export function useThumbnailUri(imageKey: string | null): string | null {
  return usePhoto(imageKey, 'thumbnail').uri;
}

/** The URI of the full photo, or of its cached thumbnail until that has loaded. */
export function useFullPhoto(imageKey?: string | null): Resource<string> {
  const { images } = useUserServices();
  const { uri, error, refetch } = usePhoto(imageKey, 'full');
  const thumbnailUri = imageKey
    ? images.getCachedUri(getPhotoSource(imageKey, 'thumbnail'))
    : undefined;
  return useResource({ data: uri ?? thumbnailUri, error, refetch });
}

/** Pass null for a candidate whose `hasThumbnail` is false. */
export function useCatalogThumbnailUri(workId: string | null): string | null {
  return useCachedImage(workId ? getCatalogSource(workId) : null).uri;
}
