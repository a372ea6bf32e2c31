import type { Transaction } from 'sequelize';
import { getDatabase, queryRows } from '../../db/connection';

/**
 * Runs `action` in one transaction, so a stopped import stores nothing. Imports
 * run one at a time, so that no sale is linked against an outdated catalog.
 */
export function runImportTransaction<Result>(
  action: (transaction: Transaction) => Promise<Result>,
  { isDryRun = false }: { isDryRun?: boolean } = {},
): Promise<Result> {
  return getDatabase().transaction(async transaction => {
    const runQuery = (sql: string) => queryRows(sql, undefined, transaction);
    await runQuery("SELECT pg_advisory_xact_lock(hashtext('import'))");
    if (isDryRun) await runQuery('SAVEPOINT dry_run');
    const result = await action(transaction);
    if (isDryRun) await runQuery('ROLLBACK TO SAVEPOINT dry_run');
    return result;
  });
}
