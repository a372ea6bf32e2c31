import type { ParsedDescription } from './description';
import { getNameKey, getNames, getShortNames, getWordKeys } from './nameKeys';
import { normalizeTitle } from './normalizeTitle';
import { mergePrinting } from './resolveIdentity';
import type { CatalogPrinting, CatalogWork, Identity } from './types';

/** With this many "Name: Subtitle" works, the name alone means the series. */
const MIN_SERIES_LENGTH = 3;

export interface NameEntry {
  works: readonly CatalogWork[];
  /** The films that have this name with a series before it or a subtitle after. */
  shortNameWorks: readonly CatalogWork[];
}

/** For a key that is only the first words of names. */
const PREFIX_ENTRY: NameEntry = { works: [], shortNameWorks: [] };

/** Works in memory, for resolving many descriptions at once. */
export class CatalogIndex {
  private readonly works = new Set<CatalogWork>();
  private readonly entriesByNameKey = new Map<string, NameEntry>();
  private readonly seriesLengths = new Map<string, number>();
  private readonly changedWorks = new Set<CatalogWork>();
  private readonly addedIdentities: Identity[] = [];

  constructor(works: readonly CatalogWork[]) {
    for (const work of works) this.addWork(work);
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
    for (const name of getNames(work)) {
      this.indexName(name, work, 'works');
      if (work.kind !== 'movie') continue;
      for (const shortName of getShortNames(name)) {
        this.indexName(shortName, work, 'shortNameWorks');
      }
    }
  }

  private indexName(
    name: string,
    work: CatalogWork,
    list: keyof NameEntry,
  ): void {
    const entries = this.entriesByNameKey;
    let nameKey = '';
    for (const wordKey of getWordKeys(name)) {
      if (!entries.has(nameKey)) entries.set(nameKey, PREFIX_ENTRY);
      nameKey += wordKey;
    }
    const { works, shortNameWorks } = entries.get(nameKey) ?? PREFIX_ENTRY;
    const entry = { works, shortNameWorks };
    if (!entry[list].includes(work)) entry[list] = [...entry[list], work];
    entries.set(nameKey, entry);
  }

  /** Undefined unless `nameKey` is the key of a name or of its first words. */
  findNameEntry(nameKey: string): NameEntry | undefined {
    return this.entriesByNameKey.get(nameKey);
  }

  findNamesakes(title: string): readonly CatalogWork[] {
    return this.findNameEntry(getNameKey(title))?.works ?? [];
  }

  isSeriesName(titleKey: string): boolean {
    return (this.seriesLengths.get(titleKey) ?? 0) >= MIN_SERIES_LENGTH;
  }

  /** Adds the work and its described printing, as far as they are new. */
  mergeDescription(
    work: CatalogWork,
    description: ParsedDescription,
  ): CatalogPrinting {
    const isNewWork = work.printings.length === 0;
    this.addWork(work);
    const printingCount = work.printings.length;
    const summary = summarizeWork(work, printingCount);
    const printing = mergePrinting(work, description);
    if (isNewWork || summarizeWork(work, printingCount) !== summary) {
      this.changedWorks.add(work);
    } else if (work.printings.length > printingCount) {
      this.addedIdentities.push({ work, printing });
    }
    return printing;
  }

  markChanged(work: CatalogWork): void {
    this.changedWorks.add(work);
  }

  /** Since the previous call: works that changed, and printings that others gained. */
  takeChanges(): { works: CatalogWork[]; identities: Identity[] } {
    const works = [...this.changedWorks];
    this.changedWorks.clear();
    return { works, identities: this.addedIdentities.splice(0) };
  }
}

/** Covers all that `mergePrinting` can fill in, up to `printingCount` printings. */
function summarizeWork(
  { kind, year, credits, printings }: CatalogWork,
  printingCount: number,
): string {
  const unsized = printings.filter(
    ({ sizeKey }, index) => index < printingCount && sizeKey === null,
  );
  return `${kind} ${year} ${credits.length} ${unsized.length}`;
}
