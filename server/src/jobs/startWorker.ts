import { secondsInDay, secondsInHour } from 'date-fns/constants';
import type PgBoss from 'pg-boss';
import { listenToChannel } from '../db/listen';
import type { Recognizer } from '../recognition/types';
import { removeExpiredData } from '../services/cleanUp';
import type { ServiceContext } from '../services/context';
import { completeCloseUp } from '../services/printingCheck/closeUps';
import { identifyScan } from '../services/scans/identifyScan';
import { runNightlyValuation } from '../services/valuation';
import { startConsumer } from './consumer';
import { JOB_CHANNEL } from './queues';

const SCHEDULE_INTERVAL_MS = 60_000;

interface WorkerOptions {
  databaseUrl: string;
  recognizer: Recognizer;
  scanConcurrency: number;
}

/**
 * pg-boss accepts one job per UTC-aligned period, from any number of workers.
 * Unlike a cron schedule, this also runs a period that began during downtime.
 */
async function enqueuePeriodicJobs(boss: PgBoss): Promise<void> {
  await boss.sendThrottled('nightly-valuation', {}, {}, secondsInDay);
  await boss.sendThrottled('clean-up', {}, {}, secondsInHour);
}

export async function startWorker(
  boss: PgBoss,
  context: ServiceContext,
  { databaseUrl, recognizer, scanConcurrency }: WorkerOptions,
): Promise<{ stop(timeoutMs: number): Promise<void> }> {
  const { logger, clock } = context;
  const logQueueError = (error: unknown) =>
    logger.warn({ err: error }, 'Job queue error');
  const scheduleJobs = () => enqueuePeriodicJobs(boss).catch(logQueueError);

  await scheduleJobs();
  const scheduleTimer = setInterval(scheduleJobs, SCHEDULE_INTERVAL_MS);
  const consumers = [
    startConsumer(boss, logger, {
      name: 'identify-scan',
      concurrency: scanConcurrency,
      deleteOnSuccess: true,
      handle: (job, signal) =>
        identifyScan(context, recognizer, {
          scanId: job.data.scanId,
          jobId: job.id,
          redeliveryCount: job.retryCount,
          signal,
        }),
    }),
    startConsumer(boss, logger, {
      name: 'read-close-up',
      concurrency: scanConcurrency,
      deleteOnSuccess: true,
      handle: (job, signal) =>
        completeCloseUp(context, recognizer, job.data.closeUpId, signal),
    }),
    startConsumer(boss, logger, {
      name: 'nightly-valuation',
      handle: () => runNightlyValuation(clock.now()),
    }),
    startConsumer(boss, logger, {
      name: 'clean-up',
      handle: () => removeExpiredData(context),
    }),
  ];
  const listener = listenToChannel({
    databaseUrl,
    channel: JOB_CHANNEL,
    onNotification: name =>
      consumers.find(consumer => consumer.name === name)?.wakeLoops(),
    onError: logQueueError,
  });

  return {
    async stop(timeoutMs) {
      clearInterval(scheduleTimer);
      await Promise.all([
        listener.close(),
        ...consumers.map(consumer => consumer.stop(timeoutMs)),
      ]);
    },
  };
}
