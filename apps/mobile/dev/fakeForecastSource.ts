import {
  type ForecastSource,
  KP_BIN_DURATION_MS,
  type KpBin,
  type SiteWeather,
  type SunTimes,
  type WeatherHour,
} from '@hoverbook/core/forecast';
import type { Coordinates } from '@hoverbook/core/geodesy';
import {
  DAY_MS,
  fromWallClockMs,
  HOUR_MS,
  toIsoInstant,
  toLocalDate,
  toWallClockMs,
} from '@hoverbook/core/time';
import { getPosition, getTimes } from 'suncalc';
import { findTimeZone } from '../src/features/locations/time-zone.rules';
import type { FakeEnvironment } from './fake-modes';

const FORECAST_DAY_COUNT = 8;
const KP_DAY_COUNT = 3;
/** The apparent altitude of the sun's centre when its upper limb touches the horizon. */
const SUNSET_ALTITUDE_DEG = -0.3;

interface DayProfile {
  /** Each pair holds the value far from `peakHour` and the value at it. */
  windKmh: [number, number];
  cloudPct: [number, number];
  peakHour: number;
  maxTempC: number;
  /** Replaces values from `fromHour` up to, and not including, `toHour`. */
  event?: { fromHour: number; toHour: number; values: Partial<WeatherHour> };
}

const SHOWERS = { precipMm: 0.8, precipProbabilityPct: 75, visKm: 9, weatherCode: 80 };
const THUNDERSTORM = { precipMm: 4.6, precipProbabilityPct: 90, visKm: 4.2, weatherCode: 95 };
const FOG = { visKm: 0.4, cloudPct: 100, humidityPct: 99, weatherCode: 45 };

const CALM_DAY: DayProfile = { windKmh: [5, 12], cloudPct: [5, 25], peakHour: 15, maxTempC: 17 };

/** Sunday first. One week contains every verdict. */
const PROFILE_BY_WEEKDAY: DayProfile[] = [
  { ...CALM_DAY, event: { fromHour: 16, toHour: 18, values: { visKm: null } } },
  { windKmh: [7, 16], cloudPct: [30, 70], peakHour: 16, maxTempC: 15 },
  {
    windKmh: [9, 26],
    cloudPct: [5, 85],
    peakHour: 15.4,
    maxTempC: 15,
    event: { fromHour: 15, toHour: 16, values: SHOWERS },
  },
  CALM_DAY,
  { windKmh: [6, 14], cloudPct: [40, 98], peakHour: 17, maxTempC: 16 },
  {
    windKmh: [14, 34],
    cloudPct: [70, 100],
    peakHour: 14,
    maxTempC: 12,
    event: { fromHour: 13, toHour: 17, values: THUNDERSTORM },
  },
  { ...CALM_DAY, maxTempC: 13, event: { fromHour: 5, toHour: 11, values: FOG } },
];

/** Sunday first. Thursday has a minor geomagnetic storm. */
const PEAK_KP_BY_WEEKDAY = [2, 2.33, 3, 2.67, 5.33, 4, 2.33];

function generateHour(startMs: number, { lat, lon }: Coordinates, timeZone: string): WeatherHour {
  const wallClock = new Date(toWallClockMs(startMs, timeZone));
  const hourOfDay = wallClock.getUTCHours();
  const profile = PROFILE_BY_WEEKDAY[wallClock.getUTCDay()] ?? CALM_DAY;
  const { event } = profile;
  const peakWeight = Math.exp(-(((hourOfDay - profile.peakHour) / 3) ** 2));
  const interpolatePeak = ([base, peak]: [number, number]): number =>
    Math.round(base + (peak - base) * peakWeight);
  const warmth = (1 + Math.cos(((hourOfDay - 15) / 12) * Math.PI)) / 2;
  const windKmh = interpolatePeak(profile.windKmh);
  const isSunDown = (instantMs: number): boolean =>
    getPosition(new Date(instantMs), lat, lon).altitude < SUNSET_ALTITUDE_DEG;

  return {
    time: toIsoInstant(startMs),
    windKmh,
    gustKmh: Math.round(windKmh * 1.1 + 5),
    wind80mKmh: Math.round(windKmh * 1.35),
    wind120mKmh: Math.round(windKmh * 1.45),
    windDirectionDeg: (120 + wallClock.getUTCDay() * 40 + hourOfDay * 3) % 360,
    precipMm: 0,
    precipProbabilityPct: Math.max(0, interpolatePeak(profile.cloudPct) - 60),
    visKm: interpolatePeak([24, 18]),
    cloudPct: interpolatePeak(profile.cloudPct),
    tempC: Math.round(profile.maxTempC - 8 * (1 - warmth)),
    humidityPct: Math.round(80 - 35 * warmth),
    weatherCode: 1,
    isNight: isSunDown(startMs) && isSunDown(startMs + HOUR_MS),
    ...(event && hourOfDay >= event.fromHour && hourOfDay < event.toHour ? event.values : {}),
  };
}

function generateSunTimes(noonMs: number, { lat, lon }: Coordinates, timeZone: string): SunTimes {
  const { sunrise, sunset } = getTimes(new Date(noonMs), lat, lon);
  return {
    date: toLocalDate(noonMs, timeZone),
    sunriseAt: sunrise?.toISOString() ?? null,
    sunsetAt: sunset?.toISOString() ?? null,
  };
}

function generateWeather(coordinates: Coordinates, nowMs: number): SiteWeather {
  const timeZone = findTimeZone(coordinates);
  const midnightMs = fromWallClockMs(Date.parse(toLocalDate(nowMs, timeZone)), timeZone);
  return {
    timeZone,
    elevationM: 651,
    hours: Array.from({ length: FORECAST_DAY_COUNT * 24 }, (_, index) =>
      generateHour(midnightMs + index * HOUR_MS, coordinates, timeZone),
    ),
    sunTimes: Array.from({ length: FORECAST_DAY_COUNT }, (_, index) =>
      generateSunTimes(midnightMs + (index + 0.5) * DAY_MS, coordinates, timeZone),
    ),
  };
}

function generateKpBins(nowMs: number): KpBin[] {
  const midnightMs = Math.floor(nowMs / DAY_MS) * DAY_MS;
  return Array.from({ length: (KP_DAY_COUNT * DAY_MS) / KP_BIN_DURATION_MS }, (_, index) => {
    const start = new Date(midnightMs + index * KP_BIN_DURATION_MS);
    const peakKp = PEAK_KP_BY_WEEKDAY[start.getUTCDay()] ?? 2;
    return { time: start.toISOString(), kp: start.getUTCHours() >= 12 ? peakKp : 1.67 };
  });
}

/** The weather depends only on the weekday and the hour at the site, so it is reproducible. */
export function createFakeForecastSource({ modes, getNowMs }: FakeEnvironment): ForecastSource {
  return {
    async fetchWeather(coordinates) {
      await modes.simulateCall('weather');
      return generateWeather(coordinates, getNowMs());
    },
    async fetchKpBins() {
      await modes.simulateCall('kp');
      return generateKpBins(getNowMs());
    },
  };
}
