import type { WorkSummary } from '@foldline/contract';
import { memoize } from 'es-toolkit';
import { SYMBOL_COUNT } from './glyphs';
import {
  countLists,
  createSharedIntegers,
  getString,
  shareIntegerLists,
  shareStrings,
  type SharedLists,
} from './sharedLists';
import { getNameKey, getSurnameKey, getTitleTerms, splitWords } from './terms';

/** Only a work's first credits are billed by surname alone. */
export const STAR_COUNT = 5;
const MIN_INDEXED_WORD_LENGTH = 4;

export interface IndexedWork extends WorkSummary {
  /** Other release titles. */
  aliases?: string[];
  /** The year of a film's US release, where it differs from `year`. */
  usYear?: number | null;
  /** A sign that its posters are traded. */
  hasGuidePrice?: boolean;
}

/** An inverted file from trigrams to terms, and from terms to works. */
export interface TermIndex {
  keys: SharedLists<Uint8Array>;
  termsByTrigram: SharedLists<Uint32Array>;
  worksByTerm: SharedLists<Uint32Array>;
}

export interface TextIndex {
  /** Each work as JSON, sorted by id. */
  works: SharedLists<Uint8Array>;
  /** Each work's year, or 0. */
  years: Uint32Array;
  titles: TermIndex;
  /** The words of titles that describe a poster, which may print them apart. */
  words: TermIndex;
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

export function getTitles({ title, aliases = [] }: IndexedWork): string[] {
  return [title, ...aliases];
}

function getIndexedWords(work: IndexedWork): string[] {
  if (work.kind === 'movie') return [];
  return getTitles(work)
    .flatMap(splitWords)
    .filter(word => word.length >= MIN_INDEXED_WORD_LENGTH);
}

export function buildTextIndex(works: IndexedWork[]): TextIndex {
  const sorted = works.toSorted((a, b) => (a.id < b.id ? -1 : 1));
  const years = createSharedIntegers(sorted.length);
  years.set(sorted.map(work => work.year ?? 0));
  // Most names are credited in several works.
  const getCachedNameKey = memoize(getNameKey);
  const getCachedSurnameKey = memoize(getSurnameKey);
  return {
    works: shareStrings(sorted.map(work => JSON.stringify(work))),
    years,
    titles: buildTermIndex(
      sorted.map(work => getTitles(work).flatMap(getTitleTerms)),
    ),
    words: buildTermIndex(sorted.map(getIndexedWords)),
    names: buildTermIndex(
      sorted.map(work => work.credits.map(name => getCachedNameKey(name))),
    ),
    surnames: buildTermIndex(
      sorted.map(work =>
        work.credits
          .slice(0, STAR_COUNT)
          .map(name => getCachedSurnameKey(name)),
      ),
    ),
  };
}

export function getWork(index: TextIndex, workIndex: number): IndexedWork {
  return JSON.parse(getString(index.works, workIndex));
}

export function findWorkById(index: TextIndex, id: string): IndexedWork | null {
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
