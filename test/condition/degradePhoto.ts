import { createRandom } from '../../dev/samples/random';
import { openPixels, readPixels } from '../../server/src/recognition/image';
import type { RgbImage } from '../../server/src/recognition/types';

const NOISE_AMPLITUDE = 4;

function exposePhoto(photo: RgbImage, gain: number): RgbImage {
  const random = createRandom('sensor noise');
  const data = new Uint8ClampedArray(photo.data);
  for (let index = 0; index < data.length; index++) {
    data[index] =
      data[index]! * gain + random.getNumber(-NOISE_AMPLITUDE, NOISE_AMPLITUDE);
  }
  return { ...photo, data: new Uint8Array(data.buffer) };
}

/** A Gaussian blur whose sigma is `sigmaShare` of the long edge. */
export async function defocusPhoto(
  photo: RgbImage,
  sigmaShare = 0.004,
): Promise<RgbImage> {
  const sigma = sigmaShare * Math.max(photo.width, photo.height);
  return exposePhoto(await readPixels(openPixels(photo).blur(sigma)), 1);
}

/** A horizontal motion blur over 1.5% of the long edge. */
export async function shakePhoto(photo: RgbImage): Promise<RgbImage> {
  const width = Math.round(0.015 * Math.max(photo.width, photo.height));
  const kernel = [0, 1, 0].flatMap(weight => Array<number>(width).fill(weight));
  return exposePhoto(
    await readPixels(openPixels(photo).convolve({ width, height: 3, kernel })),
    1,
  );
}

export async function underexposePhoto(photo: RgbImage): Promise<RgbImage> {
  return exposePhoto(photo, 0.2);
}
