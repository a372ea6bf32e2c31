import { inverse, type Matrix } from 'ml-matrix';
import type { Random } from '../random';
import { createProjection } from './camera';

export const CHANNEL_COUNT = 3;
const NOISE_AMPLITUDE = 5;

interface RgbImage {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

function interpolateLinear(start = 0, end = 0, fraction: number) {
  return start + (end - start) * fraction;
}

/** Warps `poster` onto `photo` in place, with bilinear sampling. */
export function compositePoster(
  photo: RgbImage,
  { data, width, height }: RgbImage,
  homography: Matrix,
) {
  const projectToPoster = createProjection(inverse(homography));
  for (let row = 0; row < photo.height; row++) {
    for (let column = 0; column < photo.width; column++) {
      const { x, y } = projectToPoster(column, row);
      // Partial coverage of the outermost pixels antialiases the edge.
      const coverage = Math.min(1, x, y, width - 1 - x, height - 1 - y);
      if (coverage <= 0) {
        continue;
      }
      const left = Math.floor(x);
      const top = Math.floor(y);
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const upper = (top * width + left) * CHANNEL_COUNT + channel;
        const lower = upper + width * CHANNEL_COUNT;
        const value = interpolateLinear(
          interpolateLinear(data[upper], data[upper + CHANNEL_COUNT], x - left),
          interpolateLinear(data[lower], data[lower + CHANNEL_COUNT], x - left),
          y - top,
        );
        const offset = (row * photo.width + column) * CHANNEL_COUNT + channel;
        photo.data[offset] = interpolateLinear(
          photo.data[offset],
          value,
          coverage,
        );
      }
    }
  }
}

/** Varies the brightness of each pixel in place, like a rough surface. */
export function applySurfaceTexture(pixels: Uint8ClampedArray, random: Random) {
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const gain = random.getNumber(0.94, 1.06);
    for (let index = offset; index < offset + CHANNEL_COUNT; index++) {
      pixels[index] = (pixels[index] ?? 0) * gain;
    }
  }
}

/** Applies an off-center lamp, a color cast and sensor noise in place. */
export function applyLighting(photo: RgbImage, random: Random) {
  const lampX = random.getNumber(0, photo.width);
  const lampY = random.getNumber(0, photo.height / 3);
  const falloff = random.getNumber(0.35, 0.65) / photo.height ** 2;
  const warmth = random.getNumber(-0.015, 0.05);
  for (let row = 0; row < photo.height; row++) {
    for (let column = 0; column < photo.width; column++) {
      const squaredDistance = (column - lampX) ** 2 + (row - lampY) ** 2;
      const gain = 0.97 / (1 + falloff * squaredDistance);
      // Light reflected by the paper's surface lifts the black level.
      const bias =
        10 * gain + random.getNumber(-NOISE_AMPLITUDE, NOISE_AMPLITUDE);
      const offset = (row * photo.width + column) * CHANNEL_COUNT;
      photo.data[offset] =
        (photo.data[offset] ?? 0) * gain * (1 + warmth) + bias;
      photo.data[offset + 1] = (photo.data[offset + 1] ?? 0) * gain + bias;
      photo.data[offset + 2] =
        (photo.data[offset + 2] ?? 0) * gain * (1 - warmth) + bias;
    }
  }
}
