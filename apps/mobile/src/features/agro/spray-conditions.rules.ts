import type { WeatherSnapshot } from '../flights/snapshot.schema';
import { CONDITION_NAMES, type ConditionName, type SprayConditions } from './agro-report.schema';

/** 3 m/s, above which Real Decreto 1311/2012, article 31.4, says to avoid treatments. */
export const SPRAY_WIND_LIMIT_KMH = 10.8;
const CALM_WIND_KMH = 3;
const STRONG_WIND_KMH = 15;
const UNSUITABLE_WIND_KMH = 20;

const MIN_PREFERRED_DELTA_T_C = 2;
const MAX_PREFERRED_DELTA_T_C = 8;
const MAX_MARGINAL_DELTA_T_C = 10;
export const MAX_SPRAY_TEMP_C = 28;

const TONE_BY_FINDING = {
  wind_unknown: 'neutral',
  wind_calm: 'warning',
  wind_above_limit: 'warning',
  wind_strong: 'danger',
  wind_unsuitable: 'danger',
  delta_t_unknown: 'neutral',
  delta_t_low: 'warning',
  delta_t_marginal: 'warning',
  delta_t_high: 'danger',
  temperature_high: 'warning',
  within_guidance: 'success',
} as const;

type DriftFindingKind = keyof typeof TONE_BY_FINDING;

export interface DriftFinding {
  kind: DriftFindingKind;
  tone: (typeof TONE_BY_FINDING)[DriftFindingKind];
}

export type DriftConditions = Pick<SprayConditions, 'windKmh' | 'tempC' | 'humidityPct'>;

/** Stull (2011), doi:10.1175/JAMC-D-11-0143.1. Valid for 5 to 99 % and −20 to 50 °C. */
function calculateWetBulbC(tempC: number, humidityPct: number): number {
  return (
    tempC * Math.atan(0.151977 * Math.sqrt(humidityPct + 8.313659)) +
    Math.atan(tempC + humidityPct) -
    Math.atan(humidityPct - 1.676331) +
    0.00391838 * humidityPct ** 1.5 * Math.atan(0.023101 * humidityPct) -
    4.686035
  );
}

/**
 * Returns the dry-bulb minus the wet-bulb temperature to one decimal, or `null` if an input is
 * unknown or outside the range of the formula.
 */
export function calculateDeltaTC({ tempC, humidityPct }: DriftConditions): number | null {
  if (tempC === null || humidityPct === null) return null;
  if (tempC < -20 || tempC > 50 || humidityPct < 5 || humidityPct > 100) return null;
  // In saturated air, both temperatures are equal by definition.
  if (humidityPct > 99) return 0;
  return Math.max(0, Number((tempC - calculateWetBulbC(tempC, humidityPct)).toFixed(1)));
}

function rateWind(windKmh: number | null): DriftFindingKind | null {
  if (windKmh === null) return 'wind_unknown';
  if (windKmh > UNSUITABLE_WIND_KMH) return 'wind_unsuitable';
  if (windKmh > STRONG_WIND_KMH) return 'wind_strong';
  if (windKmh > SPRAY_WIND_LIMIT_KMH) return 'wind_above_limit';
  return windKmh < CALM_WIND_KMH ? 'wind_calm' : null;
}

function rateDeltaT(deltaTC: number | null): DriftFindingKind | null {
  if (deltaTC === null) return 'delta_t_unknown';
  if (deltaTC > MAX_MARGINAL_DELTA_T_C) return 'delta_t_high';
  if (deltaTC > MAX_PREFERRED_DELTA_T_C) return 'delta_t_marginal';
  return deltaTC < MIN_PREFERRED_DELTA_T_C ? 'delta_t_low' : null;
}

function rateTemperature(tempC: number | null): DriftFindingKind | null {
  return tempC !== null && tempC > MAX_SPRAY_TEMP_C ? 'temperature_high' : null;
}

/** Returns at least one finding. `within_guidance` requires every input to be known. */
export function assessDrift(conditions: DriftConditions): DriftFinding[] {
  const kinds = [
    rateWind(conditions.windKmh),
    rateDeltaT(calculateDeltaTC(conditions)),
    rateTemperature(conditions.tempC),
  ].filter((kind) => kind !== null);
  if (kinds.length === 0) kinds.push('within_guidance');
  return kinds.map((kind) => ({ kind, tone: TONE_BY_FINDING[kind] }));
}

/** Uses the wind at 10 m, because the snapshot's `windKmh` is scaled to the flight height. */
export function getForecastConditions(snapshot: WeatherSnapshot | null): SprayConditions {
  const humidityPct = snapshot?.humidityPct ?? null;
  const values = {
    windKmh: snapshot?.wind10mKmh ?? null,
    windDirectionDeg: snapshot?.windDirectionDeg ?? null,
    tempC: snapshot?.tempC ?? null,
    humidityPct: humidityPct === null ? null : Math.round(humidityPct),
  };
  const forecastConditionNames = CONDITION_NAMES.filter((name) => values[name] !== null);
  return { ...values, forecastConditionNames };
}

export function getConditionSource(
  conditions: SprayConditions,
  name: ConditionName,
): 'forecast' | 'measured' | 'unknown' {
  if (conditions[name] === null) return 'unknown';
  return conditions.forecastConditionNames.includes(name) ? 'forecast' : 'measured';
}
