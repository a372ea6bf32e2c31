import { NO_COPY_DETAILS, type Description } from '@foldline/contract';
import { sortBy } from 'es-toolkit';
import type { Transaction } from 'sequelize';
import { parseCopyDetails } from '../../catalog/copyDetails';
import { parseDescription } from '../../catalog/description';
import { normalizeTitle } from '../../catalog/normalizeTitle';
import type { CatalogWork, PrintingLabels } from '../../catalog/types';
import { queryRows } from '../../db/connection';
import { needsIdentityUpgrade } from '../../db/migrate';
import { Poster } from '../../db/models/Poster';
import { Scan } from '../../db/models/Scan';
import { User } from '../../db/models/User';
import { mergeCatalogPrinting } from '../../imports/catalog/applyRows';
import {
  incrementCatalogRevision,
  loadPublicWorks,
  saveWorks,
} from '../catalog/catalogStore';
import { runImportTransaction } from '../catalog/importTransaction';
import { relinkSales } from '../sales/relinkSales';
import { applySalesChange } from '../valuation';
import { getIdentityIds, storeEntry } from './resolveEntries';
import { getPrintingLabels } from './switchPrinting';

/** Release 1.0 could store one printing twice, under two spellings. */
function rebuildWork(storedWork: CatalogWork): CatalogWork {
  const { title, kind } = storedWork;
  const work = {
    ...storedWork,
    titleKey: normalizeTitle(title),
    printings: [],
  };
  const originalsFirst = sortBy(storedWork.printings, [
    printing => Number(printing.edition !== null),
  ]);
  for (const printing of originalsFirst) {
    const labels = getPrintingLabels(printing);
    const description = parseDescription({ title, kind, ...labels });
    mergeCatalogPrinting(work, description, printing);
  }
  return work;
}

async function rebuildCatalog(transaction: Transaction): Promise<void> {
  const works = (await loadPublicWorks(transaction)).map(rebuildWork);
  await queryRows('DELETE FROM printings', undefined, transaction);
  await saveWorks(works, transaction);
  await incrementCatalogRevision(transaction);
}

/** Also resolves the text that the record had before its printing was switched. */
async function resolveRecord(
  record: Pick<Scan, 'userId' | 'workId' | 'previousLabels'>,
  description: Description,
  transaction: Transaction,
) {
  const resolveLabels = (labels: PrintingLabels, workId?: string) =>
    storeEntry(
      { ...description, ...getPrintingLabels(labels), workId },
      record.userId,
      transaction,
    );
  const identity = await resolveLabels(description, record.workId ?? undefined);
  const { unresolved: typedLabels } = record.previousLabels;
  const previousLabels: Scan['previousLabels'] = {};
  if (typedLabels) {
    const { printing } = await resolveLabels(typedLabels, identity.work.id);
    previousLabels[printing.id] = getPrintingLabels(typedLabels);
  }
  return { ...getIdentityIds(identity), previousLabels };
}

async function resolveUserRecords(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  const query = { where: { userId }, transaction };
  for (const poster of await Poster.findAll(query)) {
    poster.set(await resolveRecord(poster, poster.get(), transaction));
    poster.set({
      ...NO_COPY_DETAILS,
      ...parseCopyDetails(poster.edition, poster.kind),
    });
    await poster.save({ transaction });
  }
  for (const scan of await Scan.findAll(query)) {
    if (!scan.identity) continue;
    const { edition, kind } = scan.identity;
    scan.set(await resolveRecord(scan, scan.identity, transaction));
    scan.copyDetails = parseCopyDetails(edition, kind);
    await scan.save({ transaction });
  }
}

/**
 * Gives the catalog, sales, posters and scans of release 1.0 their stored
 * printings, and changes none of their text. Returns false if that was done.
 */
export async function upgradeIdentities(now: Date): Promise<boolean> {
  const isUpgraded = await runImportTransaction(async transaction => {
    if (!(await needsIdentityUpgrade(transaction))) return false;
    await rebuildCatalog(transaction);
    await relinkSales(transaction);
    for (const user of await User.findAll({
      attributes: ['id'],
      transaction,
    })) {
      await resolveUserRecords(user.id, transaction);
    }
    await queryRows(
      'UPDATE catalog_revision SET needs_upgrade = false',
      undefined,
      transaction,
    );
    return true;
  });
  if (isUpgraded) await applySalesChange(now);
  return isUpgraded;
}
