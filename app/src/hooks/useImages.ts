import type { ImageSize } from '@foldline/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import {
  getCatalogSource,
  getPhotoSource,
  type ImageSource,
} from '../services/images';
import { useUserServices } from './contexts';

function useCachedImage(source: ImageSource | null): string | null {
  const { images } = useUserServices();
  const cachedUri = source ? images.getCachedUri(source) : undefined;
  const { data } = useQuery({
    queryKey: ['image', source?.fileName],
    queryFn: source && !cachedUri ? () => images.loadImage(source) : skipToken,
  });
  return cachedUri ?? data ?? null;
}

/**
 * A local URI for `<Image>`, on the first render when the image is cached. Null
 * while it loads or is unavailable. The cached thumbnail substitutes for a full
 * image until that has loaded.
 */
export function useImageUri(
  imageKey: string | null | undefined,
  size: ImageSize,
): string | null {
  const { images } = useUserServices();
  const uri = useCachedImage(imageKey ? getPhotoSource(imageKey, size) : null);
  if (uri || !imageKey) return uri;
  return images.getCachedUri(getPhotoSource(imageKey, 'thumbnail')) ?? null;
}

/** Pass null for a candidate whose `hasThumbnail` is false. */
export function useCatalogThumbnailUri(workId: string | null): string | null {
  return useCachedImage(workId ? getCatalogSource(workId) : null);
}
