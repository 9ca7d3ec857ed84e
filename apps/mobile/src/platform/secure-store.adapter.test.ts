import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { secureStore } from './secure-store.adapter';

jest.mock('expo-secure-store');

const FIREBASE_KEY = 'firebase:authUser:key:[DEFAULT]';
const LONG_VALUE = 'ñ🚁'.repeat(1500);

const valueByKey = new Map<string, string>();
let remainingWriteCount: number;

beforeEach(() => {
  valueByKey.clear();
  remainingWriteCount = Infinity;
  jest.mocked(getItemAsync).mockImplementation(async (key) => valueByKey.get(key) ?? null);
  jest.mocked(deleteItemAsync).mockImplementation(async (key) => void valueByKey.delete(key));
  jest.mocked(setItemAsync).mockImplementation(async (key, value) => {
    const bytes = Buffer.from(value);
    remainingWriteCount -= 1;
    if (!/^[\w.-]+$/.test(key) || bytes.length > 2048 || remainingWriteCount < 0) {
      throw new Error(`Write refused for key ${key}`);
    }
    valueByKey.set(key, bytes.toString());
  });
});

it('returns null for an unknown key', async () => {
  expect(await secureStore.getItem(FIREBASE_KEY)).toBeNull();
});

it('stores a value over 2,048 bytes under a key with punctuation', async () => {
  await secureStore.setItem(FIREBASE_KEY, LONG_VALUE);

  expect(await secureStore.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

it('keeps keys apart that differ only in punctuation', async () => {
  await secureStore.setItem('a:b', 'first');
  await secureStore.setItem('a_b', 'second');

  expect(await secureStore.getItem('a:b')).toBe('first');
});

it.each([0, 3, 6])(
  'keeps the previous value when writing stops after %d chunks',
  async (writeCount) => {
    await secureStore.setItem(FIREBASE_KEY, 'previous');
    remainingWriteCount = writeCount;

    await expect(secureStore.setItem(FIREBASE_KEY, LONG_VALUE)).rejects.toThrow('Write refused');

    expect(await secureStore.getItem(FIREBASE_KEY)).toBe('previous');
  },
);

it('leaves no chunk after a replaced value is removed', async () => {
  await secureStore.setItem(FIREBASE_KEY, LONG_VALUE);
  await secureStore.setItem(FIREBASE_KEY, 'short');

  await secureStore.removeItem(FIREBASE_KEY);

  expect(valueByKey.size).toBe(0);
});
