import { Matrix } from 'ml-matrix';
import sharp from 'sharp';
import { getFont, type FontName } from '../drawing/fonts';
import {
  applyTransform,
  drawRect,
  mapRange,
  type Markup,
} from '../drawing/shapes';
import { createTextDrawer } from '../drawing/text';
import { createRandom, type Random } from '../random';
import { createHomography, PHOTO_HEIGHT, PHOTO_WIDTH } from './camera';
import {
  applyLighting,
  applySurfaceTexture,
  CHANNEL_COUNT,
  compositePoster,
} from './pixels';

export interface BorderText {
  smallPrint: string;
  /** Set in larger type at the right. */
  number?: string;
  /** Twelve digits, drawn below bars at the right. */
  barcode?: string;
}

/** The drawn part of the sheet. Its text stays in view at every camera angle. */
const SHEET = { width: 1700, height: 1240, marginTop: 520, bottom: 750 };
const TEXT_AREA = { left: 360, right: 1340, smallPrintWidth: 620 };
/** A landscape photo: the middle rows of the camera's upright frame. */
const PHOTO_SIZE = { width: PHOTO_WIDTH, height: 900 };
const PHOTO_CROP = Matrix.eye(3).set(
  1,
  2,
  (PHOTO_SIZE.height - PHOTO_HEIGHT) / 2,
);
const SMALL_PRINT_FONTS: FontName[] = [
  'geometric',
  'grotesque',
  'roman',
  'typewriter',
];
const NUMBER_FONTS: FontName[] = [
  ...SMALL_PRINT_FONTS,
  'geometricBold',
  'gothic',
];
const CREDITS = [
  'SCREENPLAY BY LYLE PENHALLOW • DIRECTED BY OTTO BRANDVOLD',
  'AN ASTROLUX PICTURE PRODUCTION IN SPECTRACOLOR',
];

function wrapText(text: string, fontName: FontName, size: number): string[] {
  const font = getFont(fontName);
  const lines: string[] = [];
  for (const word of text.trim().split(' ')) {
    const extended = `${lines.at(-1)} ${word}`;
    const width = (font.layout(extended).advanceWidth * size) / font.unitsPerEm;
    if (lines.length > 0 && width <= TEXT_AREA.smallPrintWidth)
      lines.splice(-1, 1, extended);
    else lines.push(word);
  }
  return lines;
}

/** Random bars above `digits`, which are grouped as in UPC-A. */
function drawBarcode(digits: string, random: Random): Markup {
  const [left, top] = [TEXT_AREA.right - 300, SHEET.marginTop + 40];
  const drawDigits = createTextDrawer('typewriter', '#111');
  const groups = [
    [0, 1, -16],
    [1, 6, 72],
    [6, 11, 204],
    [11, 12, 294],
  ] as const;
  return [
    mapRange(31, index =>
      drawRect(
        [
          left + index * 9,
          top,
          random.pickItem([2, 3, 6]),
          index % 15 === 0 ? 118 : 100,
        ],
        '#111',
      ),
    ),
    groups.map(([start, end, x]) =>
      drawDigits(digits.slice(start, end), top + 130, 34, { x: left + x }),
    ),
  ];
}

function drawBorder(
  { smallPrint, number, barcode }: BorderText,
  random: Random,
): string {
  const ink = random.pickItem(['#1c1a1a', '#26335f', '#4a4540']);
  const fontName = random.pickItem(SMALL_PRINT_FONTS);
  const size = random.getNumber(20, 30);
  const text = random.pickItem([
    smallPrint,
    smallPrint,
    smallPrint.toUpperCase(),
  ]);
  const drawLine = createTextDrawer(fontName, ink, {
    x: TEXT_AREA.left,
    align: 'left',
  });
  const drawNumber = createTextDrawer(random.pickItem(NUMBER_FONTS), ink, {
    x: TEXT_AREA.right,
    align: 'right',
  });
  const drawCredit = createTextDrawer('billing', '#f4eedd', {
    x: SHEET.width / 2,
    tracking: 3,
  });
  const { width, height, marginTop, bottom } = SHEET;
  // The bands reach past the canvas, so that the tilt uncovers no corner.
  const drawBand = (bandBottom: number, colors: string[]) =>
    drawRect(
      [-width, -height, 3 * width, height + bandBottom],
      random.pickItem(colors),
    );
  const tilt = `rotate(${random.getNumber(-7, 7)} ${width / 2} ${height / 2})`;
  const shapes = [
    drawBand(2 * height, ['#6b5138', '#b9b4aa', '#303236']),
    drawBand(bottom, ['#f6f3ea', '#eee4c8', '#dccba2']),
    drawBand(marginTop, ['#17143a', '#7a1c1c', '#14453d']),
    CREDITS.map((line, index) =>
      drawCredit(line, marginTop - 120 + index * 80, 64),
    ),
    wrapText(text, fontName, size).map((line, index) =>
      drawLine(line, marginTop + 56 + index * size * 1.25, size),
    ),
    number ? drawNumber(number, marginTop + 110, random.getNumber(34, 58)) : [],
    barcode ? drawBarcode(barcode, random) : [],
  ];
  return `<svg width="${width}" height="${height}">${applyTransform(tilt, shapes)}</svg>`;
}

/**
 * Simulates a phone's close-up of a bottom border, as a JPEG. `seed` determines
 * the type, the paper, the camera angle, the blur and the noise.
 */
export async function renderBorderPhoto(
  text: BorderText,
  seed: string | number,
): Promise<Buffer> {
  const random = createRandom(seed);
  const { data, info } = await sharp(Buffer.from(drawBorder(text, random)))
    .removeAlpha()
    .blur(random.getNumber(0.6, 1.8))
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const photo = {
    data: new Uint8ClampedArray(
      PHOTO_SIZE.width * PHOTO_SIZE.height * CHANNEL_COUNT,
    ),
    ...PHOTO_SIZE,
  };
  compositePoster(
    photo,
    { data: new Uint8ClampedArray(data), width, height },
    PHOTO_CROP.mmul(createHomography(random, width, height)),
  );
  applySurfaceTexture(photo.data, random);
  applyLighting(photo, random);
  return sharp(photo.data, { raw: { ...PHOTO_SIZE, channels: CHANNEL_COUNT } })
    .jpeg({ quality: 80 })
    .toBuffer();
}
