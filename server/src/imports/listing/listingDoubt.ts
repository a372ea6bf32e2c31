import type { ExclusionReason } from '@foldline/contract';
import type { ParsedDescription } from '../../catalog/description';
import { findSize } from '../../catalog/sizes';
import type { CatalogWork } from '../../catalog/types';
import {
  hasFilmFormat,
  isAuctionStyle,
  type SaleContext,
} from './describeSale';
import { hasTerm, joinTerms, type Term } from './tokenize';

/** Sizes of ready-made frames, which theaters rarely used. */
const SHOP_SIZES = new Set(
  '8x12 9x11 11x17 12x18 13x19 16x20 16x24 18x24 20x30 24x36'.split(' '),
);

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
    variantKey === '' &&
    [sizeKey, ...sizeKeys].some(key => key !== null && SHOP_SIZES.has(key));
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
  const { stated, saleYear } = context;
  const isEditionStated = stated.type !== null || stated.variantKey !== '';
  if (
    !isEditionStated &&
    isUnvouched(terms, context) &&
    (type === null || isDescribedAsNewPrint(terms, description, work, saleYear))
  ) {
    return 'unverified_original';
  }
  return work.kind === 'movie' && sizeKey === null ? 'unknown_size' : null;
}
