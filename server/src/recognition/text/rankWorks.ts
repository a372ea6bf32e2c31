import {
  MATCH_CONFIDENCE,
  MAX_ALTERNATIVE_COUNT,
  MIN_CONFIDENCE,
} from '@foldline/contract';
import type { WorkMatch } from '../types';
import { isCorroborated } from './lookup/corroboration';
import { isTitleRead } from './lookup/matchTitle';
import { findTextEvidence, type TextEvidence } from './lookup/textEvidence';
import { findWorkById, type TextIndex } from './lookup/textIndex';
import { getTextOdds } from './lookup/textOdds';
import type { TextLine } from './types';

const MAX_CONFIDENCE = 0.995;
const MAX_UNCERTAIN_CONFIDENCE = MATCH_CONFIDENCE - 0.01;
/** Text answers below this are wrong too often to be shown as a match. */
const MIN_FIRM_TEXT_PROBABILITY = 0.8;
const MIN_LISTED_CONFIDENCE = 0.002;
const MIN_LISTED_CREDIT_WEIGHT = 0.5;
const MAX_LISTED_CREDIT_COUNT = 3;

/** The probability of a work from the picture alone. */
type PictureEvidence = Pick<WorkMatch, 'workId' | 'confidence'>;

function getMatchedText({ work, title, credits }: TextEvidence): string[] {
  const names = credits
    .filter(({ weight }) => weight >= MIN_LISTED_CREDIT_WEIGHT)
    .slice(0, MAX_LISTED_CREDIT_COUNT)
    .map(({ name }) => name);
  return isTitleRead(title) ? [work.title, ...names] : names;
}

/**
 * Fuses text and picture into a probability per work, best first. Both give
 * odds against one shared alternative: that the poster is not in the catalog.
 */
export function rankWorks(
  index: TextIndex,
  lines: TextLine[],
  pictures: PictureEvidence[],
): WorkMatch[] {
  const pictureWorks = pictures.flatMap(
    ({ workId }) => findWorkById(index, workId) ?? [],
  );
  const noPictureProbability = Math.max(
    1 - MAX_CONFIDENCE,
    pictures.reduce((rest, { confidence }) => rest - confidence, 1),
  );
  const texts = findTextEvidence(index, lines, pictureWorks);
  const candidates = texts.map(text => {
    const pictureProbability =
      pictures.find(({ workId }) => workId === text.work.id)?.confidence ?? 0;
    const pictureOdds = pictureProbability / noPictureProbability;
    // A noisy OR: either source can identify the work without the other.
    const odds = (1 + getTextOdds(text, texts)) * (1 + pictureOdds) - 1;
    return { text, odds, isArtworkMatch: pictureProbability >= MIN_CONFIDENCE };
  });
  const totalOdds = candidates.reduce((sum, { odds }) => sum + odds, 1);
  return candidates
    .filter(({ odds }) => odds / totalOdds >= MIN_LISTED_CONFIDENCE)
    .sort((a, b) => b.odds - a.odds)
    .slice(0, 1 + MAX_ALTERNATIVE_COUNT)
    .map(({ text, odds, isArtworkMatch }) => {
      const probability = odds / totalOdds;
      const mayBeFirm =
        isArtworkMatch ||
        (probability >= MIN_FIRM_TEXT_PROBABILITY &&
          isCorroborated(text, texts));
      return {
        workId: text.work.id,
        confidence: Math.min(
          probability,
          mayBeFirm ? MAX_CONFIDENCE : MAX_UNCERTAIN_CONFIDENCE,
        ),
        evidence: { isArtworkMatch, matchedText: getMatchedText(text) },
      };
    });
}
