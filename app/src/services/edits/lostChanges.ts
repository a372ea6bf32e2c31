import { findCollection, type Records } from '../records/recordsView';
import { describeChanges, type ChangeDescription } from './describeChanges';
import type { Edit } from './types';

export interface LostChange extends ChangeDescription {
  /** What the record holds instead. Undefined when there is no such value. */
  currentText?: string;
}

/** Describes the target of `edit` as if an edit had set all of its fields. */
function describeTarget(edit: Edit, records: Records): ChangeDescription[] {
  const poster = records.postersById.get(edit.targetId);
  const collection = findCollection(records, edit.targetId);
  if (edit.type === 'updatePoster' && poster) {
    return describeChanges(
      { ...edit, changes: poster as typeof edit.changes },
      records,
    );
  }
  if (edit.type === 'updateCollection' && collection) {
    return describeChanges({ ...edit, fields: collection }, records);
  }
  return [];
}

/** The newest value that `edits` gave each field, beside the current one. */
export function listLostChanges(edits: Edit[], records: Records): LostChange[] {
  const changesByLabel = new Map<string, LostChange>();
  for (const edit of edits) {
    const currentValues = describeTarget(edit, records);
    for (const change of describeChanges(edit, records)) {
      const current = currentValues.find(({ label }) => label === change.label);
      changesByLabel.set(change.label, {
        ...change,
        currentText: current?.text,
      });
    }
  }
  return [...changesByLabel.values()];
}
