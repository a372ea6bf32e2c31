import { getPrintingType } from './printingKeys';
import type { CatalogPrinting, CatalogWork } from './types';

/** Posters are often printed in the year before or after a release. */
export const YEAR_TOLERANCE = 1;

export function isReleaseYear(work: CatalogWork, year: number): boolean {
  return work.year !== null && Math.abs(year - work.year) <= YEAR_TOLERANCE;
}

export function isPrintingYear(work: CatalogWork, year: number): boolean {
  return work.printings.some(printing => printing.year === year);
}

/** A work may list its original only as a variant, such as "Style A". */
function selectPrintings(
  { printings }: CatalogWork,
  editionKey: string,
): CatalogPrinting[] {
  const ofEdition = printings.filter(
    printing => printing.editionKey === editionKey,
  );
  if (ofEdition.length > 0 || editionKey !== 'original') return ofEdition;
  return printings.filter(
    printing => getPrintingType(printing.editionKey) === 'original',
  );
}

/**
 * The year of the catalog printings that fit, if they share one. Undated sales
 * and undated posters both take it, so that they keep matching each other.
 */
export function findCatalogYear(
  work: CatalogWork,
  editionKey: string,
  sizeKey: string | null,
): number | null {
  const printings = selectPrintings(work, editionKey);
  const sameSize = printings.filter(
    printing => sizeKey !== null && printing.sizeKey === sizeKey,
  );
  const [year = null, ...otherYears] = new Set(
    (sameSize.length > 0 ? sameSize : printings).map(printing => printing.year),
  );
  return otherYears.length === 0 ? year : null;
}
