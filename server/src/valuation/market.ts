import type { CatalogPrinting } from '../catalog/types';
import type { EpochDay } from './days';
import type { ModelPair, PriceModel, PriceModels } from './model/types';
import { selectSalesUntil } from './selectComps';
import type { WorkSales } from './types';

/** One work's sales up to `today`: all real, or all samples. */
export interface Market extends WorkSales {
  today: EpochDay;
  isSample: boolean;
  models: ModelPair;
}

/** Samples price only a work that has sample sales and no real one. */
export function createMarket(
  { work, sales: allSales }: WorkSales,
  models: PriceModels,
  today: EpochDay,
): Market {
  const sales = selectSalesUntil(allSales, today);
  const isSample = sales.length > 0 && sales.every(sale => sale.isSample);
  return {
    today,
    work,
    sales: sales.filter(sale => sale.isSample === isSample),
    isSample,
    models: isSample ? models.sample : models.real,
  };
}

export function getPriceModel(
  { type }: CatalogPrinting,
  { models }: Market,
): PriceModel | null {
  return type === 'reproduction' ? models.reproduction : models.genuine;
}
