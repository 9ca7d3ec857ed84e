import { addEventListener } from '@react-native-community/netinfo';
import { createNetworkStatus } from './network-status.adapter';

function emitConnection(isConnected: boolean | null) {
  const [listener] = jest.mocked(addEventListener).mock.lastCall;
  listener({ isConnected });
}

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expectedIsOnline) => {
  const network = createNetworkStatus();

  emitConnection(isConnected);

  expect(network.isOnline()).toBe(expectedIsOnline);
});

it('notifies a subscriber only when the state changes', () => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);

  for (const isConnected of [true, false, false]) emitConnection(isConnected);

  expect(listener).toHaveBeenCalledTimes(1);
});
