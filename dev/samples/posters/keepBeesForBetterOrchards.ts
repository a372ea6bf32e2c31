import {
  applyClip,
  applyTransform,
  createOutline,
  createTextDrawer,
  drawCircle,
  drawEllipse,
  drawMargin,
  drawPath,
  drawPolygon,
  drawRect,
  drawSpeckles,
  drawStar,
  drawStroke,
  drawSymmetric,
  getPolarPoint,
  mapRange,
  SHEET,
  type Coordinates,
} from '../drawing';
import type { Random } from '../random';
import type { SampleDesign } from '../types';

const BROWN = '#33231c';
const HONEY = '#eab03a';
const BLUE = '#2f6585';
const LEAF = '#5f8f5a';
const CREAM = '#f5ead0';
const CELL_COLORS = [HONEY, HONEY, '#e09a2b', '#f1c560', '#d6842a'];
const ABDOMEN = 'M0 30C110 30 100 190 0 262C-100 190-110 30 0 30Z';
const drawHeadline = createTextDrawer('geometricBold', CREAM, { width: 680 });
const drawImprint = createTextDrawer('geometric', CREAM, { tracking: 3 });

function drawHoneycomb(random: Random) {
  return mapRange(10, row =>
    mapRange(9, column => {
      const center: Coordinates = [
        (column + (row % 2) / 2) * 104 - 16,
        row * 90,
      ];
      const corners = mapRange(6, index =>
        getPolarPoint(center, 55, 30 + index * 60),
      );
      return drawPolygon(corners, random.pickItem(CELL_COLORS));
    }),
  );
}

function drawBee() {
  return applyTransform('translate(410 390) rotate(18)', [
    drawSymmetric(0, [
      drawStroke(
        'M40-40L96-84 104-136M50 20L130 84 140 140M40 40L112 160 104 226',
        BROWN,
        10,
      ),
      drawStroke('M14-124Q22-184 66-196', BROWN, 6),
      drawPath(
        'M40 0Q190-10 210 50Q190 110 40 0Z',
        createOutline(BROWN, 4, '#bcd8dc'),
      ),
      drawPath(
        'M40-24Q230-130 278-60Q290 20 40-24Z',
        createOutline(BROWN, 4, CREAM),
      ),
      drawStroke('M44-24L262-70M150-46L226-84M150-46L254-30', BROWN, 2),
    ]),
    applyClip('abdomen', ABDOMEN, [
      drawPath(ABDOMEN, HONEY),
      mapRange(4, index =>
        drawStroke(`M-100 ${70 + index * 50}q100 40 200 0`, BROWN, 24),
      ),
    ]),
    drawStroke(ABDOMEN, BROWN, 5),
    drawEllipse(0, -96, 48, 40, BROWN),
    drawSymmetric(0, drawEllipse(30, -104, 11, 18, CREAM)),
    drawStar([0, -10], 72, HONEY, 36, 0.86),
    drawCircle(0, -10, 46, BROWN),
  ]);
}

function drawBlossom(random: Random, [x, y]: Coordinates) {
  return applyTransform(
    `translate(${x} ${y}) rotate(${random.getNumber(0, 360)}) scale(${random.getNumber(0.85, 1.15)})`,
    [
      [0, 150].map(degrees =>
        applyTransform(
          `rotate(${degrees})`,
          drawPath(
            'M0 0Q60-50 118 0Q60 50 0 0Z',
            createOutline(BROWN, 3, LEAF),
          ),
        ),
      ),
      mapRange(5, index =>
        drawCircle(
          ...getPolarPoint([0, 0], 36, index * 72),
          29,
          createOutline('#d9806c', 4, CREAM),
        ),
      ),
      drawStar([0, 0], 30, '#d9806c', 10),
      drawCircle(0, 0, 10, HONEY),
    ],
  );
}

function drawArtwork(random: Random) {
  return [
    drawRect(SHEET, '#b96a24'),
    drawHoneycomb(random),
    drawCircle(400, 410, 322, createOutline(CREAM, 12, BLUE)),
    drawSpeckles(random, [180, 190, 440, 440], 260, '#f5ead055'),
    drawBee(),
    drawRect([0, 800, 800, 400], BROWN),
    mapRange(6, index =>
      drawBlossom(random, [
        75 + index * 130,
        790 - Math.abs(index - 2.5) ** 2 * 11,
      ]),
    ),
    drawHeadline('KEEP BEES', 1012, 128),
    drawHeadline('FOR BETTER ORCHARDS', 1098, 78),
    drawImprint('FEDERAL ART PROJECT', 1152, 20),
    drawMargin(CREAM),
  ];
}

/** In the manner of a 1930s public poster. Its imprint gives the decade. */
export const keepBeesForBetterOrchards: SampleDesign = {
  slug: 'keep-bees-for-better-orchards',
  title: 'Keep Bees for Better Orchards',
  catalogEntry: 'absent',
  drawArtwork,
};
