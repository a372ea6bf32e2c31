import { VENUE_WORD } from './cues';
import { hasDate } from './dates';
import { selectPlaces, type PosterText } from './posterText';
import type { Row } from './rows';
import { isSpannedBy } from './spans';

/** `text` is whatever is not known to be something other than a headline. */
export type RowRole = 'text' | 'cast' | 'venue' | 'detail';

// The patterns are for lower-case text.
const SCHEDULE =
  /^\W*(?:(?:start(?:s|ing)|open(?:s|ing)|begin(?:s|ning)|thru|nightly|tonight|only|coming|soon|now playing|this (?:summer|fall|christmas)|(?:mon|tues|wednes|thurs|fri|satur|sun)days?)\W*)+$|\d ?[ap]\.? ?m\b|\d:\d\d|[$¢]|admission|tickets/;
const ADDRESS = /\d.* (?:st|street|ave|avenue|blvd)\b|www|\.(?:com|org|net)\b/;
const FILM_CREDIT =
  /(?:directed|produced|written|story|play|color|released) ?by|starring|featuring|presents?\b|production|^an? .* (?:picture|film|release)\W*$|\ba film\b|pictures|technicolor|cinemascope|vistavision|panavision|warner ?bro|paramount|goldwyn|in (?:theaters|theatres|cinemas)|academy award/;

export function getRowRole(
  row: Row,
  poster: PosterText,
  isFilm: boolean,
): RowRole {
  const text = row.text.toLowerCase();
  if (
    hasDate(text) ||
    SCHEDULE.test(text) ||
    ADDRESS.test(text) ||
    FILM_CREDIT.test(text)
  ) {
    return 'detail';
  }
  if (isFilm) {
    const { members, surnames } = poster.cast;
    return isSpannedBy(
      [row],
      [...members.flatMap(member => member.spans), ...surnames],
    )
      ? 'cast'
      : 'text';
  }
  const venueSpans = selectPlaces(poster.names, 'venues').flatMap(
    venue => venue.spans,
  );
  const isVenue = VENUE_WORD.test(text) || isSpannedBy([row], venueSpans);
  return isVenue ? 'venue' : 'text';
}
