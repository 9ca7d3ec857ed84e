import { SECOND_MS, toIsoInstant } from '@hoverbook/core/time';
import { z } from 'zod';
import { flagSchema } from '../moodle/moodle.client';

const moduleFileSchema = z.object({
  filename: z.string(),
  filepath: z.string().nullish(),
  filesize: z.int().default(0),
  fileurl: z.string().nullish(),
  mimetype: z.string().nullish(),
});

const availabilityFields = {
  uservisible: flagSchema.default(true),
  availabilityinfo: z.string().nullish(),
};

const moduleSchema = z.object({
  /** The course module id, which is the lesson's id. */
  id: z.int(),
  instance: z.int(),
  modname: z.string(),
  name: z.string(),
  url: z.string().nullish(),
  description: z.string().nullish(),
  ...availabilityFields,
  completion: z.int().default(0),
  completiondata: z.object({ state: z.int(), isoverallcomplete: flagSchema.optional() }).optional(),
  dates: z.array(z.object({ dataid: z.string().nullish(), timestamp: z.int() })).default([]),
  contents: z.array(moduleFileSchema).default([]),
});

export const sectionsSchema = z.array(
  z.object({
    id: z.int(),
    name: z.string(),
    ...availabilityFields,
    component: z.string().nullish(),
    itemid: z.int().nullish(),
    modules: z.array(moduleSchema),
  }),
);

export type MoodleModule = z.infer<typeof moduleSchema>;
export type MoodleSection = z.infer<typeof sectionsSchema>[number];

export function convertTimestamp(epochS: number): string {
  return toIsoInstant(epochS * SECOND_MS);
}
