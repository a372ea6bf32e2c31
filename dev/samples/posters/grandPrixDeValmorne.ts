import {
  applyTransform,
  createOutline,
  createTextDrawer,
  defineGradient,
  drawCircle,
  drawEllipse,
  drawMargin,
  drawPath,
  drawRect,
  drawStroke,
  getPolarPoint,
  mapRange,
  scatterItems,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const NAVY = '#12294a';
const CREAM = '#f7ebcf';
const RED = '#d92c20';
const drawTitle = createTextDrawer('deco', NAVY);
const drawDate = createTextDrawer('geometricBold', CREAM, { tracking: 6 });

function drawWheel(x: number, y: number) {
  return [
    drawCircle(x, y, 68, createOutline('#10131a', 28, '#39404d')),
    mapRange(24, index =>
      drawStroke(
        `M${x} ${y}L${getPolarPoint([x, y], 53, index * 15)}`,
        CREAM,
        1.4,
      ),
    ),
    drawCircle(x, y, 13, CREAM),
    drawStroke(`M${x - 68} ${y - 16}a70 70 0 0 1 70-54`, '#ffffff88', 4),
  ];
}

function drawCar(random: Random) {
  return applyTransform('translate(410 850) rotate(13) skewX(-10)', [
    drawEllipse(-10, 122, 350, 18, '#0a1428aa'),
    scatterItems(random, [-520, -70, 200, 190], 26, (x, y) =>
      drawPath(`M${x} ${y}l260-3v6Z`, '#f7ebcfaa'),
    ),
    drawPath('M-126-40Q-130-96-92-98T-50-40Z', CREAM),
    drawCircle(-82, -114, 23, '#e8b184'),
    drawPath('M-108-102C-120-152-58-152-57-122H-84L-90-98Z', '#fff'),
    drawStroke('M-100-119H-60', NAVY, 8),
    drawPath('M-104-98Q-170-136-240-112Q-170-112-108-84Z', '#fff'),
    drawPath(
      'M-340 10Q-250-84-140-84L-124-44H-52L-30-74 250-54Q312-40 312 30L296 72H-200Q-290 60-340 10Z',
      'url(#paint)',
    ),
    drawStroke('M-26-76l-10-32M286-36Q308 10 292 62', CREAM, 6),
    mapRange(9, index => drawStroke(`M${70 + index * 13}-38v30`, '#6e1210', 4)),
    drawStroke('M150 44H-280', '#d9dde0', 10),
    drawCircle(4, -8, 38, CREAM),
    drawTitle('7', 13, 60, { x: 4 }),
    drawWheel(-185, 46),
    drawWheel(215, 46),
  ]);
}

function drawVilla(random: Random, x: number, y: number) {
  const width = random.getNumber(30, 50);
  return [
    drawRect([x, y, width, 44], random.pickItem([CREAM, '#f3c98b', '#eeb09a'])),
    drawPath(`M${x - 4} ${y}l10-12h${width - 12}l10 12Z`, '#c4552f'),
    mapRange(3, index =>
      drawRect([x + 5 + (index * width) / 3.4, y + 9, 5, 11], NAVY),
    ),
  ];
}

function drawArtwork(random: Random) {
  return [
    defineGradient('sky', [CREAM, '#fbdc9c', '#f6b072']),
    defineGradient('sea', ['#2fa0bd', '#145a96']),
    defineGradient('paint', ['#ff7a52', RED, '#7d1210']),
    drawRect([0, 0, 800, 480], 'url(#sky)'),
    drawCircle(190, 465, 100, '#fff6dc'),
    drawRect([0, 470, 800, 420], 'url(#sea)'),
    scatterItems(random, [0, 480, 420, 220], 60, (x, y) =>
      drawStroke(`M${x} ${y}h${random.getNumber(8, 40)}`, '#bfe8e6', 2),
    ),
    [90, 200, 290].map(x =>
      applyTransform(
        `translate(${x} ${random.getNumber(520, 590)})`,
        drawPath('M0 0V-66L32 0ZM-4 0V-48L-24 0ZM-26 4H34L24 13H-18Z', '#fff'),
      ),
    ),
    drawPath('M330 472L470 380 540 396 660 300 800 330V600Z', '#a688a0'),
    drawPath('M340 760Q400 540 560 460T800 370V900Z', '#3d7458'),
    mapRange(8, row =>
      scatterItems(
        random,
        [650 - row * 36, 440 + row * 42, 130 + row * 36, 14],
        3 + row,
        (x, y) => drawVilla(random, x, y),
      ),
    ),
    drawPath('M0 650Q400 700 800 830V1200H0Z', '#55607a'),
    drawStroke('M0 650Q400 700 800 830', CREAM, 20),
    drawPath('M0 650Q400 700 800 830', {
      ...createOutline(RED, 20),
      'stroke-dasharray': 40,
    }),
    drawPath('M0 950L800 1090V1200H0Z', NAVY),
    drawCar(random),
    drawTitle('GRAND PRIX', 155, 116, { width: 690 }),
    drawTitle('DE VALMORNE', 255, 92, { width: 690 }),
    drawDate('17 MAI 1936', 1108, 58, { x: 56, align: 'left' }),
    drawDate('AUTOMOBILE CLUB DE VALMORNE • LUCIEN FERRAUD', 1152, 21, {
      width: 688,
      tracking: 2,
    }),
    drawMargin(CREAM),
  ];
}

/** 1930s motor racing: a red car on a coast road. */
export const grandPrixDeValmorne: SamplePoster = {
  slug: 'grand-prix-de-valmorne',
  title: 'Grand Prix de Valmorne',
  kind: 'sports',
  year: 1936,
  credits: ['Lucien Ferraud', 'Automobile Club de Valmorne'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1936,
      edition: null,
      size: '24x36',
      rarity: 'very_rare',
      howToTell: 'Lithograph on thin paper, usually backed with linen.',
      market: { priceDollars: 6100, compCount: 8, annualDrift: 0.13 },
    },
    {
      year: 1985,
      edition: 'Reproduction',
      size: '20x30',
      rarity: 'common',
      howToTell: 'Smaller, on heavy coated paper.',
      market: { priceDollars: 42, compCount: 14, annualDrift: 0.02 },
    },
  ],
  drawArtwork,
};
