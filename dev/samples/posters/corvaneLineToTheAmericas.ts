import {
  createTextDrawer,
  defineGradient,
  drawCircle,
  drawMargin,
  drawPath,
  drawRect,
  drawSkyline,
  drawStroke,
  mapRange,
  scatterItems,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const NAVY = '#0f2238';
const CREAM = '#f5ead0';
const RED = '#cf3a27';
const drawTitle = createTextDrawer('geometricBold', CREAM);
const drawDetail = createTextDrawer('geometric', '#e9b862', { tracking: 6 });

function drawDecks() {
  return mapRange(4, deck => {
    const width = 220 + deck * 56;
    const y = 305 + deck * 42;
    return [
      drawRect([400 - width / 2, y, width, 80], 'url(#deck)'),
      drawRect([394 - width / 2, y, width + 12, 5], NAVY),
      mapRange(Math.floor(width / 22) - 1, index =>
        drawRect([418 - width / 2 + index * 22, y + 16, 11, 14], NAVY),
      ),
    ];
  });
}

function drawLiner(random: Random) {
  return [
    drawPath(
      'M345 160C330 70 480 40 800 20V130C600 90 470 100 455 160Z',
      '#0f223833',
    ),
    drawPath('M335 310L345 150H455L465 310Z', 'url(#funnel)'),
    drawPath('M343 190L345 150H455L457 190Z', NAVY),
    drawDecks(),
    drawPath('M400 400Q270 430 160 530Q215 700 225 900H400Z', 'url(#hull)'),
    drawPath('M400 400Q530 430 640 530Q585 700 575 900H400Z', '#0a1523'),
    drawStroke('M166 546Q272 450 400 420Q528 450 634 546', CREAM, 7),
    drawPath('M222 850L400 828 578 850 575 905H225Z', RED),
    [-1, 1].map(side => [
      mapRange(7, index =>
        drawCircle(
          400 + side * (85 + index * 19),
          560 + index * 11,
          6 - index * 0.4,
          '#f7d683',
        ),
      ),
      drawStroke(
        `M${400 + side * 48} 480v56m-18-16q18 32 36 0m-28-28h20`,
        '#b9c4c8',
        5,
      ),
      drawStroke(`M400 80L${400 + side * 238} 526`, NAVY, 1.5),
      mapRange(11, index =>
        drawPath(
          `M${400 + side * (48 + index * 16)} ${170 + index * 30}l${side * 28} 2 ${side * -18} 17Z`,
          random.pickItem([RED, NAVY, CREAM, '#e9a52f']),
        ),
      ),
    ]),
    drawStroke('M400 400V76', NAVY, 5),
  ];
}

function drawArtwork(random: Random) {
  return [
    defineGradient('sky', ['#4f9fae', '#b5d6c8', '#f8dc9e']),
    defineGradient('hull', [NAVY, '#24486b', '#7fa6b8'], [1, 0]),
    defineGradient('deck', ['#ffffff', CREAM, '#a9b0ac'], [1, 0]),
    defineGradient('funnel', ['#f58a55', RED, '#701812'], [1, 0]),
    defineGradient('sea', ['#1f7f86', NAVY, NAVY]),
    drawRect([0, 0, 800, 880], 'url(#sky)'),
    drawSkyline(random, [0, 720, 800, 160], '#9db5ac', CREAM),
    drawRect([0, 875, 800, 325], 'url(#sea)'),
    drawLiner(random),
    drawPath(
      'M400 892Q270 850 110 925Q280 900 400 925Q520 900 690 925Q530 850 400 892',
      CREAM,
    ),
    scatterItems(random, [0, 900, 780, 70], 50, (x, y) =>
      drawStroke(`M${x} ${y}q10-6 20 0t20 0`, '#9fd6cf', 1.5),
    ),
    [40, 630].map(left =>
      scatterItems(random, [left, 190, 90, 440], 4, (x, y) =>
        drawPath(
          `M${x} ${y}q16-10 26 4q10-20 32-16q-20 8-30 26q-12-14-28-14`,
          '#fff',
        ),
      ),
    ),
    drawTitle('CORVANE LINE', 1062, 92, { width: 690 }),
    drawDetail('TO THE AMERICAS', 1118, 46, { tracking: 14 }),
    drawDetail('FIVE DAYS BY EXPRESS STEAMER • MARCEL THIBAUDIN', 1156, 16, {
      tracking: 4,
    }),
    drawMargin(CREAM),
  ];
}

/** 1930s travel poster: the bow of an ocean liner. */
export const corvaneLineToTheAmericas: SamplePoster = {
  slug: 'corvane-line-to-the-americas',
  title: 'Corvane Line to the Americas',
  kind: 'other',
  year: 1932,
  credits: ['Marcel Thibaudin'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1932,
      edition: null,
      size: '24x36',
      rarity: 'rare',
      howToTell: 'Lithograph with smooth, sprayed gradients and no dots.',
      market: { priceDollars: 3300, compCount: 9, annualDrift: -0.09 },
    },
    {
      year: 1990,
      edition: 'Reproduction',
      size: '20x30',
      rarity: 'common',
      howToTell: 'Smaller, with halftone dots in the sky.',
      market: { priceDollars: 30, compCount: 8, annualDrift: 0 },
    },
  ],
  drawArtwork,
};
