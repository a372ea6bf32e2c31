import {
  applyTransform,
  createOutline,
  createTextDrawer,
  defineRadialGradient,
  drawCircle,
  drawMargin,
  drawPath,
  drawRect,
  drawSpeckles,
  drawStar,
  drawStroke,
  mapRange,
  SHEET,
  type Coordinates,
} from '../drawing';
import { getCyclicItem, type Random } from '../random';
import type { SamplePoster } from '../types';

const GREEN = '#1f4034';
const CREAM = '#f6e9c9';
const OCHRE = '#e5a233';
const RUST = '#cc5230';
const BROWN = '#3a2014';
const BODY =
  'M400 520C290 510 262 580 292 660C306 706 236 740 240 830C246 960 554 960 560 830C564 740 494 706 508 660C538 580 510 510 400 520Z';
const drawTitle = createTextDrawer('didone', CREAM);
const drawDetail = createTextDrawer('geometric', OCHRE, { tracking: 2 });

function drawFlower(random: Random, center: Coordinates) {
  const radius = random.getNumber(24, 38);
  return [
    drawStar(
      center,
      radius,
      random.pickItem([RUST, CREAM, '#eb9a8a']),
      random.pickItem([8, 10, 14]),
      0.65,
    ),
    drawCircle(...center, radius * 0.35, createOutline(BROWN, 3, OCHRE)),
  ];
}

function drawVine(random: Random) {
  const points = mapRange(29, (index): Coordinates => [
    125 + 48 * Math.sin(index / 3.2),
    950 - index * 22,
  ]);
  return [
    drawStroke(`M${points.join(' ')}`, '#8fae68', 5),
    points.map((point, index) =>
      applyTransform(
        `translate(${point}) rotate(${getCyclicItem([-150, -30], index) + random.getNumber(-16, 16)})`,
        drawPath(
          'M0 0Q34-24 72 0Q34 24 0 0',
          random.pickItem(['#8fae68', '#5c8a58', '#bcc77c']),
        ),
      ),
    ),
    points
      .filter((_, index) => index % 7 === 0)
      .map(point => drawFlower(random, point)),
  ];
}

function drawBird(transform: string, color: string) {
  return applyTransform(transform, [
    drawPath(
      'M-78-26L-30-6Q0-6 8-30Q30-52 48-26L66-20 48-12Q44 44-14 34Q-50 24-78-26',
      color,
    ),
    drawPath('M-34 4Q0-8 20 6Q0 34-34 4', BROWN),
    drawCircle(34, -25, 3.5, BROWN),
  ]);
}

function drawGuitar(random: Random) {
  return [
    drawPath(BODY, createOutline(CREAM, 8, 'url(#wood)')),
    drawStar([400, 680], 76, RUST, 24, 0.8),
    drawPath(
      'M378 640L382 350 370 340 374 268H426L430 340 418 350 422 640Z',
      createOutline(CREAM, 2, BROWN),
    ),
    drawCircle(400, 680, 50, createOutline(CREAM, 4, BROWN)),
    mapRange(12, index => drawStroke(`M381 ${355 + index * 23}h38`, OCHRE, 2)),
    [360, 440].map(x =>
      mapRange(3, index => drawCircle(x, 283 + index * 22, 7, CREAM)),
    ),
    drawRect([350, 806, 100, 22], BROWN),
    mapRange(6, index =>
      drawStroke(
        `M${387.5 + index * 5} 300L${382.5 + index * 7} 816`,
        CREAM,
        1,
      ),
    ),
    [310, 490].map(x => drawFlower(random, [x, 858])),
  ];
}

function drawArtwork(random: Random) {
  return [
    defineRadialGradient('wood', ['#f7d070', OCHRE, '#c4702a']),
    drawRect(SHEET, GREEN),
    drawSpeckles(random, [30, 260, 740, 700], 350, '#f6e9c988'),
    drawVine(random),
    applyTransform('translate(800 0) scale(-1 1)', drawVine(random)),
    drawGuitar(random),
    drawBird('translate(295 440) scale(.9)', CREAM),
    drawBird('translate(505 400) scale(-.9 .9)', RUST),
    drawTitle('Thistledown', 150, 118, { shadow: [RUST, 5] }),
    drawTitle('Folk Festival', 232, 72),
    drawTitle('Hattie Lindenbrook', 1042, 52),
    drawTitle('The Pellam Fork Ramblers', 1094, 40),
    drawDetail(
      'AUGUST 11–13, 1972 • PELLAM MEADOW • BRING A BLANKET',
      1146,
      20,
    ),
    drawMargin(CREAM),
  ];
}

/** 1970s folk art: a guitar among vines and songbirds. */
export const thistledownFolkFestival: SamplePoster = {
  slug: 'thistledown-folk-festival',
  title: 'Thistledown Folk Festival',
  kind: 'music',
  year: 1972,
  credits: ['Hattie Lindenbrook', 'The Pellam Fork Ramblers'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1972,
      edition: null,
      size: '20x30',
      rarity: 'uncommon',
      howToTell: 'Screen printed on heavy cream paper.',
      market: { priceDollars: 210, compCount: 13, annualDrift: 0.07 },
    },
  ],
  drawArtwork,
};
