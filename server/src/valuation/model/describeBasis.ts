import { formatCount } from '@foldline/contract';
import { normalizeCredit } from '../../catalog/credits';
import { getCalendarYear } from '../days';
import { getPriceModel, type Market } from '../market';
import { isInCompWindow } from '../selectComps';
import { getSum } from '../statistics';
import type { Copy } from '../types';
import { gatherEvidence, isCreditKnown } from './evidence';
import { hasPeers } from './peers';
import type { Evidence } from './predict';
import { isReproduction } from './soldPrintings';
import type { PriceModel } from './types';

const listFormat = new Intl.ListFormat('en-US');

function describeOwnSales({ ownSales, day }: Evidence): string | null {
  const [oldestSale] = ownSales;
  if (!oldestSale) return null;
  const phrase = `${formatCount(ownSales.length, 'sale')} of this printing`;
  if (isInCompWindow(oldestSale, day)) return phrase;
  const preposition = ownSales.length === 1 ? 'in' : 'since';
  return `${phrase} ${preposition} ${getCalendarYear(oldestSale.soldDay)} (at today’s prices)`;
}

function describeOtherPrintings({ otherPrintings }: Evidence): string | null {
  if (otherPrintings.length === 0) return null;
  const saleCount = getSum(otherPrintings.map(({ sales }) => sales.length));
  return `${formatCount(saleCount, 'sale')} of this title in other printings or sizes`;
}

function describeSimilarPosters(
  model: PriceModel,
  { identity }: Evidence,
): string {
  const noun = isReproduction(identity) ? 'reproductions' : 'posters';
  const credit = identity.work.credits.find(name =>
    isCreditKnown(model, normalizeCredit(name)),
  );
  if (credit) return `prices of ${noun} that credit ${credit}`;
  return hasPeers(model, identity) && identity.work.kind !== 'other'
    ? `prices of other ${identity.work.kind} ${noun}`
    : `prices of other ${noun}`;
}

/** One sentence for the user on what the model's estimate for `copy` used. */
export function describeBasis(copy: Copy, market: Market): string | null {
  const model = getPriceModel(copy.printing, market);
  if (!model) return null;
  const evidence = gatherEvidence(copy, market);
  const similarPosters = describeSimilarPosters(model, evidence);
  const sales = [
    describeOwnSales(evidence),
    describeOtherPrintings(evidence),
  ].filter(phrase => phrase !== null);
  return sales.length === 0
    ? `We have no comparable sale of this title, so this is based only on ${similarPosters}.`
    : `Based on ${listFormat.format([...sales, similarPosters])}.`;
}
