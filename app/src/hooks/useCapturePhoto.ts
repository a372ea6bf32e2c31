import { useMutation } from '@tanstack/react-query';
import { createError } from '../services/errors';
import { useDataContext } from './contexts';

/** Takes or picks one photo, and passes the URI of its resized copy to `onCapture`. */
export function useCapturePhoto(onCapture: (uri: string) => void) {
  const { camera, photoPicker, photoResizer } = useDataContext().services;
  return useMutation({
    async mutationFn(source: 'camera' | 'library') {
      if (source === 'camera' && !(await camera.requestPermission())) {
        throw createError('camera_denied');
      }
      try {
        const uri = await (source === 'camera'
          ? photoPicker.takePhoto()
          : photoPicker.pickPhoto());
        return uri && (await photoResizer.resizePhoto(uri));
      } catch (error) {
        throw createError('photo_unreadable', error);
      }
    },
    onSuccess(uri) {
      if (uri) onCapture(uri);
    },
  });
}
