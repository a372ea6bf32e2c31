import { areKindsCompatible } from '../../catalog/compatibility';
import { normalizeCredit } from '../../catalog/credits';
import { getItemType, hasOtherArtist, isReproduction } from '../items';
import type { Market } from '../market';
import { isYearPlausible } from '../resolveWork';
import { selectMatchingSales } from '../selectComps';
import type { Item, SaleRecord } from '../types';
import { getFeatureKey } from './features';
import { hasPeers } from './peers';
import { MAX_OWN_SALE_COUNT, type Evidence } from './predict';
import { groupByPrinting, isLearnable } from './soldPrintings';
import type { PriceModel } from './types';

/** Tells another printing from a remake or a namesake. */
function isSameWork(item: Item, sold: Item): boolean {
  if (hasOtherArtist(item, sold)) return false;
  if (item.workId !== null && sold.workId !== null)
    return item.workId === sold.workId;
  return (
    areKindsCompatible(item.kind, sold.kind) &&
    (isYearPlausible(item, sold.year) || isYearPlausible(sold, item.year))
  );
}

/** Fills in the kind and credits that a typed title lacks. */
function completeItem(
  item: Item,
  workSales: readonly SaleRecord[],
  { work }: Market,
): Item {
  const sources = [
    item,
    {
      kind: work?.kind ?? null,
      creditKeys: work?.credits.map(normalizeCredit) ?? [],
    },
    ...workSales.map(sale => sale.item),
  ];
  return {
    ...item,
    kind:
      sources.find(({ kind }) => kind !== null && kind !== 'other')?.kind ??
      item.kind,
    creditKeys:
      sources.find(({ creditKeys }) => creditKeys.length > 0)?.creditKeys ?? [],
  };
}

/** Never takes a reproduction's sale for a genuine printing, or the reverse. */
export function gatherEvidence(item: Item, market: Market): Evidence {
  const sales = market.sales.filter(
    sale =>
      isLearnable(sale) && isReproduction(sale.item) === isReproduction(item),
  );
  const ownSales = new Set(selectMatchingSales(item, sales));
  const otherSales = sales.filter(
    sale =>
      !ownSales.has(sale) &&
      isSameWork(item, sale.item) &&
      // A signed copy's price is weak evidence for an unsigned one.
      (item.isSigned || !sale.item.isSigned),
  );
  return {
    item: completeItem(item, [...ownSales, ...otherSales], market),
    day: market.today,
    ownSales: [...ownSales].slice(-MAX_OWN_SALE_COUNT),
    otherPrintings: groupByPrinting(otherSales),
  };
}

export function isCreditKnown(model: PriceModel, creditKey: string): boolean {
  return model.weights.has(getFeatureKey('credit', creditKey));
}

/** False when a prediction would be only the average of unrelated sales. */
export function isEvidenceRelevant(
  model: PriceModel,
  evidence: Evidence,
): boolean {
  const { item, ownSales, otherPrintings } = evidence;
  if (ownSales.length > 0) return true;
  // With no sale of any re-release, the model would price one as an original.
  if (!model.weights.has(getFeatureKey('type', getItemType(item))))
    return false;
  return (
    otherPrintings.length > 0 ||
    item.creditKeys.some(key => isCreditKnown(model, key)) ||
    hasPeers(model, item)
  );
}
