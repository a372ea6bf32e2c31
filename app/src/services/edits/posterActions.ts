import type { Poster, PosterChanges } from '@foldline/contract';
import { isEqual } from 'es-toolkit';
import type { RecordsView } from '../records/recordsView';
import type { EditQueue } from './editQueue';

function getChangedFields(
  poster: Poster,
  values: PosterChanges,
): PosterChanges {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) =>
        value !== undefined && !isEqual(value, poster[field as keyof Poster]),
    ),
  );
}

function getEditTarget({ id, title, updatedAt }: Poster) {
  return { targetId: id, targetName: title, baseUpdatedAt: updatedAt };
}

export function createPosterActions(
  view: RecordsView,
  { enqueueEdits }: EditQueue,
) {
  const findPoster = (id: string) => view.getRecords()?.postersById.get(id);

  return {
    /** Queues the `values` that differ from `original`, based on its version. */
    async editPoster(original: Poster, values: PosterChanges) {
      const changes = getChangedFields(original, values);
      if (Object.keys(changes).length === 0) return;
      await enqueueEdits([
        { type: 'updatePoster', ...getEditTarget(original), changes },
      ]);
    },

    async movePosters(posterIds: string[], collectionId: string) {
      const posters = posterIds
        .flatMap(id => findPoster(id) ?? [])
        .filter(poster => poster.collectionId !== collectionId);
      await enqueueEdits(
        posters.map(poster => ({
          type: 'updatePoster',
          ...getEditTarget(poster),
          changes: { collectionId },
        })),
      );
    },

    async deletePoster(id: string) {
      const poster = findPoster(id);
      if (!poster) return;
      await enqueueEdits([{ type: 'deletePoster', ...getEditTarget(poster) }]);
    },
  };
}
