import { calculateDistanceM } from '@hoverbook/core/geodesy';
import { type GpsSample, hasPosition, type LogSample, MAX_SPEED_MS } from './parsers/log-sample';
import type { LogTotals, ParsedLog } from './parsers/parsed-log';

/** Measuring over longer steps keeps GPS noise out of the distance. */
const DISTANCE_STEP_S = 1;
/** Subtitle positions can have 4 decimals, a resolution of 11 m. */
const SUBTITLE_DISTANCE_STEP_S = 4;

interface LogSummary extends LogTotals {
  batteryStartPct: number | null;
  batteryEndPct: number | null;
}

function findMaximum(samples: readonly LogSample[], field: 'altM' | 'speedMs'): number | null {
  let maximum: number | null = null;
  for (const sample of samples) {
    const value = sample[field];
    if (value !== null && (maximum === null || value > maximum)) maximum = value;
  }
  return maximum;
}

/** Omits a step that no aircraft could fly, which is a position error. */
function calculateTrackDistanceM(fixes: readonly GpsSample[], stepS: number): number | null {
  let [previousFix] = fixes;
  if (!previousFix || fixes.length < 2) return null;
  const lastFix = fixes.at(-1);
  let totalM = 0;
  for (const fix of fixes) {
    const elapsedS = fix.t - previousFix.t;
    if (elapsedS < stepS && fix !== lastFix) continue;
    const distanceM = calculateDistanceM(previousFix, fix);
    if (distanceM <= MAX_SPEED_MS * Math.max(elapsedS, stepS)) totalM += distanceM;
    previousFix = fix;
  }
  return totalM;
}

export function summarizeLog(log: ParsedLog): LogSummary {
  const { samples, statedTotals } = log;
  if (samples.length === 0 && statedTotals) {
    return { ...statedTotals, batteryStartPct: null, batteryEndPct: null };
  }
  const fixes = samples.filter(hasPosition);
  const [firstFix] = fixes;
  const stepS = log.format === 'srt' ? SUBTITLE_DISTANCE_STEP_S : DISTANCE_STEP_S;
  const hasCharge = (sample: LogSample): boolean => sample.batteryPct !== null;
  return {
    durationS: samples.at(-1)?.t ?? 0,
    position: firstFix ? { lat: firstFix.lat, lon: firstFix.lon } : null,
    distanceM: calculateTrackDistanceM(fixes, stepS),
    maxHeightM: log.altitudeReference === 'take_off' ? findMaximum(samples, 'altM') : null,
    maxSpeedMs: findMaximum(samples, 'speedMs'),
    batteryStartPct: samples.find(hasCharge)?.batteryPct ?? null,
    batteryEndPct: samples.findLast(hasCharge)?.batteryPct ?? null,
  };
}
