import { getCurrentPositionAsync, getForegroundPermissionsAsync } from 'expo-location';
import { gps } from './gps.adapter';

jest.mock('expo-location');

it.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expectedState) => {
  jest.mocked(getForegroundPermissionsAsync).mockResolvedValue({ status, canAskAgain });

  expect(await gps.getPermission()).toBe(expectedState);
});

it('returns the position with its accuracy and time', async () => {
  jest.mocked(getCurrentPositionAsync).mockResolvedValue({
    coords: { latitude: 40.5, longitude: -3.5, accuracy: 8 },
    timestamp: 1000,
  });

  expect(await gps.getCurrentFix(5000)).toEqual({
    lat: 40.5,
    lon: -3.5,
    accuracyM: 8,
    timestampMs: 1000,
  });
});

it('rejects when no fix arrives within the timeout', async () => {
  jest.mocked(getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));

  await expect(gps.getCurrentFix(1)).rejects.toThrow('timeoutMs (1)');
});
