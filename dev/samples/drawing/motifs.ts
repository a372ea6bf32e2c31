import type { Random } from '../random';
import {
  createOutline,
  drawCircle,
  drawPolygon,
  drawRect,
  getPolarPoint,
  mapRange,
  SHEET,
  SHEET_HEIGHT,
  SHEET_WIDTH,
  type Box,
  type Coordinates,
  type Markup,
} from './shapes';

/** Draws the unprinted paper around the artwork. */
export function drawMargin(color: string, width = 22) {
  return drawRect(SHEET, createOutline(color, width * 2));
}

export function drawRays(center: Coordinates, count: number, color: string) {
  const step = 360 / count;
  return mapRange(count, index =>
    drawPolygon(
      [
        center,
        getPolarPoint(center, 1500, index * step),
        getPolarPoint(center, 1500, (index + 0.5) * step),
      ],
      color,
    ),
  );
}

/** Calls `drawItem` at `count` random positions inside the box. */
export function scatterItems(
  random: Random,
  [x, y, width, height]: Box,
  count: number,
  drawItem: (x: number, y: number) => Markup,
) {
  return mapRange(count, () =>
    drawItem(random.getNumber(x, x + width), random.getNumber(y, y + height)),
  );
}

/** Draws small dots: stars, spray or gaps in the ink. */
export function drawSpeckles(
  random: Random,
  box: Box,
  count: number,
  color: string,
) {
  return scatterItems(random, box, count, (x, y) =>
    drawCircle(x, y, random.getNumber(0.7, 1.5) ** 2, color),
  );
}

/** Fills the sheet below a jagged line that varies around `y`. */
export function drawRidge(
  random: Random,
  y: number,
  roughness: number,
  color: string,
) {
  let offset = 0;
  const points = mapRange(41, (index): Coordinates => {
    offset = offset * 0.88 + random.getNumber(-roughness, roughness);
    return [(index * SHEET_WIDTH) / 40, y + offset];
  });
  return drawPolygon(
    [...points, [SHEET_WIDTH, SHEET_HEIGHT], [0, SHEET_HEIGHT]],
    color,
  );
}

/** Draws a rectangle with torn top and bottom edges. */
export function drawTornPaper(
  random: Random,
  [x, y, width, height]: Box,
  color: string,
) {
  const createEdge = (edgeY: number) =>
    mapRange(25, (index): Coordinates => [
      x + (index * width) / 24,
      edgeY + random.getNumber(-4, 4),
    ]);
  return drawPolygon(
    [...createEdge(y), ...createEdge(y + height).reverse()],
    color,
  );
}

export function drawPine(
  random: Random,
  [x, y]: Coordinates,
  height: number,
  color: string,
) {
  const createSide = (direction: number) =>
    mapRange(10, (tier): Coordinates[] => {
      const spread =
        direction * height * (tier + 1) * random.getNumber(0.016, 0.026);
      const tierY = y - height * (0.9 - tier * 0.09);
      return [
        [x + spread, tierY],
        [x + spread * 0.35, tierY - height * 0.015],
      ];
    }).flat();
  return [
    drawPolygon(
      [[x, y - height], ...createSide(1), ...createSide(-1).reverse()],
      color,
    ),
    drawRect(
      [x - height * 0.015, y - height * 0.2, height * 0.03, height * 0.25],
      color,
    ),
  ];
}

/** Draws a row of buildings with lit windows across the bottom of the box. */
export function drawSkyline(
  random: Random,
  [left, top, width, height]: Box,
  wallColor: string,
  windowColor: string,
) {
  const buildings: Markup[] = [];
  for (let x = left; x < left + width;) {
    const columnCount = random.pickItem([3, 4, 5, 6]);
    const buildingWidth = columnCount * 11 + 8;
    const buildingHeight = height * random.getNumber(0.35, 1);
    const roofY = top + height - buildingHeight;
    buildings.push(
      drawRect([x, roofY, buildingWidth + 1, buildingHeight], wallColor),
      drawRect([x + 10, roofY - 14, buildingWidth - 20, 15], wallColor),
      drawRect(
        [x + buildingWidth / 2 - 2, roofY, 4, -random.getNumber(0, 50)],
        wallColor,
      ),
      mapRange(Math.floor(buildingHeight / 18) - 1, row =>
        mapRange(columnCount, column =>
          random.getNumber(0, 1) < 0.33
            ? drawRect(
                [x + 7 + column * 11, roofY + 10 + row * 18, 5, 9],
                windowColor,
              )
            : [],
        ),
      ),
    );
    x += buildingWidth;
  }
  return buildings;
}

export function drawStar(
  center: Coordinates,
  radius: number,
  color: string,
  pointCount = 5,
  innerRatio = 0.4,
) {
  const points = mapRange(pointCount * 2, index =>
    getPolarPoint(
      center,
      index % 2 === 0 ? radius : radius * innerRatio,
      (index * 180) / pointCount - 90,
    ),
  );
  return drawPolygon(points, color);
}
