import type PgBoss from 'pg-boss';

/** The NOTIFY channel whose payload is the name of a queue with a new job. */
export const JOB_CHANNEL = 'foldline_jobs';

export interface JobData {
  'identify-scan': { scanId: string; userId: string };
  'read-close-up': { closeUpId: string; userId: string };
  'nightly-valuation': object;
  'clean-up': object;
}

export type QueueName = keyof JobData;
export type Job<Name extends QueueName> = PgBoss.JobWithMetadata<JobData[Name]>;

/** A job is delivered again this long after its worker's last heartbeat. */
const LEASE_SECONDS = 20;

const PERIODIC_JOB_OPTIONS = {
  expireInSeconds: LEASE_SECONDS,
  retryLimit: 13,
  retryDelay: 2,
  retryBackoff: true,
};

export const QUEUES: (PgBoss.Queue & { name: QueueName })[] = [
  // A dead worker's job is delivered again within the phone's 60 s of polling.
  // The handler ends the redeliveries, because it must also fail the scan.
  {
    name: 'identify-scan',
    expireInSeconds: LEASE_SECONDS,
    retryLimit: 1_000,
    retryDelay: 1,
  },
  {
    name: 'read-close-up',
    expireInSeconds: LEASE_SECONDS,
    retryLimit: 2,
    retryDelay: 1,
  },
  { name: 'nightly-valuation', ...PERIODIC_JOB_OPTIONS },
  { name: 'clean-up', ...PERIODIC_JOB_OPTIONS },
];
