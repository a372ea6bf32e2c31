import { decodeImage } from '../../image';
import { getProjection, projectPoint, type Size } from '../../sheet/quad';
import type { Quad } from '../../types';
import { blurImage } from '../features/blur';
import { convertToGray, samplePixel, type GrayImage } from '../grayImage';
import { getCellSimilarities, getClutterRatio } from './gradientComparison';

const COMPARISON_EDGE = 128;
const MAX_CLOSE_UP_ZOOM = 3;
const VISIBILITY_SAMPLES = { width: 24, height: 24 };
const COMPARISON_SIGMA = 1;
const MIN_SIMILARITY = 0.55;

export interface Appearance {
  /** The share of the reference that lies inside the photo. */
  visibleShare: number;
  /** Cells of a grid over the visible artwork that are not flat. */
  comparedCellCount: number;
  agreeingCellCount: number;
  /** Near 0 when the photo is flat wherever the reference is. */
  clutterRatio: number;
}

/** The part of the photo inside `quad`, with NaN where `quad` leaves the photo. */
function rectifyPhoto(
  photo: GrayImage,
  quad: Quad,
  { width, height }: Size,
): GrayImage {
  const projection = getProjection(quad);
  const data = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const { x, y } = projectPoint(
        projection,
        (column + 0.5) / width,
        (row + 0.5) / height,
      );
      const isInside =
        x >= 0 && y >= 0 && x <= photo.width && y <= photo.height;
      data[row * width + column] = isInside
        ? samplePixel(photo, x - 0.5, y - 0.5)
        : NaN;
    }
  }
  return { data, width, height };
}

function getVisibleShare(photo: GrayImage, quad: Quad): number {
  const { data } = rectifyPhoto(photo, quad, VISIBILITY_SAMPLES);
  return data.filter(Number.isFinite).length / data.length;
}

/**
 * Compares the photo inside `quad` with a reference's thumbnail, cell by cell.
 * Gradient directions do not depend on exposure, shadow or color cast. A sequel
 * that shares a logo agrees only in the logo's cells.
 */
export async function compareAppearance(
  photo: GrayImage,
  quad: Quad,
  thumbnail: Uint8Array,
): Promise<Appearance> {
  const visibleShare = getVisibleShare(photo, quad);
  // A close-up is compared on as many pixels as a whole poster.
  const zoom = Math.min(MAX_CLOSE_UP_ZOOM, 1 / Math.sqrt(visibleShare));
  const reference = await decodeImage(
    thumbnail,
    Math.round(COMPARISON_EDGE * zoom),
  );
  const expected = blurImage(convertToGray(reference), COMPARISON_SIGMA);
  const actual = blurImage(
    rectifyPhoto(photo, quad, expected),
    COMPARISON_SIGMA,
  );
  const similarities = getCellSimilarities(expected, actual);
  return {
    visibleShare,
    comparedCellCount: similarities.length,
    agreeingCellCount: similarities.filter(value => value >= MIN_SIMILARITY)
      .length,
    clutterRatio: getClutterRatio(expected, actual),
  };
}
