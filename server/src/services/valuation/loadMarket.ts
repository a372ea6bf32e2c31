import type { Transaction } from 'sequelize';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import { queryRows } from '../../db/connection';
import { toEpochDay } from '../../valuation/days';
import { groupBy } from '../../valuation/groupBy';
import { createMarket, type Market } from '../../valuation/market';
import {
  compareSales,
  expandSaleGroup,
  type SaleGroupRow,
} from '../../valuation/saleGroups';
import type { Subject, TitleRecords } from '../../valuation/types';
import { loadWorksByTitle } from '../catalog/catalogStore';
import { loadPriceModels } from './priceModels';
import { getSaleGroupsSql } from './saleGroupsSql';

const SALE_GROUPS_SQL = getSaleGroupsSql(
  'sales WHERE title_key = ANY($titleKeys)',
);

/** Loads the works and sales of `titleKeys` and returns a look-up by key. */
export async function loadTitleRecords(
  titleKeys: string[],
  transaction?: Transaction,
): Promise<(titleKey: string) => TitleRecords> {
  const works = await loadWorksByTitle(titleKeys, transaction);
  const saleGroups = await queryRows<SaleGroupRow>(
    SALE_GROUPS_SQL,
    { titleKeys },
    transaction,
  );
  const worksByTitle = groupBy(works, work => work.titleKey);
  const saleGroupsByTitle = groupBy(saleGroups, group => group.titleKey);
  return titleKey => ({
    works: worksByTitle.get(titleKey) ?? [],
    // Sorted once here, so that sorting again for each poster takes linear time.
    sales: (saleGroupsByTitle.get(titleKey) ?? [])
      .flatMap(expandSaleGroup)
      .sort(compareSales),
  });
}

export async function loadMarket(
  subject: Subject,
  now: Date,
  transaction?: Transaction,
): Promise<Market> {
  const titleKey = normalizeTitle(subject.title);
  const getRecords = await loadTitleRecords([titleKey], transaction);
  const models = await loadPriceModels(transaction);
  return createMarket(subject, getRecords(titleKey), models, toEpochDay(now));
}
