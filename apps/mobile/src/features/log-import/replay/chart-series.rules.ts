import type { LogSample } from '../parsers/log-sample';
import { MAX_SAMPLE_INTERVAL_S } from './replay.rules';

export type ChartField = 'altM' | 'speedMs' | 'batteryPct';

/** A `null` value interrupts the line. */
export interface ChartPoint {
  t: number;
  value: number | null;
}

interface KnownPoint {
  t: number;
  value: number;
}

/** Splits at missing values and at gaps in time. */
function listContinuousRuns(samples: readonly LogSample[], field: ChartField): KnownPoint[][] {
  const runs: KnownPoint[][] = [];
  let run: KnownPoint[] = [];
  let previousT = 0;
  for (const sample of samples) {
    const { t } = sample;
    const value = sample[field];
    if (run.length > 0 && (value === null || t - previousT > MAX_SAMPLE_INTERVAL_S)) run = [];
    previousT = t;
    if (value === null) continue;
    if (run.length === 0) runs.push(run);
    run.push({ t, value });
  }
  return runs;
}

/** Keeps the ends of `run`, and the minimum and maximum of each time bucket. */
function downsampleRun(run: readonly KnownPoint[], bucketDurationS: number): KnownPoint[] {
  const buckets: { endT: number; min: KnownPoint; max: KnownPoint }[] = [];
  let bucket: (typeof buckets)[number] | undefined;
  for (const point of run) {
    if (!bucket || point.t > bucket.endT) {
      bucket = { endT: point.t + bucketDurationS, min: point, max: point };
      buckets.push(bucket);
    }
    if (point.value < bucket.min.value) bucket.min = point;
    if (point.value > bucket.max.value) bucket.max = point;
  }
  const extremes = buckets.flatMap(({ min, max }) => (min.t <= max.t ? [min, max] : [max, min]));
  return [...new Set([...run.slice(0, 1), ...extremes, ...run.slice(-1)])];
}

/** Returns about `2 × bucketCount` points that keep every peak, trough and gap of `field`. */
export function downsampleSeries(
  samples: readonly LogSample[],
  field: ChartField,
  bucketCount: number,
): ChartPoint[] {
  const bucketDurationS = (samples.at(-1)?.t ?? 0) / bucketCount;
  return listContinuousRuns(samples, field).flatMap((run, runIndex) => {
    const points = downsampleRun(run, bucketDurationS);
    return runIndex === 0 ? points : [{ t: run[0]?.t ?? 0, value: null }, ...points];
  });
}
