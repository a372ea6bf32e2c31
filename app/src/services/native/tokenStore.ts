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

const TOKEN_KEY = 'session-token';
const KEYCHAIN_OPTIONS: SensitiveInfoOptions = {
  service: 'com.foldline.app',
  // The default prompts for biometrics on every read.
  accessControl: 'none',
};

// The iOS keychain survives an uninstall and this database does not, so a token
// without the marker belongs to a previous installation.
const installationStorage = createAsyncStorage('foldline-installation');
const MARKER_KEY = 'has-token';

async function clearToken(): Promise<void> {
  await deleteItem(TOKEN_KEY, KEYCHAIN_OPTIONS);
}

async function setToken(token: string): Promise<void> {
  await setItem(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
  await installationStorage.setItem(MARKER_KEY, 'true');
}

async function getToken(): Promise<string | null> {
  if ((await installationStorage.getItem(MARKER_KEY)) === null) {
    await clearToken();
    return null;
  }
  try {
    const item = await getItem(TOKEN_KEY, KEYCHAIN_OPTIONS);
    return item?.value ?? null;
  } catch (error) {
    const isUnrecoverable =
      isKeyInvalidatedError(error) || isIntegrityViolationError(error);
    if (!isUnrecoverable) throw error;
    await clearToken();
    return null;
  }
}

export const tokenStore: TokenStore = { getToken, setToken, clearToken };
