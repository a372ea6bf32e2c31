import type { WorkSummary } from '@foldline/contract';
import { SYMBOL_COUNT } from './glyphs';
import {
  countLists,
  getString,
  shareIntegerLists,
  shareStrings,
  type SharedLists,
} from './sharedLists';
import { getNameKey, getSurnameKey, getTitleTerms } from './terms';

const STAR_COUNT = 5;
/** A catalog of this many films lists most of those that have a US poster. */
export const COMPREHENSIVE_FILM_COUNT = 20_000;

/** An inverted file from trigrams to terms, and from terms to works. */
export interface TermIndex {
  keys: SharedLists<Uint8Array>;
  termsByTrigram: SharedLists<Uint32Array>;
  worksByTerm: SharedLists<Uint32Array>;
}

export interface TextIndex {
  /** Each work as JSON, sorted by id. */
  works: SharedLists<Uint8Array>;
  isComprehensive: boolean;
  titles: TermIndex;
  names: TermIndex;
  /** Posters often bill their stars by surname alone. */
  surnames: TermIndex;
}

/** A key shorter than three symbols counts as one trigram. */
export function getTrigrams(key: string): number[] {
  const trigrams = [];
  for (let start = 0; start < Math.max(1, key.length - 2); start++) {
    trigrams.push(parseInt(key.slice(start, start + 3), SYMBOL_COUNT));
  }
  return trigrams;
}

export function buildTermIndex(keysByWork: string[][]): TermIndex {
  const worksByKey = new Map<string, number[]>();
  keysByWork.forEach((keys, workIndex) => {
    for (const key of new Set(keys)) {
      const workIndexes = worksByKey.get(key) ?? [];
      workIndexes.push(workIndex);
      worksByKey.set(key, workIndexes);
    }
  });
  // A title in another script has an empty key.
  worksByKey.delete('');
  const keys = [...worksByKey.keys()];
  const termsByTrigram = Array.from(
    { length: SYMBOL_COUNT ** 3 },
    (): number[] => [],
  );
  keys.forEach((key, term) => {
    for (const trigram of getTrigrams(key)) termsByTrigram[trigram]!.push(term);
  });
  return {
    keys: shareStrings(keys),
    termsByTrigram: shareIntegerLists(termsByTrigram),
    worksByTerm: shareIntegerLists([...worksByKey.values()]),
  };
}

export function buildTextIndex(works: WorkSummary[]): TextIndex {
  const sorted = works.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  return {
    works: shareStrings(sorted.map(work => JSON.stringify(work))),
    isComprehensive:
      works.filter(work => work.kind === 'movie').length >=
      COMPREHENSIVE_FILM_COUNT,
    titles: buildTermIndex(sorted.map(work => getTitleTerms(work.title))),
    names: buildTermIndex(sorted.map(work => work.credits.map(getNameKey))),
    surnames: buildTermIndex(
      sorted.map(work => work.credits.slice(0, STAR_COUNT).map(getSurnameKey)),
    ),
  };
}

export function getWork(index: TextIndex, workIndex: number): WorkSummary {
  return JSON.parse(getString(index.works, workIndex));
}

export function findWorkById(index: TextIndex, id: string): WorkSummary | null {
  let [low, high] = [0, countLists(index.works)];
  while (low < high) {
    const middle = (low + high) >> 1;
    const work = getWork(index, middle);
    if (work.id === id) return work;
    if (work.id < id) low = middle + 1;
    else high = middle;
  }
  return null;
}
