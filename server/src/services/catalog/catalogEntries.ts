import { chunk, groupBy, partition } from 'es-toolkit';
import type { Transaction } from 'sequelize';
import type { CatalogWork } from '../../catalog/types';
import { queryRows } from '../../db/connection';
import { rebuildWork } from '../../imports/catalog/rebuildWork';
import type { CatalogEntry } from '../../imports/catalog/types';
import { saveWorks } from './catalogStore';
import { removeWorks } from './removeWorks';

const BATCH_SIZE = 5_000;

export interface StoredEntry extends CatalogEntry {
  workId: string;
  importId?: number | null;
  starterKey?: string | null;
  /** In hexadecimal. */
  imageDigests?: string[];
}

const SELECT_ENTRIES = `
  SELECT work_id AS "workId", starter_key AS "starterKey",
    is_merged AS "isMerged", printing_rows AS rows
  FROM catalog_entries`;

const INSERT_ENTRIES = `
  INSERT INTO catalog_entries (
    work_id, import_id, starter_key, is_merged, printing_rows, image_digests)
  SELECT "workId", "importId", "starterKey", "isMerged" IS TRUE, rows,
    ARRAY(SELECT decode(unnest("imageDigests"), 'hex'))
  FROM json_to_recordset($entries) AS entry (
    "workId" uuid, "importId" integer, "starterKey" text, "isMerged" boolean,
    rows json, "imageDigests" text[])`;

export function loadStarterEntries(
  transaction: Transaction,
): Promise<StoredEntry[]> {
  return queryRows(
    `${SELECT_ENTRIES} WHERE starter_key IS NOT NULL`,
    undefined,
    transaction,
  );
}

export async function insertEntries(
  entries: StoredEntry[],
  transaction: Transaction,
): Promise<void> {
  for (const batch of chunk(entries, BATCH_SIZE)) {
    await queryRows(
      INSERT_ENTRIES,
      { entries: JSON.stringify(batch) },
      transaction,
    );
  }
}

/**
 * Rebuilds `works` from their stored entries, where an import overrides the
 * starter data. Removes those that have none left, and returns their number.
 */
export async function rebuildStoredWorks(
  works: CatalogWork[],
  transaction: Transaction,
): Promise<number> {
  const entries = await queryRows<StoredEntry>(
    `${SELECT_ENTRIES} WHERE work_id = ANY($workIds)
     ORDER BY starter_key IS NULL, id`,
    { workIds: works.map(work => work.id) },
    transaction,
  );
  const entriesByWorkId = groupBy(entries, entry => entry.workId);
  const [listedWorks, unlistedWorks] = partition(
    works,
    work => work.id in entriesByWorkId,
  );
  for (const work of listedWorks) {
    rebuildWork(work, entriesByWorkId[work.id] ?? []);
  }
  await saveWorks(listedWorks, transaction);
  await removeWorks(unlistedWorks, transaction);
  return unlistedWorks.length;
}
