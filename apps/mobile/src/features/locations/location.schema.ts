import { isoInstantSchema } from '@hoverbook/core/time';
import { z } from 'zod';
import { defineStoredValue } from '../../storage/stored-value';

export const namedLocationSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  name: z.string(),
});

export type NamedLocation = z.infer<typeof namedLocationSchema>;

/** A pin without a name is named after a saved site or the nearest town when it is shown. */
const pinSchema = namedLocationSchema.extend({ name: z.string().nullable() });

export type Pin = z.infer<typeof pinSchema>;

const locationSelectionSchema = z.object({
  /** The last pin. It outlives its selection, as the fallback for a missing GPS position. */
  pin: pinSchema.nullable(),
  /** `null` while GPS is selected. */
  pinnedAt: isoInstantSchema.nullable(),
});

export type LocationSelection = z.infer<typeof locationSelectionSchema>;

export const locationSelectionValue = defineStoredValue({
  key: 'locationSelection',
  area: 'records',
  schema: locationSelectionSchema,
  defaultValue: { pin: null, pinnedAt: null },
});
