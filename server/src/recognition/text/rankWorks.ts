import { MAX_ALTERNATIVE_COUNT, MIN_CONFIDENCE } from '@foldline/contract';
import type { WorkMatch } from '../types';
import { findTextEvidence, type TextEvidence } from './lookup/textEvidence';
import { findWorkById, type TextIndex } from './lookup/textIndex';
import { getTextOdds, isCorroborated } from './lookup/textOdds';
import type { TextLine } from './types';

const MIN_LISTED_CONFIDENCE = 0.002;

export type PictureEvidence = Pick<WorkMatch, 'workId' | 'confidence'>;

function getMatchedText({
  work,
  titleSimilarity,
  credits,
}: TextEvidence): string[] {
  const names = credits
    .filter(({ weight }) => weight >= 0.5)
    .map(({ name }) => name);
  return titleSimilarity >= 0.6 ? [work.title, ...names] : names;
}

export function rankWorks(
  index: TextIndex,
  lines: TextLine[],
  pictures: PictureEvidence[],
): WorkMatch[] {
  const pictureWorks = pictures.flatMap(
    ({ workId }) => findWorkById(index, workId) ?? [],
  );
  const rest = Math.max(
    1e-4,
    1 - pictures.reduce((sum, { confidence }) => sum + confidence, 0),
  );
  const candidates = findTextEvidence(index, lines, pictureWorks).map(text => {
    const picture =
      pictures.find(({ workId }) => workId === text.work.id)?.confidence ?? 0;
    return {
      text,
      picture,
      odds: (1 + getTextOdds(text)) * (1 + picture / rest) - 1,
    };
  });
  const total = candidates.reduce((sum, { odds }) => sum + odds, 1);
  return candidates
    .map(({ text, picture, odds }) => ({
      workId: text.work.id,
      confidence: Math.min(
        odds / total,
        picture >= MIN_CONFIDENCE || isCorroborated(text) ? 0.999 : 0.49,
      ),
      evidence: {
        isArtworkMatch: picture >= MIN_CONFIDENCE,
        matchedText: getMatchedText(text),
      },
    }))
    .filter(({ confidence }) => confidence >= MIN_LISTED_CONFIDENCE)
    .sort((a, b) => b.confidence - a.confidence)
    .slice(0, 1 + MAX_ALTERNATIVE_COUNT);
}
