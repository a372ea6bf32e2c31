import {
  ASSUMED_GRADE,
  MAX_RETRY_COUNT,
  type Scan as ScanReply,
} from '@foldline/contract';
import { Scan } from '../../db/models/Scan';
import type { Caller } from '../accounts/caller';
import { withUserLock } from '../accounts/users';
import { ApiError } from '../ApiError';
import type { ServiceContext } from '../context';
import { markImageUsed } from '../images/images';
import { enqueueScan } from './enqueueScan';
import { createScanStatusError, findOwnScan } from './findOwnScan';
import { toScanReply } from './readScans';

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
        jobId: await enqueueScan(context, user, id, transaction),
        conditionGrade: ASSUMED_GRADE,
        gradeSource: 'assumed',
        createdAt: now,
      },
      { transaction },
    );
  }).catch(async (error: unknown) => {
    if (error instanceof ApiError) {
      await context.rateLimiter.refund('LIMIT_SCANS_PER_USER', caller.id);
    }
    throw error;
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
      const jobId = await enqueueScan(context, user, scanId, transaction);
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

export function discardScan(
  { jobQueue }: ServiceContext,
  caller: Caller,
  scanId: string,
): Promise<void> {
  return withUserLock(caller.id, async transaction => {
    const scan = await findOwnScan(caller, scanId, transaction);
    if (scan.status === 'saved') throw createScanStatusError(scan);
    await scan.update({ status: 'discarded' }, { transaction });
    await jobQueue.remove('identify-scan', [scan.jobId], transaction);
  });
}
