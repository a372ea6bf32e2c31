import type { AppliedImport, ApplyImportInput } from '@foldline/contract';
import { queryRows } from '../../db/connection';
import type { Caller } from '../accounts/caller';
import { assertPosterQuota } from '../accounts/quotas';
import { withUserLock } from '../accounts/users';
import { createFieldError } from '../ApiError';
import { resolveTargetCollectionId } from '../collections/readCollections';
import type { ServiceContext } from '../context';
import { removeDuplicateRows } from './duplicateRows';
import { findOwnImport, getAppliedImport } from './importStore';
import { insertPosters } from './insertPosters';
import { computePlan, createClosedImportError } from './previewImport';

/** Adds every readable row or none. A repeat adds nothing and gives the first reply. */
export async function applyImport(
  context: ServiceContext,
  caller: Caller,
  importId: string,
  { collectionId, skipDuplicates, ...options }: ApplyImportInput,
): Promise<AppliedImport> {
  // Planned before the lock, which must not wait for a worker thread.
  const { sheetsJson } = await findOwnImport(caller, importId);
  const plan =
    sheetsJson && (await computePlan(context, sheetsJson, options)).plan;

  return withUserLock(caller.id, async transaction => {
    const { appliedAt, removedCount } = await findOwnImport(
      caller,
      importId,
      transaction,
    );
    if (removedCount !== null) throw createClosedImportError();
    if (appliedAt || !plan) return getAppliedImport(importId, transaction);

    const { columns, refusedCount, refusals } = plan.preview;
    if (!columns.some(({ field }) => field === 'title')) {
      throw createFieldError('columns', 'Choose a column for the title');
    }
    const defaultCollectionId = await resolveTargetCollectionId(
      caller,
      collectionId,
      transaction,
    );
    const posters = skipDuplicates
      ? await removeDuplicateRows(caller.id, plan.posters, transaction)
      : plan.posters;
    await assertPosterQuota(caller.id, posters.length, transaction);

    const now = context.clock.now();
    await insertPosters(
      posters,
      { importId, userId: caller.id, defaultCollectionId, now },
      transaction,
    );
    await queryRows(
      `UPDATE poster_imports SET sheets_json = NULL, applied_at = $now,
         added_count = $addedCount, refused_count = $refusedCount, refusals = $refusals
       WHERE id = $importId`,
      {
        importId,
        now,
        addedCount: posters.length,
        refusedCount,
        refusals: JSON.stringify(refusals),
      },
      transaction,
    );
    return getAppliedImport(importId, transaction);
  });
}
