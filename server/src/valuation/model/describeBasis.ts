import { formatCount } from '@foldline/contract';
import { normalizeCredit } from '../../catalog/credits';
import { getCalendarYear } from '../days';
import { isReproduction } from '../items';
import { getPriceModel, type Market } from '../market';
import { isInCompWindow } from '../selectComps';
import { getSum } from '../statistics';
import type { Item } from '../types';
import { gatherEvidence, isCreditKnown } from './evidence';
import { hasPeers } from './peers';
import type { Evidence } from './predict';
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
  { item }: Evidence,
  credits: readonly string[],
): string {
  const noun = isReproduction(item) ? 'reproductions' : 'posters';
  const credit = credits.find(name =>
    isCreditKnown(model, normalizeCredit(name)),
  );
  if (credit) return `prices of ${noun} that credit ${credit}`;
  return hasPeers(model, item) && item.kind !== 'other'
    ? `prices of other ${item.kind} ${noun}`
    : `prices of other ${noun}`;
}

/** One sentence for the user on what the model's estimate for `item` used. */
export function describeBasis(
  item: Item,
  credits: readonly string[],
  market: Market,
): string | null {
  const model = getPriceModel(item, market);
  if (!model) return null;
  const evidence = gatherEvidence(item, market);
  const similarPosters = describeSimilarPosters(
    model,
    evidence,
    credits.length > 0 ? credits : (market.work?.credits ?? []),
  );
  const sales = [
    describeOwnSales(evidence),
    describeOtherPrintings(evidence),
  ].filter(phrase => phrase !== null);
  return sales.length === 0
    ? `We have no comparable sale of this title, so this is based only on ${similarPosters}.`
    : `Based on ${listFormat.format([...sales, similarPosters])}.`;
}
