import {
  listPhotos,
  MAX_PHOTOS_PER_POSTER,
  type PhotoChange,
  type PhotoLabel,
  type Poster,
} from '@foldline/contract';
import { useMutation } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { createError } from '../services/errors';
import { useUserServices } from './contexts';
import { useServices } from './useServices';

interface AddPhotosInput {
  source: 'camera' | 'library';
  label: PhotoLabel;
}

/** Works offline. Resolves with the photo count, which is 0 after a cancel. */
export function useAddPhotos(poster: Poster) {
  const { photos } = useUserServices();
  const { camera, photoPicker } = useServices();
  return useMutation({
    async mutationFn({ source, label }: AddPhotosInput) {
      if (source === 'camera' && !(await camera.requestPermission())) {
        throw createError('camera_denied');
      }
      const remainingCount = MAX_PHOTOS_PER_POSTER - listPhotos(poster).length;
      const selection =
        source === 'camera'
          ? photoPicker.takePhoto().then(uri => compact([uri]))
          : photoPicker.pickPhotos(remainingCount);
      const uris = await selection.catch(error => {
        throw createError('photo_unreadable', error);
      });
      await photos.addPhotos(poster, uris, label);
      return uris.length;
    },
  });
}

/** Works offline. */
export function useChangePhoto(poster: Poster) {
  const { photos } = useUserServices();
  return useMutation({
    mutationFn: (change: PhotoChange) => photos.changePhoto(poster, change),
  });
}
