import { createMMKV } from 'react-native-mmkv';
import { createDeviceStorage } from './storage.adapter';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

it.each(['records', 'caches', 'account'])('opens %s as its own recoverable instance', (id) => {
  createDeviceStorage();

  expect(createMMKV).toHaveBeenCalledWith({ id, recoveryStrategy: 'recover-on-error' });
});

describe('a store', () => {
  function openRecords(overrides = {}) {
    jest.mocked(createMMKV).mockImplementation(() => ({
      ...jest.requireActual('react-native-mmkv').createMMKV(),
      ...overrides,
    }));
    const { records } = createDeviceStorage();
    records.set('a', 'text');
    return records;
  }

  it('reads a written value', () => {
    expect(openRecords().getString('a')).toBe('text');
  });

  it('removes a key', () => {
    const records = openRecords();

    records.remove('a');

    expect(records.getAllKeys()).toEqual([]);
  });

  it('throws when a removal leaves the key', () => {
    const records = openRecords({ remove: () => false });

    expect(() => records.remove('a')).toThrow('Failed to remove key (a)');
  });
});
