import {
  applyTransform,
  createTextDrawer,
  drawBillingBlock,
  drawCircle,
  drawMargin,
  drawPath,
  drawRect,
  drawSpeckles,
  drawTornPaper,
  mapRange,
  SHEET,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const ORANGE = '#ee5420';
const INK = '#18130f';
const CREAM = '#f8efdc';
const drawTitle = createTextDrawer('geometricBold', INK, {
  align: 'left',
  x: 56,
});
const drawCast = createTextDrawer('geometricBold', CREAM, {
  align: 'left',
  x: 56,
});
const drawCode = createTextDrawer('typewriter', INK);

function drawKey() {
  return [
    drawPath(
      'M395 215L470 110 590 88 705 150 745 265 700 380 610 432 604 800 520 808 518 770 385 776 388 722 450 718 448 684 345 690 342 630 522 622 526 430 425 370 385 290Z',
      INK,
    ),
    drawPath(
      'M425 268L490 200 570 180 650 204 712 258 645 318 565 338 485 318Z',
      CREAM,
    ),
    drawPath(
      'M492 250L520 205 575 198 614 240 606 292 560 320 510 300Z',
      '#1f8a94',
    ),
    drawCircle(546, 264, 30, INK),
    drawCircle(560, 248, 9, CREAM),
  ];
}

function drawRunner() {
  return applyTransform('translate(178 385) scale(1.2)', [
    drawPath(
      'M-46-4L-24-20-2-8-4 18-30 26Z M-66-2L-48-14-48-36-16-44-6-24 14-24Z',
      INK,
    ),
    drawPath(
      'M-32 30L8 18 62 30 92 72 78 82 50 50 30 50 62 118 80 166 138 160 150 196 134 182 62 192 26 142-26 158-14 222-52 230-36 214-56 142-4 108-22 76-62 92-100 52-88 42-56 66Z',
      INK,
    ),
    drawPath('M70 84L124 66 138 106 84 126Z', CREAM),
    drawPath('M-22 32L-14 30 14 66 2 72Z', CREAM),
  ]);
}

function drawArtwork(random: Random) {
  return [
    drawRect(SHEET, ORANGE),
    drawPath('M0 380L800 120V610L0 760Z', '#f59b1e'),
    drawPath('M0 700L800 470V860H0Z', '#c9281c'),
    drawSpeckles(random, SHEET, 500, '#18130f33'),
    drawKey(),
    drawRunner(),
    mapRange(7, index =>
      applyTransform(
        `translate(${random.getNumber(650, 740)} ${450 + index * 56}) rotate(${random.getNumber(-35, 35)})`,
        [
          drawRect([-19, -22, 38, 44], CREAM),
          drawCode('739?418'.charAt(index), 11, 36, { x: 0 }),
        ],
      ),
    ),
    drawTornPaper(random, [0, 850, 800, 360], CREAM),
    drawCast('JULIAN ASHGROVE', 92, 40),
    drawCast('INES CALVERA', 140, 40),
    drawTitle('THE MARROWGATE', 946, 78, { width: 688 }),
    drawTitle('CIPHER', 1096, 176, { width: 688, tracking: 8 }),
    drawBillingBlock(1148, '#c9281c', [
      'Directed by Piet Lindqvar • Music by Cal Dressler • A Tricorn Release',
    ]),
    drawMargin(CREAM),
  ];
}

/** 1960s cut paper: an eye in the bow of a key. */
export const marrowgateCipher: SamplePoster = {
  slug: 'the-marrowgate-cipher',
  title: 'The Marrowgate Cipher',
  kind: 'movie',
  year: 1962,
  credits: ['Julian Ashgrove', 'Ines Calvera', 'Piet Lindqvar'],
  catalogEntry: 'text_only',
  printings: [
    {
      year: 1962,
      edition: null,
      size: 'One sheet 27x41',
      rarity: 'uncommon',
      howToTell: 'Folded, in flat orange and black on uncoated paper.',
      market: { priceDollars: 680, compCount: 14, annualDrift: 0.16 },
    },
  ],
  drawArtwork,
};
