import { parse } from 'papaparse';
import { type CsvColumn, type CsvHeader, normalizeLineEndings } from './csv-header';
import { LogParseError } from './log-parse-error';
import { decodeTextChunks } from './text-chunks';

/** Bounds the text carried between chunks. The longest real rows have about 2,000 characters. */
const MAX_ROW_LENGTH = 256 * 1024;

export interface CsvRow {
  /** 1-based, as a spreadsheet shows it. */
  number: number;
  cells: string[];
  /** False for a last row without a line ending, which may be truncated. */
  isTerminated: boolean;
}

interface RowBatch {
  rows: CsvRow[];
  progress: number;
}

export function readTextCell(row: CsvRow, column: CsvColumn | undefined): string {
  return column ? (row.cells[column.index]?.trim() ?? '') : '';
}

/** Yields the rows after `header`, one batch per chunk of `bytes`. */
export function* readRowBatches(
  bytes: Uint8Array,
  header: CsvHeader,
): Generator<RowBatch, void, void> {
  let rowCount = header.lineIndex + 1;
  let pendingText: string | null = null;

  for (const { text: chunkText, progress } of decodeTextChunks(bytes)) {
    const normalizedText = normalizeLineEndings(chunkText);
    const text: string =
      pendingText === null
        ? normalizedText.split('\n').slice(rowCount).join('\n')
        : pendingText + normalizedText;
    const rows: CsvRow[] = [];
    let rowStartIndex = 0;

    parse<string[]>(text, {
      delimiter: header.delimiter,
      newline: '\n',
      step: ({ data: cells, errors, meta }) => {
        const isInsideQuotes = errors.some(({ code }) => code === 'MissingQuotes');
        const isTerminated = !isInsideQuotes && text[meta.cursor - 1] === '\n';
        // The rest of an unterminated row is in the next chunk.
        if (meta.cursor === rowStartIndex || (!isTerminated && progress < 1)) return;
        rowCount += 1;
        // A stray quote would otherwise merge the following rows into one cell.
        if (errors.length > 0 && cells.some((cell) => cell.trim().includes('\n'))) {
          throw new LogParseError('unclosed_quote', { row: rowCount });
        }
        rows.push({ number: rowCount, cells, isTerminated });
        rowStartIndex = meta.cursor;
      },
    });

    pendingText = text.slice(rowStartIndex);
    if (pendingText.length > MAX_ROW_LENGTH) {
      throw new LogParseError('unclosed_quote', { row: rowCount + 1 });
    }
    yield { rows, progress };
  }
}
