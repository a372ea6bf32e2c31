import { normalizeText } from './normalizeTitle';

/** Auction houses add "(American, 1928-1987)". "(after)" is another maker. */
const LIFE_DATES = /\([^()]*\d{4}[^()]*\)/g;

/** "Warhol, Andy" and "ANDY WARHOL (1928-1987)" share a key. */
export function normalizeCredit(name: string): string {
  return normalizeText(name.replace(LIFE_DATES, ''))
    .split(' ')
    .sort()
    .join(' ');
}

export function compareCredits(
  first: readonly string[],
  second: readonly string[],
): 'overlap' | 'conflict' | 'unknown' {
  if (first.length === 0 || second.length === 0) return 'unknown';
  return findNewCredits(second, first).length < second.length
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
