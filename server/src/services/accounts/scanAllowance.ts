import { FREE_SCANS_PER_MONTH, toUtcDate } from '@foldline/contract';
import type { Transaction } from 'sequelize';
import type { User } from '../../db/models/User';
import { getSubscription } from './entitlements';

/** YYYY-MM. */
export function toUtcMonth(instant: Date): string {
  return toUtcDate(instant).slice(0, 7);
}

export function getNextMonthStart(now: Date): Date {
  return new Date(Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1));
}

export function countScansThisMonth(user: User, now: Date): number {
  return user.scanMonth === toUtcMonth(now) ? user.scansThisMonth : 0;
}

export async function hasScanAllowance(
  user: User,
  now: Date,
  transaction: Transaction,
): Promise<boolean> {
  return (
    countScansThisMonth(user, now) < FREE_SCANS_PER_MONTH ||
    (await getSubscription(user.id, now, transaction)).plan === 'premium'
  );
}

/** `transaction` must hold the user's lock. */
export async function incrementScanCount(
  user: User,
  now: Date,
  transaction: Transaction,
): Promise<void> {
  await user.update(
    {
      scansThisMonth: countScansThisMonth(user, now) + 1,
      scanMonth: toUtcMonth(now),
    },
    { transaction },
  );
}
