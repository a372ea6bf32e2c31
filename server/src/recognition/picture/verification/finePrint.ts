import { decodeImage } from '../../image';
import { unprojectQuad } from '../../sheet/quad';
import { warpQuad } from '../../sheet/warp';
import type { RgbImage } from '../../types';
import { extractDetail } from '../features/blur';
import { convertToGray, rectifyQuad } from '../grayImage';
import { compareCells, computeDirections } from './compareCells';
import { listEdgeCells, type CellGrid } from './edgeCells';
import type { Placement } from './locateReference';

/** In pixels of the reference: about two letters of a date or a venue. */
const CELL_SIZE = 16;
/** High enough to leave out paper texture, which differs between copies. */
const MIN_GRADIENT = 8;
export const MIN_PRINT_SIMILARITY = 0.55;

/** The similarity to the photo of each grid cell in which a reference has print. */
export type PrintSimilarities = Map<number, number>;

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
  }: Placement): Promise<PrintSimilarities> {
    const image = convertToGray(await decodeImage(reference.thumbnail));
    const expected = extractDetail(
      rectifyQuad(image, unprojectQuad(frame.quad, quad, image), size),
    );
    const matches = compareCells(
      listEdgeCells(expected, expected, grid),
      directions,
      grid,
    );
    return new Map(
      matches.map(({ cell, similarity }) => [cell.index, similarity]),
    );
  }

  return { grid, comparePrint };
}
