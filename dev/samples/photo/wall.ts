import sharp from 'sharp';
import {
  createDocument,
  createOutline,
  drawPolygon,
  drawRect,
  drawStroke,
  mapRange,
  scatterItems,
  type Box,
} from '../drawing';
import type { Random } from '../random';
import { PHOTO_HEIGHT, PHOTO_WIDTH, type Corners } from './camera';

const WALL: Box = [0, 0, PHOTO_WIDTH, PHOTO_HEIGHT];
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

function drawBricks(random: Random) {
  const colors = random.pickItem([
    ['#96604b', '#8a5644', '#a06b53', '#835748'],
    ['#bdb9b1', '#b7b3ab', '#c2beb7'],
  ]);
  return [
    drawRect(WALL, '#a39a8e'),
    mapRange(21, row =>
      mapRange(6, column =>
        drawRect(
          [
            column * 236 - (row % 2) * 118 - random.getNumber(0, 5),
            row * 78,
            226,
            random.getNumber(67, 71),
          ],
          random.pickItem(colors),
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
export function renderWall(random: Random, corners: Corners) {
  const drawSurface = random.pickItem([
    drawPlaster,
    drawPlaster,
    drawBricks,
    drawWoodPanels,
  ]);
  const document = createDocument(WALL, 1, [
    drawSurface(random),
    drawShadow(random, corners),
  ]);
  return sharp(document).removeAlpha().raw().toBuffer();
}
