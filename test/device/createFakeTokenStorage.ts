import type { TokenStorage } from '../../src/device/TokenStorage';

export function createFakeTokenStorage(): TokenStorage {
  let storedValue: string | undefined;
  return {
    async read() {
      return storedValue;
    },
    async write(value) {
      storedValue = value;
    },
    async clear() {
      storedValue = undefined;
    },
  };
}
