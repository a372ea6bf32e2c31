import { toUtcDate } from '@foldline/contract';
import path from 'node:path';
import { importCatalog } from '../../server/src/services/catalog/importCatalog';
import { importSales } from '../../server/src/services/sales/importSales';
import { writeSampleFiles } from '../samples';
import { ROOT_DIRECTORY, SAMPLE_DIRECTORY } from './paths';

export async function seedMarket(): Promise<void> {
  const { catalogFile, salesFile } = await writeSampleFiles(
    SAMPLE_DIRECTORY,
    toUtcDate(new Date()),
  );
  const reports = [
    await importCatalog(
      path.join(ROOT_DIRECTORY, 'server/data/starter-catalog.csv'),
    ),
    await importCatalog(catalogFile),
    await importSales(salesFile, { isSample: true }),
  ];
  const refusals = reports.flatMap(report => report.refusals);
  if (refusals.length > 0)
    throw new Error(
      `The sample import refused rows: ${JSON.stringify(refusals)}`,
    );
}
