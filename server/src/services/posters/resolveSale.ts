import type { PosterChanges, PosterSale } from '@foldline/contract';
import { createFieldError } from '../ApiError';

/** A sale has both a price and a date. Clearing either alone clears both. */
export function resolveSale(
  current: PosterSale,
  changes: PosterChanges,
): Partial<PosterSale> {
  const values = [changes.soldPriceCents, changes.soldDate].filter(
    value => value !== undefined,
  );
  if (values.length === 0) return {};
  if (values.every(value => value === null)) {
    return { soldPriceCents: null, soldDate: null };
  }
  const {
    soldPriceCents = current.soldPriceCents,
    soldDate = current.soldDate,
  } = changes;
  if (soldPriceCents === null) {
    throw createFieldError('soldPriceCents', 'Enter the price it sold for');
  }
  if (soldDate === null) {
    throw createFieldError('soldDate', 'Enter the date it sold on');
  }
  return { soldPriceCents, soldDate };
}
