import type { Browser, BrowserContext, Page } from 'playwright-core';
import type { Automation, AutomationSetup } from '../../apps/mobile/dev/web/automation-protocol';
import type { PreviewDriver } from './scenario';
import { PHONE_SIZE } from './variants';

/** A development server bundles on the first request. */
const LOAD_TIMEOUT_MS = 300_000;
const STEP_TIMEOUT_MS = 30_000;

/** Calls a function of `window.automation`, then waits until the screen stops changing. */
export async function callAutomation<Name extends keyof Automation>(
  page: Page,
  name: Name,
  ...args: Parameters<Automation[Name]>
): Promise<void> {
  await page.evaluate(
    async (call) => {
      const { automation } = window;
      if (!automation) throw new Error('window.automation is undefined');
      if (call.name !== 'waitUntilIdle')
        Reflect.apply(automation[call.name], automation, call.args);
      await automation.waitUntilIdle();
    },
    { name: name as keyof Automation, args: args as unknown[] },
  );
}

export function createPreviewDriver(page: Page): PreviewDriver {
  return {
    navigate: (route) => callAutomation(page, 'navigate', route),
    setMode: (fakeName, mode) => callAutomation(page, 'setMode', fakeName, mode),
    advanceClock: (durationMs) => callAutomation(page, 'advanceClock', durationMs),
    restart: () => callAutomation(page, 'restart'),
    longPressMap: (coordinates) => callAutomation(page, 'longPressMap', coordinates),
    scrollTo: (offsetPx) => callAutomation(page, 'scrollTo', offsetPx),
  };
}

/** Rejects on the first uncaught exception, failed bundle or request to another origin. */
export function waitForPageFailure(page: Page, previewUrl: string): Promise<never> {
  return new Promise((_resolve, reject) => {
    page.on('pageerror', reject);
    page.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol.startsWith('http') && origin !== new URL(previewUrl).origin) {
        reject(new Error(`The preview requested another origin (${origin})`));
      }
    });
    page.on('response', (response) => {
      if (response.status() < 400 || !response.url().includes('.bundle')) return;
      // Chromium discards the body of a failed script, and Metro's message is in that body.
      fetch(response.url())
        .then(async (retry) =>
          reject(new Error(`Bundling failed: ${(await retry.text()).slice(0, 600)}`)),
        )
        .catch(reject);
    });
  });
}

export async function createPreviewContext(
  browser: Browser,
  deviceScaleFactor: number,
): Promise<BrowserContext> {
  const context = await browser.newContext({
    viewport: PHONE_SIZE,
    deviceScaleFactor,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(STEP_TIMEOUT_MS);
  // An unconnected socket keeps a development server from reloading the page after an edit.
  await context.routeWebSocket(/.*/, () => undefined);
  return context;
}

/** Opens a tab with empty storage, which costs far less than a new context. */
export async function createPreviewPage(
  context: BrowserContext,
  previewUrl: string,
  setup: AutomationSetup,
): Promise<Page> {
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', {
    origin: new URL(previewUrl).origin,
    storageTypes: 'local_storage,cache_storage',
  });
  await page.addInitScript((automationSetup) => {
    window.automationSetup = automationSetup;
  }, setup);
  return page;
}

export async function loadPreview(page: Page, previewUrl: string): Promise<void> {
  await page.goto(previewUrl, { timeout: LOAD_TIMEOUT_MS });
  await page.waitForFunction(() => window.automation?.isReady(), null, {
    polling: 100,
    timeout: LOAD_TIMEOUT_MS,
  });
  await callAutomation(page, 'waitUntilIdle');
}
