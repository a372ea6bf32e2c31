import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';
import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import { ImageError, readImageFile } from '../../recognition/image';
import type { ExtractedReference } from '../../recognition/picture';
import { RecognitionPool } from '../../recognition/RecognitionPool';

/** Keeps each thread busy while another file is read or stored. */
const FILES_IN_FLIGHT_PER_THREAD = 2;

interface ReferenceFile {
  workId: string;
  filePath: string;
}

type ReferenceResult =
  | { status: 'added' | 'unchanged'; digest: string }
  | { status: 'failed'; message: string };

interface StoreOptions {
  threadCount: number;
  transaction?: Transaction;
  onProgress?: (doneCount: number, totalCount: number) => void;
}

interface ReferenceKey {
  workId: string;
  digest: string;
}

type NewReference = ReferenceKey & ExtractedReference;

function formatKey({ workId, digest }: ReferenceKey): string {
  return `${workId} ${digest}`;
}

async function loadStoredKeys(
  files: ReferenceFile[],
  transaction?: Transaction,
): Promise<Set<string>> {
  const rows = await queryRows<ReferenceKey>(
    `SELECT work_id AS "workId", encode(file_digest, 'hex') AS digest
     FROM reference_images WHERE work_id = ANY($workIds)`,
    { workIds: files.map(({ workId }) => workId) },
    transaction,
  );
  return new Set(rows.map(formatKey));
}

/** Gives a result at once when there is nothing to insert. */
async function prepareReference(
  { workId, filePath }: ReferenceFile,
  storedKeys: Set<string>,
  pool: RecognitionPool,
): Promise<NewReference | ReferenceResult> {
  try {
    const bytes = await readImageFile(filePath);
    const key = {
      workId,
      digest: createHash('sha256').update(bytes).digest('hex'),
    };
    if (storedKeys.has(formatKey(key))) {
      return { status: 'unchanged', digest: key.digest };
    }
    return { ...key, ...(await pool.extractReference(bytes)) };
  } catch (error) {
    if (!(error instanceof ImageError)) throw error;
    return { status: 'failed', message: error.message };
  }
}

async function insertReference(
  reference: NewReference,
  transaction?: Transaction,
): Promise<ReferenceResult> {
  const [inserted] = await queryRows(
    `INSERT INTO reference_images
       (work_id, file_digest, width, height, features, thumbnail)
     VALUES
       ($workId, decode($digest, 'hex'), $width, $height, $features, $thumbnail)
     ON CONFLICT DO NOTHING RETURNING id`,
    { ...reference },
    transaction,
  );
  return { status: inserted ? 'added' : 'unchanged', digest: reference.digest };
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
  const storedKeys = await loadStoredKeys(files, transaction);
  const pool = new RecognitionPool({
    threadCount: Math.min(threadCount, files.length),
  });
  try {
    const outcomes: AsyncIterable<NewReference | ReferenceResult> =
      Readable.from(files).map(
        file => prepareReference(file, storedKeys, pool),
        { concurrency: threadCount * FILES_IN_FLIGHT_PER_THREAD },
      );
    const results: ReferenceResult[] = [];
    for await (const outcome of outcomes) {
      results.push(
        'status' in outcome
          ? outcome
          : await insertReference(outcome, transaction),
      );
      onProgress?.(results.length, files.length);
    }
    return results;
  } finally {
    await pool.close();
  }
}
