import {
  RecognitionPool,
  type RecognitionPoolOptions,
} from '../../recognition/RecognitionPool';
import type { CatalogIndexes } from '../../recognition/recognizePhoto';
import type { Recognizer } from '../../recognition/types';
import { createCatalogCache } from './catalogCache';
import { loadPictureIndex, loadReferences } from './references';

async function loadIndexes(): Promise<CatalogIndexes> {
  return { pictureIndex: await loadPictureIndex() };
}

/**
 * Loads the catalog from the connected database and starts the threads.
 * `recognize` rejects with an ImageError when the photo cannot be decoded.
 */
export async function createRecognizer(
  options: RecognitionPoolOptions,
): Promise<Recognizer> {
  const pool = new RecognitionPool(options);
  try {
    const indexCache = await createCatalogCache(loadIndexes);
    return {
      recognize: async photo =>
        pool.recognizePhoto(
          photo,
          await indexCache.getCurrent(),
          loadReferences,
        ),
      close: () => pool.close(),
    };
  } catch (error) {
    await pool.close();
    throw error;
  }
}
