import sharp from 'sharp';
import { createRandom } from '../random';
import {
  createHomography,
  createProjection,
  PHOTO_HEIGHT,
  PHOTO_WIDTH,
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
  const projectToPhoto = createProjection(homography);
  const corners: Corners = [
    projectToPhoto(0, 0),
    projectToPhoto(width - 1, 0),
    projectToPhoto(width - 1, height - 1),
    projectToPhoto(0, height - 1),
  ];

  const size = { width: PHOTO_WIDTH, height: PHOTO_HEIGHT };
  const wallPixels = await renderWall(random, corners);
  const photo = { data: new Uint8ClampedArray(wallPixels), ...size };
  const poster = { data: new Uint8ClampedArray(data), width, height };
  compositePoster(photo, poster, homography);
  applyLighting(photo, random);

  const jpeg = await sharp(photo.data, {
    raw: { ...size, channels: CHANNEL_COUNT },
  })
    .jpeg({ quality: 85 })
    .toBuffer();
  return { jpeg, ...size, corners };
}
