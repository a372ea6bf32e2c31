import { randomUUID } from 'node:crypto';
import {
  formatCount,
  getLatestToday,
  IMPORT_TOO_LARGE_MESSAGE,
  importPreviewSchema,
  type ImportOptions,
  type ImportPreview,
} from '@foldline/contract';
import { queryRows } from '../../db/connection';
import { Poster } from '../../db/models/Poster';
import type { ImportPlan } from '../../imports/posters/planImport';
import type { SheetFile } from '../../imports/posters/readSheets';
import type { PlanOutcome, PlanTask } from '../../imports/posters/worker';
import type { Caller } from '../accounts/caller';
import { withUserLock } from '../accounts/users';
import { ApiError } from '../ApiError';
import type { ServiceContext } from '../context';
import { removeDuplicateRows } from './duplicateRows';
import { findOwnImport, type StoredImport } from './importStore';

const MAX_OPEN_PREVIEW_COUNT = 10;
const MAX_QUEUED_TASK_COUNT = 16;
const MAX_FILE_NAME_LENGTH = 200;
const TASK_TIMEOUT_MS = 45_000;

/** Reads `source` under `options` in a worker thread. */
export async function computePlan(
  { threadPools, clock }: ServiceContext,
  source: PlanTask['source'],
  options: ImportOptions,
) {
  const busyError = new ApiError(
    'unavailable',
    'Foldline is busy. Try again soon.',
  );
  if (threadPools.imports.queueSize >= MAX_QUEUED_TASK_COUNT) throw busyError;
  const task: PlanTask = {
    source,
    options,
    today: getLatestToday(clock.now()),
  };
  const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
  const outcome: PlanOutcome = await threadPools.imports
    .run(task, { signal })
    .catch((error: NodeJS.ErrnoException) => {
      if (error.code === 'ERR_WORKER_OUT_OF_MEMORY') {
        throw new ApiError('too_large', IMPORT_TOO_LARGE_MESSAGE);
      }
      throw signal.aborted ? busyError : error;
    });
  if ('code' in outcome) throw new ApiError(outcome.code, outcome.message);
  return outcome;
}

async function getDuplicateWarnings(
  userId: string,
  duplicateCount: number,
  isExport: boolean,
): Promise<string[]> {
  if (duplicateCount > 0) {
    return [
      `You already imported ${formatCount(duplicateCount, 'row')} of this file.`,
    ];
  }
  return isExport && (await Poster.count({ where: { userId } })) > 0
    ? [
        'This file came from Foldline. Any poster in it that you still have will be added again.',
      ]
    : [];
}

async function toPreview(
  caller: Caller,
  { id, fileName }: Pick<StoredImport, 'id' | 'fileName'>,
  { posters, preview, isExport }: ImportPlan,
): Promise<ImportPreview> {
  const newPosters = await removeDuplicateRows(caller.id, posters);
  const duplicateCount = posters.length - newPosters.length;
  return importPreviewSchema.parse({
    ...preview,
    id,
    fileName,
    duplicateCount,
    firstPoster: posters[0]?.poster ?? null,
    warnings: [
      ...(await getDuplicateWarnings(caller.id, duplicateCount, isExport)),
      ...preview.warnings,
    ],
  });
}

/** Stores the file's cells and guesses their meaning. Adds no poster. */
export async function createImport(
  context: ServiceContext,
  caller: Caller,
  file: SheetFile,
): Promise<ImportPreview> {
  await context.rateLimiter.consume('LIMIT_IMPORTS_PER_USER', caller.id);
  const { plan, sheetsJson } = await computePlan(context, file, {});
  const id = randomUUID();
  const fileName = file.fileName
    .replace(/\p{Cc}/gu, '')
    .slice(0, MAX_FILE_NAME_LENGTH);
  await withUserLock(caller.id, async transaction => {
    await queryRows(
      `INSERT INTO poster_imports (id, user_id, file_name, sheets_json, created_at)
       VALUES ($id, $userId, $fileName, $sheetsJson, $now)`,
      { id, userId: caller.id, fileName, sheetsJson, now: context.clock.now() },
      transaction,
    );
    await queryRows(
      `DELETE FROM poster_imports WHERE id IN (
         SELECT id FROM poster_imports
         WHERE user_id = $userId AND sheets_json IS NOT NULL
         ORDER BY position DESC OFFSET ${MAX_OPEN_PREVIEW_COUNT})`,
      { userId: caller.id },
      transaction,
    );
  });
  return toPreview(caller, { id, fileName }, plan);
}

export function createClosedImportError(): ApiError {
  return new ApiError(
    'invalid_state',
    'This import is finished. Choose the file again.',
  );
}

/** What applying the import with `options` would do. */
export async function previewImport(
  context: ServiceContext,
  caller: Caller,
  importId: string,
  options: ImportOptions,
): Promise<ImportPreview> {
  const storedImport = await findOwnImport(caller, importId);
  if (!storedImport.sheetsJson) throw createClosedImportError();
  await context.rateLimiter.consume('LIMIT_IMPORTS_PER_USER', caller.id);
  const { plan } = await computePlan(context, storedImport.sheetsJson, options);
  return toPreview(caller, storedImport, plan);
}
