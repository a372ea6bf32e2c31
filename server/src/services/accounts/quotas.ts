// Each check needs a transaction that holds the user's lock.
import { formatCount, type Plan } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { Collection } from '../../db/models/Collection';
import { Image } from '../../db/models/Image';
import { Poster } from '../../db/models/Poster';
import { ApiError } from '../ApiError';
import { getSubscription } from './entitlements';

const GIGABYTE = 1024 ** 3;

export const MAX_POSTER_COUNT = 50_000;
export const MAX_COLLECTION_COUNT = 1_000;
export const MAX_STORED_BYTES: Record<Plan, number> = {
  free: 5 * GIGABYTE,
  premium: 100 * GIGABYTE,
};

/** Throws `quota_exceeded` unless `addedCount` more posters fit the account. */
export async function assertPosterQuota(
  userId: string,
  addedCount: number,
  transaction: Transaction,
): Promise<void> {
  const posterCount = await Poster.count({ where: { userId }, transaction });
  if (posterCount + addedCount <= MAX_POSTER_COUNT) return;
  const freeCount = MAX_POSTER_COUNT - posterCount;
  const advice =
    freeCount > 0
      ? `There is room for ${formatCount(freeCount, 'more poster')}.`
      : 'Delete some to add more.';
  throw new ApiError(
    'quota_exceeded',
    `An account holds up to ${formatCount(MAX_POSTER_COUNT, 'poster')}. ${advice}`,
  );
}

export async function assertCollectionQuota(
  userId: string,
  transaction: Transaction,
): Promise<void> {
  const collectionCount = await Collection.count({
    where: { userId, isUnsorted: false },
    transaction,
  });
  if (collectionCount < MAX_COLLECTION_COUNT) return;
  throw new ApiError(
    'quota_exceeded',
    `An account holds up to ${formatCount(MAX_COLLECTION_COUNT, 'collection')}. Delete one to add another.`,
  );
}

export async function assertStorageQuota(
  userId: string,
  addedBytes: number,
  now: Date,
  transaction: Transaction,
): Promise<void> {
  const { plan } = await getSubscription(userId, now, transaction);
  const storedBytes: number | null = await Image.sum('byteCount', {
    where: { userId },
    transaction,
  });
  if ((storedBytes ?? 0) + addedBytes <= MAX_STORED_BYTES[plan]) return;
  throw new ApiError(
    'quota_exceeded',
    `Your photos fill the ${MAX_STORED_BYTES[plan] / GIGABYTE} GB of your account. Delete posters or scans, and the space comes back within a day.`,
  );
}
