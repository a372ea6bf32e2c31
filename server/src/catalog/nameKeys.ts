import { toWords, toWordsOrdinal } from 'number-to-words';
import { cacheResults } from './cacheResults';
import { normalizeText } from './normalizeTitle';
import type { CatalogWork } from './types';

/** Concert posters are sold by a number such as "BG-105". */
const SERIES_NUMBER = /\(([A-Z]{2,3}-\d+)\)$/;

const THOUSANDS_SEPARATOR = /(?<=\d),(?=\d{3}(?!\d))/g;
const TRAILING_ARTICLE = /,\s*(?:the|an?)\s*$/i;
const NUMBER = /(\d+)((?:st|nd|rd|th)$)?/g;
const MAX_SPELLED_DIGIT_COUNT = 12;

const ROMAN_UNITS = ['', ...'i ii iii iv v vi vii viii ix'.split(' ')];
const ROMAN_NUMERALS = ['', 'x', 'xx'].flatMap(tens =>
  ROMAN_UNITS.map(units => tens + units),
);

/** Spelled without spaces, "26" also equals "Twenty-Six" and "Twentysix". */
function spellNumber(digits: string, isOrdinal = false): string {
  // "007" is not "Seven".
  if (/^0./.test(digits) || digits.length > MAX_SPELLED_DIGIT_COUNT) {
    return digits;
  }
  // A year is spoken in pairs: "Nineteen Eighty-Four".
  const parts = /^(1[1-9])([1-9]\d)$/.exec(digits)?.slice(1) ?? [digits];
  const words = isOrdinal
    ? toWordsOrdinal(digits)
    : parts.map(part => toWords(part)).join('');
  return words.replace(/[^a-z]/g, '');
}

const spellNumbers = cacheResults(word =>
  word.replace(NUMBER, (_match, digits: string, suffix?: string) =>
    spellNumber(digits, suffix !== undefined),
  ),
);

const WORD_KEYS = new Map([
  ...'the a an and n part pt'.split(' ').map(word => [word, ''] as const),
  // "X" is a letter more often than a number.
  ...ROMAN_NUMERALS.map(
    (numeral, value) => [numeral, spellNumber(String(value))] as const,
  ).filter(([numeral]) => numeral !== '' && numeral !== 'x'),
  ...Object.entries({
    dr: 'doctor',
    mr: 'mister',
    saint: 'st',
    vs: 'versus',
    vol: 'volume',
    ep: 'episode',
    grey: 'gray',
    colour: 'color',
    theatre: 'theater',
  }),
]);

function isLetter(word: string | undefined): boolean {
  return word?.length === 1 && /[a-z]/.test(word);
}

/** A word's part of a name key. The words beside it show if it is an initial. */
export function getWordKey(
  word: string,
  previousWord?: string,
  nextWord?: string,
): string {
  // In "L.A." and "V.I.P.", no letter is an article or a numeral.
  if (isLetter(word) && (isLetter(previousWord) || isLetter(nextWord))) {
    return word;
  }
  if (word === 'a' && /^(?:hundred|thousand|million)$/.test(nextWord ?? '')) {
    return 'one';
  }
  return WORD_KEYS.get(word) ?? (/\d/.test(word) ? spellNumbers(word) : word);
}

/** The parts of the name key of `title`, one for each word. */
export function getWordKeys(title: string): string[] {
  const words = normalizeText(
    title.replace(THOUSANDS_SEPARATOR, '').replace(TRAILING_ARTICLE, ''),
  ).split(' ');
  const keys = words.map((word, index) =>
    // A final "A" names a design, as in "Composition A".
    word === 'a' && index === words.length - 1
      ? word
      : getWordKey(word, words[index - 1], words[index + 1]),
  );
  // A title of only articles or symbols must not match every other such title.
  return keys.some(Boolean) ? keys : [words.join('') || title.trim()];
}

/**
 * The key on which titles are matched. People drop articles, change numerals
 * and split words, so "Godfather 2" and "The Godfather Part II" share a key.
 */
export function getNameKey(title: string): string {
  return getWordKeys(title).join('');
}

type NamedWork = Pick<CatalogWork, 'title' | 'aliases'>;

export function getSeriesNumber({ title }: NamedWork): string | undefined {
  return SERIES_NUMBER.exec(title)?.[1];
}

/** The work's title, aliases and series number. */
export function getNames(work: NamedWork): string[] {
  return [work.title, ...work.aliases].concat(getSeriesNumber(work) ?? []);
}

export function getNameKeys(work: NamedWork): string[] {
  return [...new Set(getNames(work).map(getNameKey))];
}

/** What sellers shorten "Series: Episode 1 – Subtitle" to. */
export function getShortNames(name: string): string[] {
  const [first = '', ...others] = name.split(/(?:,? or)?: | [-–—] /);
  const last = others.at(-1);
  if (last === undefined) return [];
  return others.length === 1
    ? [first, last]
    : [first, last, `${first} ${others[0]}`, `${first} ${last}`];
}
