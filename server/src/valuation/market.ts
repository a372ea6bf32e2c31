import { MIN_YEAR } from '@foldline/contract';
import type { CatalogWork } from '../catalog/types';
import { getCalendarYear, type EpochDay } from './days';
import {
  areCompatible,
  createSubjectItem,
  hasOtherArtist,
  isReproduction,
} from './items';
import type { ModelPair, PriceModel, PriceModels } from './model/types';
import { resolveWork } from './resolveWork';
import { compareSales } from './saleGroups';
import { selectSalesUntil } from './selectComps';
import type { Item, SaleRecord, Subject, TitleRecords } from './types';

/** What one work's printings are valued from: all real, or all samples. */
export interface Market {
  today: EpochDay;
  work: CatalogWork | null;
  /** The sales of the work's title up to `today`, oldest first. */
  sales: SaleRecord[];
  isSample: boolean;
  models: ModelPair;
}

/** Samples are used only where the work has no real sale. */
function shouldUseSamples(
  item: Item,
  sales: readonly SaleRecord[],
  models: PriceModels,
): boolean {
  const hasRealSale = sales.some(
    sale =>
      !sale.isSample &&
      areCompatible(item.workId, sale.item.workId) &&
      !hasOtherArtist(item, sale.item),
  );
  if (hasRealSale) return false;
  if (sales.some(sale => sale.isSample)) return true;
  return models.real.genuine === null && models.sample.genuine !== null;
}

export function createMarket(
  subject: Subject,
  records: TitleRecords,
  models: PriceModels,
  today: EpochDay,
): Market {
  const item = createSubjectItem(subject, subject.workId);
  const work = resolveWork(item, records.works);
  const sales = selectSalesUntil(records.sales, today);
  const isSample = shouldUseSamples(
    { ...item, workId: work?.id ?? null },
    sales,
    models,
  );
  return {
    today,
    work,
    sales: sales.filter(sale => sale.isSample === isSample).sort(compareSales),
    isSample,
    models: isSample ? models.sample : models.real,
  };
}

export function getPriceModel(
  item: Item,
  { models }: Market,
): PriceModel | null {
  return isReproduction(item) ? models.reproduction : models.genuine;
}

/** False for a year that the poster form would refuse. */
export function isYearAllowed(year: number | null, market: Market): boolean {
  return (
    year === null || (year >= MIN_YEAR && year <= getCalendarYear(market.today))
  );
}

/**
 * A poster cannot store a year that the form would refuse, so an undated
 * subject takes such a year from its catalog printing.
 */
export function getMarketItem(subject: Subject, market: Market): Item {
  const item = createSubjectItem(subject, market.work?.id ?? null);
  if (item.year !== null) return item;
  const printing = market.work?.printings.find(
    ({ year, editionKey, sizeKey }) =>
      !isYearAllowed(year, market) &&
      editionKey === item.editionKey &&
      areCompatible(sizeKey, item.sizeKey),
  );
  return { ...item, year: printing?.year ?? null };
}
