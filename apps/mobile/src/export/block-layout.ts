import { UNKNOWN_VALUE } from '../i18n/quantity-formatter';
import type {
  Block,
  CalloutBlock,
  Field,
  FiguresBlock,
  GridBlock,
  HeadingBlock,
  PhotosBlock,
  SignatureBlock,
  TrackBlock,
} from './document';
import { renderHtml } from './html';
import { BLOCK_GAP_PX, BODY_WIDTH_PX, CELL_PADDING_PX, TILE_PADDING_PX } from './page-metrics';
import type { Box, Flow } from './paginator';
import { layoutTable } from './table-layout';
import { type Column, layoutColumns, layoutText, stackBoxes } from './text-layout';

const SECTION_GAP_PX = 20;
const DEFAULT_FIELD_COLUMN_COUNT = 3;
const GRID_TITLE_WIDTH_PX = 137;
const GRID_ROW_PADDING_PX = 16;
const PHOTO_COLUMN_COUNT = 2;
/** A 4:3 photo fills the frame. Other formats are fitted inside it, never cropped. */
const PHOTO_HEIGHT_PX = 262;
const TRACK_SIZE_PX = 132;
const SIGNATURE_HEIGHT_PX = 44;

function splitIntoRows<T>(items: readonly T[], columnCount: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

function calculateColumnWidthPx(columnCount: number, totalWidthPx = BODY_WIDTH_PX): number {
  return (totalWidthPx - (columnCount - 1) * BLOCK_GAP_PX) / columnCount;
}

function layoutHeading({ text, caption = '' }: HeadingBlock): Box {
  return stackBoxes([
    ...layoutText(text, 'heading', BODY_WIDTH_PX),
    ...layoutText(caption, 'caption', BODY_WIDTH_PX),
  ]);
}

function layoutCallout({ tone, title = '', text }: CalloutBlock): Box[] {
  const textWidthPx = BODY_WIDTH_PX - 2 * TILE_PADDING_PX;
  const lines = [
    ...layoutText(title, 'strong', textWidthPx),
    ...layoutText(text, 'body', textWidthPx),
  ];
  const column = { lines, widthPx: BODY_WIDTH_PX, className: `tile callout ${tone}` };
  return layoutColumns([column], 'spaced', 2 * BLOCK_GAP_PX);
}

function layoutFigures({ figures }: FiguresBlock): Box[] {
  const widthPx = calculateColumnWidthPx(figures.length);
  const textWidthPx = widthPx - 2 * TILE_PADDING_PX;
  const columns = figures.map(({ label, value, tone = 'neutral' }) => {
    const largeLines = layoutText(value, 'figure', textWidthPx);
    const valueLines =
      largeLines.length > 1 ? layoutText(value, 'heading', textWidthPx) : largeLines;
    const lines = [...layoutText(label, 'caption', textWidthPx), ...valueLines];
    return { lines, widthPx, className: `tile ${tone}` };
  });
  return layoutColumns(columns, 'spaced', 2 * TILE_PADDING_PX);
}

function layoutFields(
  fields: readonly Field[],
  columnCount = DEFAULT_FIELD_COLUMN_COUNT,
  totalWidthPx = BODY_WIDTH_PX,
): Box[] {
  const widthPx = calculateColumnWidthPx(columnCount, totalWidthPx);
  const columns = fields.map(({ label, value }) => ({
    widthPx,
    className: 'field',
    lines: [
      ...layoutText(label, 'caption', widthPx),
      ...layoutText(value || UNKNOWN_VALUE, 'body', widthPx),
    ],
  }));
  return splitIntoRows(columns, columnCount).flatMap((row) =>
    layoutColumns(row, 'spaced', BLOCK_GAP_PX),
  );
}

function layoutGrid({ columnTitles, rows }: GridBlock): Box {
  const widthPx = (BODY_WIDTH_PX - GRID_TITLE_WIDTH_PX) / columnTitles.length;
  const textWidthPx = widthPx - 2 * CELL_PADDING_PX;

  function layoutGridRow(title: string, cells: readonly Column[]): Box[] {
    const lines = layoutText(title, 'columnTitle', GRID_TITLE_WIDTH_PX);
    const titleColumn = { lines, widthPx: GRID_TITLE_WIDTH_PX, className: 'gridTitle' };
    return layoutColumns([titleColumn, ...cells], 'grid', GRID_ROW_PADDING_PX);
  }

  const titleCells = columnTitles.map((title) => ({
    widthPx,
    className: 'center',
    lines: layoutText(title, 'columnTitle', textWidthPx),
  }));
  const bodyRows = rows.flatMap(({ title, cells }) =>
    layoutGridRow(
      title,
      cells.map(({ text, tone, marker = '' }) => ({
        widthPx,
        className: `center ${tone} ${marker ? 'marked' : ''}`,
        lines: [
          ...layoutText(text, 'cell', textWidthPx),
          ...layoutText(marker, 'strongCell', textWidthPx),
        ],
      })),
    ),
  );
  return stackBoxes([...layoutGridRow('', titleCells), ...bodyRows]);
}

function layoutPhotos({ photos, missingText }: PhotosBlock): Box[] {
  const widthPx = calculateColumnWidthPx(PHOTO_COLUMN_COUNT);
  const placeholder = stackBoxes(layoutText(missingText, 'caption', widthPx - 2 * TILE_PADDING_PX));
  const columns = photos.map(({ dataUri, caption }) => {
    const content = dataUri ? renderHtml`<img src="${dataUri}" alt="">` : placeholder.html;
    const frame = {
      heightPx: PHOTO_HEIGHT_PX,
      html: renderHtml`<div class="photo" style="height:${PHOTO_HEIGHT_PX}px"><div class="neutral">${content}</div></div>`,
    };
    const lines = [frame, ...layoutText(caption, 'caption', widthPx)];
    return { lines, widthPx, className: 'field' };
  });
  return splitIntoRows(columns, PHOTO_COLUMN_COUNT).flatMap((row) =>
    layoutColumns(row, 'spaced', BLOCK_GAP_PX),
  );
}

function layoutTrack({ pathData, viewBoxSize, fields }: TrackBlock): Box[] {
  const outline = {
    heightPx: TRACK_SIZE_PX,
    html: renderHtml`<svg class="track brand" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}" width="${TRACK_SIZE_PX}" height="${TRACK_SIZE_PX}"><path d="${pathData}" stroke-width="${viewBoxSize / 60}"/></svg>`,
  };
  const outlineWidthPx = calculateColumnWidthPx(4);
  const fieldsWidthPx = BODY_WIDTH_PX - outlineWidthPx - BLOCK_GAP_PX;
  const fieldRows = layoutFields(fields, DEFAULT_FIELD_COLUMN_COUNT, fieldsWidthPx);
  const columns = [
    { lines: [outline], widthPx: outlineWidthPx, className: 'middle' },
    { lines: fieldRows, widthPx: fieldsWidthPx, className: 'middle' },
  ];
  return layoutColumns(columns, 'spaced', 0);
}

function layoutSignature({ statement, labels, note = '' }: SignatureBlock): Box {
  const widthPx = calculateColumnWidthPx(labels.length);
  const blankLine = {
    heightPx: SIGNATURE_HEIGHT_PX,
    html: renderHtml`<div class="signature" style="height:${SIGNATURE_HEIGHT_PX}px"><div></div></div>`,
  };
  const columns = labels.map((label) => ({
    widthPx,
    className: 'field',
    lines: [blankLine, ...layoutText(label, 'caption', widthPx)],
  }));
  return stackBoxes([
    ...layoutText(statement, 'cell', BODY_WIDTH_PX),
    ...layoutColumns(columns, 'spaced', BLOCK_GAP_PX),
    ...layoutText(note, 'footnote', BODY_WIDTH_PX),
  ]);
}

function createFlow(boxes: readonly Box[], marginTopPx = BLOCK_GAP_PX): Flow {
  return { marginTopPx, boxes };
}

export function layoutBlock(block: Block): Flow {
  switch (block.type) {
    case 'heading':
      return { ...createFlow([layoutHeading(block)], SECTION_GAP_PX), keepsWithNext: true };
    case 'paragraph':
      return createFlow(
        layoutText(block.text, block.isCaption ? 'caption' : 'body', BODY_WIDTH_PX),
      );
    case 'callout':
      return createFlow(layoutCallout(block));
    case 'figures':
      return createFlow(layoutFigures(block));
    case 'fields':
      return createFlow(layoutFields(block.fields, block.columnCount));
    case 'table':
      return layoutTable(block);
    case 'grid':
      return createFlow([layoutGrid(block)]);
    case 'photos':
      return createFlow(layoutPhotos(block));
    case 'track':
      return createFlow(layoutTrack(block));
    case 'signature':
      return createFlow([layoutSignature(block)], SECTION_GAP_PX);
  }
}
