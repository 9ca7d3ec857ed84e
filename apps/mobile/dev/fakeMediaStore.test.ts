import { FakeModes } from './fake-modes';
import { createFakeMediaStore } from './fakeMediaStore';

function createStore(mode) {
  return createFakeMediaStore({ modes: new FakeModes({ mediaStore: mode }) }, async () =>
    Uint8Array.of(1),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the fake media store', () => {
  it('keeps a file until it is removed', async () => {
    const store = createStore('normal');
    const url = await store.put('file:///photo.jpg');
    expect(await store.get(url)).toEqual(Uint8Array.of(1));

    await store.remove(url);

    await expect(store.get(url)).rejects.toThrow('No file exists');
  });

  it.each([
    ['slow', 6000, 'https://'],
    ['failing', 10_000, 'exceeded timeoutMs'],
    ['denied', 0, 'denied'],
  ])('in mode %s settles after %i ms', async (mode, delayMs, expectedText) => {
    const startMs = Date.now();
    const outcome = createStore(mode).put('file:///photo.jpg').catch(String);

    await jest.runAllTimersAsync();

    expect([await outcome, Date.now() - startMs]).toEqual([
      expect.stringContaining(expectedText),
      delayMs,
    ]);
  });
});
