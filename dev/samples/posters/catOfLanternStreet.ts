import {
  applyTransform,
  createOutline,
  createTextDrawer,
  defineGradient,
  defineRadialGradient,
  drawCircle,
  drawEllipse,
  drawMargin,
  drawPath,
  drawRays,
  drawRect,
  drawRidge,
  drawSkyline,
  drawSpeckles,
  drawStar,
  drawStroke,
  drawSymmetric,
  scatterItems,
  SHEET,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const INK = '#17141c';
const CREAM = '#f5e7c4';
const GOLD = '#f7bd3b';
const RED = '#d23c22';
const drawTitle = createTextDrawer('didone', GOLD, { shadow: [RED, 5] });
const drawCast = createTextDrawer('didone', CREAM, { tracking: 3 });
const drawCredit = createTextDrawer('roman', CREAM, { tracking: 3 });

function drawCat(random: Random) {
  return [
    drawStroke('M500 820C700 840 700 690 640 650S610 530 670 540', INK, 34),
    drawPath(
      'M285 850C300 740 250 640 308 500C250 465 255 400 272 365L262 240 350 312Q390 302 428 312L515 240 506 365C525 410 515 470 462 502C480 570 610 650 570 850Z',
      INK,
    ),
    drawPath('M280 280L326 320 288 345ZM497 280L452 320 490 345Z', RED),
    drawSymmetric(389, [
      drawPath('M298 380Q350 362 370 412Q312 428 298 380', '#c9e265'),
      drawEllipse(336, 395, 6, 20, INK),
      drawCircle(345, 388, 4, CREAM),
      drawStroke(
        'M350 450Q270 425 195 440M350 458Q270 452 205 485M352 466Q290 478 240 525M389 452q-2 24-24 20',
        CREAM,
        2,
      ),
    ]),
    drawPath('M375 436h28l-14 18Z', RED),
    drawStroke('M312 510Q388 548 460 510', RED, 16),
    drawStar([388, 558], 24, GOLD),
    scatterItems(random, [315, 610, 190, 200], 70, (x, y) =>
      drawStroke(
        `M${x} ${y}q5 9 2 ${random.getNumber(12, 26)}`,
        '#3d4a5c',
        1.5,
      ),
    ),
  ];
}

function drawLantern(transform: string) {
  return applyTransform(transform, [
    drawCircle(0, 0, 90, 'url(#glow)'),
    drawPath('M-30-34H30L19 36H-19Z', createOutline(INK, 6, CREAM)),
    drawPath('M-42-34L0-68 42-34Z', INK),
    drawStroke('M0-78V400M-20 62H20', INK, 7),
  ]);
}

function drawArtwork(random: Random) {
  return [
    defineGradient('sky', ['#8f1d1d', RED, '#f08a2c']),
    defineRadialGradient('glow', ['#fff3b8', '#fff3b800']),
    drawRect(SHEET, 'url(#sky)'),
    drawRays([400, 460], 36, '#17141c18'),
    drawCircle(400, 460, 292, createOutline(GOLD, 3)),
    drawCircle(400, 460, 278, GOLD),
    scatterItems(random, [215, 270, 380, 350], 36, (x, y) =>
      drawCircle(x, y, random.getNumber(5, 26), '#e08a2a55'),
    ),
    drawSpeckles(random, SHEET, 1100, '#5a141455'),
    drawSkyline(random, [0, 670, 800, 190], '#1f4c52', GOLD),
    drawLantern('translate(105 620)'),
    drawLantern('translate(205 730) scale(.55)'),
    drawCat(random),
    drawRidge(random, 845, 3, INK),
    drawCredit('HALCYON PHOTOPLAYS PRESENTS', 66, 20),
    drawCast('VESTA LORRIMER', 136, 68),
    drawTitle('The Cat of', 955, 104),
    drawTitle('Lantern Street', 1060, 104, { width: 700 }),
    drawCredit('WITH EMIL RADOVANE', 1114, 29),
    drawCredit('A MYSTERY IN SEVEN REELS BY HUGO TESSALY', 1150, 19),
    drawMargin(CREAM),
  ];
}

/** Silent-era stone lithograph: a black cat against the moon. */
export const catOfLanternStreet: SamplePoster = {
  slug: 'the-cat-of-lantern-street',
  title: 'The Cat of Lantern Street',
  kind: 'movie',
  year: 1927,
  credits: ['Vesta Lorrimer', 'Emil Radovane', 'Hugo Tessaly'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1927,
      edition: null,
      size: 'One sheet 27x41',
      rarity: 'very_rare',
      howToTell: 'Stone lithograph with a crayon grain and no halftone dots.',
      market: { priceDollars: 5200, compCount: 11, annualDrift: 0.14 },
    },
    {
      year: 1978,
      edition: 'Reproduction',
      size: '20x30',
      rarity: 'common',
      howToTell: 'Smaller, with halftone dots under a magnifier.',
      market: { priceDollars: 28, compCount: 8, annualDrift: -0.04 },
    },
  ],
  drawArtwork,
};
