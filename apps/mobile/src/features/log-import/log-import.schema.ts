import { isoInstantSchema } from '@hoverbook/core/time';
import { z } from 'zod';
import { defineCollection } from '../../storage/collection-definition';
import { recordFields } from '../../storage/record.schema';

export const MAX_OUTLINE_POINT_COUNT = 64;

/** `encrypted` has a summary and no samples. `srt` covers one video, not the whole flight. */
const LOG_FORMATS = ['binary', 'encrypted', 'csv', 'srt'] as const;
export type LogFormat = (typeof LOG_FORMATS)[number];

const measurementSchema = z.number().nullable();

const logImportSchema = z.object({
  ...recordFields,
  flightId: z.string(),
  fileName: z.string(),
  format: z.enum(LOG_FORMATS),
  droneSerial: z.string().nullable(),
  startAt: isoInstantSchema,
  durationS: z.number().min(0),
  /** The first GPS fix. */
  lat: measurementSchema,
  lon: measurementSchema,
  distanceM: measurementSchema,
  /** Above take-off; `null` when `altitudeReference` is `sea_level`. */
  maxHeightM: measurementSchema,
  maxSpeedMs: measurementSchema,
  batteryStartPct: measurementSchema,
  batteryEndPct: measurementSchema,
  /** The datum of the samples' `altM`. */
  altitudeReference: z.enum(['take_off', 'sea_level']),
  isTruncated: z.boolean(),
  /** x0, y0, x1, y1, ... in the unit square, with y pointing south. Empty without a track. */
  outline: z.array(z.number().min(0).max(1)).max(2 * MAX_OUTLINE_POINT_COUNT),
  /** `null` for an encrypted log. Cloud backup omits the file, so it can be absent on a device. */
  samplesPath: z
    .string()
    .regex(/^logs\/[\w-]+\.bin$/)
    .nullable(),
  importedAt: isoInstantSchema,
});

export type LogImport = z.infer<typeof logImportSchema>;

export const logImportCollection = defineCollection({
  name: 'logImports',
  schema: logImportSchema,
  listFilePaths: (log) => (log.samplesPath === null ? [] : [log.samplesPath]),
});
