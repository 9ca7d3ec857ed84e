import { type Html, renderHtml } from './html';
import type { Box } from './paginator';
import { wrapText } from './text-wrap';

interface TextStyle {
  fontSizePx: number;
  lineHeightPx: number;
  isBold?: boolean;
  isMuted?: boolean;
}

/** Each key is also a CSS class. */
const TEXT_STYLES = {
  title: { fontSizePx: 28, lineHeightPx: 36, isBold: true },
  subtitle: { fontSizePx: 13, lineHeightPx: 20, isMuted: true },
  figure: { fontSizePx: 20, lineHeightPx: 26, isBold: true },
  heading: { fontSizePx: 14, lineHeightPx: 20, isBold: true },
  body: { fontSizePx: 11.5, lineHeightPx: 17 },
  strong: { fontSizePx: 11.5, lineHeightPx: 17, isBold: true },
  cell: { fontSizePx: 10.5, lineHeightPx: 15 },
  strongCell: { fontSizePx: 10.5, lineHeightPx: 15, isBold: true },
  columnTitle: { fontSizePx: 9.5, lineHeightPx: 14, isBold: true, isMuted: true },
  caption: { fontSizePx: 9.5, lineHeightPx: 14, isMuted: true },
  footnote: { fontSizePx: 8.5, lineHeightPx: 12, isMuted: true },
} satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;

export function listTextStyles(): [string, TextStyle][] {
  return Object.entries(TEXT_STYLES);
}

/** Leaves room on one page for a heading, a table header and the table's summary rows. */
const MAX_LINES_PER_BOX = 42;

export function wrapStyledText(text: string, style: TextStyleName, widthPx: number): string[] {
  return wrapText(text, widthPx / TEXT_STYLES[style].fontSizePx);
}

export function layoutLine(content: string | Html, style: TextStyleName): Box {
  return {
    heightPx: TEXT_STYLES[style].lineHeightPx,
    html: renderHtml`<p class="${style}">${content}</p>`,
  };
}

/** Returns one box for each line of `text`. */
export function layoutText(text: string, style: TextStyleName, widthPx: number): Box[] {
  return wrapStyledText(text, style, widthPx).map((line) => layoutLine(line, style));
}

export function sumHeightsPx(boxes: readonly Box[]): number {
  return boxes.reduce((totalPx, box) => totalPx + box.heightPx, 0);
}

export function listHtml(boxes: readonly Box[]): Html[] {
  return boxes.map((box) => box.html);
}

/** Joins `boxes` vertically, so that they stay on one page. */
export function stackBoxes(boxes: readonly Box[]): Box {
  if (boxes.length === 1 && boxes[0]) return boxes[0];
  return { heightPx: sumHeightsPx(boxes), html: renderHtml`${listHtml(boxes)}` };
}

export interface Column {
  lines: readonly Box[];
  widthPx: number;
  className: string;
}

/**
 * Places columns side by side. Returns one box, or several if a column is taller than a page.
 * `paddingPx` is the vertical padding that the CSS classes add to the tallest column.
 */
export function layoutColumns(
  columns: readonly Column[],
  className: string,
  paddingPx: number,
): Box[] {
  const lineCount = Math.max(...columns.map(({ lines }) => lines.length));
  const boxes: Box[] = [];
  for (let startIndex = 0; startIndex < lineCount; startIndex += MAX_LINES_PER_BOX) {
    let heightPx = 0;
    const columnsHtml = columns.map((column) => {
      const lines = column.lines.slice(startIndex, startIndex + MAX_LINES_PER_BOX);
      heightPx = Math.max(heightPx, sumHeightsPx(lines) + paddingPx);
      return renderHtml`<div class="${column.className}" style="width:${column.widthPx}px">${listHtml(lines)}</div>`;
    });
    boxes.push({
      heightPx,
      html: renderHtml`<div class="columns ${className}" style="height:${heightPx}px">${columnsHtml}</div>`,
    });
  }
  return boxes;
}
