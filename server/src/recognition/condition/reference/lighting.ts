import type { GrayImage } from '../../picture/grayImage';
import type { Size } from '../../sheet/quad';
import {
  createPlane,
  getLocalMean,
  mapChannels,
  multiplyPlanes,
  type ColorPlanes,
} from '../planes';
import { getMean } from '../../statistics';
import { fitPlane } from './robustFit';

/** In gray levels. Added to both sides of a ratio, it steadies it near black. */
export const RATIO_OFFSET = 16;
const CONTRAST_RADIUS = 6;
/** The variance below which a window takes the contrast of the whole sheet. */
const FLAT_VARIANCE = 150;

/** The constant, the planes, and the product of each pair of them. */
function listQuadraticTerms(planes: GrayImage[]): GrayImage[] {
  const products = planes.flatMap((first, index) =>
    planes.slice(index).map(second => multiplyPlanes(first, second)),
  );
  return [createPlane(planes[0]!, () => 1), ...planes, ...products];
}

function listPositionTerms(size: Size): GrayImage[] {
  return listQuadraticTerms([
    createPlane(size, index => (index % size.width) / size.width - 0.5),
    createPlane(
      size,
      index => Math.floor(index / size.width) / size.height - 0.5,
    ),
  ]);
}

/**
 * The reference as this camera would show it under this light. Each channel is
 * a quadratic function of the reference's color (white balance, tone curve,
 * saturation) times a quadratic function of position (light falloff).
 */
export function predictColors(
  reference: ColorPlanes,
  photo: ColorPlanes,
): ColorPlanes {
  const colorTerms = listQuadraticTerms(
    reference.map(plane =>
      createPlane(plane, index => plane.data[index]! / 255 - 0.5),
    ),
  );
  const positionTerms = listPositionTerms(photo[0]);
  return mapChannels(channel => {
    const actual = photo[channel];
    const evenlyLit = fitPlane(colorTerms, actual).data;
    const gain = fitPlane(
      positionTerms,
      createPlane(
        actual,
        index =>
          (actual.data[index]! + RATIO_OFFSET) /
          (Math.max(0, evenlyLit[index]!) + RATIO_OFFSET),
      ),
    ).data;
    const color = fitPlane(
      colorTerms,
      createPlane(
        actual,
        index => actual.data[index]! / Math.max(0.2, gain[index]!),
      ),
    ).data;
    return createPlane(actual, index =>
      Math.max(0, color[index]! * gain[index]!),
    );
  });
}

function getLocalCovariance(first: GrayImage, second: GrayImage): GrayImage {
  const firstMean = getLocalMean(first, CONTRAST_RADIUS).data;
  const secondMean = getLocalMean(second, CONTRAST_RADIUS).data;
  const productMean = getLocalMean(
    multiplyPlanes(first, second),
    CONTRAST_RADIUS,
  ).data;
  return createPlane(
    first,
    index => productMean[index]! - firstMean[index]! * secondMean[index]!,
  );
}

/** For each cell, the photo's contrast as a multiple of the reference's. */
export function measureContrastGain(
  reference: GrayImage,
  photo: GrayImage,
): GrayImage {
  const covariance = getLocalCovariance(reference, photo);
  const variance = getLocalCovariance(reference, reference);
  const overallGain = getMean(covariance.data) / (getMean(variance.data) + 1);
  return createPlane(photo, index =>
    Math.max(
      0,
      (covariance.data[index]! + overallGain * FLAT_VARIANCE) /
        (variance.data[index]! + FLAT_VARIANCE),
    ),
  );
}
