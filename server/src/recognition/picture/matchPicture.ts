import { mapQuad } from '../sheet/quad';
import type { RgbImage } from '../types';
import { getPresenceProbability } from './confidence';
import { extractFeatures } from './features/extractFeatures';
import { resizeToGray } from './grayImage';
import type { ReferenceLoader } from './reference';
import type { PictureIndex } from './search/pictureIndex';
import { searchIndex } from './search/searchIndex';
import { buildFeatureGrid } from './verification/guidedMatching';
import {
  verifyCandidate,
  type Verification,
} from './verification/verifyCandidate';

export interface PictureMatch extends Verification {
  /** The probability, from the picture alone, that this is the poster meant. */
  confidence: number;
}

/** One match per work, best first. */
export async function matchPicture(
  photo: RgbImage,
  index: PictureIndex,
  loadReferences: ReferenceLoader,
): Promise<PictureMatch[]> {
  if (index.postings.length === 0) return [];
  const image = await resizeToGray(photo, 800);
  const features = extractFeatures(image, 1500);
  const candidates = searchIndex(index, features);
  const references = await loadReferences(
    candidates.map(({ referenceId }) => referenceId),
  );
  const grid = buildFeatureGrid(features);
  const scale = photo.width / image.width;
  const matches: PictureMatch[] = [];
  for (const { referenceId, correspondences } of candidates) {
    const reference = references.find(({ id }) => id === referenceId);
    const verification =
      reference &&
      (await verifyCandidate({ image, grid }, reference, correspondences));
    if (!verification) continue;
    matches.push({
      ...verification,
      quad: mapQuad(verification.quad, ({ x, y }) => ({
        x: x * scale,
        y: y * scale,
      })),
      confidence: getPresenceProbability(verification),
    });
  }
  return matches
    .sort((first, second) => second.confidence - first.confidence)
    .filter(
      (match, rank) =>
        rank ===
        matches.findIndex(
          other => other.reference.workId === match.reference.workId,
        ),
    );
}
