import {
  createOutline,
  createTextDrawer,
  drawCircle,
  drawMargin,
  drawPath,
  drawPolygon,
  drawStar,
  getPolarPoint,
  mapRange,
  type Coordinates,
} from '../drawing';
import { getCyclicItem, type Random } from '../random';
import type { SamplePoster } from '../types';

const PLUM = '#34105e';
const PINK = '#f5318a';
const ORANGE = '#ff7d1a';
const YELLOW = '#ffdb2e';
const TEAL = '#12b8ac';
const CENTER: Coordinates = [400, 640];
const drawTitle = createTextDrawer('psychedelic', YELLOW, {
  outline: [PLUM, 20],
  warp: ([x, y]) => [x, y + 18 * Math.sin(x / 105)],
});
const drawDetail = createTextDrawer('psychedelic', '#ffeccb', {
  warp: ([x, y]) => [x, y + 9 * Math.sin(x / 105)],
});

function drawRipple(index: number) {
  const radius = 860 - index * 32;
  const points = mapRange(180, step =>
    getPolarPoint(
      CENTER,
      radius * (1 + 0.07 * Math.sin((step * Math.PI) / 10 + index * 0.5)),
      step * 2,
    ),
  );
  return drawPolygon(
    points,
    getCyclicItem([PINK, ORANGE, YELLOW, TEAL, PLUM], index),
  );
}

function drawDaisy(random: Random, center: Coordinates) {
  const radius = random.getNumber(14, 28);
  const color = random.pickItem(['#ffeccb', YELLOW, PINK]);
  return [
    mapRange(7, index =>
      drawCircle(
        ...getPolarPoint(center, radius, (index * 360) / 7),
        radius * 0.52,
        createOutline(PLUM, 3, color),
      ),
    ),
    drawCircle(...center, radius * 0.62, createOutline(PLUM, 3, ORANGE)),
  ];
}

function drawArtwork(random: Random) {
  return [
    mapRange(22, drawRipple),
    drawStar(CENTER, 255, PLUM, 22, 0.7),
    drawPath(
      'M190 640Q400 420 610 640Q400 860 190 640Z',
      createOutline(PINK, 12, '#ffeccb'),
    ),
    drawCircle(...CENTER, 100, TEAL),
    drawStar(CENTER, 96, YELLOW, 18, 0.55),
    drawCircle(...CENTER, 50, PLUM),
    drawStar([416, 624], 22, '#fff'),
    mapRange(13, index =>
      drawDaisy(
        random,
        getPolarPoint(CENTER, random.getNumber(285, 345), index * 27.7),
      ),
    ),
    drawPath('M0 0H800V350Q640 290 480 330T160 372T0 340Z', PLUM),
    drawPath('M0 960Q160 1000 330 960T800 975V1200H0Z', PLUM),
    drawTitle('The', 108, 70),
    drawTitle('Marmalade', 196, 124, { width: 700 }),
    drawTitle('Telescope', 312, 124, { width: 660 }),
    drawDetail('with Quilted Thunder', 1040, 44),
    drawDetail('Orpheline Ballroom', 1102, 62, { width: 680 }),
    drawDetail('June 16 & 17, 1967 • Art by Wren Castellaw', 1148, 26),
    drawMargin(PINK, 18),
  ];
}

/** 1960s psychedelia: warped lettering around an eye. */
export const marmaladeTelescope: SamplePoster = {
  slug: 'the-marmalade-telescope',
  title: 'The Marmalade Telescope',
  kind: 'music',
  year: 1967,
  credits: ['Orpheline Ballroom', 'Wren Castellaw'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1967,
      edition: null,
      size: '14x21',
      rarity: 'rare',
      howToTell:
        'Printed before the show, on uncoated card that stays dull under UV light.',
      market: { priceDollars: 960, compCount: 15, annualDrift: 0.19 },
    },
    {
      year: 1969,
      edition: 'Second printing',
      size: '14x21',
      rarity: 'common',
      howToTell: 'On smooth card that glows under UV light.',
      market: { priceDollars: 140, compCount: 12, annualDrift: 0.04 },
    },
  ],
  drawArtwork,
};
