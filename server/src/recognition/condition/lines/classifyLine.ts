import type { GrayImage } from '../../picture/grayImage';
import type { Point } from '../../types';
import type { Defect } from '../defects';
import { getMean, getQuantile } from '../planes';
import { getViewColor, type SheetView } from '../sheetView';
import {
  getEdgeDistance,
  measureLineShape,
  sampleBeside,
  type LineShape,
} from './lineShape';
import type { RidgeMap } from './ridges';
import type { Line } from './traceLines';

/** Lengths and distances are in pixels of the view, angles in radians. */
const MAX_TEAR_EDGE_DISTANCE = 14;
const MIN_TEAR_ROUGHNESS = 0.6;
const MIN_TEAR_SCORE = 45;
const MIN_CREASE_SCORE = 60;
const MIN_CREASE_LENGTH = 60;
/** Nearer to an axis, a straight line is a fold, a printed rule or a frame. */
const MIN_AXIS_ANGLE = 0.05;
const FRAME_ZONE_WIDTH = 36;
const MAX_FRAME_ANGLE = 0.2;
const NEIGHBOR_DISTANCES = [-13, -10, -7, 7, 10, 13];
const MAX_NEIGHBOR_EVIDENCE = 0.07;
/** In gray levels above the expected brightness. */
const MAX_NEIGHBOR_GLARE = 35;
/** As shares of the line's contrast. */
const MAX_HALO = 0.15;
const MAX_ASYMMETRY = 0.5;
/** Stricter limits for when no reference shows which lines are printed. */
const UNREFERENCED = {
  maxSaturation: 0.28,
  minAxisAngle: 0.1,
  minCreaseLength: 100,
  minBackgroundRange: 25,
};

export interface LineContext {
  view: SheetView;
  ridgeMaps: RidgeMap[];
  /** How much brighter each pixel is than expected. Null without a reference. */
  excessLight: GrayImage | null;
}

function getMedian(
  points: Point[],
  getValue: (index: number) => number,
): number {
  return getQuantile(
    points.map((_, index) => getValue(index)),
    0.5,
  );
}

/** A reflection has a halo, and a printed outline separates two colors. */
function hasCrackProfile(gray: GrayImage, points: Point[]): boolean {
  const center = sampleBeside(gray, points, 0);
  const [left, right] = [
    sampleBeside(gray, points, -4),
    sampleBeside(gray, points, 4),
  ];
  const [farLeft, farRight] = [
    sampleBeside(gray, points, -9),
    sampleBeside(gray, points, 9),
  ];
  const getSideLevel = (index: number) => (left[index]! + right[index]!) / 2;
  const contrast = getMedian(
    points,
    index => center[index]! - getSideLevel(index),
  );
  const halo = getMedian(
    points,
    index => getSideLevel(index) - (farLeft[index]! + farRight[index]!) / 2,
  );
  const asymmetry = getMedian(points, index => left[index]! - right[index]!);
  return (
    halo / contrast < MAX_HALO && Math.abs(asymmetry / contrast) < MAX_ASYMMETRY
  );
}

/** Lines come in groups in lettering and in the reflections on a sleeve. */
function isIsolated(
  points: Point[],
  { ridgeMaps, excessLight }: LineContext,
): boolean {
  const sampleNeighbors = (plane: GrayImage) =>
    NEIGHBOR_DISTANCES.flatMap(distance =>
      sampleBeside(plane, points, distance),
    );
  const evidence = ridgeMaps
    .flatMap(sampleNeighbors)
    .map(value => Math.min(2, value));
  const glare = excessLight
    ? getQuantile(sampleNeighbors(excessLight), 0.85)
    : 0;
  return (
    getMean(evidence) < (excessLight ? MAX_NEIGHBOR_EVIDENCE : 0.05) &&
    glare < MAX_NEIGHBOR_GLARE
  );
}

function followsOutline(
  { start, end, length, axisAngle }: LineShape,
  { gray }: SheetView,
): boolean {
  const [near, far] = [
    getEdgeDistance(start, gray),
    getEdgeDistance(end, gray),
  ];
  const middle = getEdgeDistance(
    { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 },
    gray,
  );
  return (
    middle < FRAME_ZONE_WIDTH &&
    axisAngle < MAX_FRAME_ANGLE &&
    far - near < length / 2
  );
}

function getTypeByShape(
  { score }: Line,
  shape: LineShape,
  view: SheetView,
): 'tear' | 'crease' | null {
  if (score < MIN_TEAR_SCORE || followsOutline(shape, view)) return null;
  if (
    getEdgeDistance(shape.start, view.gray) <= MAX_TEAR_EDGE_DISTANCE &&
    shape.roughness >= MIN_TEAR_ROUGHNESS
  ) {
    return 'tear';
  }
  return score >= MIN_CREASE_SCORE &&
    shape.length >= MIN_CREASE_LENGTH &&
    shape.axisAngle >= MIN_AXIS_ANGLE
    ? 'crease'
    : null;
}

function isPaperColored(points: Point[], view: SheetView): boolean {
  const saturation = getMedian(points, index => {
    const color = getViewColor(view, points[index]!);
    return 1 - Math.min(...color) / Math.max(1, ...color);
  });
  return saturation < UNREFERENCED.maxSaturation;
}

/** A printed line belongs to one shape. A crease runs straight through several. */
function crossesArtwork(
  points: Point[],
  shape: LineShape,
  { gray }: SheetView,
): boolean {
  return (
    shape.length >= UNREFERENCED.minCreaseLength &&
    shape.axisAngle >= UNREFERENCED.minAxisAngle &&
    shape.roughness < MIN_TEAR_ROUGHNESS &&
    [-4, 4].every(distance => {
      const levels = sampleBeside(gray, points, distance);
      return (
        getQuantile(levels, 0.9) - getQuantile(levels, 0.1) >=
        UNREFERENCED.minBackgroundRange
      );
    })
  );
}

/** Null when `line` is more likely print, a frame or a reflection. */
export function classifyLine(line: Line, context: LineContext): Defect | null {
  const { view, excessLight } = context;
  const { points } = line;
  const shape = measureLineShape(points, view.gray);
  const type = getTypeByShape(line, shape, view);
  if (!type) return null;
  const isUnprinted =
    excessLight !== null ||
    (isPaperColored(points, view) &&
      (type === 'tear' || crossesArtwork(points, shape, view)));
  if (
    !isUnprinted ||
    !hasCrackProfile(view.gray, points) ||
    !isIsolated(points, context)
  )
    return null;
  const { width, height } = view.gray;
  const { x, y } =
    type === 'tear' ? shape.start : points[Math.floor(points.length / 2)]!;
  return {
    type,
    position: { x: x / width, y: y / height },
    extent: shape.length / Math.max(width, height),
  };
}
