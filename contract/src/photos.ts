import { z } from 'zod';

export const MAX_PHOTOS_PER_POSTER = 12;

export const PHOTO_LABELS = [
  'front',
  'back',
  'detail',
  'receipt',
  'certificate',
] as const;
export const photoLabelSchema = z.enum(PHOTO_LABELS);
export type PhotoLabel = z.infer<typeof photoLabelSchema>;
export const PHOTO_LABEL_NAMES: Record<PhotoLabel, string> = {
  front: 'Front',
  back: 'Back',
  detail: 'Detail',
  receipt: 'Receipt',
  certificate: 'Certificate',
};

const posterPhotoSchema = z.object({
  imageKey: z.uuid(),
  displayImageKey: z.uuid(),
  label: photoLabelSchema,
});
export type PosterPhoto = z.infer<typeof posterPhotoSchema>;

export const posterPhotosSchema = z.object({
  /** The cover. Null for a poster without a photo. */
  imageKey: z.uuid().nullable(),
  /** The straightened cover, or `imageKey` when no sheet was found. */
  displayImageKey: z.uuid().nullable(),
  coverLabel: photoLabelSchema.default('front'),
  otherPhotos: z.array(posterPhotoSchema).default([]),
});
export type PosterPhotos = z.infer<typeof posterPhotosSchema>;

/** The cover first. */
export function listPhotos(poster: PosterPhotos): PosterPhoto[] {
  const { imageKey, displayImageKey, coverLabel: label, otherPhotos } = poster;
  return imageKey && displayImageKey
    ? [{ imageKey, displayImageKey, label }, ...otherPhotos]
    : otherPhotos;
}
