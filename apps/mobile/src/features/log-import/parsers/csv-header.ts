import { METRES_PER_FOOT, METRES_PER_MILE, METRES_PER_NAUTICAL_MILE } from '@hoverbook/core/units';
import { parse } from 'papaparse';
import {
  CSV_DIALECTS,
  type CsvDialect,
  type CsvField,
  MISSION_PLAN_IDENTIFIERS,
  NUMBER_FIELDS,
  TEXT_FIELDS,
} from './csv-dialects';
import { LogParseError } from './log-parse-error';

const DELIMITERS = [',', ';', '\t', '|'];
/** A `sep=` line, titles and empty rows can precede the header. */
const MAX_PREAMBLE_LINE_COUNT = 30;
const REQUIRED_FIELDS: readonly CsvField[] = ['time', 'lat', 'lon', 'height'];

const LENGTH_FACTORS = new Map([
  ['', 1],
  ['m', 1],
  ['meters', 1],
  ['ft', METRES_PER_FOOT],
  ['feet', METRES_PER_FOOT],
]);
const SPEED_FACTORS = new Map([
  ['', 1],
  ['m/s', 1],
  ['mps', 1],
  ['km/h', 1000 / 3600],
  ['kph', 1000 / 3600],
  ['mph', METRES_PER_MILE / 3600],
  ['knots', METRES_PER_NAUTICAL_MILE / 3600],
]);
const TIME_FACTORS = new Map([
  ['', 1],
  ['s', 1],
  ['millisecond', 0.001],
]);
const FACTORS_BY_FIELD: Partial<Record<CsvField, Map<string, number>>> = {
  time: TIME_FACTORS,
  height: LENGTH_FACTORS,
  speed: SPEED_FACTORS,
  northSpeed: SPEED_FACTORS,
  eastSpeed: SPEED_FACTORS,
};

export interface CsvColumn {
  index: number;
  title: string;
  /** Converts the column's values to metres, seconds or metres per second. */
  factor: number;
}

export interface CsvHeader {
  dialect: CsvDialect;
  delimiter: string;
  lineIndex: number;
  columns: Partial<Record<CsvField, CsvColumn>>;
}

interface ColumnTitle {
  title: string;
  name: string;
  unit: string;
}

/** Splits `Name (unit)` or `Name [unit]`, ignoring case and word separators. */
function parseColumnTitle(title: string): ColumnTitle {
  const [name = '', unit = ''] = title
    .toLowerCase()
    .replace(/[\s_.-]/g, '')
    .split(/[()[\]]/);
  return { title: title.trim(), name, unit };
}

function findColumn(
  titles: readonly ColumnTitle[],
  expectedTitle: string,
): ColumnTitle | undefined {
  const expected = parseColumnTitle(expectedTitle);
  return titles.find(
    ({ name, unit }) => name === expected.name && (expected.unit === '' || unit === expected.unit),
  );
}

function hasColumns(titles: readonly ColumnTitle[], expectedTitles: readonly string[]): boolean {
  return expectedTitles.every((expectedTitle) => findColumn(titles, expectedTitle));
}

function getUnitFactor(field: CsvField, { title, unit }: ColumnTitle): number {
  const factors = FACTORS_BY_FIELD[field];
  const factor = factors ? factors.get(unit) : 1;
  if (factor === undefined) throw new LogParseError('unknown_unit', { column: title, value: unit });
  return factor;
}

function mapColumns(titles: readonly ColumnTitle[], dialect: CsvDialect): CsvHeader['columns'] {
  const columns: CsvHeader['columns'] = {};
  for (const field of [...NUMBER_FIELDS, ...TEXT_FIELDS]) {
    const expectedTitles = dialect.columns[field] ?? [];
    const match = expectedTitles.map((title) => findColumn(titles, title)).find(Boolean);
    if (match) {
      const factor = getUnitFactor(field, match);
      columns[field] = { index: titles.indexOf(match), title: match.title, factor };
    } else if (REQUIRED_FIELDS.includes(field)) {
      throw new LogParseError('missing_column', { column: expectedTitles[0] });
    }
  }
  return columns;
}

export function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** `text` is the start of a file. Returns `null` if no line is the header of a known dialect. */
export function findCsvHeader(text: string): CsvHeader | null {
  const lines = normalizeLineEndings(text).split('\n', MAX_PREAMBLE_LINE_COUNT + 1);
  for (const [lineIndex, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      if (!line.includes(delimiter)) continue;
      const titles = (parse<string[]>(line, { delimiter }).data[0] ?? []).map(parseColumnTitle);
      if (hasColumns(titles, MISSION_PLAN_IDENTIFIERS)) throw new LogParseError('mission_plan');
      const dialect = Object.values(CSV_DIALECTS).find(({ identifiers }) =>
        hasColumns(titles, identifiers),
      );
      if (dialect) return { dialect, delimiter, lineIndex, columns: mapColumns(titles, dialect) };
    }
  }
  return null;
}
