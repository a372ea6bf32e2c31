import type { Grade } from '@foldline/contract';
import { applyCompsRule } from './compsRule';
import type { Market } from './market';
import { isInCompWindow, selectMatchingSales } from './selectComps';
import type { DayEstimate, Item } from './types';

export function estimateValue(
  item: Item,
  grade: Grade,
  market: Market,
): DayEstimate | null {
  const comps = selectMatchingSales(item, market.sales).filter(sale =>
    isInCompWindow(sale, market.today),
  );
  const range = applyCompsRule(comps, grade);
  const evidence = { compCount: comps.length, isSample: market.isSample };
  return range && { ...range, ...evidence, method: 'comps' };
}
