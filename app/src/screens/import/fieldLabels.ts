import type { ImportColumn, PosterColumnField } from '@foldline/contract';

/** In the order of the list that the user chooses from. */
const FIELD_LABELS: Record<PosterColumnField, string> = {
  notes: 'Notes',
  title: 'Title',
  year: 'Year',
  purchasePriceCents: 'Price paid',
  purchaseDate: 'Date bought',
  seller: 'Seller',
  conditionGrade: 'Condition',
  edition: 'Printing',
  sizeLabel: 'Size',
  credits: 'Artist or cast',
  kind: 'Kind',
  collectionId: 'Collection',
  tags: 'Tags',
  location: 'Kept in',
  isSigned: 'Signed',
  signedBy: 'Signed by',
  copyNumber: 'Copy number',
  backing: 'Backing',
  restoration: 'Restoration',
  frame: 'Frame',
  measuredSize: 'Measured size',
  ownValueCents: 'Your value',
  ownValueSource: 'Valued by',
  ownValueDate: 'Date valued',
  soldPriceCents: 'Sold for',
  soldDate: 'Date sold',
  decade: 'Decade',
  createdAt: 'Date added',
  isPrintingConfirmed: 'Printing confirmed',
  gradeSource: 'Graded by',
};

const FIELD_DESCRIPTIONS: Partial<typeof FIELD_LABELS> = {
  notes: 'Kept under the column’s name',
  title: 'Several columns are joined, as in “Band, City”',
  year: 'A show date gives its year',
};

export function getFieldLabel(field: ImportColumn['field']): string {
  return field === null ? 'Leave out' : FIELD_LABELS[field];
}

export const FIELD_OPTIONS = [
  null,
  ...(Object.keys(FIELD_LABELS) as PosterColumnField[]),
].map(field => ({
  value: field,
  title: getFieldLabel(field),
  description: field === null ? 'Not imported' : FIELD_DESCRIPTIONS[field],
}));
