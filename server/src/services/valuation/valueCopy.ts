import type { Grade, Sale, Valuation } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { queryPreparedRows } from '../../db/preparedQuery';
import { adjustPrice } from '../../valuation/compsRule';
import { computeValuation } from '../../valuation/computeValuation';
import { toIsoDate } from '../../valuation/days';
import type { Market } from '../../valuation/market';
import type { Copy, SaleRecord } from '../../valuation/types';
import { loadCopy, type StoredCopy } from './loadMarket';

type Listing = Pick<Sale, 'source' | 'title' | 'conditionText' | 'url'>;

async function loadListings(
  sales: readonly SaleRecord[],
  transaction?: Transaction,
): Promise<Map<number, Listing>> {
  const rows = await queryPreparedRows<Listing & { id: number }>(
    `SELECT id, source, title, condition_text AS "conditionText",
       CASE WHEN url ~* '^https?://' THEN url END AS url
     FROM sales WHERE id = ANY($ids)`,
    { ids: sales.map(sale => sale.id) },
    transaction,
  );
  return new Map(rows.map(({ id, ...listing }) => [id, listing]));
}

/** Omits a sale whose import was undone after the sale was loaded. */
function toSaleReplies(
  sales: readonly SaleRecord[],
  listings: Map<number, Listing>,
  posterGrade: Grade,
): Sale[] {
  return sales.flatMap(sale => {
    const listing = listings.get(sale.id);
    if (!listing) return [];
    return {
      ...listing,
      id: String(sale.id),
      soldAt: toIsoDate(sale.soldDay),
      soldPriceCents: sale.priceCents,
      adjustedCents: Math.round(adjustPrice(sale, posterGrade)),
      grade: sale.grade,
    };
  });
}

/** Values `copy` from the market's sales, with its evidence and printings. */
export async function valueCopy(
  copy: Copy,
  market: Market,
  now: Date,
  transaction?: Transaction,
): Promise<Valuation> {
  const valuation = computeValuation(copy, market, now);
  const { comps, olderSales } = valuation;
  const listings = await loadListings([...comps, ...olderSales], transaction);
  return {
    ...valuation,
    comps: toSaleReplies(comps, listings, copy.grade),
    olderSales: toSaleReplies(olderSales, listings, copy.grade),
  };
}

export async function valueStoredCopy(
  stored: StoredCopy,
  now: Date,
): Promise<Valuation> {
  const { copy, market } = await loadCopy(stored, now);
  return valueCopy(copy, market, now);
}
