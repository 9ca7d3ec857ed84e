import { useSyncExternalStore } from 'react';
import { useDependencies } from './useDependencies';

export function useIsOnline(): boolean {
  const { network } = useDependencies();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}
