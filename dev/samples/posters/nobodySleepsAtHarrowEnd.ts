import {
  applyTransform,
  createTextDrawer,
  defineGradient,
  drawBillingBlock,
  drawCircle,
  drawMargin,
  drawPath,
  drawRect,
  drawRidge,
  drawSpeckles,
  drawStroke,
  getPolarPoint,
  mapRange,
  scatterItems,
  type Coordinates,
  type Markup,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const INK = '#0a0708';
const BONE = '#e9e2d2';
const RED = '#cf1d1d';
const drawTitle = createTextDrawer('roman', BONE, { outline: [BONE, 1.5] });
const drawCredit = createTextDrawer('roman', BONE, { tracking: 2 });

function drawBranch(
  random: Random,
  start: Coordinates,
  degrees: number,
  depth: number,
): Markup {
  if (depth === 0) {
    return [];
  }
  const end = getPolarPoint(start, depth * random.getNumber(9, 17), degrees);
  return [
    drawStroke(`M${start}L${end}`, INK, 0.8 + depth ** 2 * 0.36),
    [-1, 1].map(side =>
      drawBranch(
        random,
        end,
        degrees + side * random.getNumber(8, 36),
        depth - 1,
      ),
    ),
  ];
}

function drawHouse() {
  return applyTransform('translate(470 720)', [
    drawPath(
      'M-170 20V-130H-186L-130-206H-112V-246H-92V-206H-50V-280H-64L-2-400V-436H2V-400L64-280H50V-180H84L126-240 184-150H168V20Z',
      INK,
    ),
    [-140, -90, 76, 122].map(x =>
      [-120, -60].map(y => drawRect([x, y, 22, 36], '#4a1112')),
    ),
    drawPath('M-22-200V-246Q0-280 22-246V-200Z', '#ffd75e'),
    drawCircle(2, -234, 7, INK),
    drawPath('M-10-200Q-10-228 2-228T14-200Z', INK),
    drawPath(
      'M-20 0V-70H20V0Q60 50-20 90T-60 170H-260Q-200 110-90 76T-20 0Z',
      'url(#path)',
    ),
  ]);
}

function drawArtwork(random: Random) {
  return [
    defineGradient('sky', [INK, '#5c0c10', RED, '#f0602a']),
    defineGradient('path', ['#f0602a', RED, INK]),
    drawRect([0, 0, 800, 780], 'url(#sky)'),
    drawCircle(490, 400, 190, BONE),
    scatterItems(random, [370, 280, 240, 240], 40, (x, y) =>
      drawCircle(x, y, random.getNumber(3, 20), '#8a7c6a26'),
    ),
    drawSpeckles(random, [0, 0, 800, 780], 1200, '#0a070855'),
    drawRidge(random, 728, 6, INK),
    drawBranch(random, [85, 760], -97, 9),
    drawBranch(random, [725, 750], -90, 6),
    drawHouse(),
    mapRange(17, index =>
      drawStroke(
        `M${index * 18} 750l${random.getNumber(-7, 7)}-${random.getNumber(55, 75)}`,
        INK,
        4,
      ),
    ),
    scatterItems(random, [540, 210, 200, 170], 8, (x, y) =>
      drawPath(`M${x} ${y}q12-8 18 3q8-14 22-10q-14 6-20 20q-8-12-20-13`, INK),
    ),
    drawCredit('Eleven guests. Twelve sets of footsteps.', 92, 32),
    drawTitle('NOBODY SLEEPS', 945, 92, { width: 690 }),
    drawTitle('AT HARROW END', 1035, 92, { width: 690 }),
    drawCredit('MIRIAM VOSKELL    ALDEN PRYCE-HALE', 1088, 28),
    drawBillingBlock(1128, '#e5483c', [
      'Gallowglass Features presents a film by Nora Ketteridge',
      'Photographed by Sven Aldermoor • Music by Ida Crewe',
    ]),
    drawMargin(BONE),
  ];
}

/** 1970s horror: one lit window under a dead tree. */
export const nobodySleepsAtHarrowEnd: SamplePoster = {
  slug: 'nobody-sleeps-at-harrow-end',
  title: 'Nobody Sleeps at Harrow End',
  kind: 'movie',
  year: 1976,
  credits: ['Miriam Voskell', 'Alden Pryce-Hale', 'Nora Ketteridge'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1976,
      edition: null,
      size: 'One sheet 27x41',
      rarity: 'uncommon',
      howToTell: 'Folded, on glossy stock with a matte back.',
      market: { priceDollars: 290, compCount: 18, annualDrift: 0.27 },
    },
  ],
  drawArtwork,
};
