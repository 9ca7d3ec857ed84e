import type { SecureStore } from '../src/platform/secure-store';
import type { KeyValueStore } from '../src/storage/key-value-store';

/** Keeps values unencrypted in `store`. */
export function createFakeSecureStore(store: KeyValueStore): SecureStore {
  return {
    getItem: async (key) => store.getString(key) ?? null,
    setItem: async (key, value) => store.set(key, value),
    removeItem: async (key) => store.remove(key),
  };
}
