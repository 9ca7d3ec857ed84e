import type { Coordinates } from '@hoverbook/core/geodesy';
import { type Instant, toEpochMs } from '@hoverbook/core/time';
import { createNavigationContainerRef } from '@react-navigation/native';
import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { injectDeviceFaults } from '../dev/device-faults';
import { type FakeMode, FakeModes, type FakeModeSelection, type FakeName } from '../dev/fake-modes';
import { createFakeServices } from '../dev/fake-services';
import { type AppRoute, openRoute } from '../dev/open-route';
import { App } from '../src/bootstrap/App';
import type { StackRoutes } from '../src/navigation/routes';
import type { AppDependencies } from '../src/platform/app-dependencies';
import type { MapViewProps } from '../src/platform/map-view';
import { Database } from '../src/storage/database';
import { listAccessibilityViolations } from './accessibility';
import { TEST_NOW } from './builders';
import { diskSampleFiles } from './disk-sample-files';
import { installFakeAppState } from './fake-app-state';
import { createFakeDevice, FakeDeviceState } from './fake-device';
import { FakeMapView } from './fake-views';
import { createMemoryStorage } from './memory-storage';

export interface RenderAppOptions {
  /** Writes records and files before the app starts, and before `modes` apply. */
  seed?: (database: Database, dependencies: AppDependencies) => unknown;
  route?: AppRoute;
  /** The clock stands still at this instant until the test moves it. */
  now?: Instant;
  modes?: FakeModeSelection;
  dependencies?: Partial<AppDependencies>;
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

let isAppMounted = false;

// With the default timer, a query result would reach React after the enclosing `act` has ended.
notifyManager.setScheduler((callback) => void Promise.resolve().then(callback));

// A query that is cancelled at unmount starts a garbage-collection timer that nothing clears.
timeoutManager.setTimeoutProvider({
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    timer.unref?.();
    return timer;
  },
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

afterEach(async () => {
  if (!isAppMounted) return;
  isAppMounted = false;
  await runAction(() => undefined);
  const violations = listAccessibilityViolations(screen.UNSAFE_root);
  await cleanupAsync();
  expect(violations).toEqual([]);
});

/** Runs `action`, then the renders and resolved promises that follow from it. */
async function runAction(action: () => unknown): Promise<void> {
  await act(async () => void action());
}

function getMapProps(): MapViewProps {
  const topMap = screen.UNSAFE_getAllByType(FakeMapView).at(-1);
  return topMap?.props as MapViewProps;
}

function swipe(gestureTestId: string, translationX = 1000): Promise<void> {
  return runAction(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]),
  );
}

/**
 * Renders the whole app on in-memory fakes. After the test, every control that is still on screen
 * must have a role and a label.
 */
export async function renderApp(options: RenderAppOptions = {}) {
  let nowMs = toEpochMs(options.now ?? TEST_NOW);
  const emitAppState = installFakeAppState();
  const navigationRef = createNavigationContainerRef<StackRoutes>();
  const storage = createMemoryStorage();
  const modes = new FakeModes({}, null);
  const deviceState = new FakeDeviceState();
  const device = injectDeviceFaults(
    createFakeDevice(deviceState, storage, () => nowMs),
    modes,
  );
  const dependencies = {
    ...device,
    ...createFakeServices(device, modes, diskSampleFiles),
    ...options.dependencies,
  };

  async function launchApp({ route }: { route?: AppRoute } = {}): Promise<void> {
    await cleanupAsync();
    render(
      <SafeAreaProvider>
        <App dependencies={dependencies} navigationRef={navigationRef} />
      </SafeAreaProvider>,
    );
    isAppMounted = true;
    await runAction(() => undefined);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
    await runAction(() => route && openRoute(navigationRef, route));
  }

  /** The app reads the clock again on every AppState event. */
  function setNow(instant: Instant): Promise<void> {
    nowMs = toEpochMs(instant);
    return runAction(() => emitAppState(AppState.currentState));
  }

  await options.seed?.(new Database(dependencies), dependencies);
  modes.store.setState(options.modes ?? {});
  await launchApp(options);

  return {
    storage,
    dependencies,
    device: deviceState,
    /** Returns a new Database, which holds only what has reached storage. */
    readDatabase: () => new Database(dependencies),
    restart: launchApp,
    navigate: (name: AppRoute['name'], params?: object) =>
      runAction(() => openRoute(navigationRef, { name, params } as AppRoute)),
    goBack: () => runAction(navigationRef.goBack),
    getRouteName: () => navigationRef.getCurrentRoute()?.name,
    setMode: (fakeName: FakeName, mode: FakeMode) => runAction(() => modes.setMode(fakeName, mode)),
    setAppState: (status: AppStateStatus) => runAction(() => emitAppState(status)),
    setNow,
    advanceClock: (durationMs: number) => setNow(nowMs + durationMs),
    swipe,
    getMapProps,
    pressMap: (point: Coordinates) => runAction(() => getMapProps().onPress?.(point)),
    longPressMap: (point: Coordinates) => runAction(() => getMapProps().onLongPress?.(point)),
  };
}
