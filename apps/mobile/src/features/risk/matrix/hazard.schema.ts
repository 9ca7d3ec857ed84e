import { z } from 'zod';

/** The example matrix of ICAO Doc 9859, Safety Management Manual. */
export const MATRIX_METHOD_VERSION = 'icao-5x5';

export const MAX_HAZARD_COUNT = 50;

export const RISK_LEVELS = [1, 2, 3, 4, 5] as const;
export type RiskLevel = (typeof RISK_LEVELS)[number];

export const riskRatingSchema = z.object({
  likelihood: z.literal(RISK_LEVELS),
  severity: z.literal(RISK_LEVELS),
});

export const hazardSchema = z.object({
  ...riskRatingSchema.shape,
  id: z.string(),
  text: z.string(),
  mitigation: z.string(),
  /** The rating after `mitigation`, or `null` if it was not rated again. */
  residual: riskRatingSchema.nullable(),
});

export type RiskRating = z.infer<typeof riskRatingSchema>;
export type Hazard = z.infer<typeof hazardSchema>;
