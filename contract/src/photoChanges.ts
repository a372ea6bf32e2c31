import { z } from 'zod';
import {
  imageKeySchema,
  listPhotos,
  MAX_PHOTOS_PER_POSTER,
  photoLabelSchema,
  type PosterPhoto,
  type PosterPhotos,
} from './photos';

export const PHOTO_LIMIT_MESSAGE = `A poster can have ${MAX_PHOTOS_PER_POSTER} photos. Remove one to add another.`;

const photoChangeSchema = z.discriminatedUnion('action', [
  z.strictObject({
    action: z.enum(['add', 'relabel']),
    imageKey: imageKeySchema,
    label: photoLabelSchema,
  }),
  z.strictObject({
    action: z.enum(['setCover', 'remove']),
    imageKey: imageKeySchema,
  }),
]);
export type PhotoChange = z.infer<typeof photoChangeSchema>;

/** Has no base version: changes from several phones merge and never conflict. */
export const photoEditSchema = z.object({
  /** A repeated id is answered with success and applied only once. */
  editId: z.uuid(),
  change: photoChangeSchema,
});
export type PhotoEdit = z.infer<typeof photoEditSchema>;

function changePhotoList(photos: PosterPhoto[], change: PhotoChange) {
  const { imageKey } = change;
  const isTarget = (photo: PosterPhoto) => photo.imageKey === imageKey;
  switch (change.action) {
    case 'add':
      if (photos.some(isTarget)) return photos;
      return [
        ...photos,
        { imageKey, displayImageKey: imageKey, label: change.label },
      ];
    case 'relabel':
      return photos.map(photo =>
        isTarget(photo) ? { ...photo, label: change.label } : photo,
      );
    case 'remove':
      return photos.filter(photo => !isTarget(photo));
    case 'setCover':
      return photos;
  }
}

/** Unless the user chooses the cover, only a photo of the front becomes it. */
export function applyPhotoChange(
  poster: PosterPhotos,
  change: PhotoChange,
): PosterPhotos {
  const photos = changePhotoList(listPhotos(poster), change);
  const chosenKey = change.action === 'setCover' ? change.imageKey : null;
  const cover =
    photos.find(photo => photo.imageKey === chosenKey) ??
    photos.find(photo => photo.imageKey === poster.imageKey) ??
    photos.find(photo => photo.label === 'front');
  return {
    imageKey: cover?.imageKey ?? null,
    displayImageKey: cover?.displayImageKey ?? null,
    coverLabel: cover?.label ?? 'front',
    otherPhotos: photos.filter(photo => photo !== cover),
    photoVersion: poster.photoVersion + 1,
  };
}
