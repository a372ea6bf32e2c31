import { randomUUID } from 'node:crypto';
import type { ImageSize } from '@foldline/contract';
import { sumBy } from 'es-toolkit';
import type { Transaction } from 'sequelize';
import { Image } from '../../db/models/Image';
import { queryModels } from '../../db/queryModels';
import { ImageError, unwrapOutcome } from '../../recognition/image';
import type { Caller } from '../accounts/caller';
import { assertStorageQuota } from '../accounts/quotas';
import { createAccountDeletedError, withUserLock } from '../accounts/users';
import { ApiError, createNotFoundError } from '../ApiError';
import type { ServiceContext } from '../context';
import { removeImageFiles } from './removeImages';
import { getMediaName, IMAGE_VARIANTS } from './variants';
import type { EncodedVariants } from './worker';

/** Bounds the memory that waiting uploads hold. */
const MAX_QUEUED_UPLOAD_COUNT = 64;

export function toUploadError({ reason, message }: ImageError): ApiError {
  const isTooLarge =
    reason === 'too_many_bytes' || reason === 'too_many_pixels';
  return new ApiError(isTooLarge ? 'too_large' : 'invalid_image', message);
}

async function processImage(
  { threadPools }: ServiceContext,
  bytes: Uint8Array,
): Promise<EncodedVariants> {
  try {
    return unwrapOutcome(await threadPools.images.run(bytes));
  } catch (error) {
    throw error instanceof ImageError ? toUploadError(error) : error;
  }
}

/**
 * Validates and stores an encoded image for `userId`, and returns its key.
 * Repeating a `key` writes only the files that are missing.
 */
export async function storeImage(
  context: ServiceContext,
  userId: string,
  bytes: Uint8Array,
  key: string = randomUUID(),
): Promise<string> {
  const { mediaStore, clock } = context;
  const variants = await processImage(context, bytes);
  const byteCount = sumBy(IMAGE_VARIANTS, variant => variants[variant].length);
  const now = clock.now();
  // The row comes first, so the clean-up job finds the files of a failed write.
  const isNew = await withUserLock(userId, async transaction => {
    if (await Image.findByPk(key, { transaction })) {
      await markImageUsed({ id: userId }, key, now, transaction);
      return false;
    }
    await assertStorageQuota(userId, byteCount, now, transaction);
    await Image.create(
      { key, userId, byteCount, lastUsedAt: now },
      { transaction },
    );
    return true;
  });
  try {
    await Promise.all(
      IMAGE_VARIANTS.map(async variant => {
        const name = getMediaName(key, variant);
        if (isNew || !(await mediaStore.read(name))) {
          await mediaStore.write(name, variants[variant]);
        }
      }),
    );
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ApiError(
      'unavailable',
      "We couldn't store your photo. Try again soon.",
      { cause: error },
    );
  }
  // The account may have been deleted, and cleaned up, during the write.
  if (!(await Image.findOne({ where: { key, userId } }))) {
    await removeImageFiles(mediaStore, key);
    throw createAccountDeletedError();
  }
  return key;
}

export async function uploadImage(
  context: ServiceContext,
  caller: Caller,
  bytes: Uint8Array,
  key?: string,
): Promise<{ imageKey: string }> {
  if (context.threadPools.images.queueSize >= MAX_QUEUED_UPLOAD_COUNT) {
    throw new ApiError('unavailable', 'Foldline is busy. Try again soon.');
  }
  await context.rateLimiter.consume('LIMIT_UPLOADS_PER_USER', caller.id);
  return { imageKey: await storeImage(context, caller.id, bytes, key) };
}

export async function readImage(
  { mediaStore }: ServiceContext,
  caller: Caller,
  key: string,
  size: ImageSize,
): Promise<Uint8Array> {
  const [image] = await queryModels(
    Image,
    'WHERE key = $key AND user_id = $userId',
    { key, userId: caller.id },
  );
  const bytes = image && (await mediaStore.read(getMediaName(image.key, size)));
  if (!bytes) throw createNotFoundError('photo');
  return bytes;
}

/** Checks the owner, and keeps a concurrent clean-up from taking the image. */
export async function markImageUsed(
  caller: Pick<Caller, 'id'>,
  key: string,
  now: Date,
  transaction: Transaction,
): Promise<void> {
  const [rowCount] = await Image.update(
    { lastUsedAt: now },
    { where: { key, userId: caller.id }, transaction },
  );
  if (rowCount === 0) throw createNotFoundError('photo');
}
