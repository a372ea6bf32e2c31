import { queryRows } from '../../server/src/db/connection';
import type { QueueName } from '../../server/src/jobs/queues';
import { waitUntil } from './waitUntil';

export async function getJobStates(name: QueueName): Promise<string[]> {
  const jobs = await queryRows<{ state: string }>(
    'SELECT state FROM pgboss.job WHERE name = $name',
    { name },
  );
  return jobs.map(job => job.state);
}

export async function waitForScanJobs(): Promise<void> {
  await waitUntil(
    async () => (await getJobStates('identify-scan')).length === 0,
  );
}

/** Ages the running jobs by 20 s, so that a test need not wait for their expiry. */
export async function ageRunningJobs(name: QueueName): Promise<void> {
  await queryRows(
    `UPDATE pgboss.job SET started_on = started_on - interval '20 seconds'
     WHERE name = $name AND state = 'active'`,
    { name },
  );
}
