import { DISTANCE_UNITS, TEMPERATURE_UNITS, WIND_UNITS } from '@hoverbook/core/units';
import { z } from 'zod';
import { LANGUAGES } from '../../i18n/language';
import { defineStoredValue } from '../../storage/stored-value';

export const MIN_FLIGHT_HEIGHT_M = 10;
export const MAX_FLIGHT_HEIGHT_M = 120;
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;
export const APPEARANCE_SETTINGS = ['system', 'light', 'dark'] as const;

/** Each field falls back on its own, so one invalid value does not reset the others. */
export const settingsSchema = z.object({
  windUnit: z.enum(WIND_UNITS).catch('kmh'),
  distanceUnit: z.enum(DISTANCE_UNITS).catch('metric'),
  temperatureUnit: z.enum(TEMPERATURE_UNITS).catch('celsius'),
  defaultHeightM: z.number().min(MIN_FLIGHT_HEIGHT_M).max(MAX_FLIGHT_HEIGHT_M).catch(60),
  language: z.enum(LANGUAGE_SETTINGS).catch('system'),
  appearance: z.enum(APPEARANCE_SETTINGS).catch('system'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export const settingsValue = defineStoredValue({
  key: 'settings',
  area: 'records',
  schema: settingsSchema,
  defaultValue: DEFAULT_SETTINGS,
});
