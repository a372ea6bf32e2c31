import {
  applyTransform,
  createOutline,
  createTextDrawer,
  drawCircle,
  drawPath,
  drawRect,
  drawSpeckles,
  drawStroke,
  mapRange,
  SHEET,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const INK = '#191817';
const PAPER = '#eadfc6';
const RED = '#d3341f';
const BLUE = '#1e4c96';
const YELLOW = '#f0b51f';
const drawTitle = createTextDrawer('geometricBold', INK, {
  align: 'left',
  x: 50,
});
const drawReversed = createTextDrawer('geometricBold', PAPER, {
  align: 'left',
});

function drawConstruction(random: Random) {
  return applyTransform('rotate(-18 400 470)', [
    drawCircle(400, 450, 290, INK),
    drawPath('M400 160a290 290 0 0 1 0 580Z', RED),
    drawPath('M400 160V560H290L400 300Z', PAPER),
    drawPath('M400 250L530 560H400Z', YELLOW),
    drawCircle(255, 380, 62, PAPER),
    drawCircle(268, 380, 30, BLUE),
    drawPath('M490 370a62 62 0 0 0 124 0Z', INK),
    drawRect([470, 320, 330, 16], INK),
    drawRect([320, 610, 170, 26], PAPER),
    drawRect([-200, 742, 1100, 66], BLUE),
    drawReversed('BAU • BÜHNE • DRUCK • GERÄT', 790, 40, { x: 20 }),
    mapRange(7, index =>
      drawRect(
        [410 + index * 22, 150, 3 + index * 1.6, -random.getNumber(50, 170)],
        INK,
      ),
    ),
    drawStroke('M400-60V742M-60 560H860', INK, 3),
    drawRect([140, 90, 110, 110], YELLOW),
    drawCircle(250, 95, 44, createOutline(INK, 7)),
    mapRange(4, index =>
      drawCircle(700, 600 + index * 36, 14 - index * 2, INK),
    ),
  ]);
}

function drawArtwork(random: Random) {
  return [
    drawRect(SHEET, PAPER),
    applyTransform('translate(0 -14)', drawConstruction(random)),
    drawRect([560, 815, 190, 84], RED),
    drawReversed('1926', 881, 66, { x: 655, align: 'center', width: 158 }),
    drawTitle('WERKFORM', 1030, 122, { width: 700 }),
    drawTitle('AUSSTELLUNG', 1108, 72, { width: 700, tracking: 18 }),
    drawRect([50, 1124, 700, 8], RED),
    drawTitle('KUNSTHALLE LINDENAU • MAI BIS JULI • ILSE BRANDHOFF', 1164, 22, {
      width: 700,
    }),
    drawSpeckles(random, SHEET, 1200, '#eadfc655'),
  ];
}

/** 1920s constructivism: a face built from primary shapes. */
export const werkformAusstellung: SamplePoster = {
  slug: 'werkform-ausstellung',
  title: 'Werkform Ausstellung',
  kind: 'art',
  year: 1926,
  credits: ['Ilse Brandhoff', 'Kunsthalle Lindenau'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1926,
      edition: null,
      size: '20x30',
      rarity: 'very_rare',
      howToTell: "Lithograph on brittle buff paper, with no publisher's line.",
      market: { priceDollars: 8800, compCount: 0, annualDrift: 0.08 },
    },
    {
      year: 1988,
      edition: 'Reproduction',
      size: '24x36',
      rarity: 'common',
      howToTell: "A museum shop print with a publisher's line on the back.",
      market: { priceDollars: 45, compCount: 11, annualDrift: 0.03 },
    },
  ],
  drawArtwork,
};
