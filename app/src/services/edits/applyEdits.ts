import {
  applyPhotoChange,
  type Collection,
  type Poster,
} from '@foldline/contract';
import { indexById } from '../records/lists';
import type { Edit } from './types';

/** A change to any of these makes the server value the poster again. */
export const VALUATION_INPUTS = [
  'title',
  'kind',
  'year',
  'edition',
  'sizeLabel',
  'conditionGrade',
  'printingId',
  'decade',
  'isSigned',
  'signedBy',
  'copyNumber',
] as const;

interface PendingFlag {
  /** True while an edit of this record awaits the server's confirmation. */
  isPending?: boolean;
}

export interface PosterView extends Poster, PendingFlag {
  /** True while a queued edit changes one of the `VALUATION_INPUTS`. */
  isValueOutdated?: boolean;
}

export type EditedCollection = Omit<Collection, 'posterCount' | 'totalCents'> &
  PendingFlag;

function mergeChanges<T>(
  records: Map<string, T>,
  id: string,
  changes: Partial<T>,
) {
  const record = records.get(id);
  if (record) records.set(id, { ...record, ...changes, isPending: true });
}

/** Overlays `edits` on server data. Unedited records keep their reference. */
export function applyEdits(
  serverCollections: Collection[],
  serverPosters: Poster[],
  edits: Edit[],
) {
  const collections = indexById<EditedCollection>(serverCollections);
  const posters = indexById<PosterView>(serverPosters);

  for (const edit of edits) {
    switch (edit.type) {
      case 'createCollection':
        collections.set(edit.targetId, {
          id: edit.targetId,
          name: edit.fields.name,
          theme: edit.fields.theme ?? null,
          isUnsorted: false,
          createdAt: edit.createdAt,
          isPending: true,
        });
        break;
      case 'updateCollection':
        mergeChanges(collections, edit.targetId, edit.fields);
        break;
      case 'deleteCollection':
        collections.delete(edit.targetId);
        break;
      case 'updatePoster':
        // The overlay may hide another phone's newer change. Keeping the base
        // version makes a further edit conflict instead of overwriting it.
        mergeChanges(posters, edit.targetId, {
          ...edit.changes,
          updatedAt: edit.baseUpdatedAt,
          ...(edit.changes.conditionGrade && { gradeSource: 'user' }),
          ...((edit.changes.isDifferentWork ||
            VALUATION_INPUTS.some(field => field in edit.changes)) && {
            isValueOutdated: true,
          }),
        });
        break;
      case 'deletePoster':
        posters.delete(edit.targetId);
        break;
      case 'changePhoto': {
        const poster = posters.get(edit.targetId);
        if (!poster) break;
        mergeChanges<PosterView>(
          posters,
          poster.id,
          applyPhotoChange(poster, edit.change),
        );
        break;
      }
    }
  }
  return {
    collections: [...collections.values()],
    posters: [...posters.values()],
  };
}
