import type { Transaction } from 'sequelize';
import { queryRows } from '../../db/connection';
import type { PlannedPoster } from '../../imports/posters/planImport';

/** Each poster of an earlier import accounts for one row with the same cells. */
export async function removeDuplicateRows(
  userId: string,
  posters: PlannedPoster[],
  transaction?: Transaction,
): Promise<PlannedPoster[]> {
  const rows = await queryRows<{ rowKey: string; count: number }>(
    `SELECT row_key AS "rowKey", count(*) FROM imported_posters
     JOIN poster_imports ON poster_imports.id = import_id
     WHERE user_id = $userId GROUP BY row_key`,
    { userId },
    transaction,
  );
  const posterCounts = new Map(rows.map(row => [row.rowKey, row.count]));
  return posters.filter(({ rowKey }) => {
    const posterCount = posterCounts.get(rowKey) ?? 0;
    posterCounts.set(rowKey, posterCount - 1);
    return posterCount <= 0;
  });
}
