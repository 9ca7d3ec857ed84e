import type { DeviceDependencies } from '../src/platform/app-dependencies';
import type { PermissionState } from '../src/platform/permission-state';
import type { KeyValueStore } from '../src/storage/key-value-store';
import { FakeModeError, type FakeModes, type FakeName } from './fake-modes';

type AsyncFunction<Arguments extends unknown[], Result> = (...args: Arguments) => Promise<Result>;
type PermissionFunction = () => Promise<PermissionState>;

/** Wraps the resources of a phone, the browser or a test, so that they follow `modes`. */
export function injectDeviceFaults(
  device: DeviceDependencies,
  modes: FakeModes,
): DeviceDependencies {
  const { storage, network, gps, files, assets, photoPicker, shareSheet, documentPicker } = device;

  function wrapCall<Arguments extends unknown[], Result>(
    fakeName: FakeName,
    call: AsyncFunction<Arguments, Result>,
  ): AsyncFunction<Arguments, Result> {
    return async (...args) => {
      await modes.simulateCall(fakeName);
      return call(...args);
    };
  }

  function wrapPermission(
    fakeName: FakeName,
    getPermission: PermissionFunction,
  ): PermissionFunction {
    return async () => (modes.getMode(fakeName) === 'denied' ? 'blocked' : getPermission());
  }

  function wrapStore(store: KeyValueStore): KeyValueStore {
    return {
      getString: (key) => store.getString(key),
      getAllKeys: () => store.getAllKeys(),
      remove: (key) => store.remove(key),
      clearAll: () => store.clearAll(),
      set(key, value) {
        if (modes.getMode('storage') === 'failing') throw new FakeModeError('storage', 'failing');
        store.set(key, value);
      },
    };
  }

  return {
    ...device,
    storage: {
      records: wrapStore(storage.records),
      caches: wrapStore(storage.caches),
      account: wrapStore(storage.account),
    },
    network: {
      isOnline: () => modes.getMode('network') !== 'offline' && network.isOnline(),
      subscribe(listener) {
        const unsubscribeFromModes = modes.store.subscribe(listener);
        const unsubscribeFromNetwork = network.subscribe(listener);
        return () => {
          unsubscribeFromModes();
          unsubscribeFromNetwork();
        };
      },
    },
    gps: {
      ...gps,
      getPermission: wrapPermission('gps', gps.getPermission),
      requestPermission: wrapPermission('gps', gps.requestPermission),
      getCurrentFix: wrapCall('gps', gps.getCurrentFix),
    },
    photoPicker: {
      ...photoPicker,
      getCameraPermission: wrapPermission('camera', photoPicker.getCameraPermission),
      requestCameraPermission: wrapPermission('camera', photoPicker.requestCameraPermission),
      takePhoto: wrapCall('camera', photoPicker.takePhoto),
    },
    files: {
      ...files,
      readBytes: wrapCall('files', files.readBytes),
      readText: wrapCall('files', files.readText),
      openReadHandle: wrapCall('files', files.openReadHandle),
      write: wrapCall('files', files.write),
      openWriteHandle: wrapCall('files', files.openWriteHandle),
      importFile: wrapCall('files', files.importFile),
    },
    documentPicker: {
      pickFiles: async (options) =>
        (await documentPicker.pickFiles(options)).map((file) => ({
          ...file,
          readBytes: wrapCall('pickedFiles', file.readBytes),
          openReadHandle: wrapCall('pickedFiles', file.openReadHandle),
        })),
      async pickDirectory() {
        const directory = await documentPicker.pickDirectory();
        return directory && { createFile: wrapCall('pickedFiles', directory.createFile) };
      },
    },
    assets: {
      readText: wrapCall('assets', assets.readText),
      readBase64: wrapCall('assets', assets.readBase64),
    },
    shareSheet: {
      shareFile: wrapCall('sharing', shareSheet.shareFile),
      shareContent: wrapCall('sharing', shareSheet.shareContent),
    },
  };
}
