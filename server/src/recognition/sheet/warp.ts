import { openPixels, readPixels } from '../image';
import type { Quad, RgbImage } from '../types';
import { estimateAspectRatio } from './aspectRatio';
import { getProjection, getQuadSize, type Size } from './quad';

/** Bilinear sampling aliases when it reduces by more than this factor. */
const MAX_BILINEAR_REDUCTION = 1.5;

function sampleQuad(image: RgbImage, quad: Quad, size: Size): RgbImage {
  const { a, b, c, d, e, f, g, h } = getProjection(quad);
  const { width, height } = size;
  const source = image.data;
  const stride = image.width * 3;
  // Keeps the right and lower neighbors of each sample inside the image.
  const maxX = Math.max(0, image.width - 1.001);
  const maxY = Math.max(0, image.height - 1.001);
  const data = new Uint8Array(width * height * 3);
  let outputOffset = 0;
  for (let row = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    for (let column = 0; column < width; column++) {
      const u = (column + 0.5) / width;
      const scale = 1 / (g * u + h * v + 1);
      const x = Math.min(Math.max((a * u + b * v + c) * scale - 0.5, 0), maxX);
      const y = Math.min(Math.max((d * u + e * v + f) * scale - 0.5, 0), maxY);
      // Weights are fixed-point with 8 fractional bits.
      const weightX = (x * 256) & 255;
      const weightY = (y * 256) & 255;
      const start = (y | 0) * stride + (x | 0) * 3;
      for (let offset = start; offset < start + 3; offset++) {
        const upper =
          source[offset]! * (256 - weightX) + source[offset + 3]! * weightX;
        const lower =
          source[offset + stride]! * (256 - weightX) +
          source[offset + stride + 3]! * weightX;
        data[outputOffset++] =
          (upper * (256 - weightY) + lower * weightY + 32768) >> 16;
      }
    }
  }
  return { data, width, height };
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
