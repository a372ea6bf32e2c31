import type { Transaction } from 'sequelize';
import type { CatalogWork } from '../../catalog/types';
import { queryRows } from '../../db/connection';
import {
  lockWorks,
  movePrintingReferences,
} from '../identity/printingReferences';
import { planPrintingMoves } from '../identity/relinkUserRecords';
import {
  insertEntries,
  rebuildStoredWorks,
  type StoredEntry,
} from './catalogEntries';
import { loadUnrestrictedWorks } from './catalogStore';
import { changeCatalog, type ChangeOptions } from './changeCatalog';
import { findNamedWork, formatWorkName } from './findNamedWork';
import { countWorkRecords, type WorkRecordCounts } from './workDetails';

interface MergeReport extends WorkRecordCounts {
  duplicate: CatalogWork;
  keptWork: CatalogWork;
}

const MOVE_STATEMENTS = [
  `UPDATE catalog_entries SET work_id = $keptId, is_merged = true
   WHERE work_id = $duplicateId`,
  `UPDATE reference_images SET work_id = $keptId
   WHERE work_id = $duplicateId AND file_digest NOT IN (
     SELECT file_digest FROM reference_images WHERE work_id = $keptId)`,
  `UPDATE sales SET work_id = $keptId
   WHERE work_id = $duplicateId AND printing_id IS NULL`,
];

/** A work that only sales describe has no entry that a merge could carry over. */
function createEntry(work: CatalogWork): StoredEntry {
  const { id, title, kind, year, usYear, credits, aliases } = work;
  const row = {
    title,
    kind,
    year,
    usYear,
    credits,
    aliases,
    edition: null,
    sizeLabel: null,
    rarity: null,
    howToTell: null,
    guidePriceCents: null,
  };
  return { workId: id, rows: [row] };
}

async function moveWork(
  duplicate: CatalogWork,
  keptWork: CatalogWork,
  transaction: Transaction,
): Promise<void> {
  const bind = { duplicateId: duplicate.id, keptId: keptWork.id };
  await lockWorks([duplicate.id], transaction);
  const saleWorks = [duplicate, keptWork].filter(
    work => work.source === 'sale',
  );
  await insertEntries(saleWorks.map(createEntry), transaction);
  for (const sql of MOVE_STATEMENTS) await queryRows(sql, bind, transaction);
  await rebuildStoredWorks([keptWork], transaction);

  const sources = await loadUnrestrictedWorks([duplicate.id], transaction);
  await movePrintingReferences(
    sources.flatMap(source => planPrintingMoves(source, keptWork)),
    transaction,
  );
  await queryRows(
    'DELETE FROM works WHERE id = $duplicateId',
    bind,
    transaction,
  );
}

/**
 * Moves the printings, sales, reference images and users' records of one work to
 * another, which gains its title as an alias. The counts are of what moved.
 */
export function mergeWorks(
  duplicateName: string,
  keptName: string,
  options: ChangeOptions = {},
): Promise<MergeReport> {
  return changeCatalog(async transaction => {
    const duplicate = await findNamedWork(duplicateName, transaction);
    const keptWork = await findNamedWork(keptName, transaction);
    if (duplicate.id === keptWork.id) {
      throw new Error(
        `Both names already mean one work, ${formatWorkName(keptWork)}.`,
      );
    }
    const counts = await countWorkRecords(duplicate.id, transaction);
    await moveWork(duplicate, keptWork, transaction);
    return { duplicate, keptWork, ...counts };
  }, options);
}
