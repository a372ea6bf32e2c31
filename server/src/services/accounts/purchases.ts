import type { Account, PurchaseSubmission } from '@foldline/contract';
import { queryRows } from '../../db/connection';
import { Entitlement } from '../../db/models/Entitlement';
import { ApiError } from '../ApiError';
import type { ServiceContext } from '../context';
import { getAccount } from './accounts';
import type { Caller } from './caller';
import type { PurchaseVerifier, VerifiedPurchase } from './PurchaseVerifier';
import { withUserLock } from './users';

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

async function claimPurchase(
  userId: string,
  purchase: VerifiedPurchase,
  canTransfer: boolean,
): Promise<void> {
  const storedRows = await withUserLock(userId, transaction =>
    queryRows(
      `INSERT INTO entitlements (purchase_id, user_id, product_id, status, expires_at)
       VALUES ($purchaseId, $userId, $productId, $status, $expiresAt)
       ON CONFLICT (purchase_id) DO UPDATE
         SET user_id = $userId, product_id = $productId, status = $status,
           expires_at = $expiresAt
         WHERE entitlements.user_id = $userId OR $canTransfer
       RETURNING purchase_id`,
      { ...purchase, userId, canTransfer },
      transaction,
    ),
  );
  if (storedRows.length === 0) {
    throw new ApiError(
      'purchase_in_use',
      'This subscription belongs to another Foldline account. Tap Restore to move it here.',
    );
  }
}

export async function submitPurchase(
  context: ServiceContext,
  caller: Caller,
  { proof, intent }: PurchaseSubmission,
): Promise<Account> {
  const purchase = await verifyProof(context.purchaseVerifier, proof);
  if (intent === 'renewal') {
    await Entitlement.update(purchase, {
      where: { purchaseId: purchase.purchaseId, userId: caller.id },
    });
  } else {
    await claimPurchase(caller.id, purchase, intent === 'restore');
  }
  return getAccount(caller.id, context.clock.now());
}
