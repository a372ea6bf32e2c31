import { FULLY_READ_SIMILARITY } from './lookup/matchTitle';
import type { TextEvidence } from './lookup/textEvidence';
import { rankWorks } from './rankWorks';

/** How far the text read so far identifies a work, in increasing order. */
export const CERTAINTY = { none: 0, likely: 1, firm: 2, conclusive: 3 };

const CONCLUSIVE = { minConfidence: 0.98, minCreditCount: 0.9 };
const MIN_FIRM_CONFIDENCE = 0.9;
const MIN_LIKELY_PROBABILITY = 0.5;

/** A value of `CERTAINTY`. */
export function getCertainty(texts: TextEvidence[]): number {
  const [best] = rankWorks(texts);
  const text = texts.find(({ work }) => work.id === best?.workId);
  if (!best || !text || best.probability < MIN_LIKELY_PROBABILITY)
    return CERTAINTY.none;
  const isFullyRead = text.title.similarity >= FULLY_READ_SIMILARITY;
  if (best.confidence < MIN_FIRM_CONFIDENCE)
    return isFullyRead ? CERTAINTY.likely : CERTAINTY.none;
  // An archive's title also quotes small print, which need not be read.
  if (!isFullyRead)
    return text.work.kind === 'movie' ? CERTAINTY.likely : CERTAINTY.firm;
  return best.confidence >= CONCLUSIVE.minConfidence &&
    text.creditCount >= CONCLUSIVE.minCreditCount
    ? CERTAINTY.conclusive
    : CERTAINTY.firm;
}
