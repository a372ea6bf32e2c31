import type { CloseUp as CloseUpReply } from '@foldline/contract';
import { withTimeout } from 'es-toolkit';
import { CloseUp } from '../../db/models/CloseUp';
import type { Recognizer } from '../../recognition/types';
import type { Caller } from '../accounts/caller';
import { withUserLock } from '../accounts/users';
import { createNotFoundError } from '../ApiError';
import type { ServiceContext } from '../context';
import { markImageUsed } from '../images/images';
import { getMediaName } from '../images/variants';
import { RECOGNITION_TIMEOUT_MS } from '../scans/identifyScan';

function toCloseUpReply({ id, status }: CloseUp): CloseUpReply {
  return { id, status };
}

export async function findOwnCloseUp(
  caller: Caller,
  id: string,
): Promise<CloseUp> {
  const closeUp = await CloseUp.findOne({ where: { id, userId: caller.id } });
  if (!closeUp) throw createNotFoundError('close-up');
  return closeUp;
}

export async function getCloseUp(
  caller: Caller,
  id: string,
): Promise<CloseUpReply> {
  return toCloseUpReply(await findOwnCloseUp(caller, id));
}

/** Queues the reading, which uses no scan. A repeated `imageKey` queues nothing. */
export async function startCloseUp(
  { rateLimiter, jobQueue, clock }: ServiceContext,
  caller: Caller,
  imageKey: string,
): Promise<CloseUpReply> {
  await rateLimiter.consume('LIMIT_CLOSE_UPS_PER_USER', caller.id);
  const closeUp = await withUserLock(caller.id, async transaction => {
    await markImageUsed(caller, imageKey, clock.now(), transaction);
    const existing = await CloseUp.findByPk(imageKey, { transaction });
    if (existing) return existing;
    const userId = caller.id;
    await jobQueue.enqueue(
      'read-close-up',
      { closeUpId: imageKey, userId },
      transaction,
    );
    return CloseUp.create(
      { id: imageKey, userId, status: 'reading' },
      { transaction },
    );
  });
  return toCloseUpReply(closeUp);
}

/** Rejects only when the queue should deliver the job again. */
export async function completeCloseUp(
  { mediaStore, logger }: ServiceContext,
  recognizer: Recognizer,
  id: string,
  signal: AbortSignal,
): Promise<void> {
  async function readMarks() {
    const photo = await mediaStore.read(getMediaName(id, 'full'));
    if (!photo) throw new Error(`Image ${id} is not in the media store`);
    return recognizer.readCloseUp(photo);
  }

  const marks = await withTimeout(readMarks, RECOGNITION_TIMEOUT_MS).catch(
    (error: unknown) => {
      if (signal.aborted) throw error;
      logger.error({ err: error, closeUpId: id }, 'Failed to read a close-up');
    },
  );
  await CloseUp.update(
    marks ? { status: 'read', marks } : { status: 'failed' },
    { where: { id } },
  );
}
