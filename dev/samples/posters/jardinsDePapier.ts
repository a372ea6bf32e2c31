import {
  applyTransform,
  createTextDrawer,
  drawCircle,
  drawPath,
  drawRect,
  drawStar,
  drawStroke,
  drawTornPaper,
  mapRange,
  SHEET,
  type Box,
} from '../drawing';
import { type Random } from '../random';
import type { SamplePoster } from '../types';

const PAPER = '#faf5e8';
const BLUE = '#1c47a8';
const PANELS: { box: Box; background: string; leafColor: string }[] = [
  { box: [50, 130, 400, 480], background: BLUE, leafColor: PAPER },
  { box: [450, 130, 300, 330], background: '#f8c22c', leafColor: '#1a1a1c' },
  { box: [450, 460, 300, 490], background: '#f3a6b8', leafColor: '#0f8558' },
  { box: [50, 610, 200, 340], background: '#0f8558', leafColor: '#f8c22c' },
  { box: [250, 610, 200, 340], background: '#ee5a28', leafColor: PAPER },
];
const drawTitle = createTextDrawer('script', BLUE);
const drawDetail = createTextDrawer('roman', '#1a1a1c', { tracking: 6 });

/** Draws a lobed leaf, designed at 260 by 340 units and scaled to the box. */
function drawLeaf(random: Random, [x, y, width, height]: Box, color: string) {
  const drawLobe = (offset: number, degrees: number, scale: number) =>
    applyTransform(
      `translate(0 ${-offset}) rotate(${degrees}) scale(${scale})`,
      drawPath(
        `M-9 4C0-40-30-76-14-104C${random.getNumber(-4, 8)}-126 30-112 20-78Q8-40 9 4Z`,
        color,
      ),
    );
  return applyTransform(
    `translate(${x + width / 2} ${y + height - 18}) scale(${width / 260} ${height / 340}) rotate(${random.getNumber(-7, 7)})`,
    [
      drawStroke('M4-4Q-4-100 0-210', color, 17),
      mapRange(4, tier =>
        [-1, 1].map(side =>
          drawLobe(
            40 + tier * 50,
            side * (76 - tier * 9 + random.getNumber(-7, 7)),
            random.getNumber(0.78, 1.05),
          ),
        ),
      ),
      drawLobe(200, 0, 0.9),
    ],
  );
}

function drawArtwork(random: Random) {
  return [
    drawRect(SHEET, PAPER),
    PANELS.map(({ box, background }) => [
      drawRect(box, background),
      drawTornPaper(random, box, background),
    ]),
    PANELS.map(({ box, leafColor }) => [
      drawLeaf(random, box, leafColor),
      drawStar(
        [box[0] + 36, box[1] + 42],
        random.getNumber(20, 30),
        leafColor,
        random.pickItem([6, 7, 8]),
      ),
    ]),
    drawCircle(400, 185, 30, '#ee5a28'),
    drawDetail('ODILE MARCHEVANT', 92, 56),
    drawTitle('Jardins de Papier', 1060, 94, { x: 392 }),
    drawDetail('GALERIE SAUVELLE', 1128, 32),
    drawDetail('DU 12 JUIN AU 30 AOÛT 1953', 1164, 19),
  ];
}

/** 1950s gallery poster: cut-paper leaves on color blocks. */
export const jardinsDePapier: SamplePoster = {
  slug: 'jardins-de-papier',
  title: 'Jardins de Papier',
  kind: 'art',
  year: 1953,
  credits: ['Odile Marchevant', 'Galerie Sauvelle'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1953,
      edition: null,
      size: '20x30',
      rarity: 'uncommon',
      howToTell: 'Lithograph on soft wove paper with a watermark.',
      market: { priceDollars: 1120, compCount: 16, annualDrift: 0.12 },
    },
    {
      year: 1981,
      edition: 'Second printing',
      size: '20x30',
      rarity: 'common',
      howToTell: 'Offset printed on smooth paper with no watermark.',
      market: { priceDollars: 110, compCount: 9, annualDrift: 0 },
    },
  ],
  drawArtwork,
};
