import type { Formatter } from '../../i18n/formatter';
import type { Check, Factor } from './verdict.rules';

/** A factor that has a numeric value. The others are either forecast or not. */
export type MeasuredFactor = Exclude<Factor, 'thunderstorm' | 'freezingPrecipitation'>;

export interface Measurement {
  value: string;
  /** Empty for Kp and for an unknown value. */
  unit: string;
}

/** The factors that are reported for every hour. The others appear only if they raise a verdict. */
export const STANDARD_FACTORS = [
  'wind',
  'gust',
  'rain',
  'visibility',
  'cloud',
  'temperature',
  'kp',
] as const;

const MAX_EXTRA_DIGIT_COUNT = 2;
/** From this visibility on, tenths do not matter to the pilot. */
const COARSE_VISIBILITY_KM = 10;

export function isMeasuredFactor(factor: Factor): factor is MeasuredFactor {
  return factor !== 'thunderstorm' && factor !== 'freezingPrecipitation';
}

/** Converts `value`, in the unit of `ForecastHour`, to the pilot's unit and language. */
export function formatMeasurement(
  factor: MeasuredFactor,
  value: number | null,
  formatter: Formatter,
  extraDigitCount = 0,
): Measurement {
  const { speed, distance, temperature, formatNumber } = formatter;
  if (value === null) return { value: formatNumber(null), unit: '' };
  switch (factor) {
    case 'wind':
    case 'gust':
    case 'modelWind':
      return { value: speed.formatValue(value, extraDigitCount), unit: speed.symbol };
    case 'rain':
      return { value: formatNumber(value, 1 + extraDigitCount), unit: 'mm' };
    case 'visibility': {
      const digitCount = (value < COARSE_VISIBILITY_KM ? 1 : 0) + extraDigitCount;
      return { value: distance.formatValue(value * 1000, digitCount), unit: distance.symbol };
    }
    case 'cloud':
      return formatPercentage(value, formatter);
    case 'temperature':
      return { value: temperature.formatValue(value, extraDigitCount), unit: temperature.symbol };
    case 'kp':
      return { value: formatNumber(value), unit: '' };
  }
}

export function formatPercentage(valuePct: number | null, formatter: Formatter): Measurement {
  return { value: formatter.formatNumber(valuePct), unit: valuePct === null ? '' : '%' };
}

export function joinMeasurement({ value, unit }: Measurement): string {
  return unit ? `${value} ${unit}` : value;
}

/** Adds decimals until the value and the limit differ, so that no No-go reads "30, limit 30". */
export function formatAgainstLimit(
  factor: MeasuredFactor,
  { value, limit }: Pick<Check, 'value' | 'limit'>,
  formatter: Formatter,
): { measurement: Measurement; limitText: string } {
  const formatBoth = (extraDigitCount: number): ReturnType<typeof formatAgainstLimit> => ({
    measurement: formatMeasurement(factor, value, formatter, extraDigitCount),
    limitText: formatMeasurement(factor, limit, formatter, extraDigitCount).value,
  });
  for (let extraDigitCount = 0; extraDigitCount <= MAX_EXTRA_DIGIT_COUNT; extraDigitCount += 1) {
    const result = formatBoth(extraDigitCount);
    if (result.measurement.value !== result.limitText) return result;
  }
  return formatBoth(0);
}
