import type { ExclusionReason, Grade } from '@foldline/contract';
import { compact, uniq } from 'es-toolkit';
import type { Transaction } from 'sequelize';
import type { CatalogPrinting, CatalogWork } from '../../../catalog/types';
import { queryRows } from '../../../db/connection';
import type { StatedSale } from '../../../imports/sales/parseSaleRow';
import { toEpochDay, type EpochDay } from '../../../valuation/days';
import { classifySales } from '../../../valuation/selectComps';
import type { SaleRecord } from '../../../valuation/types';
import { createUnsignedCopy } from '../../valuation/loadCopies';
import { loadMarkets } from '../../valuation/loadMarket';
import { SELECT_STATED_FIELDS } from '../saleStore';

interface SaleDetails extends StatedSale {
  id: number;
  importId: number;
  workId: string | null;
  grade: Grade | null;
  isExcluded: boolean;
}

export type ReportedReason = ExclusionReason | 'unlinked' | 'zero_price';

export interface ReportedSale extends SaleDetails {
  work?: CatalogWork;
  printing?: CatalogPrinting;
  /** Why it is no comp for an unsigned copy of its own printing. */
  reason: ReportedReason | null;
}

function findReason(
  record: SaleRecord,
  today: EpochDay,
): ExclusionReason | null {
  if (!record.identity) return record.doubt;
  const copy = createUnsignedCopy(record.identity.printing);
  const day = Math.max(today, record.soldDay);
  return classifySales(copy, [record], day)[0]?.reason ?? null;
}

/** The sales that meet `conditionSql`, as a valuation made now would see them. */
export async function loadReportedSales(
  conditionSql: string,
  bind: Record<string, unknown>,
  now: Date,
  transaction?: Transaction,
): Promise<ReportedSale[]> {
  const sales = await queryRows<SaleDetails>(
    `SELECT id, import_id AS "importId", work_id AS "workId", grade,
       is_excluded AS "isExcluded", ${SELECT_STATED_FIELDS}
     FROM sales WHERE ${conditionSql} ORDER BY id`,
    bind,
    transaction,
  );
  const today = toEpochDay(now);
  const workIds = uniq(compact(sales.map(sale => sale.workId)));
  const { getMarket } = await loadMarkets(workIds, [], transaction);
  // A sale in a later time zone may be dated tomorrow.
  const markets = workIds.map(workId => getMarket(workId, null, today + 1));
  const worksById = new Map(markets.map(({ work }) => [work.id, work]));
  const recordsById = new Map(
    markets.flatMap(market => market.sales).map(record => [record.id, record]),
  );

  return sales.map(sale => {
    if (sale.soldPriceCents === 0) return { ...sale, reason: 'zero_price' };
    if (sale.workId === null) {
      return { ...sale, reason: sale.isExcluded ? 'excluded' : 'unlinked' };
    }
    const record = recordsById.get(sale.id);
    return {
      ...sale,
      work: worksById.get(sale.workId),
      printing: record?.identity?.printing,
      // A market that has real sales omits its samples.
      reason: record ? findReason(record, today) : 'sample',
    };
  });
}
