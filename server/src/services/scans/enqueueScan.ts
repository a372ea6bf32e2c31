import { FREE_SCANS_PER_MONTH } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { Scan } from '../../db/models/Scan';
import type { User } from '../../db/models/User';
import { countScansLeft } from '../accounts/scanAllowance';
import { ApiError } from '../ApiError';
import type { ServiceContext } from '../context';

export const MAX_PENDING_SCAN_COUNT = 50;
const RETRY_AFTER_SECONDS = 2;

/**
 * Queues an attempt within the plan's limit, and returns the job's id.
 * `transaction` must hold the user's lock.
 */
export async function enqueueScan(
  { jobQueue, clock }: ServiceContext,
  user: User,
  scanId: string,
  transaction: Transaction,
): Promise<string> {
  const scansLeft = await countScansLeft(user, clock.now(), transaction);
  if (scansLeft === 0) {
    throw new ApiError(
      'scan_limit',
      `You've used your ${FREE_SCANS_PER_MONTH} free scans this month.`,
    );
  }
  const userId = user.id;
  const pendingCount = await Scan.count({
    where: { userId, status: 'identifying' },
    transaction,
  });
  if (pendingCount >= Math.min(scansLeft, MAX_PENDING_SCAN_COUNT)) {
    throw new ApiError(
      'rate_limited',
      "We're still identifying your other photos. Try again in a moment.",
      { retryAfterSeconds: RETRY_AFTER_SECONDS },
    );
  }
  return jobQueue.enqueue('identify-scan', { scanId, userId }, transaction);
}
