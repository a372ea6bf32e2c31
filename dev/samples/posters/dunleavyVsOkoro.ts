import {
  applyTransform,
  createOutline,
  createTextDrawer,
  drawPath,
  drawRect,
  drawSpeckles,
  drawStar,
  drawStroke,
  SHEET,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const INK = '#1c1a1c';
const RED = '#c72a22';
const CARD = '#f2d56b';
const drawGothic = createTextDrawer('gothic', INK, { tracking: 2 });
const drawName = createTextDrawer('slab', RED, { width: 700 });
const drawReversed = createTextDrawer('slab', CARD);

function drawGlove(transform: string, color: string) {
  return applyTransform(transform, [
    drawPath(
      'M-96-46C-60-96 40-104 84-62C124-20 104 50 50 58Q30 96-24 82Q-70 72-96 42Z',
      color,
    ),
    drawPath('M-164-50H-103V46H-164Z', color),
    drawStroke('M52 56Q30 26-22 34M-20-68Q40-78 68-42', CARD, 6),
    drawStroke(
      'M-152-26l36 16-36 16 36 16M-116-26l-36 16 36 16-36 16',
      CARD,
      3,
    ),
  ]);
}

function drawArtwork(random: Random) {
  return [
    drawRect(SHEET, CARD),
    drawRect([30, 30, 740, 104], INK),
    drawReversed('IRONMONGER ARENA', 105, 60, { width: 690 }),
    drawGothic('15 ROUNDS FOR THE MIDDLEWEIGHT CROWN', 192, 42, { width: 700 }),
    drawRect([50, 210, 700, 6], RED),
    drawGothic('MICKEY', 284, 60, { tracking: 14 }),
    drawName('DUNLEAVY', 412, 140),
    drawGothic('VS.', 488, 56),
    drawPath('M50 462H335v10H50ZM465 462H750v10H465Z', INK),
    drawName('OKORO', 650, 176),
    drawGothic('SAMSON OKORO, UNBEATEN IN 31 BOUTS', 712, 40, { width: 700 }),
    [90, 160, 230, 570, 640, 710].map(x => drawStar([x, 260], 22, INK)),
    drawStar([400, 835], 104, '#fff4cf', 14, 0.5),
    drawGlove('translate(250 845) rotate(-8) scale(1.1)', RED),
    drawGlove('translate(550 845) rotate(8) scale(-1.1 1.1)', INK),
    drawRect([30, 962, 740, 104], RED),
    drawReversed('FRI. MARCH 14, 1952', 1037, 62, { width: 690 }),
    drawGothic('PLUS LEFTY BRASCO AND KID TALLOW, 8 ROUNDS', 1114, 34, {
      width: 700,
    }),
    drawGothic('RINGSIDE $6 • RESERVED $3 • GALLERY $1.50', 1156, 28),
    drawSpeckles(random, SHEET, 2200, '#f2d56baa'),
    drawRect([20, 20, 760, 1160], createOutline(INK, 4)),
  ];
}

/** 1950s letterpress boxing bill in wood type. */
export const dunleavyVsOkoro: SamplePoster = {
  slug: 'dunleavy-vs-okoro',
  title: 'Dunleavy vs. Okoro',
  kind: 'sports',
  year: 1952,
  credits: ['Mickey Dunleavy', 'Samson Okoro', 'Ironmonger Arena'],
  catalogEntry: 'text_only',
  printings: [
    {
      year: 1952,
      edition: null,
      size: 'Window card 14x22',
      rarity: 'rare',
      howToTell: 'Letterpress on thick card; the type leaves an impression.',
      market: { priceDollars: 590, compCount: 10, annualDrift: 0.11 },
    },
  ],
  drawArtwork,
};
