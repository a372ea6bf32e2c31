import type { Grade } from '@foldline/contract';
import { applyCompsRule } from './compsRule';
import type { Market } from './market';
import { applyPriceModel } from './model/applyModel';
import { isInCompWindow, selectMatchingSales } from './selectComps';
import type { DayEstimate, Item } from './types';

/** The comps rule where it applies, else the price model, else null. */
export function estimateValue(
  item: Item,
  grade: Grade,
  market: Market,
): DayEstimate | null {
  const comps = selectMatchingSales(
    item,
    market.sales.filter(sale => isInCompWindow(sale, market.today)),
  );
  const compsRange = applyCompsRule(comps, grade);
  const range = compsRange ?? applyPriceModel(item, grade, market);
  return (
    range && {
      ...range,
      compCount: comps.length,
      method: compsRange ? 'comps' : 'model',
      isSample: market.isSample,
    }
  );
}
