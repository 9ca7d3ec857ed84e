import type { Tone } from '@hoverbook/ui/tokens';

/** The content of a PDF. Every string is plain text: the renderer wraps and escapes it. */
export interface PdfDocument {
  title: string;
  /** Identifies the subject, such as a site and a date. */
  subtitle: string;
  blocks: readonly Block[];
}

export type Block =
  | HeadingBlock
  | ParagraphBlock
  | CalloutBlock
  | FiguresBlock
  | FieldsBlock
  | TableBlock
  | GridBlock
  | PhotosBlock
  | TrackBlock
  | SignatureBlock;

/** Stays on the same page as the start of the next block. */
export interface HeadingBlock {
  type: 'heading';
  text: string;
  caption?: string;
}

interface ParagraphBlock {
  type: 'paragraph';
  text: string;
  /** Small grey type, for sources and footnotes. */
  isCaption?: boolean;
}

export interface CalloutBlock {
  type: 'callout';
  tone: Tone;
  title?: string;
  text: string;
}

export interface Field {
  label: string;
  value: string;
}

export interface Figure extends Field {
  tone?: Tone;
}

/** One row of up to five tiles, each with a short value in large type. */
export interface FiguresBlock {
  type: 'figures';
  figures: readonly Figure[];
}

/** Labelled values in `columnCount` columns, three by default. An empty value prints as a dash. */
export interface FieldsBlock {
  type: 'fields';
  fields: readonly Field[];
  columnCount?: number;
}

interface TableColumn {
  title: string;
  /** The column's width relative to the other columns. */
  weight: number;
  align?: 'left' | 'center' | 'right';
}

export interface StyledCell {
  text: string;
  /** Grey text below `text`. */
  caption?: string;
  isBold?: boolean;
  /** Prints `text` as a tinted badge. */
  tone?: Tone;
}

export type TableCell = string | StyledCell;

export interface TableRow {
  cells: readonly TableCell[];
  /** Grey text below the cells, from `noteColumnIndex` to the right edge. */
  note?: string;
}

/** `values` fill the last columns, and `label` spans the others. */
export interface SummaryRow {
  label: string;
  values: readonly string[];
  isTotal?: boolean;
}

/** The header repeats on every page. A row is split only if it is taller than a page. */
export interface TableBlock {
  type: 'table';
  columns: readonly TableColumn[];
  rows: readonly TableRow[];
  noteColumnIndex?: number;
  /** Keeps the first row on the same page as the start of the next block. */
  keepsWithNext?: boolean;
  /** Printed once, on the page of the last row. */
  summaryRows?: readonly SummaryRow[];
  /** Returns the rows that close a page holding `rows.slice(startIndex, endIndex)`. */
  getPageSummaryRows?: (startIndex: number, endIndex: number) => readonly SummaryRow[];
}

export interface GridCell {
  text: string;
  tone: Tone;
  /** Bold text below `text`, such as the numbers of the items in this cell. */
  marker?: string;
}

/** A matrix of tinted cells that stays on one page. */
export interface GridBlock {
  type: 'grid';
  columnTitles: readonly string[];
  rows: readonly { title: string; cells: readonly GridCell[] }[];
}

interface DocumentPhoto {
  /** `null` prints `missingText` in place of the image. */
  dataUri: string | null;
  caption: string;
}

export interface PhotosBlock {
  type: 'photos';
  photos: readonly DocumentPhoto[];
  missingText: string;
}

/** A track outline beside its figures. */
export interface TrackBlock {
  type: 'track';
  /** SVG path data within a square of `viewBoxSize` units. */
  pathData: string;
  viewBoxSize: number;
  fields: readonly Field[];
}

/** One line to write on for each label. */
export interface SignatureBlock {
  type: 'signature';
  statement: string;
  labels: readonly string[];
  /** Small print below the lines, on the same page. */
  note?: string;
}
