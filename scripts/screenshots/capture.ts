import { readdirSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';
import { launchChromium } from '../chromium';
import { type Capture, type CaptureOptions, captureScenario } from './capture-scenario';
import { writeContactSheets } from './contact-sheet';
import { createPreviewContext } from './preview-page';
import { startPreviewServer } from './preview-server';
import type { Scenario } from './scenario';
import { ALL_VARIANTS, QUICK_VARIANTS } from './variants';

const SCENARIO_FILE_SUFFIX = '.scenarios.ts';
const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

interface Feature {
  name: string;
  scenarios: Scenario[];
}

/** A filter is a prefix of FEATURE/SCENARIO. */
async function findFeatures(filters: readonly string[]): Promise<Feature[]> {
  const features: Feature[] = [];
  for (const fileName of readdirSync(__dirname).filter((name) =>
    name.endsWith(SCENARIO_FILE_SUFFIX),
  )) {
    const name = path.basename(fileName, SCENARIO_FILE_SUFFIX);
    if (!filters.some((filter) => name.startsWith(filter) || filter.startsWith(`${name}/`)))
      continue;
    const scenarioModule: { scenarios: Scenario[] } = await import(
      pathToFileURL(path.join(__dirname, fileName)).href
    );
    const scenarios = scenarioModule.scenarios.filter((scenario) =>
      filters.some((filter) => `${name}/${scenario.name}`.startsWith(filter)),
    );
    if (scenarios.length > 0) features.push({ name, scenarios });
  }
  if (features.length === 0) throw new Error(`No scenario matches filters (${filters.join(', ')})`);
  return features;
}

async function captureFeature(
  { name, scenarios }: Feature,
  options: CaptureOptions,
  sheetPage: Page,
): Promise<void> {
  const overviewCaptures: Capture[] = [];
  for (const scenario of scenarios) {
    const outputDirectory = path.join(OUTPUT_DIRECTORY, name, scenario.name);
    rmSync(outputDirectory, { recursive: true, force: true });
    console.log(`${name}/${scenario.name}`);
    try {
      const captures = await captureScenario(scenario, outputDirectory, options);
      await writeContactSheets(sheetPage, captures, outputDirectory);
      overviewCaptures.push(...captures.slice(0, 1), ...captures.slice(-1));
    } catch (error) {
      console.log(`${name}/${scenario.name} FAILED: ${String(error)}`);
      process.exitCode = 1;
    }
  }
  if (overviewCaptures.length === 0) return;
  await writeContactSheets(sheetPage, overviewCaptures, path.join(OUTPUT_DIRECTORY, name));
}

/** Usage: capture.ts [--quick] [--scale N] [FILTER...]. PREVIEW_URL selects a running server. */
async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { quick: { type: 'boolean' }, scale: { type: 'string', default: '1' } },
  });
  const features = await findFeatures(positionals.length > 0 ? positionals : ['']);
  const server = process.env.PREVIEW_URL
    ? { baseUrl: process.env.PREVIEW_URL, close: async () => undefined }
    : await startPreviewServer();
  const options = {
    previewUrl: server.baseUrl,
    variants: values.quick ? QUICK_VARIANTS : ALL_VARIANTS,
  };
  const browser = await launchChromium();
  // The longest features start first, so that the workers finish together.
  const queue = features.sort((first, second) => second.scenarios.length - first.scenarios.length);

  async function runWorker(): Promise<void> {
    const context = await createPreviewContext(browser, Number(values.scale));
    const sheetPage = await context.newPage();
    for (let feature = queue.shift(); feature; feature = queue.shift()) {
      await captureFeature(feature, { ...options, context }, sheetPage);
    }
  }

  try {
    const workerCount = Math.min(queue.length, availableParallelism());
    await Promise.all(Array.from({ length: workerCount }, runWorker));
  } finally {
    await browser.close();
    await server.close();
  }
}

captureScreenshots().catch((error: unknown) => {
  console.error(error);
  process.exit(1);
});
