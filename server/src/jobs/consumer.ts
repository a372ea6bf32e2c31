import { EventEmitter, once } from 'node:events';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { withTimeout } from '../services/withTimeout';
import type { Job, JobData, QueueName } from './queues';

/** Finds retried jobs, and jobs whose notification was lost. */
const POLL_INTERVAL_MS = 2_000;

interface ConsumerOptions<Name extends QueueName> {
  name: Name;
  concurrency?: number;
  /** Deletes a finished job instead of keeping it as completed. */
  deleteOnSuccess?: boolean;
  handle(job: Job<Name>): Promise<unknown>;
}

interface Consumer {
  name: QueueName;
  /** Makes idle loops look for a job now. */
  wakeLoops(): void;
  /** Waits for running jobs, and releases those that exceed `timeoutMs`. */
  stop(timeoutMs: number): Promise<void>;
}

/**
 * Built on `boss.fetch`. `boss.work` sleeps between jobs, and crashes the
 * process with an unhandled rejection when a job's completion cannot be stored.
 */
export function startConsumer<Name extends QueueName>(
  boss: PgBoss,
  logger: Logger,
  { name, concurrency = 1, deleteOnSuccess, handle }: ConsumerOptions<Name>,
): Consumer {
  const events = new EventEmitter();
  const runningJobIds = new Set<string>();
  let nextWake = once(events, 'wake');
  let isStopping = false;

  function wakeLoops(): void {
    events.emit('wake');
    nextWake = once(events, 'wake');
  }

  async function releaseJob(jobId: string): Promise<void> {
    await boss.fail(name, jobId).catch((error: unknown) => {
      logger.warn(
        { err: error, queue: name },
        'Job stays active until it expires',
      );
    });
  }

  async function runJob(job: Job<Name>): Promise<void> {
    runningJobIds.add(job.id);
    try {
      await handle(job);
      if (deleteOnSuccess) await boss.deleteJob(name, job.id);
      else await boss.complete(name, job.id);
    } catch (error) {
      logger.error({ err: error, queue: name }, 'Job failed');
      await releaseJob(job.id);
    } finally {
      runningJobIds.delete(job.id);
    }
  }

  async function runLoop(): Promise<void> {
    while (!isStopping) {
      // Taken before the fetch, so that a wake during the fetch is not missed.
      const pendingWake = nextWake;
      const [job] = await boss.fetch<JobData[Name]>(name, {
        includeMetadata: true,
      });
      await (job ? runJob(job) : pendingWake);
    }
  }

  const loops = Promise.all(Array.from({ length: concurrency }, runLoop));
  const pollTimer = setInterval(wakeLoops, POLL_INTERVAL_MS);
  return {
    name,
    wakeLoops,
    async stop(timeoutMs) {
      isStopping = true;
      clearInterval(pollTimer);
      wakeLoops();
      await withTimeout(loops, timeoutMs).catch(() =>
        Promise.all([...runningJobIds].map(releaseJob)),
      );
    },
  };
}
