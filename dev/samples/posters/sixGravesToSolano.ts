import {
  applyClip,
  applyTransform,
  createTextDrawer,
  defineGradient,
  drawBillingBlock,
  drawCircle,
  drawMargin,
  drawPath,
  drawRect,
  drawRidge,
  drawSpeckles,
  drawStroke,
  mapRange,
  scatterItems,
  SHEET,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const INK = '#24120c';
const PAPER = '#f1dfb6';
const RED = '#b92a17';
const drawTitle = createTextDrawer('slab', PAPER);
const drawCast = createTextDrawer('slab', '#eda630');
const drawTagline = createTextDrawer('circus', INK);

function drawGunfighter(random: Random) {
  const poncho = 'M-34 92L-98 122-142 280-30 352 60 300 128 250 96 120 34 92Z';
  return applyTransform('translate(400 270)', [
    drawPath(
      'M-70 290L-92 470-100 580-136 610H-62L-50 480 0 370 48 480 62 610H138L102 580 92 460 70 270Z',
      INK,
    ),
    drawStroke('M108 230L128 310 116 356', INK, 26),
    drawPath('M74 330L102 322 110 420 92 426Z', INK),
    drawPath('M-32 40H32L28 100H-28Z', INK),
    drawPath(
      'M-112 22Q-70 40-42 28L-32-22Q0-8 32-22L42 28Q70 40 112 22Q92 62 0 60Q-92 62-112 22',
      INK,
    ),
    applyClip('poncho', poncho, [
      drawPath(poncho, INK),
      [190, 250].map(y => [
        drawStroke(`M-150 ${y}${'l12-14 12 11'.repeat(13)}`, PAPER, 3),
        drawStroke(`M-150 ${y + 16}l312-39`, RED, 9),
      ]),
      drawSpeckles(random, [-140, 90, 280, 260], 120, '#eda63077'),
    ]),
    mapRange(14, index =>
      drawStroke(
        `M${index * 8 - 141} ${280 + index * 5}l${random.getNumber(-12, -2)} 24`,
        INK,
        3,
      ),
    ),
    drawPath('M-36 88H36L92 72 70 100 34 102 0 136Z', RED),
  ]);
}

function drawArtwork(random: Random) {
  return [
    defineGradient('sky', ['#f3c35a', '#e9852a', RED]),
    drawRect([0, 0, 800, 900], 'url(#sky)'),
    drawCircle(400, 470, 275, '#fbe9b4'),
    scatterItems(random, [-100, 220, 850, 440], 34, (x, y) =>
      drawPath(
        `M${x} ${y}q90-14 ${random.getNumber(120, 260)} 0Z`,
        '#c9461c66',
      ),
    ),
    drawPath(
      'M0 760V560L40 552 110 558 122 640 150 650 156 590 176 592 186 680 280 750 540 752 610 690 622 570 660 560 740 566 752 650 800 690V900H0Z',
      '#7d2013',
    ),
    drawRidge(random, 765, 4, '#dd7a28'),
    drawSpeckles(random, SHEET, 1400, '#24120c44'),
    [70, 150, 225, 590, 660, 735].map(x =>
      applyTransform(
        `translate(${x} 885) rotate(${random.getNumber(-12, 12)}) scale(${random.getNumber(0.7, 1.1)})`,
        drawPath('M-6 10V-76H-30V-88H-6V-116H6V-88H30V-76H6V10Z', INK),
      ),
    ),
    drawGunfighter(random),
    drawRidge(random, 872, 4, INK),
    drawTagline('He dug five for them.', 98, 50),
    drawTagline('The last was a spare.', 156, 50),
    drawTitle('SIX GRAVES TO', 958, 72, { width: 690 }),
    drawTitle('SOLANO', 1080, 130, { width: 690, shadow: [RED, 6] }),
    drawSpeckles(random, [50, 900, 700, 190], 500, INK),
    drawCast('COLE BRANNOCK • PILAR MONTENAR', 1130, 28),
    drawBillingBlock(1162, PAPER, [
      'Directed by Enzo Valcari • A Tramonto Film in Vastoscope',
    ]),
    drawMargin(PAPER),
  ];
}

/** 1960s western: a gunfighter against a desert sun. */
export const sixGravesToSolano: SamplePoster = {
  slug: 'six-graves-to-solano',
  title: 'Six Graves to Solano',
  kind: 'movie',
  year: 1968,
  credits: ['Cole Brannock', 'Pilar Montenar', 'Enzo Valcari'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1968,
      edition: null,
      size: 'One sheet 27x41',
      rarity: 'uncommon',
      howToTell: "Folded, with the distributor's stamp on the back.",
      market: { priceDollars: 520, compCount: 19, annualDrift: -0.16 },
    },
    {
      year: 1975,
      edition: 'Re-release',
      size: 'One sheet 27x41',
      rarity: 'common',
      howToTell: 'Glossier paper, with no stamp on the back.',
      market: { priceDollars: 130, compCount: 8, annualDrift: -0.05 },
    },
  ],
  drawArtwork,
};
