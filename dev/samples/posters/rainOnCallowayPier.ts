import {
  applyTransform,
  createTextDrawer,
  defineGradient,
  drawBillingBlock,
  drawEllipse,
  drawMargin,
  drawPath,
  drawRect,
  drawSkyline,
  drawStroke,
  mapRange,
  scatterItems,
  SHEET,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const INK = '#0b1016';
const CREAM = '#efe6cf';
const YELLOW = '#f8d34a';
const RED = '#c9261f';
const drawTitle = createTextDrawer('gothic', YELLOW, { shadow: [RED, 7] });
const drawScript = createTextDrawer('script', CREAM, { align: 'left' });
const drawCast = createTextDrawer('gothic', CREAM, {
  align: 'left',
  x: 56,
  tracking: 2,
});
const drawImprint = createTextDrawer('geometric', INK);

function drawDetective() {
  return applyTransform('translate(500 345)', [
    drawPath('M-52 505L-420 640H-90L58 505Z', '#0b1016cc'),
    drawPath(
      'M-50 370L-44 490-72 508H-14L-2 390 18 508H76L50 490 56 370Z',
      INK,
    ),
    drawPath(
      'M-34 72L-48 100-90 118Q-122 200-110 236L-72 290-104 410Q0 430 122 392L76 286 108 232Q116 190 88 116L46 100 36 72Z',
      INK,
    ),
    drawPath('M-28 40H30Q30 88 0 98Q-28 86-28 40', '#e8c98c'),
    drawPath('M-30 36H32V58L4 62 10 74 0 78V99Q-32 86-30 36', INK),
    drawPath(
      'M-70 52Q-52 36-36 34L-30-6Q-6 2 22-14L38 24Q60 20 72 28Q20 62-70 52',
      INK,
    ),
    drawStroke('M-33 29Q2 30 35 19', RED, 7),
    drawPath('M-16 102L0 150 20 100 0 106Z', CREAM),
    drawPath('M-4 106H6L8 132 0 152-6 132Z', RED),
    drawStroke(
      'M40 96L52 130 32 136 42 150-8 222M-58 232H58M-58 246H58M8 250L22 408M66 160L72 224 54 274M-40 98L-50 130-30 138',
      '#b9a66a',
      2.5,
    ),
    drawStroke('M14 82l26 6', CREAM, 4),
    drawStroke('M44 86q34-14 40-50t26-56', '#ffffffaa', 2),
  ]);
}

function drawArtwork(random: Random) {
  return [
    defineGradient('sky', [INK, '#173746', '#4d8a8c']),
    defineGradient('light', ['#fff6c8', '#f8d34acc', '#f8d34a55']),
    drawRect(SHEET, INK),
    drawRect([0, 0, 800, 690], 'url(#sky)'),
    drawSkyline(random, [0, 420, 800, 270], '#12262f', '#d9c777'),
    scatterItems(random, [0, 695, 800, 100], 110, (x, y) =>
      drawStroke(`M${x} ${y}h${random.getNumber(8, 44)}`, '#4d8a8c', 2),
    ),
    drawPath('M535 140H585L790 850H230Z', 'url(#light)'),
    drawEllipse(510, 850, 280, 48, '#e3c358'),
    drawStroke('M0 735H800M0 775H800', INK, 6),
    mapRange(8, index => drawRect([40 + index * 98, 715, 14, 92], INK)),
    drawStroke('M735 850V170C735 40 560 30 560 110', '#05080b', 14),
    drawEllipse(560, 142, 34, 16, '#fff'),
    drawPath('M500 142Q560 60 620 142Z', '#31505a'),
    drawDetective(),
    scatterItems(random, [0, 0, 830, 860], 300, (x, y) =>
      drawStroke(`M${x} ${y}l-11 40`, '#cfe6e655', random.getNumber(0.5, 1.6)),
    ),
    drawCast('REX HALLORAN', 115, 62),
    drawCast('LENORE QUIST', 185, 62),
    drawScript('The tide kept', 275, 38, { x: 56 }),
    drawScript('every secret but hers.', 320, 38, { x: 56 }),
    applyTransform('rotate(-5 400 980)', [
      drawScript('Rain on', 902, 112, { x: 55, outline: [INK, 12] }),
      drawTitle('CALLOWAY PIER', 1058, 152, { width: 690, x: 390 }),
    ]),
    drawBillingBlock(1128, CREAM, [
      'with Milo Strake • Dolores Fenn • Directed by Anton Verrick',
      'A Beacon Row Production',
    ]),
    drawMargin(CREAM),
    drawImprint('47/388', 1194, 14, { x: 745 }),
  ];
}

/** Film noir: a trench coat under a street lamp. */
export const rainOnCallowayPier: SamplePoster = {
  slug: 'rain-on-calloway-pier',
  title: 'Rain on Calloway Pier',
  kind: 'movie',
  year: 1947,
  credits: ['Rex Halloran', 'Lenore Quist', 'Anton Verrick'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1947,
      edition: null,
      size: 'One sheet 27x41',
      rarity: 'rare',
      howToTell: 'Folded, with 47/388 in the bottom border.',
      market: { priceDollars: 2300, compCount: 17, annualDrift: -0.12 },
    },
    {
      year: 1954,
      edition: 'Re-release',
      size: 'One sheet 27x41',
      rarity: 'uncommon',
      howToTell: 'The number in the bottom border starts with R54.',
      market: { priceDollars: 420, compCount: 8, annualDrift: 0.05 },
    },
  ],
  drawArtwork,
};
