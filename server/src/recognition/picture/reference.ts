import { decodeImage, encodeJpeg } from '../image';
import { extractFeatures } from './features/extractFeatures';
import { encodeFeatures } from './features/featureRecords';
import { resizeToGray } from './grayImage';

const REFERENCE_EDGE = 512;
const REFERENCE_FEATURE_COUNT = 900;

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

export async function extractReference(
  bytes: Uint8Array,
): Promise<ExtractedReference> {
  const image = await decodeImage(bytes, REFERENCE_EDGE);
  const gray = await resizeToGray(image, REFERENCE_EDGE);
  return {
    width: gray.width,
    height: gray.height,
    features: encodeFeatures(extractFeatures(gray, REFERENCE_FEATURE_COUNT)),
    thumbnail: await encodeJpeg(image),
  };
}
