import type { CollectionFields, PosterChanges } from '@foldline/contract';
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
  | { type: 'deletePoster'; baseUpdatedAt: string }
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

export function isPosterEdit(edit: Edit) {
  return edit.type === 'updatePoster' || edit.type === 'deletePoster';
}
