import { randomUUID } from 'node:crypto';
import { secondsInDay } from 'date-fns/constants';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { QueryTypes, type Transaction } from 'sequelize';
import { getClientConfig } from '../db/clientConfig';
import { getDatabase, queryRows } from '../db/connection';
import { getRoundRobinPriority } from './jobTable';
import { JOB_CHANNEL, QUEUES, type JobData, type QueueName } from './queues';

/** Each change commits or rolls back with `transaction`. */
export interface JobQueue {
  /** Returns the job's id. Jobs with a `userId` are served round-robin by user. */
  enqueue<Name extends QueueName>(
    name: Name,
    data: JobData[Name],
    transaction: Transaction,
  ): Promise<string>;
  remove(
    name: QueueName,
    jobIds: string[],
    transaction: Transaction,
  ): Promise<void>;
}

/** Starts pg-boss, which installs its own schema on first use. */
export async function startBoss(
  databaseUrl: string,
  logger: Logger,
): Promise<PgBoss> {
  const boss = new PgBoss({
    ...getClientConfig(databaseUrl),
    max: 2,
    schedule: false,
    // Maintenance is what releases an expired job.
    maintenanceIntervalSeconds: 2,
    // A finished job must stay in place to throttle the rest of its period.
    archiveCompletedAfterSeconds: 2 * secondsInDay,
  });
  boss.on('error', error => logger.warn({ err: error }, 'Job queue error'));
  // Two processes that create the queues at the same time would deadlock.
  await getDatabase().transaction(async transaction => {
    await queryRows(
      "SELECT pg_advisory_xact_lock(hashtext('queues'))",
      {},
      transaction,
    );
    await boss.start();
    for (const queue of QUEUES) {
      await boss.createQueue(queue.name, queue);
      // createQueue keeps the options that an earlier release stored.
      await boss.updateQueue(queue.name, queue);
    }
  });
  return boss;
}

function createTransactionAdapter(transaction: Transaction): PgBoss.Db {
  return {
    executeSql: async (sql, values: unknown[]) => ({
      rows: await getDatabase().query(sql, {
        type: QueryTypes.SELECT,
        // Sequelize rejects an undefined bind parameter.
        bind: values.map(value => value ?? null),
        transaction,
      }),
    }),
  };
}

export function createJobQueue(boss: PgBoss): JobQueue {
  return {
    async enqueue(name, data, transaction) {
      const id = randomUUID();
      const { userId }: { userId?: string } = data;
      await boss.send(name, data, {
        id,
        priority: userId
          ? await getRoundRobinPriority(name, userId, transaction)
          : 0,
        db: createTransactionAdapter(transaction),
      });
      await queryRows(
        'SELECT pg_notify($channel, $name)',
        { channel: JOB_CHANNEL, name },
        transaction,
      );
      return id;
    },
    async remove(name, jobIds, transaction) {
      if (jobIds.length === 0) return;
      await boss.deleteJob(name, jobIds, {
        db: createTransactionAdapter(transaction),
      });
    },
  };
}
