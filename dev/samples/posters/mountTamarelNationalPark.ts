import {
  applyClip,
  applyTransform,
  createTextDrawer,
  drawCircle,
  drawMargin,
  drawPath,
  drawPine,
  drawRect,
  drawRidge,
  drawStroke,
  scatterItems,
  SHEET,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const FOREST = '#16332f';
const CREAM = '#f8ebcb';
const SKY_COLORS = ['#e9744f', '#ee8a58', '#f3a366', '#f6bc7a', '#f9d596'];
const PEAK =
  'M-20 720L120 520 175 555 290 370 330 385 420 215 480 300 510 295 600 470 650 445 820 680V760H-20Z';
const drawTitle = createTextDrawer('geometricBold', CREAM);
const drawSubtitle = createTextDrawer('geometric', '#f3a366', { tracking: 12 });
const drawCaption = createTextDrawer('geometric', CREAM, { tracking: 4 });

function drawCloud(transform: string) {
  return applyTransform(
    transform,
    drawPath(
      'M0 0q14-26 48-20q16-44 66-30q30-30 66 6q44-6 52 26q30 0 44 18Z',
      CREAM,
    ),
  );
}

function drawMountain(random: Random) {
  return applyClip('peak', PEAK, [
    drawRect(SHEET, '#8a6f9e'),
    drawPath(
      'M200 200H640V500L575 470 560 545 500 470 470 570 425 480 370 560 350 470 290 530 285 455 200 520Z',
      CREAM,
    ),
    scatterItems(random, [60, 380, 680, 320], 90, (x, y) =>
      drawPath(
        `M${x} ${y}l-${random.getNumber(10, 30)} ${random.getNumber(25, 60)} 18-9Z`,
        '#5d5288',
      ),
    ),
    drawPath(
      'M420 215L400 330 450 400 420 480 490 590 450 760H820V200Z',
      '#2d37787a',
    ),
    drawPath('M290 370L270 480 310 560 250 740 370 600 320 470Z', '#2d377855'),
  ]);
}

function drawArtwork(random: Random) {
  return [
    SKY_COLORS.map((color, index) =>
      drawRect([0, index * 115, 800, 400], color),
    ),
    drawCircle(215, 330, 112, '#fdf0bd'),
    drawCloud('translate(520 255) scale(.9)'),
    drawCloud('translate(-20 450) scale(.8)'),
    drawMountain(random),
    drawRidge(random, 700, 14, '#3f6f6c'),
    scatterItems(random, [0, 755, 800, 25], 70, (x, y) =>
      drawPine(random, [x, y], random.getNumber(45, 95), '#24504a'),
    ),
    drawRect([0, 780, 800, 250], '#58a5a6'),
    applyTransform(
      'translate(0 1046) scale(1 -.35)',
      drawPath(PEAK, '#3d7f92'),
    ),
    scatterItems(random, [60, 790, 620, 170], 50, (x, y) =>
      drawStroke(
        `M${x} ${y}h${random.getNumber(12, 80)}`,
        random.pickItem(['#f9d596', '#8fcac0']),
        3,
      ),
    ),
    drawPath('M340 880Q420 900 505 878Q495 912 420 912T340 880', '#c8402b'),
    drawPath('M408 892l5-34h16l7 34Z', FOREST),
    drawCircle(421, 848, 8, FOREST),
    drawStroke('M408 844h26M440 852L388 922M424 864l10-3', FOREST, 4),
    drawRidge(random, 968, 7, FOREST),
    drawPine(random, [70, 990], 520, FOREST),
    drawPine(random, [175, 990], 270, FOREST),
    drawPine(random, [735, 990], 440, FOREST),
    scatterItems(random, [90, 150, 230, 80], 5, (x, y) =>
      drawStroke(`M${x} ${y}q9-8 16 2q7-10 16-5`, FOREST, 3),
    ),
    drawTitle('TAKE THE HIGH TRAIL', 100, 42, { tracking: 8 }),
    drawTitle('MOUNT TAMAREL', 1062, 84, { width: 700 }),
    drawSubtitle('NATIONAL PARK', 1116, 42),
    drawCaption('BUREAU OF TRAILS • DESIGN BY EDITH VANTERPOOL', 1156, 17),
    drawMargin(CREAM),
  ];
}

/** 1930s park screen print in flat inks. */
export const mountTamarelNationalPark: SamplePoster = {
  slug: 'mount-tamarel-national-park',
  title: 'Mount Tamarel National Park',
  kind: 'other',
  year: 1938,
  credits: ['Edith Vanterpool'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1938,
      edition: null,
      size: '20x30',
      rarity: 'rare',
      howToTell: 'Screen printed on board; the ink stands up from the surface.',
      market: { priceDollars: 2100, compCount: 12, annualDrift: 0.18 },
    },
    {
      year: 2004,
      edition: 'Reproduction',
      size: '24x36',
      rarity: 'common',
      howToTell: 'Offset printed on thin, smooth paper.',
      market: { priceDollars: 24, compCount: 10, annualDrift: 0 },
    },
  ],
  drawArtwork,
};
