import type { CopyDetails, Grade } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { isAutographed } from '../../catalog/copyDetails';
import type { CatalogWork } from '../../catalog/types';
import { restrictToUser } from '../../catalog/works';
import { queryPreparedRows } from '../../db/preparedQuery';
import { toEpochDay, type EpochDay } from '../../valuation/days';
import { createMarket, type Market } from '../../valuation/market';
import { expandWorkSales, type WorkSalesRow } from '../../valuation/saleGroups';
import type { Copy } from '../../valuation/types';
import { loadPriceModels } from './priceModels';
import { SELECT_WORK_SALES } from './workSalesSql';

// One query, because round trips are most of a valuation's time under load.
const MARKET_SQL = `
  SELECT
    to_json(ARRAY(
      SELECT work FROM (${SELECT_WORK_SALES} WHERE id = ANY($workIds)) AS work
    )) AS works,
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

/** Loads the works and sales of `workIds`, and the latest price models. */
export async function loadMarkets(
  workIds: string[],
  transaction?: Transaction,
): Promise<Markets> {
  const [row] = await queryPreparedRows<{
    works: WorkSalesRow[];
    fitId: string | null;
  }>(MARKET_SQL, { workIds }, transaction);
  if (!row) throw new Error('MARKET_SQL returned no row');
  const models = await loadPriceModels(row.fitId, transaction);
  const storedById = new Map(
    row.works.map(work => [work.id, expandWorkSales(work)]),
  );

  const getWorkMarket: Markets['getWorkMarket'] = (work, userId, today) => {
    const sales = storedById.get(work.id)?.sales ?? [];
    return createMarket(
      { work: restrictToUser(work, userId), sales },
      models,
      today,
    );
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
): Promise<{ copy: Copy; market: Market }> {
  const { getMarket } = await loadMarkets([stored.workId], transaction);
  const market = getMarket(stored.workId, stored.userId, toEpochDay(now));
  return { copy: toCopy(stored, market), market };
}
