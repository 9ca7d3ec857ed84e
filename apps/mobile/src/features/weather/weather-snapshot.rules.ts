import type { WeatherSnapshot } from '../flights/snapshot.schema';
import { findHourAt } from './forecast.rules';
import type { Forecast } from './forecast.schema';
import { assessHour, type FlightConditions } from './verdict.rules';

function roundToTenth(value: number | null): number | null {
  return value === null ? null : Math.round(value * 10) / 10;
}

/** Returns `null` if `forecast` does not cover `conditions.nowMs`. */
export function createWeatherSnapshot(
  forecast: Forecast,
  conditions: FlightConditions,
): WeatherSnapshot | null {
  const hour = findHourAt(forecast, conditions.nowMs);
  if (!hour) return null;
  const { verdict, checks } = assessHour(hour, conditions);
  return {
    verdict,
    heightM: conditions.heightM,
    windKmh: roundToTenth(checks.wind.value),
    gustKmh: roundToTenth(checks.gust.value),
    wind10mKmh: hour.windKmh,
    windDirectionDeg: hour.windDirectionDeg,
    precipMm: hour.precipMm,
    visKm: hour.visKm,
    cloudPct: hour.cloudPct,
    tempC: hour.tempC,
    humidityPct: hour.humidityPct,
    kp: checks.kp.value,
    fetchedAt: forecast.fetchedAt,
  };
}
