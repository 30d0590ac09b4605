import type { TokenStorage } from '../../src/device/TokenStorage';

const STORAGE_KEY = 'tokens';

export const browserTokenStorage: TokenStorage = {
  read: async () => localStorage.getItem(STORAGE_KEY) ?? undefined,
  write: async value => localStorage.setItem(STORAGE_KEY, value),
  clear: async () => localStorage.removeItem(STORAGE_KEY),
};
