import { decodeImage } from '../../image';
import { getProjection, projectPoint, type Size } from '../../sheet/quad';
import type { Quad } from '../../types';
import { blurImage } from '../features/blur';
import { convertToGray, samplePixel, type GrayImage } from '../grayImage';

const COMPARISON_EDGE = 128;
const MAX_CLOSE_UP_ZOOM = 3;
const VISIBILITY_SAMPLES = { width: 24, height: 24 };
const COMPARISON_SIGMA = 1;
const GRID_SIDE = 6;
/** In gray levels across two pixels. A weaker gradient is a flat area. */
const MIN_GRADIENT = 4;
/** Leaves out the outline of the artwork, which any two posters share. */
const OUTLINE_WIDTH = 4;
const MIN_PIXELS_PER_CELL = 20;
const MIN_MEAN_COSINE = 0.5;

export interface Appearance {
  /** The share of the reference that lies inside the photo. */
  visibleShare: number;
  /** Cells of a grid over the visible artwork that are not flat. */
  comparedCellCount: number;
  agreeingCellCount: number;
}

interface EdgePixel {
  column: number;
  row: number;
  /** Of the angle between the gradients of the reference and the photo. */
  cosine: number;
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

function listEdgePixels(expected: GrayImage, actual: GrayImage): EdgePixel[] {
  const { width, height } = expected;
  const pixels: EdgePixel[] = [];
  for (let row = 1; row < height - 1; row++) {
    for (let column = 1; column < width - 1; column++) {
      const offset = row * width + column;
      const expectedX = expected.data[offset + 1]! - expected.data[offset - 1]!;
      const expectedY =
        expected.data[offset + width]! - expected.data[offset - width]!;
      const actualX = actual.data[offset + 1]! - actual.data[offset - 1]!;
      const actualY =
        actual.data[offset + width]! - actual.data[offset - width]!;
      const expectedEnergy = expectedX * expectedX + expectedY * expectedY;
      const actualEnergy = actualX * actualX + actualY * actualY;
      if (expectedEnergy < MIN_GRADIENT ** 2 || Number.isNaN(actualEnergy))
        continue;
      const product = expectedX * actualX + expectedY * actualY;
      const cosine = product / Math.sqrt(expectedEnergy * actualEnergy) || 0;
      pixels.push({ column, row, cosine });
    }
  }
  return pixels;
}

/** Maps a coordinate to a cell of a grid that spans `coordinates`, or to null. */
function createCellLocator(coordinates: number[]) {
  const start = Math.min(...coordinates) + OUTLINE_WIDTH;
  const end = Math.max(...coordinates) + 1 - OUTLINE_WIDTH;
  return (coordinate: number) =>
    coordinate >= start && coordinate < end
      ? Math.floor(((coordinate - start) * GRID_SIDE) / (end - start))
      : null;
}

function getCellCosines(pixels: EdgePixel[]): number[] {
  const locateColumn = createCellLocator(pixels.map(({ column }) => column));
  const locateRow = createCellLocator(pixels.map(({ row }) => row));
  const cells = Array.from({ length: GRID_SIDE ** 2 }, () => ({
    pixelCount: 0,
    cosineSum: 0,
  }));
  for (const pixel of pixels) {
    const column = locateColumn(pixel.column);
    const row = locateRow(pixel.row);
    if (column === null || row === null) continue;
    const cell = cells[row * GRID_SIDE + column]!;
    cell.pixelCount += 1;
    cell.cosineSum += pixel.cosine;
  }
  return cells
    .filter(({ pixelCount }) => pixelCount >= MIN_PIXELS_PER_CELL)
    .map(({ pixelCount, cosineSum }) => cosineSum / pixelCount);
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
  const expected = convertToGray(
    await decodeImage(thumbnail, Math.round(COMPARISON_EDGE * zoom)),
  );
  const actual = rectifyPhoto(photo, quad, expected);
  const cosines = getCellCosines(
    listEdgePixels(
      blurImage(expected, COMPARISON_SIGMA),
      blurImage(actual, COMPARISON_SIGMA),
    ),
  );
  return {
    visibleShare,
    comparedCellCount: cosines.length,
    agreeingCellCount: cosines.filter(cosine => cosine >= MIN_MEAN_COSINE)
      .length,
  };
}
