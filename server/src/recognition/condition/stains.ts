import type { GrayImage } from '../picture/grayImage';
import type { Defect } from './defects';
import {
  CELL_SIZE,
  createPlane,
  getColorDistance,
  getLocalMean,
  getLuma,
  getShare,
  mapChannels,
  type ColorPlanes,
} from './planes';
import type { Comparison } from './reference/compareWithReference';
import { RATIO_OFFSET } from './reference/lighting';
import {
  findRegions,
  getPoint,
  getRegionCenter,
  listOutlineCrossings,
  type OutlineCrossing,
} from './regions';
import { getViewColor, type SheetView } from './sheetView';

/** Tint is the natural logarithm of a ratio: 0.05 is about 5%. */
const TINT_THRESHOLDS = [0.05, 0.1];
const MIN_YELLOWING_STEP = 0.05;
const MIN_DARKENING_STEP = 0.07;
/** A shadow under mixed light yellows by less than this per unit of darkening. */
const MIN_YELLOWING_SHARE = 0.25;
const MIN_BLUE_STEP = 0.12;
/** In cells. Tint that is wider than this is taken for lighting. */
const LIGHTING_RADIUS = 24;
const MIN_CELL_COUNT = 70;
const CROSSING_DISTANCE = 3;
/** Perimeter over the root of the area. A disk of cells has 4.5. */
const MAX_PERIMETER_RATIO = 7;
const MIN_STAINED_OUTLINE_SHARE = 0.6;
const MIN_STAINED_PLAIN_SHARE = 0.7;
const MAX_PLAIN_CONTRAST = 30;
/** A region centered nearer to the outline is a strip of background. */
const MIN_CENTER_INSET = 0.06;
const OCCLUSION_DISTANCE = 5;
const MAX_OCCLUSION_CONTRAST = 16;

interface Tint {
  /** The loss of blue beyond what a shadow of the same depth would take. */
  yellowing: Float32Array;
  darkening: Float32Array;
}

function getLogRatio(first: number, second: number): number {
  return Math.log((first + RATIO_OFFSET) / (second + RATIO_OFFSET));
}

/** Clamping to `limit` keeps a strong stain out of its own background. */
function removeLighting(plane: GrayImage, limit: number): Float32Array {
  const clamped = createPlane(plane, index =>
    Math.max(-limit, Math.min(limit, plane.data[index]!)),
  );
  const background = getLocalMean(clamped, LIGHTING_RADIUS).data;
  return getLocalMean(plane, 1).data.map(
    (value, index) => value - background[index]!,
  );
}

function measureTint(actual: ColorPlanes, expected: ColorPlanes): Tint {
  const getWarmLevel = ([red, green]: ColorPlanes, index: number) =>
    red.data[index]! + green.data[index]! / 2 + 4;
  const yellowing = createPlane(actual[2], index => {
    const shade = getWarmLevel(actual, index) / getWarmLevel(expected, index);
    return getLogRatio(
      shade * expected[2].data[index]!,
      actual[2].data[index]!,
    );
  });
  const [actualLuma, expectedLuma] = [getLuma(actual), getLuma(expected)];
  const darkening = createPlane(actualLuma, index =>
    getLogRatio(expectedLuma.data[index]!, actualLuma.data[index]!),
  );
  return {
    yellowing: removeLighting(yellowing, 0.1),
    darkening: removeLighting(darkening, 0.25),
  };
}

/**
 * An error in the predicted color ends where a printed shape ends. The outline
 * of a stain also crosses areas that are plain in the reference.
 */
function hasStainOutline(
  region: Set<number>,
  tint: Tint,
  blue: GrayImage,
  reference: ColorPlanes,
): boolean {
  const isStainEdge = ({ inner, outer }: OutlineCrossing) => {
    const yellowing = tint.yellowing[inner]! - tint.yellowing[outer]!;
    const darkening = tint.darkening[inner]! - tint.darkening[outer]!;
    return (
      darkening > MIN_DARKENING_STEP &&
      yellowing >
        Math.max(MIN_YELLOWING_STEP, MIN_YELLOWING_SHARE * darkening) &&
      getLogRatio(blue.data[outer]!, blue.data[inner]!) > MIN_BLUE_STEP
    );
  };
  const getColor = (index: number) =>
    mapChannels(channel => reference[channel].data[index]!);
  const crossings = listOutlineCrossings(region, blue, CROSSING_DISTANCE);
  const plainCrossings = crossings.filter(
    ({ inner, outer }) =>
      getColorDistance(getColor(inner), getColor(outer)) < MAX_PLAIN_CONTRAST,
  );
  return (
    listOutlineCrossings(region, blue, 1).length <
      MAX_PERIMETER_RATIO * Math.sqrt(region.size) &&
    getShare(crossings, isStainEdge) >= MIN_STAINED_OUTLINE_SHARE &&
    getShare(plainCrossings, isStainEdge) >= MIN_STAINED_PLAIN_SHARE
  );
}

/** A thumb or a clip keeps its color past the edge of the sheet. */
function isOcclusion(region: Set<number>, view: SheetView): boolean {
  const grid = view.visibility;
  const contrasts = [...region].flatMap(index => {
    const cell = getPoint(index, grid);
    const outwardX = Number(cell.x === grid.width - 1) - Number(cell.x === 0);
    const outwardY = Number(cell.y === grid.height - 1) - Number(cell.y === 0);
    if (outwardX === 0 && outwardY === 0) return [];
    const getColorAt = (distance: number) =>
      getViewColor(view, {
        x: (cell.x + 0.5) * CELL_SIZE + outwardX * distance,
        y: (cell.y + 0.5) * CELL_SIZE + outwardY * distance,
      });
    return getColorDistance(getColorAt(0), getColorAt(OCCLUSION_DISTANCE));
  });
  return (
    getShare(contrasts, contrast => contrast < MAX_OCCLUSION_CONTRAST) > 0.6
  );
}

/** Compact areas that are both darker and yellower than the reference. */
export function findStains(
  view: SheetView,
  { expectedCells, referenceCells }: Comparison,
): Defect[] {
  const { cells, visibility } = view;
  const tint = measureTint(cells, expectedCells);
  const stains = TINT_THRESHOLDS.flatMap(threshold =>
    findRegions(
      visibility,
      index =>
        visibility.data[index] === 1 &&
        Math.min(tint.yellowing[index]!, tint.darkening[index]!) > threshold,
    ),
  )
    .filter(
      region =>
        region.size >= MIN_CELL_COUNT &&
        hasStainOutline(region, tint, cells[2], referenceCells) &&
        !isOcclusion(region, view),
    )
    // A region of a higher threshold lies within one of a lower threshold.
    .filter(
      ([cell], index, regions) =>
        regions.findIndex(region => region.has(cell!)) === index,
    )
    .map((region): Defect => ({
      type: 'stain',
      position: getRegionCenter(region, visibility),
      extent:
        (2 * Math.sqrt(region.size / Math.PI)) /
        Math.max(visibility.width, visibility.height),
    }));
  return stains.filter(
    ({ position: { x, y } }) =>
      Math.min(x, y, 1 - x, 1 - y) >= MIN_CENTER_INSET,
  );
}
