import type { GrayImage } from '../../picture/grayImage';
import {
  createPlane,
  getLocalMean,
  getLuma,
  type ColorPlanes,
} from '../planes';
import { RATIO_OFFSET } from './lighting';

/** In cells. Tint that is wider than this is taken for lighting. */
const LIGHTING_RADIUS = 24;
const MAX_LIGHTING_YELLOWING = 0.1;
const MAX_LIGHTING_DARKENING = 0.25;
const BLACK_LEVEL = 4;

export interface Tint {
  /** The loss of blue beyond what a shadow of the same depth would take. */
  yellowing: Float32Array;
  darkening: Float32Array;
}

export function getLogRatio(first: number, second: number): number {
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

export function measureTint(actual: ColorPlanes, expected: ColorPlanes): Tint {
  const getWarmLevel = ([red, green]: ColorPlanes, index: number) =>
    red.data[index]! + green.data[index]! / 2 + BLACK_LEVEL;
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
    yellowing: removeLighting(yellowing, MAX_LIGHTING_YELLOWING),
    darkening: removeLighting(darkening, MAX_LIGHTING_DARKENING),
  };
}
