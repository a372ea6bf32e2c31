import type { GrayImage } from '../../picture/grayImage';
import type { Defect } from '../defects';
import {
  CELL_SIZE,
  getColorDistance,
  mapChannels,
  type ColorPlanes,
} from '../planes';
import {
  findRegions,
  getPoint,
  getRegionCenter,
  listOutlineCrossings,
  type OutlineCrossing,
} from '../regions';
import { getViewColor, type SheetView } from '../sheetView';
import { getMedian, getShare } from '../../statistics';
import type { Comparison } from './compareWithReference';
import { getLogRatio, measureTint, type Tint } from './tint';

/** Tint is the natural logarithm of a ratio: 0.05 is about 5%. */
const TINT_THRESHOLDS = [0.05, 0.1];
const MIN_YELLOWING_STEP = 0.05;
const MIN_DARKENING_STEP = 0.07;
/** A shadow under mixed light yellows by less than this per unit of darkening. */
const MIN_YELLOWING_SHARE = 0.25;
const MIN_BLUE_STEP = 0.12;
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
const MIN_OCCLUDED_EDGE_SHARE = 0.6;
const MIN_TRANSMITTED_CONTRAST = 0.45;
const MIN_DETAIL_CONTRAST = 8;
const MIN_DETAIL_COUNT = 12;
const MIN_GLARE_EXCESS = 25;
const MAX_GLARING_OUTLINE_SHARE = 0.3;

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
    getShare(contrasts, contrast => contrast < MAX_OCCLUSION_CONTRAST) >
    MIN_OCCLUDED_EDGE_SHARE
  );
}

/** The artwork shows through a stain, but not through a finger or a label. */
function isOpaque(
  region: Set<number>,
  [actual]: ColorPlanes,
  [expected]: ColorPlanes,
): boolean {
  const gains = [...region].flatMap(index =>
    [index + 2, index + 2 * actual.width].flatMap(other => {
      if (!region.has(other)) return [];
      const detail = expected.data[other]! - expected.data[index]!;
      return Math.abs(detail) < MIN_DETAIL_CONTRAST
        ? []
        : (actual.data[other]! - actual.data[index]!) / detail;
    }),
  );
  return (
    gains.length >= MIN_DETAIL_COUNT &&
    getMedian(gains) < MIN_TRANSMITTED_CONTRAST
  );
}

/** Clean paper looks dark and yellow beside a bluish reflection. */
function bordersGlare(region: Set<number>, excessLight: GrayImage): boolean {
  const crossings = listOutlineCrossings(
    region,
    excessLight,
    CROSSING_DISTANCE,
  );
  return (
    getShare(
      crossings,
      ({ outer }) => excessLight.data[outer]! > MIN_GLARE_EXCESS,
    ) > MAX_GLARING_OUTLINE_SHARE
  );
}

/** Compact areas that are both darker and yellower than the reference. */
export function findStains(
  view: SheetView,
  { expectedCells, referenceCells, excessLight }: Comparison,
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
        !isOcclusion(region, view) &&
        !isOpaque(region, cells, expectedCells) &&
        !bordersGlare(region, excessLight),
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
