import { samplePixel } from '../picture/grayImage';
import type { Point } from '../types';
import type { Defect } from './defects';
import {
  sampleCells,
  getColorDistance,
  mapChannels,
  type Color,
  type ColorPlanes,
} from './planes';
import { getMedian } from '../statistics';
import type { Comparison } from './reference/compareWithReference';
import { getViewColor, type SheetView } from './sheetView';

const CORNERS: Point[] = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];
const RAY_COUNT = 9;
/** Rays start this many pixels inside, since the outline is not exact. */
const RAY_INSET = 3;
/** As shares of the long edge. Less is a rounded corner, more is artwork. */
const MIN_DEPTH = 0.02;
const MAX_DEPTH = 0.2;
/** Color distances are the largest difference of a channel, in gray levels. */
const MIN_BACKGROUND_TOLERANCE = 12;
const MIN_EDGE_CONTRAST = 18;
/** The torn edge is compared this many pixels before and after its position. */
const EDGE_RADIUS = 5;
const MIN_UNEXPLAINED_SHARE = 0.6;
const NO_STEP: Color = [0, 0, 0];
/** Artwork may match the background along a few of the inner rays. */
const MIN_RAY_COUNT_WITH_REFERENCE = 7;

/** Takes distances from a corner toward the inside of the sheet. */
type CornerSampler = (x: number, y: number) => Color;

function toSheetPoint(
  { gray }: SheetView,
  corner: Point,
  x: number,
  y: number,
): Point {
  return {
    x: corner.x ? gray.width - 1 - x : x,
    y: corner.y ? gray.height - 1 - y : y,
  };
}

function createPhotoSampler(view: SheetView, corner: Point): CornerSampler {
  return (x, y) =>
    getViewColor(
      view,
      toSheetPoint(view, corner, Math.round(x), Math.round(y)),
    );
}

function createCellSampler(
  view: SheetView,
  corner: Point,
  cells: ColorPlanes,
): CornerSampler {
  return (x, y) => {
    const point = toSheetPoint(view, corner, x, y);
    return mapChannels(channel => sampleCells(cells[channel], point));
  };
}

/** Tells whether a color is that of the wall or table around the corner. */
function createBackgroundTest(samplePhoto: CornerSampler) {
  const samples = [-8, -4, 0, 4, 8, 12].flatMap(along =>
    [-4, -6, -8].flatMap(outside => [
      samplePhoto(along, outside),
      samplePhoto(outside, along),
    ]),
  );
  const median = mapChannels(channel =>
    getMedian(samples.map(color => color[channel])),
  );
  const spread = getMedian(
    samples.map(color => getColorDistance(color, median)),
  );
  return (color: Color) =>
    getColorDistance(color, median) <= MIN_BACKGROUND_TOLERANCE + 1.5 * spread;
}

function isUnprintedEdge(actualStep: Color, expectedStep: Color): boolean {
  const contrast = getColorDistance(actualStep, NO_STEP);
  const unexplainedContrast = getColorDistance(actualStep, expectedStep);
  return (
    Math.min(contrast, unexplainedContrast) >= MIN_EDGE_CONTRAST &&
    unexplainedContrast >= MIN_UNEXPLAINED_SHARE * contrast
  );
}

/** For each ray from the corner, the distance to a torn edge, or null. */
function measureEdgeDepths(
  view: SheetView,
  comparison: Comparison | null,
  corner: Point,
): (number | null)[] {
  const longEdge = Math.max(view.gray.width, view.gray.height);
  const samplePhoto = createPhotoSampler(view, corner);
  const sampleExpected =
    comparison && createCellSampler(view, corner, comparison.expectedCells);
  const isBackground = createBackgroundTest(samplePhoto);
  return Array.from({ length: RAY_COUNT }, (_, ray) => {
    const angle = (ray / (RAY_COUNT - 1)) * (Math.PI / 2);
    const sampleRay = (sample: CornerSampler, distance: number) =>
      sample(
        RAY_INSET + distance * Math.cos(angle),
        RAY_INSET + distance * Math.sin(angle),
      );
    let depth = 0;
    while (
      depth < MAX_DEPTH * longEdge &&
      [depth, depth + 1].some(distance =>
        isBackground(sampleRay(samplePhoto, distance)),
      )
    ) {
      depth += 1;
    }
    const getStep = (sample: CornerSampler) => {
      const before = sampleRay(sample, depth - EDGE_RADIUS);
      const after = sampleRay(sample, depth + EDGE_RADIUS);
      return mapChannels(channel => after[channel] - before[channel]);
    };
    const isTornEdge =
      depth >= MIN_DEPTH * longEdge &&
      depth < MAX_DEPTH * longEdge &&
      isUnprintedEdge(
        getStep(samplePhoto),
        sampleExpected ? getStep(sampleExpected) : NO_STEP,
      );
    return isTornEdge ? (depth + RAY_INSET) / longEdge : null;
  });
}

/** Corners where the background shows inside the sheet's outline. */
export function findMissingCorners(
  view: SheetView,
  comparison: Comparison | null,
): Defect[] {
  const { visibility } = view;
  const minRayCount = comparison ? MIN_RAY_COUNT_WITH_REFERENCE : RAY_COUNT;
  return CORNERS.flatMap((corner): Defect[] => {
    const isVisible =
      samplePixel(
        visibility,
        corner.x * visibility.width,
        corner.y * visibility.height,
      ) > 0.5;
    if (!isVisible) return [];
    const rays = measureEdgeDepths(view, comparison, corner);
    const depths = rays.filter(depth => depth !== null);
    // An outline that overhangs the sheet shows background along a whole side.
    const isClosed = rays[0] !== null && rays.at(-1) !== null;
    return isClosed && depths.length >= minRayCount
      ? [
          {
            type: 'missing_corner',
            position: corner,
            extent: getMedian(depths),
          },
        ]
      : [];
  });
}
