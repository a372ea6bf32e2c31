import sharp from 'sharp';
import {
  applyTransform,
  createDocument,
  createOutline,
  drawEllipse,
  drawPolygon,
  drawRect,
  drawStroke,
  mapRange,
  scatterItems,
  type Box,
  type Coordinates,
} from '../drawing';
import type { Random } from '../random';
import { PHOTO_HEIGHT, PHOTO_WIDTH, type Corners } from './camera';
import { applySurfaceTexture } from './pixels';

const WALL: Box = [0, 0, PHOTO_WIDTH, PHOTO_HEIGHT];
/** Upscaling a half-size rendering softens the vector edges. */
const RENDER_SCALE = 0.5;
const PAINT_COLORS = [
  '#b9b2a6',
  '#8fa08f',
  '#7e93a5',
  '#b98f7b',
  '#54676b',
  '#aeb4b8',
];

function drawPlaster(random: Random) {
  return [
    drawRect(WALL, random.pickItem(PAINT_COLORS)),
    scatterItems(random, WALL, 300, (x, y) =>
      drawStroke(
        `M${x} ${y}l${random.getNumber(-50, 50)} 24`,
        random.pickItem(['#ffffff04', '#00000003']),
        random.getNumber(10, 60),
      ),
    ),
  ];
}

function drawBrick(random: Random, x: number, y: number, color: string) {
  const createEdge = (edgeY: number) =>
    mapRange(9, (index): Coordinates => [
      x + index * 28 + random.getNumber(-2, 2),
      edgeY + random.getNumber(-1.8, 1.8),
    ]);
  const points = [...createEdge(y), ...createEdge(y + 67).reverse()];
  return [
    applyTransform('translate(1 4)', drawPolygon(points, '#00000040')),
    drawPolygon(points, color),
    scatterItems(random, [x + 20, y + 10, 184, 48], 5, (stainX, stainY) =>
      drawEllipse(
        stainX,
        stainY,
        random.getNumber(8, 44),
        random.getNumber(3, 14),
        random.pickItem(['#ffffff07', '#00000008']),
      ),
    ),
  ];
}

function drawBricks(random: Random) {
  const { mortarColor, brickColors } = random.pickItem([
    {
      mortarColor: '#857669',
      brickColors: ['#8a5745', '#7b4e40', '#94634e', '#6f4c41'],
    },
    { mortarColor: '#aeaba4', brickColors: ['#b6b3ac', '#b2afa8', '#bab7b1'] },
  ]);
  return [
    drawRect(WALL, mortarColor),
    mapRange(21, row =>
      mapRange(6, column =>
        drawBrick(
          random,
          column * 236 - (row % 2) * 118,
          row * 78,
          random.pickItem(brickColors),
        ),
      ),
    ),
  ];
}

function drawWoodPanels(random: Random) {
  return [
    drawRect(WALL, '#46301f'),
    mapRange(8, index =>
      drawRect(
        [index * 160 - 30, 0, 156, PHOTO_HEIGHT],
        random.pickItem(['#8a6645', '#826040', '#936f4c']),
      ),
    ),
    scatterItems(random, WALL, 160, (x, y) =>
      drawStroke(
        `M${x} ${y - 250}q${random.getNumber(-12, 12)} 250 0 500`,
        '#3a24101c',
        2,
      ),
    ),
  ];
}

/** Stacks translucent outlines, which renders faster than an SVG blur. */
function drawShadow(random: Random, corners: Corners) {
  const offsetX = random.getNumber(-10, 10);
  const points = corners.map(({ x, y }) => [x + offsetX, y + 11] as const);
  return [
    drawPolygon(points, '#00000018'),
    mapRange(12, index =>
      drawPolygon(points, {
        ...createOutline('#00000007', 4 + index * 4),
        'stroke-linejoin': 'round',
      }),
    ),
  ];
}

/** Returns the RGB pixels of a wall with the shadow of a sheet at `corners`. */
export async function renderWall(random: Random, corners: Corners) {
  const drawSurface = random.pickItem([
    drawBricks,
    drawPlaster,
    drawPlaster,
    drawWoodPanels,
  ]);
  const document = createDocument(WALL, RENDER_SCALE, [
    drawSurface(random),
    drawShadow(random, corners),
  ]);
  const { data, info } = await sharp(document)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = new Uint8ClampedArray(data);
  applySurfaceTexture(pixels, random);
  const { width, height, channels } = info;
  return sharp(pixels, { raw: { width, height, channels } })
    .resize(PHOTO_WIDTH, PHOTO_HEIGHT, { kernel: 'linear' })
    .raw()
    .toBuffer();
}
