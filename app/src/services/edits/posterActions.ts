import {
  tagsSchema,
  type Poster,
  type PosterChanges,
  type PosterSale,
} from '@foldline/contract';
import { difference, isEqual } from 'es-toolkit';
import { AppError } from '../errors';
import type { RecordsView } from '../records/recordsView';
import type { EditQueue } from './editQueue';

function getChangedFields(
  poster: Poster,
  values: PosterChanges,
): PosterChanges {
  // Choosing a grade that was assumed or suggested makes it the user's own.
  const current = {
    ...poster,
    conditionGrade:
      poster.gradeSource === 'user' ? poster.conditionGrade : null,
  };
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) =>
        value !== undefined && !isEqual(value, current[field as keyof Poster]),
    ),
  );
}

function getEditTarget({ id, title, updatedAt }: Poster) {
  return { targetId: id, targetName: title, baseUpdatedAt: updatedAt };
}

interface TagChanges {
  posterIds: string[];
  addedTags: string[];
  removedTags: string[];
}

function getChangedTags(
  poster: Poster,
  { addedTags, removedTags }: TagChanges,
): string[] {
  const { data, error } = tagsSchema.safeParse([
    ...difference(poster.tags, removedTags),
    ...addedTags,
  ]);
  if (data) return data;
  throw new AppError({
    code: 'invalid_input',
    message: `“${poster.title}”: ${error.issues[0]?.message}`,
  });
}

export function createPosterActions(
  view: RecordsView,
  { enqueueEdits }: EditQueue,
) {
  const findPosters = (ids: string[]) =>
    ids.flatMap(id => view.getRecords()?.postersById.get(id) ?? []);

  /** Queues, in one write, the values that differ from each poster's own. */
  async function editPosters(
    posters: Poster[],
    getValues: (poster: Poster) => PosterChanges,
  ) {
    const requests = posters
      .map(poster => ({
        type: 'updatePoster' as const,
        ...getEditTarget(poster),
        changes: getChangedFields(poster, getValues(poster)),
      }))
      .filter(({ changes }) => Object.keys(changes).length > 0);
    if (requests.length > 0) await enqueueEdits(requests);
  }

  return {
    /** Queues the `values` that differ from `original`, based on its version. */
    editPoster: (original: Poster, values: PosterChanges) =>
      editPosters([original], () => values),

    setSale: (posterId: string, sale: PosterSale) =>
      editPosters(findPosters([posterId]), () => sale),

    movePosters: (posterIds: string[], collectionId: string) =>
      editPosters(findPosters(posterIds), () => ({ collectionId })),

    /** Rejects, queuing nothing, when the tags of any poster would be invalid. */
    tagPosters: (changes: TagChanges) =>
      editPosters(findPosters(changes.posterIds), poster => ({
        tags: getChangedTags(poster, changes),
      })),

    deletePosters: (posterIds: string[]) =>
      enqueueEdits(
        findPosters(posterIds).map(poster => ({
          type: 'deletePoster',
          ...getEditTarget(poster),
          basePhotoVersion: poster.photoVersion,
        })),
      ),
  };
}
