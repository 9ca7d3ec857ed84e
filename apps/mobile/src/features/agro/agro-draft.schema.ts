import { TEMPERATURE_UNITS, WIND_UNITS } from '@hoverbook/core/units';
import { z } from 'zod';
import { defineStoredValue } from '../../storage/stored-value';
import { CONDITION_NAMES, flightSnapshotSchema, QUANTITY_UNITS } from './agro-report.schema';

/** The values of the report form as typed. Number fields hold text. */
export const agroDraftSchema = z.object({
  /** Assigned when the form first opens, so that a repeated save replaces the same report. */
  reportId: z.string(),
  flightId: z.string(),
  flightSnapshots: z.array(flightSnapshotSchema).min(1),
  grower: z.string(),
  crop: z.string(),
  product: z.string(),
  unit: z.enum(QUANTITY_UNITS),
  plots: z.array(
    z.object({ name: z.string(), ha: z.string(), dosePerHa: z.string(), reference: z.string() }),
  ),
  additionalProducts: z.array(
    z.object({
      name: z.string(),
      authorizationNumber: z.string(),
      dosePerHa: z.string(),
      unit: z.enum(QUANTITY_UNITS),
    }),
  ),
  /** The draft keeps its units, so that a change of settings does not reinterpret its text. */
  windUnit: z.enum(WIND_UNITS),
  temperatureUnit: z.enum(TEMPERATURE_UNITS),
  wind: z.string(),
  windDirectionDeg: z.number().nullable(),
  temperature: z.string(),
  humidityPct: z.string(),
  forecastConditionNames: z.array(z.enum(CONDITION_NAMES)),
  productAuthorizationNumber: z.string(),
  eppoCode: z.string(),
  bbchStage: z.string(),
  targetPest: z.string(),
  sprayVolumeLHa: z.string(),
  applicatorLicence: z.string(),
  permitNumber: z.string(),
  remarks: z.string(),
});

export type AgroDraft = z.infer<typeof agroDraftSchema>;

export const agroDraftsValue = defineStoredValue({
  key: 'agroDrafts',
  area: 'records',
  schema: z.array(agroDraftSchema),
  defaultValue: [],
});
