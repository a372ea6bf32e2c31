import type { Transaction } from 'sequelize';
import {
  mergeCatalog,
  type MergedRow,
} from '../../imports/catalog/mergeCatalog';
import { filterRowsByImage } from '../../imports/catalog/checkImages';
import {
  readCatalogFile,
  type CatalogFileOptions,
  type CatalogRow,
} from '../../imports/catalog/readCatalogFile';
import {
  createReport,
  type ImportReport,
  type ProgressListener,
} from '../../imports/report';
import { storeReferenceImages } from '../recognition/storeReferenceImages';
import { relinkSales } from '../sales/relinkSales';
import { applySalesChange } from '../valuation';
import {
  incrementCatalogRevision,
  loadPublicWorks,
  saveWorks,
} from './catalogStore';
import { runImportTransaction } from './importTransaction';

interface CatalogImportOptions extends CatalogFileOptions {
  isDryRun?: boolean;
  /** Worker threads for extracting image features. */
  threadCount?: number;
  now?: Date;
  onProgress?: ProgressListener;
}

interface CatalogImportReport extends ImportReport {
  /** Rows that added details to a printing that was already stored. */
  updatedCount: number;
  addedWorkCount: number;
  addedImageCount: number;
  relinkedSaleCount: number;
}

async function storeRows(
  rows: CatalogRow[],
  report: CatalogImportReport,
  transaction: Transaction,
): Promise<MergedRow[]> {
  const storedWorks = new Set(await loadPublicWorks(transaction));
  const mergedRows = mergeCatalog(storedWorks, rows, report);
  const changedRows = mergedRows.filter(
    ({ outcome }) => outcome !== 'unchanged',
  );
  const changedWorks = [...new Set(changedRows.map(({ work }) => work))];
  await saveWorks(changedWorks, transaction);
  report.addedWorkCount = changedWorks.filter(
    work => !storedWorks.has(work),
  ).length;
  return mergedRows;
}

/** Returns the rows whose image was not stored before. */
async function storeImages(
  mergedRows: MergedRow[],
  { threadCount = 1, onProgress }: CatalogImportOptions,
  transaction: Transaction,
): Promise<Set<CatalogRow>> {
  const files = mergedRows.flatMap(({ row, work }) =>
    row.imagePath ? { row, workId: work.id, filePath: row.imagePath } : [],
  );
  const results = await storeReferenceImages(files, {
    threadCount,
    transaction,
    onProgress: (doneCount, totalCount) =>
      onProgress?.('Storing images', doneCount, totalCount),
  });
  const addedRows = new Set<CatalogRow>();
  for (const [index, { row }] of files.entries()) {
    const result = results[index];
    if (result?.status === 'failed') {
      throw new Error(
        `The image on line ${row.line} became unreadable during the import: ${result.message}`,
      );
    }
    if (result?.status === 'added') addedRows.add(row);
  }
  return addedRows;
}

export async function importCatalog(
  filePath: string,
  options: CatalogImportOptions = {},
): Promise<CatalogImportReport> {
  const report = {
    ...createReport(),
    updatedCount: 0,
    addedWorkCount: 0,
    addedImageCount: 0,
    relinkedSaleCount: 0,
  };
  const parsedRows = await readCatalogFile(filePath, options, report);
  const rows = await filterRowsByImage(parsedRows, report, options.onProgress);

  await runImportTransaction(async transaction => {
    const mergedRows = await storeRows(rows, report, transaction);
    const rowsWithNewImage = await storeImages(
      mergedRows,
      options,
      transaction,
    );
    report.addedImageCount = rowsWithNewImage.size;
    for (const { row, outcome } of mergedRows) {
      report[`${rowsWithNewImage.has(row) ? 'added' : outcome}Count`] += 1;
    }
    if (mergedRows.some(({ outcome }) => outcome !== 'unchanged')) {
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
