import { getNameKey, getWordKey } from '../nameKeys';
import { normalizeText, normalizeTitle } from '../normalizeTitle';

const YEAR = /^(?:18[89]|19\d|20\d)\d$/;
/** What buyers add to a title. A work need not match these words. */
const OPTIONAL_WORDS =
  /\b(?:(?:one|1|half|three) sheet|(?:movie|film|concert) posters?|posters?|original|vintage|by)\b/g;
/** Bounds the cost of a pasted paragraph. */
const MAX_WORD_COUNT = 8;

export interface SearchQuery {
  /** The words that a work must match. */
  words: string[];
  year: number | null;
  /** The name key of the whole query, for titles such as "Blade Runner 2049". */
  fullKey: string;
  /** The name key without the year and the optional words. */
  key: string;
}

function splitWords(text: string): string[] {
  const words = text.split(' ').filter(Boolean);
  const mainWords = words.filter(word => getWordKey(word) !== '');
  return mainWords.length > 0 ? mainWords : words;
}

export function getSearchKey(name: string): string {
  return getNameKey(name).trim();
}

/** The word, and its digits when it is a numeral. */
export function getSpellings(word: string): string[] {
  const key = getWordKey(word).trim();
  return key && key !== word ? [word, key] : [word];
}

/** Includes joined forms, so that "spiderman" and "acdc" find their works. */
export function getIndexTerms(name: string): string[] {
  const compounds = (name.match(/\S*\p{L}[-./*]\p{L}\S*/gu) ?? []).map(
    compound => normalizeText(compound).replaceAll(' ', ''),
  );
  return [
    ...splitWords(normalizeTitle(name)).flatMap(getSpellings),
    ...compounds,
  ];
}

export function parseSearchQuery(text: string): SearchQuery {
  const titleKey = normalizeTitle(text);
  const allWords = splitWords(titleKey);
  const yearWord = allWords.findLast(word => YEAR.test(word));
  const requiredWords = splitWords(titleKey.replace(OPTIONAL_WORDS, '')).filter(
    word => word !== yearWord,
  );
  const words = requiredWords.length > 0 ? requiredWords : allWords;
  return {
    words: words.slice(0, MAX_WORD_COUNT),
    year: yearWord ? Number(yearWord) : null,
    fullKey: getSearchKey(text),
    key: getSearchKey(words.join(' ')),
  };
}

/** Two swapped letters are one typo, but an edit distance of two. */
export function getTranspositions(word: string): string[] {
  const characters = Array.from(word);
  return characters
    .slice(1)
    .map((character, index) =>
      characters.toSpliced(index, 2, character + characters[index]).join(''),
    );
}
