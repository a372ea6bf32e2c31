import { MAX_IMAGE_EDGE } from '@foldline/contract';
import sharp, { type Sharp } from 'sharp';
import type { RgbImage } from '../types';

/** Starts a sharp pipeline on decoded pixels. */
export function openPixels({ data, width, height }: RgbImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

/** Runs a sharp pipeline whose output has three channels. */
export async function readPixels(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Adds a step that shrinks, and never enlarges, the image to `maxEdge`. */
export function limitLongEdge(pipeline: Sharp, maxEdge: number): Sharp {
  return pipeline.resize(maxEdge, maxEdge, {
    fit: 'inside',
    withoutEnlargement: true,
  });
}

/** The result carries no metadata. */
export function encodeJpeg(
  image: RgbImage,
  { maxEdge = MAX_IMAGE_EDGE, quality = 85 } = {},
): Promise<Buffer> {
  return limitLongEdge(openPixels(image), maxEdge).jpeg({ quality }).toBuffer();
}
