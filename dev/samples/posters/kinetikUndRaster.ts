import {
  createOutline,
  createTextDrawer,
  drawPath,
  drawRect,
  getPolarPoint,
  mapRange,
  SHEET,
  type Coordinates,
} from '../drawing';
import { getCyclicItem, type Random } from '../random';
import type { SamplePoster } from '../types';

const RED = '#e5271d';
const INK = '#141414';
const WHITE = '#f7f5f0';
const CENTER: Coordinates = [500, 770];
const COLUMNS = [
  ['galerie neuneck', 'konkrete kunst'],
  ['5. september bis', '18. oktober 1964'],
  ['gestaltung', 'urs hallwyler'],
];
const drawTitle = createTextDrawer('grotesque', WHITE, {
  align: 'left',
  x: 42,
  tracking: -4,
});
const drawDetail = createTextDrawer('grotesque', INK, { align: 'left' });

function drawRing(random: Random, index: number) {
  const radius = 30 + index * 16 + index ** 2 * 1.5;
  const rotation = random.getNumber(0, 360);
  return mapRange(4, quadrant => {
    const startDegrees = rotation + quadrant * 90;
    const start = getPolarPoint(CENTER, radius, startDegrees);
    const end = getPolarPoint(
      CENTER,
      radius,
      startDegrees + random.getNumber(38, 86),
    );
    return drawPath(
      `M${start}A${radius} ${radius} 0 0 1 ${end}`,
      createOutline(getCyclicItem([WHITE, INK], quadrant), 11 + index * 2.8),
    );
  });
}

function drawArtwork(random: Random) {
  return [
    drawRect(SHEET, RED),
    mapRange(12, index => drawRing(random, index)),
    drawTitle('kinetik', 140, 136),
    drawTitle('und raster', 258, 136),
    COLUMNS.map((lines, column) =>
      lines.map((line, row) =>
        drawDetail(line, 312 + row * 28, 24, { x: 48 + column * 240 }),
      ),
    ),
  ];
}

/** 1960s Swiss grid: concentric arcs and flush-left type. */
export const kinetikUndRaster: SamplePoster = {
  slug: 'kinetik-und-raster',
  title: 'Kinetik und Raster',
  kind: 'art',
  year: 1964,
  credits: ['Urs Hallwyler', 'Galerie Neuneck'],
  catalogEntry: 'with_image',
  printings: [
    {
      year: 1964,
      edition: null,
      size: '24x36',
      rarity: 'uncommon',
      howToTell: 'Linocut and letterpress on thin poster paper.',
      market: { priceDollars: 830, compCount: 11, annualDrift: 0.24 },
    },
  ],
  drawArtwork,
};
