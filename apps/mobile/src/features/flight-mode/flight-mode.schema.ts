import { isoInstantSchema } from '@hoverbook/core/time';
import { z } from 'zod';
import { defineStoredValue } from '../../storage/stored-value';
import { OPERATION_TYPES } from '../flights/flight.schema';
import { namedLocationSchema } from '../locations/location.schema';

export const operationTypeValue = defineStoredValue({
  key: 'briefing/operationType',
  area: 'records',
  schema: z.enum(OPERATION_TYPES),
  defaultValue: 'open',
});

const assessmentSelectionSchema = z.object({ id: z.string(), selectedAt: isoInstantSchema });

export type AssessmentSelection = z.infer<typeof assessmentSelectionSchema>;

export const assessmentSelectionValue = defineStoredValue({
  key: 'briefing/assessment',
  area: 'records',
  schema: assessmentSelectionSchema.nullable(),
  defaultValue: null,
});

/** The `startAt` of a flight whose site is a fallback: neither a GPS fix nor the pilot's choice. */
export const unconfirmedSiteStartAtValue = defineStoredValue({
  key: 'flightMode/unconfirmedSiteStartAt',
  area: 'records',
  schema: isoInstantSchema.nullable(),
  defaultValue: null,
});

export const closingValuesSchema = z.object({
  endMs: z.number(),
  isLandingConfirmed: z.boolean(),
  /** The pilot's correction of the site. */
  correctedSite: namedLocationSchema.nullable(),
  placeName: z.string(),
  remarks: z.string(),
  batteries: z.int(),
});

export type ClosingValues = z.infer<typeof closingValuesSchema>;

export const closingDraftValue = defineStoredValue({
  key: 'flightMode/closingDraft',
  area: 'records',
  schema: z.object({ flightId: z.string(), values: closingValuesSchema }).nullable(),
  defaultValue: null,
});
