import { unparse } from 'papaparse';
import type { Language } from '../i18n/language';

/** `null` is an unknown value and gives an empty cell. */
type CsvValue = string | number | null;
export type CsvRow = CsvValue[];
export type CsvColumn<T> = [title: string, getValue: (record: T) => CsvValue];

/** A spreadsheet splits a CSV file at the list separator of its locale. */
const DIALECT_BY_LANGUAGE: Record<Language, { delimiter: string; decimalSeparator: string }> = {
  en: { delimiter: ',', decimalSeparator: '.' },
  es: { delimiter: ';', decimalSeparator: ',' },
};

/** Without it, Excel decodes the file with a legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** Matches the formula prefixes, full-width forms included, unless the cell is a plain number. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)([\t\r]|\s*[=+\-@＝＋－＠])/;

/** Matches text with any common delimiter, because LibreOffice splits at all of them by default. */
const DELIMITED_TEXT_PATTERN = /^(?!-?\d+,\d+$)[^,;\t]*[,;\t]/;

/** Returns the header row and one row for each record. */
export function buildCsvRows<T>(records: readonly T[], columns: readonly CsvColumn<T>[]): CsvRow[] {
  const getters = columns.map(([, getValue]) => getValue);
  return [
    columns.map(([title]) => title),
    ...records.map((record) => getters.map((getValue) => getValue(record))),
  ];
}

export function serializeCsv(rows: readonly CsvRow[], language: Language): string {
  const { delimiter, decimalSeparator } = DIALECT_BY_LANGUAGE[language];
  const formatValue = (value: CsvValue): string =>
    typeof value === 'number' ? String(value).replace('.', decimalSeparator) : (value ?? '');

  const body = unparse(
    rows.map((row) => row.map(formatValue)),
    {
      delimiter,
      escapeFormulae: FORMULA_PATTERN,
      quotes: (text: string) => DELIMITED_TEXT_PATTERN.test(text),
    },
  );
  return `${BYTE_ORDER_MARK}${body}\r\n`;
}
