import { parseDecimal } from '@hoverbook/core/decimal';
import { NUMBER_FIELDS } from './csv-dialects';
import type { CsvColumn, CsvHeader } from './csv-header';
import { type CsvRow, readTextCell } from './csv-rows';
import { LogParseError } from './log-parse-error';

/** Captures a separator that cannot be a thousands separator. */
const DECIMAL_SEPARATOR_PATTERN = /^-?(?:0([.,])\d+|\d+([.,])(?:\d{1,2}|\d{4,}))$/;
/** Matches "n/a" and the like, and the advertising sentences in Airdata's numeric columns. */
const PLACEHOLDER_PATTERN = /^\D*$|^([a-z]+ ){3}/i;

/** Returns the cell in SI units, or NaN if it is absent, empty or text. */
export type NumberCellReader = (row: CsvRow, column: CsvColumn | undefined) => number;

/** Returns `null` if `rows` use both separators. */
function detectDecimalSeparator(rows: readonly CsvRow[], header: CsvHeader): string | null {
  const separators = new Set<string>();
  for (const row of rows) {
    for (const field of NUMBER_FIELDS) {
      const match = DECIMAL_SEPARATOR_PATTERN.exec(readTextCell(row, header.columns[field]));
      const separator = match?.[1] ?? match?.[2];
      if (separator) separators.add(separator);
    }
  }
  const [separator = '.'] = separators;
  return separators.size > 1 ? null : separator;
}

function parseNumber(text: string, decimalSeparator: string | null): number {
  let plainValue = Number.NaN;
  if (decimalSeparator === '.') plainValue = Number(text);
  if (decimalSeparator === ',' && !text.includes('.')) plainValue = Number(text.replace(',', '.'));
  if (!Number.isNaN(plainValue)) return plainValue;

  const asciiText = text.normalize('NFKC').replaceAll('−', '-');
  if (asciiText !== text) return parseNumber(asciiText, decimalSeparator);

  // A spreadsheet that expects decimal commas turns the latitude 40.5712000 into 405.712.000.
  if (decimalSeparator && text.split(decimalSeparator).length > 2) return Number.NaN;

  // With a known decimal separator, the other one in "1,700" or "1.700" groups thousands.
  const result = parseDecimal(text, {
    isInteger: decimalSeparator !== null && !text.includes(decimalSeparator),
  });
  if (result.status === 'valid') return result.value;
  return Number.NaN;
}

/** `firstRows` reveal whether a spreadsheet saved the file with decimal commas. */
export function createNumberCellReader(
  firstRows: readonly CsvRow[],
  header: CsvHeader,
): NumberCellReader {
  const decimalSeparator = detectDecimalSeparator(firstRows, header);
  return (row, column) => {
    const text = readTextCell(row, column);
    if (!column || text === '') return Number.NaN;
    const value = parseNumber(text, decimalSeparator);
    if (Number.isFinite(value)) return value * column.factor;
    if (PLACEHOLDER_PATTERN.test(text)) return Number.NaN;
    throw new LogParseError('invalid_number', {
      row: row.number,
      column: column.title,
      value: text,
    });
  };
}
