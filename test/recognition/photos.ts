import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp, { type Region, type Sharp } from 'sharp';

/** The sample poster the-saucers-of-planet-vesper, encoded by libheif's heif-enc. */
export const HEIC_POSTER = readFileSync(path.join(__dirname, 'poster.heic'));

export const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

/** What each orientation undoes. sharp mirrors before it rotates. */
const SENSOR_TRANSFORMS: Record<number, (image: Sharp) => Sharp> = {
  1: image => image,
  2: image => image.flop(),
  3: image => image.rotate(180),
  4: image => image.flip(),
  5: image => image.flop().rotate(270),
  6: image => image.rotate(270),
  7: image => image.flop().rotate(90),
  8: image => image.rotate(90),
};

/** A JPEG that shows `upright` only when its EXIF orientation is applied. */
export function encodeWithOrientation(
  upright: Buffer,
  orientation: number,
): Promise<Buffer> {
  return SENSOR_TRANSFORMS[orientation]!(sharp(upright))
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** A 1200 x 900 photo of a plain wall. The frame cuts off what lies outside it. */
export async function composePhoto(
  posters: ({ image: Buffer } & Region)[],
): Promise<Buffer> {
  const layers = await Promise.all(
    posters.map(async ({ image, left, top, width, height }) => ({
      input: await sharp(image)
        .resize(width, height, { fit: 'fill' })
        .toBuffer(),
      left,
      top,
    })),
  );
  return sharp({
    create: { width: 1200, height: 900, channels: 3, background: '#7d786e' },
  })
    .composite(layers)
    .jpeg()
    .toBuffer();
}

/** `artwork` with the top third of `original`, which holds its title logo. */
export async function composeSequel(
  original: Buffer,
  artwork: Buffer,
): Promise<Buffer> {
  const { width, height } = await sharp(original).metadata();
  const logo = await sharp(original)
    .extract({ left: 0, top: 0, width, height: Math.round(height / 3) })
    .toBuffer();
  return sharp(artwork)
    .composite([{ input: logo, left: 0, top: 0 }])
    .jpeg()
    .toBuffer();
}
