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
  const squaredMagnitudes = new Int32Array(width * height);
  const gradientsX = new Int16Array(width * height);
  const gradientsY = new Int16Array(width * height);
  const stride = width * 3;
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1; index < (y + 1) * width - 1; index++) {
      for (let offset = index * 3; offset < index * 3 + 3; offset++) {
        const above = offset - stride;
        const below = offset + stride;
        const falling = data[below + 3]! - data[above - 3]!;
        const rising = data[above + 3]! - data[below - 3]!;
        const dx =
          falling + rising + 2 * (data[offset + 3]! - data[offset - 3]!);
        const dy = falling - rising + 2 * (data[below]! - data[above]!);
        const squaredMagnitude = dx * dx + dy * dy;
        if (squaredMagnitude <= squaredMagnitudes[index]!) continue;
        squaredMagnitudes[index] = squaredMagnitude;
        gradientsX[index] = dx;
        gradientsY[index] = dy;
      }
    }
  }
  return { squaredMagnitudes, gradientsX, gradientsY };
}

/** Keeps the pixels whose gradient is a local maximum across the edge. */
export function computeEdgeMap(image: RgbImage): EdgeMap {
  const { width, height } = image;
  const { squaredMagnitudes, gradientsX, gradientsY } = computeGradients(image);
  const angles = new Float32Array(width * height).fill(NaN);
  for (let index = 0; index < angles.length; index++) {
    const squaredMagnitude = squaredMagnitudes[index]!;
    if (squaredMagnitude < MIN_GRADIENT * MIN_GRADIENT) continue;
    const magnitude = Math.sqrt(squaredMagnitude);
    const dx = gradientsX[index]! / magnitude;
    const dy = gradientsY[index]! / magnitude;
    const step = (Math.floor(dy + 0.5) * width + Math.floor(dx + 0.5)) | 0;
    const isPeak =
      squaredMagnitude >= squaredMagnitudes[index - step]! &&
      squaredMagnitude > squaredMagnitudes[index + step]!;
    if (isPeak) angles[index] = Math.atan2(dy, dx);
  }
  return { width, height, angles };
}
