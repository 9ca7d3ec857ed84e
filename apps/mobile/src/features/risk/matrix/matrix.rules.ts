import type { Hazard, RiskLevel, RiskRating } from './hazard.schema';

/** In order of increasing risk. */
export const RISK_BANDS = ['acceptable', 'tolerable', 'intolerable'] as const;
type RiskBand = (typeof RISK_BANDS)[number];

export const TONE_BY_BAND = {
  acceptable: 'success',
  tolerable: 'warning',
  intolerable: 'danger',
} as const;

/** The rows of the matrix, top to bottom. */
export const LIKELIHOOD_ROWS: readonly RiskLevel[] = [5, 4, 3, 2, 1];

export const RISK_STAGES = ['initial', 'residual'] as const;
export type RiskStage = (typeof RISK_STAGES)[number];

/** By likelihood, then severity. The score cannot select the band: 4 occurs in two bands. */
const BAND_TABLE: Record<RiskLevel, Record<RiskLevel, RiskBand>> = {
  5: { 1: 'tolerable', 2: 'tolerable', 3: 'intolerable', 4: 'intolerable', 5: 'intolerable' },
  4: { 1: 'tolerable', 2: 'tolerable', 3: 'tolerable', 4: 'intolerable', 5: 'intolerable' },
  3: { 1: 'acceptable', 2: 'tolerable', 3: 'tolerable', 4: 'tolerable', 5: 'intolerable' },
  2: { 1: 'acceptable', 2: 'acceptable', 3: 'tolerable', 4: 'tolerable', 5: 'tolerable' },
  1: { 1: 'acceptable', 2: 'acceptable', 3: 'acceptable', 4: 'acceptable', 5: 'tolerable' },
};

export function getRiskBand({ likelihood, severity }: RiskRating): RiskBand {
  return BAND_TABLE[likelihood][severity];
}

export function calculateRiskScore({ likelihood, severity }: RiskRating): number {
  return likelihood * severity;
}

export function isSameRating(first: RiskRating, second: RiskRating): boolean {
  return first.likelihood === second.likelihood && first.severity === second.severity;
}

/** A hazard keeps its initial rating until it has both a mitigation and a residual rating. */
export function getRating(hazard: Hazard, stage: RiskStage): RiskRating {
  const { likelihood, severity, mitigation, residual } = hazard;
  if (stage === 'residual' && residual && mitigation.trim() !== '') return residual;
  return { likelihood, severity };
}

export function filterHazardsByRating(
  hazards: readonly Hazard[],
  stage: RiskStage,
  rating: RiskRating,
): Hazard[] {
  return hazards.filter((hazard) => isSameRating(getRating(hazard, stage), rating));
}

/** Returns `null` for an empty `hazards` list, which is unassessed and not acceptable. */
export function findHighestBand(hazards: readonly Hazard[], stage: RiskStage): RiskBand | null {
  const bands = hazards.map((hazard) => getRiskBand(getRating(hazard, stage)));
  return RISK_BANDS.findLast((band) => bands.includes(band)) ?? null;
}

/** Replaces the hazard that has the id of `hazard`, or appends `hazard` if there is none. */
export function upsertHazard(hazards: readonly Hazard[], hazard: Hazard): Hazard[] {
  if (!hazards.some(({ id }) => id === hazard.id)) return [...hazards, hazard];
  return hazards.map((existing) => (existing.id === hazard.id ? hazard : existing));
}
