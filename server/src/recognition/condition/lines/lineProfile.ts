import { samplePixel, type GrayImage } from '../../picture/grayImage';
import { getDistance } from '../../sheet/quad';
import type { Point } from '../../types';
import { sampleCells } from '../planes';
import { getMean, getMedian, getQuantile, getShare } from '../../statistics';
import type { Comparison } from '../reference/compareWithReference';
import { getViewColor, type SheetView } from '../sheetView';
import { getEdgeDistance } from './lineShape';
import type { RidgeMap } from './ridges';
import { MAX_EVIDENCE } from './traceLines';

// In pixels from the middle of the line.
const NEAR_DISTANCE = 4;
const FAR_DISTANCE = 9;
const NEIGHBOR_DISTANCES = [-13, -10, -7, 7, 10, 13];
/** In gray levels. */
const MIN_PRINTED_CONTRAST = 3;
/** As a share of the line's gray level. */
const MIN_MARGIN_BRIGHTNESS = 0.85;

export interface LineContext {
  view: SheetView;
  comparison: Comparison | null;
  ridgeMaps: RidgeMap[];
}

/** The first three are shares of the line's contrast. */
export interface LineProfile {
  /** How much brightness spills beside the line, as it does from a reflection. */
  halo: number;
  /** How much its two sides differ, as they do along a printed outline. */
  nearMismatch: number;
  farMismatch: number;
  /** The range of gray levels of the artwork that the line passes through. */
  backgroundRange: number;
  saturation: number;
  /** The mean ridge evidence nearby. Lettering and wrinkled sleeves raise it. */
  neighborEvidence: number;
  /** How many gray levels brighter than expected the surroundings are. */
  neighborGlare: number;
  /** The share of its length along which the reference has a line, however faint. */
  printedShare: number;
  startsAtMargin: boolean;
}

function shiftSideways(points: Point[], distance: number): Point[] {
  const [first, last] = [points[0]!, points.at(-1)!];
  const scale = distance / getDistance(first, last);
  return points.map(({ x, y }) => ({
    x: x + (first.y - last.y) * scale,
    y: y + (last.x - first.x) * scale,
  }));
}

function samplePoints(plane: GrayImage, points: Point[]): number[] {
  return points.map(({ x, y }) => samplePixel(plane, x, y));
}

/** For each point, the levels at `distance` to both sides and the height above them. */
function listCrossSections(
  plane: GrayImage,
  points: Point[],
  distance: number,
) {
  const lefts = samplePoints(plane, shiftSideways(points, -distance));
  const rights = samplePoints(plane, shiftSideways(points, distance));
  return samplePoints(plane, points).map((center, index) => {
    const [left, right] = [lefts[index]!, rights[index]!];
    return { left, right, height: center - (left + right) / 2 };
  });
}

function getRange(values: number[]): number {
  return getQuantile(values, 0.9) - getQuantile(values, 0.1);
}

function getSaturation(view: SheetView, point: Point): number {
  const color = getViewColor(view, point);
  return 1 - Math.min(...color) / Math.max(1, ...color);
}

/** True when blank margin, where a white tear cannot show, joins `start` to the edge. */
function startsAtBlankMargin(start: Point, gray: GrayImage): boolean {
  const { width, height } = gray;
  const inset = getEdgeDistance(start, gray) / 2;
  const isNearSide =
    Math.min(start.x, width - start.x) < Math.min(start.y, height - start.y);
  const moveToMargin = (position: number, length: number) =>
    position < length / 2 ? inset : length - 1 - inset;
  const marginLevel = isNearSide
    ? samplePixel(gray, moveToMargin(start.x, width), start.y)
    : samplePixel(gray, start.x, moveToMargin(start.y, height));
  return (
    marginLevel >= MIN_MARGIN_BRIGHTNESS * samplePixel(gray, start.x, start.y)
  );
}

export function measureLineProfile(
  points: Point[],
  start: Point,
  { view, comparison, ridgeMaps }: LineContext,
): LineProfile {
  const near = listCrossSections(view.gray, points, NEAR_DISTANCE);
  const far = listCrossSections(view.gray, points, FAR_DISTANCE);
  const printed = comparison
    ? listCrossSections(comparison.expectedDetail, points, NEAR_DISTANCE)
    : [];
  const contrast = getMedian(near.map(({ height }) => height));
  const neighbors = NEIGHBOR_DISTANCES.flatMap(distance =>
    shiftSideways(points, distance),
  );
  return {
    startsAtMargin: startsAtBlankMargin(start, view.gray),
    halo:
      getMedian(far.map(({ height }, index) => height - near[index]!.height)) /
      contrast,
    nearMismatch: getMedian(
      near.map(({ left, right }) => Math.abs((left - right) / contrast)),
    ),
    farMismatch: Math.abs(
      getMedian(far.map(({ left, right }) => left - right)) / contrast,
    ),
    backgroundRange: Math.min(
      getRange(near.map(({ left }) => left)),
      getRange(near.map(({ right }) => right)),
    ),
    saturation: getMedian(points.map(point => getSaturation(view, point))),
    neighborEvidence: getMean(
      ridgeMaps.map(ridges =>
        getMean(
          samplePoints(ridges, neighbors).map(value =>
            Math.min(MAX_EVIDENCE, value),
          ),
        ),
      ),
    ),
    neighborGlare: comparison
      ? getQuantile(
          neighbors.map(point => sampleCells(comparison.excessLight, point)),
          0.85,
        )
      : 0,
    printedShare: getShare(
      printed,
      ({ height }) => height * Math.sign(contrast) > MIN_PRINTED_CONTRAST,
    ),
  };
}
