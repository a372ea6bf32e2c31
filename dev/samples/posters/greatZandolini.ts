import {
  applyTransform,
  createArchWarp,
  createOutline,
  createTextDrawer,
  defineGradient,
  defineRadialGradient,
  drawCircle,
  drawEllipse,
  drawMargin,
  drawPath,
  drawRays,
  drawRect,
  drawStar,
  drawStroke,
  drawSymmetric,
  mapRange,
  scatterItems,
  SHEET,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const INK = '#17101f';
const CREAM = '#f8ebcc';
const GOLD = '#f2bb45';
const RED = '#b81f27';
const drawTitle = createTextDrawer('circus', GOLD, {
  outline: [INK, 8],
  shadow: [INK, 7],
});
const drawDetail = createTextDrawer('didone', CREAM, { tracking: 2 });
const drawRank = createTextDrawer('didone', RED);

function drawCard(rank: string, index: number) {
  return applyTransform(
    `translate(400 650) rotate(${index * 24 - 72}) translate(0 -255)`,
    [
      drawRect([-38, -54, 76, 108], createOutline(INK, 3, CREAM)),
      drawPath('M4-16L22 12 4 40-14 12Z', RED),
      drawRank(rank, -26, 28, { x: -21 }),
    ],
  );
}

function drawRabbit() {
  return [
    drawEllipse(400, 645, 74, 68, CREAM),
    drawSymmetric(400, [
      drawPath(
        'M362 600C310 530 316 460 338 446C384 470 396 540 392 596Z',
        createOutline(INK, 2, CREAM),
      ),
      drawPath('M370 584Q334 520 342 474Q378 520 370 584', '#e9908f'),
      drawCircle(372, 634, 9, INK),
      drawCircle(375, 631, 3, '#fff'),
      drawStroke('M400 666q-4 16-20 12M366 662l-64-8M366 670l-60 10', INK, 2),
      drawEllipse(335, 712, 26, 18, CREAM),
    ]),
    drawPath('M389 654h22l-11 13Z', '#d9646c'),
  ];
}

function drawCurtains() {
  return drawSymmetric(400, [
    drawPath('M0 0H190Q170 480 50 700Q110 840 100 980H0Z', RED),
    mapRange(4, index =>
      drawStroke(
        `M${40 + index * 38} 0Q${40 + index * 30} 460 ${20 + index * 6} 700L${20 + index * 20} 980`,
        '#74101c',
        9,
      ),
    ),
    drawStroke('M10 706L56 696', GOLD, 14),
  ]);
}

function drawArtwork(random: Random) {
  return [
    defineRadialGradient('stage', ['#3fb5a0', '#14555e', '#141b38']),
    defineGradient('silk', [INK, '#55496b', INK, INK], [1, 0]),
    drawRect(SHEET, 'url(#stage)'),
    drawRays([400, 650], 28, '#f2bb4522'),
    scatterItems(random, [90, 280, 620, 660], 70, (x, y) =>
      drawStar([x, y], random.getNumber(3, 12), GOLD),
    ),
    drawCurtains(),
    [...'789JQKA'].map(drawCard),
    drawRect([0, 960, 800, 240], INK),
    drawEllipse(400, 955, 250, 30, GOLD),
    drawPath(
      'M275 720Q295 840 272 940Q400 985 528 940Q505 840 525 720Z',
      'url(#silk)',
    ),
    drawPath('M280 760Q400 800 520 760L515 810Q400 850 285 810Z', RED),
    drawEllipse(400, 716, 195, 42, createOutline(GOLD, 3, INK)),
    drawRabbit(),
    drawStroke('M570 920L672 740', INK, 14),
    drawStroke('M657 766L672 740', CREAM, 14),
    drawTitle('THE GREAT', 125, 70, { warp: createArchWarp(125, 1100) }),
    drawTitle('ZANDOLINI', 240, 112, {
      width: 640,
      warp: createArchWarp(240, 1000),
    }),
    drawDetail('MASTER OF A THOUSAND MARVELS', 1045, 38, { width: 690 }),
    drawTitle('ALCAZAR LYCEUM', 1112, 58),
    drawDetail('Every evening at eight • Matinee Saturday', 1154, 24),
    drawMargin(CREAM),
  ];
}

/** 1910s magic show: a rabbit, a top hat and flying cards. */
export const greatZandolini: SamplePoster = {
  slug: 'the-great-zandolini',
  title: 'The Great Zandolini',
  kind: 'other',
  year: 1912,
  credits: ['Zandolini', 'Alcazar Lyceum'],
  catalogEntry: 'absent',
  printings: [
    {
      year: 1912,
      edition: null,
      size: '28x42',
      rarity: 'very_rare',
      howToTell: 'Stone lithograph on thin paper.',
      market: { priceDollars: 2600, compCount: 0, annualDrift: 0 },
    },
  ],
  drawArtwork,
};
