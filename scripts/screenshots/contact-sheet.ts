import { readFileSync } from 'node:fs';
import type { Page } from 'playwright-core';
import type { Capture } from './capture-scenario';

const SHEET_STYLE = `
  body { margin: 0; font: 13px sans-serif; color: #161C26 }
  main { display: inline-grid; gap: 16px; padding: 16px; background: #D5D9E0 }
  figure { margin: 0 }
  figcaption { margin-bottom: 6px }
  img { display: block; border-radius: 24px }`;
const MAX_COLUMN_COUNT = 4;
/** More captures would be illegible when the sheet is viewed whole. */
const CAPTURES_PER_SHEET = 8;

function renderFigure({ caption, filePath, width }: Capture): string {
  const source = `data:image/png;base64,${readFileSync(filePath, 'base64')}`;
  return `<figure><figcaption>${caption}</figcaption><img width="${width}" src="${source}"></figure>`;
}

async function writeContactSheet(
  page: Page,
  captures: readonly Capture[],
  outputPath: string,
): Promise<void> {
  const columns = `grid-template-columns: repeat(${Math.min(captures.length, MAX_COLUMN_COUNT)}, max-content)`;
  await page.setContent(
    `<style>${SHEET_STYLE}</style><main style="${columns}">${captures.map(renderFigure).join('')}</main>`,
  );
  await page.locator('main').screenshot({ path: outputPath });
}

/** Writes `captures` side by side to `basePath`.png, and continues in `basePath`.2.png. */
export async function writeContactSheets(
  page: Page,
  captures: readonly Capture[],
  basePath: string,
): Promise<void> {
  for (let start = 0; start < captures.length; start += CAPTURES_PER_SHEET) {
    const suffix = start === 0 ? '' : `.${start / CAPTURES_PER_SHEET + 1}`;
    await writeContactSheet(
      page,
      captures.slice(start, start + CAPTURES_PER_SHEET),
      `${basePath}${suffix}.png`,
    );
  }
}
