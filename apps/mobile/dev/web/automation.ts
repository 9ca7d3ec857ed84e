import type { DevSession } from '../dev-session';
import { openRoute } from '../open-route';
import {
  type Automation,
  type AutomationSetup,
  BUSY_ATTRIBUTE,
  MAP_LONG_PRESS_EVENT,
} from './automation-protocol';

/** Frames are counted instead of time, so that a slow machine waits longer. */
const IDLE_FRAME_COUNT = 12;
/** Ends the wait on a screen that animates continuously. */
const MAX_FRAME_COUNT = 240;

function isDrawing(): boolean {
  const busyElements = [...document.querySelectorAll(`[${BUSY_ATTRIBUTE}]`)];
  return (
    document.fonts.status === 'loading' || busyElements.some((element) => element.checkVisibility())
  );
}

async function waitUntilIdle(): Promise<void> {
  let idleFrameCount = 0;
  const observer = new MutationObserver(() => (idleFrameCount = 0));
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  for (let frame = 0; frame < MAX_FRAME_COUNT && idleFrameCount < IDLE_FRAME_COUNT; frame += 1) {
    await new Promise(requestAnimationFrame);
    idleFrameCount = isDrawing() ? 0 : idleFrameCount + 1;
  }
  observer.disconnect();
}

function scrollTo(offsetPx: number): void {
  for (const element of document.querySelectorAll('div')) {
    if (['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      element.scrollTop = offsetPx;
  }
}

export function createAutomation(session: DevSession, setup: AutomationSetup): Automation {
  return {
    isReady: () => session.navigationRef.isReady(),
    navigate: (route) => openRoute(session.navigationRef, route),
    setMode: (fakeName, mode) => session.modes.setMode(fakeName, mode),
    setDeviceLanguage(language) {
      Object.defineProperty(navigator, 'languages', { value: [language], configurable: true });
      window.dispatchEvent(new Event('languagechange'));
    },
    advanceClock(durationMs) {
      setup.nowMs += durationMs;
      // The app reads the clock again when it resumes.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    restart: session.restartApp,
    longPressMap: (coordinates) =>
      window.dispatchEvent(new CustomEvent(MAP_LONG_PRESS_EVENT, { detail: coordinates })),
    scrollTo,
    waitUntilIdle,
  };
}
