import { groupBy, maxBy } from 'es-toolkit';
import type { Identity } from '../../catalog/types';
import { getCreditKeys, getTitleWords } from './features';

interface SoldTitle {
  identity: Identity;
  /** The part of its log price that prior, era, artist and format leave open. */
  effect: number;
}

interface IndexEntry {
  titleKey: string;
  effect: number;
  /** The length of the title's vector of word weights. */
  norm: number;
}

/** An inverted index for finding an artist's titles that share words. */
export interface TitleIndex {
  titleCount: number;
  titleCountsByWord: Map<string, number>;
  entriesByArtistWord: Map<string, IndexEntry[]>;
  /** The variance of log price between printings. */
  variance: number;
  /** The variance of log price between two nearly identical titles. */
  kernelVariance: number;
}

/** Bounds the search for a word that many of an artist's titles contain. */
const MAX_ENTRIES_PER_WORD = 200;
const MAX_NEIGHBOR_COUNT = 20;

/** The weight of "like none of them", beside a neighbor's squared similarity. */
const BACKGROUND_WEIGHT = 0.05;

/** Log price offsets from -3 to 3 at which the density is evaluated. */
const OFFSETS = Array.from({ length: 121 }, (_, index) => (index - 60) / 20);

function getDistinctWords(identity: Identity): string[] {
  return [...new Set(getTitleWords(identity))];
}

function getArtistPrefix(identity: Identity): string {
  return `${getCreditKeys(identity)[0] ?? identity.work.kind}:`;
}

/** Inverse document frequency, smoothed to stay above zero. */
function getWordWeight(index: TitleIndex, word: string): number {
  return Math.log(
    (index.titleCount + 2) / ((index.titleCountsByWord.get(word) ?? 0) + 1),
  );
}

function getNorm(index: TitleIndex, words: readonly string[]): number {
  return Math.hypot(...words.map(word => getWordWeight(index, word)));
}

export function createTitleIndex(
  titles: readonly SoldTitle[],
  variance: number,
  kernelVariance: number,
): TitleIndex {
  const occurrences = groupBy(
    titles.flatMap(({ identity }) => getDistinctWords(identity)),
    word => word,
  );
  const index: TitleIndex = {
    titleCount: titles.length,
    titleCountsByWord: new Map(
      Object.entries(occurrences).map(([word, group]) => [word, group.length]),
    ),
    entriesByArtistWord: new Map(),
    variance,
    kernelVariance,
  };
  for (const { identity, effect } of titles) {
    const words = getDistinctWords(identity);
    const entry = {
      titleKey: identity.work.titleKey,
      effect,
      norm: getNorm(index, words),
    };
    const prefix = getArtistPrefix(identity);
    for (const key of words.map(word => prefix + word)) {
      const entries = index.entriesByArtistWord.get(key) ?? [];
      if (entries.length < MAX_ENTRIES_PER_WORD) entries.push(entry);
      index.entriesByArtistWord.set(key, entries);
    }
  }
  return index;
}

/** The artist's other titles with the highest cosine similarity to the identity's. */
function findNeighbors(index: TitleIndex, identity: Identity) {
  const words = getDistinctWords(identity);
  const prefix = getArtistPrefix(identity);
  const dotProducts = new Map<IndexEntry, number>();
  for (const word of words) {
    const product = getWordWeight(index, word) ** 2;
    for (const entry of index.entriesByArtistWord.get(prefix + word) ?? []) {
      dotProducts.set(entry, (dotProducts.get(entry) ?? 0) + product);
    }
  }
  const titleNorm = getNorm(index, words);
  return [...dotProducts]
    .filter(([entry]) => entry.titleKey !== identity.work.titleKey)
    .map(([{ effect, norm }, product]) => ({
      effect,
      similarity: product / (norm * titleNorm),
    }))
    .sort((a, b) => b.similarity - a.similarity)
    .slice(0, MAX_NEIGHBOR_COUNT);
}

function getGaussianWeight(distance: number, variance: number): number {
  return Math.exp(-(distance ** 2) / (2 * variance));
}

/**
 * Moves `wordEffect` to the likeliest price level among similar titles. Prices
 * cluster (a print, or the poster of that print), and an average of two
 * clusters would match neither, so this takes the mode of a kernel density.
 */
export function refineTitleEffect(
  index: TitleIndex,
  identity: Identity,
  wordEffect: number,
): number {
  const neighbors = findNeighbors(index, identity);
  if (neighbors.length === 0) return wordEffect;
  const getDensity = (offset: number) => {
    let weight = BACKGROUND_WEIGHT;
    for (const { effect, similarity } of neighbors) {
      const distance = wordEffect + offset - effect;
      weight +=
        similarity ** 2 * getGaussianWeight(distance, index.kernelVariance);
    }
    return getGaussianWeight(offset, index.variance) * weight;
  };
  return wordEffect + (maxBy(OFFSETS, getDensity) ?? 0);
}
