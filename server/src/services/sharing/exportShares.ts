import { existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { queryRows } from '../../db/connection';
import type { MediaStore } from '../images/mediaStore';
import { getMediaName } from '../images/variants';
import { getImagePath, renderCatalog, renderSales } from './renderShares';
import { loadWaitingShares, type WaitingArtwork } from './waitingShares';

interface ExportOptions {
  /** Leaves out what an earlier export held. */
  isNewOnly?: boolean;
  isDryRun?: boolean;
}

interface ExportReport {
  artworkCount: number;
  saleCount: number;
  /** Null for a file that has no rows and was not written. */
  catalogFile: string | null;
  salesFile: string | null;
}

async function writeOutput(filePath: string, content: string | Uint8Array) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
  return filePath;
}

async function copyImage(
  artwork: WaitingArtwork,
  mediaStore: MediaStore,
  directory: string,
): Promise<void> {
  const bytes = await mediaStore.read(getMediaName(artwork.imageKey, 'full'));
  if (!bytes) {
    throw new Error(
      `The image of "${artwork.title}" is not in MEDIA_DIR. Use the server's MEDIA_DIR.`,
    );
  }
  await writeOutput(path.join(directory, getImagePath(artwork)), bytes);
}

/** Writes the shares that no import holds to `directory`, as importable files. */
export async function exportShares(
  directory: string,
  mediaStore: MediaStore,
  { isNewOnly = false, isDryRun = false }: ExportOptions = {},
): Promise<ExportReport> {
  if (existsSync(directory) && (await readdir(directory)).length > 0) {
    throw new Error(`${directory} is not empty. Name a new directory.`);
  }
  const { artworks, sales } = await loadWaitingShares(isNewOnly);
  const report: ExportReport = {
    artworkCount: artworks.length,
    saleCount: sales.length,
    catalogFile: null,
    salesFile: null,
  };
  if (isDryRun) return report;

  for (const artwork of artworks) {
    await copyImage(artwork, mediaStore, directory);
  }
  if (artworks.length > 0 || sales.some(sale => sale.isWorkPrivate)) {
    report.catalogFile = await writeOutput(
      path.join(directory, 'catalog.csv'),
      renderCatalog(artworks, sales),
    );
  }
  if (sales.length > 0) {
    report.salesFile = await writeOutput(
      path.join(directory, 'sales.csv'),
      renderSales(sales),
    );
  }
  await queryRows(
    'INSERT INTO exported_shares SELECT unnest($keys::text[]) ON CONFLICT DO NOTHING',
    { keys: [...artworks, ...sales].map(share => share.key) },
  );
  return report;
}
