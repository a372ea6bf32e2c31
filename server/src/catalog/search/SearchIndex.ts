import { intersection, union } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';
import { getNames } from '../nameKeys';
import type { CatalogWork } from '../types';
import {
  scoreMatch,
  scorePopularity,
  scoreText,
  type Popularity,
  type SearchEntry,
} from './scoreMatch';
import {
  getIndexTerms,
  getSearchKey,
  getSpellings,
  getTranspositions,
  parseSearchQuery,
  type SearchQuery,
} from './terms';

export type SearchableWork = Popularity &
  Pick<CatalogWork, 'id' | 'title' | 'aliases' | 'credits' | 'year' | 'usYear'>;

interface IndexEntry extends SearchEntry {
  workId: string;
  /** The order of adding, which breaks ties. */
  position: number;
}

/** With fewer matches as typed, and no exact title, misspellings are tried as well. */
const MIN_EXACT_MATCH_COUNT = 5;
/** A shorter prefix matches only the start of a title. */
const MIN_PREFIX_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;
const MIN_TWO_TYPO_LENGTH = 8;

function getMaxEditDistance(term: string): number {
  if (term.length < MIN_TYPO_LENGTH || /\d/.test(term)) return 0;
  return term.length < MIN_TWO_TYPO_LENGTH ? 1 : 2;
}

/** Finds works by title, alias, credit and year, despite typos. */
export class SearchIndex {
  private readonly entriesByTerm = new Map<string, IndexEntry[]>();
  /** The same lists in a radix tree, for prefixes and typos. It is slower to fill. */
  private readonly termTree = new SearchableMap<IndexEntry[]>();
  private workCount = 0;

  addWork(work: SearchableWork): void {
    const names = getNames(work);
    const nameKeys = names.map(getSearchKey);
    const years = [work.year, work.usYear].filter(year => year !== null);
    const terms = new Set([
      ...[...names, ...work.credits].flatMap(getIndexTerms),
      ...nameKeys,
      ...nameKeys.slice(0, 1).map(key => key.slice(0, MIN_PREFIX_LENGTH - 1)),
      ...years.map(String),
    ]);
    const entry = {
      workId: work.id,
      position: this.workCount,
      nameKeys,
      creditKeys: work.credits.map(getSearchKey),
      years,
      popularityScore: scorePopularity(work),
    };
    this.workCount += 1;
    for (const term of terms) {
      const entries = this.entriesByTerm.get(term) ?? [];
      if (entries.length === 0) {
        this.entriesByTerm.set(term, entries);
        this.termTree.set(term, entries);
      }
      entries.push(entry);
    }
  }

  /** The last word of a query may be unfinished. The result may hold duplicates. */
  private findByWord(
    word: string,
    isLast: boolean,
    allowsTypos: boolean,
  ): IndexEntry[] {
    const maxDistance = allowsTypos ? getMaxEditDistance(word) : 0;
    const terms = [
      ...getSpellings(word),
      ...(maxDistance > 0 ? getTranspositions(word) : []),
    ];
    if (maxDistance > 0)
      terms.push(...this.termTree.fuzzyGet(word, maxDistance).keys());
    const isPrefix = isLast && word.length >= MIN_PREFIX_LENGTH;
    return [
      ...terms.map(term => this.entriesByTerm.get(term) ?? []),
      ...(isPrefix ? this.termTree.atPrefix(word).values() : []),
    ].flat();
  }

  /** Matches every word, or all of them joined into one name. */
  private findEntries(
    { words, key }: SearchQuery,
    allowsTypos: boolean,
  ): IndexEntry[] {
    // As a prefix, two letters match too much. The ranking still uses them.
    const hasShortLastWord =
      words.length > 1 && /^[a-z]{1,2}$/.test(words.at(-1) ?? '');
    const wordMatches = (hasShortLastWord ? words.slice(0, -1) : words)
      .map((word, index) =>
        this.findByWord(word, index === words.length - 1, allowsTypos),
      )
      .reduce((common, entries) => intersection(entries, common));
    return union(
      wordMatches,
      words.length > 1 ? this.findByWord(key, true, allowsTypos) : [],
    );
  }

  /** The ids of the works that match `text`, best first. */
  findWorkIds(text: string): string[] {
    const query = parseSearchQuery(text);
    const exactMatches = this.findEntries(query, false);
    // Beside a match as typed, a misspelling must resemble a whole name.
    const isRelevant = (entry: IndexEntry) =>
      exactMatches.length === 0 ||
      exactMatches.includes(entry) ||
      scoreText(entry, query.key) > 0;
    const needsTypos =
      exactMatches.length < MIN_EXACT_MATCH_COUNT &&
      !exactMatches.some(({ nameKeys }) => nameKeys[0] === query.key);
    const matches = needsTypos
      ? this.findEntries(query, true).filter(isRelevant)
      : exactMatches;
    return matches
      .map(entry => ({ entry, score: scoreMatch(entry, query) }))
      .sort(
        (first, second) =>
          second.score - first.score ||
          first.entry.position - second.entry.position,
      )
      .map(({ entry }) => entry.workId);
  }
}
