import {
  applyClip,
  applyTransform,
  createOutline,
  createTextDrawer,
  defineGradient,
  defineRadialGradient,
  drawBillingBlock,
  drawCircle,
  drawEllipse,
  drawPath,
  drawRect,
  drawSkyline,
  drawSpeckles,
  drawStar,
  drawStroke,
  drawSymmetric,
  mapRange,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const NIGHT = '#0c0626';
const PINK = '#ff3d9a';
const CYAN = '#4de8ff';
const drawChrome = createTextDrawer('geometricBold', 'url(#chrome)', {
  outline: ['#fff', 4],
  shadow: ['#3a1580', 10],
});
const drawNeon = createTextDrawer('script', '#ffe3f3', {
  outline: [PINK, 9],
  shadow: [NIGHT, 9],
});
const drawCredit = createTextDrawer('geometric', CYAN, { tracking: 7 });

function drawCar() {
  const rightHalf = [
    drawRect([135, 60, 76, 72], '#020108'),
    drawPath('M-1-112H104L158-40 214-18 226 60 200 98H-1Z', 'url(#body)'),
    drawPath('M-1-100H96L136-44H-1Z', NIGHT),
    drawStroke('M0-84H102M0-68H114M0-54H124', '#7a3bc2', 3),
    drawPath('M-1-34H232L226-20H-1Z', '#f4e9ff'),
    drawRect([-1, 2, 205, 42], NIGHT),
    drawEllipse(135, 22, 120, 52, 'url(#glow)'),
    mapRange(4, index => drawRect([74 + index * 31, 11, 26, 23], '#ffb3a1')),
    drawCircle(110, 80, 10, createOutline(CYAN, 3, NIGHT)),
  ];
  return applyTransform('translate(400 890)', [
    drawEllipse(0, 128, 330, 44, 'url(#glow)'),
    drawSymmetric(0, rightHalf),
    drawCredit('MRD 85', 32, 24, { x: 0, tracking: 1 }),
  ]);
}

function drawPalm(random: Random, transform: string) {
  return applyTransform(transform, [
    drawStroke('M0 0Q-34 140-24 300', NIGHT, 12),
    mapRange(11, index =>
      applyTransform(
        `rotate(${index * 27 - 225}) scale(${random.getNumber(0.75, 1.1)})`,
        drawPath('M0 0Q56-38 112 16Q56-10 0 0', NIGHT),
      ),
    ),
  ]);
}

function drawArtwork(random: Random) {
  const sunBands = mapRange(
    8,
    index => `M0 ${570 + index * 26}h800v${22 - index * 2}H0Z`,
  );
  return [
    defineGradient('sky', [NIGHT, '#240d5c', '#7a1c8c', PINK]),
    defineGradient('sun', ['#fff56b', '#ff9a3d', PINK]),
    defineGradient('chrome', [
      '#1d3fd1',
      CYAN,
      '#ffffff',
      '#2a1260',
      '#d04bc4',
      '#ffe3f3',
    ]),
    defineGradient('body', ['#f4e9ff', '#6f7de0', '#24125e']),
    defineRadialGradient('glow', ['#ff2a5f', '#ff2a5f00']),
    drawRect([0, 0, 800, 780], 'url(#sky)'),
    drawSpeckles(random, [0, 0, 800, 540], 220, '#fff'),
    applyClip(
      'bands',
      `M0 0H800V566H0Z${sunBands.join('')}`,
      drawCircle(400, 630, 215, 'url(#sun)'),
    ),
    drawSkyline(random, [0, 660, 800, 115], '#2a0f5a', CYAN),
    drawPalm(random, 'translate(110 490)'),
    drawPalm(random, 'translate(700 540) scale(-.85 .85)'),
    drawRect([0, 772, 800, 428], NIGHT),
    mapRange(25, index =>
      drawStroke(
        `M${index * 40 - 80} 772L${index * 170 - 1640} 1060`,
        PINK,
        1.6,
      ),
    ),
    mapRange(9, index =>
      drawStroke(`M0 ${772 + index ** 2 * 4.5}H800`, PINK, 1.6),
    ),
    drawCar(),
    drawCredit('JACE KORRIGAN    NIKA SOLENNE', 74, 28),
    applyTransform(
      'translate(36 0) skewX(-10)',
      drawChrome('CHROME', 250, 172, { width: 690 }),
    ),
    applyTransform(
      'rotate(-7 400 340)',
      drawNeon('Meridian', 372, 142, { x: 430 }),
    ),
    drawStar([128, 136], 44, '#fff', 4, 0.1),
    drawCredit('DAWN IS 900 MILES AWAY.', 1106, 26),
    drawBillingBlock(1144, '#cdbdf5', [
      'Voltaic Pictures presents a Walt Okimura film',
      'Music by Signal Garden • Edited by Dee Farrowby • Written by Lon Pasko',
    ]),
  ];
}

/** 1980s airbrush: a coupe on a neon grid. */
export const chromeMeridian: SamplePoster = {
  slug: 'chrome-meridian',
  title: 'Chrome Meridian',
  kind: 'movie',
  year: 1985,
  credits: ['Jace Korrigan', 'Nika Solenne', 'Walt Okimura'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1985,
      edition: null,
      size: 'One sheet 27x41',
      rarity: 'common',
      howToTell: 'Rolled and single-sided, with sharp billing text.',
      market: { priceDollars: 165, compCount: 25, annualDrift: 0.34 },
    },
    {
      year: 2015,
      edition: 'Re-release',
      size: 'One sheet 27x40',
      rarity: 'common',
      howToTell: 'An inch shorter, and printed on both sides.',
      market: { priceDollars: 48, compCount: 13, annualDrift: 0.08 },
    },
  ],
  drawArtwork,
};
