import { EventEmitter, once } from 'node:events';
import { withTimeout } from 'es-toolkit';
import type PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { renewLease } from './jobTable';
import type { Job, JobData, QueueName } from './queues';

/** Finds retried jobs, and jobs whose notification was lost. */
const POLL_INTERVAL_MS = 2_000;
const HEARTBEAT_INTERVAL_MS = 2_000;

interface ConsumerOptions<Name extends QueueName> {
  name: Name;
  concurrency?: number;
  /** Deletes a finished job instead of keeping it as completed. */
  deleteOnSuccess?: boolean;
  /** `signal` aborts when the job ends, is removed or passes to another worker. */
  handle(job: Job<Name>, signal: AbortSignal): Promise<unknown>;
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
  const runningJobs = new Map<Job<Name>, AbortController>();
  let nextWake = once(events, 'wake');
  let isStopping = false;

  function wakeLoops(): void {
    events.emit('wake');
    nextWake = once(events, 'wake');
  }

  async function releaseJob(job: Job<Name>): Promise<void> {
    runningJobs.get(job)?.abort();
    await boss.fail(name, job.id).catch((error: unknown) => {
      logger.warn(
        { err: error, queue: name },
        'Job stays active until it expires',
      );
    });
  }

  async function sendHeartbeat(job: Job<Name>): Promise<void> {
    try {
      if (!(await renewLease(job))) runningJobs.get(job)?.abort();
    } catch (error) {
      logger.warn({ err: error, queue: name }, 'Job heartbeat failed');
    }
  }

  async function runJob(job: Job<Name>): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    const heartbeatTimer = setInterval(
      () => sendHeartbeat(job),
      HEARTBEAT_INTERVAL_MS,
    );
    signal.addEventListener('abort', () => clearInterval(heartbeatTimer));
    runningJobs.set(job, controller);
    try {
      await handle(job, signal);
      if (deleteOnSuccess) await boss.deleteJob(name, job.id);
      else await boss.complete(name, job.id);
    } catch (error) {
      // Releasing an aborted job would take it from its new worker.
      if (signal.aborted) return;
      logger.error({ err: error, queue: name }, 'Job failed');
      await releaseJob(job);
    } finally {
      controller.abort();
      runningJobs.delete(job);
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
      await withTimeout(() => loops, timeoutMs).catch(() =>
        Promise.all([...runningJobs.keys()].map(releaseJob)),
      );
    },
  };
}
