import {
  applyClip,
  applyTransform,
  createTextDrawer,
  defineGradient,
  drawBillingBlock,
  drawCircle,
  drawPath,
  drawRect,
  drawSpeckles,
  drawStar,
  drawStroke,
  mapRange,
  scatterItems,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const NAVY = '#1c3470';
const CREAM = '#fff7e4';
const WHALE =
  'M70 470C60 330 260 300 400 370C500 420 590 450 640 350C600 330 575 290 580 245Q640 265 668 305Q705 268 765 272C755 325 725 352 690 362C670 560 480 660 290 630C160 610 76 560 70 470Z';
const drawTitle = createTextDrawer('script', NAVY);
const drawCredit = createTextDrawer('roman', CREAM, { tracking: 4 });

function drawCloudBank(random: Random, y: number, color: string) {
  return [
    mapRange(13, index =>
      drawCircle(
        index * 68,
        y - (index - 6) ** 2 * 2.4 + random.getNumber(0, 24),
        random.getNumber(46, 78),
        color,
      ),
    ),
    drawPath(`M0 ${y - 80}Q400 ${y + 90} 800 ${y - 80}V1200H0Z`, color),
  ];
}

function drawWhale(random: Random) {
  return [
    applyClip('whale', WHALE, [
      drawPath(WHALE, 'url(#whale-skin)'),
      scatterItems(random, [80, 260, 680, 300], 130, (x, y) =>
        drawStar([x, y], random.getNumber(2, 8), '#ffe9a8', 4),
      ),
      drawPath('M60 480Q180 530 270 505Q480 600 690 430V700H60Z', '#d8ecf2'),
      mapRange(6, index =>
        drawStroke(
          `M60 ${492 + index * 14}Q330 ${600 + index * 30} 680 ${470 + index * 18}`,
          '#8db8d6',
          3,
        ),
      ),
    ]),
    drawPath('M320 540Q340 690 490 730Q470 620 410 550Z', NAVY),
    drawCircle(262, 468, 14, CREAM),
    drawCircle(259, 468, 9, '#0d1838'),
  ];
}

function drawGirl() {
  return applyTransform('translate(250 336)', [
    drawStroke('M-8 0V-30M10 0L8-30M-6-72L-36-92M-36-70V-150', '#2a1c30', 5),
    drawPath('M-8-84H10L36-26H-24Z', '#ffc933'),
    drawCircle(0, -98, 16, '#f7cfa8'),
    drawPath('M-17-102Q-4-128 18-110Q34-98 52-104Q32-78 6-94V-104Z', '#2a1c30'),
    drawStroke('M-8-80Q30-70 50-80T92-76', '#ee4d45', 7),
    drawPath(
      'M-92-144Q-40-214 20-150Q0-160-16-146Q-36-160-54-144Q-72-158-92-144',
      '#ee4d45',
    ),
  ]);
}

function drawArtwork(random: Random) {
  return [
    defineGradient('sky', ['#2f63b8', '#6fb9e0', '#ffd6c2', '#ffb08f']),
    defineGradient('whale-skin', [NAVY, '#3562b5']),
    drawRect([0, 0, 800, 900], 'url(#sky)'),
    drawSpeckles(random, [0, 85, 800, 240], 130, CREAM),
    drawPath('M560 120a56 56 0 1 0 66 70a50 50 0 0 1-66-70', '#ffe9a8'),
    drawCloudBank(random, 760, '#f7a9a8'),
    drawCloudBank(random, 830, '#fdd3c0'),
    drawWhale(random),
    drawGirl(),
    scatterItems(random, [60, 660, 660, 110], 12, (x, y) =>
      drawStroke(`M${x} ${y}q9-9 16 2q7-11 17-6`, '#fff', 3),
    ),
    drawCloudBank(random, 890, CREAM),
    drawCredit('SOME FRIENDS ARE BIGGER THAN THE WEATHER', 68, 21),
    drawTitle('Juniper', 985, 160),
    drawTitle('and the Sky Whale', 1085, 80),
    drawBillingBlock(1142, '#a8504c', [
      'Studio Larkspindle presents a film by Mei Tolliver',
      'with the voices of Posy Adeyemi-Clark and Barnaby Roake',
    ]),
  ];
}

/** 1990s animation: a whale above the clouds. */
export const juniperAndTheSkyWhale: SamplePoster = {
  slug: 'juniper-and-the-sky-whale',
  title: 'Juniper and the Sky Whale',
  kind: 'movie',
  year: 1997,
  credits: ['Mei Tolliver', 'Studio Larkspindle'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1997,
      edition: null,
      size: 'One sheet 27x40',
      rarity: 'common',
      howToTell: 'Double-sided, with a paler mirror image on the back.',
      market: { priceDollars: 120, compCount: 24, annualDrift: 0.2 },
    },
  ],
  drawArtwork,
};
