import { stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import { SaleLinker } from '../../imports/listing/SaleLinker';
import {
  startReaderThreads,
  type ReaderThreads,
} from '../../imports/listing/saleReader';
import {
  createReport,
  recordRefusal,
  type ImportReport,
  type ProgressListener,
} from '../../imports/report';
import {
  openSalesFile,
  type RefusedRow,
  type SalesFile,
} from '../../imports/sales/openSalesFile';
import { loadPublicWorks, saveCatalogChanges } from '../catalog/catalogStore';
import { runImportTransaction } from '../catalog/importTransaction';
import { loadWithdrawnShareKeys } from '../sharing/shareStatus';
import { applySalesChange } from '../valuation';
import { readLinkedRows } from './readLinkedRows';
import { relinkProvisionalSales } from './relinkSales';
import { writeRowReport } from './report/writeReport';
import { findOrCreateSaleImport, type SaleImportOptions } from './saleImports';
import {
  countLinkNotes,
  countRowNotes,
  type SaleNoteCounts,
} from './saleNotes';
import { SaleWriter, type AcceptedRow } from './SaleWriter';

const MIN_THREADED_FILE_BYTES = 3_000_000;
const MAX_THREAD_COUNT = 2;

interface SalesImportOptions extends SaleImportOptions {
  isDryRun?: boolean;
  /** Where to write a CSV file with the result of each row. */
  reportPath?: string;
  /** Worker threads for reading titles. By default, chosen by the file's size. */
  threadCount?: number;
  onProgress?: ProgressListener;
}

interface SalesImportReport extends ImportReport {
  /** Null when nothing was stored. */
  importId: number | null;
  /** Stored sales that a row corrected. */
  updatedCount: number;
  /** Stored sales that a row now says were not sold. */
  removedCount: number;
  noteCounts: SaleNoteCounts;
  unreadColumnNames: string[];
}

/** A thread needs a second to index the catalog, which only a large file repays. */
async function chooseThreadCount(filePath: string): Promise<number> {
  const { size } = await stat(filePath);
  if (size < MIN_THREADED_FILE_BYTES) return 0;
  return Math.min(MAX_THREAD_COUNT, availableParallelism() - 1);
}

async function storeFile(
  filePath: string,
  file: SalesFile,
  options: SalesImportOptions & { now: Date; threads?: ReaderThreads },
  transaction: Transaction,
): Promise<SalesImportReport> {
  const { reportPath, onProgress } = options;
  const report: SalesImportReport = {
    ...createReport(),
    importId: null,
    updatedCount: 0,
    removedCount: 0,
    noteCounts: {},
    unreadColumnNames: file.unreadColumnNames,
  };
  const works = await loadPublicWorks(transaction);
  const readSales = options.threads?.createReader(
    works.filter(work => work.source === 'catalog'),
  );
  const linker = new SaleLinker(works);
  const { saleImport, isNew } = await findOrCreateSaleImport(
    filePath,
    options,
    transaction,
  );
  const writer = await SaleWriter.create(saleImport, transaction);
  const reportedRows: (AcceptedRow | RefusedRow)[] = [];
  let doneCount = 0;

  for await (const batch of readLinkedRows(file, linker, readSales)) {
    await saveCatalogChanges(linker.catalog, transaction);
    for (const row of await writer.writeRows(batch)) {
      if (reportPath) reportedRows.push(row);
      if (row.sale) {
        report[`${row.outcome}Count`] += 1;
        countRowNotes(row.sale, report.noteCounts);
      } else {
        recordRefusal(report, row.line, row.error);
      }
    }
    doneCount += batch.length;
    onProgress?.('Importing sales', doneCount);
  }

  report.removedCount = await writer.removeUnsoldSales();
  await queryRows(
    'ANALYZE sales (import_id, work_id, printing_id, doubt, is_excluded, is_sample)',
    undefined,
    transaction,
  );
  await relinkProvisionalSales(linker, transaction, saleImport.id, onProgress);
  Object.assign(
    report.noteCounts,
    await countLinkNotes(saleImport.id, transaction),
  );
  if (reportPath) {
    await writeRowReport(reportPath, reportedRows, options.now, transaction);
  }

  const changedCount =
    report.addedCount + report.updatedCount + report.removedCount;
  if (changedCount > 0 || (isNew && report.unchangedCount > 0)) {
    report.importId = options.isDryRun ? null : saleImport.id;
  } else if (isNew) {
    await saleImport.destroy({ transaction });
  }
  return report;
}

export async function importSales(
  filePath: string,
  options: SalesImportOptions = {},
): Promise<SalesImportReport> {
  const { isDryRun = false, now = new Date() } = options;
  const file = await openSalesFile(filePath, {
    ...options,
    withdrawnShareKeys: await loadWithdrawnShareKeys(),
  });
  const threadCount =
    options.threadCount ?? (await chooseThreadCount(filePath));
  const threads = threadCount > 0 ? startReaderThreads(threadCount) : undefined;
  const report = await runImportTransaction(
    transaction =>
      storeFile(filePath, file, { ...options, now, threads }, transaction),
    options,
  ).finally(() => threads?.close());
  // Also after a repeat, which completes a run that stopped while revaluing.
  if (!isDryRun && (report.importId !== null || report.unchangedCount > 0)) {
    options.onProgress?.('Revaluing posters', 0);
    await applySalesChange(now);
  }
  return report;
}
