import { isoInstantSchema } from '@hoverbook/core/time';
import { VERDICTS } from '@hoverbook/core/verdict';
import { ZONE_TYPES } from '@hoverbook/core/zone-type';
import { z } from 'zod';

const measurementSchema = z.number().nullable();

/** The forecast for the hour of take-off. Wind and gust are at `heightM` unless named otherwise. */
export const weatherSnapshotSchema = z.object({
  verdict: z.enum(VERDICTS),
  heightM: z.number(),
  windKmh: measurementSchema,
  gustKmh: measurementSchema,
  wind10mKmh: measurementSchema,
  /** The direction that the wind comes from. */
  windDirectionDeg: measurementSchema,
  precipMm: measurementSchema,
  visKm: measurementSchema,
  cloudPct: measurementSchema,
  tempC: measurementSchema,
  humidityPct: measurementSchema,
  kp: measurementSchema,
  fetchedAt: isoInstantSchema,
});

/** The zone query at take-off. Types outside `coveredTypes` were not checked. */
export const zoneSnapshotSchema = z.object({
  /** Nearest first; `distanceM` is 0 inside a zone. */
  restrictions: z.array(
    z.object({
      name: z.string(),
      type: z.enum(ZONE_TYPES),
      distanceM: z.number(),
      ruleRef: z.string(),
    }),
  ),
  coveredTypes: z.array(z.enum(ZONE_TYPES)),
  /** YYYY-MM-DD of the oldest source that was queried. */
  dataDate: z.string().nullable(),
});

/** What the pilot confirmed before taking off regardless. */
export const briefingWarningSchema = z.enum(['weather_no_go', 'checklist_incomplete']);

export type WeatherSnapshot = z.infer<typeof weatherSnapshotSchema>;
export type ZoneSnapshot = z.infer<typeof zoneSnapshotSchema>;
export type BriefingWarning = z.infer<typeof briefingWarningSchema>;
