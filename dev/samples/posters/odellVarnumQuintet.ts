import {
  applyTransform,
  createTextDrawer,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawSpeckles,
  drawStar,
  drawStroke,
  mapRange,
  scatterItems,
  SHEET,
} from '../drawing';
import { getCyclicItem, type Random } from '../random';
import type { SamplePoster } from '../types';

const INK = '#15171d';
const PAPER = '#f1e9d6';
const BLUE = '#1f66b3';
const MUSTARD = '#ecb02a';
const RED = '#df4a2f';
const drawTitle = createTextDrawer('gothic', INK, { align: 'left', x: 48 });
const drawScript = createTextDrawer('script', RED, { align: 'left' });
const drawDetail = createTextDrawer('grotesque', PAPER, {
  align: 'left',
  x: 48,
});

function drawTrumpet(color: string) {
  return [
    drawPath('M-60-52H130Q260-56 310-150V66Q260-28 130-30H-60Z', color),
    drawEllipse(312, -42, 20, 110, color),
    drawStroke(
      'M0-41H-190C-270-41-270 76-190 76H-90M-340-8H120C190-8 190 84 120 84H0M0 40H100',
      color,
      17,
    ),
    drawPath('M-368-30L-330-14V-2L-368 14Z', color),
    [-96, -52, -8].map(x => [
      drawRect([x - 14, -70, 28, 190], color),
      drawStroke(`M${x}-70v-36m-13 0h26`, color, 9),
    ]),
  ];
}

function drawKeyboard(random: Random) {
  return mapRange(18, index => [
    drawStroke(`M${index * 46} 900v120`, INK, 3),
    getCyclicItem([true, true, false, true, true, true, false], index)
      ? drawRect([index * 46 - 14, 900, 28, random.getNumber(55, 90)], INK)
      : [],
  ]);
}

function drawArtwork(random: Random) {
  return [
    drawRect(SHEET, PAPER),
    drawPath('M0 400L330 360 370 900H0Z', BLUE),
    drawPath('M300 470L800 420V900H270Z', '#ecb02ae6'),
    drawCircle(610, 480, 165, '#df4a2fe6'),
    scatterItems(random, [40, 450, 220, 170], 7, (x, y) =>
      drawStar([x, y], random.getNumber(12, 32), PAPER, 8, 0.18),
    ),
    mapRange(6, index =>
      applyTransform(
        `translate(${480 + index * 50} ${random.getNumber(770, 865)}) rotate(${random.getNumber(-20, 15)})`,
        [
          drawEllipse(0, 0, 15, 11, INK),
          drawStroke('M13 0V-60q4 16 18 22', INK, 4),
        ],
      ),
    ),
    applyTransform('translate(408 650) rotate(-27)', drawTrumpet(PAPER)),
    applyTransform('translate(398 640) rotate(-27)', drawTrumpet(INK)),
    drawKeyboard(random),
    drawRect([0, 1020, 800, 180], INK),
    drawTitle('ODELL VARNUM', 190, 160, { width: 704 }),
    drawScript('Quintet', 316, 132, { x: 44 }),
    drawRect([48, 1108, 704, 3], MUSTARD),
    drawDetail('THE INDIGO CELLAR', 1090, 54, { width: 704, tracking: 6 }),
    drawDetail(
      'Three sets nightly • October 6 to 18, 1959 • No cover',
      1152,
      27,
      { width: 704 },
    ),
    drawSpeckles(random, SHEET, 900, '#f1e9d677'),
  ];
}

/** 1950s jazz bill: a trumpet over off-register color blocks. */
export const odellVarnumQuintet: SamplePoster = {
  slug: 'odell-varnum-quintet',
  title: 'Odell Varnum Quintet',
  kind: 'music',
  year: 1959,
  credits: ['Odell Varnum', 'The Indigo Cellar'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1959,
      edition: null,
      size: '20x30',
      rarity: 'rare',
      howToTell: 'Screen printed; the colors overlap slightly at their edges.',
      market: { priceDollars: 740, compCount: 9, annualDrift: -0.1 },
    },
  ],
  drawArtwork,
};
