import { isoInstantSchema } from '@hoverbook/core/time';
import { z } from 'zod';
import { defineCollection } from '../../storage/collection-definition';
import { recordFields } from '../../storage/record.schema';
import {
  briefingWarningSchema,
  weatherSnapshotSchema,
  zoneSnapshotSchema,
} from './snapshot.schema';

export const OPERATION_TYPES = ['open', 'specific', 'agro', 'training'] as const;
export type OperationType = (typeof OPERATION_TYPES)[number];

const flightSchema = z
  .object({
    ...recordFields,
    droneId: z.string(),
    status: z.enum(['in_progress', 'completed']),
    startAt: isoInstantSchema,
    /** Set on an in-progress flight between the end swipe and the saved closing form. */
    endAt: isoInstantSchema.nullable(),
    durationMin: z.int().min(0),
    /** `null` for a flight from a log without a GPS fix. */
    lat: z.number().nullable(),
    lon: z.number().nullable(),
    placeName: z.string(),
    /** The IANA time zone of the site. */
    timeZone: z.string(),
    operationType: z.enum(OPERATION_TYPES),
    remarks: z.string(),
    batteries: z.int().min(0),
    weatherSnapshot: weatherSnapshotSchema.nullable(),
    zoneSnapshot: zoneSnapshotSchema.nullable(),
    acknowledgedWarnings: z.array(briefingWarningSchema),
    checklistRunIds: z.array(z.string()),
    riskAssessmentId: z.string().nullable(),
    logImportId: z.string().nullable(),
  })
  .refine(
    ({ status, startAt, endAt }) => (endAt === null ? status === 'in_progress' : endAt >= startAt),
    'endAt must not be before startAt, and is required when status is "completed"',
  );

export type Flight = z.infer<typeof flightSchema>;

export const flightCollection = defineCollection({ name: 'flights', schema: flightSchema });
