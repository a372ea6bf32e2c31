import type { Quad, RgbImage } from '../types';
import { getProjection, type Size } from './quad';

/** Positions and weights are fixed-point numbers with 8 fractional bits. */
const FIXED_ONE = 256;

/** Several times faster than Math.min and Math.max, which must handle NaN. */
function clampPosition(position: number, max: number): number {
  if (position >= max) return max;
  return position > 0 ? position | 0 : 0;
}

/** Blends two pixels, which hold red, green and blue in their three low bytes. */
function blendPixels(first: number, second: number, weight: number): number {
  const rest = FIXED_ONE - weight;
  // Red and blue are 16 bits apart, so one multiplication serves both.
  const redAndBlue =
    Math.imul(first & 0xff00ff, rest) + Math.imul(second & 0xff00ff, weight);
  const green =
    Math.imul(first & 0xff00, rest) + Math.imul(second & 0xff00, weight);
  return (
    (((redAndBlue + 0x800080) >> 8) & 0xff00ff) |
    (((green + 0x8000) >> 8) & 0xff00)
  );
}

/** Blends the pixel at byte `offset` with the one to its right. */
function sampleRow(source: DataView, offset: number, weight: number): number {
  return blendPixels(
    source.getInt32(offset, true),
    source.getInt32(offset + 2, true) >> 8,
    weight,
  );
}

/**
 * Bilinear sampling. Points outside `image` take the nearest edge pixel. An
 * image of a single row or column has nothing to interpolate, and gives black.
 */
export function sampleQuad(image: RgbImage, quad: Quad, size: Size): RgbImage {
  const { a, b, c, d, e, f, g, h } = getProjection(quad);
  const { width, height } = size;
  if (image.width < 2 || image.height < 2)
    return { data: new Uint8Array(width * height * 3), width, height };
  const source = new DataView(image.data.buffer, image.data.byteOffset);
  const stride = image.width * 3;
  // Keeps the right and lower neighbors of each sample inside the image.
  const maxX = (image.width - 1) * FIXED_ONE - 1;
  const maxY = (image.height - 1) * FIXED_ONE - 1;
  const columnStep = 1 / width;
  // Each pixel is written as four bytes, so the last one needs a spare byte.
  const output = new DataView(new ArrayBuffer(width * height * 3 + 1));
  let offset = 0;
  for (let row = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    const rowX = b * v + c;
    const rowY = e * v + f;
    const rowDepth = h * v + 1;
    for (let column = 0; column < width; column++) {
      const u = (column + 0.5) * columnStep;
      const scale = FIXED_ONE / (g * u + rowDepth);
      const x = clampPosition((a * u + rowX) * scale - FIXED_ONE / 2, maxX);
      const y = clampPosition((d * u + rowY) * scale - FIXED_ONE / 2, maxY);
      const start = (Math.imul(y >> 8, stride) + Math.imul(x >> 8, 3)) | 0;
      const upper = sampleRow(source, start, x & 255);
      const lower = sampleRow(source, start + stride, x & 255);
      output.setInt32(offset, blendPixels(upper, lower, y & 255), true);
      offset += 3;
    }
  }
  return { data: new Uint8Array(output.buffer, 0, offset), width, height };
}
