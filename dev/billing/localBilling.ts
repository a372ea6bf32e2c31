import type { Entitlement } from '@foldline/contract';
import { addDays } from 'date-fns';
import type {
  Billing,
  BillingPlan,
  PurchaseResult,
} from '../../app/src/services/device';

export const STORE_ACCOUNT_KEY = 'foldline-store-account';

const PLANS = [
  { id: 'premium.yearly', name: 'Yearly', priceText: '$39.99', period: 'year' },
  {
    id: 'premium.monthly',
    name: 'Monthly',
    priceText: '$5.99',
    period: 'month',
  },
] as const satisfies BillingPlan[];

const DAYS_UNTIL_EXPIRY = { active: 30, grace: 3, expired: -1, none: 0 };

/** What an app store would hold for the person using this device. */
export interface StoreAccount {
  purchaseId: string;
  productId: string;
  status: Entitlement['status'];
  purchaseOutcome: PurchaseResult['status'];
}

interface LocalBilling extends Billing {
  readStoreAccount(): Promise<StoreAccount>;
  updateStoreAccount(changes: Partial<StoreAccount>): Promise<StoreAccount>;
}

interface AccountStorage {
  getItem(key: string): string | null | Promise<string | null>;
  setItem(key: string, value: string): void | Promise<void>;
}

/** The proof format that the local purchase verifier accepts. */
export function createProof({
  purchaseId,
  productId,
  status,
}: Omit<StoreAccount, 'purchaseOutcome'>): string {
  const expiresAt = addDays(new Date(), DAYS_UNTIL_EXPIRY[status]);
  return JSON.stringify({ purchaseId, productId, status, expiresAt });
}

export function createLocalBilling(
  storage: AccountStorage,
  createId: () => string,
): LocalBilling {
  async function readStoreAccount(): Promise<StoreAccount> {
    const stored = await storage.getItem(STORE_ACCOUNT_KEY);
    return {
      purchaseId: createId(),
      productId: PLANS[0].id,
      status: 'none',
      purchaseOutcome: 'purchased',
      ...(JSON.parse(stored ?? '{}') as Partial<StoreAccount>),
    };
  }

  async function updateStoreAccount(changes: Partial<StoreAccount>) {
    const account = { ...(await readStoreAccount()), ...changes };
    await storage.setItem(STORE_ACCOUNT_KEY, JSON.stringify(account));
    return account;
  }

  async function getEntitlement() {
    const account = await readStoreAccount();
    const { status } = account;
    return { status, proof: status === 'none' ? null : createProof(account) };
  }

  return {
    readStoreAccount,
    updateStoreAccount,
    getEntitlement,
    restore: getEntitlement,
    getPlans: async () => [...PLANS],
    async purchase(productId) {
      const { purchaseOutcome } = await readStoreAccount();
      if (purchaseOutcome !== 'purchased') return { status: purchaseOutcome };
      const account = await updateStoreAccount({
        purchaseId: createId(),
        productId,
        status: 'active',
      });
      return { status: 'purchased', proof: createProof(account) };
    },
  };
}
