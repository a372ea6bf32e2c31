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
  const range = compsRange
    ? { ...compsRange, source: 'sales' as const }
    : applyPriceModel(valuedCopy, market);
  return (
    range && {
      ...range,
      compCount: comps.length,
      ownCompCount: comps.filter(comp => comp.isOwn).length,
      method: compsRange ? 'comps' : 'model',
      isSample: isSample && range.source === 'sales',
    }
  );
}
