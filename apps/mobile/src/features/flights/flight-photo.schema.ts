import { isoInstantSchema } from '@hoverbook/core/time';
import { z } from 'zod';
import { defineCollection } from '../../storage/collection-definition';
import { recordFields } from '../../storage/record.schema';

export const MAX_PHOTOS_PER_FLIGHT = 10;

const flightPhotoSchema = z.object({
  ...recordFields,
  flightId: z.string(),
  /** Relative to the document directory, whose absolute path changes between iOS updates. */
  localUri: z.string().regex(/^photos\/[\w-]+\.jpg$/),
  remoteUrl: z.string().nullable(),
  takenAt: isoInstantSchema,
});

export type FlightPhoto = z.infer<typeof flightPhotoSchema>;

export const flightPhotoCollection = defineCollection({
  name: 'flightPhotos',
  schema: flightPhotoSchema,
  listFilePaths: (photo) => [photo.localUri],
});
