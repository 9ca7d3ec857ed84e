import { z } from 'zod';
import { defineCollection } from '../../storage/collection-definition';
import { type RecordContent, recordFields } from '../../storage/record.schema';

/** A logbook has one profile. Its id is fixed, so that two devices merge it. */
export const PILOT_PROFILE_ID = 'pilot';

const pilotProfileSchema = z.object({
  ...recordFields,
  name: z.string(),
  operatorNumber: z.string(),
  certificateNumber: z.string(),
  /** Flight time from before the first flight in this logbook. */
  priorFlightMin: z.int().min(0),
});

export type PilotProfile = RecordContent<z.infer<typeof pilotProfileSchema>>;

export const EMPTY_PILOT_PROFILE: PilotProfile = {
  name: '',
  operatorNumber: '',
  certificateNumber: '',
  priorFlightMin: 0,
};

export const pilotProfileCollection = defineCollection({
  name: 'pilotProfiles',
  schema: pilotProfileSchema,
});
