import { meanBy } from 'es-toolkit';
import {
  getBlockSize,
  getKnownShare,
  getWords,
  isClearlyRead,
} from './layout/blocks';
import { MAX_SMALL_PRINT_SIZE } from './layout/rows';
import { isFragment } from './layout/slogan';
import { getMargin, type Subject } from './cues';
import type { Headline } from './layout/headline';
import { isOnPoster, type Frame } from './isOnPoster';
import type { PosterText } from './posterText';
import type { ComposedTitle } from './subjects/composeTitle';

/** What each feature of a headline adds to the log odds that it is the title. */
const HEADLINE_WEIGHTS = {
  intercept: 2.6,
  unknownWordShare: -2.2,
  readingDoubt: -12,
  rivalShare: -2,
  isFragment: -1.5,
  isLong: -1,
  isOtherRole: -1.5,
  // Then the real headline is probably a logo that was not read.
  isSmallPrint: -2.5,
  hasNoSubject: -0.8,
  // Most films are listed, so one that the lookup missed was probably misread.
  isFilm: -1.8,
};
const MAX_USUAL_WORD_COUNT = 10;
const MAX_LEAD_LOG_ODDS = 3;

function getHeadlineLogOdds(
  { rows, role, rivalShare }: Headline,
  subject: Subject | null,
): number {
  // A band's name is often short, and no English word.
  const isBandName = subject === 'concert' && isClearlyRead(rows);
  const features: Record<keyof typeof HEADLINE_WEIGHTS, number | boolean> = {
    intercept: 1,
    unknownWordShare: isBandName ? 0 : 1 - getKnownShare(rows),
    readingDoubt: 1 - meanBy(rows, row => row.confidence),
    rivalShare,
    isFragment: !isBandName && isFragment(rows),
    isLong: getWords(rows).length > MAX_USUAL_WORD_COUNT,
    isOtherRole: role !== 'text',
    isSmallPrint: getBlockSize(rows) <= MAX_SMALL_PRINT_SIZE,
    hasNoSubject: subject === null,
    isFilm: subject === 'film',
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
    logOdds = getHeadlineLogOdds(headline, subject);
  }
  return isOnPoster(composed, poster, frame) ? 1 / (1 + Math.exp(-logOdds)) : 0;
}
