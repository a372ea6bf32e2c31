import { memoize } from 'es-toolkit';
import { AlignmentTable, EMPTY_PATH, MAX_ROW_COUNT } from './AlignmentTable';
import type { Glyph } from './glyphs';

/** All scores and costs are natural logarithms of likelihood ratios. */
export const PERFECT_SYMBOL_SCORE = Math.log(10);
/** What a phrase must score to count without the words before it. */
export const PHRASE_COST = 5;
/** Of two equal occurrences, the one in larger type wins. */
const KEY_SIZE_COST = 3;
const PHRASE_SIZE_COST = 1.5;

export interface Alignment {
  /** How much likelier the glyphs are given the key than given other text. */
  score: number;
  /** The glyphs that stand for the key's symbols, in reading order. */
  glyphs: Glyph[];
}

/** Gives the best occurrence of a search key on the poster. */
export type Aligner = (key: string) => Alignment;

/** Gives the runs of `words` that occur anywhere on the poster. */
export type PhraseAligner = (words: string[]) => {
  score: number;
  phrases: Glyph[][];
};

/** `score` as a share of that of a flawless reading, from 0 to 1. */
export function getSimilarity(score: number, symbolCount: number): number {
  return Math.max(0, score) / (Math.max(1, symbolCount) * PERFECT_SYMBOL_SCORE);
}

/** A match in the smallest type must score `sizeCost` more to beat one in the largest. */
export function createAligner(
  glyphs: Glyph[],
  sizeCost = KEY_SIZE_COST,
): Aligner {
  const table = new AlignmentTable(glyphs, sizeCost);
  return memoize((key: string) => {
    if (glyphs.length === 0 || key === '') return { score: 0, glyphs: [] };
    const end = table.fillRows(key.slice(0, MAX_ROW_COUNT), 0, EMPTY_PATH);
    const run = table.traceRuns(end)[0]!;
    return {
      score: end.score + sizeCost * (1 - run[0]!.prominence),
      glyphs: run,
    };
  });
}

export function createPhraseAligner(glyphs: Glyph[]): PhraseAligner {
  const table = new AlignmentTable(glyphs, PHRASE_SIZE_COST);
  return words => {
    let [best, row] = [EMPTY_PATH, 0];
    for (const word of words) {
      if (row + word.length > MAX_ROW_COUNT) break;
      const entry = { cell: best.cell, score: best.score - PHRASE_COST };
      const end = table.fillRows(word, row, entry);
      if (end.score > best.score) best = end;
      row += word.length;
    }
    return { score: best.score, phrases: table.traceRuns(best) };
  };
}
