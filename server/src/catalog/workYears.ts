import type { CatalogWork } from './types';

/** Posters are often printed in the year before or after a release. */
export const YEAR_TOLERANCE = 1;

export function isReleaseYear(work: CatalogWork, year: number): boolean {
  return work.year !== null && Math.abs(year - work.year) <= YEAR_TOLERANCE;
}

export function isPrintingYear(work: CatalogWork, year: number): boolean {
  return work.printings.some(printing => printing.year === year);
}
