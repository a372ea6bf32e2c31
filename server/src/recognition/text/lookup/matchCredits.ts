import { PERFECT_SYMBOL_SCORE, type Aligner } from './alignment';
import type { Glyph } from './glyphs';
import { getNameKey, getSurnameKey } from './terms';

const MAX_CREDIT_COUNT = 12;
/** Many people share a surname, so alone it counts for less than a full name. */
const SURNAME_WEIGHT = 0.6;
const MIN_NEW_GLYPH_COUNT = 3;

export interface CreditMatch {
  name: string;
  /** From 0 for a chance resemblance to 1 for a full name read clearly. */
  weight: number;
  glyphs: Glyph[];
}

function interpolate(value: number, low: number, high: number): number {
  return Math.min(1, Math.max(0, (value - low) / (high - low)));
}

function matchCredit(name: string, align: Aligner): CreditMatch {
  const nameKey = getNameKey(name);
  const full = align(nameKey);
  const fullWeight = interpolate(full.score, 8, 16);
  const surnameKey = getSurnameKey(name);
  const surname = align(surnameKey);
  const isSurnameRead =
    surname.score >= surnameKey.length * PERFECT_SYMBOL_SCORE * 0.6;
  const surnameWeight = isSurnameRead
    ? SURNAME_WEIGHT * interpolate(surname.score, 6, 11)
    : 0;
  // A surname with an unread given name also scores as a full name.
  const hasGivenName = full.score > surname.score || nameKey === surnameKey;
  return hasGivenName && fullWeight > surnameWeight
    ? { name, weight: fullWeight, glyphs: full.glyphs }
    : { name, weight: surnameWeight, glyphs: surname.glyphs };
}

/**
 * The credits that were read, clearest first. Text counts once, so a name that
 * is only part of the title or of another credit is left out.
 */
export function matchCredits(
  credits: string[],
  titleGlyphs: Glyph[],
  align: Aligner,
): CreditMatch[] {
  const candidates = credits
    .slice(0, MAX_CREDIT_COUNT)
    .map(name => matchCredit(name, align))
    .filter(({ weight }) => weight > 0)
    .sort((a, b) => b.weight - a.weight);
  const usedGlyphs = new Set(titleGlyphs);
  const matches: CreditMatch[] = [];
  for (const match of candidates) {
    const newGlyphs = match.glyphs.filter(glyph => !usedGlyphs.has(glyph));
    if (newGlyphs.length < MIN_NEW_GLYPH_COUNT) continue;
    for (const glyph of newGlyphs) usedGlyphs.add(glyph);
    matches.push(match);
  }
  return matches;
}
