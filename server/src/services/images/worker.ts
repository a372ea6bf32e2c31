import {
  catchImageError,
  decodeImage,
  encodeJpeg,
  openPixels,
  type ImageOutcome,
} from '../../recognition/image';
import type { RgbImage } from '../../recognition/types';
import type { ImageVariant } from './variants';

export { renderCard } from '../shareCard/renderCard';

/** A column of a two-column grid is up to 192 points wide, at 3 pixels each. */
const THUMBNAIL_SHORT_EDGE = 576;
const REPORT_LONG_EDGE = 300;

export type EncodedVariants = Record<ImageVariant, Uint8Array>;

function encodeThumbnail(image: RgbImage): Promise<Buffer> {
  return openPixels(image)
    .resize(THUMBNAIL_SHORT_EDGE, THUMBNAIL_SHORT_EDGE, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: 78 })
    .toBuffer();
}

/** Encoding from raw pixels leaves every kind of metadata behind. */
async function encodeVariants(image: RgbImage): Promise<EncodedVariants> {
  const [full, thumbnail, report] = await Promise.all([
    encodeJpeg(image, { quality: 92 }),
    encodeThumbnail(image),
    encodeJpeg(image, { maxEdge: REPORT_LONG_EDGE, quality: 72 }),
  ]);
  return { full, thumbnail, report };
}

export function processImage(
  bytes: Uint8Array,
): Promise<ImageOutcome<EncodedVariants>> {
  return catchImageError(decodeImage(bytes).then(encodeVariants));
}
