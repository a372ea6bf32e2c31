import { getImageQuad, mapQuad } from '../../sheet/quad';
import type { Quad } from '../../types';
import { decodeFeatures } from '../features/featureRecords';
import type { GrayImage } from '../grayImage';
import type { Reference } from '../reference';
import type { Correspondence } from '../search/consistency';
import { compareAppearance, GRID_SIDE, type Appearance } from './appearance';
import { matchNearExpected, type FeatureGrid } from './guidedMatching';
import { projectPoint } from './homography';
import { findAlignment, type Alignment } from './ransac';

const MAX_REFINEMENT_COUNT = 4;
const MIN_REFINEMENT_GAIN = 1.15;
const MIN_INLIER_COUNT = 5;

export interface Verification extends Appearance {
  reference: Reference;
  /** The reference's corners in the photo. They may lie outside it. */
  quad: Quad;
  inlierCount: number;
  /** How many cells of the reference's grid hold an inlier. */
  inlierCellCount: number;
}

function projectCorners(reference: Reference, { homography }: Alignment): Quad {
  return mapQuad(getImageQuad(reference), corner =>
    projectPoint(homography, corner),
  );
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

function countInlierCells(
  { inliers }: Alignment,
  { width, height }: Reference,
): number {
  const cells = inliers.map(
    ({ reference: { x, y } }) =>
      Math.floor((y * GRID_SIDE) / height) * GRID_SIDE +
      Math.floor((x * GRID_SIDE) / width),
  );
  return new Set(cells).size;
}

/** Null when no view of the reference explains the correspondences. */
export async function verifyCandidate(
  photo: { image: GrayImage; grid: FeatureGrid },
  reference: Reference,
  correspondences: Correspondence[],
): Promise<Verification | null> {
  const initial = findAlignment(correspondences);
  if (!initial) return null;
  const alignment = refineAlignment(initial, reference, photo.grid);
  const quad = projectCorners(reference, alignment);
  if (alignment.inliers.length < MIN_INLIER_COUNT || !isFrontView(quad))
    return null;
  return {
    reference,
    quad,
    inlierCount: alignment.inliers.length,
    inlierCellCount: countInlierCells(alignment, reference),
    ...(await compareAppearance(photo.image, reference, alignment.homography)),
  };
}
