import type { Transaction } from 'sequelize';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import type { CatalogWork } from '../../catalog/types';
import { queryRows } from '../../db/connection';
import { toEpochDay } from '../../valuation/days';
import { groupBy } from '../../valuation/groupBy';
import { createMarket, type Market } from '../../valuation/market';
import type { PriceModels } from '../../valuation/model/types';
import {
  compareSales,
  expandSaleGroup,
  type SaleGroupRow,
} from '../../valuation/saleGroups';
import type { Subject, TitleRecords } from '../../valuation/types';
import { SELECT_WORKS_BY_TITLE } from '../catalog/catalogStore';
import { loadPriceModels } from './priceModels';
import { getSaleGroupsSql } from './saleGroupsSql';

const SALE_GROUPS_SQL = getSaleGroupsSql(
  'sales WHERE title_key = ANY($titleKeys)',
);

// One query, because round trips are most of a valuation's time under load.
const MARKET_SQL = `
  SELECT
    to_json(ARRAY(SELECT work FROM (${SELECT_WORKS_BY_TITLE}) AS work)) AS works,
    to_json(ARRAY(SELECT sale_group FROM (${SALE_GROUPS_SQL}) AS sale_group))
      AS "saleGroups",
    (SELECT id FROM price_model_fits) AS "fitId"`;

interface MarketRow {
  works: CatalogWork[];
  saleGroups: SaleGroupRow[];
  fitId: string | null;
}

interface MarketData {
  getRecords(titleKey: string): TitleRecords;
  models: PriceModels;
}

/** Loads the works and sales of `titleKeys`, and the latest price models. */
export async function loadMarketData(
  titleKeys: string[],
  transaction?: Transaction,
): Promise<MarketData> {
  const [row] = await queryRows<MarketRow>(
    MARKET_SQL,
    { titleKeys },
    transaction,
  );
  if (!row) throw new Error('MARKET_SQL returned no row');
  const { works, saleGroups, fitId } = row;
  const worksByTitle = groupBy(works, work => work.titleKey);
  const saleGroupsByTitle = groupBy(saleGroups, group => group.titleKey);
  return {
    models: await loadPriceModels(fitId, transaction),
    getRecords: titleKey => ({
      works: worksByTitle.get(titleKey) ?? [],
      // Sorted once here, so that sorting again for each poster takes linear time.
      sales: (saleGroupsByTitle.get(titleKey) ?? [])
        .flatMap(expandSaleGroup)
        .sort(compareSales),
    }),
  };
}

export async function loadMarket(
  subject: Subject,
  now: Date,
  transaction?: Transaction,
): Promise<Market> {
  const titleKey = normalizeTitle(subject.title);
  const { getRecords, models } = await loadMarketData([titleKey], transaction);
  return createMarket(subject, getRecords(titleKey), models, toEpochDay(now));
}
