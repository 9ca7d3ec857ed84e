import { assert, constantFrom, property, record } from 'fast-check';
import { buildSoraAnswers } from '../__fixtures__/assessment-builders';
import { evaluateSora } from './sora.rules';
import { SAILS } from './sora.schema';

const PROPERTY_OPTIONS = { seed: 25, numRuns: 1000 };

/** The values of each answer, in order of increasing risk. Numbers straddle every table limit. */
const VALUES_BY_FIELD = {
  flightMode: ['vlos', 'bvlos_with_observers', 'bvlos'],
  dimensionM: [0.3, 1, 1.01, 3, 3.01, 8, 8.01, 20, 20.01, 40, 40.01],
  maxSpeedMs: [10, 19, 25, 25.1, 35, 35.1, 75, 75.1, 120, 120.1, 200, 200.1],
  takeOffMassKg: [0.249, 0.25, 0.251, 25, 900],
  groundArea: ['controlled', 'remote', 'light', 'sparse', 'suburban', 'dense', 'assemblies'],
  m1a: ['medium', 'low', 'none'],
  m1b: ['high', 'medium', 'none'],
  m1c: ['low', 'none'],
  m2: ['high', 'medium', 'none'],
  atypicalAirspace: ['yes', 'no', 'unknown'],
  heightBand: ['above_fl600', 'below_500ft', 'above_500ft'],
  airportEnvironment: ['no', 'yes', 'unknown'],
  airspaceClass: ['f_g', 'a_e', 'b_c_d', 'unknown'],
  tmz: ['no', 'yes', 'unknown'],
  urban: ['no', 'yes', 'unknown'],
  vlosReduction: ['yes', 'no'],
  claimedArc: ['b', 'c', 'none'],
  arcJustification: ['Radar data', ''],
};
const ADJACENT_VALUES_BY_FIELD = {
  adjacentDensity: ['light', 'sparse', 'suburban', 'dense', 'unlimited'],
  adjacentAssembly: ['below_40k', '40k_to_400k', 'above_400k'],
  adjacentSheltering: ['yes', 'no', 'unknown'],
};

const answersArbitrary = record(
  Object.fromEntries(
    Object.entries({ ...VALUES_BY_FIELD, ...ADJACENT_VALUES_BY_FIELD }).map(([field, values]) => [
      field,
      constantFrom(...values),
    ]),
  ),
).map(buildSoraAnswers);

/** Every outcome without a SAIL ranks above SAIL VI. */
function rankSail({ sail }) {
  return [...SAILS, null].indexOf(sail);
}

function rankContainment({ containment }) {
  return ['low', 'medium', 'high', 'out_of_scope', undefined].indexOf(containment?.level);
}

/** Omits incompatible mitigations, which are an input error and not a level of risk. */
function evaluateEachValue(answers, field, values) {
  return values
    .map((value) => evaluateSora({ ...answers, [field]: value }))
    .filter(({ outcome }) => outcome !== 'invalid_mitigations');
}

function expectNonDecreasing(ranks) {
  expect(ranks).toEqual([...ranks].sort((first, second) => first - second));
}

it.each(Object.entries(VALUES_BY_FIELD))(
  'never lowers the SAIL for a riskier %s',
  (field, values) => {
    assert(
      property(answersArbitrary, (answers) => {
        expectNonDecreasing(evaluateEachValue(answers, field, values).map(rankSail));
      }),
      PROPERTY_OPTIONS,
    );
  },
);

it('never lowers the SAIL when an answer is removed', () => {
  const nullableFields = Object.keys(VALUES_BY_FIELD).filter(
    (field) => field !== 'arcJustification',
  );

  assert(
    property(answersArbitrary, constantFrom(...nullableFields), (answers, field) => {
      expectNonDecreasing(evaluateEachValue(answers, field, [answers[field], null]).map(rankSail));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 5000 },
  );
});

it.each(Object.entries(ADJACENT_VALUES_BY_FIELD))(
  'never lowers containment for a riskier or unanswered %s',
  (field, values) => {
    assert(
      property(answersArbitrary, (answers) => {
        expectNonDecreasing(
          evaluateEachValue(answers, field, [...values, null]).map(rankContainment),
        );
      }),
      PROPERTY_OPTIONS,
    );
  },
);
