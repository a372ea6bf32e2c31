import type { Poster } from '@foldline/contract';

export type SortOrder = 'value' | 'dateAdded' | 'year';

/** Smaller keys come first. A missing value or year sorts last. */
const SORT_KEYS: Record<SortOrder, (poster: Poster) => number> = {
  value: poster => -(poster.currentValueCents ?? -1),
  dateAdded: poster => -Date.parse(poster.createdAt),
  year: poster => poster.year ?? Number.MAX_SAFE_INTEGER,
};

export function sortPosters<Item extends Poster>(
  posters: readonly Item[],
  order: SortOrder,
): Item[] {
  return posters
    .map(poster => ({ poster, key: SORT_KEYS[order](poster) }))
    .sort((a, b) => a.key - b.key || (a.poster.id < b.poster.id ? -1 : 1))
    .map(({ poster }) => poster);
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

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]|['’]/g, '')
    .toLowerCase();
}

/** Finds posters with every word of a query in title, tags, seller or notes. */
export function createPosterSearch<Item extends Poster>(
  posters: readonly Item[],
) {
  const entries = posters.map(poster => ({
    poster,
    text: foldText(
      [poster.title, ...poster.tags, poster.seller, poster.notes].join('\n'),
    ),
  }));
  return function searchPosters(query: string): Item[] {
    const words = foldText(query).split(/\s+/);
    return entries
      .filter(({ text }) => words.every(word => text.includes(word)))
      .map(({ poster }) => poster);
  };
}
