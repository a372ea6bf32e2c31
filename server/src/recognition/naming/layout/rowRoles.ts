import { getReadingGap } from '../../text/layout';
import { VENUE_WORD, type Subject } from '../cues';
import { hasDate } from '../dates';
import { selectPlaces, type PosterText } from '../posterText';
import type { Row } from './rows';
import { isSpannedBy } from '../names/spans';
import { isCommonWord } from '../words/vocabulary';

/** `text` is whatever is not known to be something other than a headline. */
export type RowRole = 'text' | 'cast' | 'venue' | 'detail';

/** In line heights. */
const MAX_ADJACENT_ROW_GAP = 0.5;
const MIN_NAME_LIST_WORD_COUNT = 4;

// The patterns are for lower-case text.
const SCHEDULE =
  /^\W*(?:(?:start(?:s|ing)?|open(?:s|ing)|begin(?:s|ning)|thru|nightly|tonight|only|coming|soon|now playing|an evening with|in concert|in person|this (?:summer|fall|christmas)|(?:mon|tues|wednes|thurs|fri|satur|sun)days?|mon|tues?|thurs?|fri)\W*)+$|\d ?[ap]\.? ?m\b|\d:\d\d|[$¢]|admission|tickets/;
const ADDRESS = /\d.* (?:st|street|ave|avenue|blvd)\b|www|\.(?:com|org|net)\b/;
const INSTRUCTION =
  /^for (?:(?:more|further|full) )?(?:information|details|particulars|reservations)/;
const CREDIT =
  /(?:directed|produced|written|story|play|color|released|^art|artwork|poster|design|designed|printed) ?by|starring|featuring|presents?\b|production|^an? .* (?:picture|film|release)\W*$|\ba film\b|pictures|\bdolby|technicolor|cinemascope|vistavision|panavision|warner ?bro|paramount|goldwyn|^(?:(?:walt|disney|pixar|dream ?works)\W*)+$|^based ?on|in (?:theaters|theatres|cinemas)|academy award|^by |sponsored|auspices|works progress|^federal (?:theat|music)|(?:art|music) project$/;

/** "PARK" above "PLAYHOUSE", or "GRAND" above "OPERA" and "HOUSE". */
function isAboveVenueWord(row: Row, rows: Row[]): boolean {
  const findNext = (upper: Row) =>
    rows.find(lower => getReadingGap(upper, lower) <= MAX_ADJACENT_ROW_GAP);
  const next = findNext(row);
  const textBelow = next
    ? `${next.text} ${findNext(next)?.text ?? ''}`.toLowerCase()
    : '';
  return (
    row.words.length <= 2 &&
    (textBelow.search(VENUE_WORD) === 0 ||
      `${row.words.at(-1)} ${textBelow}`.search(VENUE_WORD) === 0)
  );
}

/** "NOV." above "12". */
function startsDate(row: Row, rows: Row[]): boolean {
  return (
    row.words.length === 1 &&
    rows.some(
      next =>
        getReadingGap(row, next) <= MAX_ADJACENT_ROW_GAP &&
        !hasDate(next.text) &&
        hasDate(`${row.text} ${next.text}`),
    )
  );
}

function isVenue(row: Row, { names, rows }: PosterText): boolean {
  const venueSpans = selectPlaces(names, 'venues').flatMap(
    venue => venue.spans,
  );
  return (
    VENUE_WORD.test(row.text.toLowerCase()) ||
    isSpannedBy([row], venueSpans) ||
    isAboveVenueWord(row, rows)
  );
}

function isCast(
  row: Row,
  { cast: { members, surnames } }: PosterText,
): boolean {
  // A title of that length has a common or a short word, in any language.
  const isNameList =
    row.words.length >= MIN_NAME_LIST_WORD_COUNT &&
    row.words.every(word => word.length > 3 && !isCommonWord(word));
  return (
    isNameList ||
    isSpannedBy(
      [row],
      [...members.flatMap(member => member.spans), ...surnames],
    )
  );
}

export function getRowRole(
  row: Row,
  poster: PosterText,
  subject: Subject | null,
): RowRole {
  const text = row.text.toLowerCase();
  if (
    hasDate(text) ||
    startsDate(row, poster.rows) ||
    [SCHEDULE, ADDRESS, INSTRUCTION, CREDIT].some(pattern => pattern.test(text))
  )
    return 'detail';
  if ((subject === 'film' || subject === null) && isCast(row, poster))
    return 'cast';
  return subject !== 'film' && isVenue(row, poster) ? 'venue' : 'text';
}
