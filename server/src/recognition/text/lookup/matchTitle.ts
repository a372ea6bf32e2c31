import {
  PERFECT_SYMBOL_SCORE,
  type Aligner,
  type Alignment,
} from './alignment';
import { getMajorWords, getTitleSpellings } from './terms';

/** What a word must score to count without its neighbors, which is its cost. */
const SCATTERED_WORD_COST = 4.5;
const MIN_SIMILARITY = 0.6;

export interface TitleMatch extends Alignment {
  /** The score as a share of that of a flawless reading, from 0 to 1. */
  similarity: number;
  /** The same for the title's words, wherever on the poster they stand. */
  wordSimilarity: number;
}

function getSimilarity(score: number, symbolCount: number): number {
  return Math.max(0, score) / (Math.max(1, symbolCount) * PERFECT_SYMBOL_SCORE);
}

/** Suits titles that describe a poster, such as a band and a venue. */
function matchScatteredWords(title: string, align: Aligner) {
  const words = [...new Set(getMajorWords(title))];
  const alignments = words
    .filter(
      word => getSimilarity(align(word).score, word.length) >= MIN_SIMILARITY,
    )
    .map(align)
    .filter(({ score }) => score > SCATTERED_WORD_COST);
  const scoreSum = alignments.reduce((sum, { score }) => sum + score, 0);
  return {
    score: scoreSum - alignments.length * SCATTERED_WORD_COST,
    glyphs: alignments.flatMap(({ glyphs }) => glyphs),
    similarity: getSimilarity(scoreSum, words.join('').length),
  };
}

export function matchTitle(title: string, align: Aligner): TitleMatch {
  const matches = getTitleSpellings(title).map(key => {
    const alignment = align(key);
    return {
      ...alignment,
      similarity: getSimilarity(alignment.score, key.length),
    };
  });
  const scattered = matchScatteredWords(title, align);
  const best = matches.reduce((a, b) => (b.score > a.score ? b : a), scattered);
  return { ...best, wordSimilarity: scattered.similarity };
}

export function isTitleRead({ similarity }: TitleMatch): boolean {
  return similarity >= MIN_SIMILARITY;
}
