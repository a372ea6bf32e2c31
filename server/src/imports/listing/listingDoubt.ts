import type { ExclusionReason } from '@foldline/contract';
import {
  isLaterPrinting,
  type ParsedDescription,
} from '../../catalog/description';
import { findSize, isShopSize } from '../../catalog/sizes';
import type { CatalogWork } from '../../catalog/types';
import { isInFirstRun } from '../../catalog/works';
import {
  hasFilmFormat,
  isAuctionStyle,
  type SaleContext,
} from './describeSale';
import { hasTerm, joinTerms, type Term } from './tokenize';
import { readYears } from './years';

/** A one sheet was 27x41 until this year at least. Its copies are 27x40. */
const LAST_YEAR_WITHOUT_27X40 = 1979;

const MAX_AGE_OF_NEW_YEARS = 10;

function isDescribedAsShopPrint(
  terms: readonly Term[],
  { sizeKey, variantKey }: ParsedDescription,
  year: number,
): boolean {
  if (hasTerm(terms, 'nss')) return false;
  const sizeKeys = terms.map(({ type, text }) =>
    type === 'size' ? findSize(text) : null,
  );
  const hasShopSize =
    variantKey === '' && [sizeKey, ...sizeKeys].some(isShopSize);
  const hasLaterSize =
    year <= LAST_YEAR_WITHOUT_27X40 &&
    /^27\D+40\D*$/.test(joinTerms(terms, 'size')) &&
    !hasFilmFormat(terms);
  return hasTerm(terms, 'print') || hasShopSize || hasLaterSize;
}

/** Sellers of new prints say "original" too, and mean the artwork. */
function isDescribedAsNewPrint(
  terms: readonly Term[],
  description: ParsedDescription,
  work: CatalogWork,
  saleYear: number,
): boolean {
  const year = description.printingYear ?? work.year ?? saleYear;
  return (
    hasTerm(terms, 'decor') ||
    (hasTerm(terms, 'new') && saleYear - year > MAX_AGE_OF_NEW_YEARS) ||
    (work.kind === 'movie' && isDescribedAsShopPrint(terms, description, year))
  );
}

/** "1970s" or "68/45" dates a film's printing too vaguely to name it. */
function hasLaterDate(
  terms: readonly Term[],
  work: CatalogWork,
  saleYear: number,
): boolean {
  return [
    ...readYears(terms, 'remark', work, saleYear),
    ...readYears(terms, 'fraction', work, saleYear),
  ].some(year => year > (work.year ?? year) && !isInFirstRun(work, year));
}

/** True when only the seller's own words speak for the listing. */
export function isUnvouched(terms: readonly Term[], context: SaleContext) {
  return !context.isVouched && !isAuctionStyle(terms);
}

/** Why a free-text listing names no one printing, or null if it does. */
export function findListingDoubt(
  terms: readonly Term[],
  description: ParsedDescription,
  work: CatalogWork,
  context: SaleContext,
): ExclusionReason | null {
  const { type, sizeKey } = description;
  if (type === 'reproduction') return null;
  if (hasTerm(terms, 'uncertainty')) return 'unverified_original';
  const { stated, saleYear } = context;
  const isEditionStated = stated.type !== null || stated.variantKey !== '';
  if (
    !isEditionStated &&
    isUnvouched(terms, context) &&
    (type === null || isDescribedAsNewPrint(terms, description, work, saleYear))
  ) {
    return 'unverified_original';
  }
  if (work.kind !== 'movie') return null;
  const isUndatedOriginal =
    description.printingYear === null && !isLaterPrinting(description);
  if (isUndatedOriginal && hasLaterDate(terms, work, saleYear)) {
    return 'unverified_original';
  }
  return sizeKey === null ? 'unknown_size' : null;
}
