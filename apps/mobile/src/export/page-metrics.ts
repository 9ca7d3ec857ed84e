/** A4 in CSS pixels. WebKit scales content of a fixed width to the paper, as Chromium does. */
export const PAPER_WIDTH_PX = 793;
const PAPER_HEIGHT_PX = 1122;

/** The remaining 10 % absorbs scaling differences between the print engines. */
export const PAGE_HEIGHT_PX = Math.floor(PAPER_HEIGHT_PX * 0.9);
export const PAGE_MARGIN_PX = 48;
export const PAGE_HEADER_HEIGHT_PX = 52;
export const PAGE_FOOTER_HEIGHT_PX = 42;

export const BODY_WIDTH_PX = PAPER_WIDTH_PX - 2 * PAGE_MARGIN_PX;
export const BODY_HEIGHT_PX =
  PAGE_HEIGHT_PX - PAGE_MARGIN_PX - PAGE_HEADER_HEIGHT_PX - PAGE_FOOTER_HEIGHT_PX;

export const BLOCK_GAP_PX = 8;
export const TILE_PADDING_PX = 12;
export const CELL_PADDING_PX = 6;
