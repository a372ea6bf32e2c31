import MiniSearch, { type QueryCombination } from 'minisearch';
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

/** With fewer matches as typed, misspellings are tried as well. */
const MIN_EXACT_MATCH_COUNT = 5;
const MIN_PREFIX_LENGTH = 2;
const MIN_TYPO_LENGTH = 4;
const MIN_TWO_TYPO_LENGTH = 8;

function getMaxEditDistance(term: string): number {
  if (term.length < MIN_TYPO_LENGTH || /\d/.test(term)) return 0;
  return term.length < MIN_TWO_TYPO_LENGTH ? 1 : 2;
}

function buildWordQuery(
  word: string,
  isLast: boolean,
  allowsTypos: boolean,
): QueryCombination {
  const fuzzy = allowsTypos ? getMaxEditDistance(word) : 0;
  // The last word may be unfinished.
  const prefix = isLast && word.length >= MIN_PREFIX_LENGTH;
  return {
    combineWith: 'OR',
    queries: [
      { queries: [word], prefix, fuzzy },
      ...getSpellings(word).slice(1),
      ...(fuzzy > 0 ? getTranspositions(word) : []),
    ],
  };
}

/** Matches every word, or all of them joined into one name. */
function buildIndexQuery(
  { words, key }: SearchQuery,
  allowsTypos: boolean,
): QueryCombination {
  const wordQueries = words.map((word, index) =>
    buildWordQuery(word, index === words.length - 1, allowsTypos),
  );
  // As a prefix, one letter matches too much. The ranking still uses it.
  const hasUnfinishedLetter =
    words.length > 1 && /^[a-z]$/.test(words.at(-1) ?? '');
  return {
    combineWith: 'OR',
    queries: [
      {
        combineWith: 'AND',
        queries: hasUnfinishedLetter ? wordQueries.slice(0, -1) : wordQueries,
      },
      ...(words.length > 1 ? [buildWordQuery(key, true, allowsTypos)] : []),
    ],
  };
}

/** Finds works by title, alias, credit and year, despite typos. */
export class SearchIndex {
  private readonly entries: IndexEntry[] = [];
  // Terms are made here and joined by newlines, since a name key may hold a space.
  private readonly index = new MiniSearch<{ id: number; terms: string }>({
    fields: ['terms'],
    tokenize: text => text.split('\n'),
    processTerm: term => term,
  });

  addWork(work: SearchableWork): void {
    const names = getNames(work);
    const nameKeys = names.map(getSearchKey);
    const years = [work.year, work.usYear].filter(year => year !== null);
    const terms = new Set([
      ...[...names, ...work.credits].flatMap(getIndexTerms),
      ...nameKeys,
      ...years,
    ]);
    const position = this.entries.length;
    this.index.add({ id: position, terms: [...terms].join('\n') });
    this.entries.push({
      workId: work.id,
      position,
      nameKeys,
      creditKeys: work.credits.map(getSearchKey),
      years,
      popularityScore: scorePopularity(work),
    });
  }

  private findEntries(query: SearchQuery, allowsTypos: boolean): IndexEntry[] {
    return this.index
      .search(buildIndexQuery(query, allowsTypos))
      .map(({ id }) => this.entries[id]!);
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
    const matches =
      exactMatches.length < MIN_EXACT_MATCH_COUNT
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
