import {
  BACKING_LABELS,
  COMPUTED_COLUMNS,
  GRADE_SOURCE_CELLS,
  KIND_LABELS,
  POSTER_COLUMNS,
  type Poster,
} from '@foldline/contract';
import { stringify } from 'csv-stringify/sync';
import { getBasisLabels, getPrintingLabel, getRarityLabel } from './labels';
import type { ExportSection } from './types';

/** Without "$" or grouping, so that a spreadsheet reads a number. */
function formatAmount(cents: number | null = null): string | null {
  return cents === null ? null : (cents / 100).toFixed(2);
}

const formatAnswer = (isTrue: boolean) => (isTrue ? 'Yes' : 'No');

const HEADERS = { ...POSTER_COLUMNS, ...COMPUTED_COLUMNS };
type ColumnName = Exclude<keyof typeof HEADERS, 'collectionId'>;

// The columns of release 1.0 keep their positions.
const COLUMNS: Record<
  ColumnName,
  (poster: Poster) => string | number | null | undefined
> = {
  title: poster => poster.title,
  kind: poster => KIND_LABELS[poster.kind],
  year: poster => poster.year,
  edition: getPrintingLabel,
  sizeLabel: poster => poster.sizeLabel,
  credits: poster => poster.credits.join('; '),
  rarity: getRarityLabel,
  conditionGrade: poster => poster.conditionGrade,
  purchasePriceCents: poster => formatAmount(poster.purchasePriceCents),
  purchaseDate: poster => poster.purchaseDate,
  seller: poster => poster.seller,
  fairValue: poster => formatAmount(poster.currentValueCents),
  lowValue: poster => formatAmount(poster.estimate?.lowCents),
  highValue: poster => formatAmount(poster.estimate?.highCents),
  basis: poster => getBasisLabels(poster).join('; '),
  valuedOn: poster => poster.valueUpdatedAt?.slice(0, 10),
  tags: poster => poster.tags.join('; '),
  notes: poster => poster.notes,
  createdAt: poster => poster.createdAt.slice(0, 10),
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
  ownValueCents: poster => formatAmount(poster.ownValueCents),
  ownValueSource: poster => poster.ownValueSource,
  ownValueDate: poster => poster.ownValueDate,
  soldPriceCents: poster => formatAmount(poster.soldPriceCents),
  soldDate: poster => poster.soldDate,
};

export function renderCsv(sections: ExportSection[]): Uint8Array {
  const cellReaders = Object.values(COLUMNS);
  const rows = sections.flatMap(({ collectionName, posters }) =>
    posters.map(poster => [
      collectionName,
      ...cellReaders.map(readCell => readCell(poster)),
    ]),
  );
  const names = Object.keys(COLUMNS) as ColumnName[];
  const headers = [HEADERS.collectionId, ...names.map(name => HEADERS[name])];
  const csv = stringify([headers, ...rows], {
    // Excel reads a file without a byte order mark in the local code page.
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });
  return new TextEncoder().encode(csv);
}
