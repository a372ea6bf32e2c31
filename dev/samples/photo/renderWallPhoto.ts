import sharp from 'sharp';
import { createRandom } from '../random';
import {
  createHomography,
  PHOTO_HEIGHT,
  PHOTO_WIDTH,
  projectPoint,
  type Corners,
} from './camera';
import { applyLighting, CHANNEL_COUNT, compositePoster } from './pixels';
import { renderWall } from './wall';

interface WallPhoto {
  jpeg: Buffer;
  width: number;
  height: number;
  /** The poster's corners in photo pixels. */
  corners: Corners;
}

/**
 * Simulates a phone photo of `posterImage` (encoded bytes or a file path) on a
 * wall. `seed` determines the wall, the camera angle and the lighting.
 */
export async function renderWallPhoto(
  posterImage: Buffer | string,
  seed: string | number,
): Promise<WallPhoto> {
  const random = createRandom(seed);
  const frameFraction = random.getNumber(0.68, 0.76);
  const { data, info } = await sharp(posterImage)
    .autoOrient()
    .resize(
      Math.round(PHOTO_WIDTH * frameFraction),
      Math.round(PHOTO_HEIGHT * frameFraction),
      { fit: 'inside' },
    )
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const homography = createHomography(random, width, height);
  const corners: Corners = [
    projectPoint(homography, 0, 0),
    projectPoint(homography, width - 1, 0),
    projectPoint(homography, width - 1, height - 1),
    projectPoint(homography, 0, height - 1),
  ];

  const pixels = new Uint8ClampedArray(await renderWall(random, corners));
  compositePoster(pixels, { data, width, height }, homography);
  applyLighting(pixels, random);

  const size = { width: PHOTO_WIDTH, height: PHOTO_HEIGHT };
  const jpeg = await sharp(pixels, {
    raw: { ...size, channels: CHANNEL_COUNT },
  })
    .jpeg({ quality: 85 })
    .toBuffer();
  return { jpeg, ...size, corners };
}
