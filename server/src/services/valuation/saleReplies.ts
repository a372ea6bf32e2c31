import type { Grade, Sale } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { queryPreparedRows } from '../../db/preparedQuery';
import { adjustPrice } from '../../valuation/compsRule';
import type { RelatedSale } from '../../valuation/types';

type Listing = Pick<
  Sale,
  'id' | 'source' | 'title' | 'soldAt' | 'currency' | 'conditionText' | 'url'
>;

const LISTINGS_SQL = `
  SELECT id AS "saleId", id::text, source, title, sold_at::text AS "soldAt",
    currency, condition_text AS "conditionText",
    CASE WHEN url ~* '^https?://' THEN url END AS url
  FROM sales WHERE id = ANY($saleIds)
  UNION ALL
  SELECT sale_id, own_sales.id::text, own_sales.source, title, sold_at::text,
    'USD', grade, url
  FROM own_sales JOIN works ON works.id = work_id WHERE sale_id = ANY($saleIds)`;

/** The text of `relatedSales`, which a market leaves out, by their record id. */
export async function loadListings(
  relatedSales: readonly RelatedSale[],
  transaction?: Transaction,
): Promise<Map<number, Listing>> {
  if (relatedSales.length === 0) return new Map();
  const rows = await queryPreparedRows<Listing & { saleId: number }>(
    LISTINGS_SQL,
    { saleIds: relatedSales.map(({ sale }) => sale.id) },
    transaction,
  );
  return new Map(rows.map(({ saleId, ...listing }) => [saleId, listing]));
}

/** Omits a sale that was removed after its market was loaded. */
export function toSaleReplies(
  relatedSales: readonly RelatedSale[],
  listings: Map<number, Listing>,
  posterGrade: Grade,
): Sale[] {
  return relatedSales.flatMap(({ sale, reason }) => {
    const listing = listings.get(sale.id);
    if (!listing) return [];
    return {
      soldPriceCents: sale.priceCents,
      adjustedCents: Math.round(adjustPrice(sale, posterGrade)),
      grade: sale.grade,
      isOwn: sale.isOwn,
      printingId: sale.identity?.printing.id ?? null,
      reason,
      ...listing,
    };
  });
}
