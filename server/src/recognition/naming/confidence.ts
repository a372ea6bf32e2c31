import { clamp, meanBy } from 'es-toolkit';
import { countLetters, getBlockSize, getKnownShare } from './layout/blocks';
import { getMargin } from './cues';
import type { Headline } from './layout/headline';
import type { PosterText } from './posterText';
import type { Region } from './names/spans';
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

/** In long edges of the sheet or photo. Signs and watermarks are smaller. */
const MIN_TITLE_WIDTH = 0.25;
const MIN_TITLE_SIZE = 0.03;
/** From an insert to a half sheet or a quad. */
const SHEET_ASPECT_RATIOS = { min: 0.33, max: 1.55 };
const SIGN_WORD =
  /\b(open|closed|exit|entrance|parking|one way|for (sale|rent|lease)|bank|atm|caf[eé]|restaurant|pizza|pizzeria|deli|diner|grill|bakery|pharmacy|liquors?|salon|barber|cleaners|laundry|motel|hotel|shop|store|market|realt(y|ors?))\b/i;

/** The shape of what the lines were read from. */
export interface Frame {
  /** Width divided by height of the sheet, or else of the photo. */
  aspectRatio: number;
  hasSheet: boolean;
}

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

function getWidth(regions: Region[]): number {
  return Math.max(...regions.map(({ box }) => box.width));
}

/** False for what may be a sign in a street or a label in a room. */
function isOnPoster(
  { subject, lead, headline }: ComposedTitle,
  poster: PosterText,
  frame: Frame,
): boolean {
  const { aspectRatio, hasSheet } = frame;
  const hasPosterShape =
    aspectRatio ===
    clamp(
      aspectRatio,
      SHEET_ASPECT_RATIOS.min,
      hasSheet ? SHEET_ASPECT_RATIOS.max : 1,
    );
  const hasPosterWords =
    subject !== null && getMargin(poster.cues, subject) >= 2;
  const width = getWidth(lead?.spans ?? headline?.rows ?? []);
  if (hasPosterWords) return hasPosterShape || width >= MIN_TITLE_WIDTH;
  if (lead) return width >= (hasPosterShape ? 0.5 : 1) * MIN_TITLE_WIDTH;
  return (
    headline !== null &&
    getBlockSize(headline.rows) >= MIN_TITLE_SIZE &&
    width >= (hasPosterShape ? 1 : 2) * MIN_TITLE_WIDTH &&
    !poster.rows.some(row => SIGN_WORD.test(row.text))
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
