import {
  formatCents,
  formatDate,
  KIND_LABELS,
  type PosterChanges,
} from '@foldline/contract';
import { findCollection, type Records } from '../records/recordsView';
import type { Edit } from './types';

export interface ChangeDescription {
  label: string;
  text: string;
}

/** Returns no entry for an unchanged field, whose `value` is undefined. */
function describeField<T>(
  label: string,
  value: T | null | undefined,
  formatValue: (value: T) => string = String,
): ChangeDescription[] {
  if (value === undefined) return [];
  const text = value === null ? '' : formatValue(value);
  return [{ label, text: text || 'Left blank' }];
}

function describePosterChanges(changes: PosterChanges, records: Records) {
  const getCollectionName = (id: string) =>
    findCollection(records, id)?.name ?? 'A deleted collection';
  return [
    describeField('Title', changes.title),
    describeField('Kind', changes.kind, kind => KIND_LABELS[kind]),
    describeField('Year', changes.year),
    describeField('Edition', changes.edition),
    describeField('Size', changes.sizeLabel),
    describeField(
      'Printing',
      changes.isPrintingConfirmed ?? changes.printingId,
      isChosen => (isChosen ? 'Chosen by you' : 'Not sure'),
    ),
    describeField('Measured size', changes.measuredSize),
    describeField('Copy number', changes.copyNumber),
    describeField('Condition', changes.conditionGrade),
    describeField('Purchase price', changes.purchasePriceCents, formatCents),
    describeField('Purchase date', changes.purchaseDate, formatDate),
    describeField('Seller', changes.seller),
    describeField('Tags', changes.tags, tags => tags.join(', ')),
    describeField('Notes', changes.notes),
    describeField('Move to', changes.collectionId, getCollectionName),
  ].flat();
}

/** Lists what the user entered in `edit`, as display text. */
export function describeChanges(
  edit: Edit,
  records: Records,
): ChangeDescription[] {
  switch (edit.type) {
    case 'updateCollection':
      return [
        ...describeField('Name', edit.fields.name),
        ...describeField('Theme', edit.fields.theme),
      ];
    case 'createCollection':
      return [
        ...describeField('Name', edit.fields.name),
        ...describeField('Theme', edit.fields.theme ?? undefined),
      ];
    case 'deleteCollection':
      return describeField('Delete collection', edit.targetName);
    case 'updatePoster':
      return describePosterChanges(edit.changes, records);
    case 'deletePoster':
      return describeField('Delete poster', edit.targetName);
  }
}
