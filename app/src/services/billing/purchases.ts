import { createError, isTransientError, toAppError } from '../errors';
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
  /** Null from the start of a purchase until the store answers. */
  proof: string | null;
}

function throwStoreError(error: unknown): never {
  throw createError('store_unavailable', error);
}

/**
 * Buys and restores. A proof stays in its buyer's outbox until the server
 * answers it. No background task claims a purchase for any other account.
 */
export async function loadPurchases(
  context: UserContext,
  serverData: ServerData,
) {
  const { api, services, storage } = context;
  const { billing } = services;
  const outbox = await loadDurableList<OutboxEntry>(storage, 'proofs');
  // Purchases during which the app was closed.
  const interruptedEntries = outbox.getItems().filter(entry => !entry.proof);

  /** Rejects, keeping the entry, on a transient error. */
  async function sendProof(id: string, proof: string): Promise<BillingOutcome> {
    try {
      const account = await api.submitProof({ proof, intent: 'purchase' });
      await serverData.storeAccount(account);
      await outbox.removeItem(id);
      return getAccountOutcome(account);
    } catch (error) {
      if (isTransientError(error)) throw error;
      await outbox.removeItem(id);
      return { status: 'refused', message: toAppError(error).message };
    }
  }

  async function resolveInterruptedPurchases() {
    if (interruptedEntries.length === 0) return;
    const entitlement = await billing?.getEntitlement();
    for (const { id } of interruptedEntries.splice(0)) {
      if (entitlement?.status === 'active')
        await outbox.updateItem(id, { proof: entitlement.proof });
      else await outbox.removeItem(id);
    }
  }

  /** Reports the renewal or lapse of a purchase that this account holds. */
  async function sendRenewal() {
    const serverStatus = serverData.getAccount().entitlement.status;
    if (!billing || serverStatus === 'none') return;
    const { proof, status } = await billing.getEntitlement();
    if (!proof || status === serverStatus) return;
    await serverData.storeAccount(
      await api.submitProof({ proof, intent: 'renewal' }),
    );
  }

  const sendProofs = createSyncTask(context, async () => {
    await resolveInterruptedPurchases();
    for (const { id, proof } of outbox.getItems()) {
      if (proof) await sendProof(id, proof);
    }
    await sendRenewal();
  });

  async function deliverProof(id: string, proof: string) {
    await outbox.updateItem(id, { proof });
    try {
      return await sendProof(id, proof);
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
      const id = services.createId();
      await outbox.forceAddItem({ id, proof: null });
      const result = await billing.purchase(planId).catch(async error => {
        await outbox.removeItem(id);
        return throwStoreError(error);
      });
      if (result.status === 'purchased') return deliverProof(id, result.proof);
      await outbox.removeItem(id);
      return createOutcome(result.status);
    },

    /** Needs a connection, because only the server knows what a proof is worth. */
    async restorePurchases(): Promise<BillingOutcome> {
      if (!billing) return createOutcome('unavailable');
      const { proof } = await billing.restore().catch(throwStoreError);
      if (!proof) return createOutcome('nothing_to_restore');
      const account = await api.submitProof({ proof, intent: 'restore' });
      await serverData.storeAccount(account);
      return getAccountOutcome(account);
    },
  };
}
