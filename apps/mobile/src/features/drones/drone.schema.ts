import { isoInstantSchema } from '@hoverbook/core/time';
import { z } from 'zod';
import { defineCollection } from '../../storage/collection-definition';
import { recordFields } from '../../storage/record.schema';
import { defineStoredValue } from '../../storage/stored-value';

/** Class identification labels of Regulation (EU) 2019/945. */
export const CLASS_MARKS = ['C0', 'C1', 'C2', 'C3', 'C4', 'C5', 'C6'] as const;
export type ClassMark = (typeof CLASS_MARKS)[number];

const droneSchema = z.object({
  ...recordFields,
  name: z.string(),
  model: z.string(),
  serialNumber: z.string(),
  classMark: z.enum(CLASS_MARKS).nullable(),
  weightG: z.int(),
  maxWindKmh: z.int(),
  maxGustKmh: z.int(),
  minTempC: z.int(),
  maxTempC: z.int(),
  rainOk: z.boolean(),
  archived: z.boolean(),
  createdAt: isoInstantSchema,
});

export type Drone = z.infer<typeof droneSchema>;

export const droneCollection = defineCollection({ name: 'drones', schema: droneSchema });

export const activeDroneIdValue = defineStoredValue({
  key: 'activeDroneId',
  area: 'records',
  schema: z.string().nullable(),
  defaultValue: null,
});
