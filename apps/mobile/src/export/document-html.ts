import { BRAND_MARK } from '@hoverbook/ui/tokens';
import { commonStrings } from '../i18n/common.strings';
import type { Language } from '../i18n/language';
import { createTranslator } from '../i18n/strings';
import { layoutBlock } from './block-layout';
import type { PdfDocument } from './document';
import { type DocumentFonts, renderStyles } from './document-styles';
import { exportStrings } from './export.strings';
import { type Html, renderHtml } from './html';
import { BLOCK_GAP_PX, BODY_HEIGHT_PX, BODY_WIDTH_PX, PAPER_WIDTH_PX } from './page-metrics';
import { createSpacer, type Flow, paginateFlows } from './paginator';
import { layoutLine, layoutText, listHtml, wrapStyledText } from './text-layout';

interface RenderOptions {
  language: Language;
  /** As printed in the footer. */
  creationDate: string;
  fonts: DocumentFonts;
}

const WORDMARK_WIDTH_PX = 140;
const PAGE_DETAILS_WIDTH_PX = 96;

const WORDMARK = renderHtml`
  <div class="wordmark">
    <svg viewBox="0 0 ${BRAND_MARK.viewBoxSize} ${BRAND_MARK.viewBoxSize}">
      <path d="${BRAND_MARK.path}" stroke-width="${BRAND_MARK.strokeWidth}"/>
    </svg>
    <p class="heading">Hoverbook</p>
  </div>`;

function layoutTitle({ title, subtitle }: PdfDocument): Flow {
  return {
    marginTopPx: 0,
    boxes: [
      ...layoutText(title, 'title', BODY_WIDTH_PX),
      ...layoutText(subtitle, 'subtitle', BODY_WIDTH_PX),
      createSpacer(BLOCK_GAP_PX),
    ],
  };
}

function renderRunningTitle(text: string): Html {
  const [firstLine = '', ...otherLines] = wrapStyledText(
    text,
    'caption',
    BODY_WIDTH_PX - WORDMARK_WIDTH_PX,
  );
  return layoutLine(otherLines.length > 0 ? `${firstLine}…` : firstLine, 'caption').html;
}

/** Returns a self-contained HTML file in which each `section` is one A4 page. */
export function renderDocument(
  document: PdfDocument,
  { language, creationDate, fonts }: RenderOptions,
): string {
  const t = createTranslator(exportStrings, language);
  const tCommon = createTranslator(commonStrings, language);
  const fullTitle = [document.title, document.subtitle].filter(Boolean).join(' · ');
  const runningTitle = renderRunningTitle(fullTitle);
  const creationLine = layoutLine(t('createdOn', { date: creationDate }), 'footnote');
  const disclaimer = listHtml(
    layoutText(tCommon('disclaimerFull'), 'footnote', BODY_WIDTH_PX - PAGE_DETAILS_WIDTH_PX),
  );

  const flows = [layoutTitle(document), ...document.blocks.map(layoutBlock)];
  const sections = paginateFlows(flows, BODY_HEIGHT_PX).map((boxes, pageIndex, pages) => {
    const pageNumber = t('pageNumber', { pageNumber: pageIndex + 1, pageCount: pages.length });
    const pageDetails = listHtml([layoutLine(pageNumber, 'columnTitle'), creationLine]);
    return renderHtml`
      <section>
        <header>${WORDMARK}${pageIndex > 0 ? runningTitle : ''}</header>
        <main>${listHtml(boxes)}</main>
        <footer><div>${disclaimer}</div><div class="right">${pageDetails}</div></footer>
      </section>`;
  });

  return renderHtml`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=${PAPER_WIDTH_PX}">
        <title>${fullTitle}</title>
        ${renderStyles(fonts)}
      </head>
      <body>${sections}</body>
    </html>`.markup;
}
