import sharp from 'sharp';
import { createTextDrawer } from '../../dev/samples/drawing/text';
import { decodeImage, encodeJpeg } from '../../server/src/recognition/image';

const drawCaption = createTextDrawer('grotesque', '#222');

/** `content` is SVG on a sheet of 1000 x 1500. */
export async function drawOver(
  poster: Buffer,
  content: string,
): Promise<Buffer> {
  const { width, height } = await sharp(poster).metadata();
  const svg = `<svg width="${width}" height="${height}" viewBox="0 0 1000 1500">${content}</svg>`;
  return sharp(poster)
    .composite([{ input: Buffer.from(svg) }])
    .jpeg()
    .toBuffer();
}

export function printCaption(poster: Buffer, caption: string): Promise<Buffer> {
  return drawOver(
    poster,
    `<rect y="1380" width="1000" height="120" fill="#f3ecdc"/>${drawCaption(caption, 1460, 50)}`,
  );
}

/** Bows the sheet sideways, by up to 6% of its width. */
export async function curlSheet(poster: Buffer): Promise<Buffer> {
  const { data, width, height } = await decodeImage(poster);
  for (let row = 0; row < height; row++) {
    const shift = Math.round(0.06 * width * Math.sin((Math.PI * row) / height));
    const start = row * width * 3;
    data.copyWithin(start, start + shift * 3, start + width * 3);
  }
  return encodeJpeg({ data, width, height });
}

/** Dims the artwork, and adds the soft bands of a window seen in glass. */
export async function addReflection(poster: Buffer): Promise<Buffer> {
  const image = await decodeImage(poster);
  const data = image.data.map((level, offset) => {
    const x = (offset / 3) % image.width;
    const y = offset / 3 / image.width;
    return 0.2 * level + 95 + 80 * Math.sin((x + y / 2) / 60);
  });
  return encodeJpeg({ ...image, data });
}
