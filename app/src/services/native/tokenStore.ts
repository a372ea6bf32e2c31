import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  deleteItem,
  getItem,
  isIntegrityViolationError,
  isKeyInvalidatedError,
  setItem,
  type SensitiveInfoOptions,
} from 'react-native-sensitive-info';
import type { TokenStore } from '../device';

const KEYCHAIN_OPTIONS: SensitiveInfoOptions = {
  service: 'com.foldline.app',
  // The default prompts for biometrics on every read.
  accessControl: 'none',
};

// The iOS keychain survives an uninstall and this database does not, so a token
// without the marker belongs to a previous installation.
const installationStorage = createAsyncStorage('foldline-installation');

function createTokenStore(key: string, markerKey: string): TokenStore {
  async function clearToken(): Promise<void> {
    await deleteItem(key, KEYCHAIN_OPTIONS);
  }

  async function setToken(token: string): Promise<void> {
    await setItem(key, token, KEYCHAIN_OPTIONS);
    await installationStorage.setItem(markerKey, 'true');
  }

  async function getToken(): Promise<string | null> {
    if ((await installationStorage.getItem(markerKey)) === null) {
      await clearToken();
      return null;
    }
    try {
      const item = await getItem(key, KEYCHAIN_OPTIONS);
      return item?.value ?? null;
    } catch (error) {
      const isUnrecoverable =
        isKeyInvalidatedError(error) || isIntegrityViolationError(error);
      if (!isUnrecoverable) throw error;
      await clearToken();
      return null;
    }
  }

  return { getToken, setToken, clearToken };
}

export const tokenStore = createTokenStore('session-token', 'has-token');
export const revocationStore = createTokenStore(
  'revocations',
  'has-revocations',
);
