import type { ForecastSource, SiteWeather, SunTimes, WeatherHour } from '@hoverbook/core/forecast';
import { DAY_MS, SECOND_MS, toIsoInstant } from '@hoverbook/core/time';
import { isSupportedTimeZone } from '@hoverbook/core/time-zone';
import { z } from 'zod';
import { createForecastHttpClient } from './forecast-http.client';

const FREE_BASE_URL = 'https://api.open-meteo.com';
const CUSTOMER_BASE_URL = 'https://customer-api.open-meteo.com';
const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
/** The eighth day supplies the timestamp that ends the last hour of the seventh. */
const REQUESTED_DAY_COUNT = 8;

export interface OpenMeteoOptions {
  /** Defaults to the customer endpoint if `apiKey` is set, and to the free endpoint otherwise. */
  baseUrl?: string | null;
  apiKey?: string | null;
}

/** Any element can be `null` in a successful response. An absent series is wholly unknown. */
const seriesSchema = z.array(z.number().nullable()).default([]);

const hourlySeriesFields = {
  wind_speed_10m: seriesSchema,
  wind_direction_10m: seriesSchema,
  wind_gusts_10m: seriesSchema,
  wind_speed_80m: seriesSchema,
  wind_speed_120m: seriesSchema,
  precipitation: seriesSchema,
  precipitation_probability: seriesSchema,
  visibility: seriesSchema,
  cloud_cover: seriesSchema,
  temperature_2m: seriesSchema,
  relative_humidity_2m: seriesSchema,
  weather_code: seriesSchema,
  is_day: seriesSchema,
};

const responseSchema = z.object({
  timezone: z.string().refine(isSupportedTimeZone, 'Expected a supported IANA time zone'),
  utc_offset_seconds: z.number(),
  elevation: z.number().nullable().default(null),
  hourly_units: z.object({
    wind_speed_10m: createUnitSchema('km/h'),
    precipitation: createUnitSchema('mm'),
    visibility: createUnitSchema('m'),
    temperature_2m: createUnitSchema('°C'),
  }),
  hourly: z.object({ time: z.array(z.number()).min(1), ...hourlySeriesFields }),
  daily: z.object({ time: z.array(z.number()), sunrise: seriesSchema, sunset: seriesSchema }),
});

type OpenMeteoResponse = z.infer<typeof responseSchema>;

/** The server names the unit "undefined" for a series that the weather model lacks. */
function createUnitSchema(unit: string): z.ZodType<string | undefined> {
  return z.literal([unit, 'undefined']).optional();
}

function convertEpochSeconds(epochS: number): string {
  return toIsoInstant(epochS * SECOND_MS);
}

function readHours({ hourly }: OpenMeteoResponse): WeatherHour[] {
  return hourly.time.map((epochS, startIndex) => {
    // Gust, precipitation and the precipitation codes describe the hour before their timestamp.
    const endIndex = startIndex + 1;
    const visibilityM = hourly.visibility[startIndex] ?? null;
    return {
      time: convertEpochSeconds(epochS),
      windKmh: hourly.wind_speed_10m[startIndex] ?? null,
      gustKmh: hourly.wind_gusts_10m[endIndex] ?? null,
      wind80mKmh: hourly.wind_speed_80m[startIndex] ?? null,
      wind120mKmh: hourly.wind_speed_120m[startIndex] ?? null,
      windDirectionDeg: hourly.wind_direction_10m[startIndex] ?? null,
      precipMm: hourly.precipitation[endIndex] ?? null,
      precipProbabilityPct: hourly.precipitation_probability[endIndex] ?? null,
      visKm: visibilityM === null ? null : visibilityM / 1000,
      cloudPct: hourly.cloud_cover[startIndex] ?? null,
      tempC: hourly.temperature_2m[startIndex] ?? null,
      humidityPct: hourly.relative_humidity_2m[startIndex] ?? null,
      weatherCode: hourly.weather_code[endIndex] ?? null,
      isNight: hourly.is_day[startIndex] === 0 && hourly.is_day[endIndex] !== 1,
    };
  });
}

function readSunTimes({ daily, utc_offset_seconds: utcOffsetS }: OpenMeteoResponse): SunTimes[] {
  return daily.time.map((epochS, index) => {
    // The server applies one offset to every day, also to those after a DST transition.
    const date = convertEpochSeconds(epochS + utcOffsetS).slice(0, 10);
    const sunriseS = daily.sunrise[index] ?? null;
    const sunsetS = daily.sunset[index] ?? null;
    // The two are equal during polar night and 24 hours apart during polar day.
    if (
      sunriseS === null ||
      sunsetS === null ||
      ((sunsetS - sunriseS) * SECOND_MS) % DAY_MS === 0
    ) {
      return { date, sunriseAt: null, sunsetAt: null };
    }
    return {
      date,
      sunriseAt: convertEpochSeconds(sunriseS),
      sunsetAt: convertEpochSeconds(sunsetS),
    };
  });
}

/** Throws a `ZodError` unless `body` has metric units and Unix timestamps. */
export function parseOpenMeteoResponse(body: unknown): SiteWeather {
  const response = responseSchema.parse(body);
  return {
    timeZone: response.timezone,
    elevationM: response.elevation,
    hours: readHours(response),
    sunTimes: readSunTimes(response),
  };
}

export function createOpenMeteoClient({
  baseUrl,
  apiKey,
}: OpenMeteoOptions): Pick<ForecastSource, 'fetchWeather'> {
  const defaultBaseUrl = apiKey ? CUSTOMER_BASE_URL : FREE_BASE_URL;
  const httpClient = createForecastHttpClient(baseUrl || defaultBaseUrl, REQUEST_TIMEOUT_MS);
  return {
    async fetchWeather({ lat, lon }) {
      const response = await httpClient.get<unknown>('/v1/forecast', {
        params: {
          latitude: lat,
          longitude: lon,
          hourly: Object.keys(hourlySeriesFields).join(','),
          daily: 'sunrise,sunset',
          timezone: 'auto',
          // The default ISO format is one hour wrong after a DST transition.
          timeformat: 'unixtime',
          forecast_days: REQUESTED_DAY_COUNT,
          apikey: apiKey || undefined,
        },
      });
      return parseOpenMeteoResponse(response.data);
    },
  };
}
