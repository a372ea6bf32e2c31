import { queryRows } from '../../db/connection';
import { RecognitionPool } from '../../recognition/RecognitionPool';
import type { IndexedWork } from '../../recognition/text/lookup/textIndex';
import type { Recognizer } from '../../recognition/types';
import type { CatalogIndexes, WorkerSettings } from '../../recognition/worker';
import { createCatalogCache } from './catalogCache';
import { loadPictureIndex, loadReferences } from './references';

/** How long a scan waits for a reload before it uses the previous catalog. */
const RELOAD_TIMEOUT_MS = 15_000;

async function loadIndexes(pool: RecognitionPool): Promise<CatalogIndexes> {
  // References are read first, so that each one's work is in the text index.
  const pictureIndex = await loadPictureIndex();
  const works = await queryRows<IndexedWork>(
    `SELECT id, title, kind, year, us_year AS "usYear", credits, aliases,
       priced.work_id IS NOT NULL AS "hasGuidePrice"
     FROM works
     LEFT JOIN (
       SELECT DISTINCT work_id FROM printings
       WHERE guide_price_cents IS NOT NULL
     ) AS priced ON priced.work_id = works.id
     WHERE owner_id IS NULL`,
  );
  return { pictureIndex, textIndex: await pool.buildTextIndex(works) };
}

/**
 * Loads the catalog from the connected database and starts the threads.
 * `recognize` rejects with an ImageError when the photo cannot be decoded.
 */
export async function createRecognizer(
  options: WorkerSettings,
): Promise<Recognizer> {
  const pool = new RecognitionPool(options);
  try {
    const [indexCache] = await Promise.all([
      createCatalogCache(() => loadIndexes(pool), RELOAD_TIMEOUT_MS),
      pool.warmUpThreads(),
    ]);
    return {
      recognize: async (photo, signal) =>
        pool.recognizePhoto(
          photo,
          await indexCache.getCurrent(),
          loadReferences,
          signal,
        ),
      readCloseUp: photo => pool.readCloseUp(photo),
      close: () => pool.close(),
    };
  } catch (error) {
    await pool.close();
    throw error;
  }
}
