/** The subset of MMKV that the app uses. Writes are synchronous and throw on failure. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}

/**
 * - `records`: what the pilot created, with settings and drafts.
 * - `caches`: data that can be fetched again.
 * - `account`: data of the signed-in student, cleared at sign-out.
 */
export type StorageArea = 'records' | 'caches' | 'account';

export type DeviceStorage = Record<StorageArea, KeyValueStore>;
