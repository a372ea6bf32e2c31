import type { Point } from '../../types';
import type { GrayImage } from '../grayImage';
import { DESCRIPTOR_BITS, packSigns, writeCoefficients } from './descriptor';
import { findExtrema, type Extremum } from './extrema';
import { computeGradientHistogram } from './gradientHistogram';
import { findOrientations } from './orientation';
import { buildScaleSpace } from './scaleSpace';

/** Position and scale are in pixels, and the angle is in radians. */
export interface Keypoint extends Point {
  scale: number;
  angle: number;
}

/** Most prominent first. */
export interface Features {
  keypoints: Keypoint[];
  /** DESCRIPTOR_WORDS words per keypoint. */
  descriptors: Int32Array;
}

export interface ExtractedFeatures extends Features {
  /** The value behind each descriptor bit. Near zero, the bit is unreliable. */
  coefficients: Float32Array;
}

const SELECTION_GRID_SIDE = 8;
/** Favors large blobs, which survive blur and distance. */
const SIZE_EXPONENT = 0.75;

/**
 * Ranks by contrast and size, discounted by the number of stronger extrema in
 * the same grid cell, so that a logo or small print cannot take every feature.
 */
function rankExtrema(extrema: Extremum[], image: GrayImage): Extremum[] {
  const cellCounts = new Uint32Array(SELECTION_GRID_SIDE ** 2);
  const ranking = extrema
    .map(extremum => ({
      extremum,
      score:
        extremum.contrast *
        (extremum.sigma * extremum.pixelSize) ** SIZE_EXPONENT,
    }))
    .sort((first, second) => second.score - first.score);
  for (const entry of ranking) {
    const { x, y, pixelSize } = entry.extremum;
    const column = Math.floor(
      (x * pixelSize * SELECTION_GRID_SIDE) / image.width,
    );
    const row = Math.floor(
      (y * pixelSize * SELECTION_GRID_SIDE) / image.height,
    );
    entry.score /= Math.sqrt(++cellCounts[row * SELECTION_GRID_SIDE + column]!);
  }
  return ranking
    .sort((first, second) => second.score - first.score)
    .map(({ extremum }) => extremum);
}

export function extractFeatures(
  image: GrayImage,
  maxCount: number,
): ExtractedFeatures {
  const extrema = buildScaleSpace(image).flatMap(findExtrema);
  const keypoints: Keypoint[] = [];
  const coefficients = new Float32Array(maxCount * DESCRIPTOR_BITS);
  for (const extremum of rankExtrema(extrema, image)) {
    const remainingCount = maxCount - keypoints.length;
    if (remainingCount === 0) break;
    const { x, y, sigma, pixelSize } = extremum;
    for (const angle of findOrientations(extremum).slice(0, remainingCount)) {
      writeCoefficients(
        computeGradientHistogram(extremum, angle),
        coefficients.subarray(keypoints.length * DESCRIPTOR_BITS),
      );
      keypoints.push({
        x: x * pixelSize,
        y: y * pixelSize,
        scale: sigma * pixelSize,
        angle,
      });
    }
  }
  const written = coefficients.subarray(0, keypoints.length * DESCRIPTOR_BITS);
  return { keypoints, descriptors: packSigns(written), coefficients: written };
}
