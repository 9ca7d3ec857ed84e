import { addEventListener, configure } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { NetworkStatus } from './network-status';

export function createNetworkStatus(): NetworkStatus {
  // The reachability probe would poll a third-party host.
  configure({ reachabilityShouldRun: () => false });
  const store = createStore<boolean>(() => true);
  addEventListener((state) => store.setState(state.isConnected !== false));
  return { isOnline: store.getState, subscribe: store.subscribe };
}
