import { createMMKV } from 'react-native-mmkv';
import type { DeviceStorage, KeyValueStore, StorageArea } from '../storage/key-value-store';

function openStore(area: StorageArea): KeyValueStore {
  // The default strategy discards a file that fails its checksum.
  const mmkv = createMMKV({ id: area, recoveryStrategy: 'recover-on-error' });
  return {
    getString: (key) => mmkv.getString(key),
    getAllKeys: () => mmkv.getAllKeys(),
    set: (key, value) => mmkv.set(key, value),
    clearAll: () => mmkv.clearAll(),
    remove(key) {
      // Unlike `set`, MMKV's `remove` does not throw when its write fails.
      mmkv.remove(key);
      if (mmkv.contains(key)) throw new Error(`Failed to remove key (${key}) from area (${area})`);
    },
  };
}

export function createDeviceStorage(): DeviceStorage {
  return {
    records: openStore('records'),
    caches: openStore('caches'),
    account: openStore('account'),
  };
}
