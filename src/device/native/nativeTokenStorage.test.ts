import { NativeModules } from 'react-native';

const keychain = new Map<string, string>();

NativeModules.RNEncryptedStorage = {
  getItem: async key => keychain.get(key) ?? null,
  setItem: async (key, value) => keychain.set(key, value),
  // As on iOS.
  async removeItem(key) {
    if (!keychain.delete(key)) {
      throw new Error('errSecItemNotFound');
    }
  },
};

// The library reads its native module on import.
const { nativeTokenStorage } = jest.requireActual('./nativeTokenStorage');

beforeEach(() => keychain.clear());

it('reads the written value', async () => {
  await nativeTokenStorage.write('token');

  expect(await nativeTokenStorage.read()).toBe('token');
});

it('reads undefined after clearing', async () => {
  await nativeTokenStorage.write('token');

  await nativeTokenStorage.clear();

  expect(await nativeTokenStorage.read()).toBeUndefined();
});

it('clears an empty keychain without an error', async () => {
  await expect(nativeTokenStorage.clear()).resolves.toBeUndefined();
});
