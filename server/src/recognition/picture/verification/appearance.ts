import { decodeImage } from '../../image';
import type { Projection } from '../../sheet/quad';
import { blurImage } from '../features/blur';
import { convertToGray, samplePixel, type GrayImage } from '../grayImage';
import type { Reference } from '../reference';
import { projectPoint } from './homography';

const COMPARISON_EDGE = 128;
const COMPARISON_SIGMA = 1.2;
export const GRID_SIDE = 6;
/** The mean squared gradient below which a cell is a flat area. */
const MIN_TEXTURE = 12;
const MIN_CORRELATION = 0.5;

export interface Appearance {
  /** The share of the reference that lies inside the photo. */
  visibleShare: number;
  /** Grid cells that are inside the photo and are not flat. */
  comparedCellCount: number;
  agreeingCellCount: number;
}

/** The photo in the reference's frame, with NaN for pixels outside the photo. */
function warpPhoto(
  photo: GrayImage,
  homography: Projection,
  reference: Reference,
  { width, height }: GrayImage,
): GrayImage {
  const data = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const { x, y } = projectPoint(homography, {
        x: ((column + 0.5) * reference.width) / width - 0.5,
        y: ((row + 0.5) * reference.height) / height - 0.5,
      });
      const isInside = x > -1 && y > -1 && x < photo.width && y < photo.height;
      data[row * width + column] = isInside ? samplePixel(photo, x, y) : NaN;
    }
  }
  return { data, width, height };
}

/** Sums of gradient products over the visible pixels of each grid cell. */
function sumGradientProducts(expected: GrayImage, actual: GrayImage) {
  const { width, height } = expected;
  const cells = Array.from({ length: GRID_SIDE ** 2 }, () => ({
    pixelCount: 0,
    expectedEnergy: 0,
    actualEnergy: 0,
    product: 0,
  }));
  for (let row = 1; row < height - 1; row++) {
    const firstCell = Math.floor((row * GRID_SIDE) / height) * GRID_SIDE;
    for (let column = 1; column < width - 1; column++) {
      const offset = row * width + column;
      const actualX = actual.data[offset + 1]! - actual.data[offset - 1]!;
      const actualY =
        actual.data[offset + width]! - actual.data[offset - width]!;
      if (Number.isNaN(actualX + actualY)) continue;
      const expectedX = expected.data[offset + 1]! - expected.data[offset - 1]!;
      const expectedY =
        expected.data[offset + width]! - expected.data[offset - width]!;
      const cell = cells[firstCell + Math.floor((column * GRID_SIDE) / width)]!;
      cell.pixelCount += 1;
      cell.expectedEnergy += expectedX ** 2 + expectedY ** 2;
      cell.actualEnergy += actualX ** 2 + actualY ** 2;
      cell.product += expectedX * actualX + expectedY * actualY;
    }
  }
  return cells;
}

/**
 * Compares the aligned photo with the reference cell by cell. Correlating
 * gradients ignores exposure, shadow and color cast. A sequel that shares a
 * logo agrees only in the logo's cells.
 */
export async function compareAppearance(
  photo: GrayImage,
  reference: Reference,
  homography: Projection,
): Promise<Appearance> {
  const expected = convertToGray(
    await decodeImage(reference.thumbnail, COMPARISON_EDGE),
  );
  const actual = warpPhoto(photo, homography, reference, expected);
  const minPixelCount = expected.data.length / GRID_SIDE ** 2 / 3;
  const compared = sumGradientProducts(
    blurImage(expected, COMPARISON_SIGMA),
    blurImage(actual, COMPARISON_SIGMA),
  ).filter(
    cell =>
      cell.pixelCount >= minPixelCount &&
      cell.expectedEnergy >= MIN_TEXTURE * cell.pixelCount,
  );
  const agreeing = compared.filter(
    cell =>
      cell.product >
      MIN_CORRELATION * Math.sqrt(cell.expectedEnergy * cell.actualEnergy),
  );
  return {
    visibleShare:
      actual.data.filter(Number.isFinite).length / actual.data.length,
    comparedCellCount: compared.length,
    agreeingCellCount: agreeing.length,
  };
}
