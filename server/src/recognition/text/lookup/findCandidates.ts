import { union } from 'es-toolkit';
import { getSimilarity, type Aligner, type Alignment } from './alignment';
import type { Glyph } from './glyphs';
import { getIntegers, getString } from './sharedLists';
import { createPassages, shortlistTerms } from './shortlist';
import {
  getWork,
  type IndexedWork,
  type TermIndex,
  type TextIndex,
} from './textIndex';

const MAX_TITLE_COUNT = 100;
const MAX_NAME_COUNT = 60;
const MAX_SURNAME_COUNT = 30;
const MAX_WORD_COUNT = 40;
const MAX_CANDIDATE_COUNT = 36;
const MAX_DESCRIBED_CANDIDATE_COUNT = 12;
/** Among 100,000 names, one often reaches this alignment score by chance. */
const CHANCE_NAME_SCORE = 12;
const CHANCE_SURNAME_SCORE = 6;
const CHANCE_WORD_SCORE = 5;

export interface TermMatch extends Alignment {
  key: string;
  workIndexes: Uint32Array;
}

function getBestKeys(scores: Map<number, number>, limit: number): number[] {
  return [...scores]
    .sort((a, b) => b[1] - a[1])
    .slice(0, limit)
    .map(([key]) => key);
}

/** A rough score for each work that one of the matched terms belongs to. */
function scoreWorks(
  titles: TermMatch[],
  names: TermMatch[],
  surnames: TermMatch[],
): Map<number, number> {
  const scores = new Map<number, number>();
  for (const { key, score, glyphs, workIndexes } of titles) {
    const titleScore =
      score *
      (0.5 + glyphs[0]!.prominence) *
      (0.2 + getSimilarity(score, key.length));
    for (const workIndex of workIndexes) {
      scores.set(workIndex, Math.max(titleScore, scores.get(workIndex) ?? 0));
    }
  }
  const addScore = ({ workIndexes }: TermMatch, score: number) => {
    if (score <= 0) return;
    for (const workIndex of workIndexes)
      scores.set(workIndex, score + (scores.get(workIndex) ?? 0));
  };
  // The limits keep one star's many works from crowding out a title.
  for (const name of names)
    addScore(name, Math.min(6, name.score - CHANCE_NAME_SCORE));
  for (const name of surnames)
    addScore(name, Math.min(4, name.score - CHANCE_SURNAME_SCORE));
  return scores;
}

/** Large words that few titles contain count for the most. */
function scoreDescribedWorks(words: TermMatch[]): Map<number, number> {
  const scores = new Map<number, number>();
  for (const { score, glyphs, workIndexes } of words) {
    const wordScore =
      ((score - CHANCE_WORD_SCORE) * (0.3 + glyphs[0]!.prominence)) /
      (2 + Math.log(workIndexes.length));
    for (const workIndex of workIndexes)
      scores.set(workIndex, wordScore + (scores.get(workIndex) ?? 0));
  }
  return scores;
}

/** Gives a function that aligns the `limit` likeliest terms with `glyphs`. */
export function createTermMatcher(glyphs: Glyph[], align: Aligner) {
  const passages = createPassages(glyphs);
  return (terms: TermIndex, limit: number): TermMatch[] =>
    shortlistTerms(terms, passages, limit).map(term => ({
      ...align(getString(terms.keys, term)),
      key: getString(terms.keys, term),
      workIndexes: getIntegers(terms.worksByTerm, term),
    }));
}

/** The works worth a close comparison, and the names and title words that were read. */
export function findCandidates(
  index: TextIndex,
  glyphs: Glyph[],
  align: Aligner,
): { works: IndexedWork[]; names: TermMatch[]; words: TermMatch[] } {
  const matchTerms = createTermMatcher(glyphs, align);
  const names = matchTerms(index.names, MAX_NAME_COUNT);
  const scores = scoreWorks(
    matchTerms(index.titles, MAX_TITLE_COUNT),
    names,
    matchTerms(index.surnames, MAX_SURNAME_COUNT),
  );
  const words = matchTerms(index.words, MAX_WORD_COUNT).filter(
    ({ score }) => score > CHANCE_WORD_SCORE,
  );
  const workIndexes = union(
    getBestKeys(scores, MAX_CANDIDATE_COUNT),
    getBestKeys(scoreDescribedWorks(words), MAX_DESCRIBED_CANDIDATE_COUNT),
  );
  return {
    works: workIndexes.map(workIndex => getWork(index, workIndex)),
    names,
    words,
  };
}
