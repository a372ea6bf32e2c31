import { union } from 'es-toolkit';
import { toSearchKey } from '../searchKey';
import { getSimilarity, type Aligner, type Alignment } from './alignment';
import type { Glyph } from './glyphs';
import { countLists, getIntegers, getString } from './sharedLists';
import {
  getTrigrams,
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
const MIN_TRIGRAM_SHARE = 0.3;
/** Among 100,000 names, one often reaches this alignment score by chance. */
const CHANCE_NAME_SCORE = 12;
const CHANCE_SURNAME_SCORE = 6;
const CHANCE_WORD_SCORE = 5;

/** A line with the ends of the lines that lead into it and follow it. */
interface Passage {
  trigrams: Set<number>;
  lineTrigramCount: number;
  weight: number;
}

export interface TermMatch extends Alignment {
  key: string;
  workIndexes: Uint32Array;
}

function createPassages(glyphs: Glyph[]): Passage[] {
  return glyphs
    .filter(glyph => glyph.position === 0)
    .map(({ line, predecessors, prominence }) => {
      const key = toSearchKey(line.text);
      const joinedKeys = predecessors.map(
        index =>
          toSearchKey(glyphs[index]!.line.text).slice(-16) + key.slice(0, 2),
      );
      return {
        trigrams: new Set([key, ...joinedKeys].flatMap(getTrigrams)),
        lineTrigramCount: getTrigrams(key).length,
        weight: line.confidence * (0.5 + prominence),
      };
    });
}

export function findTrigrams(glyphs: Glyph[]): Set<number> {
  return new Set(
    createPassages(glyphs).flatMap(({ trigrams }) => [...trigrams]),
  );
}

/** The terms that share the most trigrams with any one passage. */
function shortlistTerms(
  index: TermIndex,
  passages: Passage[],
  limit: number,
): number[] {
  const keyOffsets = index.keys.offsets;
  const scores = new Float32Array(countLists(index.keys));
  const hitCounts = new Uint16Array(scores.length);
  const scoredTerms: number[] = [];
  for (const { trigrams, lineTrigramCount, weight } of passages) {
    const hitTerms: number[] = [];
    for (const trigram of trigrams) {
      const terms = getIntegers(index.termsByTrigram, trigram);
      for (let posting = 0; posting < terms.length; posting++) {
        const term = terms[posting]!;
        if (hitCounts[term]!++ === 0) hitTerms.push(term);
      }
    }
    for (const term of hitTerms) {
      const hitCount = hitCounts[term]!;
      hitCounts[term] = 0;
      const keyLength = keyOffsets[term + 1]! - keyOffsets[term]!;
      const share = hitCount / Math.max(1, keyLength - 2);
      if (share < MIN_TRIGRAM_SHARE) continue;
      // A short title has few trigrams, but fills its line.
      const lineShare = Math.min(1, hitCount / lineTrigramCount);
      if (scores[term] === 0) scoredTerms.push(term);
      scores[term] = Math.max(
        scores[term]!,
        weight * share * (hitCount + 4 * lineShare),
      );
    }
  }
  return scoredTerms.sort((a, b) => scores[b]! - scores[a]!).slice(0, limit);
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
    if (score <= CHANCE_WORD_SCORE) continue;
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

/** The works worth a close comparison, and the catalog's names that were read. */
export function findCandidates(
  index: TextIndex,
  glyphs: Glyph[],
  align: Aligner,
): { works: IndexedWork[]; names: TermMatch[] } {
  const matchTerms = createTermMatcher(glyphs, align);
  const names = matchTerms(index.names, MAX_NAME_COUNT);
  const scores = scoreWorks(
    matchTerms(index.titles, MAX_TITLE_COUNT),
    names,
    matchTerms(index.surnames, MAX_SURNAME_COUNT),
  );
  const wordScores = scoreDescribedWorks(
    matchTerms(index.words, MAX_WORD_COUNT),
  );
  const workIndexes = union(
    getBestKeys(scores, MAX_CANDIDATE_COUNT),
    getBestKeys(wordScores, MAX_DESCRIBED_CANDIDATE_COUNT),
  );
  return {
    works: workIndexes.map(workIndex => getWork(index, workIndex)),
    names,
  };
}
