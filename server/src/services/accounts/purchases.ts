import type { Account } from '@foldline/contract';
import { queryRows } from '../../db/connection';
import { ApiError } from '../ApiError';
import type { ServiceContext } from '../context';
import { getAccount } from './accounts';
import type { Caller } from './caller';
import { withUserLock } from './users';

interface VerifiedPurchase {
  /** The store's id for the subscription. It stays the same across renewals. */
  purchaseId: string;
  productId: string;
  status: Account['entitlement']['status'];
  /** In a grace period, the end of that period. Null means no end. */
  expiresAt: Date | null;
}

export interface PurchaseVerifier {
  /**
   * Resolves with the purchase's current state, or null when the store rejects
   * `proof`. Rejects when the store cannot be reached.
   */
  verify(proof: string): Promise<VerifiedPurchase | null>;
}

async function verifyProof(
  verifier: PurchaseVerifier | undefined,
  proof: string,
): Promise<VerifiedPurchase> {
  if (!verifier) {
    throw new ApiError(
      'purchase_refused',
      "Subscriptions aren't available yet.",
    );
  }
  const purchase = await verifier.verify(proof).catch((cause: unknown) => {
    throw new ApiError(
      'unavailable',
      "We couldn't check your purchase with the store. Try again soon.",
      { cause },
    );
  });
  if (!purchase) {
    throw new ApiError(
      'purchase_refused',
      "The store didn't confirm this purchase.",
    );
  }
  return purchase;
}

export async function submitPurchase(
  context: ServiceContext,
  caller: Caller,
  proof: string,
): Promise<Account> {
  const purchase = await verifyProof(context.purchaseVerifier, proof);
  const storedRows = await withUserLock(caller.id, transaction =>
    queryRows(
      `INSERT INTO entitlements (purchase_id, user_id, product_id, status, expires_at)
       VALUES ($purchaseId, $userId, $productId, $status, $expiresAt)
       ON CONFLICT (purchase_id) DO UPDATE
         SET product_id = $productId, status = $status, expires_at = $expiresAt
         WHERE entitlements.user_id = $userId
       RETURNING purchase_id`,
      { ...purchase, userId: caller.id },
      transaction,
    ),
  );
  if (storedRows.length === 0) {
    throw new ApiError(
      'purchase_in_use',
      'This subscription belongs to another Foldline account.',
    );
  }
  return getAccount(caller.id, context.clock.now());
}
