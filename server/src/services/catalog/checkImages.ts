import path from 'node:path';
import type { CatalogRow } from '../../imports/catalog/types';
import {
  decodeImage,
  ImageError,
  readImageFile,
} from '../../recognition/image';
import {
  quoteValue,
  recordRefusal,
  RowError,
  type ImportReport,
  type ProgressListener,
} from '../../imports/report';

/** Decoding at a small size still reads the whole file, and is much faster. */
const CHECK_EDGE_PIXELS = 64;

async function findImageProblem({
  imagePath,
}: CatalogRow): Promise<RowError | null> {
  if (imagePath === null) return null;
  try {
    await decodeImage(await readImageFile(imagePath), CHECK_EDGE_PIXELS);
    return null;
  } catch (error) {
    if (!(error instanceof ImageError)) throw error;
    return new RowError(
      `image ${quoteValue(path.basename(imagePath))}: ${error.message}`,
    );
  }
}

/** Refuses rows with a missing or unreadable image, before they create a work. */
export async function filterRowsByImage(
  rows: CatalogRow[],
  report: ImportReport,
  onProgress?: ProgressListener,
): Promise<CatalogRow[]> {
  const validRows: CatalogRow[] = [];
  for (const [index, row] of rows.entries()) {
    const problem = await findImageProblem(row);
    if (problem) recordRefusal(report, row.line, problem);
    else validRows.push(row);
    if (row.imagePath) onProgress?.('Checking images', index + 1, rows.length);
  }
  return validRows;
}
