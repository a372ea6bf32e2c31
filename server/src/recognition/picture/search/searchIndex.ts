import { DESCRIPTOR_WORDS } from '../features/descriptor';
import type { ExtractedFeatures } from '../features/extractFeatures';
import { RECORD_WORDS, unpackKeypoint } from '../features/featureRecords';
import { findConsistentGroup, type Correspondence } from './consistency';
import { findNearestPostings } from './nearestPostings';
import type { PictureIndex } from './pictureIndex';

const MIN_GROUP_SIZE = 3;
const LIMITS = { neighborCount: 10, candidateCount: 8 };
/** For a design that many references share, such as every date of a tour. */
const SERIES_LIMITS = { neighborCount: 48, candidateCount: 40 };
const MIN_SERIES_GROUP_SIZE = 25;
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
  neighborCount: number,
) {
  const byReference = new Map<number, Correspondence[]>();
  features.keypoints.forEach((photo, featureIndex) => {
    for (const { offset, distance } of findNearestPostings(
      index,
      features,
      featureIndex,
      neighborCount,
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

function listCandidates(
  index: PictureIndex,
  features: ExtractedFeatures,
  { neighborCount, candidateCount }: typeof LIMITS,
): Candidate[] {
  return [...collectCorrespondences(index, features, neighborCount)]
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
    .slice(0, candidateCount);
}

function isSeriesMember({ correspondences }: Candidate): boolean {
  return correspondences.length >= MIN_SERIES_GROUP_SIZE;
}

/** The references worth verifying, most promising first. */
export function searchIndex(
  index: PictureIndex,
  features: ExtractedFeatures,
): Candidate[] {
  const candidates = listCandidates(index, features, LIMITS);
  return candidates.filter(isSeriesMember).length === LIMITS.candidateCount
    ? listCandidates(index, features, SERIES_LIMITS).filter(isSeriesMember)
    : dropWeakCandidates(candidates);
}
