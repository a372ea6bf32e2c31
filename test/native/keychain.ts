// Stand-ins for the native storage beneath the token store and AsyncStorage.
// Import it before the code under test.
export const keychain = new Map();

export const mockNativeModule = {
  getItem: jest.fn(async ({ key }) => keychain.get(key) ?? null),
  setItem: async item => keychain.set(item.key, item),
  deleteItem: async ({ key }) => keychain.delete(key),
};

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-nitro-modules', () => ({
  getHybridObjectConstructor: () => jest.fn(() => mockNativeModule),
}));
