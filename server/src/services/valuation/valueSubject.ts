import type { Grade, Printing, Sale, Valuation } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import type { PrintingHints } from '../../recognition/types';
import { adjustPrice } from '../../valuation/compsRule';
import { computeValuation } from '../../valuation/computeValuation';
import { toIsoDate } from '../../valuation/days';
import {
  choosePrinting,
  type Preselection,
} from '../../valuation/printings/preselect';
import type { SaleRecord, Subject } from '../../valuation/types';
import { loadMarket } from './loadMarket';

interface ValuationOptions {
  /** Without a listed id, the subject's own printing is valued. */
  printingId?: string | null;
  transaction?: Transaction;
}

type Listing = Pick<Sale, 'source' | 'title' | 'conditionText' | 'url'>;

async function loadListings(
  sales: readonly SaleRecord[],
  transaction?: Transaction,
): Promise<Map<number, Listing>> {
  const rows = await queryRows<Listing & { id: number }>(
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

/** Values `subject` from the stored sales, with its evidence and printings. */
export async function valueSubject(
  subject: Subject,
  now: Date,
  { printingId, transaction }: ValuationOptions = {},
): Promise<Valuation> {
  const market = await loadMarket(subject, now, transaction);
  const valuation = computeValuation(subject, market, now, printingId);
  const { comps, olderSales } = valuation;
  const listings = await loadListings([...comps, ...olderSales], transaction);
  return {
    ...valuation,
    comps: toSaleReplies(comps, listings, subject.conditionGrade),
    olderSales: toSaleReplies(olderSales, listings, subject.conditionGrade),
  };
}

export function getSelectedPrinting(valuation: Valuation): Printing {
  const { printings, printingId } = valuation;
  const printing = printings.find(({ id }) => id === printingId);
  if (!printing)
    throw new Error(`printings has no entry with id ${printingId}`);
  return printing;
}

export async function preselectPrinting(
  subject: Subject,
  hints: PrintingHints | null,
  now: Date,
): Promise<Preselection> {
  return choosePrinting(subject, hints, await loadMarket(subject, now), now);
}
