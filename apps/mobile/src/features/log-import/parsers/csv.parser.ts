import { identifyAircraft } from './aircraft-identity';
import { CsvStartFinder } from './csv-clock';
import type { CsvColumn, CsvHeader } from './csv-header';
import { createNumberCellReader, type NumberCellReader } from './csv-numbers';
import { type CsvRow, readRowBatches, readTextCell } from './csv-rows';
import { LogParseError } from './log-parse-error';
import {
  createElapsedTimeConverter,
  type LogSample,
  type RawSample,
  validateSample,
} from './log-sample';
import type { ParsedLog, ParseTask } from './parsed-log';

/** The time column of an unmodified export steps back in far fewer rows than this fraction. */
const MAX_BACKWARD_STEP_FRACTION = 0.2;

function readRawSample(
  row: CsvRow,
  t: number,
  { columns }: CsvHeader,
  readNumber: NumberCellReader,
): RawSample {
  return {
    t,
    lat: readNumber(row, columns.lat),
    lon: readNumber(row, columns.lon),
    altM: readNumber(row, columns.height),
    speedMs: columns.speed
      ? readNumber(row, columns.speed)
      : Math.hypot(readNumber(row, columns.northSpeed), readNumber(row, columns.eastSpeed)),
    batteryPct: readNumber(row, columns.battery) || readNumber(row, columns.fallbackBattery),
    headingDeg: readNumber(row, columns.heading),
  };
}

/** A word where the date belongs marks a row that a spreadsheet user added, such as "Total". */
function hasLabel(row: CsvRow, dateColumn: CsvColumn | undefined): boolean {
  return /^\D{4,}$/.test(readTextCell(row, dateColumn));
}

class RowCollector {
  private readonly samples: LogSample[] = [];
  private readonly convertFlightTime = createElapsedTimeConverter();
  private readonly startFinder: CsvStartFinder;
  /** The first non-empty cell of each identity column; some dialects fill only one row. */
  private readonly identity = { productType: '', name: '', serial: '' };
  private previousTimeS = Number.NEGATIVE_INFINITY;
  private backwardStepCount = 0;
  private minCellCount: number | undefined;
  private isTruncated = false;

  constructor(private readonly header: CsvHeader) {
    this.startFinder = new CsvStartFinder(header);
  }

  addRow(row: CsvRow, readNumber: NumberCellReader): void {
    const { columns } = this.header;
    if (!row.isTerminated && row.cells.length < (this.minCellCount ?? 0)) {
      this.isTruncated = true;
      return;
    }
    if (hasLabel(row, columns.date ?? columns.clock)) return;
    const timeS = readNumber(row, columns.time);
    if (Number.isNaN(timeS)) return;

    this.minCellCount = Math.min(this.minCellCount ?? row.cells.length, row.cells.length);
    if (timeS < this.previousTimeS) this.backwardStepCount += 1;
    this.previousTimeS = timeS;

    const t = this.convertFlightTime(timeS);
    this.samples.push(validateSample(readRawSample(row, t, this.header, readNumber)));
    this.startFinder.inspectRow(row, t);
    this.identity.productType ||= readTextCell(row, columns.productType);
    this.identity.name ||= readTextCell(row, columns.aircraftName);
    this.identity.serial ||= readTextCell(row, columns.serial);
  }

  createLog(): ParsedLog {
    const { samples, identity } = this;
    if (samples.length === 0) throw new LogParseError('no_samples');
    if (this.backwardStepCount > Math.max(1, samples.length * MAX_BACKWARD_STEP_FRACTION)) {
      throw new LogParseError('unsorted_rows');
    }
    return {
      format: 'csv',
      start: this.startFinder.start,
      aircraft: identifyAircraft(Number(identity.productType), identity.name, identity.serial),
      samples,
      statedTotals: null,
      altitudeReference: 'take_off',
      isTruncated: this.isTruncated,
    };
  }
}

export function* parseCsvLog(bytes: Uint8Array, header: CsvHeader): ParseTask {
  const collector = new RowCollector(header);
  let readNumber: NumberCellReader | undefined;
  for (const { rows, progress } of readRowBatches(bytes, header)) {
    readNumber ??= createNumberCellReader(rows, header);
    for (const row of rows) collector.addRow(row, readNumber);
    yield progress;
  }
  return collector.createLog();
}
