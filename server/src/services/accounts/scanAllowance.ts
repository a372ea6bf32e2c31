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

/** Infinity for a subscriber. */
export async function countScansLeft(
  user: User,
  now: Date,
  transaction: Transaction,
): Promise<number> {
  const { plan } = await getSubscription(user.id, now, transaction);
  if (plan === 'premium') return Infinity;
  return Math.max(0, FREE_SCANS_PER_MONTH - countScansThisMonth(user, now));
}

export async function hasScanAllowance(
  user: User,
  now: Date,
  transaction: Transaction,
): Promise<boolean> {
  return (await countScansLeft(user, now, transaction)) > 0;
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
