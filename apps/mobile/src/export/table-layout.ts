import { memoizeByArgument } from '@hoverbook/core/memoize';
import type { Tone } from '@hoverbook/ui/tokens';
import type { SummaryRow, TableBlock, TableCell, TableRow } from './document';
import { renderHtml } from './html';
import { BLOCK_GAP_PX, BODY_WIDTH_PX, CELL_PADDING_PX } from './page-metrics';
import type { Box, Flow } from './paginator';
import {
  layoutColumns,
  layoutLine,
  layoutText,
  stackBoxes,
  sumHeightsPx,
  type TextStyleName,
  wrapStyledText,
} from './text-layout';

/** A taller row continues on the next page, because it might not fit on any. */
const MAX_UNSPLIT_ROW_HEIGHT_PX = 660;
const BADGE_PADDING_PX = 12;
/** The padding above and below the text, and the top border. */
const ROW_PADDING_PX = 2 * CELL_PADDING_PX + 1;

interface ColumnFrame {
  widthPx: number;
  className: string;
}

function calculateColumnFrames({ columns }: TableBlock): ColumnFrame[] {
  const totalWeight = columns.reduce((total, column) => total + column.weight, 0);
  return columns.map(({ weight, align = 'left' }) => ({
    widthPx: Math.floor((BODY_WIDTH_PX * weight) / totalWeight),
    className: align,
  }));
}

function sumWidthsPx(frames: readonly ColumnFrame[]): number {
  return frames.reduce((totalPx, frame) => totalPx + frame.widthPx, 0);
}

function getTextWidthPx(columnWidthPx: number): number {
  return columnWidthPx - 2 * CELL_PADDING_PX;
}

function layoutBadge(text: string, tone: Tone, widthPx: number): Box[] {
  return wrapStyledText(text, 'columnTitle', widthPx - BADGE_PADDING_PX).map((line) =>
    layoutLine(renderHtml`<span class="badge columnTitle ${tone}">${line}</span>`, 'cell'),
  );
}

/** Lays out each distinct text once, because a long table repeats most texts of a column. */
function createCellLayout({ widthPx }: ColumnFrame): (cell: TableCell) => Box[] {
  const textWidthPx = getTextWidthPx(widthPx);
  const createTextLayout = (style: TextStyleName): ((text: string) => Box[]) =>
    memoizeByArgument((text) => layoutText(text, style, textWidthPx));
  const layoutPlainText = createTextLayout('cell');
  const layoutBoldText = createTextLayout('strongCell');
  const layoutCaption = createTextLayout('caption');

  return (cell) => {
    if (typeof cell === 'string') return layoutPlainText(cell);
    const { text, caption = '', isBold, tone } = cell;
    const layoutCellText = isBold ? layoutBoldText : layoutPlainText;
    const lines = tone ? layoutBadge(text, tone, textWidthPx) : layoutCellText(text);
    return lines.concat(layoutCaption(caption));
  };
}

function layoutCells(
  frames: readonly ColumnFrame[],
  rowClassName: string,
  layoutLines: (columnIndex: number, textWidthPx: number) => Box[],
): Box[] {
  const columns = frames.map(({ widthPx, className }, columnIndex) => ({
    widthPx,
    className,
    lines: layoutLines(columnIndex, getTextWidthPx(widthPx)),
  }));
  return layoutColumns(columns, rowClassName, ROW_PADDING_PX);
}

function layoutNote(note: string, indentPx: number): Box[] {
  const widthPx = BODY_WIDTH_PX - indentPx;
  const lines = layoutText(note, 'caption', getTextWidthPx(widthPx));
  const columns = [
    { lines: [], widthPx: indentPx, className: 'indent' },
    { lines, widthPx, className: 'left' },
  ];
  return layoutColumns(columns, 'note', CELL_PADDING_PX);
}

function layoutSummaryRows(rows: readonly SummaryRow[], frames: readonly ColumnFrame[]): Box[] {
  return rows.flatMap(({ label, values, isTotal }) => {
    const labelColumnCount = frames.length - values.length;
    const labelWidthPx = sumWidthsPx(frames.slice(0, labelColumnCount));
    const style = isTotal ? 'strongCell' : 'cell';
    return layoutCells(
      [{ widthPx: labelWidthPx, className: 'left' }, ...frames.slice(labelColumnCount)],
      isTotal ? 'row total' : 'row summary',
      // Values are not wrapped, so the height of a page summary is the same on every page.
      (columnIndex, widthPx) =>
        columnIndex === 0
          ? layoutText(label, style, widthPx)
          : [layoutLine(values[columnIndex - 1] ?? '', style)],
    );
  });
}

export function layoutTable(table: TableBlock): Flow {
  const { columns, rows, noteColumnIndex = 0, summaryRows = [], getPageSummaryRows } = table;
  const frames = calculateColumnFrames(table);
  const cellLayouts = frames.map(createCellLayout);
  const noteIndentPx = sumWidthsPx(frames.slice(0, noteColumnIndex));

  function layoutRow({ cells, note }: TableRow, rowIndex: number): Box[] {
    const parts = layoutCells(
      frames,
      'row',
      (columnIndex) => cellLayouts[columnIndex]?.(cells[columnIndex] ?? '') ?? [],
    );
    if (note) parts.push(...layoutNote(note, noteIndentPx));
    if (rowIndex === rows.length - 1) parts.push(...layoutSummaryRows(summaryRows, frames));
    return sumHeightsPx(parts) <= MAX_UNSPLIT_ROW_HEIGHT_PX ? [stackBoxes(parts)] : parts;
  }

  const boxesByRow = rows.map(layoutRow);
  // The element at index n counts the rows that start before box n.
  const startedRowCounts = [0, ...boxesByRow.flatMap((boxes, index) => boxes.map(() => index + 1))];
  const countStartedRows = (boxIndex: number): number => startedRowCounts[boxIndex] ?? rows.length;

  return {
    marginTopPx: BLOCK_GAP_PX,
    keepsWithNext: table.keepsWithNext,
    boxes: boxesByRow.flat(),
    header: stackBoxes(
      layoutCells(frames, 'row head', (columnIndex, widthPx) =>
        layoutText(columns[columnIndex]?.title ?? '', 'columnTitle', widthPx),
      ),
    ),
    getFooter(startIndex, endIndex) {
      const pageRows = getPageSummaryRows?.(
        countStartedRows(startIndex),
        countStartedRows(endIndex),
      );
      return stackBoxes(layoutSummaryRows(pageRows ?? [], frames));
    },
  };
}
