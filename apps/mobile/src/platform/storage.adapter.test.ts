import { createMMKV } from 'react-native-mmkv';
import { createDeviceStorage } from './storage.adapter';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

it.each(['records', 'caches', 'account'])('opens %s as its own recoverable instance', (id) => {
  createDeviceStorage();

  expect(createMMKV).toHaveBeenCalledWith({ id, recoveryStrategy: 'recover-on-error' });
});
