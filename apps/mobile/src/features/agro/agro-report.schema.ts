import { isoInstantSchema } from '@hoverbook/core/time';
import { z } from 'zod';
import { defineCollection } from '../../storage/collection-definition';
import { recordFields } from '../../storage/record.schema';

export const QUANTITY_UNITS = ['L', 'kg'] as const;
export type QuantityUnit = (typeof QUANTITY_UNITS)[number];

export const CONDITION_NAMES = ['windKmh', 'windDirectionDeg', 'tempC', 'humidityPct'] as const;
export type ConditionName = (typeof CONDITION_NAMES)[number];

const plotFields = {
  name: z.string(),
  ha: z.number().positive(),
  /** The land unit of the geospatial aid application; in Spain, the SIGPAC reference. */
  reference: z.string(),
};

/** The dose is that of the report's `product`. */
const plotSchema = z.union([
  z.object({ ...plotFields, doseLHa: z.number().positive() }),
  z.object({ ...plotFields, doseKgHa: z.number().positive() }),
]);

/** Applied at the same dose on every plot. */
const additionalProductSchema = z.object({
  name: z.string(),
  authorizationNumber: z.string(),
  dosePerHa: z.number().positive(),
  unit: z.enum(QUANTITY_UNITS),
});

/** What an application record states about one flight. */
export const flightSnapshotSchema = z.object({
  id: z.string(),
  startAt: isoInstantSchema,
  endAt: isoInstantSchema.nullable(),
  durationMin: z.int(),
  timeZone: z.string(),
  placeName: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  droneName: z.string(),
  droneSerialNumber: z.string(),
});

const conditionsSchema = z.object({
  /** Near the ground. A forecast value is the wind at 10 m. */
  windKmh: z.number().nullable(),
  /** The direction that the wind comes from. */
  windDirectionDeg: z.number().nullable(),
  tempC: z.number().nullable(),
  humidityPct: z.int().nullable(),
  /** The values that come from the forecast. The other known values were measured. */
  forecastConditionNames: z.array(z.enum(CONDITION_NAMES)),
});

const agroReportSchema = z.object({
  ...recordFields,
  ...conditionsSchema.shape,
  flightId: z.string(),
  additionalFlightIds: z.array(z.string()),
  /** One for each linked flight. It is the fallback for a flight that has been deleted. */
  flightSnapshots: z.array(flightSnapshotSchema).min(1),
  grower: z.string(),
  crop: z.string(),
  product: z.string(),
  plots: z.array(plotSchema).min(1),
  additionalProducts: z.array(additionalProductSchema),
  productAuthorizationNumber: z.string(),
  eppoCode: z.string(),
  bbchStage: z.int().nullable(),
  targetPest: z.string(),
  /** Litres of spray mixture, water included, per hectare. */
  sprayVolumeLHa: z.number().nullable(),
  applicatorLicence: z.string(),
  permitNumber: z.string(),
  remarks: z.string(),
});

export type AgroReport = z.infer<typeof agroReportSchema>;
export type Plot = z.infer<typeof plotSchema>;
export type FlightSnapshot = z.infer<typeof flightSnapshotSchema>;
export type SprayConditions = z.infer<typeof conditionsSchema>;

export const agroReportCollection = defineCollection({
  name: 'agroReports',
  schema: agroReportSchema,
});
