import {
  SALE_PAGE_SIZE,
  type SalePage,
  type SalePageQuery,
  type Valuation,
} from '@foldline/contract';
import { mapValues } from 'es-toolkit';
import type { Transaction } from 'sequelize';
import { computeValuation } from '../../valuation/computeValuation';
import { classifySales } from '../../valuation/selectComps';
import { loadCopy, type CopyInMarket, type StoredCopy } from './loadMarket';
import { loadListings, toSaleReplies } from './saleReplies';

/** Values the copy from its market's sales, with its evidence and printings. */
export async function valueCopy(
  { copy, market }: CopyInMarket,
  now: Date,
  transaction?: Transaction,
): Promise<Valuation> {
  const { saleLists, ...valuation } = computeValuation(copy, market, now);
  const listings = await loadListings(
    Object.values(saleLists).flat(),
    transaction,
  );
  return {
    ...valuation,
    ...mapValues(saleLists, sales =>
      toSaleReplies(sales, listings, copy.grade),
    ),
  };
}

export async function valueStoredCopy(
  stored: StoredCopy,
  now: Date,
): Promise<Valuation> {
  return valueCopy(await loadCopy(stored, now), now);
}

/** One page of the work's sales, each with the reason why it is not a comp. */
export async function listRelatedSales(
  { copy, market }: CopyInMarket,
  { filter, offset }: SalePageQuery,
): Promise<SalePage> {
  const related = classifySales(copy, market.sales, market.today).filter(
    ({ reason }) =>
      ['all', reason, reason === null ? 'comps' : 'left_out'].includes(filter),
  );
  const nextOffset = offset + SALE_PAGE_SIZE;
  const page = related.slice(offset, nextOffset);
  return {
    sales: toSaleReplies(page, await loadListings(page), copy.grade),
    totalCount: related.length,
    nextOffset: nextOffset < related.length ? nextOffset : null,
  };
}
