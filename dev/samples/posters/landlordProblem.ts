import {
  applyClip,
  applyTransform,
  createOutline,
  createTextDrawer,
  drawCircle,
  drawPath,
  drawRect,
  drawSpeckles,
  drawStroke,
  drawTornPaper,
  mapRange,
  scatterItems,
  SHEET,
} from '../drawing';
import { getCyclicItem, type Random } from '../random';
import type { SamplePoster } from '../types';

const INK = '#131113';
const PINK = '#ff4f9b';
const PAPER = '#f4f0e6';
const YELLOW = '#f7ec2f';
const SKULL =
  'M215 620C170 380 630 380 585 620Q590 690 520 715L505 830Q400 900 295 830L280 715Q210 690 215 620Z';
const drawTyped = createTextDrawer('typewriter', INK);
const drawHeadline = createTextDrawer('gothic', PAPER, { tracking: 6 });

function drawSkull(random: Random) {
  return [
    mapRange(9, index =>
      applyTransform(
        `rotate(${index * 15 - 60} 400 610)`,
        drawPath(
          `M372 470L400 ${random.getNumber(310, 360)} 428 470Z`,
          createOutline(INK, 6, YELLOW),
        ),
      ),
    ),
    drawStroke(SKULL, INK, 22),
    applyClip('skull', SKULL, [
      drawPath(SKULL, PAPER),
      mapRange(38, row =>
        mapRange(14, column =>
          drawCircle(
            440 + column * 12 + (row % 2) * 6,
            425 + row * 12,
            column * random.getNumber(0.3, 0.5),
            INK,
          ),
        ),
      ),
    ]),
    drawPath(
      'M255 590L300 555 375 590 362 660 285 672ZM545 590L500 555 425 590 438 660 515 672ZM400 660L432 730 400 718 368 730Z',
      INK,
    ),
    drawStroke(
      'M295 592l44 46m0-46l-44 46M462 592l44 46m0-46l-44 46',
      PINK,
      10,
    ),
    drawStroke('M296 775Q400 815 504 775M350 445l18 40-22 22 14 30', INK, 7),
    mapRange(7, index =>
      drawStroke(
        `M${322 + index * 26} ${random.getNumber(752, 768)}l${random.getNumber(-4, 4)} 60`,
        INK,
        6,
      ),
    ),
  ];
}

function drawRansomWord(random: Random, word: string) {
  return [...word].map((letter, index) => {
    const isInverted = index % 3 === 1;
    const drawLetter = createTextDrawer(
      getCyclicItem(['slab', 'grotesque', 'didone'] as const, index),
      isInverted ? PAPER : INK,
    );
    return applyTransform(
      `translate(${100 + index * 100} 275) rotate(${random.getNumber(-7, 7)})`,
      [
        drawRect(
          [-49, -64, 98, 124],
          isInverted ? INK : random.pickItem([PAPER, YELLOW]),
        ),
        drawLetter(letter, 35, 96, { x: 0 }),
      ],
    );
  });
}

function drawArtwork(random: Random) {
  return [
    drawRect(SHEET, PINK),
    scatterItems(random, SHEET, 90, (x, y) =>
      drawStroke(
        `M${x} ${y}v${random.getNumber(20, 240)}`,
        '#13111344',
        random.getNumber(0.5, 2),
      ),
    ),
    drawStroke('M110 520L690 880M690 520L110 880', INK, 46),
    applyTransform('translate(0 30) rotate(-7 400 640)', drawSkull(random)),
    applyTransform('rotate(-3 400 120)', [
      drawTornPaper(random, [36, 46, 728, 146], INK),
      drawHeadline('THE LANDLORD', 170, 116, { width: 670 }),
    ]),
    drawRansomWord(random, 'PROBLEM'),
    applyTransform('rotate(2 400 960)', [
      drawTornPaper(random, [90, 925, 620, 64], YELLOW),
      drawTyped('plus STAPLED SHUT', 973, 54),
    ]),
    applyTransform('rotate(-2 400 1050)', [
      drawTornPaper(random, [130, 1000, 540, 104], INK),
      drawHeadline('CLUB GASKET', 1087, 80),
    ]),
    drawTornPaper(random, [50, 1118, 700, 52], PAPER),
    drawTyped('fri. nov 3 1978 / $3 / rent is due', 1154, 32),
    drawSpeckles(random, SHEET, 1000, INK),
    drawSpeckles(random, SHEET, 500, PAPER),
  ];
}

/** 1970s punk flyer: a photocopied skull and torn strips. */
export const landlordProblem: SamplePoster = {
  slug: 'the-landlord-problem',
  title: 'The Landlord Problem',
  kind: 'music',
  year: 1978,
  credits: ['Stapled Shut', 'Club Gasket'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1978,
      edition: null,
      size: '11x17',
      rarity: 'rare',
      howToTell: 'A toner photocopy on pink stock, usually with staple holes.',
      market: { priceDollars: 260, compCount: 1, annualDrift: 0.15 },
    },
  ],
  drawArtwork,
};
