import { createMMKV } from 'react-native-mmkv';
import type { DeviceStorage, KeyValueStore, StorageArea } from '../storage/key-value-store';

function openStore(area: StorageArea): KeyValueStore {
  // The default strategy discards a file that fails its checksum.
  return createMMKV({ id: area, recoveryStrategy: 'recover-on-error' });
}

export function createDeviceStorage(): DeviceStorage {
  return {
    records: openStore('records'),
    caches: openStore('caches'),
    account: openStore('account'),
  };
}
