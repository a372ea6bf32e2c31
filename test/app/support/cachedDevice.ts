import { createCredentials } from '../../../app/src/services/session/credentials';
import {
  createPosterCache,
  createSingleValueCache,
} from '../../../app/src/services/storage/caches';
import { createUserStorage } from '../../../app/src/services/storage/userStorage';
import { createLifecycle } from '../../../app/src/services/tasks/lifecycle';
import { createAccount, UNSORTED } from './builders';
import { createMemoryDevice } from './memoryDevice';

/** Stores a signed-in user's token and records on `device`. */
export async function storeSession(
  device,
  { account, collections, posters, scans },
) {
  const lifecycle = createLifecycle();
  const storage = createUserStorage(device.storage, account.id, lifecycle);
  await createCredentials(device, lifecycle).saveSession('token', account.id);
  await createSingleValueCache(storage, 'account').writeData(account);
  await createSingleValueCache(storage, 'collections').writeData(collections);
  await createSingleValueCache(storage, 'scans').writeData(scans);
  await createPosterCache(storage).writeData({ posters });
}

/** An offline device with a stored session, for tests that need no server. */
export async function createCachedDevice({ account, posters = [] } = {}) {
  const device = createMemoryDevice('');
  device.network.setConnected(false);
  await storeSession(device, {
    account: createAccount(account),
    collections: [UNSORTED],
    posters,
    scans: [],
  });
  return device;
}
