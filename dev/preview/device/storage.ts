import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { TokenStore } from '../../../app/src/services/device';
import { TOKEN_KEY } from '../storageKeys';

export const storage = createAsyncStorage('foldline');

export const tokenStore: TokenStore = {
  getToken: async () => localStorage.getItem(TOKEN_KEY),
  setToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
