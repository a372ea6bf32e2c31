import { meanBy } from 'es-toolkit';
import { countLetters, getBlockSize, getKnownShare } from './layout/blocks';
import { getMargin } from './cues';
import type { Headline } from './layout/headline';
import { isOnPoster, type Frame } from './isOnPoster';
import type { PosterText } from './posterText';
import type { ComposedTitle } from './subjects/composeTitle';

/** What each feature of a headline adds to the log odds that it is the title. */
const HEADLINE_WEIGHTS = {
  intercept: 2,
  unknownWordShare: -1.5,
  readingDoubt: -8,
  rivalShare: -1.5,
  isShort: -1.5,
  isOtherRole: -2,
  hasNoSubject: -0.5,
};
const MAX_LEAD_LOG_ODDS = 3;

function getHeadlineLogOdds(
  { rows, role, rivalShare }: Headline,
  hasSubject: boolean,
): number {
  const features: Record<keyof typeof HEADLINE_WEIGHTS, number | boolean> = {
    intercept: 1,
    unknownWordShare: 1 - getKnownShare(rows),
    readingDoubt: 1 - meanBy(rows, row => row.confidence),
    rivalShare,
    isShort: countLetters(rows) < 6,
    isOtherRole: role !== 'text',
    hasNoSubject: !hasSubject,
  };
  return Object.entries(HEADLINE_WEIGHTS).reduce(
    (sum, [name, weight]) =>
      sum + weight * Number(features[name as keyof typeof features]),
    0,
  );
}

/** The probability that `composed` names a poster, if the catalog lacks it. */
export function getTitleProbability(
  composed: ComposedTitle,
  poster: PosterText,
  frame: Frame,
): number {
  const { subject, lead, headline } = composed;
  let logOdds = -Infinity;
  if (lead && subject) {
    logOdds = Math.min(
      MAX_LEAD_LOG_ODDS,
      lead.logOdds + getMargin(poster.cues, subject),
    );
  } else if (headline) {
    logOdds = getHeadlineLogOdds(headline, subject !== null);
  }
  return isOnPoster(composed, poster, frame) ? 1 / (1 + Math.exp(-logOdds)) : 0;
}
