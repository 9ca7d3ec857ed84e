import { isoInstantSchema } from '@hoverbook/core/time';
import { z } from 'zod';
import { defineStoredValue } from '../../storage/stored-value';

/** Lets the cloud backup protect restored records from deletions that it receives later. */
export const restoreHistoryValue = defineStoredValue({
  key: 'restoreHistory',
  area: 'records',
  schema: z.array(
    z.object({
      collectionName: z.string(),
      recordIds: z.array(z.string()),
      restoredAt: isoInstantSchema,
      /** Whether the collection has been pulled from the cloud since `restoredAt`. */
      isPulled: z.boolean(),
    }),
  ),
  defaultValue: [],
});
