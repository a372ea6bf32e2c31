// pg-boss 10 has no heartbeat and no fair ordering. These queries add both on
// its documented job table.
import type { Transaction } from 'sequelize';
import { queryRows } from '../db/connection';
import type { Job, QueueName } from './queues';

/**
 * Restarts a running job's expiry. Returns false when the job was removed or
 * has been delivered again.
 */
export async function renewLease({
  name,
  id,
  retryCount,
}: Job<QueueName>): Promise<boolean> {
  const rows = await queryRows(
    `UPDATE pgboss.job SET started_on = now()
     WHERE name = $name AND id = $id AND state = 'active' AND retry_count = $retryCount
     RETURNING id`,
    { name, id, retryCount },
  );
  return rows.length > 0;
}

/**
 * Each priority is one round, with at most one waiting job per user. A new job
 * joins the round after its user's last one, or else the current round.
 */
export async function getRoundRobinPriority(
  name: QueueName,
  userId: string,
  transaction: Transaction,
): Promise<number> {
  const [row] = await queryRows<{ priority: number | null }>(
    `SELECT least(
       max(priority),
       min(priority) FILTER (WHERE data ->> 'userId' = $userId) - 1
     ) AS priority
     FROM pgboss.job WHERE name = $name AND state = 'created'`,
    { name, userId },
    transaction,
  );
  return row?.priority ?? 0;
}
