/**
 * Prints the HTML on stdin to a PDF and writes a `PrintedPdf` to stdout as JSON. It runs in a child
 * process, because Playwright and PDF.js do not load in Jest's React Native environment.
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { extractText } from 'unpdf';
import { launchChromium } from '../../../scripts/chromium';
import { sanitizeFileName } from '../src/platform/file-name';

export interface PrintedPdf {
  /** Whitespace is collapsed, so that a wrapped sentence matches its source. */
  pageTexts: string[];
  /** The text of each element whose content is larger than the space assigned to it. */
  overflowingTexts: string[];
}

/** Inter has one glyph for U+2019 and U+02BC, and the PDF maps it to the lower code point. */
function normalizePageText(pageText: string): string {
  return pageText.replace(/\s+/g, ' ').replaceAll('\u02bc', '\u2019');
}

async function printPdf(html: string): Promise<PrintedPdf> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await page.setContent(html, { timeout: 0 });
    const bytes = await page.pdf({ preferCSSPageSize: true });
    const overflowingTexts = await page.$$eval('main, footer, .columns, p', (elements) =>
      elements
        .filter(
          (element) =>
            element.scrollWidth > element.clientWidth + 1 ||
            element.scrollHeight > element.clientHeight + 1,
        )
        .map((element) => element.textContent.slice(0, 80)),
    );

    const outputDirectory = process.env.PDF_OUTPUT_DIR;
    if (outputDirectory) {
      const fileName = sanitizeFileName(`${await page.title()}.pdf`);
      mkdirSync(outputDirectory, { recursive: true });
      writeFileSync(path.join(outputDirectory, fileName), bytes);
    }

    const extraction = await extractText(new Uint8Array(bytes));
    return { pageTexts: extraction.text.map(normalizePageText), overflowingTexts };
  } finally {
    await browser.close();
  }
}

void text(process.stdin)
  .then(printPdf)
  .then((printedPdf) => process.stdout.write(JSON.stringify(printedPdf)));
