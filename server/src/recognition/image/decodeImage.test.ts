import { crc32 } from 'node:zlib';
import { MAX_IMAGE_BYTES } from '@foldline/contract';
import sharp from 'sharp';
import {
  encodeWithOrientation,
  EXIF_ORIENTATIONS,
  HEIC_POSTER,
} from '../../../../test/recognition/photos';
import { decodeImage } from './decodeImage';

function createImage(background, width = 40, height = 60) {
  return sharp({ create: { width, height, channels: 4, background } });
}

function getPixel({ data, width }, x, y) {
  const offset = (y * width + x) * 3;
  return [...data.subarray(offset, offset + 3)];
}

function truncateFile(bytes) {
  return bytes.subarray(0, Math.floor(bytes.length * 0.8));
}

test.each(EXIF_ORIENTATIONS)(
  'turns EXIF orientation %i upright',
  async orientation => {
    const marker = await createImage('black', 16, 16).png().toBuffer();
    const upright = await createImage('white')
      .composite([{ input: marker, left: 0, top: 0 }])
      .png()
      .toBuffer();

    const image = await decodeImage(
      await encodeWithOrientation(upright, orientation),
    );

    expect(image).toMatchObject({ width: 40, height: 60 });
    expect(getPixel(image, 4, 4)[0]).toBeLessThan(20);
  },
);

test('shrinks a large photo to a long edge of 2048 px', async () => {
  const image = await decodeImage(
    await createImage('red', 4096, 64).jpeg().toBuffer(),
  );

  expect(image).toMatchObject({ width: 2048, height: 32 });
});

test('accepts the 6144 x 8160 px of a 50 megapixel phone camera', async () => {
  const image = await decodeImage(
    await createImage('red', 6144, 8160)
      .jpeg({ optimiseCoding: false })
      .toBuffer(),
  );

  expect(image).toMatchObject({ width: 1542, height: 2048 });
});

test('draws transparent pixels as white', async () => {
  const image = await decodeImage(
    await createImage('transparent').png().toBuffer(),
  );

  expect(getPixel(image, 39, 59)).toEqual([255, 255, 255]);
});

test.each([
  ['black', 'black', 255],
  ['white', 'white', 0],
  ['white', 'red', 0],
  ['white', 'black', 128],
])(
  'draws %s and %s shapes on transparency over level %i',
  async (firstColor, secondColor, expectedLevel) => {
    const shapes = `<svg width="40" height="60">
      <rect x="5" y="5" width="8" height="40" fill="${firstColor}"/>
      <rect x="20" y="5" width="8" height="40" fill="${secondColor}"/>
    </svg>`;

    const image = await decodeImage(
      await sharp(Buffer.from(shapes)).png().toBuffer(),
    );

    expect(getPixel(image, 39, 59)).toEqual(Array(3).fill(expectedLevel));
  },
);

test.each(['b-w', 'grey16', 'rgb16'])(
  'converts a %s PNG to three 8-bit channels',
  async colorSpace => {
    const image = await decodeImage(
      await createImage('white').toColourspace(colorSpace).png().toBuffer(),
    );

    expect(image.data).toHaveLength(40 * 60 * 3);
    expect(getPixel(image, 39, 59)).toEqual([255, 255, 255]);
  },
);

test('converts CMYK without inverting its colors', async () => {
  const image = await decodeImage(
    await createImage('red').toColourspace('cmyk').jpeg().toBuffer(),
  );

  expect(getPixel(image, 39, 59).map(level => level > 128)).toEqual([
    true,
    false,
    false,
  ]);
});

test.each([
  ['an empty file', async () => Buffer.alloc(0)],
  ['text', async () => Buffer.from('title,kind\nAlien,movie\n')],
  ['an SVG', async () => Buffer.from('<svg width="9" height="9"></svg>')],
  ['a TIFF', () => createImage('red').tiff().toBuffer()],
  ['a GIF', () => createImage('red').gif().toBuffer()],
])('rejects %s as not a photo', async (_, createFile) => {
  await expect(decodeImage(await createFile())).rejects.toThrow(
    'This file is not a JPEG, PNG, WebP or HEIC photo.',
  );
});

test.each(['jpeg', 'png', 'webp'])('rejects a truncated %s', async format => {
  const noise = { type: 'gaussian', mean: 128, sigma: 40 };
  const bytes = await sharp({
    create: { width: 200, height: 200, channels: 3, noise },
  })
    .toFormat(format)
    .toBuffer();

  await expect(decodeImage(truncateFile(bytes))).rejects.toThrow(
    'This photo is cut short or damaged.',
  );
});

test('rejects a truncated HEIC', async () => {
  await expect(decodeImage(truncateFile(HEIC_POSTER))).rejects.toThrow(
    'This photo is cut short or damaged.',
  );
});

test('rejects a file over 12 MB', async () => {
  await expect(decodeImage(Buffer.alloc(MAX_IMAGE_BYTES + 1))).rejects.toThrow(
    'This photo is larger than 12 MB.',
  );
});

test('rejects over 64 megapixels from the header alone', async () => {
  const png = await createImage('red').png().toBuffer();
  // The IHDR chunk's width, height and checksum.
  png.writeUInt32BE(10_000, 16);
  png.writeUInt32BE(6_401, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);

  await expect(decodeImage(png)).rejects.toThrow(
    'This photo has more than 64 megapixels.',
  );
});
