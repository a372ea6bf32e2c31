import { sumBy } from 'es-toolkit';
import { containsPoint, getQuadCenter } from '../sheet/quad';
import type { Quad, RgbImage } from '../types';
import type { Detection } from './detection';
import {
  createPrintComparer,
  MIN_PRINT_SIMILARITY,
  type PrintSimilarities,
} from './verification/finePrint';

/*
 * Variants are works that share most of a design, such as the dates of one
 * tour. Their inlier counts follow the quality of their reference images, so
 * only the cells in which their print differs can tell them apart.
 */

/** Of the best match's agreeing cells. */
const MIN_SHARED_CELL_SHARE = 0.7;
const MIN_AGREEING_CELL_COUNT = 12;
const MIN_SIMILARITY_GAP = 0.3;
/** Print that a rival merely lacks may be a signature, or lost in its image. */
const UNOPPOSED_CELL_WEIGHT = 0.25;
/** The support that misaligned cells can give by chance. */
const CHANCE_SUPPORT = 2;
const SUPPORT_EXPONENT = 3;

export function isSameSheet(first: Quad, second: Quad): boolean {
  return (
    containsPoint(first, getQuadCenter(second)) &&
    containsPoint(second, getQuadCenter(first))
  );
}

/** Counts the cells in which the photo shows `own` and not `rival`. */
function getSupport(own: PrintSimilarities, rival: PrintSimilarities): number {
  return sumBy([...own], ([index, similarity]) => {
    if (similarity < MIN_PRINT_SIMILARITY) return 0;
    const rivalSimilarity = rival.get(index);
    if (rivalSimilarity === undefined) return UNOPPOSED_CELL_WEIGHT;
    return Number(similarity - rivalSimilarity >= MIN_SIMILARITY_GAP);
  });
}

/** How many times likelier the variant `rival` is than `own`. */
export function getVariantOdds(
  own: PrintSimilarities,
  rival: PrintSimilarities,
): number {
  return (
    ((getSupport(rival, own) + CHANCE_SUPPORT) /
      (getSupport(own, rival) + CHANCE_SUPPORT)) **
    SUPPORT_EXPONENT
  );
}

/** Adds `printSimilarities` to the first of `detections` and to its variants. */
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
        ? { ...detection, printSimilarities: await comparePrint(detection) }
        : detection,
    ),
  );
}
