import type { Printing } from '@foldline/contract';
import { estimateValue } from '../estimate';
import { getMarketItem, type Market } from '../market';
import { rateRarity } from '../rarity';
import type { Subject } from '../types';
import { getHowToTell } from './howToTell';
import { getLabel } from './labels';
import { applyPrinting, type PrintingOption } from './options';

/** Labels `option` among `options` and values it at the subject's grade. */
export function describePrinting(
  option: PrintingOption,
  options: readonly PrintingOption[],
  subject: Subject,
  market: Market,
  now: Date,
): Printing {
  const copy = applyPrinting(subject, option);
  const estimate = estimateValue(
    getMarketItem(copy, market),
    subject.conditionGrade,
    market,
  );
  return {
    id: option.id,
    type: option.type,
    label: getLabel(option, options),
    year: option.year,
    edition: option.edition,
    sizeLabel: option.sizeLabel,
    ...rateRarity(copy, market),
    howToTell: getHowToTell(option, market.work?.kind ?? subject.kind),
    estimate: estimate && { ...estimate, computedAt: now.toISOString() },
  };
}
