import { normalizeTitle } from './normalizeTitle';
import type { CatalogWork } from './types';

/** Concert posters are sold by a number such as "BG-105". */
const SERIES_NUMBER = /\(([A-Z]{2,3}-\d+)\)$/;

const ROMAN_NUMERALS = 'ii iii iv v vi vii viii ix'.split(' ');
const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve'.split(' ');

const WORD_KEYS = new Map([
  ...['the', 'a', 'an', 'and', 'part'].map(word => [word, ''] as const),
  ...ROMAN_NUMERALS.map((word, index) => [word, String(index + 2)] as const),
  ...NUMBER_WORDS.map((word, index) => [word, String(index + 1)] as const),
]);

/** A word's part of a name key. */
export function getWordKey(word: string): string {
  const key = WORD_KEYS.get(word) ?? word;
  // The space keeps "1 & 2" from spelling "12".
  return /\d$/.test(key) ? `${key} ` : key;
}

/**
 * The key on which titles are matched. People drop articles, change numerals
 * and split words, so "Godfather 2" and "The Godfather Part II" share a key.
 */
export function getNameKey(title: string): string {
  const titleKey = normalizeTitle(title);
  // A final "A" names a design, as in "Composition A".
  const suffix = titleKey.endsWith(' a') ? 'a' : '';
  return titleKey.split(' ').map(getWordKey).join('') + suffix || titleKey;
}

type NamedWork = Pick<CatalogWork, 'title' | 'aliases'>;

/** The work's title, aliases and series number. */
export function getNames({ title, aliases }: NamedWork): string[] {
  return [title, ...aliases, ...(SERIES_NUMBER.exec(title)?.slice(1) ?? [])];
}

export function getNameKeys(work: NamedWork): string[] {
  return [...new Set(getNames(work).map(getNameKey))];
}
