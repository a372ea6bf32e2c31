import type {
  CollectionFields,
  PhotoChange,
  PosterChanges,
} from '@foldline/contract';
import type { Failure } from '../errors';

export type EditRequest = {
  /** The id of the poster or collection. */
  targetId: string;
  /** Its title or name, kept for display after the target is deleted. */
  targetName: string;
} & (
  | { type: 'createCollection'; fields: CollectionFields; createdAt: string }
  | { type: 'updateCollection'; fields: Partial<CollectionFields> }
  | { type: 'deleteCollection' }
  | { type: 'updatePoster'; baseUpdatedAt: string; changes: PosterChanges }
  | { type: 'deletePoster'; baseUpdatedAt: string; basePhotoVersion?: number }
  | { type: 'changePhoto'; change: PhotoChange }
);

/** Persisted: a change to this type needs a migration in storage/format.ts. */
export type Edit = EditRequest & {
  /** The idempotency key. */
  id: string;
  /** Null while queued. Set when the edit is rejected. */
  rejection: Failure | null;
};

export function isQueued(edit: Edit): boolean {
  return edit.rejection === null;
}

/** True for the edits that are based on a version of their poster. */
export function isVersionedEdit(edit: Edit) {
  return edit.type === 'updatePoster' || edit.type === 'deletePoster';
}

export type QueuedPhotoEdit = Extract<Edit, { type: 'changePhoto' }>;

export function isPhotoEdit(edit: Edit): edit is QueuedPhotoEdit {
  return edit.type === 'changePhoto';
}

export function isPosterEdit(edit: Edit): boolean {
  return isVersionedEdit(edit) || isPhotoEdit(edit);
}

export function isPhotoUpload(edit: Edit): boolean {
  return isPhotoEdit(edit) && edit.change.action === 'add';
}

/** The image keys of the photos that `edits` add. */
export function listUploadKeys(edits: Edit[]): string[] {
  return edits
    .filter(isPhotoEdit)
    .filter(isPhotoUpload)
    .map(edit => edit.change.imageKey);
}
