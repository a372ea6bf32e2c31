import type { Region } from 'sharp';
import { openPixels, readPixels } from '../image';
import { mapQuad } from '../sheet/quad';
import type { Quad, RgbImage } from '../types';
import { convertToGray, type GrayImage } from './grayImage';

const VIEW_EDGE = 720;

interface ViewSettings {
  /** The central share of the photo's width and height that is kept. */
  cropShare: number;
  /** Applied after the long edge has been resized to VIEW_EDGE. */
  scaleX: number;
  scaleY: number;
  featureCount: number;
}

export const FULL_VIEW: ViewSettings = {
  cropShare: 1,
  scaleX: 1,
  scaleY: 1,
  featureCount: 1400,
};

/** For a distant poster, one seen from the side, and one lying on a table. */
export const RETRY_VIEWS: ViewSettings[] = [
  { cropShare: 0.56, scaleX: 0.85, scaleY: 0.85, featureCount: 1400 },
  { cropShare: 1, scaleX: 1, scaleY: 0.6, featureCount: 1100 },
  { cropShare: 1, scaleX: 0.6, scaleY: 1, featureCount: 1100 },
];

/** A region of the photo, resampled for feature extraction. */
export interface View {
  image: GrayImage;
  region: Region;
  featureCount: number;
}

export async function renderView(
  photo: RgbImage,
  { cropShare, scaleX, scaleY, featureCount }: ViewSettings,
): Promise<View> {
  const left = Math.floor((photo.width * (1 - cropShare)) / 2);
  const top = Math.floor((photo.height * (1 - cropShare)) / 2);
  const region = {
    left,
    top,
    width: photo.width - 2 * left,
    height: photo.height - 2 * top,
  };
  const scale = VIEW_EDGE / Math.max(region.width, region.height);
  const resized = openPixels(photo)
    .extract(region)
    .resize({
      width: Math.ceil(region.width * scale * scaleX),
      height: Math.ceil(region.height * scale * scaleY),
      fit: 'fill',
      kernel: 'cubic',
    });
  return {
    image: convertToGray(await readPixels(resized)),
    region,
    featureCount,
  };
}

export function mapToPhoto({ image, region }: View, quad: Quad): Quad {
  return mapQuad(quad, ({ x, y }) => ({
    x: region.left + (x * region.width) / image.width,
    y: region.top + (y * region.height) / image.height,
  }));
}

export function mapToView({ image, region }: View, quad: Quad): Quad {
  return mapQuad(quad, ({ x, y }) => ({
    x: ((x - region.left) * image.width) / region.width,
    y: ((y - region.top) * image.height) / region.height,
  }));
}
