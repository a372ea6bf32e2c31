import { inRange, mapValues, partition, sumBy } from 'es-toolkit';
import { decodeImage } from '../../image';
import { getImageQuad } from '../../sheet/quad';
import type { Quad } from '../../types';
import { blurImage, extractDetail } from '../features/blur';
import { convertToGray, rectifyQuad, type GrayImage } from '../grayImage';
import {
  findArtworkRegion,
  getClutterRatio,
  MIN_GRADIENT,
} from './artworkEdges';
import { compareCells, computeDirections } from './compareCells';
import { listEdgeCells, type CellGrid, type EdgeCell } from './edgeCells';

/** Shapes are compared at half of this size, and fine lines at this size. */
const COMPARISON_EDGE = 256;
const SHAPE_LIMITS = {
  minGradient: MIN_GRADIENT,
  minSimilarity: 0.6,
};
/** Fine lines rarely agree by chance, so a lower similarity is enough. */
const DETAIL_LIMITS = {
  minGradient: 2,
  minSimilarity: 0.38,
};
/** Fine lines are compared only when this share of the shapes agrees. */
const UNDECIDED_SHARES = [0.08, 0.85] as const;
const GRID_SIDE = 6;
const MAX_CLOSE_UP_ZOOM = 2;
const VISIBILITY_SAMPLES = { width: 24, height: 24 };
const SHAPE_SIGMA = 1;
/**
 * The border cells hold what a series shares, what a mat hides and the
 * background of a photographed reference. The weights average 1.
 */
const INNER_CELL_WEIGHT = 1.375;
const BORDER_CELL_WEIGHT = 0.7;
const MIN_GLARE_LEVEL = 215;
const MIN_GLARE_SHARE = 0.5;
/** A cell that is white in the photo may be under glare, or other artwork. */
const GLARE_DISCOUNT = 0.5;

export interface Appearance {
  /** The share of the reference that lies inside the photo. */
  visibleShare: number;
  /** Cells of a grid over the visible artwork that are not flat, by weight. */
  comparedCellCount: number;
  agreeingCellCount: number;
  /** Near 0 when the photo is flat wherever the reference is. */
  clutterRatio: number;
}

function getVisibleShare(photo: GrayImage, quad: Quad): number {
  const { data } = rectifyQuad(photo, quad, VISIBILITY_SAMPLES);
  return data.filter(Number.isFinite).length / data.length;
}

function getCellWeight({ index }: EdgeCell): number {
  const isInner = [index % GRID_SIDE, Math.floor(index / GRID_SIDE)].every(
    position => position > 0 && position < GRID_SIDE - 1,
  );
  return isInner ? INNER_CELL_WEIGHT : BORDER_CELL_WEIGHT;
}

function getMismatchWeight(cell: EdgeCell, { data }: GrayImage): number {
  const isWhite =
    cell.offsets.filter(offset => data[offset]! >= MIN_GLARE_LEVEL).length >=
    MIN_GLARE_SHARE * cell.offsets.length;
  return getCellWeight(cell) * (isWhite ? GLARE_DISCOUNT : 1);
}

function extractShapes(image: GrayImage): GrayImage {
  const size = { width: image.width >> 1, height: image.height >> 1 };
  return blurImage(rectifyQuad(image, getImageQuad(image), size), SHAPE_SIGMA);
}

function listAgreeingIndexes(
  cells: EdgeCell[],
  actual: GrayImage,
  grid: CellGrid,
): number[] {
  return compareCells(cells, computeDirections(actual), grid)
    .filter(({ similarity }) => similarity >= grid.minSimilarity)
    .map(({ cell }) => cell.index);
}

/** Foil and reflections change the tone of whole shapes, but not the linework. */
function compareDetail(
  reference: GrayImage,
  rectified: GrayImage,
  shapeGrid: CellGrid,
): number[] {
  const region = mapValues(shapeGrid.region, length => 2 * length);
  const grid = { ...shapeGrid, region, ...DETAIL_LIMITS };
  const actual = extractDetail(rectified);
  return listAgreeingIndexes(
    listEdgeCells(extractDetail(reference), actual, grid),
    actual,
    grid,
  );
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
  const reference = convertToGray(
    await decodeImage(thumbnail, Math.round(COMPARISON_EDGE * zoom)),
  );
  const rectified = rectifyQuad(photo, quad, reference);
  const [expected, actual] = [
    extractShapes(reference),
    extractShapes(rectified),
  ];
  const grid = {
    width: GRID_SIDE,
    height: GRID_SIDE,
    region: findArtworkRegion(expected, actual),
    ...SHAPE_LIMITS,
  };
  const cells = listEdgeCells(expected, actual, grid);
  const indexes = listAgreeingIndexes(cells, actual, grid);
  if (inRange(indexes.length / cells.length, ...UNDECIDED_SHARES)) {
    indexes.push(...compareDetail(reference, rectified, grid));
  }
  const [agreeingCells, otherCells] = partition(cells, ({ index }) =>
    indexes.includes(index),
  );
  const agreeingCellCount = sumBy(agreeingCells, getCellWeight);
  return {
    visibleShare,
    comparedCellCount:
      agreeingCellCount +
      sumBy(otherCells, cell => getMismatchWeight(cell, actual)),
    agreeingCellCount,
    clutterRatio: getClutterRatio(expected, actual),
  };
}
