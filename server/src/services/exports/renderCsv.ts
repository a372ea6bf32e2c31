import { KIND_LABELS, type Poster } from '@foldline/contract';
import { stringify } from 'csv-stringify/sync';
import { getBasisLabels, getPrintingLabel, getRarityLabel } from './labels';
import type { ExportSection } from './types';

/** Without "$" or grouping, so that a spreadsheet reads a number. */
function formatAmount(cents: number | null = null): string | null {
  return cents === null ? null : (cents / 100).toFixed(2);
}

const COLUMNS: Record<
  string,
  (poster: Poster) => string | number | null | undefined
> = {
  Title: poster => poster.title,
  Kind: poster => KIND_LABELS[poster.kind],
  Year: poster => poster.year,
  Printing: getPrintingLabel,
  Size: poster => poster.sizeLabel,
  Credits: poster => poster.credits.join('; '),
  Rarity: getRarityLabel,
  Condition: poster => poster.conditionGrade,
  'Purchase price (USD)': poster => formatAmount(poster.purchasePriceCents),
  'Purchase date': poster => poster.purchaseDate,
  Seller: poster => poster.seller,
  'Estimated fair value (USD)': poster =>
    formatAmount(poster.currentValueCents),
  'Low estimate (USD)': poster => formatAmount(poster.estimate?.lowCents),
  'High estimate (USD)': poster => formatAmount(poster.estimate?.highCents),
  Basis: poster => getBasisLabels(poster).join('; '),
  'Valued on': poster => poster.valueUpdatedAt?.slice(0, 10),
  Tags: poster => poster.tags.join('; '),
  Notes: poster => poster.notes,
  'Added on': poster => poster.createdAt.slice(0, 10),
};

export function renderCsv(sections: ExportSection[]): Uint8Array {
  const cellReaders = Object.values(COLUMNS);
  const rows = sections.flatMap(({ collectionName, posters }) =>
    posters.map(poster => [
      collectionName,
      ...cellReaders.map(readCell => readCell(poster)),
    ]),
  );
  const csv = stringify([['Collection', ...Object.keys(COLUMNS)], ...rows], {
    // Excel reads a file without a byte order mark in the local code page.
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });
  return new TextEncoder().encode(csv);
}
