import type { AppliedImport } from '@foldline/contract';
import { subHours } from 'date-fns/subHours';
import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import type { Caller } from '../accounts/caller';
import { createNotFoundError } from '../ApiError';

const RETENTION_HOURS = 24;
const MAX_LISTED_IMPORT_COUNT = 50;

/** Selects each imported poster that still exists. */
export const IMPORTED_POSTERS_SQL = `
  SELECT import_id, poster_id,
    posters.updated_at <> applied_at OR photo_version > 0 AS is_changed
  FROM imported_posters
  JOIN posters ON posters.id = poster_id
  JOIN poster_imports ON poster_imports.id = import_id`;

export interface StoredImport {
  id: string;
  fileName: string;
  sheetsJson: string | null;
  appliedAt: Date | null;
  removedCount: number | null;
}

export async function findOwnImport(
  caller: Caller,
  importId: string,
  transaction?: Transaction,
): Promise<StoredImport> {
  const [storedImport] = await queryRows<StoredImport>(
    `SELECT id, file_name AS "fileName", sheets_json AS "sheetsJson",
       applied_at AS "appliedAt", removed_count AS "removedCount"
     FROM poster_imports WHERE id = $importId AND user_id = $userId`,
    { importId, userId: caller.id },
    transaction,
  );
  if (!storedImport) throw createNotFoundError('import');
  return storedImport;
}

async function queryImports(
  conditionSql: string,
  bind: Record<string, string>,
  transaction?: Transaction,
): Promise<AppliedImport[]> {
  const rows = await queryRows<
    Omit<AppliedImport, 'appliedAt'> & { appliedAt: Date }
  >(
    `SELECT id, file_name AS "fileName", added_count AS "addedCount",
       refused_count AS "refusedCount", refusals,
       coalesce(applied_at, created_at) AS "appliedAt", counts.*
     FROM poster_imports AS listed, LATERAL (
       SELECT count(*) FILTER (WHERE is_changed) AS "changedCount",
         count(*) FILTER (WHERE NOT is_changed) AS "unchangedCount"
       FROM (${IMPORTED_POSTERS_SQL}) AS imported WHERE import_id = listed.id
     ) AS counts
     WHERE ${conditionSql}
     ORDER BY position DESC LIMIT ${MAX_LISTED_IMPORT_COUNT}`,
    bind,
    transaction,
  );
  return rows.map(row => ({ ...row, appliedAt: row.appliedAt.toISOString() }));
}

/** The caller must have checked the owner. */
export async function getAppliedImport(
  importId: string,
  transaction: Transaction,
): Promise<AppliedImport> {
  const [appliedImport] = await queryImports(
    'id = $importId',
    { importId },
    transaction,
  );
  if (!appliedImport) throw createNotFoundError('import');
  return appliedImport;
}

/** The imports of which an undo would remove a poster, newest first. */
export function listUndoableImports(caller: Caller): Promise<AppliedImport[]> {
  return queryImports(
    'user_id = $userId AND removed_count IS NULL AND "unchangedCount" > 0',
    {
      userId: caller.id,
    },
  );
}

/** Removes day-old previews, and imports whose posters are all gone. */
export async function removeUnusedImports(now: Date): Promise<void> {
  await queryRows(
    `DELETE FROM poster_imports
     WHERE coalesce(applied_at, created_at) <= $cutoff AND NOT EXISTS (
       SELECT FROM imported_posters WHERE import_id = poster_imports.id)`,
    { cutoff: subHours(now, RETENTION_HOURS) },
  );
}
