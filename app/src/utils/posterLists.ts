import type { Poster } from '@foldline/contract';
import { deburr, sortBy } from 'es-toolkit';
import type { SortOrder } from '../config/preferences';

const LEADING_ARTICLE = /^(?:the|an?) /;

/** Smaller keys come first. A missing value or year sorts last. */
const SORT_KEYS: Record<SortOrder, (poster: Poster) => number | string> = {
  value: poster => -(poster.currentValueCents ?? -1),
  dateAdded: poster => -Date.parse(poster.createdAt),
  year: poster => poster.year ?? Number.MAX_SAFE_INTEGER,
  title: poster =>
    deburr(poster.title).toLowerCase().replace(LEADING_ARTICLE, ''),
};

export function sortPosters<Item extends Poster>(
  posters: readonly Item[],
  order: SortOrder,
): Item[] {
  const entries = posters.map(poster => ({
    poster,
    id: poster.id,
    key: SORT_KEYS[order](poster),
  }));
  return sortBy(entries, ['key', 'id']).map(({ poster }) => poster);
}

/** The tags in use, the most frequent first. */
export function listTags(posters: readonly Poster[]): string[] {
  const counts = new Map<string, number>();
  for (const tag of posters.flatMap(poster => poster.tags))
    counts.set(tag, (counts.get(tag) ?? 0) + 1);
  return [...counts]
    .sort(
      ([tagA, countA], [tagB, countB]) =>
        countB - countA || (tagA < tagB ? -1 : 1),
    )
    .map(([tag]) => tag);
}
