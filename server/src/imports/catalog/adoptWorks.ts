import { CatalogIndex } from '../../catalog/CatalogIndex';
import { getNames } from '../../catalog/nameKeys';
import { resolveWork } from '../../catalog/resolveWork';
import type { CatalogWork } from '../../catalog/types';
import { describeRow } from './applyRows';
import type { PrintingRow, StarterEntry } from './types';

/**
 * Pairs new starter entries with the `works` that an import or a sale has
 * already created for them. No work is given to two entries.
 */
export function adoptWorks(
  entries: StarterEntry[],
  works: CatalogWork[],
): Map<StarterEntry, CatalogWork> {
  const catalog = new CatalogIndex(works);
  const availableWorks = new Set(works);
  const worksByEntry = new Map<StarterEntry, CatalogWork>();

  function adoptMatches(findCandidates: (row: PrintingRow) => CatalogWork[]) {
    for (const entry of entries) {
      if (availableWorks.size === 0) return;
      if (worksByEntry.has(entry)) continue;
      const [row] = entry.rows;
      const candidates = [...new Set(findCandidates(row))].filter(work =>
        availableWorks.has(work),
      );
      if (candidates.length === 0) continue;
      const resolution = resolveWork(describeRow(row), candidates);
      if (resolution.status !== 'found') continue;
      worksByEntry.set(entry, resolution.work);
      availableWorks.delete(resolution.work);
    }
  }

  // Exact matches go first, so that a namesake of the next year takes none.
  adoptMatches(row =>
    catalog.findNamesakes(row.title).filter(work => work.year === row.year),
  );
  adoptMatches(row =>
    getNames(row)
      .flatMap(name => catalog.findNamesakes(name))
      // An undated work that a sale created may stand for several remakes.
      .filter(work => work.year !== null || work.source === 'catalog'),
  );
  return worksByEntry;
}
