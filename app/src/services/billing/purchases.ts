import {
  createError,
  ignoreError,
  isTransientError,
  toAppError,
} from '../errors';
import type { ServerData } from '../records/serverData';
import type { UserContext } from '../session/userContext';
import { loadDurableList } from '../storage/durableList';
import { createSyncTask } from '../tasks/syncTask';
import {
  createOutcome,
  getAccountOutcome,
  type BillingOutcome,
} from './outcomes';

/** Persisted: a change to this type needs a migration in storage/format.ts. */
interface OutboxEntry {
  id: string;
  proof: string;
}

function throwStoreError(error: unknown): never {
  throw createError('store_unavailable', error);
}

/** Buys and restores. A proof stays in an outbox until the server answers it. */
export async function loadPurchases(
  context: UserContext,
  serverData: ServerData,
) {
  const { api, services, storage } = context;
  const { billing } = services;
  const outbox = await loadDurableList<OutboxEntry>(storage, 'proofs');

  /** Rejects, keeping the entry, on a transient error. */
  async function sendEntry({
    id,
    proof,
  }: OutboxEntry): Promise<BillingOutcome> {
    try {
      const account = await api.submitProof(proof);
      await serverData.storeAccount(account);
      await outbox.removeItem(id);
      return getAccountOutcome(account);
    } catch (error) {
      if (isTransientError(error)) throw error;
      await outbox.removeItem(id);
      return { status: 'refused', message: toAppError(error).message };
    }
  }

  /** Reports renewals and lapses, and a purchase that was never stored. */
  async function sendStoreEntitlement() {
    const entitlement = await billing?.getEntitlement();
    const serverStatus = serverData.getAccount().entitlement.status;
    if (entitlement?.proof && entitlement.status !== serverStatus) {
      await sendEntry({ id: services.createId(), proof: entitlement.proof });
    }
  }

  const sendProofs = createSyncTask(context, async () => {
    for (const entry of outbox.getItems()) await sendEntry(entry);
    await sendStoreEntitlement();
  });

  async function storeProof(proof: string): Promise<OutboxEntry> {
    const existing = outbox.getItems().find(entry => entry.proof === proof);
    if (existing) return existing;
    const entry = { id: services.createId(), proof };
    // Full storage must not block a paid purchase.
    await outbox.addItems([entry]).catch(ignoreError);
    return entry;
  }

  async function deliverProof(proof: string): Promise<BillingOutcome> {
    try {
      return await sendEntry(await storeProof(proof));
    } catch {
      void sendProofs();
      return createOutcome('undelivered');
    }
  }

  // The server's entitlement ends with the paid period, even after a renewal.
  serverData.account.onChange((account, previous) => {
    if (previous?.plan === 'premium' && account.plan === 'free')
      void sendProofs();
  });

  return {
    outboxStore: outbox.store,
    sendProofs,

    getPlans: async () =>
      billing ? billing.getPlans().catch(throwStoreError) : [],

    async subscribeToPlan(planId: string): Promise<BillingOutcome> {
      if (!billing) return createOutcome('unavailable');
      const result = await billing.purchase(planId).catch(throwStoreError);
      return result.status === 'purchased'
        ? deliverProof(result.proof)
        : createOutcome(result.status);
    },

    async restorePurchases(): Promise<BillingOutcome> {
      if (!billing) return createOutcome('unavailable');
      const { proof } = await billing.restore().catch(throwStoreError);
      return proof ? deliverProof(proof) : createOutcome('nothing_to_restore');
    },
  };
}
