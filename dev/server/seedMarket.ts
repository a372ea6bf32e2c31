import { toUtcDate } from '@foldline/contract';
import { importCatalog } from '../../server/src/services/catalog/importCatalog';
import { importSales } from '../../server/src/services/sales/importSales';
import { writeSampleFiles } from '../samples';
import { SAMPLE_DIRECTORY } from './paths';

export async function seedMarket(): Promise<void> {
  const { catalogFile, salesFile } = await writeSampleFiles(
    SAMPLE_DIRECTORY,
    toUtcDate(new Date()),
  );
  const reports = [
    await importCatalog(catalogFile),
    await importSales(salesFile, { isSample: true }),
  ];
  const refusals = reports.flatMap(report => report.refusals);
  if (refusals.length > 0)
    throw new Error(
      `The sample import refused rows: ${JSON.stringify(refusals)}`,
    );
}
