import {
  applyClip,
  applyTransform,
  createOutline,
  createTextDrawer,
  defineGradient,
  drawCircle,
  drawEllipse,
  drawMargin,
  drawPath,
  drawRays,
  drawRect,
  drawSkyline,
  drawSpeckles,
  drawStar,
  drawStroke,
  mapRange,
  scatterItems,
  SHEET,
  type Coordinates,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const INK = '#0d1517';
const GOLD = '#e3b95c';
const CREAM = '#f8efd8';
const JADE = '#13695f';
const FAN_CENTER: Coordinates = [400, 520];
const drawTitle = createTextDrawer('deco', 'url(#gold)');
const drawCredit = createTextDrawer('geometric', CREAM, { tracking: 5 });

function drawFan(scale: number, color: string) {
  return mapRange(15, index =>
    applyTransform(
      `translate(${FAN_CENTER}) rotate(${index * 17 - 119}) scale(${scale})`,
      [
        drawPath(
          'M0 0L-44-290Q-40-340 0-358Q40-340 44-290Z',
          createOutline(GOLD, 3, color),
        ),
        drawStroke('M0-100V-280', GOLD, 1.5),
        drawEllipse(0, -305, 13, 20, GOLD),
      ],
    ),
  );
}

function drawDancer(random: Random) {
  const gown =
    'M372 418L400 442 428 416Q432 460 418 496C462 560 424 640 440 700Q470 800 590 842Q400 880 240 842Q372 780 368 680C366 600 352 550 382 496Q366 460 372 418Z';
  return [
    drawPath(
      'M392 380V400L370 404 322 368 296 292 282 282 286 300 308 378 370 430 400 460 430 426 496 440 566 402 580 386 560 394 494 422 430 402 410 398V380Z',
      CREAM,
    ),
    drawEllipse(401, 358, 24, 30, CREAM),
    drawPath(
      'M372 378C352 300 450 300 430 378L420 366 422 346Q396 350 384 338L382 368Z',
      INK,
    ),
    drawStroke('M387 358q5 4 10 0M406 358q5 4 10 0', INK, 2),
    drawEllipse(401, 375, 6, 3, '#c5302b'),
    drawPath('M408 326Q400 270 456 250Q452 304 408 326', CREAM),
    applyClip('gown', gown, [
      drawRect(SHEET, '#c5302b'),
      drawStroke(
        'M410 500Q380 700 300 850M412 560Q400 740 380 860M420 660Q430 780 480 860',
        '#861a1c',
        6,
      ),
      drawSpeckles(random, [240, 410, 350, 460], 500, '#ffdf9a'),
    ]),
  ];
}

function drawArtwork(random: Random) {
  return [
    defineGradient('gold', ['#fff2c2', GOLD, '#b98530']),
    drawRect(SHEET, INK),
    drawRays(FAN_CENTER, 48, '#e3b95c12'),
    scatterItems(random, [50, 140, 700, 300], 50, (x, y) =>
      drawStar([x, y], random.getNumber(4, 13), GOLD, 4, 0.2),
    ),
    drawFan(0.98, JADE),
    drawFan(0.72, '#0e4542'),
    drawCircle(...FAN_CENTER, 95, 'url(#gold)'),
    drawSkyline(random, [30, 600, 720, 200], '#070c0d', GOLD),
    mapRange(5, index =>
      drawRect(
        [220 - index * 45, 780 + index * 22, 360 + index * 90, 18],
        'url(#gold)',
      ),
    ),
    drawDancer(random),
    drawCredit('CORAL DEVEREAUX • TEDDY MARCHBANK', 104, 32, {
      width: 660,
      tracking: 2,
    }),
    drawTitle('PENTHOUSE', 995, 108, { width: 670 }),
    drawTitle('FOLLIES OF 1934', 1078, 74, { width: 670 }),
    drawCredit('SIXTY STORIES OF SONG! • AN ORIEL PICTURE', 1128, 19),
    drawMargin(INK, 30),
    drawRect([28, 28, 744, 1144], createOutline(GOLD, 4)),
    drawPath(
      'M70 40H730V55H745V70H760V1130H745V1145H730V1160H70V1145H55V1130H40V70H55V55H70Z',
      createOutline(GOLD, 1.5),
    ),
  ];
}

/** Art deco: a dancer before a gilded fan. */
export const penthouseFolliesOf1934: SamplePoster = {
  slug: 'penthouse-follies-of-1934',
  title: 'Penthouse Follies of 1934',
  kind: 'movie',
  year: 1934,
  credits: ['Coral Devereaux', 'Teddy Marchbank'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1934,
      edition: null,
      size: 'One sheet 27x41',
      rarity: 'very_rare',
      howToTell: 'The gold is a metallic ink that shines at an angle.',
      market: { priceDollars: 7400, compCount: 2, annualDrift: 0.1 },
    },
  ],
  drawArtwork,
};
