import type { Account } from '@foldline/contract';
import type { AppServices } from '../device';
import { ignoreError } from '../errors';
import { createUserStorage } from '../storage/userStorage';
import type { Lifecycle } from '../tasks/lifecycle';

const USER_ID_KEY = 'session/userId';
const DELETION_KEY = 'session/deletionUnconfirmed';

/** The token, and what is needed to resume its session without a network. */
export function createCredentials(
  { storage, tokenStore }: Pick<AppServices, 'storage' | 'tokenStore'>,
  lifecycle: Lifecycle,
) {
  const readValue = async (key: string) => (await storage.getMany([key]))[key];
  const clearValues = () => storage.removeMany([USER_ID_KEY, DELETION_KEY]);

  return {
    readToken: () => tokenStore.getToken(),

    /** Undefined when only the token is stored. */
    async readCachedAccount(): Promise<Account | undefined> {
      const userId = await readValue(USER_ID_KEY);
      if (!userId) return undefined;
      const userStorage = createUserStorage(storage, userId, lifecycle);
      return (await userStorage.readValues<Account>('account'))[0];
    },

    async saveSession(token: string, userId: string) {
      // In this order, no failure can pair the token with another user's id.
      await clearValues();
      await tokenStore.setToken(token);
      await storage.setMany({ [USER_ID_KEY]: userId }).catch(ignoreError);
    },

    async clearSession() {
      await Promise.all([tokenStore.clearToken(), clearValues()]);
    },

    /** True when a request to delete the account got no response. */
    isDeletionUnconfirmed: async () =>
      (await readValue(DELETION_KEY)) === 'true',

    setDeletionUnconfirmed: (isUnconfirmed: boolean) =>
      storage
        .setMany({ [DELETION_KEY]: String(isUnconfirmed) })
        .catch(ignoreError),
  };
}
