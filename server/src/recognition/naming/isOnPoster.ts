import { sumBy } from 'es-toolkit';
import { getQuadSize, type Size } from '../sheet/quad';
import type { PosterReading } from '../text/readPoster';
import { getMargin, MIN_SUBJECT_SCORE } from './cues';
import { getWords } from './layout/blocks';
import type { Region } from './names/spans';
import type { PosterText } from './posterText';
import type { ComposedTitle } from './subjects/composeTitle';
import { isCommonWord } from './words/vocabulary';

/** In long edges of the sheet or photo. Signs and watermarks are smaller. */
const MIN_TITLE_EXTENT = 0.25;
const MIN_TITLE_LETTER_SIZE = 0.03;
/** From an insert to a half sheet or a quad. */
const SHEET_ASPECT_RATIOS = { min: 0.33, max: 1.6 };
/** A streetcar card is 21 by 11 inches. */
const MAX_BANNER_ASPECT_RATIO = 2;
const SIGN_WORD =
  /\b(open|closed|exit|entrance|parking|one way|for (sale|rent|lease)|bank|atm|caf[eé]|restaurant|pizza|pizzeria|deli|diner|grill|bakery|pharmacy|liquors?|salon|barber|cleaners|laundry|motel|hotel|shop|store|market|realt(y|ors?))\W*$/i;
const MAX_SIGN_WORD_COUNT = 12;
const MIN_PHRASE_WORD_COUNT = 4;

/** The shape of what the lines were read from. */
export interface Frame {
  /** Width divided by height of the sheet, or else of the photo. */
  aspectRatio: number;
  hasSheet: boolean;
}

/** A photo that was only rotated has a `sheet` too, but no `aspectRatio`. */
export function getFrame(
  { sheet, aspectRatio }: PosterReading,
  photo: Size,
): Frame {
  const { width, height } = sheet ? getQuadSize(sheet) : photo;
  return {
    aspectRatio: aspectRatio ?? width / height,
    hasSheet: aspectRatio !== null,
  };
}

/** The width of a stack of rows, or more for a short word in tall letters. */
function getExtent(regions: Region[]): number {
  return Math.max(
    sumBy(regions, ({ box }) => box.height),
    ...regions.map(({ box }) => Math.max(box.width, 3 * box.height)),
  );
}

function readsLikeSign({ rows }: PosterText): boolean {
  return (
    getWords(rows).length <= MAX_SIGN_WORD_COUNT &&
    rows.some(row => SIGN_WORD.test(row.text))
  );
}

/** In multiples of MIN_TITLE_EXTENT. A shop front seldom bears a whole phrase. */
function getMinLandscapeExtent({ rows }: PosterText): number {
  const largeRows = rows.filter(
    row => row.letterSize >= 0.7 * MIN_TITLE_LETTER_SIZE,
  );
  const wordCount = getWords(largeRows).filter(isCommonWord).length;
  return wordCount >= MIN_PHRASE_WORD_COUNT ? 1.3 : 2;
}

/** False for what may be a sign in a street or a label in a room. */
export function isOnPoster(
  { subject, lead, headline }: ComposedTitle,
  poster: PosterText,
  { aspectRatio, hasSheet }: Frame,
): boolean {
  const { min, max } = SHEET_ASPECT_RATIOS;
  // A landscape photo with no outline of a sheet is more often of a scene.
  const hasPosterShape =
    aspectRatio >= min && aspectRatio <= (hasSheet ? max : 1);
  const extent =
    Math.max(getExtent(lead?.spans ?? []), getExtent(headline?.rows ?? [])) /
    MIN_TITLE_EXTENT;
  if (subject && getMargin(poster.cues, subject) >= MIN_SUBJECT_SCORE) {
    return hasPosterShape || extent >= 1;
  }
  // Gig posters often set the band's name small.
  if (lead && hasPosterShape) return extent >= 0.5 && !readsLikeSign(poster);
  return (
    aspectRatio <= (hasSheet ? MAX_BANNER_ASPECT_RATIO : max) &&
    extent >= (hasPosterShape ? 1 : getMinLandscapeExtent(poster)) &&
    (lead !== null ||
      (headline?.rows ?? []).some(
        row => row.letterSize >= MIN_TITLE_LETTER_SIZE,
      )) &&
    !readsLikeSign(poster)
  );
}
