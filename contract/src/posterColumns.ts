import type { Backing } from './copyDetails';
import type { GradeSource } from './grades';
import type { Poster } from './posters';

/** The header of each field that an export writes and an import reads back. */
export const POSTER_COLUMNS = {
  /** The cell holds the collection's name. */
  collectionId: 'Collection',
  title: 'Title',
  kind: 'Kind',
  year: 'Year',
  decade: 'Decade',
  edition: 'Printing',
  isPrintingConfirmed: 'Printing confirmed',
  sizeLabel: 'Size',
  credits: 'Credits',
  conditionGrade: 'Condition',
  gradeSource: 'Condition source',
  purchasePriceCents: 'Purchase price (USD)',
  purchaseDate: 'Purchase date',
  seller: 'Seller',
  tags: 'Tags',
  notes: 'Notes',
  createdAt: 'Added on',
  backing: 'Backing',
  restoration: 'Restoration',
  frame: 'Frame',
  isSigned: 'Signed',
  signedBy: 'Signed by',
  copyNumber: 'Copy number',
  measuredSize: 'Measured size',
  location: 'Kept in',
  ownValueCents: 'Own value (USD)',
  ownValueSource: 'Own value set by',
  ownValueDate: 'Own value date',
  soldPriceCents: 'Sold price (USD)',
  soldDate: 'Sold date',
} as const satisfies Partial<Record<keyof Poster, string>>;
export type PosterColumnField = keyof typeof POSTER_COLUMNS;

/** An export's other headers. Importing an export computes these again. */
export const COMPUTED_COLUMNS = {
  rarity: 'Rarity',
  fairValue: 'Estimated fair value (USD)',
  lowValue: 'Low estimate (USD)',
  highValue: 'High estimate (USD)',
  basis: 'Basis',
  valuedOn: 'Valued on',
} as const;

export const BACKING_LABELS: Record<Backing, string> = {
  linen: 'Linen-backed',
  paper: 'Paper-backed',
  board: 'Mounted on board',
};

export const GRADE_SOURCE_CELLS: Record<GradeSource, string> = {
  user: 'Set by owner',
  suggested: 'Suggested from photo',
  assumed: 'Assumed',
};
