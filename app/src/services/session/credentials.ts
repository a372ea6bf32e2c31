import type { Account } from '@foldline/contract';
import type { AppServices } from '../device';
import { ignoreError } from '../errors';
import { createUserStorage } from '../storage/userStorage';
import type { Lifecycle } from '../tasks/lifecycle';

const USER_ID_KEY = 'session/userId';

/** The token, and what is needed to resume its session without a network. */
export function createCredentials(
  { storage, tokenStore }: Pick<AppServices, 'storage' | 'tokenStore'>,
  lifecycle: Lifecycle,
) {
  const clearUserId = () => storage.removeMany([USER_ID_KEY]);

  return {
    readToken: () => tokenStore.getToken(),

    /** Undefined when only the token is stored. */
    async readCachedAccount(): Promise<Account | undefined> {
      const userId = (await storage.getMany([USER_ID_KEY]))[USER_ID_KEY];
      if (!userId) return undefined;
      const userStorage = createUserStorage(storage, userId, lifecycle);
      return (await userStorage.readValues<Account>('account'))[0];
    },

    async saveSession(token: string, userId: string) {
      // In this order, no failure can pair the token with another user's id.
      await clearUserId();
      await tokenStore.setToken(token);
      await storage.setMany({ [USER_ID_KEY]: userId }).catch(ignoreError);
    },

    async clearSession() {
      await Promise.all([tokenStore.clearToken(), clearUserId()]);
    },
  };
}
