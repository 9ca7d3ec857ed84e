import type { Coordinates } from '@hoverbook/core/geodesy';
import type { Language } from '../../src/i18n/language';
import type { FakeMode, FakeModeSelection, FakeName } from '../fake-modes';
import type { AppRoute } from '../open-route';

/** Marks an element whose drawing is incomplete, such as a map that is still rendering. */
export const BUSY_ATTRIBUTE = 'data-busy';
export const MAP_LONG_PRESS_EVENT = 'preview-map-long-press';

export interface AutomationSetup {
  /** The clock stands still at this instant. */
  nowMs: number;
  modes: FakeModeSelection;
  sampleNames: readonly string[];
}

export interface Automation {
  isReady: () => boolean;
  navigate: (route: AppRoute) => void;
  setMode: (fakeName: FakeName, mode: FakeMode) => void;
  setDeviceLanguage: (language: Language) => void;
  advanceClock: (durationMs: number) => void;
  restart: () => void;
  longPressMap: (coordinates: Coordinates) => void;
  scrollTo: (offsetPx: number) => void;
  waitUntilIdle: () => Promise<void>;
}

declare global {
  interface Window {
    /** Set by a browser driver before the page loads. */
    automationSetup?: AutomationSetup;
    /** Exists only if `automationSetup` does. */
    automation?: Automation;
  }
}
