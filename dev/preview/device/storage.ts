import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { TokenStore } from '../../../app/src/services/device';
import { TOKEN_KEY } from '../storageKeys';

export const storage = createAsyncStorage('foldline');

function createTokenStore(key: string): TokenStore {
  return {
    getToken: async () => localStorage.getItem(key),
    setToken: async token => localStorage.setItem(key, token),
    clearToken: async () => localStorage.removeItem(key),
  };
}

export const tokenStore = createTokenStore(TOKEN_KEY);
export const revocationStore = createTokenStore('foldline-revocations');
