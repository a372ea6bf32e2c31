import { decodeImage } from '../../image';
import {
  getDistance,
  getImageQuad,
  getProjection,
  projectPoint,
  unprojectQuad,
} from '../../sheet/quad';
import { warpQuad } from '../../sheet/warp';
import { getMedian } from '../../statistics';
import type { Point, RgbImage } from '../../types';
import { extractDetail } from '../features/blur';
import { convertToGray, rectifyQuad } from '../grayImage';
import {
  compareCells,
  computeDirections,
  type CellMatch,
} from './compareCells';
import { listEdgeCells, type CellGrid, type EdgeCell } from './edgeCells';
import type { Placement } from './locateReference';

/** In pixels of the reference: about two letters of a date or a venue. */
const CELL_SIZE = 16;
const NEIGHBOR_DISTANCE = 1.5 * CELL_SIZE;
const MIN_GRADIENT = 3;
/** A mean gradient below this is paper texture, which differs between copies. */
const MIN_BOLD_GRADIENT = 7;
export const MIN_PRINT_SIMILARITY = 0.55;
/** Keeps the ratio of two nearly perfect cells near 1. */
const MIN_DISSIMILARITY = 0.05;

interface PrintCell {
  /** To the photo. */
  similarity: number;
  /**
   * The logarithm of the dissimilarity over that of the reference's typical
   * cell, so that a blurred reference is at no disadvantage.
   */
  mismatch: number;
  isBold: boolean;
}

/** The grid cells in which a reference has print, by index. */
export type PrintCells = Map<number, PrintCell>;

function isBold({ totalWeight, offsets }: EdgeCell): boolean {
  return totalWeight >= MIN_BOLD_GRADIENT * offsets.length;
}

function describeCells(matches: CellMatch[]): PrintCells {
  const getDissimilarity = ({ similarity }: CellMatch) =>
    1 + MIN_DISSIMILARITY - similarity;
  const typicalDissimilarity =
    getMedian(
      matches.filter(({ cell }) => isBold(cell)).map(getDissimilarity),
    ) || 1;
  return new Map(
    matches.map(match => [
      match.cell.index,
      {
        similarity: match.similarity,
        mismatch: Math.log(getDissimilarity(match) / typicalDissimilarity),
        isBold: isBold(match.cell),
      },
    ]),
  );
}

/**
 * Straightens the photo to the reference of `frame`, and compares references
 * with it on one fine grid.
 */
export async function createPrintComparer(photo: RgbImage, frame: Placement) {
  const { width, height } = frame.reference;
  const size = { width, height };
  const directions = computeDirections(
    extractDetail(convertToGray(await warpQuad(photo, frame.quad, size))),
  );
  const grid: CellGrid = {
    width: Math.ceil(width / CELL_SIZE),
    height: Math.ceil(height / CELL_SIZE),
    region: { left: 1, top: 1, width: width - 2, height: height - 2 },
    minGradient: MIN_GRADIENT,
    minSimilarity: MIN_PRINT_SIMILARITY,
  };

  async function comparePrint({
    reference,
    quad,
  }: Placement): Promise<PrintCells> {
    const image = convertToGray(await decodeImage(reference.thumbnail));
    const isAligned =
      quad === frame.quad && image.width === width && image.height === height;
    const expected = extractDetail(
      isAligned
        ? image
        : rectifyQuad(image, unprojectQuad(frame.quad, quad, image), size),
    );
    const cells = listEdgeCells(expected, expected, grid);
    return describeCells(compareCells(cells, directions, grid));
  }

  /** Where the cell lies when the grid spans `quad`. */
  function getCellCenter(index: number, quad = frame.quad): Point {
    return projectPoint(
      getProjection(quad),
      ((index % grid.width) + 0.5) / grid.width,
      (Math.floor(index / grid.width) + 0.5) / grid.height,
    );
  }

  return { comparePrint, getCellCenter };
}

/**
 * The centers of the cells whose bold print the photo lacks, in pixels of the
 * reference. A cell with no such neighbor is too small for a word, and is omitted.
 */
export async function listDifferingPoints(
  photo: RgbImage,
  placement: Placement,
): Promise<Point[]> {
  const { comparePrint, getCellCenter } = await createPrintComparer(
    photo,
    placement,
  );
  const referenceQuad = getImageQuad(placement.reference);
  const points = [...(await comparePrint(placement))]
    .filter(([, cell]) => cell.isBold && cell.similarity < MIN_PRINT_SIMILARITY)
    .map(([index]) => getCellCenter(index, referenceQuad));
  return points.filter(point =>
    points.some(
      other => other !== point && getDistance(point, other) < NEIGHBOR_DISTANCE,
    ),
  );
}
