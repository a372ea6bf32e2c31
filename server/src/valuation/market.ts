import { MIN_YEAR } from '@foldline/contract';
import { normalizeEdition } from '../catalog/printingKeys';
import type { CatalogWork } from '../catalog/types';
import { findCatalogYear } from '../catalog/workYears';
import { getCalendarYear, type EpochDay } from './days';
import {
  createSubjectItem,
  hasOtherArtist,
  isOtherWork,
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
      !isOtherWork(item, sale.item) &&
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
 * An undated subject takes its catalog printing's year, as an undated sale
 * does. It may predate the catalog, or the form may not allow that year.
 */
export function getMarketItem(subject: Subject, { work }: Market): Item {
  const item = createSubjectItem(subject, work?.id ?? null);
  if (item.year !== null || !work) return item;
  const editionKey = normalizeEdition(subject.edition);
  return { ...item, year: findCatalogYear(work, editionKey, item.sizeKey) };
}
