import { getImageQuad, mapQuad, projectPoint } from '../../sheet/quad';
import type { Quad } from '../../types';
import { decodeFeatures } from '../features/featureRecords';
import type { Reference } from '../reference';
import type { Correspondence } from '../search/consistency';
import { matchNearExpected, type FeatureGrid } from './guidedMatching';
import { findAlignment, type Alignment } from './ransac';

const MAX_REFINEMENT_COUNT = 4;
const MIN_REFINEMENT_GAIN = 1.15;
const MIN_INLIER_COUNT = 8;

export interface Placement {
  reference: Reference;
  /** The reference's corners in the photo. They may lie outside it. */
  quad: Quad;
  inlierCount: number;
}

function projectCorners(reference: Reference, { homography }: Alignment): Quad {
  // Keypoints are measured from pixel centers, and quads from pixel corners.
  return mapQuad(getImageQuad(reference), corner => {
    const { x, y } = projectPoint(homography, corner.x - 0.5, corner.y - 0.5);
    return { x: x + 0.5, y: y + 0.5 };
  });
}

/** True when the quad is convex and not mirrored, as any view of a sheet is. */
function isFrontView(quad: Quad): boolean {
  return quad.every((corner, index) => {
    const next = quad[(index + 1) % 4]!;
    const previous = quad[(index + 3) % 4]!;
    return (
      (next.x - corner.x) * (previous.y - corner.y) >
      (next.y - corner.y) * (previous.x - corner.x)
    );
  });
}

/** Alternates guided matching and fitting while the inliers increase. */
function refineAlignment(
  initial: Alignment,
  reference: Reference,
  grid: FeatureGrid,
): Alignment {
  const features = decodeFeatures(reference.features);
  let best = initial;
  for (let round = 0; round < MAX_REFINEMENT_COUNT; round++) {
    const refined = findAlignment(
      matchNearExpected(features, grid, best.homography),
    );
    if (!refined) break;
    const gain = refined.inliers.length / best.inliers.length;
    if (gain >= 1) best = refined;
    if (gain < MIN_REFINEMENT_GAIN) break;
  }
  return best;
}

/** One blob can give several features, which differ only in orientation. */
function countDistinctInliers({ inliers }: Alignment): number {
  return new Set(inliers.map(({ reference: { x, y } }) => `${x} ${y}`)).size;
}

/** Null when no view of the reference explains the correspondences. */
export function locateReference(
  reference: Reference,
  grid: FeatureGrid,
  correspondences: Correspondence[],
): Placement | null {
  const initial = findAlignment(correspondences);
  if (!initial) return null;
  const alignment = refineAlignment(initial, reference, grid);
  const inlierCount = countDistinctInliers(alignment);
  const quad = projectCorners(reference, alignment);
  return inlierCount >= MIN_INLIER_COUNT && isFrontView(quad)
    ? { reference, quad, inlierCount }
    : null;
}
