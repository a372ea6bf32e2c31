import {
  applyClip,
  applyTransform,
  createTextDrawer,
  defineGradient,
  drawCircle,
  drawEllipse,
  drawMargin,
  drawPath,
  drawPine,
  drawRect,
  drawSpeckles,
  drawStar,
  drawStroke,
  mapRange,
  scatterItems,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const NAVY = '#12305e';
const SNOW = '#fbf8ef';
const RED = '#dc3226';
const PEAKS =
  'M0 470L110 330 190 400 330 230 420 360 490 310 580 440 680 300 800 430V1000H0Z';
const drawTitle = createTextDrawer('geometricBold', RED, {
  align: 'left',
  x: 52,
});
const drawDetail = createTextDrawer('geometricBold', NAVY, {
  align: 'left',
  x: 54,
});
const drawScript = createTextDrawer('script', SNOW);

function drawSkier() {
  return applyTransform('translate(400 745) rotate(24) scale(1.3)', [
    drawEllipse(-20, 22, 190, 10, '#9dbfe0'),
    drawStroke('M-170 6H160q26 0 38-20M-150-8H176q26 0 38-20', '#7a3318', 8),
    drawStroke('M8-22L52-84-22-132', '#0b1f40', 32),
    drawStroke('M-18-12L24-76-44-128', NAVY, 36),
    drawStroke('M-28-6H8M0-18H34', '#1a1412', 18),
    drawPath('M-72-130Q-50-208 56-216L78-166Q10-156-20-110Z', RED),
    drawStroke('M-14-192L12-148M2-199L27-155', SNOW, 6),
    drawStroke('M108-140L-130-214m20-8l-8 26', '#1a1412', 4),
    drawStroke('M48-192L62-142 104-142', '#b32018', 23),
    drawCircle(110, -141, 13, '#f7c531'),
    drawCircle(92, -214, 24, '#efb98c'),
    drawPath('M66-208C54-252 112-256 116-224Z', SNOW),
    drawCircle(68, -246, 10, RED),
    drawStroke('M90-216l24-4', NAVY, 9),
    drawPath('M72-192Q10-260-70-246L-50-232-66-218Q10-232 60-186Z', '#f7c531'),
  ]);
}

function drawArtwork(random: Random) {
  return [
    defineGradient('sky', ['#123f8c', '#3f8fd1', '#bfe3f0']),
    drawRect([0, 0, 800, 600], 'url(#sky)'),
    drawStar([660, 205], 70, '#f7c531', 20, 0.7),
    applyClip('peaks', PEAKS, [
      drawPath(PEAKS, '#e8f1f7'),
      drawPath(
        'M330 230L310 360 380 470 340 700 620 700 580 440 490 310 470 420 420 360ZM680 300L660 440 730 560 700 800H800V430ZM110 330L96 450 170 560 230 450Z',
        '#8fb4dc',
      ),
      scatterItems(random, [0, 340, 800, 420], 120, (x, y) =>
        drawPath(
          `M${x} ${y}l${random.getNumber(6, 20)} ${random.getNumber(18, 44)}-16-10Z`,
          '#5f88bd',
        ),
      ),
    ]),
    mapRange(26, index =>
      drawPine(
        random,
        [480 + index * 13, 810 + index * 5.5],
        random.getNumber(80, 170),
        '#17495a',
      ),
    ),
    drawPath('M0 560L800 915V1200H0Z', SNOW),
    drawStroke('M0 590Q100 610 200 662M0 612Q100 630 190 676', '#9dbfe0', 4),
    scatterItems(random, [20, 520, 220, 120], 130, (x, y) =>
      drawCircle(x, y, random.getNumber(1, 9), '#fff'),
    ),
    drawStroke('M120 880L130 730', NAVY, 5),
    drawPath('M130 730L205 765 126 790Z', RED),
    drawSkier(),
    drawSpeckles(random, [0, 0, 800, 500], 160, SNOW),
    drawScript('Sun, snow and speed', 118, 68),
    drawTitle('ALPENRODE', 1030, 118, { width: 692 }),
    drawDetail('SKI CHAMPIONSHIPS', 1102, 64, { width: 690 }),
    drawDetail('FEBRUARY 19–22, 1948 • DESIGN GRETA AUFDERMATT', 1150, 21, {
      width: 690,
      tracking: 3,
    }),
    drawMargin('#efe6d0'),
  ];
}

/** 1940s winter sports: a racer on a steep diagonal. */
export const alpenrodeSkiChampionships: SamplePoster = {
  slug: 'alpenrode-ski-championships',
  title: 'Alpenrode Ski Championships',
  kind: 'sports',
  year: 1948,
  credits: ['Greta Aufdermatt'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1948,
      edition: null,
      size: '24x36',
      rarity: 'rare',
      howToTell: 'Lithograph on matte paper, with solid, unscreened blues.',
      market: { priceDollars: 1280, compCount: 12, annualDrift: -0.07 },
    },
  ],
  drawArtwork,
};
