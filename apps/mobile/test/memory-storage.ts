import { Database } from '../src/storage/database';
import type { KeyValueStore, StorageArea } from '../src/storage/key-value-store';
import { TEST_NOW } from './builders';

export class MemoryKeyValueStore implements KeyValueStore {
  /** Writes that succeed before every later one throws, as after a crash or on a full disk. */
  remainingWriteCount = Number.POSITIVE_INFINITY;
  private readonly valueByKey = new Map<string, string>();

  getString(key: string) {
    return this.valueByKey.get(key);
  }

  set(key: string, value: string) {
    this.consumeWrite(key);
    this.valueByKey.set(key, value);
  }

  remove(key: string) {
    this.consumeWrite(key);
    this.valueByKey.delete(key);
  }

  getAllKeys() {
    return [...this.valueByKey.keys()];
  }

  clearAll() {
    this.valueByKey.clear();
  }

  private consumeWrite(key: string) {
    if (this.remainingWriteCount <= 0) throw new Error(`Simulated write failure for key ${key}`);
    this.remainingWriteCount -= 1;
  }
}

export function createMemoryStorage(): Record<StorageArea, MemoryKeyValueStore> {
  return {
    records: new MemoryKeyValueStore(),
    caches: new MemoryKeyValueStore(),
    account: new MemoryKeyValueStore(),
  };
}

let generatedIdCount = 0;

/** Pass the same `storage` to a second call to simulate a restart. */
export function createTestDatabase({
  storage = createMemoryStorage(),
  getNowMs = () => Date.parse(TEST_NOW),
} = {}): Database {
  return new Database({ storage, getNowMs, createId: () => `id-${(generatedIdCount += 1)}` });
}
