import { cropQuad, getImageQuad, type Size } from '../sheet/quad';
import { estimateAspectRatio } from '../sheet/aspectRatio';
import { warpQuad } from '../sheet/warp';
import type { Quad, RgbImage } from '../types';
import {
  extractFeatures,
  type ExtractedFeatures,
} from './features/extractFeatures';
import { convertToGray, resizeToGray, type GrayImage } from './grayImage';

const FULL_VIEW_EDGE = 560;
const FULL_VIEW_FEATURE_COUNT = 900;
const RETRY_VIEW_EDGE = 448;
const RETRY_VIEW_FEATURE_COUNT = 700;
const CENTER = { left: 0.25, top: 0.25, right: 0.75, bottom: 0.75 };
/** Undoes the foreshortening of a view from about 55 degrees off the axis. */
const STEEP_VIEW_RATIO = 0.55;

/** A part of the photo, and the width divided by the height to resample it to. */
export interface Framing {
  quad: Quad;
  aspectRatio: number;
}

/** The features of the part of the photo inside `quad`. */
export interface View {
  quad: Quad;
  image: GrayImage;
  features: ExtractedFeatures;
}

export async function renderFullView(photo: RgbImage): Promise<View> {
  const image = await resizeToGray(photo, FULL_VIEW_EDGE);
  return {
    quad: getImageQuad(photo),
    image,
    features: extractFeatures(image, FULL_VIEW_FEATURE_COUNT),
  };
}

export async function renderRetryView(
  photo: RgbImage,
  { quad, aspectRatio }: Framing,
): Promise<View> {
  const image = convertToGray(
    await warpQuad(photo, quad, {
      width: Math.ceil(RETRY_VIEW_EDGE * Math.min(1, aspectRatio)),
      height: Math.ceil(RETRY_VIEW_EDGE / Math.max(1, aspectRatio)),
    }),
  );
  return {
    quad,
    image,
    features: extractFeatures(image, RETRY_VIEW_FEATURE_COUNT),
  };
}

/**
 * The sheet seen from the front. Without its outline, the guesses are a distant
 * poster, one that lies on a table, and one seen from the side.
 */
export function listRetryFramings(photo: Size, sheet: Quad | null): Framing[] {
  if (sheet)
    return [{ quad: sheet, aspectRatio: estimateAspectRatio(sheet, photo) }];
  const quad = getImageQuad(photo);
  const aspectRatio = photo.width / photo.height;
  return [
    { quad: cropQuad(quad, CENTER), aspectRatio },
    { quad, aspectRatio: aspectRatio * STEEP_VIEW_RATIO },
    { quad, aspectRatio: aspectRatio / STEEP_VIEW_RATIO },
  ];
}
