import path from 'node:path';
import type { BrowserContext, Page, ViewportSize } from 'playwright-core';
import { TEST_NOW } from '../../apps/mobile/test/builders';
import {
  callAutomation,
  createPreviewDriver,
  createPreviewPage,
  loadPreview,
  waitForPageFailure,
} from './preview-page';
import type { Scenario } from './scenario';
import { PHONE_SIZE, type Variant } from './variants';

export interface CaptureOptions {
  context: BrowserContext;
  previewUrl: string;
  variants: readonly Variant[];
}

export interface Capture {
  caption: string;
  filePath: string;
  width: number;
}

/** A development bundle draws console errors over the app. They are printed instead. */
const HIDE_ERROR_OVERLAY_STYLE = '#error-toast, #error-overlay { display: none !important }';

function getViewport({ isLandscape }: Scenario, { width, height }: ViewportSize): ViewportSize {
  return isLandscape ? { width: height, height: width } : { width, height };
}

function listSampleNames({ sampleData }: Scenario): string[] {
  if (Array.isArray(sampleData)) return sampleData;
  return sampleData ? ['default'] : [];
}

function printConsoleErrors(page: Page): void {
  const printedMessages = new Set<string>();
  page.on('console', (message) => {
    const text = message.text().slice(0, 400);
    if (message.type() !== 'error' || printedMessages.has(text)) return;
    printedMessages.add(text);
    console.log(`  console.error: ${text}`);
  });
}

async function runScenario(
  page: Page,
  scenario: Scenario,
  outputDirectory: string,
  { previewUrl, variants }: CaptureOptions,
): Promise<Capture[]> {
  const driver = createPreviewDriver(page);
  await page.setViewportSize(getViewport(scenario, PHONE_SIZE));
  await loadPreview(page, previewUrl);
  await page.addStyleTag({ content: HIDE_ERROR_OVERLAY_STYLE });
  if (scenario.route) await driver.navigate(scenario.route);
  await scenario.steps?.(page, driver);
  await page.mouse.move(0, 0);

  const captures: Capture[] = [];
  for (const variant of variants) {
    const viewport = getViewport(scenario, variant);
    const filePath = path.join(outputDirectory, `${variant.name}.png`);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    // react-native-web misses a scheme change that arrives in the same frame as a resize.
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.setViewportSize(viewport);
    await callAutomation(page, 'setDeviceLanguage', variant.language);
    await page.screenshot({ path: filePath });
    captures.push({
      caption: `${scenario.name} · ${variant.name}`,
      filePath,
      width: viewport.width,
    });
  }
  return captures;
}

/** Loads the preview once and switches between variants in place. A failure leaves failure.png. */
export async function captureScenario(
  scenario: Scenario,
  outputDirectory: string,
  options: CaptureOptions,
): Promise<Capture[]> {
  const page = await createPreviewPage(options.context, options.previewUrl, {
    nowMs: Date.parse(TEST_NOW),
    modes: scenario.modes ?? {},
    sampleNames: listSampleNames(scenario),
  });
  printConsoleErrors(page);

  try {
    return await Promise.race([
      waitForPageFailure(page, options.previewUrl),
      runScenario(page, scenario, outputDirectory, options),
    ]);
  } catch (error) {
    await page
      .screenshot({ path: path.join(outputDirectory, 'failure.png') })
      .catch(() => undefined);
    throw error;
  } finally {
    await page.close();
  }
}
