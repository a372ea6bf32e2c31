import type { Printing } from '@foldline/contract';
import { estimateValue } from '../estimate';
import { getMarketItem, type Market } from '../market';
import { estimateRarity } from '../rarity';
import type { Subject } from '../types';
import { getHowToTell } from './howToTell';
import { getLabel } from './labels';
import {
  applyPrinting,
  createOption,
  findOption,
  getCatalogOptions,
  type PrintingOption,
} from './options';

export type RarityRating = Pick<Printing, 'rarity' | 'isRarityEstimated'>;

/** The catalog's rarity for the subject's printing, else the estimated one. */
export function rateRarity(subject: Subject, market: Market): RarityRating {
  const catalogRarity = findOption(
    getCatalogOptions(market.work),
    createOption(subject),
  )?.rarity;
  return {
    rarity:
      catalogRarity ?? estimateRarity(getMarketItem(subject, market), market),
    isRarityEstimated: !catalogRarity,
  };
}

/** Labels each option and values it at the subject's grade. */
export function describePrintings(
  options: readonly PrintingOption[],
  subject: Subject,
  market: Market,
  now: Date,
): Printing[] {
  return options.map(option => {
    const copy = applyPrinting(subject, option);
    const item = getMarketItem(copy, market);
    const estimate = estimateValue(item, subject.conditionGrade, market);
    return {
      id: option.id,
      type: option.type,
      label: getLabel(option, options),
      year: option.year,
      edition: option.edition,
      sizeLabel: option.sizeLabel,
      ...rateRarity(copy, market),
      howToTell: getHowToTell(option, subject.kind),
      estimate: estimate && { ...estimate, computedAt: now.toISOString() },
    };
  });
}
