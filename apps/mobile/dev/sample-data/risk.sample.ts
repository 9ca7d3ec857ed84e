import { DAY_MS, toIsoInstant } from '@hoverbook/core/time';
import { flightCollection } from '../../src/features/flights/flight.schema';
import { storeDraft } from '../../src/features/risk/assessment-draft.service';
import { listCommonHazards } from '../../src/features/risk/matrix/common-hazards';
import {
  type AssessmentAnalysis,
  createMatrixAnalysis,
  createSoraAnalysis,
} from '../../src/features/risk/risk-assessment.rules';
import { riskAssessmentCollection } from '../../src/features/risk/risk-assessment.schema';
import { EMPTY_SORA_ANSWERS, type SoraAnswers } from '../../src/features/risk/sora/sora.schema';
import type { SampleContext } from './sample-context';

interface SampleAssessment {
  id: string;
  name: string;
  analysis: AssessmentAnalysis;
  flightId?: string;
}

const POWER_LINE_ANSWERS: SoraAnswers = {
  ...EMPTY_SORA_ANSWERS,
  description:
    'Visual inspection of 1.2 km of power line on the edge of the town, with one observer.',
  flightMode: 'vlos',
  payload: 'retained',
  aircraftName: 'DJI Mavic 3E',
  aircraftType: 'multirotor',
  dimensionM: 0.62,
  maxSpeedMs: 21,
  takeOffMassKg: 1.05,
  groundArea: 'sparse',
  m1a: 'low',
  m1b: 'none',
  m1c: 'none',
  m2: 'none',
  atypicalAirspace: 'no',
  heightBand: 'below_500ft',
  airportEnvironment: 'no',
  airspaceClass: 'f_g',
  tmz: 'no',
  urban: 'yes',
  vlosReduction: 'yes',
  adjacentDensity: 'suburban',
  adjacentAssembly: 'below_40k',
  adjacentSheltering: 'yes',
};

const SPRAYING_ANSWERS: SoraAnswers = {
  ...POWER_LINE_ANSWERS,
  description: 'Spraying a fenced olive grove from 4 m above the canopy.',
  payload: 'dropped',
  aircraftName: 'DJI Agras T25',
  dimensionM: 3.2,
  maxSpeedMs: 10,
  takeOffMassKg: 52,
  groundArea: 'controlled',
  m1a: 'none',
  urban: 'no',
  adjacentDensity: 'sparse',
};

function createCommonHazardAnalysis(hazardIds: readonly string[]): AssessmentAnalysis {
  return createMatrixAnalysis(listCommonHazards('en').filter(({ id }) => hazardIds.includes(id)));
}

function saveAssessments({ database, nowMs }: SampleContext, samples: SampleAssessment[]): void {
  const flights = database.getCollection(flightCollection);
  for (const [index, { id, name, analysis, flightId }] of samples.entries()) {
    const createdAt = toIsoInstant(nowMs - (12 + index * 3) * DAY_MS);
    database
      .getCollection(riskAssessmentCollection)
      .save({ ...analysis, id, name, archived: false, createdAt, assessedAt: createdAt });
    if (flightId && flights.get(flightId)) flights.update(flightId, { riskAssessmentId: id });
  }
}

export function loadRiskSample(context: SampleContext): void {
  saveAssessments(context, [
    {
      id: 'sample-matrix-solar',
      name: 'Solar plant inspection',
      analysis: createCommonHazardAnalysis([
        'people',
        'aircraft',
        'obstacles',
        'link',
        'gnss',
        'wind',
      ]),
      flightId: 'sample-flight-0',
    },
    {
      id: 'sample-matrix-training',
      name: 'Training at the school field',
      analysis: createCommonHazardAnalysis(['link', 'propulsion', 'birds']),
    },
    {
      id: 'sample-sora-power-line',
      name: 'Power line, Daganzo',
      analysis: createSoraAnalysis(POWER_LINE_ANSWERS),
      flightId: 'sample-flight-3',
    },
    {
      id: 'sample-sora-spraying',
      name: 'Olive grove spraying',
      analysis: createSoraAnalysis(SPRAYING_ANSWERS),
      flightId: 'sample-flight-1',
    },
  ]);
}

/** Adds results that rule out a flight, long names and a draft. */
export function loadRiskEdgeCaseSample(context: SampleContext): void {
  saveAssessments(context, [
    {
      id: 'sample-matrix-intolerable',
      name: 'Night filming of the patron saint’s procession from the old town’s church square',
      analysis: createMatrixAnalysis([
        {
          id: 'crowd',
          text: 'The procession fills the square and the streets around the only available landing site',
          likelihood: 5,
          severity: 5,
          mitigation: '',
          residual: null,
        },
      ]),
    },
    {
      id: 'sample-sora-certified',
      name: 'Cargo flights across the city centre',
      analysis: createSoraAnalysis({
        ...POWER_LINE_ANSWERS,
        description: '',
        aircraftName: '',
        flightMode: 'bvlos',
        dimensionM: 6,
        maxSpeedMs: 60,
        takeOffMassKg: 120,
        groundArea: 'dense',
        m1a: 'none',
        claimedArc: 'none',
      }),
    },
  ]);
  storeDraft(context.database, {
    kind: 'sora',
    assessmentId: 'sample-sora-draft',
    copyId: 'sample-sora-draft-copy',
    name: 'Roof survey, Algete',
    step: 'summary',
    values: {
      ...POWER_LINE_ANSWERS,
      description: '',
      dimensionM: '0.62',
      maxSpeedMs: '21',
      takeOffMassKg: '1.05',
      adjacentDensity: null,
      adjacentAssembly: null,
      adjacentSheltering: null,
    },
  });
}
