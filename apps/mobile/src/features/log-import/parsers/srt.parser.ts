import { SECOND_MS } from '@hoverbook/core/time';
import { LogParseError } from './log-parse-error';
import { createElapsedTimeConverter, type LogSample, validateSample } from './log-sample';
import {
  isPlausibleClock,
  type LogStart,
  type ParsedLog,
  type ParseTask,
  UNKNOWN_AIRCRAFT,
} from './parsed-log';
import { SRT_DIALECTS, type SrtDialect } from './srt-dialects';
import { decodeTextChunks } from './text-chunks';

export const CUE_SEPARATOR = '-->';
/** Bounds the text carried between chunks. The longest real cues have about 1,600 characters. */
const MAX_CUE_LENGTH = 16_384;
const CUE_START_PATTERN = /(\d\d?):(\d\d):(\d\d)[,.](\d{3})\s*$/;
const MAX_CUE_START_LENGTH = 16;
const CLOCK_PATTERN = /(\d{4})[-.](\d\d?)[-.](\d\d?)\s(\d\d?):(\d\d):(\d\d)(?:[.,](\d{3}))?/;

/** `text` ends where a cue separator starts. */
function readCueStartS(text: string): number | null {
  const match = CUE_START_PATTERN.exec(text.slice(-MAX_CUE_START_LENGTH));
  if (!match) return null;
  return (
    Number(match[1]) * 3600 +
    Number(match[2]) * 60 +
    Number(match[3]) +
    Number(match[4]) / SECOND_MS
  );
}

function readStart(cue: string, t: number): LogStart | null {
  const fields = CLOCK_PATTERN.exec(cue)?.map((field) => Number(field ?? 0));
  if (!fields) return null;
  const [, year = 0, month = 1, day, hour, minute, second, millisecond] = fields;
  const clockMs = Date.UTC(year, month - 1, day, hour, minute, second, millisecond);
  if (!isPlausibleClock(clockMs)) return null;
  return { timestampMs: clockMs - Math.round(t * SECOND_MS), zone: 'local' };
}

/** Returns NaN if `cue` lacks the field. */
function readNumberField(cue: string, pattern: RegExp | undefined): number {
  return Number(pattern?.exec(cue)?.[1]);
}

class CueCollector {
  private readonly samples: LogSample[] = [];
  private readonly convertCueTime = createElapsedTimeConverter();
  private dialect: SrtDialect | undefined;
  private start: LogStart | null = null;
  private isSeaLevel = false;

  addCue(cueStartS: number, cue: string): void {
    if (!this.dialect) {
      this.dialect = SRT_DIALECTS.find(({ identifier }) => identifier.test(cue));
      this.isSeaLevel = this.dialect?.seaLevelPattern?.test(cue) ?? false;
    }
    const t = this.convertCueTime(cueStartS);
    const position = this.dialect?.readPosition(cue);
    this.start ??= readStart(cue, t);
    this.samples.push(
      validateSample({
        t,
        lat: position?.lat ?? Number.NaN,
        lon: position?.lon ?? Number.NaN,
        altM: readNumberField(cue, this.dialect?.altitudePattern),
        speedMs: readNumberField(cue, this.dialect?.speedPattern),
        batteryPct: Number.NaN,
        headingDeg: Number.NaN,
      }),
    );
  }

  createLog(): ParsedLog {
    const { samples } = this;
    if (!samples.some(({ lat, altM }) => lat !== null || altM !== null)) {
      throw new LogParseError('unrecognized');
    }
    return {
      format: 'srt',
      start: this.start,
      aircraft: UNKNOWN_AIRCRAFT,
      samples,
      statedTotals: null,
      altitudeReference: this.isSeaLevel ? 'sea_level' : 'take_off',
      isTruncated: samples.at(-1)?.altM === null && typeof samples.at(-2)?.altM === 'number',
    };
  }
}

/** Splits on the cue separator, because the number of blank lines between cues varies. */
export function* parseSrtLog(bytes: Uint8Array): ParseTask {
  const collector = new CueCollector();
  let pendingText = '';
  let cueStartS: number | null = null;

  for (const { text, progress } of decodeTextChunks(bytes)) {
    const segments = (pendingText + text).split(CUE_SEPARATOR);
    pendingText = (segments.pop() ?? '').slice(-MAX_CUE_LENGTH);
    // A segment holds the text of one cue and ends with the start time of the next.
    for (const segment of segments) {
      if (cueStartS !== null) collector.addCue(cueStartS, segment);
      cueStartS = readCueStartS(segment);
    }
    yield progress;
  }
  if (cueStartS !== null) collector.addCue(cueStartS, pendingText);
  return collector.createLog();
}
