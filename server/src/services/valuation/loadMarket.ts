import type { CopyDetails, Grade } from '@foldline/contract';
import { groupBy } from 'es-toolkit';
import type { Transaction } from 'sequelize';
import { isAutographed } from '../../catalog/copyDetails';
import type { CatalogWork } from '../../catalog/types';
import { restrictToUser } from '../../catalog/works';
import { queryPreparedRows } from '../../db/preparedQuery';
import { toEpochDay, type EpochDay } from '../../valuation/days';
import { createMarket, type Market } from '../../valuation/market';
import { mergeOwnSales, type OwnSaleRow } from '../../valuation/ownSales';
import { expandWorkSales, type WorkSalesRow } from '../../valuation/saleGroups';
import type { Copy } from '../../valuation/types';
import { loadPriceModels } from './priceModels';
import { SELECT_OWN_SALES, SELECT_WORK_SALES } from './workSalesSql';

// One query, because round trips are most of a valuation's time under load.
const MARKET_SQL = `
  SELECT
    to_json(ARRAY(
      SELECT work FROM (${SELECT_WORK_SALES} WHERE id = ANY($workIds)) AS work
    )) AS works,
    to_json(ARRAY(
      SELECT sale FROM (
        ${SELECT_OWN_SALES} WHERE user_id = ANY($userIds) AND work_id = ANY($workIds)
      ) AS sale
    )) AS "ownSales",
    (SELECT id FROM price_model_fits) AS "fitId"`;

const YEARS_TO_MID_DECADE = 5;

/** The stored fields of a poster or scan that decide its value. */
export interface StoredCopy extends Pick<
  CopyDetails,
  'isSigned' | 'signedBy' | 'copyNumber'
> {
  userId: string;
  workId: string;
  printingId: string;
  year: number | null;
  decade: number | null;
  conditionGrade: Grade;
}

export interface CopyInMarket {
  copy: Copy;
  market: Market;
}

interface Markets {
  /** The market of a stored work, as `userId` sees it. */
  getMarket(workId: string, userId: string | null, today: EpochDay): Market;
  /** The market of a resolved work, which need not be stored. */
  getWorkMarket(
    work: CatalogWork,
    userId: string | null,
    today: EpochDay,
  ): Market;
}

/** Loads `workIds` with their sales, those that `userIds` added, and the models. */
export async function loadMarkets(
  workIds: string[],
  userIds: string[],
  transaction?: Transaction,
): Promise<Markets> {
  const [row] = await queryPreparedRows<{
    works: WorkSalesRow[];
    ownSales: OwnSaleRow[];
    fitId: string | null;
  }>(MARKET_SQL, { workIds, userIds }, transaction);
  if (!row) throw new Error('MARKET_SQL returned no row');
  const models = await loadPriceModels(row.fitId, transaction);
  const storedById = new Map(
    row.works.map(work => [work.id, expandWorkSales(work)]),
  );
  const ownSalesByKey = groupBy(
    row.ownSales,
    sale => `${sale.userId} ${sale.workId}`,
  );

  const getWorkMarket: Markets['getWorkMarket'] = (work, userId, today) => {
    const workSales = {
      sales: [],
      starterGuideCents: [],
      ...storedById.get(work.id),
      work: restrictToUser(work, userId),
    };
    const ownSales = ownSalesByKey[`${userId} ${work.id}`] ?? [];
    return createMarket(mergeOwnSales(workSales, ownSales), models, today);
  };
  return {
    getWorkMarket,
    getMarket(workId, userId, today) {
      const stored = storedById.get(workId);
      if (!stored) throw new Error(`Work ${workId} was not loaded`);
      return getWorkMarket(stored.work, userId, today);
    },
  };
}

export function getMidDecadeYear(decade: number | null): number | null {
  return decade && decade + YEARS_TO_MID_DECADE;
}

export function toCopy(stored: StoredCopy, { work }: Market): Copy {
  const { printingId, conditionGrade, year, decade } = stored;
  const printing = work.printings.find(({ id }) => id === printingId);
  if (!printing)
    throw new Error(`Work ${work.id} has no printing ${printingId}`);
  return {
    printing,
    grade: conditionGrade,
    isAutographed: isAutographed(stored, work),
    approximateYear: year ?? getMidDecadeYear(decade),
  };
}

export async function loadCopy(
  stored: StoredCopy,
  now: Date,
  transaction?: Transaction,
): Promise<CopyInMarket> {
  const { getMarket } = await loadMarkets(
    [stored.workId],
    [stored.userId],
    transaction,
  );
  const market = getMarket(stored.workId, stored.userId, toEpochDay(now));
  return { copy: toCopy(stored, market), market };
}
