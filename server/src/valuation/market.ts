import { partition } from 'es-toolkit';
import type { CatalogPrinting } from '../catalog/types';
import type { EpochDay } from './days';
import { UNFITTED_MODEL } from './model/defaults';
import { getSegmentKey } from './model/soldPrintings';
import type { PriceModel, PriceModels, SegmentModels } from './model/types';
import { selectSalesUntil } from './selectComps';
import type { SaleRecord, WorkSales } from './types';
import { flagUnverifiedOriginals } from './unverifiedOriginals';

/** One work's sales up to `today`. Those that count are all real, or all samples. */
export interface Market extends WorkSales {
  today: EpochDay;
  isSample: boolean;
  models: SegmentModels;
}

/** Samples that only a user's own sales displace stay visible, as left out. */
function excludeSamples(sales: SaleRecord[]): SaleRecord[] {
  const [samples, realSales] = partition(sales, sale => sale.isSample);
  if (samples.length === 0 || !realSales.every(sale => sale.isOwn)) {
    return realSales;
  }
  return sales.map(sale =>
    sale.isSample ? { ...sale, identity: null, doubt: 'sample' } : sale,
  );
}

/** Samples price only a work that has sample sales and no real one. */
export function createMarket(
  workSales: WorkSales,
  models: PriceModels,
  today: EpochDay,
): Market {
  const sales = selectSalesUntil(workSales.sales, today);
  const isSample = sales.length > 0 && sales.every(sale => sale.isSample);
  return {
    ...workSales,
    today,
    sales: flagUnverifiedOriginals(isSample ? sales : excludeSamples(sales)),
    isSample,
    models: isSample ? models.sample : models.real,
  };
}

export function getPriceModel(
  printing: CatalogPrinting,
  { work, models }: Market,
): PriceModel {
  return models.get(getSegmentKey({ work, printing })) ?? UNFITTED_MODEL;
}
