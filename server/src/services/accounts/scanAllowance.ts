import { FREE_SCANS_PER_MONTH, toUtcDate, type Plan } from '@foldline/contract';
import type { User } from '../../db/models/User';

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

export function hasScanAllowance(user: User, plan: Plan, now: Date): boolean {
  return (
    plan === 'premium' || countScansThisMonth(user, now) < FREE_SCANS_PER_MONTH
  );
}
