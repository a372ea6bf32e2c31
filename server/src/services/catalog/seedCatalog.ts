import { isEqual } from 'es-toolkit';
import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import { adoptWorks } from '../../imports/catalog/adoptWorks';
import {
  buildStarterWork,
  computeStarterDigest,
  readStarterEntries,
  STARTER_DIRECTORY,
} from '../../imports/catalog/starterData';
import type { StarterEntry } from '../../imports/catalog/types';
import type { CatalogWork } from '../../catalog/types';
import { relinkSales } from '../sales/relinkSales';
import { applySalesChange } from '../valuation';
import {
  insertEntries,
  loadStarterEntries,
  rebuildStoredWorks,
  type StoredEntry,
} from './catalogEntries';
import {
  incrementCatalogRevision,
  loadPublicWorks,
  saveWorks,
} from './catalogStore';
import { runImportTransaction } from './importTransaction';

interface SeedOptions {
  directory?: string;
  isDryRun?: boolean;
  now?: Date;
}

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
export async function seedCatalog(
  options: SeedOptions = {},
): Promise<SeedReport | null> {
  const { directory = STARTER_DIRECTORY, now = new Date() } = options;
  const report = await runImportTransaction(async transaction => {
    const [outdatedRevision] = await queryRows(
      `UPDATE catalog_revision SET starter_digest = $digest
       WHERE starter_digest IS DISTINCT FROM $digest RETURNING revision`,
      { digest: computeStarterDigest(directory) },
      transaction,
    );
    if (!outdatedRevision) return null;
    const counts = await replaceStarterEntries(
      readStarterEntries(directory),
      transaction,
    );
    await incrementCatalogRevision(transaction);
    await relinkSales(transaction);
    return counts;
  }, options);
  if (report && !options.isDryRun) await applySalesChange(now);
  return report;
}
