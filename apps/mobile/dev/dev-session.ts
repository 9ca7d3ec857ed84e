import {
  createNavigationContainerRef,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StackRoutes } from '../src/navigation/routes';
import type { AppDependencies, DeviceDependencies } from '../src/platform/app-dependencies';
import { createDevDependencies } from './dev-dependencies';
import { type DevPreferences, openDevPreferences } from './dev-preferences';
import type { FakeModes } from './fake-modes';
import { openRoute } from './open-route';
import { createSampleLogPicker } from './sample-log-picker';
import { loadSamples } from './sample-data/sample-catalog';

interface DevSessionState {
  /** The app's React key: incrementing it restarts the app on the same storage. */
  launchCount: number;
  dependencies: AppDependencies;
  preferences: DevPreferences;
}

export interface DevSession {
  store: StoreApi<DevSessionState>;
  modes: FakeModes;
  navigationRef: NavigationContainerRefWithCurrent<StackRoutes>;
  restartApp: () => void;
  updatePreferences: (changes: Partial<DevPreferences>) => void;
  loadSamples: (sampleNames: readonly string[]) => Promise<void>;
  /** Opens the import screen, whose file picker then returns the sample flight records. */
  offerSampleLogs: () => void;
  clearData: () => Promise<void>;
}

export function createDevSession(device: DeviceDependencies, modes: FakeModes): DevSession {
  const storedPreferences = openDevPreferences();
  const savePreferences = (changes: Partial<DevPreferences>): void =>
    storedPreferences.set({ ...storedPreferences.get(), ...changes });
  modes.store.setState(storedPreferences.get().modes);
  modes.store.subscribe((selection) => savePreferences({ modes: selection }));

  const documentPicker = createSampleLogPicker(device);

  function createState(launchCount: number): DevSessionState {
    const preferences = storedPreferences.get();
    const dependencies = createDevDependencies({ ...device, documentPicker }, modes, preferences);
    return { launchCount, preferences, dependencies };
  }

  const navigationRef = createNavigationContainerRef<StackRoutes>();
  const store = createStore(() => createState(0));
  const restartApp = (): void =>
    store.setState(({ launchCount }) => ({ launchCount: launchCount + 1 }));
  const rebuildDependencies = (): void =>
    store.setState(({ launchCount }) => createState(launchCount + 1));

  return {
    store,
    modes,
    navigationRef,
    restartApp,
    updatePreferences(changes) {
      savePreferences(changes);
      // A cached sample forecast must not be shown as live weather.
      device.storage.caches.clearAll();
      rebuildDependencies();
    },
    async loadSamples(sampleNames) {
      await loadSamples(sampleNames, store.getState().dependencies);
      restartApp();
    },
    offerSampleLogs() {
      documentPicker.queueSampleLogs();
      openRoute(navigationRef, { name: 'LogImport' });
    },
    async clearData() {
      await store.getState().dependencies.auth.signOut();
      for (const area of Object.values(device.storage)) area.clearAll();
      await device.files.removeAll();
      rebuildDependencies();
    },
  };
}
