import { applyCompsRule } from './compsRule';
import type { Market } from './market';
import { applyPriceModel } from './model/applyModel';
import { getValuedCopy, selectComps } from './selectComps';
import type { Copy, DayEstimate } from './types';

/** The comps rule where it applies, else the price model, else null. */
export function estimateValue(copy: Copy, market: Market): DayEstimate | null {
  const { sales, today, isSample } = market;
  const valuedCopy = getValuedCopy(copy, sales, today);
  const comps = selectComps(valuedCopy, sales, today);
  const compsRange = applyCompsRule(comps, copy.grade);
  const range = compsRange ?? applyPriceModel(valuedCopy, market);
  return (
    range && {
      ...range,
      compCount: comps.length,
      method: compsRange ? 'comps' : 'model',
      source: 'sales',
      isSample,
    }
  );
}
