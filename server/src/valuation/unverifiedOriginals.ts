import { median, memoize, partition } from 'es-toolkit';
import type { Identity } from '../catalog/types';
import { adjustPrice } from './compsRule';
import {
  isLearnable,
  isReproduction,
  MODEL_GRADE,
} from './model/soldPrintings';
import { getPrior } from './prior/priorPrice';
import { REPRODUCTION_CENTS } from './prior/typicalPrices';
import type { IdentifiedSale, SaleRecord } from './types';

/** Up to this multiple of the reproductions' median, a price is like theirs. */
const REPRODUCTION_PRICE_MULTIPLE = 3;
const MIN_SHARE_OF_EVIDENCE = 0.1;

/**
 * The lower median of the printing's guide price and `otherSales`: its own if it
 * has any, else its work's, scaled. Lower, so that one high price flags nothing.
 */
function getEvidenceCents(
  identity: Identity,
  otherSales: readonly IdentifiedSale[],
): number {
  const prior = getPrior(identity);
  const ofPrinting = otherSales.filter(
    sale => sale.identity.printing.id === identity.printing.id,
  );
  const prices = (ofPrinting.length > 0 ? ofPrinting : otherSales)
    .map(
      sale =>
        (adjustPrice(sale, MODEL_GRADE) * prior.cents) /
        getPrior(sale.identity).cents,
    )
    .concat(prior.source === 'guide' ? prior.cents : [])
    .sort((first, second) => first - second);
  return prices[Math.floor((prices.length - 1) / 2)] ?? 0;
}

/**
 * Takes the printing from each of one work's `sales` that only its seller calls
 * an original, and whose price says otherwise.
 */
export function flagUnverifiedOriginals(sales: SaleRecord[]): SaleRecord[] {
  if (!sales.some(sale => sale.isUnvouched)) return sales;
  const [reproductions, genuineSales] = partition(
    sales.filter(isLearnable),
    sale => isReproduction(sale.identity),
  );
  const reproductionCents =
    reproductions.length > 0
      ? median(reproductions.map(sale => sale.priceCents))
      : 0;
  const maxSuspectCents =
    Math.max(reproductionCents, REPRODUCTION_CENTS) *
    REPRODUCTION_PRICE_MULTIPLE;
  const [suspects, otherSales] = partition(
    genuineSales,
    sale => sale.isUnvouched && sale.priceCents <= maxSuspectCents,
  );
  if (suspects.length === 0) return sales;
  const getMinCents = memoize(
    (identity: Identity) =>
      getEvidenceCents(identity, otherSales) * MIN_SHARE_OF_EVIDENCE,
    { getCacheKey: identity => identity.printing.id },
  );
  const unverified = new Set<SaleRecord>(
    suspects.filter(
      sale => adjustPrice(sale, MODEL_GRADE) < getMinCents(sale.identity),
    ),
  );
  return sales.map(sale =>
    unverified.has(sale)
      ? { ...sale, identity: null, doubt: 'unverified_original' }
      : sale,
  );
}
