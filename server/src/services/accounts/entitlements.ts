import {
  GRANT_PRODUCT_ID,
  type Account,
  type IsoDate,
} from '@foldline/contract';
import type { Transaction } from 'sequelize';
import { Entitlement } from '../../db/models/Entitlement';
import { queryModels } from '../../db/queryModels';

export interface EntitlementState {
  status: Entitlement['status'] | null;
  expiresAt: Date | null;
}

export function isInForce(
  { status, expiresAt }: EntitlementState,
  now: Date,
): boolean {
  return (
    (status === 'active' || status === 'grace') &&
    (expiresAt === null || expiresAt > now)
  );
}

/** Uses the longest-running entitlement in force, or else the last to end. */
export async function getSubscription(
  userId: string,
  now: Date,
  transaction?: Transaction,
): Promise<Pick<Account, 'plan' | 'entitlement'>> {
  const entitlements = await queryModels(
    Entitlement,
    'WHERE user_id = $userId ORDER BY expires_at DESC NULLS FIRST',
    { userId },
    transaction,
  );
  const inForce = entitlements.find(row => isInForce(row, now));
  const current = inForce ?? entitlements.find(row => row.status !== 'none');
  return {
    plan: inForce ? 'premium' : 'free',
    entitlement: {
      productId: current?.productId ?? null,
      status: inForce?.status ?? (current ? 'expired' : 'none'),
      expiresAt: current?.expiresAt?.toISOString() ?? null,
    },
  };
}

/** Grants premium through `lastDate` in UTC, replacing any earlier grant. */
export async function grantPremium(
  userId: string,
  lastDate: IsoDate,
): Promise<void> {
  await Entitlement.upsert({
    purchaseId: `${GRANT_PRODUCT_ID}:${userId}`,
    userId,
    productId: GRANT_PRODUCT_ID,
    status: 'active',
    expiresAt: new Date(`${lastDate}T23:59:59.999Z`),
  });
}
