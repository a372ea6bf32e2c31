import path from 'node:path';
import { Readable } from 'node:stream';
import { CatalogIndex } from '../../catalog/CatalogIndex';
import { queryRows } from '../../db/connection';
import { SaleImport } from '../../db/models/SaleImport';
import { interpretSale } from '../../imports/listing/interpretSale';
import {
  createReport,
  type ImportReport,
  type ProgressListener,
} from '../../imports/report';
import {
  openSalesFile,
  type SalesFile,
} from '../../imports/sales/openSalesFile';
import type { SalesFileOptions } from '../../imports/sales/salesFormat';
import {
  incrementCatalogRevision,
  loadPublicWorks,
  saveWorks,
} from '../catalog/catalogStore';
import { runImportTransaction } from '../catalog/importTransaction';
import { relinkUserRecords } from '../identity/relinkUserRecords';
import { applySalesChange } from '../valuation';
import { insertSales, type InterpretedSale } from './insertSales';
import { countSaleNotes, type SaleNoteCounts } from './saleNotes';

const BATCH_SIZE = 2_000;

interface SalesImportOptions extends SalesFileOptions {
  /** Marks the sales as invented. */
  isSample?: boolean;
  isDryRun?: boolean;
  onProgress?: ProgressListener;
}

interface SalesImportReport extends ImportReport {
  /** Null when nothing was stored. */
  importId: number | null;
  noteCounts: SaleNoteCounts;
}

async function* readBatches(
  file: SalesFile,
  catalog: CatalogIndex,
  report: ImportReport,
): AsyncGenerator<InterpretedSale[]> {
  let batch: InterpretedSale[] = [];
  for await (const sale of file.readSales(report)) {
    batch.push(Object.assign(sale, interpretSale(sale, catalog)));
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

export async function importSales(
  filePath: string,
  options: SalesImportOptions = {},
): Promise<SalesImportReport> {
  const { isSample = false, isDryRun = false, now = new Date() } = options;
  const file = await openSalesFile(filePath, options);
  const report: SalesImportReport = {
    ...createReport(),
    importId: null,
    noteCounts: {},
  };

  await runImportTransaction(async transaction => {
    const catalog = new CatalogIndex(await loadPublicWorks(transaction));
    const storedWorkCount = catalog.workCount;
    const saleImport = await SaleImport.create(
      { fileName: path.basename(filePath), isSample, createdAt: now },
      { transaction },
    );
    // The stream parses the next batch while PostgreSQL inserts this one.
    const batches: AsyncIterable<InterpretedSale[]> = Readable.from(
      readBatches(file, catalog, report),
      { highWaterMark: 1 },
    );
    for await (const batch of batches) {
      await saveWorks(catalog.takeChangedWorks(), transaction);
      const addedCount = await insertSales(batch, saleImport, transaction);
      report.addedCount += addedCount;
      report.unchangedCount += batch.length - addedCount;
      countSaleNotes(batch, report.noteCounts);
      const doneCount =
        report.addedCount + report.unchangedCount + report.refusedCount;
      options.onProgress?.('Importing sales', doneCount);
    }
    await relinkUserRecords(catalog, transaction);
    if (catalog.workCount > storedWorkCount) {
      await incrementCatalogRevision(transaction);
    }
    if (report.addedCount === 0) {
      await saleImport.destroy({ transaction });
    } else if (!isDryRun) {
      report.importId = saleImport.id;
      await queryRows('ANALYZE sales', undefined, transaction);
    }
  }, options);

  // Also after a repeat, which completes a run that stopped while revaluing.
  if (!isDryRun && report.addedCount + report.unchangedCount > 0) {
    await applySalesChange(now);
  }
  return report;
}
