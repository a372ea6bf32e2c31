import { ASSUMED_GRADE, type ScanErrorCode } from '@foldline/contract';
import { withTimeout } from 'es-toolkit';
import { isTransientError } from '../../db/isTransientError';
import { Scan } from '../../db/models/Scan';
import type { Recognition, Recognizer } from '../../recognition/types';
import {
  hasScanAllowance,
  incrementScanCount,
} from '../accounts/scanAllowance';
import { withUserLock } from '../accounts/users';
import type { ServiceContext } from '../context';
import { toAcceptedYear } from '../identity/resolveEntries';
import { storeImage } from '../images/images';
import { getMediaName } from '../images/variants';
import { describeRecognition } from './describeRecognition';
import { chooseCandidate } from './selection';

export const RECOGNITION_TIMEOUT_MS = 50_000;
/** Stops a photo that crashes its worker from being run forever. */
const MAX_REDELIVERY_COUNT = 3;

interface ScanAttempt {
  scanId: string;
  jobId: string;
  redeliveryCount: number;
  /** Cancels the recognition. The caller aborts it when the attempt ends. */
  signal: AbortSignal;
}

/**
 * Matches a scan only while it waits for this job. A job can be delivered more
 * than once, and its scan can be discarded or deleted while it runs.
 */
type PendingScanFilter = { id: string; jobId: string; status: 'identifying' };

async function failScan(
  where: PendingScanFilter,
  errorCode: ScanErrorCode,
): Promise<void> {
  const photoProblem =
    errorCode === 'blurred' || errorCode === 'dark' ? errorCode : null;
  await Scan.update({ status: 'failed', errorCode, photoProblem }, { where });
}

async function recognizePhoto(
  { mediaStore }: ServiceContext,
  recognizer: Recognizer,
  scan: Scan,
  signal: AbortSignal,
): Promise<Recognition> {
  const photo = await mediaStore.read(getMediaName(scan.imageKey, 'full'));
  if (!photo) {
    throw new Error(`Image ${scan.imageKey} is not in the media store`);
  }
  return recognizer.recognize(photo, signal);
}

/** Falls back to the photo, so that a full disk does not cost the result. */
async function storeDisplayImage(
  context: ServiceContext,
  scan: Scan,
  { straightenedJpeg }: Recognition,
): Promise<string> {
  if (!straightenedJpeg) return scan.imageKey;
  try {
    return await storeImage(context, scan.userId, straightenedJpeg);
  } catch (error) {
    context.logger.warn({ err: error }, 'Failed to store a straightened image');
    return scan.imageKey;
  }
}

async function completeScan(
  context: ServiceContext,
  scan: Scan,
  where: PendingScanFilter,
  recognition: Recognition,
): Promise<void> {
  const now = context.clock.now();
  const { condition, prefill, photoProblem } = recognition;
  const [{ candidates }, displayImageKey] = await Promise.all([
    describeRecognition(recognition, scan.userId, now),
    storeDisplayImage(context, scan, recognition),
  ]);

  await withUserLock(scan.userId, async (transaction, user) => {
    const pendingScan = await Scan.findOne({ where, transaction, lock: true });
    if (!pendingScan) return;
    if (await hasScanAllowance(user, now, transaction)) {
      pendingScan.set({
        candidates,
        displayImageKey,
        marks: recognition.printingHints.marks,
        photoProblem,
        prefill: prefill && {
          ...prefill,
          year: toAcceptedYear(prefill.year, now),
        },
        conditionGrade: condition.grade ?? ASSUMED_GRADE,
        gradeSource: condition.grade ? 'suggested' : 'assumed',
        conditionFindings: condition.findings,
      });
      if (candidates.length === 0) {
        pendingScan.set({ status: 'failed', errorCode: 'no_match' });
      } else {
        pendingScan.status = 'identified';
        await chooseCandidate(pendingScan, 0, transaction);
        await incrementScanCount(user, now, transaction);
      }
    } else {
      pendingScan.set({ status: 'failed', errorCode: 'scan_limit' });
    }
    await pendingScan.save({ transaction });
  });
}

/** Rejects only when the queue should deliver the job again. */
export async function identifyScan(
  context: ServiceContext,
  recognizer: Recognizer,
  { scanId, jobId, redeliveryCount, signal }: ScanAttempt,
): Promise<void> {
  const where: PendingScanFilter = { id: scanId, jobId, status: 'identifying' };
  const scan = await Scan.findOne({ where });
  if (!scan) return;
  try {
    if (redeliveryCount > MAX_REDELIVERY_COUNT) {
      throw new Error(`The job was interrupted ${redeliveryCount} times`);
    }
    const recognition = await withTimeout(
      () => recognizePhoto(context, recognizer, scan, signal),
      RECOGNITION_TIMEOUT_MS,
    );
    if (recognition.isUnreadable) {
      await failScan(
        where,
        recognition.photoProblem === 'dark' ? 'dark' : 'blurred',
      );
    } else {
      await completeScan(context, scan, where, recognition);
    }
  } catch (error) {
    if (signal.aborted || isTransientError(error)) throw error;
    if (!(await Scan.findOne({ where }))) return;
    context.logger.error({ err: error, scanId: scan.id }, 'Recognition failed');
    await failScan(where, 'recognition_failed');
  }
}
