import {
  decodeImage,
  encodeJpeg,
  ImageError,
  openPixels,
} from '../../recognition/image';
import type { RgbImage } from '../../recognition/types';
import type { ImageVariant } from './variants';

/** A column of a two-column grid is up to 192 points wide, at 3 pixels each. */
const THUMBNAIL_SHORT_EDGE = 576;
const REPORT_LONG_EDGE = 300;

export type EncodedVariants = Record<ImageVariant, Uint8Array>;

/** A thrown ImageError would lose its class at the thread boundary. */
export type EncodeResult =
  | { variants: EncodedVariants }
  | { failure: Pick<ImageError, 'reason' | 'message'> };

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
export async function encodeVariants(bytes: Uint8Array): Promise<EncodeResult> {
  try {
    const image = await decodeImage(bytes);
    return {
      variants: {
        full: await encodeJpeg(image, { quality: 92 }),
        thumbnail: await encodeThumbnail(image),
        report: await encodeJpeg(image, {
          maxEdge: REPORT_LONG_EDGE,
          quality: 72,
        }),
      },
    };
  } catch (error) {
    if (!(error instanceof ImageError)) throw error;
    return { failure: { reason: error.reason, message: error.message } };
  }
}
