import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toIsoInstant } from '@hoverbook/core/time';
import dayjs, { extend } from 'dayjs';
import customParseFormatPlugin from 'dayjs/plugin/customParseFormat';
import utcPlugin from 'dayjs/plugin/utc';
import type { CsvHeader } from './csv-header';
import { type CsvRow, readTextCell } from './csv-rows';
import { LogParseError } from './log-parse-error';
import { isPlausibleClock, type LogStart } from './parsed-log';

extend(customParseFormatPlugin);
extend(utcPlugin);

/** Captures the date, hour, minute, seconds, AM or PM, and the UTC offset's sign and fields. */
const CLOCK_PATTERN =
  /^(.{6,24}?)[T,\s]{1,3}(\d\d?):(\d\d)(?::(\d\d(?:[.,]\d+)?))?\s?(?:([AP])\.?\s?M\.?)?\s?(?:Z|UTC|([+-])(\d\d):?(\d\d))?$/i;
const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'D MMM YYYY',
  'D MMM YY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
];
const MONTH_FIRST_FORMATS = ['M D YYYY', 'M D YY'];
const DAY_FIRST_FORMATS = ['D M YYYY', 'D M YY'];

const SERIAL_DATE_PATTERN = /^\d{5}[.,]\d{5,}$/;
const SERIAL_DATE_EPOCH_MS = Date.UTC(1899, 11, 30);

/** A spreadsheet writes an unformatted date as a number of days. Other text is returned as is. */
function expandSerialDate(text: string): string {
  if (!SERIAL_DATE_PATTERN.test(text)) return text;
  return toIsoInstant(SERIAL_DATE_EPOCH_MS + Math.round(Number(text.replace(',', '.')) * DAY_MS));
}

/** Returns the UTC midnight of each distinct reading of `dateText`, the month-first one first. */
function listDateReadings(dateText: string): number[] {
  const normalizedText = dateText
    .toLowerCase()
    .replace(/[-/.,\s]+/g, ' ')
    .replace(/\b0(?=\d\b)/g, '')
    .replace(/[a-z]/, (initial) => initial.toUpperCase());
  // No locale writes a month-first date with dots.
  const monthFirstFormats = dateText.includes('.') ? [] : MONTH_FIRST_FORMATS;
  const readings = [...UNAMBIGUOUS_FORMATS, ...monthFirstFormats, ...DAY_FIRST_FORMATS]
    .map((format) => dayjs.utc(normalizedText, format, true).valueOf())
    .filter((dateMs) => !Number.isNaN(dateMs));
  return [...new Set(readings)];
}

/** Returns the time of a `CLOCK_PATTERN` match in milliseconds since UTC midnight. */
function readTimeOfDayMs(match: RegExpExecArray): number {
  const [, , hour, minute, seconds = '0', meridiem, sign, offsetHour = 0, offsetMinute = 0] = match;
  const afternoonHours = meridiem?.toUpperCase() === 'P' ? 12 : 0;
  const hours = meridiem ? (Number(hour) % 12) + afternoonHours : Number(hour);
  const offsetMs = Number(offsetHour) * HOUR_MS + Number(offsetMinute) * MINUTE_MS;
  const secondsMs = Math.round(Number(seconds.replace(',', '.')) * SECOND_MS);
  return (
    hours * HOUR_MS + Number(minute) * MINUTE_MS + secondsMs + (sign === '-' ? offsetMs : -offsetMs)
  );
}

/** Derives the start time from the first usable clock cell. */
export class CsvStartFinder {
  start: LogStart | null = null;
  private isFinal = false;
  private previousText = '';
  private readonly readingsByDateText = new Map<string, number[]>();

  constructor(private readonly header: CsvHeader) {}

  inspectRow(row: CsvRow, t: number): void {
    if (this.isFinal) return;
    const { columns, dialect } = this.header;
    const timeText = readTextCell(row, columns.clock);
    const text = `${readTextCell(row, columns.date)} ${timeText}`.trim();
    if (!/\d/.test(timeText) || text === this.previousText) return;
    this.previousText = text;

    const match = CLOCK_PATTERN.exec(expandSerialDate(text));
    const [dateMs, otherDateMs] = this.getDateReadings(match?.[1] ?? '');
    const errorDetails = { row: row.number, value: text };
    if (!match || dateMs === undefined) throw new LogParseError('invalid_date', errorDetails);
    if (!isPlausibleClock(dateMs)) return;
    if (otherDateMs !== undefined && !dialect.isMonthFirst) {
      throw new LogParseError('ambiguous_date', errorDetails);
    }

    // Spreadsheets drop the seconds. The row where the minute changes then restores them.
    const hasSeconds = match[4] !== undefined;
    this.isFinal = hasSeconds || this.start !== null;
    this.start = {
      timestampMs: dateMs + readTimeOfDayMs(match) - Math.round(t * SECOND_MS),
      zone: this.isFinal ? dialect.clockZone : 'assumed_utc',
    };
  }

  private getDateReadings(dateText: string): number[] {
    const readings = this.readingsByDateText.get(dateText) ?? listDateReadings(dateText);
    this.readingsByDateText.set(dateText, readings);
    return readings;
  }
}
