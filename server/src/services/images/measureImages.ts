import { sum } from 'es-toolkit';
import { Image } from '../../db/models/Image';
import type { MediaStore } from './mediaStore';
import { getMediaName, IMAGE_VARIANTS } from './variants';

const BATCH_SIZE = 1_000;

/** Fills in the sizes that release 1.0 did not store. */
export async function measureUnsizedImages(
  mediaStore: MediaStore,
): Promise<void> {
  let images: Image[];
  do {
    images = await Image.findAll({
      where: { byteCount: null },
      limit: BATCH_SIZE,
    });
    for (const image of images) {
      const sizes = await Promise.all(
        IMAGE_VARIANTS.map(variant =>
          mediaStore.getSize(getMediaName(image.key, variant)),
        ),
      );
      await image.update({ byteCount: sum(sizes) });
    }
  } while (images.length === BATCH_SIZE);
}
