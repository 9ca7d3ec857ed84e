import { z } from 'zod';
import type { Coordinates } from './geodesy';
import { HOUR_MS, isoInstantSchema } from './time';

const measurementSchema = z.number().nullable();

/** The weather from `time` to one hour later. Wind and gust are at 10 m unless named otherwise. */
export const weatherHourSchema = z.object({
  time: isoInstantSchema,
  windKmh: measurementSchema,
  gustKmh: measurementSchema,
  wind80mKmh: measurementSchema,
  wind120mKmh: measurementSchema,
  /** The direction that the wind comes from. */
  windDirectionDeg: measurementSchema,
  precipMm: measurementSchema,
  precipProbabilityPct: measurementSchema,
  visKm: measurementSchema,
  cloudPct: measurementSchema,
  tempC: measurementSchema,
  humidityPct: measurementSchema,
  /** A WMO weather interpretation code. */
  weatherCode: measurementSchema,
  /** The sun is below the horizon at both ends of the hour. */
  isNight: z.boolean(),
});

const sunTimesSchema = z.object({
  /** YYYY-MM-DD at the site. */
  date: z.string(),
  /** `null` during polar day and polar night, like `sunsetAt`. */
  sunriseAt: isoInstantSchema.nullable(),
  sunsetAt: isoInstantSchema.nullable(),
});

export const siteWeatherSchema = z.object({
  /** The IANA time zone of the site. */
  timeZone: z.string(),
  /** Terrain height above mean sea level. */
  elevationM: measurementSchema,
  /** Consecutive hours in ascending order. */
  hours: z.array(weatherHourSchema),
  sunTimes: z.array(sunTimesSchema),
});

export const KP_BIN_DURATION_MS = 3 * HOUR_MS;

/** The planetary K-index, in thirds, for the three hours that start at `time`. */
export const kpBinSchema = z.object({ time: isoInstantSchema, kp: z.number() });

export type WeatherHour = z.infer<typeof weatherHourSchema>;
export type SunTimes = z.infer<typeof sunTimesSchema>;
export type SiteWeather = z.infer<typeof siteWeatherSchema>;
export type KpBin = z.infer<typeof kpBinSchema>;

/** Each method rejects if its provider is unreachable or returns an unexpected body. */
export interface ForecastSource {
  fetchWeather(coordinates: Coordinates): Promise<SiteWeather>;
  fetchKpBins(): Promise<KpBin[]>;
}
