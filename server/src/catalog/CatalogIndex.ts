import type { ParsedDescription } from './description';
import { getNameKey, getNameKeys, getNames, getWordKey } from './nameKeys';
import { normalizeTitle } from './normalizeTitle';
import { mergePrinting } from './resolveIdentity';
import type { CatalogPrinting, CatalogWork } from './types';

/** With this many "Name: Subtitle" works, the name alone means the series. */
const MIN_SERIES_LENGTH = 3;

/** Works in memory, for resolving many descriptions at once. */
export class CatalogIndex {
  private readonly works = new Set<CatalogWork>();
  private readonly worksByNameKey = new Map<string, CatalogWork[]>();
  private readonly nameKeyPrefixes = new Set<string>();
  private readonly seriesLengths = new Map<string, number>();
  private readonly changedWorks = new Set<CatalogWork>();

  constructor(works: readonly CatalogWork[]) {
    for (const work of works) this.addWork(work);
  }

  get workCount(): number {
    return this.works.size;
  }

  hasWork(work: CatalogWork): boolean {
    return this.works.has(work);
  }

  /** Does nothing for a work that the index has. */
  addWork(work: CatalogWork): void {
    if (this.works.has(work)) return;
    this.works.add(work);
    this.indexNames(work);
    const [seriesName = '', subtitle] = work.title.split(': ');
    if (subtitle) {
      const key = normalizeTitle(seriesName);
      this.seriesLengths.set(key, (this.seriesLengths.get(key) ?? 0) + 1);
    }
  }

  /** Call again after giving `work` an alias. */
  indexNames(work: CatalogWork): void {
    for (const nameKey of getNameKeys(work)) {
      const namesakes = this.findByNameKey(nameKey);
      if (!namesakes.includes(work)) {
        this.worksByNameKey.set(nameKey, [...namesakes, work]);
      }
    }
    for (const name of getNames(work)) {
      let prefix = '';
      for (const word of normalizeTitle(name).split(' ')) {
        prefix += getWordKey(word);
        this.nameKeyPrefixes.add(prefix);
      }
    }
  }

  findByNameKey(nameKey: string): CatalogWork[] {
    return this.worksByNameKey.get(nameKey) ?? [];
  }

  findNamesakes(title: string): CatalogWork[] {
    return this.findByNameKey(getNameKey(title));
  }

  /** True for the key of a whole name, or of its first words. */
  isNamePrefix(nameKey: string): boolean {
    return this.nameKeyPrefixes.has(nameKey);
  }

  isSeriesName(titleKey: string): boolean {
    return (this.seriesLengths.get(titleKey) ?? 0) >= MIN_SERIES_LENGTH;
  }

  /** Adds the work and its described printing, as far as they are new. */
  mergeDescription(
    work: CatalogWork,
    description: ParsedDescription,
  ): CatalogPrinting {
    this.addWork(work);
    const summary = summarizeWork(work);
    const printing = mergePrinting(work, description);
    if (summarizeWork(work) !== summary) this.changedWorks.add(work);
    return printing;
  }

  /** The works that `mergeDescription` changed since the previous call. */
  takeChangedWorks(): CatalogWork[] {
    const works = [...this.changedWorks];
    this.changedWorks.clear();
    return works;
  }
}

/** Covers all that `mergePrinting` can change. */
function summarizeWork({
  kind,
  year,
  credits,
  printings,
}: CatalogWork): string {
  return [
    kind,
    year,
    credits.length,
    printings.length,
    printings.map(({ sizeKey }) => sizeKey),
  ].join();
}
