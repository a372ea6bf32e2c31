import { getCollectionNameKey } from '@foldline/contract';
import { groupBy } from 'es-toolkit';
import type { Failure } from '../errors';
import type { Records, RecordsView } from '../records/recordsView';
import { createMutex } from '../tasks/scheduling';
import type { EditQueue } from './editQueue';
import { listLostChanges, type LostChange } from './lostChanges';
import {
  isPhotoEdit,
  isPhotoUpload,
  isPosterEdit,
  isVersionedEdit,
  listUploadKeys,
  type Edit,
} from './types';

/** The edits of one record that lost a conflict or that the server refused. */
export interface RejectedEdit {
  /** Oldest first. */
  editIds: string[];
  /** The id of the poster or collection. */
  targetId: string;
  /** Its title or name. */
  targetName: string;
  /** Why the edit was not applied, written for the app's user. */
  reason: string;
  changes: LostChange[];
  /** The added photos that only this phone has. Dismissing deletes them. */
  imageKeys: string[];
  /** True when applying again deletes a poster for good. */
  deletesPoster: boolean;
  canApplyAgain: boolean;
}

function getMissingNoun(edit: Edit, { postersById }: Records): string {
  if (isPhotoEdit(edit) && postersById.has(edit.targetId)) return 'photo';
  return isPosterEdit(edit) ? 'poster' : 'collection';
}

function describeRejection(
  edit: Edit,
  { code, message }: Failure,
  records: Records,
): string {
  if (code === 'edit_conflict') {
    return 'This poster was changed on another device first, so that version was kept.';
  }
  if (code === 'not_found') {
    return `This ${getMissingNoun(edit, records)} no longer exists, so your change could not be saved.`;
  }
  if (code === 'name_taken' && edit.type === 'createCollection') {
    return 'You already have a collection with this name. Any posters that you moved to the new one are in Unsorted.';
  }
  return message;
}

function canApplyAgain(edit: Edit, { code }: Failure, records: Records) {
  if (code === 'name_taken' && 'fields' in edit && edit.fields.name) {
    const nameKey = getCollectionNameKey(edit.fields.name);
    return records.collections.every(
      ({ name }) => getCollectionNameKey(name) !== nameKey,
    );
  }
  if (isPhotoUpload(edit)) return records.postersById.has(edit.targetId);
  return code !== 'not_found' && code !== 'invalid_input';
}

export function listRejectedEdits(
  edits: Edit[],
  records: Records,
): RejectedEdit[] {
  const rejectedEdits = edits.filter(edit => edit.rejection);
  // Photos form their own group, so that dismissing a conflict deletes none.
  const groups = Object.values(
    groupBy(rejectedEdits, edit =>
      isPhotoEdit(edit) ? `${edit.targetId}/photos` : edit.targetId,
    ),
  );
  return groups.flatMap(group => {
    // A rejected creation or upload is the cause of the later rejections.
    const mainEdit =
      group.find(
        edit => edit.type === 'createCollection' || isPhotoUpload(edit),
      ) ?? group.at(-1);
    if (!mainEdit?.rejection) return [];
    return {
      editIds: group.map(edit => edit.id),
      targetId: mainEdit.targetId,
      targetName: mainEdit.targetName,
      reason: describeRejection(mainEdit, mainEdit.rejection, records),
      changes: listLostChanges(group, records),
      imageKeys: listUploadKeys(group),
      deletesPoster: group.some(edit => edit.type === 'deletePoster'),
      canApplyAgain: canApplyAgain(mainEdit, mainEdit.rejection, records),
    };
  });
}

export function createRejectedEditActions(view: RecordsView, queue: EditQueue) {
  // Keeps two concurrent calls from queuing the same edit twice.
  const runExclusive = createMutex();

  function rebaseEdit(edit: Edit): Edit {
    const poster = view.getRecords()?.postersById.get(edit.targetId);
    if (!poster || !isVersionedEdit(edit)) return edit;
    return {
      ...edit,
      baseUpdatedAt: poster.updatedAt,
      ...(edit.type === 'deletePoster' && {
        basePhotoVersion: poster.photoVersion,
      }),
    };
  }

  async function dismissEdits(editIds: string[]) {
    await Promise.all(editIds.map(queue.dismissEdit));
  }

  return {
    dismissEdits,

    /** Returns the function that unsubscribes. */
    onRejection: (listener: (targetName: string) => void) =>
      queue.store.subscribe(({ items }, previous) => {
        const edit = items.find(
          item => item.rejection && !previous.items.includes(item),
        );
        if (edit) listener(edit.targetName);
      }),

    /** Queues the edits in order under new ids, based on the current version. */
    applyEditsAgain: (editIds: string[]) =>
      runExclusive(async () => {
        const edits = editIds.flatMap(id => queue.findEdit(id) ?? []);
        await queue.enqueueEdits(edits.map(rebaseEdit));
        await dismissEdits(editIds);
      }),
  };
}
