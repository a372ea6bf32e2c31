import { clamp } from 'es-toolkit';
import type { Region } from 'sharp';
import { openPixels, readPixels } from '../image';
import type { Quad, RgbImage } from '../types';
import { estimateAspectRatio } from './aspectRatio';
import { getQuadSize, mapQuad, type Size } from './quad';
import { sampleQuad } from './sampleQuad';

/** Bilinear sampling aliases when it reduces by more than this factor. */
const MAX_BILINEAR_REDUCTION = 1.5;
/** A source with this many pixels per output pixel stays sharp when sampled. */
const OVERSAMPLING = 1.3;

/** The pixels of `image` that sampling `quad` can read. */
function getBoundingRegion(quad: Quad, image: Size): Region {
  const getSpan = (values: number[], length: number) => {
    const start = clamp(Math.floor(Math.min(...values)) - 1, 0, length - 1);
    const end = clamp(Math.ceil(Math.max(...values)) + 1, start + 1, length);
    return [start, end - start] as const;
  };
  const [left, width] = getSpan(
    quad.map(({ x }) => x),
    image.width,
  );
  const [top, height] = getSpan(
    quad.map(({ y }) => y),
    image.height,
  );
  return { left, top, width, height };
}

/** Shrinks the part of `image` around `quad`, which libvips does with SIMD. */
async function reduceSource(image: RgbImage, quad: Quad, reduction: number) {
  const region = getBoundingRegion(quad, image);
  const width = Math.ceil(region.width / reduction);
  const height = Math.ceil(region.height / reduction);
  return {
    image: await readPixels(
      openPixels(image).extract(region).resize(width, height, { fit: 'fill' }),
    ),
    quad: mapQuad(quad, ({ x, y }) => ({
      x: ((x - region.left) * width) / region.width,
      y: ((y - region.top) * height) / region.height,
    })),
  };
}

/** Takes extra samples along an axis that is reduced too much, and averages them. */
async function resampleQuad(
  image: RgbImage,
  quad: Quad,
  size: Size,
): Promise<RgbImage> {
  const sourceSize = getQuadSize(quad);
  const getSampleCount = (side: keyof Size) =>
    Math.max(
      size[side],
      Math.round(
        Math.min(sourceSize[side], Math.max(image.width, image.height)) /
          MAX_BILINEAR_REDUCTION,
      ),
    );
  const sampled = sampleQuad(image, quad, {
    width: getSampleCount('width'),
    height: getSampleCount('height'),
  });
  return sampled.width === size.width && sampled.height === size.height
    ? sampled
    : readPixels(
        openPixels(sampled).resize(size.width, size.height, { fit: 'fill' }),
      );
}

/**
 * Resamples `quad` into a rectangle of `size`. Parts of `quad` outside `image`
 * repeat the nearest edge pixel.
 */
export async function warpQuad(
  image: RgbImage,
  quad: Quad,
  size: Size,
): Promise<RgbImage> {
  const { width, height } = getQuadSize(quad);
  const reduction = Math.min(width / size.width, height / size.height);
  if (reduction <= MAX_BILINEAR_REDUCTION)
    return resampleQuad(image, quad, size);
  const source = await reduceSource(image, quad, reduction / OVERSAMPLING);
  return resampleQuad(source.image, source.quad, size);
}

/** The sheet in its true proportions, with a long edge of at most `maxEdge`. */
export function straightenSheet(
  photo: RgbImage,
  sheet: Quad,
  maxEdge: number,
): Promise<RgbImage> {
  const aspectRatio = estimateAspectRatio(sheet, photo);
  const { width, height } = getQuadSize(sheet);
  const longEdge = Math.min(maxEdge, Math.max(width, height));
  return warpQuad(photo, sheet, {
    width: Math.max(1, Math.round(longEdge * Math.min(1, aspectRatio))),
    height: Math.max(1, Math.round(longEdge / Math.max(1, aspectRatio))),
  });
}
