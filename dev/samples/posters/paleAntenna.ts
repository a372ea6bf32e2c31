import {
  applyClip,
  applyTransform,
  createOutline,
  createTextDrawer,
  defineGradient,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawSpeckles,
  drawStroke,
  getPolarPoint,
  mapRange,
  SHEET,
  type Coordinates,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const NIGHT = '#141b33';
const MINT = '#b5e6c9';
const GOLD = '#dfb660';
const CREAM = '#f5efdc';
const FOREWING = 'M8-40C90-170 250-220 345-190C350-90 270 40 10 30Z';
const HINDWING =
  'M8 10C120 0 250 10 245 100C240 180 150 200 140 270Q134 340 170 390C80 380 84 270 66 220Q20 140 8 10Z';
const drawTitle = createTextDrawer('roman', CREAM, { tracking: 8 });
const drawDetail = createTextDrawer('geometric', GOLD, { tracking: 5 });

function drawWing(
  random: Random,
  id: string,
  outline: string,
  eyespot: Coordinates,
) {
  return applyClip(id, outline, [
    drawPath(outline, 'url(#wing)'),
    mapRange(22, index =>
      drawStroke(
        `M0 0Q90 ${index * 7 - 70} ${getPolarPoint([0, 0], 460, index * 7 - 62)}`,
        '#2f7a72',
        1.6,
      ),
    ),
    drawSpeckles(random, [0, -220, 350, 600], 420, '#1c4f56'),
    drawStroke(outline, '#c9708a', 22),
    drawStroke(outline, CREAM, 6),
    drawCircle(...eyespot, 31, createOutline(NIGHT, 4, GOLD)),
    drawCircle(...eyespot, 16, createOutline(CREAM, 4, NIGHT)),
  ]);
}

function drawMothHalf(random: Random, side: number) {
  return applyTransform(`translate(400 540) scale(${side} 1)`, [
    drawWing(random, `hindwing${side}`, HINDWING, [150, 112]),
    drawWing(random, `forewing${side}`, FOREWING, [215, -92]),
    mapRange(13, index =>
      drawStroke(`M${index * 5 - 4} ${-108 - index * 9}l14 8 16-1`, GOLD, 2.5),
    ),
  ]);
}

function drawMothBody() {
  return [
    drawEllipse(400, 570, 26, 110, CREAM),
    drawCircle(400, 466, 22, CREAM),
    [387, 413].map(x => drawCircle(x, 460, 6, NIGHT)),
    mapRange(6, index =>
      drawStroke(`M382 ${index * 17 + 540}q18 12 36 0`, '#c9708a', 3),
    ),
  ];
}

function drawArtwork(random: Random) {
  return [
    defineGradient('wing', ['#4fae9a', MINT, '#eef7d6'], [1, 0]),
    drawRect(SHEET, NIGHT),
    drawSpeckles(random, [30, 30, 740, 930], 320, GOLD),
    mapRange(120, index =>
      drawStroke(
        `M${getPolarPoint([400, 560], 290, index * 3)}L${getPolarPoint([400, 560], random.getNumber(320, 365), index * 3)}`,
        GOLD,
        1.5,
      ),
    ),
    drawCircle(400, 560, 278, createOutline(GOLD, 3, '#1f2b4d')),
    [-16, -30, -44, -90, 44, 30, 16].map((shadowOffset, index) => {
      const x = 130 + index * 90;
      return [
        applyClip(
          `moon${index}`,
          `M${x - 28} 115a28 28 0 0 0 56 0a28 28 0 0 0-56 0`,
          [
            drawCircle(x, 115, 28, CREAM),
            drawCircle(x - shadowOffset, 115, 30, NIGHT),
          ],
        ),
        drawCircle(x, 115, 28, createOutline(GOLD, 1.5)),
      ];
    }),
    [-1, 1].map(side => drawMothHalf(random, side)),
    drawMothBody(),
    drawTitle('PALE ANTENNA', 1040, 88, { width: 680 }),
    drawDetail('CORVID HALL • OCTOBER 22, 2011', 1096, 28),
    drawDetail('PRINTED BY ANSEL MOORCROFT', 1138, 17),
    drawRect([26, 26, 748, 1148], createOutline(GOLD, 2)),
  ];
}

/** Modern screen-printed gig poster: a luna moth. */
export const paleAntenna: SamplePoster = {
  slug: 'pale-antenna',
  title: 'Pale Antenna',
  kind: 'music',
  year: 2011,
  credits: ['Pale Antenna', 'Corvid Hall', 'Ansel Moorcroft'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 2011,
      edition: null,
      size: '24x36',
      rarity: 'uncommon',
      howToTell: 'Numbered in pencil, from a run of 250.',
      market: { priceDollars: 185, compCount: 20, annualDrift: -0.2 },
    },
    {
      year: 2013,
      edition: 'Second printing',
      size: '24x36',
      rarity: 'common',
      howToTell: 'Not numbered, with flat yellow in place of gold ink.',
      market: { priceDollars: 55, compCount: 8, annualDrift: -0.08 },
    },
  ],
  drawArtwork,
};
