import {
  applyTransform,
  createOutline,
  createTextDrawer,
  defineGradient,
  drawBillingBlock,
  drawCircle,
  drawEllipse,
  drawMargin,
  drawPath,
  drawRect,
  drawSkyline,
  drawSpeckles,
  drawStroke,
  mapRange,
  scatterItems,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const NIGHT = '#14123a';
const CREAM = '#f7ecd0';
const RED = '#e2372b';
const drawTitle = createTextDrawer('comic', 'url(#title)', {
  outline: [NIGHT, 7],
  shadow: [RED, 12],
  tracking: 3,
});
const drawTagline = createTextDrawer('script', CREAM);
const drawCast = createTextDrawer('geometricBold', '#8ff0d4');
const drawImprint = createTextDrawer('geometric', NIGHT);

function drawSaucer(transform: string) {
  return applyTransform(transform, [
    drawEllipse(0, 34, 150, 48, '#27265c'),
    drawEllipse(0, 56, 78, 20, '#f6ffc2'),
    drawEllipse(0, 8, 270, 52, RED),
    drawEllipse(0, -6, 270, 48, 'url(#hull)'),
    drawPath(
      'M-104-24C-96-150 96-150 104-24Q0 8-104-24',
      createOutline(NIGHT, 4, '#7be6cf'),
    ),
    drawPath('M-34-11L-12-40C-62-100 62-112 14-40L36-11Q0-6-34-11', NIGHT),
    drawPath('M-22-72l17 9-13 3ZM22-72l-17 9 13 3Z', '#ffe14d'),
    drawStroke('M-82-48Q-70-88-36-102', '#fff', 7),
    mapRange(11, index =>
      drawEllipse(
        index * 44 - 220,
        26 - (index - 5) ** 2 * 0.85,
        11,
        6,
        createOutline(NIGHT, 2, '#ffe14d'),
      ),
    ),
  ]);
}

function drawArtwork(random: Random) {
  return [
    defineGradient('sky', [NIGHT, '#33207a', '#b8306b', '#ff8a35', '#ffd25e']),
    defineGradient(
      'hull',
      ['#5c6aa8', '#fdfbf0', '#a9b7d9', '#3b3f80'],
      [1, 0],
    ),
    defineGradient('planet', ['#ffc95a', '#f0562f', '#571d6b'], [1, 1]),
    defineGradient('beam', ['#f6ffc2f0', '#7be6cf40']),
    defineGradient('title', ['#fffbd6', '#ffd92e', '#ffa51f']),
    drawRect([0, 0, 800, 900], 'url(#sky)'),
    drawSpeckles(random, [0, 0, 800, 560], 260, CREAM),
    drawCircle(572, 300, 172, 'url(#planet)'),
    scatterItems(random, [468, 190, 210, 220], 24, (x, y) =>
      drawCircle(
        x,
        y,
        random.getNumber(4, 20),
        createOutline('#ffd98a66', 2, '#7a1f4a44'),
      ),
    ),
    drawSkyline(random, [0, 590, 800, 280], '#6b2160', '#ffb35a'),
    drawPath('M300 410L440 380 790 860H250Z', 'url(#beam)'),
    drawSaucer('translate(130 170) rotate(14) scale(.27)'),
    drawSaucer('translate(670 530) rotate(16) scale(.34)'),
    drawSaucer('translate(355 335) rotate(-13) scale(1.12)'),
    drawSkyline(random, [0, 690, 800, 200], NIGHT, '#ffe14d'),
    drawRect([0, 880, 800, 320], NIGHT),
    drawTagline('They came for our daylight!', 88, 50),
    applyTransform('rotate(-6 400 900)', [
      drawTitle('THE SAUCERS OF', 850, 108),
      drawTitle('PLANET VESPER', 995, 160, { width: 700, x: 385 }),
    ]),
    drawCast('DANE CORLISS  •  MARLA VANTINE', 1088, 35),
    drawBillingBlock(1126, CREAM, [
      'Directed by Otto Brandvold • Screenplay by Lyle Penhallow',
      'An Astrolux Picture in Spectracolor',
    ]),
    drawMargin(CREAM),
    drawImprint('56/214', 1194, 14, { x: 745 }),
  ];
}

/** 1950s science fiction: a saucer's beam over a city. */
export const saucersOfPlanetVesper: SamplePoster = {
  slug: 'the-saucers-of-planet-vesper',
  title: 'The Saucers of Planet Vesper',
  kind: 'movie',
  year: 1956,
  credits: ['Dane Corliss', 'Marla Vantine', 'Otto Brandvold'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1956,
      edition: null,
      size: 'One sheet 27x41',
      rarity: 'rare',
      howToTell: 'Folded, on matte paper, with 56/214 in the bottom border.',
      market: { priceDollars: 1450, compCount: 22, annualDrift: 0.22 },
    },
    {
      year: 1963,
      edition: 'Re-release',
      size: 'One sheet 27x41',
      rarity: 'uncommon',
      howToTell: 'The number in the bottom border starts with R63.',
      market: { priceDollars: 340, compCount: 9, annualDrift: 0.06 },
    },
    {
      year: 1994,
      edition: 'Reproduction',
      size: '24x36',
      rarity: 'common',
      howToTell: 'Smaller, glossy and never folded.',
      market: { priceDollars: 19, compCount: 12, annualDrift: 0 },
    },
  ],
  drawArtwork,
};
