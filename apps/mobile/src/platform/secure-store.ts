/**
 * Keychain or Keystore storage for any key and a value of any length. It has the shape that
 * Firebase's `getReactNativePersistence` accepts.
 */
export interface SecureStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}
