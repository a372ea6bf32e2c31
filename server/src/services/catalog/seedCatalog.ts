import { isEqual } from 'es-toolkit';
import type { Transaction } from 'sequelize';
import type { CatalogWork } from '../../catalog/types';
import { queryRows } from '../../db/connection';
import { adoptWorks } from '../../imports/catalog/adoptWorks';
import {
  buildStarterWork,
  computeStarterDigest,
  readStarterEntries,
  STARTER_DIRECTORY,
} from '../../imports/catalog/starterData';
import type { StarterEntry } from '../../imports/catalog/types';
import {
  insertEntries,
  loadStarterEntries,
  rebuildStoredWorks,
  type StoredEntry,
} from './catalogEntries';
import { loadPublicWorks, saveWorks } from './catalogStore';
import { changeCatalog, type ChangeOptions } from './changeCatalog';

/** Counts of works. */
interface SeedReport {
  addedCount: number;
  updatedCount: number;
  removedCount: number;
}

async function replaceStarterEntries(
  entries: StarterEntry[],
  transaction: Transaction,
): Promise<SeedReport> {
  const works = await loadPublicWorks(transaction);
  const newEntries = new Map<StoredEntry['starterKey'], StarterEntry>(
    entries.map(entry => [entry.starterKey, entry]),
  );
  const outdatedEntries: StoredEntry[] = [];
  const insertedEntries: StoredEntry[] = [];
  const starterWorkIds = new Set<string>();
  for (const stored of await loadStarterEntries(transaction)) {
    const entry = newEntries.get(stored.starterKey);
    newEntries.delete(stored.starterKey);
    if (entry && !stored.isMerged) starterWorkIds.add(stored.workId);
    if (isEqual(entry?.rows, stored.rows)) continue;
    outdatedEntries.push(stored);
    if (entry) insertedEntries.push({ ...stored, rows: entry.rows });
  }

  const adoptedWorks = adoptWorks(
    [...newEntries.values()],
    works.filter(work => !starterWorkIds.has(work.id)),
  );
  const addedWorks: CatalogWork[] = [];
  for (const entry of newEntries.values()) {
    const work = adoptedWorks.get(entry) ?? buildStarterWork(entry);
    if (!adoptedWorks.has(entry)) addedWorks.push(work);
    insertedEntries.push({ ...entry, workId: work.id });
  }

  await saveWorks(addedWorks, transaction);
  await queryRows(
    'DELETE FROM catalog_entries WHERE starter_key = ANY($starterKeys)',
    { starterKeys: outdatedEntries.map(entry => entry.starterKey) },
    transaction,
  );
  await insertEntries(insertedEntries, transaction);
  const changedWorkIds = new Set(
    [...outdatedEntries, ...insertedEntries].map(entry => entry.workId),
  );
  const changedWorks = works.filter(work => changedWorkIds.has(work.id));
  const removedCount = await rebuildStoredWorks(changedWorks, transaction);
  return {
    addedCount: addedWorks.length,
    updatedCount: changedWorks.length - removedCount,
    removedCount,
  };
}

/**
 * Loads or updates the starter catalog and its guide prices. Imports and merges
 * keep their effect. Returns null when these files are already loaded.
 */
export async function seedCatalog({
  directory = STARTER_DIRECTORY,
  ...options
}: ChangeOptions & { directory?: string } = {}): Promise<SeedReport | null> {
  const digest = computeStarterDigest(directory);
  const [loadedRevision] = await queryRows(
    'SELECT revision FROM catalog_revision WHERE starter_digest = $digest',
    { digest },
  );
  if (loadedRevision) return null;
  const entries = readStarterEntries(directory);
  return changeCatalog(async transaction => {
    await queryRows(
      'UPDATE catalog_revision SET starter_digest = $digest',
      { digest },
      transaction,
    );
    return replaceStarterEntries(entries, transaction);
  }, options);
}
