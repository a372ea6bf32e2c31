import { randomUUID } from 'node:crypto';
import { groupBy } from 'es-toolkit';
import type { Transaction } from 'sequelize';
import { createPrinting } from '../../catalog/printings';
import type { CatalogWork } from '../../catalog/types';
import { restrictToUser } from '../../catalog/works';
import { queryRows } from '../../db/connection';
import {
  listWorkUsers,
  lockWorks,
  movePrintingReferences,
  type PrintingMove,
} from '../identity/printingReferences';
import { loadUnrestrictedWorks } from './catalogStore';

/** The moves that give `userId` a private copy of `work`. */
function planPrivateCopy(work: CatalogWork, userId: string): PrintingMove[] {
  const copy: CatalogWork = {
    ...work,
    id: randomUUID(),
    source: 'user',
    ownerId: userId,
    aliases: [],
  };
  return restrictToUser(work, userId).printings.map(printing => ({
    userId,
    source: { work, printing },
    target: { work: copy, printing: createPrinting(copy, printing) },
  }));
}

/**
 * Deletes public `works`. Users' records move to private copies, as if their
 * titles had been typed. The caller relinks the sales.
 */
export async function removeWorks(
  works: CatalogWork[],
  transaction: Transaction,
): Promise<void> {
  if (works.length === 0) return;
  const workIds = works.map(work => work.id);
  const runQuery = (sql: string) => queryRows(sql, { workIds }, transaction);
  await lockWorks(workIds, transaction);
  const usersByWorkId = groupBy(
    await listWorkUsers(workIds, transaction),
    row => row.workId,
  );
  const usedWorks = await loadUnrestrictedWorks(
    Object.keys(usersByWorkId),
    transaction,
  );
  const moves = usedWorks.flatMap(work =>
    (usersByWorkId[work.id] ?? []).flatMap(({ userId }) =>
      planPrivateCopy(work, userId),
    ),
  );
  await movePrintingReferences(moves, transaction);
  await runQuery(
    'UPDATE sales SET work_id = NULL, printing_id = NULL WHERE work_id = ANY($workIds)',
  );
  await runQuery('DELETE FROM works WHERE id = ANY($workIds)');
}
