import type { Page } from 'playwright-core';
import type { Coordinates } from '@hoverbook/core/geodesy';
import type { FakeMode, FakeModeSelection, FakeName } from '../../apps/mobile/dev/fake-modes';
import type { StackRoutes, TabRoutes } from '../../apps/mobile/src/navigation/routes';

type Routes = StackRoutes & TabRoutes;

/** A tab or stack route. */
export type ScenarioRoute = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? { name: Name; params?: Routes[Name] }
    : { name: Name; params: Routes[Name] };
}[keyof Routes];

/** Operations on the preview that Playwright locators cannot express. */
export interface PreviewDriver {
  navigate: (route: ScenarioRoute) => Promise<void>;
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
   * `true` loads the control panel's sample data. An array loads the named samples in order:
   * `default` is the panel's set. Default: a fresh install.
   */
  sampleData?: boolean | string[];
  /** A `slow` fake stays pending, which holds a loading state on screen. */
  modes?: FakeModeSelection;
  route?: ScenarioRoute;
  /** Runs once, in English and the light scheme at 390 points. */
  steps?: (page: Page, preview: PreviewDriver) => Promise<unknown>;
}
