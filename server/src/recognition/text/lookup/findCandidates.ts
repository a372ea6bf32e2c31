import type { WorkSummary } from '@foldline/contract';
import { toSearchKey } from '../searchKey';
import type { Aligner, Alignment } from './alignment';
import type { Glyph } from './glyphs';
import {
  countLists,
  getIntegers,
  getListLength,
  getString,
} from './sharedLists';
import {
  getTrigrams,
  getWork,
  type TermIndex,
  type TextIndex,
} from './textIndex';

const MAX_TITLE_COUNT = 120;
const MAX_NAME_COUNT = 80;
const MAX_SURNAME_COUNT = 30;
const MAX_CANDIDATE_COUNT = 50;
const MIN_TRIGRAM_SHARE = 0.3;
/** Among 100,000 names, one often reaches this alignment score by chance. */
const CHANCE_NAME_SCORE = 12;
const CHANCE_SURNAME_SCORE = 6;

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

/** The terms that share the most trigrams with any one passage. */
function shortlistTerms(
  index: TermIndex,
  passages: Passage[],
  limit: number,
): number[] {
  const scores = new Map<number, number>();
  const hitCounts = new Uint16Array(countLists(index.keys));
  for (const { trigrams, lineTrigramCount, weight } of passages) {
    const postings = [...trigrams].map(trigram =>
      getIntegers(index.termsByTrigram, trigram),
    );
    for (const terms of postings) for (const term of terms) hitCounts[term]!++;
    for (const terms of postings) {
      for (const term of terms) {
        const hitCount = hitCounts[term]!;
        hitCounts[term] = 0;
        const share =
          hitCount / Math.max(1, getListLength(index.keys, term) - 2);
        if (share < MIN_TRIGRAM_SHARE) continue;
        // A short title has few trigrams, but fills its line.
        const lineShare = Math.min(1, hitCount / lineTrigramCount);
        const score = weight * share * (hitCount + 4 * lineShare);
        scores.set(term, Math.max(score, scores.get(term) ?? 0));
      }
    }
  }
  return getBestKeys(scores, limit);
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
  for (const { score, glyphs, workIndexes } of titles) {
    const titleScore = score * (0.5 + glyphs[0]!.prominence);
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
): { works: WorkSummary[]; names: Alignment[] } {
  const matchTerms = createTermMatcher(glyphs, align);
  const names = matchTerms(index.names, MAX_NAME_COUNT);
  const scores = scoreWorks(
    matchTerms(index.titles, MAX_TITLE_COUNT),
    names,
    matchTerms(index.surnames, MAX_SURNAME_COUNT),
  );
  return {
    works: getBestKeys(scores, MAX_CANDIDATE_COUNT).map(workIndex =>
      getWork(index, workIndex),
    ),
    names,
  };
}
