import { clamp } from 'es-toolkit';
import { PERFECT_SYMBOL_SCORE } from './alignment';
import type { Glyph } from './glyphs';
import type { PosterEvidence } from './posterEvidence';
import { getNameKey, getSurnameKey } from './terms';
import { getTrigrams, STAR_COUNT } from './textIndex';

const MAX_CREDIT_COUNT = 12;
/** Many people share a surname, so alone it counts for less than a full name. */
const SURNAME_WEIGHT = 0.6;
const MIN_NEW_GLYPH_COUNT = 3;
/** A name that shares fewer with the poster is not worth aligning. */
const MIN_SHARED_TRIGRAM_COUNT = 2;

export interface CreditMatch {
  name: string;
  /** From 0 for a chance resemblance to 1 for a full name read clearly. */
  weight: number;
  glyphs: Glyph[];
}

/** From 0 at `low` to 1 at `high`. */
function interpolate(value: number, low: number, high: number): number {
  return clamp((value - low) / (high - low), 0, 1);
}

function matchCredit(
  name: string,
  isStar: boolean,
  { align, trigrams, names }: PosterEvidence,
): CreditMatch {
  const nameKey = getNameKey(name);
  const sharedTrigrams = getTrigrams(nameKey).filter(trigram =>
    trigrams.has(trigram),
  );
  if (
    sharedTrigrams.length <
    Math.min(MIN_SHARED_TRIGRAM_COUNT, nameKey.length - 2)
  )
    return { name, weight: 0, glyphs: [] };
  const full = align(nameKey);
  const fullWeight = interpolate(full.score, 8, 16);
  const surnameKey = getSurnameKey(name);
  const surname = align(surnameKey);
  const isOtherPerson = names.some(
    ({ key, glyphs }) => key !== nameKey && glyphs.includes(surname.glyphs[0]!),
  );
  const isSurnameRead =
    isStar &&
    !isOtherPerson &&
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
  poster: PosterEvidence,
): CreditMatch[] {
  const candidates = credits
    .slice(0, MAX_CREDIT_COUNT)
    .map((name, index) => matchCredit(name, index < STAR_COUNT, poster))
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
