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

/** Lower-cased, because a key is also compared as text and names files. */
export const imageKeySchema = z.uuid().toLowerCase();

/** A client that chooses the key can refer to an image before uploading it. */
export const imageUploadQuerySchema = z.object({
  imageKey: imageKeySchema.optional(),
});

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
  /** Counts photo changes, which do not move `updatedAt`. */
  photoVersion: z.int().default(0),
});
export type PosterPhotos = z.infer<typeof posterPhotosSchema>;

/** The cover first. */
export function listPhotos(poster: PosterPhotos): PosterPhoto[] {
  const { imageKey, displayImageKey, coverLabel: label, otherPhotos } = poster;
  return imageKey && displayImageKey
    ? [{ imageKey, displayImageKey, label }, ...otherPhotos]
    : otherPhotos;
}

/** Leaves out receipts and certificates, which show names and prices. */
export function listShareablePhotos(poster: PosterPhotos): PosterPhoto[] {
  return listPhotos(poster).filter(
    ({ label }) => label !== 'receipt' && label !== 'certificate',
  );
}
