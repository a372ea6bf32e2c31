import type { Market } from '../market';
import type { Copy } from '../types';
import { getCreditKeys, getFeatureKey } from './features';
import { hasPeers } from './peers';
import { MAX_OWN_SALE_COUNT, type Evidence } from './predict';
import { groupByPrinting, isLearnable, isReproduction } from './soldPrintings';
import type { PriceModel } from './types';

/** Never takes a reproduction's sale for a genuine printing, or the reverse. */
export function gatherEvidence({ printing }: Copy, market: Market): Evidence {
  const identity = { work: market.work, printing };
  const soldPrintings = groupByPrinting(
    market.sales.filter(isLearnable),
  ).filter(sold => isReproduction(sold.identity) === isReproduction(identity));
  const own = soldPrintings.find(
    sold => sold.identity.printing.id === printing.id,
  );
  return {
    identity,
    day: market.today,
    ownSales: own?.sales.slice(-MAX_OWN_SALE_COUNT) ?? [],
    otherPrintings: soldPrintings.filter(sold => sold !== own),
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
  const { identity, ownSales, otherPrintings } = evidence;
  if (ownSales.length > 0) return true;
  // With no sale of any re-release, the model would price one as an original.
  if (!model.weights.has(getFeatureKey('type', identity.printing.type)))
    return false;
  return (
    otherPrintings.length > 0 ||
    getCreditKeys(identity).some(key => isCreditKnown(model, key)) ||
    hasPeers(model, identity)
  );
}
