import { z } from 'zod';
import { defineCollection } from '../../storage/collection-definition';
import { recordFields } from '../../storage/record.schema';
import { namedLocationSchema } from './location.schema';

const savedSiteSchema = z.object({ ...recordFields, ...namedLocationSchema.shape });

export type SavedSite = z.infer<typeof savedSiteSchema>;

export const savedSiteCollection = defineCollection({
  name: 'savedSites',
  schema: savedSiteSchema,
});
