import type { Poster, Valuation } from '@foldline/contract';

/** While an edit is queued, `valuation` is still that of the previous printing. */
export function getSelectedPrintingId(
  poster: Poster,
  valuation: Valuation,
): string {
  const printing = valuation.printings.find(
    ({ year, edition, sizeLabel }) =>
      year === poster.year &&
      edition === poster.edition &&
      sizeLabel === poster.sizeLabel,
  );
  return printing?.id ?? valuation.printingId;
}
