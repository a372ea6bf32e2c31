import path from 'node:path';
import { difference } from 'es-toolkit';
import type { Transaction } from 'sequelize';
import {
  mergeCatalog,
  type MergedRow,
} from '../../imports/catalog/mergeCatalog';
import {
  findNearDuplicates,
  type NearDuplicate,
} from '../../imports/catalog/nearDuplicates';
import {
  readCatalogFile,
  type CatalogFileOptions,
} from '../../imports/catalog/readCatalogFile';
import type { CatalogRow } from '../../imports/catalog/types';
import {
  createReport,
  type ImportReport,
  type ProgressListener,
} from '../../imports/report';
import { storeReferenceImages } from '../recognition/storeReferenceImages';
import { relinkSales } from '../sales/relinkSales';
import { loadWithdrawnShareKeys } from '../sharing/shareStatus';
import { applySalesChange } from '../valuation';
import { recordCatalogImport, type ImportedRow } from './catalogImports';
import {
  incrementCatalogRevision,
  loadPublicWorks,
  saveWorks,
} from './catalogStore';
import { filterRowsByImage } from './checkImages';
import { runImportTransaction } from './importTransaction';

interface CatalogImportOptions extends CatalogFileOptions {
  isDryRun?: boolean;
  /** Never takes a new title for another name of a stored work. */
  hasExactTitles?: boolean;
  /** Worker threads for extracting image features. */
  threadCount?: number;
  now?: Date;
  onProgress?: ProgressListener;
}

export interface CatalogImportReport extends ImportReport {
  /** Rows that added details to a printing that was already stored. */
  updatedCount: number;
  addedWorkCount: number;
  addedImageCount: number;
  relinkedSaleCount: number;
  retitledRows: MergedRow[];
  nearDuplicates: NearDuplicate[];
  unreadColumnNames: string[];
  /** Null when nothing was stored. */
  importId: number | null;
}

async function storeRows(
  rows: CatalogRow[],
  report: CatalogImportReport,
  options: CatalogImportOptions,
  transaction: Transaction,
): Promise<MergedRow[]> {
  const storedWorks = await loadPublicWorks(transaction);
  const mergedRows = mergeCatalog(storedWorks, rows, report, options);
  const changedRows = mergedRows.filter(
    ({ outcome }) => outcome !== 'unchanged',
  );
  const changedWorks = [...new Set(changedRows.map(({ work }) => work))];
  await saveWorks(changedWorks, transaction);
  const addedWorks = difference(changedWorks, storedWorks);
  report.addedWorkCount = addedWorks.length;
  report.nearDuplicates = findNearDuplicates(addedWorks, storedWorks);
  report.retitledRows = mergedRows.filter(row => row.isRetitled);
  return mergedRows;
}

/** Sets `imageDigest`, and counts a row with a new image as added. */
async function storeImages(
  importedRows: ImportedRow[],
  report: CatalogImportReport,
  { threadCount = 1, onProgress }: CatalogImportOptions,
  transaction: Transaction,
): Promise<void> {
  const files = importedRows.flatMap(importedRow => {
    const { row, work } = importedRow;
    return row.imagePath
      ? { importedRow, workId: work.id, filePath: row.imagePath }
      : [];
  });
  const results = await storeReferenceImages(files, {
    threadCount,
    transaction,
    onProgress: (doneCount, totalCount) =>
      onProgress?.('Storing images', doneCount, totalCount),
  });
  for (const [index, { importedRow }] of files.entries()) {
    const result = results[index];
    if (result?.status === 'failed') {
      throw new Error(
        `The image on line ${importedRow.row.line} became unreadable during the import: ${result.message}`,
      );
    }
    importedRow.imageDigest = result?.digest;
    if (result?.status !== 'added') continue;
    importedRow.outcome = 'added';
    report.addedImageCount += 1;
  }
}

export async function importCatalog(
  filePath: string,
  options: CatalogImportOptions = {},
): Promise<CatalogImportReport> {
  const report: CatalogImportReport = {
    ...createReport(),
    updatedCount: 0,
    addedWorkCount: 0,
    addedImageCount: 0,
    relinkedSaleCount: 0,
    retitledRows: [],
    nearDuplicates: [],
    unreadColumnNames: [],
    importId: null,
  };
  const parsedRows = await readCatalogFile(
    filePath,
    { ...options, withdrawnShareKeys: await loadWithdrawnShareKeys() },
    report,
  );
  const rows = await filterRowsByImage(parsedRows, report, options.onProgress);

  await runImportTransaction(async transaction => {
    const mergedRows = await storeRows(rows, report, options, transaction);
    const hasChangedWorks = mergedRows.some(
      ({ outcome }) => outcome !== 'unchanged',
    );
    await storeImages(mergedRows, report, options, transaction);
    for (const { outcome } of mergedRows) report[`${outcome}Count`] += 1;
    if (!options.isDryRun) {
      report.importId = await recordCatalogImport(
        path.basename(filePath),
        mergedRows,
        transaction,
      );
    }
    if (hasChangedWorks) {
      report.relinkedSaleCount = await relinkSales(
        transaction,
        options.onProgress,
      );
    }
    if (report.unchangedCount < mergedRows.length) {
      await incrementCatalogRevision(transaction);
    }
  }, options);

  if (report.addedCount + report.updatedCount > 0 && !options.isDryRun) {
    await applySalesChange(options.now ?? new Date());
  }
  report.refusals.sort((a, b) => a.line - b.line);
  return report;
}
