import { uniq } from 'es-toolkit';
import { normalizeText } from '../../../catalog/normalizeTitle';
import { toSearchKey } from '../searchKey';

/** A cataloger's note, such as "(BG-105)", is not printed on the poster. */
const TRAILING_NOTE = /(?<=\S)\s*\([^()]*\)\s*$/;
/** Nor are the words that a cataloger adds in square brackets. */
const INSERTION = /(?<=\S)\s*\[[^\]]*\]/g;
const SUBTITLE_SEPARATOR = /(?:\sor)?:\s|\s[-–—]\s/;
const SEGMENT_SEPARATOR = /[:,;()]|\s[-–—]\s/;
/** Posters set these words so small that OCR often misses them. */
const MINOR_WORDS = new Set(
  'a an and at de for from in of on or part the to und vs with'.split(' '),
);
const ARTICLE = /^(the|an?|l[ae]s?|il|el|de[rnt]|die|das)$/;
const MIN_SOLE_KEY_LENGTH = 7;
const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen'.split(
    ' ',
  );
const ROMAN_NUMERALS = ['ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const ABBREVIATIONS = [
  ['dr', 'doctor'],
  ['mr', 'mister'],
  ['st', 'saint'],
  ['vol', 'volume'],
];

export function splitWords(text: string): string[] {
  return normalizeText(text.replace(TRAILING_NOTE, '').replace(INSERTION, ''))
    .replace(/[^a-z0-9 ]/g, '')
    .split(' ')
    .filter(Boolean);
}

function swapNumeral(word: string): string {
  const romanIndex = ROMAN_NUMERALS.indexOf(word);
  return romanIndex >= 0
    ? String(romanIndex + 2)
    : (ROMAN_NUMERALS[Number(word) - 2] ?? word);
}

function swapNumberWord(word: string): string {
  const wordIndex = NUMBER_WORDS.indexOf(word);
  return wordIndex >= 0
    ? String(wordIndex + 1)
    : (NUMBER_WORDS[Number(word) - 1] ?? word);
}

function swapAbbreviation(word: string): string {
  const pair = ABBREVIATIONS.find(forms => forms.includes(word));
  return pair?.find(form => form !== word) ?? word;
}

/** Divides `title` at a sequel's number from 2 to 9, which may precede a subtitle. */
export function parseSequelTitle(title: string) {
  const words = getMajorWords(title);
  const numbered = [
    getMajorWords(title.split(SUBTITLE_SEPARATOR)[0]!),
    words,
  ].find(part => part.length > 1 && swapNumeral(part.at(-1)!) !== part.at(-1));
  const numeral = numbered?.at(-1);
  return {
    seriesKey: (numbered?.slice(0, -1) ?? words).join(''),
    /** Its Arabic and Roman forms. Empty without a number. */
    numerals: numeral ? [numeral, swapNumeral(numeral)] : [],
  };
}

export function hasTrailingNote(title: string): boolean {
  return TRAILING_NOTE.test(title);
}

export function isMinorWord(word: string): boolean {
  return MINOR_WORDS.has(word);
}

export function getMajorWords(title: string): string[] {
  return splitWords(title).filter(word => !isMinorWord(word));
}

function removeArticle(words: string[]): string[] {
  return words.length > 1 && ARTICLE.test(words[0]!) ? words.slice(1) : words;
}

/** The search keys of the ways in which a poster may spell all of `words`. */
export function getSpellings(words: string[]): string[] {
  return uniq(
    [words, removeArticle(words)].flatMap(spelling => [
      spelling.join(''),
      spelling.map(swapNumeral).join(''),
      spelling.map(swapNumberWord).join(''),
      spelling.map(swapAbbreviation).join(''),
      spelling.join(' ').replace(/ part (?=\w+$)| /g, ''),
    ]),
  );
}

/** The words of the main title and of the subtitle. Empty without a subtitle. */
export function getTitleParts(title: string): string[][] {
  const parts = title.split(SUBTITLE_SEPARATOR);
  return parts.length > 1 ? parts.map(splitWords) : [];
}

/** The words of each play or slogan that a descriptive title quotes. */
export function getQuotedParts(title: string): string[][] {
  return (title.match(/["“][^"”]+["”]/g) ?? []).map(splitWords);
}

/** The keys under which `title` is indexed: the whole, and each subtitle. */
export function getTitleTerms(title: string): string[] {
  const segments = title.replace(TRAILING_NOTE, '').split(SEGMENT_SEPARATOR);
  return uniq([title, ...segments])
    .map(splitWords)
    .flatMap(words => {
      const key = removeArticle(words).join('');
      // A short key has too few trigrams to be found without its article.
      return key.length < MIN_SOLE_KEY_LENGTH ? [key, words.join('')] : key;
    });
}

export function getNameKey(name: string): string {
  return toSearchKey(name.replace(TRAILING_NOTE, '').replace(/^the\s/i, ''));
}

export function getSurnameKey(name: string): string {
  return splitWords(name).findLast(word => !/^(jr|sr|iii?)$/.test(word)) ?? '';
}
