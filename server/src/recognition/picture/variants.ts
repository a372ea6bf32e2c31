import { containsPoint, getQuadCenter } from '../sheet/quad';
import type { Quad, RgbImage } from '../types';
import type { Detection } from './detection';
import {
  createPrintComparer,
  MIN_PRINT_SIMILARITY,
  type PrintCells,
} from './verification/finePrint';

/*
 * Variants are works that share most of a design, such as the dates of one
 * tour. Their inlier counts follow the quality of their reference images, so
 * only the cells in which their print differs can tell them apart.
 */

/** Of the best match's agreeing cells. */
const MIN_SHARED_CELL_SHARE = 0.7;
const MIN_AGREEING_CELL_COUNT = 12;
/** Other letters of one typeface, on one baseline, can be this similar. */
const MAX_DIFFERING_SIMILARITY = 0.75;
const CHANCE_MISMATCH = 0.4;
/** Print that a rival merely lacks may be a signature, or lost in its image. */
const UNOPPOSED_CELL_SUPPORT = 0.1;
const MAX_UNOPPOSED_SUPPORT = 1.5;
/** The support that misaligned cells can give by chance. */
const CHANCE_SUPPORT = 1.5;
const SUPPORT_EXPONENT = 3;

export function isSameSheet(first: Quad, second: Quad): boolean {
  return (
    containsPoint(first, getQuadCenter(second)) &&
    containsPoint(second, getQuadCenter(first))
  );
}

/** The evidence of the cells in which the photo shows `own` and not `rival`. */
function getSupport(own: PrintCells, rival: PrintCells): number {
  let opposedSupport = 0;
  let unopposedSupport = 0;
  for (const [index, cell] of own) {
    if (!cell.isBold || cell.similarity < MIN_PRINT_SIMILARITY) continue;
    const rivalCell = rival.get(index);
    if (rivalCell && rivalCell.similarity > MAX_DIFFERING_SIMILARITY) continue;
    const gap =
      (rivalCell?.mismatch ?? Infinity) - cell.mismatch - CHANCE_MISMATCH;
    if (gap <= 0) continue;
    if (rivalCell?.isBold) opposedSupport += gap;
    else unopposedSupport += UNOPPOSED_CELL_SUPPORT;
  }
  return opposedSupport + Math.min(MAX_UNOPPOSED_SUPPORT, unopposedSupport);
}

/** How many times likelier the variant `rival` is than `own`. */
export function getVariantOdds(own: PrintCells, rival: PrintCells): number {
  return (
    ((getSupport(rival, own) + CHANCE_SUPPORT) /
      (getSupport(own, rival) + CHANCE_SUPPORT)) **
    SUPPORT_EXPONENT
  );
}

/** Adds `printCells` to the first of `detections` and to its variants. */
export async function compareVariants(
  photo: RgbImage,
  detections: Detection[],
): Promise<Detection[]> {
  const [best] = detections;
  if (!best) return detections;
  const minCellCount = Math.max(
    MIN_AGREEING_CELL_COUNT,
    MIN_SHARED_CELL_SHARE * best.agreeingCellCount,
  );
  const variants = detections.filter(
    ({ quad, agreeingCellCount }) =>
      agreeingCellCount >= minCellCount && isSameSheet(best.quad, quad),
  );
  if (variants.length < 2) return detections;
  const { comparePrint } = await createPrintComparer(photo, best);
  return Promise.all(
    detections.map(async detection =>
      variants.includes(detection)
        ? { ...detection, printCells: await comparePrint(detection) }
        : detection,
    ),
  );
}
