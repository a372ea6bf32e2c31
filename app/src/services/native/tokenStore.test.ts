import { keychain, mockNativeModule } from '../../../../test/native/keychain';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { tokenStore } from './tokenStore';

/** iOS deletes the app's databases and keeps its keychain items. */
const reinstallApp = () => createAsyncStorage('foldline-installation').clear();

beforeEach(() => tokenStore.setToken('secret'));

test('returns the stored token', async () => {
  expect(await tokenStore.getToken()).toBe('secret');
});

test('stores the token without a biometric prompt', () => {
  expect([...keychain.values()]).toMatchObject([{ accessControl: 'none' }]);
});

test('returns null after the token is cleared', async () => {
  await tokenStore.clearToken();
  expect(await tokenStore.getToken()).toBeNull();
});

test('discards the token of a previous installation', async () => {
  await reinstallApp();
  expect(await tokenStore.getToken()).toBeNull();
  expect(keychain.size).toBe(0);
});

test.each(['[E_KEY_INVALIDATED]', '[E_INTEGRITY_VIOLATION]'])(
  'discards a token whose read fails with %s',
  async errorCode => {
    mockNativeModule.getItem.mockRejectedValueOnce(new Error(errorCode));
    expect(await tokenStore.getToken()).toBeNull();
    expect(keychain.size).toBe(0);
  },
);

test('keeps the token after a transient keychain error', async () => {
  mockNativeModule.getItem.mockRejectedValueOnce(new Error('Device locked'));
  await expect(tokenStore.getToken()).rejects.toThrow('Device locked');
  expect(await tokenStore.getToken()).toBe('secret');
});
