import {
  MATCH_CONFIDENCE,
  MAX_ALTERNATIVE_COUNT,
  MIN_CONFIDENCE,
} from '@foldline/contract';
import { sumBy } from 'es-toolkit';
import type { WorkMatch } from '../types';
import { isContradicted, isCorroborated } from './lookup/corroboration';
import { getMatchedText } from './lookup/matchedText';
import { type TextEvidence } from './lookup/textEvidence';
import { getTextOdds } from './lookup/textOdds';

export const MAX_TEXT_CONFIDENCE = 0.995;
const MAX_UNCERTAIN_CONFIDENCE = MATCH_CONFIDENCE - 0.01;
/** Text answers below this are wrong too often to be shown as a match. */
const MIN_FIRM_PROBABILITY = 0.72;
/** The share of a title's score that weighs between similar designs. */
const DESIGN_TITLE_WEIGHT = 0.3;
const DESIGN_YEAR_LOG_ODDS = 2;
const MIN_LISTED_CONFIDENCE = 0.002;

export interface RankedMatch extends WorkMatch {
  /** `confidence` before it is capped for a match without corroboration. */
  probability: number;
}

/** The probability of a work from the picture alone. */
type PictureEvidence = Pick<WorkMatch, 'workId' | 'confidence'>;

/**
 * Posters of one tour share their artwork. The words and years that differ
 * between them divide the picture's probability anew.
 */
function weighDesigns(
  pictures: PictureEvidence[],
  texts: TextEvidence[],
): Map<string, number> {
  const designs = pictures.flatMap(({ workId, confidence }) => {
    const text = texts.find(({ work }) => work.id === workId);
    if (!text || confidence < MIN_CONFIDENCE) return [];
    const logOdds =
      DESIGN_TITLE_WEIGHT * text.title.score +
      DESIGN_YEAR_LOG_ODDS * Number(text.hasSameYear);
    return { workId, confidence, weight: confidence * Math.exp(logOdds) };
  });
  const scale =
    sumBy(designs, design => design.confidence) /
    sumBy(designs, design => design.weight);
  return new Map([
    ...pictures.map(({ workId, confidence }) => [workId, confidence] as const),
    ...designs.map(({ workId, weight }) => [workId, weight * scale] as const),
  ]);
}

/**
 * Fuses text and picture into a probability per work, best first. Both give
 * odds against one shared alternative: that the poster is not in the catalog.
 * `texts` must hold the evidence for each work of `pictures`.
 */
export function rankWorks(
  texts: TextEvidence[],
  pictures: PictureEvidence[] = [],
): RankedMatch[] {
  const pictureProbabilities = weighDesigns(pictures, texts);
  const noPictureProbability = Math.max(
    1 - MAX_TEXT_CONFIDENCE,
    1 - sumBy(pictures, ({ confidence }) => confidence),
  );
  const candidates = texts.map(text => {
    const pictureProbability = pictureProbabilities.get(text.work.id) ?? 0;
    const pictureOdds = pictureProbability / noPictureProbability;
    // A noisy OR: either source can identify the work without the other.
    const odds = (1 + getTextOdds(text, texts)) * (1 + pictureOdds) - 1;
    return { text, odds, pictureProbability };
  });
  const totalOdds = 1 + sumBy(candidates, ({ odds }) => odds);
  return candidates
    .filter(({ odds }) => odds / totalOdds >= MIN_LISTED_CONFIDENCE)
    .sort(
      (a, b) =>
        b.odds - a.odds || (a.text.work.year ?? 0) - (b.text.work.year ?? 0),
    )
    .slice(0, 1 + MAX_ALTERNATIVE_COUNT)
    .map(({ text, odds, pictureProbability }) => {
      const probability = odds / totalOdds;
      const pictureConfidence =
        pictures.find(({ workId }) => workId === text.work.id)?.confidence ?? 0;
      const isArtworkMatch = pictureConfidence >= MIN_CONFIDENCE;
      const isSupported =
        pictureConfidence >= MATCH_CONFIDENCE ||
        (probability >= MIN_FIRM_PROBABILITY &&
          (pictureProbability >= MATCH_CONFIDENCE ||
            isCorroborated(text, texts, isArtworkMatch)));
      const mayBeFirm = isSupported && !isContradicted(text, texts);
      return {
        workId: text.work.id,
        probability,
        confidence: Math.min(
          probability,
          mayBeFirm ? MAX_TEXT_CONFIDENCE : MAX_UNCERTAIN_CONFIDENCE,
        ),
        evidence: { isArtworkMatch, matchedText: getMatchedText(text) },
      };
    });
}
