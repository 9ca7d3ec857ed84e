import type { Verdict } from '@hoverbook/core/verdict';
import type { Drone } from '../drones/drone.schema';
import type { ForecastHour } from './forecast.schema';
import { interpolateModelWind, scaleWindToHeight } from './wind.rules';

const CAUTION_WIND_PCT = 80;
const MAX_RAIN_MM = 0.2;
const MIN_VISIBILITY_KM = 1;
const CAUTION_CLOUD_PCT = 90;
const CAUTION_KP = 5;
const NO_GO_KP = 7;
const THUNDERSTORM_CODES = [95, 96, 97, 98, 99];
const FREEZING_PRECIPITATION_CODES = [56, 57, 66, 67];

/** The first verdict that any check gives is the verdict of the hour. */
const VERDICT_PRECEDENCE = ['no_go', 'unknown', 'caution'] as const;

export type DroneLimits = Pick<
  Drone,
  'maxWindKmh' | 'maxGustKmh' | 'minTempC' | 'maxTempC' | 'rainOk'
>;

export type Factor =
  | 'thunderstorm'
  | 'freezingPrecipitation'
  | 'wind'
  | 'gust'
  | 'modelWind'
  | 'rain'
  | 'visibility'
  | 'cloud'
  | 'temperature'
  | 'kp';

/** One factor against its limit. `value` and `limit` are in the units of `ForecastHour`. */
export interface Check {
  factor: Factor;
  /** `null` if the hour is evaluated without this factor. */
  verdict: Verdict | null;
  value: number | null;
  limit: number | null;
}

export interface FlightConditions {
  limits: DroneLimits | null;
  heightM: number;
  nowMs: number;
}

export interface HourAssessment {
  hour: ForecastHour;
  startMs: number;
  verdict: Verdict;
  checks: Record<Factor, Check>;
}

function checkWeatherCode(factor: Factor, code: number | null, noGoCodes: number[]): Check {
  if (code === null) return { factor, verdict: 'unknown', value: null, limit: null };
  return { factor, verdict: noGoCodes.includes(code) ? 'no_go' : 'go', value: code, limit: null };
}

function evaluateWind(windKmh: number | null, limitKmh: number | null): Verdict {
  if (windKmh === null || limitKmh === null) return 'unknown';
  if (windKmh > limitKmh) return 'no_go';
  return windKmh >= (limitKmh * CAUTION_WIND_PCT) / 100 ? 'caution' : 'go';
}

function checkWind(factor: Factor, value: number | null, limit: number | null): Check {
  return { factor, verdict: evaluateWind(value, limit), value, limit };
}

/** Applies only if the power-law `wind` is not already over the same limit. */
function checkModelWind(value: number | null, wind: Check): Check {
  const { limit } = wind;
  const isOverLimit = value !== null && limit !== null && value > limit;
  const verdict = isOverLimit && wind.verdict !== 'no_go' ? 'caution' : null;
  return { factor: 'modelWind', verdict, value, limit };
}

function checkRain(value: number | null, limits: DroneLimits | null): Check {
  const factor = 'rain';
  if (limits?.rainOk) return { factor, verdict: null, value, limit: null };
  if (value === null || !limits) return { factor, verdict: 'unknown', value, limit: null };
  return { factor, verdict: value > MAX_RAIN_MM ? 'no_go' : 'go', value, limit: MAX_RAIN_MM };
}

function checkVisibility(value: number | null): Check {
  const factor = 'visibility';
  const limit = MIN_VISIBILITY_KM;
  if (value === null) return { factor, verdict: 'unknown', value, limit };
  return { factor, verdict: value < limit ? 'no_go' : 'go', value, limit };
}

function checkCloud(value: number | null): Check {
  const factor = 'cloud';
  const limit = CAUTION_CLOUD_PCT;
  if (value === null) return { factor, verdict: 'unknown', value, limit };
  return { factor, verdict: value >= limit ? 'caution' : 'go', value, limit };
}

function checkTemperature(value: number | null, limits: DroneLimits | null): Check {
  const factor = 'temperature';
  if (value === null || !limits) return { factor, verdict: 'unknown', value, limit: null };
  if (value < limits.minTempC) return { factor, verdict: 'no_go', value, limit: limits.minTempC };
  if (value > limits.maxTempC) return { factor, verdict: 'no_go', value, limit: limits.maxTempC };
  return { factor, verdict: 'go', value, limit: null };
}

/** Kp is forecast for about three days, so only the current hour is expected to have a value. */
function checkKp(kp: number | null, hasHourStarted: boolean): Check {
  const factor = 'kp';
  const limit = NO_GO_KP;
  if (kp === null)
    return { factor, verdict: hasHourStarted ? 'caution' : null, value: null, limit };
  // Kp moves in thirds. Rounding assigns 6.33 and 6.67 as NOAA's storm levels do.
  const value = Math.round(kp);
  if (value >= NO_GO_KP) return { factor, verdict: 'no_go', value, limit };
  return { factor, verdict: value >= CAUTION_KP ? 'caution' : 'go', value, limit };
}

export function assessHour(hour: ForecastHour, conditions: FlightConditions): HourAssessment {
  const { limits, heightM, nowMs } = conditions;
  const startMs = Date.parse(hour.time);
  const maxWindKmh = limits?.maxWindKmh ?? null;
  const wind = checkWind('wind', scaleWindToHeight(hour.windKmh, heightM), maxWindKmh);
  const checks: Record<Factor, Check> = {
    thunderstorm: checkWeatherCode('thunderstorm', hour.weatherCode, THUNDERSTORM_CODES),
    freezingPrecipitation: checkWeatherCode(
      'freezingPrecipitation',
      hour.weatherCode,
      FREEZING_PRECIPITATION_CODES,
    ),
    wind,
    gust: checkWind('gust', scaleWindToHeight(hour.gustKmh, heightM), limits?.maxGustKmh ?? null),
    modelWind: checkModelWind(interpolateModelWind(hour, heightM), wind),
    rain: checkRain(hour.precipMm, limits),
    visibility: checkVisibility(hour.visKm),
    cloud: checkCloud(hour.cloudPct),
    temperature: checkTemperature(hour.tempC, limits),
    kp: checkKp(hour.kp, startMs <= nowMs),
  };
  const verdicts = Object.values(checks).map((check) => check.verdict);
  const verdict = VERDICT_PRECEDENCE.find((candidate) => verdicts.includes(candidate)) ?? 'go';
  return { hour, startMs, verdict, checks };
}

export function listChecksWithVerdict(assessment: HourAssessment, verdict: Verdict): Check[] {
  return Object.values(assessment.checks).filter((check) => check.verdict === verdict);
}
