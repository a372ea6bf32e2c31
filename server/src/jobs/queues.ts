import { secondsInHour } from 'date-fns/constants';
import type PgBoss from 'pg-boss';

/** The NOTIFY channel whose payload is the name of a queue with a new job. */
export const JOB_CHANNEL = 'foldline_jobs';

export interface JobData {
  'identify-scan': { scanId: string };
  'nightly-valuation': object;
  'clean-up': object;
}

export type QueueName = keyof JobData;
export type Job<Name extends QueueName> = PgBoss.JobWithMetadata<JobData[Name]>;

const PERIODIC_JOB_OPTIONS = {
  expireInSeconds: secondsInHour,
  retryLimit: 10,
  retryDelay: 10,
  retryBackoff: true,
};

export const QUEUES: (PgBoss.Queue & { name: QueueName })[] = [
  // A dead worker's job is delivered again within the phone's 60 s of polling.
  // The handler ends the redeliveries, because it must also fail the scan.
  {
    name: 'identify-scan',
    expireInSeconds: 20,
    retryLimit: 1_000,
    retryDelay: 1,
  },
  { name: 'nightly-valuation', ...PERIODIC_JOB_OPTIONS },
  { name: 'clean-up', ...PERIODIC_JOB_OPTIONS },
];
