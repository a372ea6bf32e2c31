import type { CatalogWork } from '../../catalog/types';
import { FILM_YEAR_TOLERANCE } from '../../catalog/works';
import type { Term } from './tokenize';

/** Captures the digits of the year in each type of term that has one. */
const YEAR_DIGITS = {
  year: /^(\d+)$/,
  rerelease: /^r\W?(\d+)(?:\/|$)/,
  nss: /(\d\d)/,
  fraction: /^(\d\d)\//,
  // A decade gives its first year.
  remark: /^(\d+)'?s$/,
};

/**
 * Expands two digits to the first such year from the work's release on or,
 * without a work, to the last such year up to the sale.
 */
function expandYear(
  digits: string,
  work: CatalogWork | null,
  saleYear: number,
): number {
  const value = Number(digits);
  if (digits.length === 4) return value;
  const isAfterSale = 2000 + value > saleYear + FILM_YEAR_TOLERANCE;
  const fitsWork =
    1900 + value >= (work?.year ?? Infinity) - FILM_YEAR_TOLERANCE;
  return isAfterSale || fitsWork ? 1900 + value : 2000 + value;
}

/** The years in the terms of `type`, in the order written. */
export function readYears(
  terms: readonly Term[],
  type: keyof typeof YEAR_DIGITS,
  work: CatalogWork | null,
  saleYear: number,
): number[] {
  const years: number[] = [];
  for (const term of terms) {
    const digits = term.type === type && YEAR_DIGITS[type].exec(term.text)?.[1];
    if (digits) years.push(expandYear(digits, work, saleYear));
  }
  return years;
}
