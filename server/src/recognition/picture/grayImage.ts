import { openPixels, readPixels } from '../image';
import { getProjection, type Size } from '../sheet/quad';
import type { Point, Quad, RgbImage } from '../types';

/** Intensities from 0 to 255, row by row. */
export interface GrayImage {
  data: Float32Array;
  width: number;
  height: number;
}

export function convertToGray({ data, width, height }: RgbImage): GrayImage {
  const gray = new Float32Array(width * height);
  for (let pixel = 0; pixel < gray.length; pixel++) {
    const offset = pixel * 3;
    gray[pixel] =
      0.3 * data[offset]! + 0.59 * data[offset + 1]! + 0.11 * data[offset + 2]!;
  }
  return { data: gray, width, height };
}

/** Shrinks or enlarges `image` to a long edge of exactly `longEdge` pixels. */
export async function resizeToGray(
  image: RgbImage,
  longEdge: number,
): Promise<GrayImage> {
  const resized = openPixels(image).resize(longEdge, longEdge, {
    fit: 'inside',
    kernel: 'cubic',
  });
  return convertToGray(await readPixels(resized));
}

/** Bilinear interpolation. Points outside take the nearest edge pixel. */
export function samplePixel(image: GrayImage, x: number, y: number): number {
  const { data, width, height } = image;
  const clampedX = x < 0 ? 0 : x < width - 1 ? x : width - 1.001;
  const clampedY = y < 0 ? 0 : y < height - 1 ? y : height - 1.001;
  const column = clampedX | 0;
  const row = clampedY | 0;
  const weightX = clampedX - column;
  const offset = row * width + column;
  const upper = data[offset]! * (1 - weightX) + data[offset + 1]! * weightX;
  const lower =
    data[offset + width]! * (1 - weightX) + data[offset + width + 1]! * weightX;
  return upper + (lower - upper) * (clampedY - row);
}

/** Fills the square `patch` around `center`. One patch column is one `step`. */
export function samplePatch(
  image: GrayImage,
  center: Point,
  step: Point,
  patch: GrayImage,
): void {
  const { data, width } = patch;
  const middle = (width - 1) / 2;
  for (let row = 0; row < width; row++) {
    let x = center.x - middle * step.x - (row - middle) * step.y;
    let y = center.y - middle * step.y + (row - middle) * step.x;
    for (let column = 0; column < width; column++) {
      data[row * width + column] = samplePixel(image, x, y);
      x += step.x;
      y += step.y;
    }
  }
}

/** The part of `image` inside `quad`, with NaN where `quad` leaves it. */
export function rectifyQuad(
  image: GrayImage,
  quad: Quad,
  { width, height }: Size,
): GrayImage {
  const { a, b, c, d, e, f, g, h } = getProjection(quad);
  const data = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    for (let column = 0; column < width; column++) {
      const u = (column + 0.5) / width;
      const scale = 1 / (g * u + h * v + 1);
      const x = (a * u + b * v + c) * scale;
      const y = (d * u + e * v + f) * scale;
      const isInside =
        x >= 0 && y >= 0 && x <= image.width && y <= image.height;
      data[row * width + column] = isInside
        ? samplePixel(image, x - 0.5, y - 0.5)
        : NaN;
    }
  }
  return { data, width, height };
}
