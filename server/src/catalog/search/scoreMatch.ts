import { clamp } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import type { SearchQuery } from './terms';

/** The signs that a work is collected. */
export interface Popularity {
  saleCount: number;
  cataloguedPrintingCount: number;
  /** Its guide price over the geometric mean of its kind and decade. */
  guidePriceRatio: number | null;
}

export interface SearchEntry {
  nameKeys: string[];
  creditKeys: string[];
  years: number[];
  popularityScore: number;
}

const MAX_POPULARITY_SCORE = 45;
const MAX_TYPO_DISTANCE = 2;
/** By the number of years between the query and the release. */
const YEAR_SCORES = [38, 19];

export function scorePopularity({
  saleCount,
  cataloguedPrintingCount,
  guidePriceRatio,
}: Popularity): number {
  const score =
    3 * Math.log2(1 + saleCount) +
    4 * Math.log2(1 + cataloguedPrintingCount) +
    3 * Math.log2(1 + (guidePriceRatio ?? 0));
  // Saturates without creating ties.
  return MAX_POPULARITY_SCORE * Math.tanh(score / MAX_POPULARITY_SCORE);
}

/** Zero when `key` resembles none of the entry's names and credits. */
export function scoreText(
  { nameKeys, creditKeys }: SearchEntry,
  key: string,
): number {
  const isMisspelling = (other: string) =>
    Math.abs(other.length - key.length) <= MAX_TYPO_DISTANCE &&
    distance(other, key) <= clamp(key.length - 2, 0, MAX_TYPO_DISTANCE);
  const titleKey = nameKeys[0] ?? '';
  if (titleKey === key) return 100;
  if (nameKeys.includes(key)) return 88;
  if (creditKeys.includes(key)) return 80;
  if (titleKey.startsWith(key)) return 65;
  // A surname, as in "hitchcock" or "mucha".
  if (creditKeys.some(credit => credit.endsWith(key))) return 65;
  if (titleKey.includes(key)) return 55;
  if (nameKeys.some(name => name.includes(key))) return 45;
  if (nameKeys.some(isMisspelling)) return 40;
  const isCreditMatch = creditKeys.some(
    credit => credit.startsWith(key) || isMisspelling(credit),
  );
  return isCreditMatch ? 30 : 0;
}

/** Orders the works that match every word of `query`. Higher comes first. */
export function scoreMatch(entry: SearchEntry, query: SearchQuery): number {
  const { key, fullKey, year } = query;
  // A year alone is more likely the start of a title, as in "2001".
  const yearScores =
    year === null || key === String(year)
      ? []
      : entry.years.map(other => YEAR_SCORES[Math.abs(other - year)] ?? 0);
  const score = scoreText(entry, key) + Math.max(0, ...yearScores);
  const isFullTitle =
    fullKey !== key && entry.nameKeys.some(name => name.startsWith(fullKey));
  // The year or an optional word is then part of the title.
  const fullTitleScore = isFullTitle
    ? scoreText(entry, fullKey) + Math.max(...YEAR_SCORES)
    : 0;
  return Math.max(score, fullTitleScore) + entry.popularityScore;
}
