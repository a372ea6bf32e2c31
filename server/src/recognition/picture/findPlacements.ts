import { projectQuad } from '../sheet/quad';
import type { ReferenceLoader } from './reference';
import type { PictureIndex } from './search/pictureIndex';
import { searchIndex } from './search/searchIndex';
import { buildFeatureGrid } from './verification/guidedMatching';
import {
  locateReference,
  type Placement,
} from './verification/locateReference';
import type { View } from './views';

export interface PictureCatalog {
  pictureIndex: PictureIndex;
  loadReferences: ReferenceLoader;
}

/** The references that `view` may show, with quads in pixels of the photo. */
export async function findPlacements(
  view: View,
  { pictureIndex, loadReferences }: PictureCatalog,
): Promise<Placement[]> {
  const { features } = view;
  const candidates = searchIndex(pictureIndex, features);
  if (candidates.length === 0) return [];
  const references = await loadReferences(
    candidates.map(({ referenceId }) => referenceId),
  );
  const grid = buildFeatureGrid(features);
  return candidates.flatMap(({ referenceId, correspondences }) => {
    const reference = references.find(({ id }) => id === referenceId);
    const placement =
      reference && locateReference(reference, grid, correspondences);
    return placement
      ? {
          ...placement,
          quad: projectQuad(placement.quad, view.image, view.quad),
        }
      : [];
  });
}
