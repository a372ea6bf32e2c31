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

function appendWork(
  map: Map<string, CatalogWork[]>,
  key: string,
  work: CatalogWork,
): void {
  map.set(key, [...(map.get(key) ?? []), work]);
}

/** Looks works up by their exact title or by the way that sellers write it. */
export class CatalogIndex {
  private readonly worksByTitleKey = new Map<string, CatalogWork[]>();
  private readonly worksByNameKey = new Map<string, CatalogWork[]>();
  private readonly worksBySeriesKey = new Map<string, CatalogWork[]>();

  constructor(works: readonly CatalogWork[]) {
    for (const work of works) {
      appendWork(this.worksByTitleKey, work.titleKey, work);
      this.addName(work.titleKey, work);
      const posterNumber = POSTER_NUMBER.exec(work.title)?.[1];
      if (posterNumber) this.addName(normalizeTitle(posterNumber), work);
      const [seriesName = '', subtitle] = work.title.split(': ');
      if (subtitle) {
        appendWork(this.worksBySeriesKey, normalizeTitle(seriesName), work);
      }
    }
  }

  findByTitleKey(titleKey: string): CatalogWork[] {
    return this.worksByTitleKey.get(titleKey) ?? [];
  }

  /** Empty for the first words of a name, and undefined for any other key. */
  findByNameKey(nameKey: string): CatalogWork[] | undefined {
    return this.worksByNameKey.get(nameKey);
  }

  isSeriesName(titleKey: string): boolean {
    return (
      (this.worksBySeriesKey.get(titleKey) ?? []).length >= MIN_SERIES_LENGTH
    );
  }

  private addName(titleKey: string, work: CatalogWork): void {
    let nameKey = '';
    for (const word of titleKey.split(' ')) {
      if (!this.worksByNameKey.has(nameKey)) {
        this.worksByNameKey.set(nameKey, []);
      }
      nameKey += getWordKey(word);
    }
    appendWork(this.worksByNameKey, nameKey, work);
  }
}
