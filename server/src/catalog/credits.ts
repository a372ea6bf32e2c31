import { cacheResults } from './cacheResults';
import { normalizeText } from './normalizeTitle';

/** Auction houses add "(American, 1928-1987)". "(after)" is another maker. */
const LIFE_DATES = /\([^()]*\d{4}[^()]*\)/g;

/** The words of a name, in the order written. */
export const getCreditWords = cacheResults((name): readonly string[] =>
  normalizeText(name.replace(LIFE_DATES, '')).split(' '),
);

/** "Warhol, Andy" and "ANDY WARHOL (1928-1987)" share a key. */
export const normalizeCredit = cacheResults(name =>
  getCreditWords(name).toSorted().join(' '),
);

/** True for "Warhol" or "A. Warhol" of "Andy Warhol", and "Ed" for "Edward". */
function isShortForm(shortName: string, name: string): boolean {
  const shortWords = getCreditWords(shortName);
  const words = getCreditWords(name);
  return (
    shortWords.at(-1) === words.at(-1) &&
    !words.includes('after') &&
    // "The Who" is not "The Guess Who".
    shortWords[0] !== 'the' &&
    shortWords
      .slice(0, -1)
      .every(start => words.slice(0, -1).some(word => word.startsWith(start)))
  );
}

export function isSameCredit(first: string, second: string): boolean {
  return (
    first === second ||
    normalizeCredit(first) === normalizeCredit(second) ||
    isShortForm(first, second) ||
    isShortForm(second, first)
  );
}

export function compareCredits(
  first: readonly string[],
  second: readonly string[],
): 'overlap' | 'conflict' | 'unknown' {
  if (first.length === 0 || second.length === 0) return 'unknown';
  return first.some(name => second.some(other => isSameCredit(name, other)))
    ? 'overlap'
    : 'conflict';
}

/** The names in `credits` that `knownCredits` lacks. */
export function findNewCredits(
  credits: readonly string[],
  knownCredits: readonly string[],
): string[] {
  const keys = knownCredits.map(normalizeCredit);
  return credits.filter(name => !keys.includes(normalizeCredit(name)));
}
