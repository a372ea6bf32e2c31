import { entitlementSchema } from '@foldline/contract';
import { z } from 'zod';
import type { PurchaseVerifier } from '../../server/src/services/accounts/PurchaseVerifier';

const localPurchaseSchema = entitlementSchema.extend({
  purchaseId: z.string().min(1),
  productId: z.string().min(1),
});

/** A local proof is the JSON of this object. */
export type LocalPurchase = z.infer<typeof localPurchaseSchema>;

/** Accepts every well-formed proof, so it must never run in production. */
export const localPurchaseVerifier: PurchaseVerifier = {
  async verify(proof) {
    try {
      const purchase = localPurchaseSchema.parse(JSON.parse(proof));
      return {
        ...purchase,
        expiresAt: purchase.expiresAt ? new Date(purchase.expiresAt) : null,
      };
    } catch {
      return null;
    }
  },
};
