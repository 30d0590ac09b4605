import EncryptedStorage from 'react-native-encrypted-storage';
import type { TokenStorage } from '../TokenStorage';

const STORAGE_KEY = 'tokens';

export const nativeTokenStorage: TokenStorage = {
  async read() {
    return (await EncryptedStorage.getItem(STORAGE_KEY)) ?? undefined;
  },

  async write(value) {
    await EncryptedStorage.setItem(STORAGE_KEY, value);
  },

  async clear() {
    // On iOS, removeItem rejects if the key does not exist.
    if (await EncryptedStorage.getItem(STORAGE_KEY)) {
      await EncryptedStorage.removeItem(STORAGE_KEY);
    }
  },
};
