import { HOUR_MS } from '@hoverbook/core/time';
import { type ScaleLinear, scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { mergeConsecutiveHours, type Period } from './outlook.rules';
import type { DroneLimits, HourAssessment } from './verdict.rules';

/** Leaves room above the highest line for the label of a limit. */
const SPEED_AXIS_MARGIN = 1.25;
const MIN_SPEED_AXIS_KMH = 15;
const MAX_HOUR_LABEL_COUNT = 8;

type WindFactor = 'wind' | 'gust';

interface WindChartLayout {
  /** From epoch milliseconds. */
  toX: ScaleLinear<number, number>;
  /** From km/h. */
  toY: ScaleLinear<number, number>;
  /** SVG path data, with a gap at each unknown value. */
  pathByFactor: Record<WindFactor, string>;
  labeledHours: HourAssessment[];
  nightPeriods: Period[];
  /** The side with the weaker gusts, where the lines are least likely to cross a label. */
  limitLabelAnchor: 'start' | 'end';
}

export function findPeakKmh(hours: readonly HourAssessment[], factor: WindFactor): number | null {
  const speedsKmh = hours.flatMap(({ checks }) => checks[factor].value ?? []);
  return speedsKmh.length > 0 ? Math.max(...speedsKmh) : null;
}

export function layOutWindChart(
  hours: readonly HourAssessment[],
  limits: DroneLimits | null,
  size: { width: number; height: number },
): WindChartLayout {
  const startMs = hours[0]?.startMs ?? 0;
  const endMs = startMs + hours.length * HOUR_MS;
  const maxKmh = Math.max(
    MIN_SPEED_AXIS_KMH,
    findPeakKmh(hours, 'wind') ?? 0,
    findPeakKmh(hours, 'gust') ?? 0,
    limits?.maxWindKmh ?? 0,
    limits?.maxGustKmh ?? 0,
  );
  const toX = scaleLinear([startMs, endMs], [0, size.width]);
  const toY = scaleLinear([0, maxKmh * SPEED_AXIS_MARGIN], [size.height, 0]);

  /** Plots each value at the middle of its hour, and extends the first and last to the edges. */
  function createPath(factor: WindFactor): string {
    const speedsKmh = hours.map(({ checks }) => checks[factor].value);
    const points = [
      { timeMs: startMs, speedKmh: speedsKmh[0] ?? null },
      ...speedsKmh.map((speedKmh, index) => ({
        timeMs: startMs + (index + 0.5) * HOUR_MS,
        speedKmh,
      })),
      { timeMs: endMs, speedKmh: speedsKmh.at(-1) ?? null },
    ];
    const generatePath = line<(typeof points)[number]>()
      .defined(({ speedKmh }) => speedKmh !== null)
      .x(({ timeMs }) => toX(timeMs))
      .y(({ speedKmh }) => toY(speedKmh ?? 0))
      .curve(curveMonotoneX);
    return generatePath(points) ?? '';
  }

  const sideHourCount = Math.ceil(hours.length / 2);
  const startPeakKmh = findPeakKmh(hours.slice(0, sideHourCount), 'gust') ?? 0;
  const endPeakKmh = findPeakKmh(hours.slice(-sideHourCount), 'gust') ?? 0;
  const labelStep = Math.ceil(hours.length / MAX_HOUR_LABEL_COUNT);
  return {
    toX,
    toY,
    pathByFactor: { wind: createPath('wind'), gust: createPath('gust') },
    labeledHours: hours.filter((_, index) => index % labelStep === 0),
    limitLabelAnchor: endPeakKmh < startPeakKmh ? 'end' : 'start',
    nightPeriods: mergeConsecutiveHours(hours.filter(({ hour }) => hour.isNight)),
  };
}
