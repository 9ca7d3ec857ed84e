import { z } from 'zod';
import { defineStoredValue } from '../../storage/stored-value';
import { hazardSchema } from './matrix/hazard.schema';
import { soraFormValuesSchema } from './sora/sora.schema';
import { SORA_STEPS } from './sora/sora-steps.rules';

const commonFields = {
  /** The assessment that the draft edits, or the id reserved for a new one. */
  assessmentId: z.string(),
  /** The id reserved for the copy that is saved if a flight uses `assessmentId`. */
  copyId: z.string(),
  name: z.string(),
};

const matrixDraftSchema = z.object({
  ...commonFields,
  kind: z.literal('matrix'),
  hazards: z.array(hazardSchema),
});

const soraDraftSchema = z.object({
  ...commonFields,
  kind: z.literal('sora'),
  step: z.enum(SORA_STEPS),
  values: soraFormValuesSchema,
});

export type MatrixDraft = z.infer<typeof matrixDraftSchema>;
export type SoraDraft = z.infer<typeof soraDraftSchema>;
export type AssessmentDraft = MatrixDraft | SoraDraft;

/** At most one draft per `assessmentId`, most recently changed first. */
export const assessmentDraftsValue = defineStoredValue<AssessmentDraft[]>({
  key: 'riskAssessmentDrafts',
  area: 'records',
  schema: z.array(z.discriminatedUnion('kind', [matrixDraftSchema, soraDraftSchema])),
  defaultValue: [],
});
