import {
  BACKING_LABELS,
  formatCents,
  formatDate,
  KIND_LABELS,
  PHOTO_LABEL_NAMES,
  type PhotoChange,
  type Poster,
  type PosterChanges,
} from '@foldline/contract';
import { describeIdentity } from '../../utils/labels';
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

const formatBoolean = (value: boolean) => (value ? 'Yes' : 'No');

function describePosterChanges(
  changes: PosterChanges,
  records: Records,
  poster?: Poster,
) {
  const getCollectionName = (id: string) =>
    findCollection(records, id)?.name ?? 'A deleted collection';
  // The phone caches the name of no printing but the poster's own.
  const describePrinting = (id: string) =>
    id === poster?.printingId
      ? describeIdentity(poster)
      : 'The one that you chose';
  const descriptions: Record<keyof PosterChanges, ChangeDescription[]> = {
    title: describeField('Title', changes.title),
    kind: describeField('Kind', changes.kind, kind => KIND_LABELS[kind]),
    year: describeField('Year', changes.year),
    decade: describeField('Decade', changes.decade, decade => `${decade}s`),
    isDifferentWork: describeField(
      'A different film of this name',
      changes.isDifferentWork,
      formatBoolean,
    ),
    edition: describeField('Edition', changes.edition),
    sizeLabel: describeField('Size', changes.sizeLabel),
    printingId: describeField('Printing', changes.printingId, describePrinting),
    newPrinting: describeField(
      'Printing',
      changes.newPrinting,
      () => 'The one that you added',
    ),
    isPrintingConfirmed: describeField(
      'Printing confirmed',
      changes.isPrintingConfirmed,
      formatBoolean,
    ),
    conditionGrade: describeField('Condition', changes.conditionGrade),
    backing: describeField(
      'Backing',
      changes.backing,
      backing => BACKING_LABELS[backing],
    ),
    restoration: describeField('Restoration', changes.restoration),
    frame: describeField('Frame', changes.frame),
    isSigned: describeField('Signed', changes.isSigned, formatBoolean),
    signedBy: describeField('Signed by', changes.signedBy),
    copyNumber: describeField('Copy number', changes.copyNumber),
    measuredSize: describeField('Measured size', changes.measuredSize),
    location: describeField('Kept in', changes.location),
    ownValueCents: describeField(
      'Your value',
      changes.ownValueCents,
      formatCents,
    ),
    ownValueSource: describeField('Valued by', changes.ownValueSource),
    ownValueDate: describeField('Valued on', changes.ownValueDate, formatDate),
    purchasePriceCents: describeField(
      'Purchase price',
      changes.purchasePriceCents,
      formatCents,
    ),
    purchaseDate: describeField(
      'Purchase date',
      changes.purchaseDate,
      formatDate,
    ),
    seller: describeField('Seller', changes.seller),
    soldPriceCents: describeField(
      'Sold for',
      changes.soldPriceCents,
      formatCents,
    ),
    soldDate: describeField('Sold on', changes.soldDate, formatDate),
    tags: describeField('Tags', changes.tags, tags => tags.join(', ')),
    notes: describeField('Notes', changes.notes),
    collectionId: describeField(
      'Move to',
      changes.collectionId,
      getCollectionName,
    ),
  };
  return Object.values(descriptions).flat();
}

function describePhotoChange(change: PhotoChange) {
  switch (change.action) {
    case 'add':
      return describeField('New photo', PHOTO_LABEL_NAMES[change.label]);
    case 'relabel':
      return describeField('Photo label', PHOTO_LABEL_NAMES[change.label]);
    case 'setCover':
      return describeField('Cover', 'The photo that you chose');
    case 'remove':
      return describeField('Remove photo', 'The photo that you chose');
  }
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
      return describePosterChanges(
        edit.changes,
        records,
        records.postersById.get(edit.targetId),
      );
    case 'deletePoster':
      return describeField('Delete poster', edit.targetName);
    case 'changePhoto':
      return describePhotoChange(edit.change);
  }
}
