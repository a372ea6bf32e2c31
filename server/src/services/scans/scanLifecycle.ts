import {
  ASSUMED_GRADE,
  FREE_SCANS_PER_MONTH,
  MAX_RETRY_COUNT,
  type Scan as ScanReply,
} from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { Scan } from '../../db/models/Scan';
import type { User } from '../../db/models/User';
import type { Caller } from '../accounts/caller';
import { hasScanAllowance } from '../accounts/scanAllowance';
import { withUserLock } from '../accounts/users';
import { ApiError } from '../ApiError';
import type { ServiceContext } from '../context';
import { markImageUsed } from '../images/images';
import { createScanStatusError, findOwnScan } from './findOwnScan';
import { toScanReply } from './readScans';

/** Queues an attempt within the plan's limit, and returns the job's id. */
async function enqueueAttempt(
  { jobQueue, clock }: ServiceContext,
  user: User,
  scanId: string,
  transaction: Transaction,
): Promise<string> {
  if (!(await hasScanAllowance(user, clock.now(), transaction))) {
    throw new ApiError(
      'scan_limit',
      `You've used your ${FREE_SCANS_PER_MONTH} free scans this month.`,
    );
  }
  return jobQueue.enqueue('identify-scan', { scanId }, transaction);
}

/** A repeated `id` returns the scan that it started. */
export async function startScan(
  context: ServiceContext,
  caller: Caller,
  { id, imageKey }: { id: string; imageKey: string },
): Promise<ScanReply> {
  // Failed scans are not counted by the plan, and could fill the queue.
  await context.rateLimiter.consume('LIMIT_SCANS_PER_USER', caller.id);
  const now = context.clock.now();
  const scan = await withUserLock(caller.id, async (transaction, user) => {
    if (await Scan.findByPk(id, { transaction })) {
      return findOwnScan(caller, id, transaction);
    }
    await markImageUsed(caller, imageKey, now, transaction);
    return Scan.create(
      {
        id,
        userId: user.id,
        imageKey,
        displayImageKey: imageKey,
        status: 'identifying',
        jobId: await enqueueAttempt(context, user, id, transaction),
        conditionGrade: ASSUMED_GRADE,
        gradeSource: 'assumed',
        createdAt: now,
      },
      { transaction },
    );
  });
  return toScanReply(scan, now);
}

/** A scan that has not failed is returned as it is, so a retry is repeatable. */
export async function retryScan(
  context: ServiceContext,
  caller: Caller,
  scanId: string,
): Promise<ScanReply> {
  const retriedScan = await withUserLock(
    caller.id,
    async (transaction, user) => {
      const scan = await findOwnScan(caller, scanId, transaction);
      if (scan.status !== 'failed') return scan;
      // A refusal by the plan is not a failed identification.
      const retryCount =
        scan.errorCode === 'scan_limit' ? scan.retryCount : scan.retryCount + 1;
      if (retryCount > MAX_RETRY_COUNT) {
        throw new ApiError(
          'invalid_state',
          "We couldn't identify this photo. Take a new one.",
        );
      }
      const jobId = await enqueueAttempt(context, user, scanId, transaction);
      return scan.update(
        {
          status: 'identifying',
          errorCode: null,
          photoProblem: null,
          retryCount,
          jobId,
        },
        { transaction },
      );
    },
  );
  return toScanReply(retriedScan, context.clock.now());
}

export function discardScan(caller: Caller, scanId: string): Promise<void> {
  return withUserLock(caller.id, async transaction => {
    const scan = await findOwnScan(caller, scanId, transaction);
    if (scan.status === 'saved') throw createScanStatusError(scan);
    await scan.update({ status: 'discarded' }, { transaction });
  });
}
