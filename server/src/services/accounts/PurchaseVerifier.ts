import type { Account } from '@foldline/contract';

export interface VerifiedPurchase {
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
