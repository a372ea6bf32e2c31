import { existsSync } from 'node:fs';
import path from 'node:path';
import { importCatalog } from '../../server/src/services/catalog/importCatalog';
import { importSales } from '../../server/src/services/sales/importSales';
import { SAMPLE_DESIGNS } from '../samples';
import { PHOTO_DIRECTORY } from './paths';

/** False after an update that added a sample. */
export function hasSamplePhotos(): boolean {
  return SAMPLE_DESIGNS.every(({ slug }) =>
    existsSync(path.join(PHOTO_DIRECTORY, `${slug}.jpg`)),
  );
}

export async function importSamples(
  { catalogFile, salesFile }: { catalogFile: string; salesFile: string },
  threadCount: number,
): Promise<void> {
  const reports = [
    await importCatalog(catalogFile, { threadCount }),
    await importSales(salesFile, { isSample: true }),
  ];
  const refusals = reports.flatMap(report => report.refusals);
  if (refusals.length > 0)
    throw new Error(
      `The sample import refused rows: ${JSON.stringify(refusals)}`,
    );
}
