import { isoInstantSchema } from '@hoverbook/core/time';
import { z } from 'zod';
import { defineCollection } from '../../storage/collection-definition';
import { recordFields } from '../../storage/record.schema';
import { hazardSchema, MATRIX_METHOD_VERSION } from './matrix/hazard.schema';
import { ARCS, SAILS, SORA_METHOD_VERSION, soraAnswersSchema } from './sora/sora.schema';

const commonFields = {
  ...recordFields,
  name: z.string(),
  /** Not offered for new flights, and kept for the flights that use it. */
  archived: z.boolean(),
  createdAt: isoInstantSchema,
  /** When the hazards or answers were last saved. Renaming and archiving leave it unchanged. */
  assessedAt: isoInstantSchema,
  /** Empty in a SORA. */
  hazards: z.array(hazardSchema),
  /** The five classes are `null` in a matrix. In a SORA, `sail` is `null` above GRC 7. */
  grcInitial: z.int().nullable(),
  grcFinal: z.int().nullable(),
  arcInitial: z.enum(ARCS).nullable(),
  arcResidual: z.enum(ARCS).nullable(),
  sail: z.enum(SAILS).nullable(),
};

const matrixAssessmentSchema = z.object({
  ...commonFields,
  kind: z.literal('matrix'),
  methodVersion: z.literal(MATRIX_METHOD_VERSION),
  answers: z.null(),
});

const soraAssessmentSchema = z.object({
  ...commonFields,
  kind: z.literal('sora'),
  methodVersion: z.literal(SORA_METHOD_VERSION),
  answers: soraAnswersSchema,
});

export type MatrixAssessment = z.infer<typeof matrixAssessmentSchema>;
export type SoraAssessment = z.infer<typeof soraAssessmentSchema>;
export type RiskAssessment = MatrixAssessment | SoraAssessment;
export type AssessmentKind = RiskAssessment['kind'];

export const riskAssessmentCollection = defineCollection<RiskAssessment>({
  name: 'riskAssessments',
  schema: z.discriminatedUnion('kind', [matrixAssessmentSchema, soraAssessmentSchema]),
});
