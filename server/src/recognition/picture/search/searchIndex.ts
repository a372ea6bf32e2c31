import { DESCRIPTOR_WORDS } from '../features/descriptor';
import type { ExtractedFeatures } from '../features/extractFeatures';
import { RECORD_WORDS, unpackKeypoint } from '../features/featureRecords';
import { findConsistentGroup, type Correspondence } from './consistency';
import { findNearestPostings } from './nearestPostings';
import type { PictureIndex } from './pictureIndex';

const MIN_GROUP_SIZE = 3;
const MAX_CANDIDATE_COUNT = 8;
/** Smaller groups often arise by chance, from letters in a common typeface. */
const STRONG_GROUP_SIZE = 10;
const MIN_SHARE_OF_LARGEST_GROUP = 0.15;

export interface Candidate {
  referenceId: number;
  /** They agree on roughly one placement of the reference in the photo. */
  correspondences: Correspondence[];
}

function collectCorrespondences(
  index: PictureIndex,
  features: ExtractedFeatures,
) {
  const byReference = new Map<number, Correspondence[]>();
  features.keypoints.forEach((photo, featureIndex) => {
    for (const { offset, distance } of findNearestPostings(
      index,
      features,
      featureIndex,
    )) {
      const referenceId = index.postings[offset + RECORD_WORDS]!;
      const correspondences = byReference.get(referenceId) ?? [];
      // A repeated pattern counts once, by its nearest instance.
      if (correspondences.at(-1)?.photo === photo) continue;
      const reference = unpackKeypoint(
        index.postings[offset + DESCRIPTOR_WORDS]!,
      );
      correspondences.push({ photo, reference, distance });
      byReference.set(referenceId, correspondences);
    }
  });
  return byReference;
}

/** A weak candidate is worth verifying only when none is much stronger. */
function dropWeakCandidates(candidates: Candidate[]): Candidate[] {
  const largestSize = candidates[0]?.correspondences.length ?? 0;
  const minSize = Math.min(
    STRONG_GROUP_SIZE,
    MIN_SHARE_OF_LARGEST_GROUP * largestSize,
  );
  return candidates.filter(
    ({ correspondences }) => correspondences.length >= minSize,
  );
}

/** The references worth verifying, most promising first. */
export function searchIndex(
  index: PictureIndex,
  features: ExtractedFeatures,
): Candidate[] {
  const candidates = [...collectCorrespondences(index, features)]
    .filter(([, correspondences]) => correspondences.length >= MIN_GROUP_SIZE)
    .map(([referenceId, correspondences]) => ({
      referenceId,
      correspondences: findConsistentGroup(correspondences),
    }))
    .filter(({ correspondences }) => correspondences.length >= MIN_GROUP_SIZE)
    .sort(
      (first, second) =>
        second.correspondences.length - first.correspondences.length,
    )
    .slice(0, MAX_CANDIDATE_COUNT);
  return dropWeakCandidates(candidates);
}
