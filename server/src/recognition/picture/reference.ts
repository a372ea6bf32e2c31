import { decodeImage, encodeJpeg, openPixels, readPixels } from '../image';
import type { RgbImage } from '../types';
import { extractFeatures } from './features/extractFeatures';
import { encodeFeatures } from './features/featureRecords';
import { resizeToGray } from './grayImage';

const REFERENCE_EDGE = 512;
const REFERENCE_FEATURE_COUNT = 900;
const MIN_PADDED_EDGE = 100;

/** What is kept of a reference image. */
export interface ExtractedReference {
  /** The size of the image that the features' positions refer to. */
  width: number;
  height: number;
  features: Uint8Array;
  /** A JPEG with a long edge of at most REFERENCE_EDGE. */
  thumbnail: Uint8Array;
}

export interface Reference extends ExtractedReference {
  id: number;
  workId: string;
}

/** Ids that no longer exist are left out of the result. */
export type ReferenceLoader = (ids: number[]) => Promise<Reference[]>;

/** Shops pad product images to a square with white, which is not the sheet. */
async function removePadding(image: RgbImage): Promise<RgbImage> {
  if (image.width !== image.height || image.width < MIN_PADDED_EDGE)
    return image;
  return readPixels(openPixels(image).trim({ background: 'white' }));
}

export async function extractReference(
  bytes: Uint8Array,
): Promise<ExtractedReference> {
  const image = await removePadding(await decodeImage(bytes, REFERENCE_EDGE));
  const gray = await resizeToGray(image, REFERENCE_EDGE);
  return {
    width: gray.width,
    height: gray.height,
    features: encodeFeatures(extractFeatures(gray, REFERENCE_FEATURE_COUNT)),
    thumbnail: await encodeJpeg(image),
  };
}
