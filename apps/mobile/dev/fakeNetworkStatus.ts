import type { NetworkStatus } from '../src/platform/network-status';

/** The `network` fake mode takes it offline. */
export const alwaysOnlineNetwork: NetworkStatus = {
  isOnline: () => true,
  subscribe: () => () => undefined,
};
