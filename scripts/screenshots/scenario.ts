import type { Page } from 'playwright-core';
import type { Coordinates } from '@hoverbook/core/geodesy';
import type { FakeMode, FakeModeSelection, FakeName } from '../../apps/mobile/dev/fake-modes';
import type { AppRoute } from '../../apps/mobile/dev/open-route';

/** Operations on the preview that Playwright locators cannot express. */
export interface PreviewDriver {
  navigate: (route: AppRoute) => Promise<void>;
  setMode: (fakeName: FakeName, mode: FakeMode) => Promise<void>;
  advanceClock: (durationMs: number) => Promise<void>;
  /** Remounts the app on the same storage. */
  restart: () => Promise<void>;
  longPressMap: (coordinates: Coordinates) => Promise<void>;
  /** Scrolls every visible vertical scroll view to `offsetPx`. */
  scrollTo: (offsetPx: number) => Promise<void>;
}

export interface Scenario {
  /** In kebab case, unique within its feature. */
  name: string;
  /**
   * `true` loads the control panel's sample data. An array names loaders that the files in
   * dev/sample-data export, or `default` for the panel's set. Default: a fresh install.
   */
  sampleData?: boolean | string[];
  /** A `slow` fake stays pending, which holds a loading state on screen. */
  modes?: FakeModeSelection;
  route?: AppRoute;
  isLandscape?: boolean;
  /** Runs once, in English and the light scheme at 390 points. */
  steps?: (page: Page, preview: PreviewDriver) => Promise<unknown>;
}
