import { normalizeText } from './normalizeTitle';

/** "Warhol, Andy" and "ANDY WARHOL" share a key. */
export function normalizeCredit(name: string): string {
  return normalizeText(name).split(' ').sort().join(' ');
}

export function compareCredits(
  first: readonly string[],
  second: readonly string[],
): 'overlap' | 'conflict' | 'unknown' {
  if (first.length === 0 || second.length === 0) return 'unknown';
  const keys = first.map(normalizeCredit);
  return second.some(name => keys.includes(normalizeCredit(name)))
    ? 'overlap'
    : 'conflict';
}
