/** Renders the app icon, the adaptive icon and the splash image from the brand mark. */
import path from 'node:path';
import { BRAND_MARK, COLORS_BY_SCHEME } from '@hoverbook/ui/tokens';
import { launchChromium } from './chromium';

const IMAGE_SIZE_PX = 1024;
const OUTPUT_DIRECTORY = path.resolve('apps/mobile/assets');

const IMAGES = [
  { fileName: 'icon.png', markFraction: 0.62, isOpaque: true },
  // Android can mask everything outside a centred circle of 66/108 of the image's width.
  { fileName: 'adaptive-icon.png', markFraction: 0.42, isOpaque: false },
  // The Android splash screen masks the image with a circle.
  { fileName: 'splash-icon.png', markFraction: 0.7, isOpaque: false },
];

function renderMarkHtml(markFraction: number, isOpaque: boolean): string {
  const { brand, textOnSolid } = COLORS_BY_SCHEME.light;
  const { viewBoxSize, strokeWidth } = BRAND_MARK;
  const background = isOpaque ? brand.solid : 'transparent';
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <svg width="${IMAGE_SIZE_PX * markFraction}" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">
      <path d="${BRAND_MARK.path}" fill="none" stroke="${textOnSolid}" stroke-width="${strokeWidth}"
        stroke-linecap="round" stroke-linejoin="round" />
    </svg>
  </body>`;
}

async function buildIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({
      viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX },
    });
    for (const { fileName, markFraction, isOpaque } of IMAGES) {
      await page.setContent(renderMarkHtml(markFraction, isOpaque));
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, fileName),
        omitBackground: !isOpaque,
      });
    }
  } finally {
    await browser.close();
  }
}

void buildIcons();
