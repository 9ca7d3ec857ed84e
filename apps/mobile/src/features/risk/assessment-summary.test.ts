import {
  buildHazard,
  buildMatrixAssessment,
  buildSoraAnswers,
  buildSoraAssessment,
} from './__fixtures__/assessment-builders';
import { getAssessmentTone, summarizeAssessment } from './assessment-summary';

function buildSora(overrides) {
  return buildSoraAssessment({ answers: buildSoraAnswers(overrides) });
}

const intolerableHazard = buildHazard({ likelihood: 5, residual: null });

describe.each([
  ['Acceptable · 1 hazard', 'success', buildMatrixAssessment()],
  [
    'Intolerable · 2 hazards',
    'danger',
    buildMatrixAssessment({ hazards: [buildHazard(), intolerableHazard] }),
  ],
  ['No hazards yet', 'neutral', buildMatrixAssessment({ hazards: [] })],
  ['SAIL II · GRC 3 · ARC-b', 'brand', buildSora({})],
  ['Outside specific category', 'danger', buildSora({ dimensionM: 8, groundArea: 'dense' })],
  [
    'Containment out of scope · SAIL II',
    'danger',
    buildSora({ adjacentSheltering: 'no', adjacentAssembly: 'above_400k' }),
  ],
])('an assessment with the result "%s"', (expectedSummary, expectedTone, assessment) => {
  it('is summarized in that line', () => {
    expect(summarizeAssessment(assessment, 'en')).toBe(expectedSummary);
  });

  it(`has the tone ${expectedTone}`, () => {
    expect(getAssessmentTone(assessment)).toBe(expectedTone);
  });
});
