import type { Hazard } from '../matrix/hazard.schema';
import { createMatrixAnalysis, createSoraAnalysis } from '../risk-assessment.rules';
import type { MatrixAssessment, SoraAssessment } from '../risk-assessment.schema';
import { EMPTY_SORA_ANSWERS, type SoraAnswers } from '../sora/sora.schema';

const RECORD_FIELDS = {
  schemaVersion: 1,
  updatedAt: '2027-02-10T09:00:00.000Z',
  createdAt: '2027-02-10T09:00:00.000Z',
  assessedAt: '2027-02-10T09:00:00.000Z',
  archived: false,
};

/** Tolerable (12) before mitigation and acceptable (4) after it. */
export function buildHazard(overrides: Partial<Hazard> = {}): Hazard {
  return {
    id: 'hazard',
    text: 'Power line on the north edge',
    likelihood: 3,
    severity: 4,
    mitigation: 'Keep 30 m away',
    residual: { likelihood: 1, severity: 4 },
    ...overrides,
  };
}

/** A 950 g multirotor in VLOS over farms: GRC 3, ARC-b, SAIL II and low containment. */
export function buildSoraAnswers(overrides: Partial<SoraAnswers> = {}): SoraAnswers {
  return {
    ...EMPTY_SORA_ANSWERS,
    flightMode: 'vlos',
    payload: 'retained',
    aircraftType: 'multirotor',
    dimensionM: 0.6,
    maxSpeedMs: 21,
    takeOffMassKg: 0.95,
    groundArea: 'light',
    m1a: 'none',
    m1b: 'none',
    m1c: 'none',
    m2: 'none',
    atypicalAirspace: 'no',
    heightBand: 'below_500ft',
    airportEnvironment: 'no',
    airspaceClass: 'f_g',
    tmz: 'no',
    urban: 'no',
    vlosReduction: 'no',
    claimedArc: 'none',
    adjacentDensity: 'sparse',
    adjacentAssembly: 'below_40k',
    adjacentSheltering: 'yes',
    ...overrides,
  };
}

export function buildMatrixAssessment(overrides: Partial<MatrixAssessment> = {}): MatrixAssessment {
  return {
    ...RECORD_FIELDS,
    ...createMatrixAnalysis([buildHazard()]),
    id: 'matrix',
    name: 'Solar plant inspection',
    ...overrides,
  };
}

/** The stored classes follow from `overrides.answers`. */
export function buildSoraAssessment(overrides: Partial<SoraAssessment> = {}): SoraAssessment {
  return {
    ...RECORD_FIELDS,
    ...createSoraAnalysis(overrides.answers ?? buildSoraAnswers()),
    id: 'sora',
    name: 'Farm survey',
    ...overrides,
  };
}
