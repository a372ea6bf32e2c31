import { randomUUID } from 'node:crypto';
import type { Account, Collection, Poster } from '@foldline/contract';
import { createCredentials } from '../../../app/src/services/session/credentials';
import {
  createPosterCache,
  createSingleValueCache,
} from '../../../app/src/services/storage/caches';
import { createUserStorage } from '../../../app/src/services/storage/userStorage';
import { createLifecycle } from '../../../app/src/services/tasks/lifecycle';
import { createMemoryDevice } from './memoryDevice';

const CREATED_AT = '2024-03-23T12:00:00.000Z';

const ACCOUNT: Account = {
  id: randomUUID(),
  email: 'ada@example.com',
  createdAt: CREATED_AT,
  plan: 'free',
  scansThisMonth: 0,
  scanMonth: '2999-01',
  scansResetAt: '2999-02-01T00:00:00.000Z',
  entitlement: { productId: null, status: 'none', expiresAt: null },
};

const UNSORTED: Collection = {
  id: randomUUID(),
  name: 'Unsorted',
  theme: null,
  isUnsorted: true,
  createdAt: CREATED_AT,
  posterCount: 0,
  totalCents: 0,
};

export function createPoster(fields: Partial<Poster> = {}): Poster {
  const imageKey = randomUUID();
  return {
    id: randomUUID(),
    userId: ACCOUNT.id,
    collectionId: UNSORTED.id,
    imageKey,
    displayImageKey: imageKey,
    title: 'Harbor of Glass',
    kind: 'movie',
    year: 1975,
    edition: null,
    sizeLabel: null,
    credits: [],
    rarity: 'common',
    isRarityEstimated: true,
    conditionGrade: 'C8',
    purchasePriceCents: null,
    purchaseCurrency: 'USD',
    purchaseDate: null,
    seller: null,
    tags: [],
    notes: '',
    currentValueCents: null,
    estimate: null,
    valueUpdatedAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

interface CachedData {
  account?: Partial<Account>;
  posters?: Poster[];
}

/** An offline device with a stored session, for tests that need no server. */
export async function createCachedDevice({
  account,
  posters = [],
}: CachedData = {}) {
  const device = createMemoryDevice('');
  const lifecycle = createLifecycle();
  const storage = createUserStorage(device.storage, ACCOUNT.id, lifecycle);
  device.network.setConnected(false);
  await createCredentials(device, lifecycle).saveSession('token', ACCOUNT.id);
  await createSingleValueCache(storage, 'account').writeData({
    ...ACCOUNT,
    ...account,
  });
  await createSingleValueCache(storage, 'collections').writeData([UNSORTED]);
  await createPosterCache(storage).writeData(posters);
  return device;
}
