import { type ScaleLinear, scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import type { ChartPoint } from './chart-series.rules';

/** Keeps the cursor's dot inside the chart at the extremes. */
export const CHART_INSET = 6;

export interface ChartAxis {
  /** False for a sea-level altitude, whose variation would be invisible on an axis from zero. */
  includesZero: boolean;
  /** The smallest range shown, so that sensor noise does not fill the chart. */
  minSpan: number;
}

export interface ChartGeometry {
  linePath: string;
  areaPath: string;
  timeScale: ScaleLinear<number, number>;
  valueScale: ScaleLinear<number, number>;
}

export function createChartGeometry(
  points: readonly ChartPoint[],
  {
    durationS,
    width,
    height,
    includesZero,
    minSpan,
  }: ChartAxis & { durationS: number; width: number; height: number },
): ChartGeometry {
  const values = points.flatMap(({ value }) => value ?? []);
  const minValue = values.reduce(
    (first, second) => Math.min(first, second),
    includesZero ? 0 : (values[0] ?? 0),
  );
  const maxValue = values.reduce((first, second) => Math.max(first, second), minValue + minSpan);
  const timeScale = scaleLinear([0, durationS], [0, width]).clamp(true);
  const valueScale = scaleLinear([minValue, maxValue], [height - CHART_INSET, CHART_INSET]);

  const getX = (point: ChartPoint): number => timeScale(point.t);
  const getY = (point: ChartPoint): number => valueScale(point.value ?? minValue);
  const hasValue = (point: ChartPoint): boolean => point.value !== null;
  return {
    linePath: line(getX, getY).defined(hasValue).digits(1)(points) ?? '',
    areaPath:
      area(getX, () => height, getY)
        .defined(hasValue)
        .digits(1)(points) ?? '',
    timeScale,
    valueScale,
  };
}
