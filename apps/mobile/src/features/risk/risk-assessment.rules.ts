import type { StoredRecord } from '../../storage/record.schema';
import type { Flight } from '../flights/flight.schema';
import { type Hazard, MATRIX_METHOD_VERSION } from './matrix/hazard.schema';
import type { MatrixAssessment, RiskAssessment, SoraAssessment } from './risk-assessment.schema';
import { evaluateSora } from './sora/sora.rules';
import { SORA_METHOD_VERSION, type SoraAnswers } from './sora/sora.schema';

/** The inputs and results of an assessment, without the fields that identify its record. */
type Analysis<T> = Omit<T, keyof StoredRecord | 'name' | 'archived' | 'createdAt' | 'assessedAt'>;
export type AssessmentAnalysis = Analysis<MatrixAssessment> | Analysis<SoraAssessment>;

export function createMatrixAnalysis(hazards: Hazard[]): Analysis<MatrixAssessment> {
  return {
    kind: 'matrix',
    methodVersion: MATRIX_METHOD_VERSION,
    hazards,
    answers: null,
    grcInitial: null,
    grcFinal: null,
    arcInitial: null,
    arcResidual: null,
    sail: null,
  };
}

export function createSoraAnalysis(answers: SoraAnswers): Analysis<SoraAssessment> {
  const { outcome, intrinsicGrc, finalGrc, initialArc, residualArc, sail } = evaluateSora(answers);
  if (!intrinsicGrc || !finalGrc || !initialArc || !residualArc) {
    throw new RangeError(`answers do not determine every risk class (outcome "${outcome}")`);
  }
  return {
    kind: 'sora',
    methodVersion: SORA_METHOD_VERSION,
    hazards: [],
    answers,
    grcInitial: intrinsicGrc.grc,
    grcFinal: finalGrc.grc,
    arcInitial: initialArc.arc,
    arcResidual: residualArc.arc,
    sail,
  };
}

/** Counts a flight in progress too, because it records its assessment at take-off. */
export function countReferencingFlights(flights: readonly Flight[], assessmentId: string): number {
  return flights.filter((flight) => flight.riskAssessmentId === assessmentId).length;
}

export function sortAssessmentsNewestFirst(
  assessments: readonly RiskAssessment[],
): RiskAssessment[] {
  return [...assessments].sort(
    (first, second) => Date.parse(second.assessedAt) - Date.parse(first.assessedAt),
  );
}
