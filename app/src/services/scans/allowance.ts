import { FREE_SCANS_PER_MONTH, type Account } from '@foldline/contract';

/** Null means unlimited. */
export function getScansLeft({ plan, scansThisMonth }: Account): number | null {
  if (plan === 'premium') return null;
  return Math.max(0, FREE_SCANS_PER_MONTH - scansThisMonth);
}

export function hasScansLeft(account: Account): boolean {
  return getScansLeft(account) !== 0;
}

/** Resets the count of an account that was cached in an earlier UTC month. */
export function applyMonthRollover(account: Account, now: Date): Account {
  if (now < new Date(account.scansResetAt)) return account;
  const nextMonthStart = Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1);
  return {
    ...account,
    scansThisMonth: 0,
    scanMonth: now.toISOString().slice(0, 7),
    scansResetAt: new Date(nextMonthStart).toISOString(),
  };
}
