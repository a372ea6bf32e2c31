import { randomUUID } from 'node:crypto';
import { addDays, toUtcDate, type Grade, type Kind } from '@foldline/contract';
import { CatalogIndex } from '../../server/src/catalog/CatalogIndex';
import { parseDescription } from '../../server/src/catalog/description';
import { resolveWork } from '../../server/src/catalog/resolveWork';
import type {
  CatalogWork,
  PrintingLabels,
} from '../../server/src/catalog/types';
import { createWork } from '../../server/src/catalog/works';
import { Sale } from '../../server/src/db/models/Sale';
import { SaleImport } from '../../server/src/db/models/SaleImport';
import {
  incrementCatalogRevision,
  loadNamesakes,
  saveCatalogChanges,
  saveWorks,
} from '../../server/src/services/catalog/catalogStore';
import { runImportTransaction } from '../../server/src/services/catalog/importTransaction';
import { relinkUserRecords } from '../../server/src/services/identity/relinkUserRecords';
import { buildWork, type WorkFields } from '../catalog/works';

interface SaleFields extends Partial<PrintingLabels> {
  priceCents: number;
  daysAgo?: number;
  grade?: Grade | null;
  isSigned?: boolean;
}

export async function insertWork(fields: WorkFields): Promise<CatalogWork> {
  const work = buildWork(fields);
  await runImportTransaction(async transaction => {
    await saveWorks([work], transaction);
    await incrementCatalogRevision(transaction);
    await relinkUserRecords(new CatalogIndex([work]), transaction);
  });
  return work;
}

/** Inserts invented US sales, by default at C8. Revalues no poster. */
export function insertSales(
  {
    id,
    title,
    year,
    kind,
  }: { id?: string; title: string; year: number | null; kind?: Kind },
  sales: SaleFields[],
  { isSample = false, now = new Date() } = {},
): Promise<void> {
  return runImportTransaction(async transaction => {
    const namesakes = await loadNamesakes([title], null, transaction);
    const catalog = new CatalogIndex(namesakes);
    const description = parseDescription({ title, year, kind, workId: id });
    const resolution = resolveWork(description, namesakes);
    const work =
      resolution.status === 'found'
        ? resolution.work
        : createWork(description, 'sale');
    const saleImport = await SaleImport.create(
      { fileName: 'test.csv', isSample, createdAt: now },
      { transaction },
    );
    const rows = sales.map(
      ({
        priceCents,
        daysAgo = 10,
        grade = 'C8',
        isSigned = false,
        ...labels
      }) => ({
        importId: saleImport.id,
        isSample,
        source: 'Lantern Row Auctions',
        sourceItemId: randomUUID(),
        title,
        workId: work.id,
        printingId: catalog.mergeDescription(
          work,
          parseDescription({ title, year, kind, ...labels }),
        ).id,
        credits: [],
        isLot: false,
        isSigned,
        soldPriceCents: priceCents,
        currency: 'USD',
        country: 'US',
        soldAt: addDays(toUtcDate(now), -daysAgo),
        conditionText: grade,
        grade,
      }),
    );
    await saveCatalogChanges(catalog, transaction);
    await Sale.bulkCreate(rows, { transaction });
    await relinkUserRecords(catalog, transaction);
  });
}

/** At C8 these give a fair value of $250, from $175 to $325. */
export const FOUR_SALES: SaleFields[] = [100, 200, 300, 400].map(dollars => ({
  priceCents: dollars * 100,
}));
