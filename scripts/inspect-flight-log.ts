/**
 * Usage: npm run --silent inspect:flight-log -- FILE ...
 *
 * Prints one JSON line per file. The exit status is 1 if any file has an `error`.
 */
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { toIsoInstant } from '@hoverbook/core/time';
import { summarizeLog } from '../apps/mobile/src/features/log-import/log-summary.rules';
import {
  assertLogSize,
  parseFlightLog,
} from '../apps/mobile/src/features/log-import/parsers/flight-log.parser';
import { hasPosition } from '../apps/mobile/src/features/log-import/parsers/log-sample';

function roundFigure(value: number | null): number | null {
  return value === null ? null : Number(value.toFixed(2));
}

function inspectFile(filePath: string): object {
  assertLogSize(statSync(filePath).size);
  const log = parseFlightLog(readFileSync(filePath));
  const summary = summarizeLog(log);
  const startTime = log.start && toIsoInstant(log.start.timestampMs);
  const isLocalTime = log.start?.zone === 'local';
  return {
    format: log.format,
    startTimeUtc: isLocalTime ? null : startTime,
    startTimeLocal: isLocalTime ? startTime?.slice(0, 'YYYY-MM-DDTHH:mm:ss'.length) : null,
    durationS: summary.durationS,
    sampleCount: log.samples.length,
    gpsSampleCount: log.samples.filter(hasPosition).length,
    distanceM: roundFigure(summary.distanceM),
    maxHeightM: roundFigure(summary.maxHeightM),
    maxSpeedMs: roundFigure(summary.maxSpeedMs),
    batteryStartPct: summary.batteryStartPct,
    batteryEndPct: summary.batteryEndPct,
    isTruncated: log.isTruncated,
  };
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run --silent inspect:flight-log -- FILE ...');
  process.exit(2);
}

// npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
const baseDirectory = process.env.INIT_CWD ?? process.cwd();
for (const file of files) {
  try {
    console.log(JSON.stringify({ file, ...inspectFile(path.resolve(baseDirectory, file)) }));
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    console.log(JSON.stringify({ file, error: message }));
    process.exitCode = 1;
  }
}
