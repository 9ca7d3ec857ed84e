import { siteWeatherSchema, weatherHourSchema } from '@hoverbook/core/forecast';
import { isoInstantSchema } from '@hoverbook/core/time';
import { z } from 'zod';

const forecastHourSchema = weatherHourSchema.extend({
  /** In thirds, as published. `null` beyond the Kp forecast, or if that could not be fetched. */
  kp: z.number().nullable(),
});

export const forecastSchema = siteWeatherSchema.extend({
  locationKey: z.string(),
  fetchedAt: isoInstantSchema,
  hours: z.array(forecastHourSchema),
});

export type ForecastHour = z.infer<typeof forecastHourSchema>;
export type Forecast = z.infer<typeof forecastSchema>;
