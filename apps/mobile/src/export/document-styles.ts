import { COLORS_BY_SCHEME, type Tone } from '@hoverbook/ui/tokens';
import { type Html, renderHtml } from './html';
import {
  BLOCK_GAP_PX,
  BODY_HEIGHT_PX,
  CELL_PADDING_PX,
  PAGE_FOOTER_HEIGHT_PX,
  PAGE_HEADER_HEIGHT_PX,
  PAGE_HEIGHT_PX,
  PAGE_MARGIN_PX,
  PAPER_WIDTH_PX,
  TILE_PADDING_PX,
} from './page-metrics';
import { listTextStyles } from './text-layout';

/** TrueType files of Inter. */
export interface DocumentFonts {
  regularBase64: string;
  semiBoldBase64: string;
}

const colors = COLORS_BY_SCHEME.light;
const STATUS_TONES: Tone[] = ['brand', 'success', 'warning', 'danger'];

/** With `swap`, a page that prints before the font is decoded has fallback text and not blanks. */
function renderFontFace(base64: string, weight: number): Html {
  return renderHtml`@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;
}

const TEXT_RULES = listTextStyles().map(
  ([name, { fontSizePx, lineHeightPx, isBold, isMuted }]) => renderHtml`
    .${name} {
      font-size: ${fontSizePx}px; height: ${lineHeightPx}px; line-height: ${lineHeightPx}px;
      font-weight: ${isBold ? 600 : 400}; color: ${isMuted ? colors.textSecondary : 'inherit'};
    }`,
);

const TONE_RULES = STATUS_TONES.map(
  (tone) => renderHtml`.${tone} { background: ${colors[tone].tint}; color: ${colors[tone].text}; }`,
);

/**
 * Inter's contextual alternates and tabular figures stay off: a PDF maps those glyphs to
 * private-use characters, which breaks searching, copying and screen readers.
 */
const LAYOUT_RULES = renderHtml`
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; }
  body {
    width: ${PAPER_WIDTH_PX}px; color: ${colors.textPrimary}; background: ${colors.surface};
    font-family: Inter, sans-serif; font-variant-ligatures: none; -webkit-text-size-adjust: none;
    text-rendering: geometricPrecision; -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  p { white-space: nowrap; }
  svg {
    display: block; fill: none; stroke: currentColor; stroke-linecap: round; stroke-linejoin: round;
  }
  ${TEXT_RULES}
  .title, .figure { letter-spacing: -0.02em; }
  .neutral { background: ${colors.background}; }
  ${TONE_RULES}

  section { height: ${PAGE_HEIGHT_PX}px; padding: ${PAGE_MARGIN_PX}px ${PAGE_MARGIN_PX}px 0; }
  section + section { page-break-before: always; }
  header, footer { display: flex; justify-content: space-between; }
  header { height: ${PAGE_HEADER_HEIGHT_PX}px; padding-bottom: 22px; align-items: center; }
  main { height: ${BODY_HEIGHT_PX}px; }
  footer {
    height: ${PAGE_FOOTER_HEIGHT_PX - BLOCK_GAP_PX}px; margin-top: ${BLOCK_GAP_PX}px;
    padding-top: 7px; border-top: 1px solid ${colors.divider};
  }
  .wordmark { display: flex; align-items: center; gap: ${BLOCK_GAP_PX}px; }
  .wordmark svg {
    width: 28px; height: 28px; padding: 5px; border-radius: 8px;
    background: ${colors.brand.solid}; color: ${colors.textOnSolid};
  }

  .columns { display: flex; }
  .columns > div { display: flex; flex: none; flex-direction: column; }
  .columns > div > * { flex: none; }
  .spaced { gap: ${BLOCK_GAP_PX}px; }
  .center { align-items: center; }
  .right { align-items: flex-end; text-align: right; }
  .middle, .grid > div { justify-content: center; }
  .tile { padding: ${TILE_PADDING_PX}px; border-radius: 10px; }
  .callout { padding: ${BLOCK_GAP_PX}px ${TILE_PADDING_PX}px; }
  .badge { display: block; width: max-content; padding: 0 ${CELL_PADDING_PX}px; border-radius: 4px; }

  .row { border-top: 1px solid ${colors.divider}; }
  .row > div { padding: ${CELL_PADDING_PX}px; }
  .note > .left { padding: 0 ${CELL_PADDING_PX}px; }
  .head { background: ${colors.background}; border-radius: 6px; }
  .head, .head + .row { border-top-color: transparent; }
  .summary { color: ${colors.textSecondary}; }
  .total, :not(.summary) + .summary { border-top-color: ${colors.neutral.solid}; }

  .grid > .center { border: 2px solid ${colors.surface}; border-radius: 8px; }
  .grid > .marked { border-color: currentColor; }
  .photo { padding-bottom: 4px; }
  .photo > div {
    display: flex; flex-direction: column; align-items: center; justify-content: center;
    height: 100%; overflow: hidden; border-radius: 10px; text-align: center;
  }
  .photo img { width: 100%; height: 100%; object-fit: contain; }
  .track { border-radius: 10px; }
  .signature { padding: 0 ${TILE_PADDING_PX}px 3px 0; }
  .signature > div { height: 100%; border-bottom: 1px solid ${colors.neutral.solid}; }
`;

export function renderStyles({ regularBase64, semiBoldBase64 }: DocumentFonts): Html {
  const fontFaces = [renderFontFace(regularBase64, 400), renderFontFace(semiBoldBase64, 600)];
  return renderHtml`<style>${fontFaces}${LAYOUT_RULES}</style>`;
}
