import {
  BACKING_LABELS,
  COMPUTED_COLUMNS,
  GRADE_SOURCE_CELLS,
  isSold,
  KIND_LABELS,
  POSTER_COLUMNS,
  type IsoDate,
} from '@foldline/contract';
import { getBasisLabels, getPrintingLabel, getRarityLabel } from './labels';
import type { ExportPoster, ExportSection } from './types';

export type Cell =
  string | number | { cents: number } | { date: IsoDate } | null;

const HEADERS = { ...POSTER_COLUMNS, ...COMPUTED_COLUMNS };
type ColumnName = Exclude<keyof typeof HEADERS, 'collectionId'>;

const toAmountCell = (cents: number | null = null) =>
  cents === null ? null : { cents };
const toDateCell = (date: IsoDate | null) => (date === null ? null : { date });
const formatAnswer = (isTrue: boolean) => (isTrue ? 'Yes' : 'No');

/** Blank for a sold poster, so that a column of values adds up to the total. */
function omitIfSold(readCell: (poster: ExportPoster) => Cell) {
  return (poster: ExportPoster) => (isSold(poster) ? null : readCell(poster));
}

// The columns of release 1.0 keep their positions.
const CELL_READERS: Record<ColumnName, (poster: ExportPoster) => Cell> = {
  title: poster => poster.title,
  kind: poster => KIND_LABELS[poster.kind],
  year: poster => poster.year,
  edition: getPrintingLabel,
  sizeLabel: poster => poster.sizeLabel,
  credits: poster => poster.credits.join('; '),
  rarity: getRarityLabel,
  conditionGrade: poster => poster.conditionGrade,
  purchasePriceCents: poster => toAmountCell(poster.purchasePriceCents),
  purchaseDate: poster => toDateCell(poster.purchaseDate),
  seller: poster => poster.seller,
  fairValue: omitIfSold(poster => toAmountCell(poster.currentValueCents)),
  lowValue: omitIfSold(poster => toAmountCell(poster.estimate?.lowCents)),
  highValue: omitIfSold(poster => toAmountCell(poster.estimate?.highCents)),
  basis: omitIfSold(poster => getBasisLabels(poster).join('; ')),
  valuedOn: omitIfSold(poster => toDateCell(poster.valuedDate)),
  tags: poster => poster.tags.join('; '),
  notes: poster => poster.notes,
  createdAt: poster => toDateCell(poster.addedDate),
  decade: poster => poster.decade && `${poster.decade}s`,
  isPrintingConfirmed: poster => formatAnswer(poster.isPrintingConfirmed),
  gradeSource: poster => GRADE_SOURCE_CELLS[poster.gradeSource],
  backing: poster => poster.backing && BACKING_LABELS[poster.backing],
  restoration: poster => poster.restoration,
  frame: poster => poster.frame,
  isSigned: poster => formatAnswer(poster.isSigned),
  signedBy: poster => poster.signedBy,
  copyNumber: poster => poster.copyNumber,
  measuredSize: poster => poster.measuredSize,
  location: poster => poster.location,
  ownValueCents: poster => toAmountCell(poster.ownValueCents),
  ownValueSource: poster => poster.ownValueSource,
  ownValueDate: poster => toDateCell(poster.ownValueDate),
  soldPriceCents: poster => toAmountCell(poster.soldPriceCents),
  soldDate: poster => toDateCell(poster.soldDate),
};

export const HEADER_ROW = [
  HEADERS.collectionId,
  ...(Object.keys(CELL_READERS) as ColumnName[]).map(name => HEADERS[name]),
];

export function createPosterRows(sections: ExportSection[]): Cell[][] {
  const cellReaders = Object.values(CELL_READERS);
  return sections.flatMap(({ collectionName, posters }) =>
    posters.map(poster => [
      collectionName,
      ...cellReaders.map(readCell => readCell(poster)),
    ]),
  );
}
