import { subHours } from 'date-fns/subHours';
import { queryRows } from '../../db/connection';
import { Image } from '../../db/models/Image';
import type { MediaStore } from './mediaStore';
import { getMediaName, IMAGE_VARIANTS } from './variants';

const RETENTION_HOURS = 24;

export async function removeImageFiles(
  mediaStore: MediaStore,
  key: string,
): Promise<void> {
  for (const variant of IMAGE_VARIANTS) {
    await mediaStore.remove(getMediaName(key, variant));
  }
}

/** Clears `user_id`, after which an image cannot be read or scanned. */
async function markUnreferencedImages(now: Date): Promise<void> {
  await queryRows(
    `UPDATE images SET user_id = NULL
     WHERE last_used_at <= $cutoff AND NOT EXISTS (
       SELECT FROM (
         SELECT unnest(ARRAY[image_key, display_image_key]) AS key FROM posters
         UNION ALL
         SELECT unnest(ARRAY["imageKey", "displayImageKey"])
         FROM posters, jsonb_to_recordset(other_photos)
           AS photo ("imageKey" uuid, "displayImageKey" uuid)
         UNION ALL
         SELECT unnest(ARRAY[image_key, display_image_key]) FROM scans
         WHERE status NOT IN ('saved', 'discarded')
       ) AS referenced
       WHERE referenced.key = images.key
     )`,
    { cutoff: subHours(now, RETENTION_HOURS) },
  );
}

/**
 * Removes the images of deleted accounts, and day-old images that nothing
 * refers to. A row goes only after its files, so a failed run can be repeated.
 */
export async function removeUnusedImages(
  mediaStore: MediaStore,
  now: Date,
): Promise<void> {
  await markUnreferencedImages(now);
  const errors: unknown[] = [];
  for (const image of await Image.findAll({ where: { userId: null } })) {
    try {
      await removeImageFiles(mediaStore, image.key);
      await image.destroy();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw new Error(`Failed to remove ${errors.length} images`, {
      cause: errors[0],
    });
  }
}
