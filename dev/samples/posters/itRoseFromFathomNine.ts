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
  drawPolygon,
  drawRays,
  drawRect,
  drawStroke,
  drawSymmetric,
  getPolarPoint,
  mapRange,
  scatterItems,
  SHEET,
  type Coordinates,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const DEEP = '#06222f';
const CREAM = '#f6edd2';
const CORAL = '#e8462e';
const YELLOW = '#ffd83d';
const drawTitle = createTextDrawer('comic', YELLOW, {
  outline: [DEEP, 8],
  shadow: [DEEP, 10],
  tracking: 4,
});
const drawTagline = createTextDrawer('gothic', DEEP, { tracking: 2 });
const drawCast = createTextDrawer('geometricBold', CREAM);

/** `curl` is the turn per segment at the tip, in degrees. */
function drawTentacle(
  start: Coordinates,
  startDegrees: number,
  curl: number,
  segmentLength: number,
) {
  let point = start;
  let degrees = startDegrees;
  const segments = mapRange(90, index => {
    const progress = index / 90;
    degrees += curl * (progress ** 3 - 0.13 * Math.sin(progress * 6));
    point = getPolarPoint(point, segmentLength * (1 - progress * 0.7), degrees);
    return {
      point,
      normal: degrees + Math.sign(curl) * 90,
      radius: 38 * (1 - progress) + 3,
    };
  });
  const createEdge = (side: number) =>
    segments.map(({ point, normal, radius }) =>
      getPolarPoint(point, radius * side, normal),
    );
  return [
    drawPolygon(
      [...createEdge(1), ...createEdge(-1).reverse()],
      createOutline(DEEP, 3, CORAL),
    ),
    segments
      .filter((_, index) => index % 4 === 0)
      .map(({ point, normal, radius }) =>
        drawCircle(
          ...getPolarPoint(point, radius * 0.6, normal),
          radius * 0.24,
          createOutline(CREAM, radius * 0.16, '#8f1f22'),
        ),
      ),
  ];
}

function drawHead(random: Random) {
  return [
    drawPath(
      'M290 760C300 700 236 660 246 570C262 410 538 410 554 570C564 660 500 700 510 760Q400 850 290 760',
      'url(#skin)',
    ),
    scatterItems(random, [305, 490, 190, 140], 36, (x, y) =>
      drawCircle(x, y, random.getNumber(2, 9), '#a3242288'),
    ),
    drawSymmetric(400, [
      drawPath(
        'M296 664L382 706Q310 752 296 664Z',
        createOutline(DEEP, 6, YELLOW),
      ),
      drawEllipse(334, 702, 7, 18, DEEP),
    ]),
  ];
}

function drawTrawler() {
  return applyTransform('translate(400 372) rotate(-11)', [
    drawStroke('M80-30V-170M-105-20V-120', DEEP, 5),
    drawStroke('M165-44L80-165-105-115-145-24', DEEP, 1.5),
    drawRect([-40, -116, 28, 50], CORAL),
    drawRect([-70, -76, 116, 56], createOutline(DEEP, 4, '#fff')),
    mapRange(4, index => drawRect([index * 26 - 58, -64, 15, 17], DEEP)),
    drawPath('M-150-26H60L172-48 125 40H-128Z', DEEP),
  ]);
}

function drawArtwork(random: Random) {
  return [
    defineGradient('sea', ['#2fb3a2', '#0e5f6e', DEEP, DEEP]),
    defineGradient('skin', ['#ff8a4a', CORAL, CORAL]),
    drawRect(SHEET, '#f7dc7a'),
    drawRays([400, 380], 26, '#fbeeb8'),
    drawTrawler(),
    drawPath(
      `M-20 360${'q35 34 70 0'.repeat(12)}V1200H-20Z`,
      createOutline(CREAM, 7, 'url(#sea)'),
    ),
    scatterItems(random, [20, 420, 760, 480], 90, (x, y) =>
      drawCircle(x, y, random.getNumber(2, 9), createOutline('#b5f0e088', 1.5)),
    ),
    drawTentacle([320, 750], 205, -15, 5.5),
    drawTentacle([480, 750], -20, 16, 5.2),
    drawTentacle([335, 720], 258, 13, 12),
    drawTentacle([465, 720], -80, -14, 11),
    drawTentacle([345, 770], 185, 16, 6),
    drawTentacle([455, 770], -2, -15, 6.4),
    drawHead(random),
    drawTagline('NO NET COULD HOLD IT! NO PORT WAS SAFE!', 90, 42, {
      width: 690,
    }),
    drawTitle('IT ROSE FROM', 940, 104),
    drawTitle('FATHOM NINE', 1075, 160, { width: 690, x: 388 }),
    drawCast('GRANT MALLENDER • JOYCE TARROW', 1125, 32),
    drawBillingBlock(1160, '#7fd6c6', [
      'Produced and directed by Irving Skoll • A Tidewrack Attraction',
    ]),
    drawMargin(CREAM),
  ];
}

/** 1950s creature feature: a giant octopus under a trawler. */
export const itRoseFromFathomNine: SamplePoster = {
  slug: 'it-rose-from-fathom-nine',
  title: 'It Rose from Fathom Nine',
  kind: 'movie',
  year: 1958,
  credits: ['Grant Mallender', 'Joyce Tarrow', 'Irving Skoll'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1958,
      edition: null,
      size: 'One sheet 27x41',
      rarity: 'rare',
      howToTell: 'Folded, on thin matte paper that has toned at the edges.',
      market: { priceDollars: 1850, compCount: 16, annualDrift: 0.09 },
    },
    {
      year: 1999,
      edition: 'Reproduction',
      size: '24x36',
      rarity: 'common',
      howToTell: 'Smaller, on bright white coated paper.',
      market: { priceDollars: 16, compCount: 9, annualDrift: 0 },
    },
  ],
  drawArtwork,
};
