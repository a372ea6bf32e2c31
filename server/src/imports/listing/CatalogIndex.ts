import { normalizeTitle } from '../../catalog/normalizeTitle';
import type { CatalogWork } from '../../catalog/types';

/** With this many "Name: Subtitle" works, the name alone means the series. */
const MIN_SERIES_LENGTH = 3;

/** Concert posters are sold by a number such as "BG-105". */
const POSTER_NUMBER = /\(([A-Z]{2,3}-\d+)\)$/;

const WORD_KEYS = new Map([
  ...['the', 'a', 'an', 'and', 'part'].map(word => [word, ''] as const),
  ...['ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'].map(
    (numeral, index) => [numeral, String(index + 2)] as const,
  ),
]);

/**
 * A word's part of a name key. Sellers drop articles, change numerals and split
 * words, so "Godfather 2" and "The Godfather Part II" share a name key.
 */
export function getWordKey(word: string): string {
  const key = WORD_KEYS.get(word) ?? word;
  // The space keeps "1 & 2" from spelling "12".
  return /\d$/.test(key) ? `${key} ` : key;
}

function getNameKey(titleKey: string): string {
  return titleKey.split(' ').map(getWordKey).join('');
}

/** Looks works up by their exact title or by the way that sellers write it. */
export class CatalogIndex {
  private readonly worksByNameKey = new Map<string, CatalogWork[]>();
  private readonly seriesLengths = new Map<string, number>();

  constructor(works: readonly CatalogWork[]) {
    for (const work of works) {
      this.addName(work.titleKey, work);
      const posterNumber = POSTER_NUMBER.exec(work.title)?.[1];
      if (posterNumber) this.addName(normalizeTitle(posterNumber), work);
      const [seriesName = '', subtitle] = work.title.split(': ');
      if (subtitle) {
        const seriesKey = normalizeTitle(seriesName);
        this.seriesLengths.set(
          seriesKey,
          (this.seriesLengths.get(seriesKey) ?? 0) + 1,
        );
      }
    }
  }

  findByNameKey(nameKey: string): CatalogWork[] {
    return this.worksByNameKey.get(nameKey) ?? [];
  }

  findByTitleKey(titleKey: string): CatalogWork[] {
    return this.findByNameKey(getNameKey(titleKey)).filter(
      work => work.titleKey === titleKey,
    );
  }

  isSeriesName(titleKey: string): boolean {
    return (this.seriesLengths.get(titleKey) ?? 0) >= MIN_SERIES_LENGTH;
  }

  private addName(titleKey: string, work: CatalogWork): void {
    const nameKey = getNameKey(titleKey);
    this.worksByNameKey.set(nameKey, [...this.findByNameKey(nameKey), work]);
  }
}
