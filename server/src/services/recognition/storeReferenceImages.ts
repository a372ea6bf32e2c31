import { createHash } from 'node:crypto';
import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import { ImageError, readImageFile } from '../../recognition/image';
import { RecognitionPool } from '../../recognition/RecognitionPool';

/** Keeps each thread busy while another file is read or stored. */
const FILES_IN_FLIGHT_PER_THREAD = 2;

export interface ReferenceFile {
  workId: string;
  filePath: string;
}

export type ReferenceResult =
  { status: 'added' | 'unchanged' } | { status: 'failed'; message: string };

interface StoreOptions {
  threadCount: number;
  transaction?: Transaction;
  onProgress?: (doneCount: number, totalCount: number) => void;
}

async function storeReferenceImage(
  { workId, filePath }: ReferenceFile,
  pool: RecognitionPool,
  transaction?: Transaction,
): Promise<ReferenceResult> {
  const bytes = await readImageFile(filePath);
  const digest = createHash('sha256').update(bytes).digest();
  const [existing] = await queryRows(
    'SELECT id FROM reference_images WHERE work_id = $workId AND file_digest = $digest',
    { workId, digest },
    transaction,
  );
  if (existing) return { status: 'unchanged' };

  const [inserted] = await queryRows(
    `INSERT INTO reference_images (work_id, file_digest, width, height, features, thumbnail)
     VALUES ($workId, $digest, $width, $height, $features, $thumbnail)
     ON CONFLICT DO NOTHING RETURNING id`,
    { workId, digest, ...(await pool.extractReference(bytes)) },
    transaction,
  );
  return { status: inserted ? 'added' : 'unchanged' };
}

function describeFailure(error: unknown): ReferenceResult {
  if (!(error instanceof ImageError)) throw error;
  return { status: 'failed', message: error.message };
}

/**
 * Extracts and stores the features of each file, and gives the results in the
 * order of `files`. The caller increments catalog_revision.
 */
export async function storeReferenceImages(
  files: ReferenceFile[],
  { threadCount, transaction, onProgress }: StoreOptions,
): Promise<ReferenceResult[]> {
  if (files.length === 0) return [];
  const pool = new RecognitionPool({
    threadCount: Math.min(threadCount, files.length),
  });
  const pendingFiles = files.entries();
  const results: ReferenceResult[] = [];
  let doneCount = 0;

  async function storePendingFiles(): Promise<void> {
    for (const [index, file] of pendingFiles) {
      results[index] = await storeReferenceImage(file, pool, transaction).catch(
        describeFailure,
      );
      onProgress?.(++doneCount, files.length);
    }
  }

  try {
    await Promise.all(
      Array.from(
        { length: threadCount * FILES_IN_FLIGHT_PER_THREAD },
        storePendingFiles,
      ),
    );
    return results;
  } finally {
    await pool.close();
  }
}
