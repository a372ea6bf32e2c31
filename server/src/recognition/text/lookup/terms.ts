import { normalizeText } from '../../../catalog/normalizeTitle';
import { toSearchKey } from '../searchKey';

/** A cataloger's note, such as "(BG-105)", is not printed on the poster. */
const TRAILING_NOTE = /(?<=\S)\s*\([^()]*\)\s*$/;
const SEGMENT_SEPARATOR = /[:,;()]|\s[-–—]\s/;
/** Posters set these words so small that OCR often misses them. */
const MINOR_WORDS = new Set(
  'a an and at de for from in of on or part the to und vs with'.split(' '),
);
const ROMAN_NUMERALS = ['ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

function splitWords(text: string): string[] {
  return normalizeText(text.replace(TRAILING_NOTE, ''))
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

/** The Arabic and Roman forms of the number from 2 to 9 that ends `title`. */
export function getSequelNumerals(title: string): string[] {
  const lastWord = splitWords(title).at(-1) ?? '';
  const otherForm = swapNumeral(lastWord);
  return otherForm === lastWord ? [] : [lastWord, otherForm];
}

export function isMinorWord(word: string): boolean {
  return MINOR_WORDS.has(word);
}

export function getMajorWords(title: string): string[] {
  return splitWords(title).filter(word => !isMinorWord(word));
}

/** The search keys of the ways in which a poster may spell `title`. */
export function getTitleSpellings(title: string): string[] {
  const words = splitWords(title);
  const spellings = [
    words,
    words.filter((word, index) => index > 0 || !isMinorWord(word)),
    getMajorWords(title),
  ].flatMap(spelling => [
    spelling.join(''),
    spelling.map(swapNumeral).join(''),
  ]);
  return [...new Set(spellings)].filter(Boolean);
}

/** The keys under which `title` is indexed: the whole, and each subtitle. */
export function getTitleTerms(title: string): string[] {
  const segments = title.replace(TRAILING_NOTE, '').split(SEGMENT_SEPARATOR);
  return [...new Set([title, ...segments])].map(text =>
    splitWords(text.replace(/^\s*(the|an?)\s/i, '')).join(''),
  );
}

export function getNameKey(name: string): string {
  return toSearchKey(name.replace(TRAILING_NOTE, '').replace(/^the\s/i, ''));
}

export function getSurnameKey(name: string): string {
  return splitWords(name).findLast(word => !/^(jr|sr|iii?)$/.test(word)) ?? '';
}
