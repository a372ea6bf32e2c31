import type { RgbImage } from '../types';

/** In Sobel units: about 7 of 255 levels, as between white paper and a wall. */
const MIN_GRADIENT = 18;

export interface EdgeMap {
  width: number;
  height: number;
  /** The gradient direction of each edge pixel in radians, and NaN elsewhere. */
  angles: Float32Array;
}

/** The Sobel gradient of the color channel in which it is strongest. */
function computeGradients({ data, width, height }: RgbImage) {
  const magnitudes = new Float32Array(width * height);
  const gradientsX = new Float32Array(width * height);
  const gradientsY = new Float32Array(width * height);
  const stride = width * 3;
  const smooth = (offset: number, step: number) =>
    data[offset - step]! + 2 * data[offset]! + data[offset + step]!;
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      for (let offset = index * 3; offset < index * 3 + 3; offset++) {
        const dx = smooth(offset + 3, stride) - smooth(offset - 3, stride);
        const dy = smooth(offset + stride, 3) - smooth(offset - stride, 3);
        const magnitude = Math.sqrt(dx * dx + dy * dy);
        if (magnitude <= magnitudes[index]!) continue;
        magnitudes[index] = magnitude;
        gradientsX[index] = dx;
        gradientsY[index] = dy;
      }
    }
  }
  return { magnitudes, gradientsX, gradientsY };
}

/** Keeps the pixels whose gradient is a local maximum across the edge. */
export function computeEdgeMap(image: RgbImage): EdgeMap {
  const { width, height } = image;
  const { magnitudes, gradientsX, gradientsY } = computeGradients(image);
  const angles = magnitudes.map((magnitude, index) => {
    if (magnitude < MIN_GRADIENT) return NaN;
    const dx = gradientsX[index]! / magnitude;
    const dy = gradientsY[index]! / magnitude;
    const step = Math.round(dy) * width + Math.round(dx);
    const isPeak =
      magnitude >= magnitudes[index - step]! &&
      magnitude > magnitudes[index + step]!;
    return isPeak ? Math.atan2(dy, dx) : NaN;
  });
  return { width, height, angles };
}
