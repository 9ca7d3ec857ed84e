import { createStore, type StoreApi } from 'zustand/vanilla';

export const FAKE_MODES = ['normal', 'offline', 'slow', 'failing', 'denied'] as const;
export type FakeMode = (typeof FAKE_MODES)[number];

/** The modes that each fake implements. An offline `network` takes every service offline. */
export const MODES_BY_FAKE = {
  network: ['normal', 'offline'],
  gps: ['normal', 'slow', 'failing', 'denied'],
  camera: ['normal', 'failing', 'denied'],
  storage: ['normal', 'failing'],
  files: ['normal', 'slow', 'failing'],
  pickedFiles: ['normal', 'slow', 'failing'],
  sharing: ['normal', 'slow', 'failing'],
  assets: ['normal', 'slow', 'failing'],
  weather: ['normal', 'offline', 'slow', 'failing'],
  kp: ['normal', 'offline', 'slow', 'failing'],
  traffic: ['normal', 'offline', 'slow', 'failing'],
  auth: FAKE_MODES,
  campus: FAKE_MODES,
  cloudBackup: FAKE_MODES,
  mediaStore: FAKE_MODES,
} as const satisfies Record<string, readonly FakeMode[]>;

export type FakeName = keyof typeof MODES_BY_FAKE;
/** An absent fake is in `normal` mode. */
export type FakeModeSelection = Partial<Record<FakeName, FakeMode>>;

const SLOW_DELAY_MS = 6000;

export class FakeModeError extends Error {
  constructor(
    fakeName: FakeName,
    readonly mode: 'offline' | 'failing' | 'denied',
  ) {
    super(`Fake "${fakeName}" is in mode "${mode}"`);
  }
}

/** The current mode of every fake. The control panel, screenshot scenarios and tests set it. */
export class FakeModes {
  readonly store: StoreApi<FakeModeSelection>;

  /** With a `slowDelayMs` of `null`, a slow call stays pending until its mode changes. */
  constructor(
    selection: FakeModeSelection = {},
    private readonly slowDelayMs: number | null = SLOW_DELAY_MS,
  ) {
    this.store = createStore(() => selection);
  }

  getMode(fakeName: FakeName): FakeMode {
    const selection = this.store.getState();
    const supportedModes: readonly FakeMode[] = MODES_BY_FAKE[fakeName];
    if (selection.network === 'offline' && supportedModes.includes('offline')) return 'offline';
    return selection[fakeName] ?? 'normal';
  }

  setMode(fakeName: FakeName, mode: FakeMode): void {
    this.store.setState({ [fakeName]: mode });
  }

  /** Resolves in `normal` mode, resolves late in `slow` mode, and otherwise throws. */
  async simulateCall(fakeName: FakeName): Promise<void> {
    if (this.getMode(fakeName) === 'slow') await this.waitWhileSlow(fakeName);
    const mode = this.getMode(fakeName);
    if (mode !== 'normal' && mode !== 'slow') throw new FakeModeError(fakeName, mode);
  }

  private waitWhileSlow(fakeName: FakeName): Promise<void> {
    return new Promise((resolve) => {
      const timeoutId =
        this.slowDelayMs === null ? undefined : setTimeout(stopWaiting, this.slowDelayMs);
      const unsubscribe = this.store.subscribe(() => {
        if (this.getMode(fakeName) !== 'slow') stopWaiting();
      });

      function stopWaiting(): void {
        clearTimeout(timeoutId);
        unsubscribe();
        resolve();
      }
    });
  }
}

/** What the dev entry and the tests pass to the factory of every fake service. */
export interface FakeEnvironment {
  modes: FakeModes;
  getNowMs: () => number;
}
