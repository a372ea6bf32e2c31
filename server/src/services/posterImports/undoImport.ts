import type { UndoneImport } from '@foldline/contract';
import { queryRows } from '../../db/connection';
import type { Caller } from '../accounts/caller';
import { withUserLock } from '../accounts/users';
import {
  findOwnImport,
  getAppliedImport,
  IMPORTED_POSTERS_SQL,
} from './importStore';

const UNDO_STATEMENTS = [
  `WITH removed AS (
     DELETE FROM posters WHERE id IN (
       SELECT poster_id FROM (${IMPORTED_POSTERS_SQL}) AS imported
       WHERE import_id = $importId AND NOT is_changed)
     RETURNING id)
   UPDATE poster_imports
   SET sheets_json = NULL, removed_count = (SELECT count(*) FROM removed)
   WHERE id = $importId`,
  `DELETE FROM collections
   WHERE id IN (
       SELECT unnest(created_collection_ids) FROM poster_imports WHERE id = $importId)
     AND NOT EXISTS (SELECT FROM posters WHERE collection_id = collections.id)`,
];

/**
 * Removes the import's unchanged posters, and the collections that it created
 * if they are then empty. A repeat removes nothing.
 */
export function undoImport(
  caller: Caller,
  importId: string,
): Promise<UndoneImport> {
  return withUserLock(caller.id, async transaction => {
    const { removedCount } = await findOwnImport(caller, importId, transaction);
    const { unchangedCount, changedCount } = await getAppliedImport(
      importId,
      transaction,
    );
    if (removedCount === null) {
      for (const sql of UNDO_STATEMENTS)
        await queryRows(sql, { importId }, transaction);
    }
    return {
      removedCount: removedCount ?? unchangedCount,
      keptCount: changedCount,
    };
  });
}
