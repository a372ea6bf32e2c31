import { uniqBy } from 'es-toolkit';
import { VENUE_WORD } from '../cues';
import { formatDate } from '../dates';
import { selectPlaces, type PosterText } from '../posterText';
import type { Row } from '../layout/rows';
import { formatTitle } from '../words/letterCase';
import { describeName, type TitlePart } from './titlePart';

const STATES =
  'A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ADLN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]';
const CITY_AND_STATE = new RegExp(
  `^(\\p{L}{3,}(?: \\p{L}{3,})?) ?, ?(?:${STATES})\\.?$`,
  'u',
);
const SEGMENT_SEPARATOR = /\s*[·•|*]\s*|\s[-–]\s/;
/** Unlisted words cannot be checked, so they must have been read clearly. */
const MIN_UNLISTED_CONFIDENCE = 0.95;
const MAX_PHRASE_WORD_COUNT = 6;
const MIN_TOUR_STOP_COUNT = 3;

/** The short, clearly read phrases of the rows, the largest lettering first. */
function listPhrases(rows: Row[]): TitlePart[] {
  return rows
    .filter(row => row.confidence >= MIN_UNLISTED_CONFIDENCE)
    .sort((a, b) => b.letterSize - a.letterSize)
    .flatMap(row =>
      row.text
        .split(SEGMENT_SEPARATOR)
        .filter(text => text.split(' ').length <= MAX_PHRASE_WORD_COUNT)
        .map(text => ({ text, quotes: [row.quote], spans: [row] })),
    );
}

/** A phrase of several words, with no number, that `pattern` matches in lower case. */
export function findPhrase(
  { rows }: PosterText,
  pattern: RegExp,
): TitlePart | undefined {
  return listPhrases(rows)
    .map(phrase => ({
      ...phrase,
      text: formatTitle(phrase.text.replace(/\b(19|20)\d\d\b/, '')),
    }))
    .find(
      ({ text }) => pattern.test(text.toLowerCase()) && /^\D+ \D+$/.test(text),
    );
}

function findUnlistedCity({ rows }: PosterText): TitlePart | undefined {
  const phrase = listPhrases(rows).find(({ text }) =>
    CITY_AND_STATE.test(text),
  );
  return (
    phrase && {
      ...phrase,
      text: formatTitle(phrase.text.replace(CITY_AND_STATE, '$1')),
    }
  );
}

/** The city, by its own name or its venue's, else the venue. */
function findPlace(poster: PosterText): TitlePart | undefined {
  const [city] = selectPlaces(poster.names, 'cities');
  if (city) return describeName(city);
  const [venue] = selectPlaces(poster.names, 'venues');
  if (venue?.city) return { ...describeName(venue), text: venue.city };
  return (
    findUnlistedCity(poster) ??
    (venue ? describeName(venue) : findPhrase(poster, VENUE_WORD))
  );
}

function findDate({ dates: [date], rows }: PosterText): TitlePart | undefined {
  return (
    date && {
      text: formatDate(date),
      quotes: [rows[date.rowIndex]!.quote],
      spans: [],
    }
  );
}

export function isTour({ names }: PosterText): boolean {
  return (
    uniqBy(selectPlaces(names, 'cities'), city => city.name).length >=
    MIN_TOUR_STOP_COUNT
  );
}

/** Where and when: one performer or team has many posters in a city and year. */
export function listEventDetails(poster: PosterText): TitlePart[] {
  return [findPlace(poster), findDate(poster)].filter(
    part => part !== undefined,
  );
}
