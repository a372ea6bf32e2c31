import { getCollectionNameKey } from '@foldline/contract';
import type { Failure } from '../errors';
import type { Records, RecordsView } from '../records/recordsView';
import { createMutex } from '../tasks/scheduling';
import { describeChanges, type ChangeDescription } from './describeChanges';
import type { EditQueue } from './editQueue';
import { isPosterEdit, type Edit } from './types';

/** An edit that lost a conflict or that the server refused. */
export interface RejectedEdit {
  id: string;
  /** The id of the poster or collection. */
  targetId: string;
  /** Its title or name. */
  targetName: string;
  /** Why the edit was not applied, written for the app's user. */
  reason: string;
  changes: ChangeDescription[];
  canApplyAgain: boolean;
}

function describeRejection(edit: Edit, { code, message }: Failure): string {
  const target = isPosterEdit(edit) ? 'poster' : 'collection';
  if (code === 'edit_conflict') {
    return 'This poster was changed on another device first, so that version was kept.';
  }
  if (code === 'not_found') {
    return `This ${target} no longer exists, so your change could not be saved.`;
  }
  if (code === 'name_taken' && edit.type === 'createCollection') {
    return 'You already have a collection with this name. Any posters that you moved to the new one are in Unsorted.';
  }
  return message;
}

function canApplyAgain(edit: Edit, { code }: Failure, records: Records) {
  if (code === 'name_taken' && 'fields' in edit) {
    const nameKey = getCollectionNameKey(edit.fields.name);
    return records.collections.every(
      ({ name }) => getCollectionNameKey(name) !== nameKey,
    );
  }
  return code !== 'not_found' && code !== 'invalid_input';
}

export function listRejectedEdits(
  edits: Edit[],
  records: Records,
): RejectedEdit[] {
  return edits.flatMap(edit => {
    const { id, targetId, targetName, rejection } = edit;
    if (!rejection) return [];
    return {
      id,
      targetId,
      targetName,
      reason: describeRejection(edit, rejection),
      changes: describeChanges(edit, records),
      canApplyAgain: canApplyAgain(edit, rejection, records),
    };
  });
}

export function createRejectedEditActions(view: RecordsView, queue: EditQueue) {
  // Keeps a double tap from queuing the same edit twice.
  const runExclusive = createMutex();

  function rebaseEdit(edit: Edit): Edit {
    const poster = view.getRecords()?.postersById.get(edit.targetId);
    return poster && isPosterEdit(edit)
      ? { ...edit, baseUpdatedAt: poster.updatedAt }
      : edit;
  }

  return {
    dismissEdit: queue.dismissEdit,

    /** Returns the function that unsubscribes. */
    onRejection: (listener: (targetName: string) => void) =>
      queue.store.subscribe(({ items }, previous) => {
        const edit = items.find(
          item => item.rejection && !previous.items.includes(item),
        );
        if (edit) listener(edit.targetName);
      }),

    /** Queues the edit under a new id, based on the current version. */
    applyEditAgain: (id: string) =>
      runExclusive(async () => {
        const edit = queue.findEdit(id);
        if (!edit) return;
        await queue.enqueueEdits([rebaseEdit(edit)]);
        await queue.dismissEdit(id);
      }),
  };
}
