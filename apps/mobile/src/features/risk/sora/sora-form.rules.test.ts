import { createFormatter } from '../../../i18n/formatter';
import { DEFAULT_SETTINGS } from '../../settings/settings.schema';
import { buildSoraAnswers } from '../__fixtures__/assessment-builders';
import { EMPTY_SORA_ANSWERS } from './sora.schema';
import {
  evaluateSoraForm,
  findReachableStep,
  listStepIssues,
  toSoraFormValues,
} from './sora-form.rules';

const formatter = createFormatter('en', DEFAULT_SETTINGS);

function evaluateForm(overrides) {
  const values = { ...toSoraFormValues(buildSoraAnswers(), formatter), ...overrides };
  return evaluateSoraForm({ name: 'Survey', values }, formatter);
}

function listBlockingFields(step, formState) {
  return listStepIssues(step, formState).map((issue) => issue.field);
}

describe('an empty form', () => {
  const formState = evaluateSoraForm(
    { name: ' ', values: toSoraFormValues(EMPTY_SORA_ANSWERS, formatter) },
    formatter,
  );

  it.each([
    ['operation', ['name', 'flightMode', 'payload']],
    ['intrinsic_grc', ['aircraftType', 'dimensionM', 'maxSpeedMs', 'takeOffMassKg', 'groundArea']],
    ['mitigations', ['m1a', 'm1b', 'm1c', 'm2']],
    [
      'initial_arc',
      ['atypicalAirspace', 'heightBand', 'airportEnvironment', 'airspaceClass', 'tmz', 'urban'],
    ],
  ])('blocks step %s on its required answers', (step, expectedFields) => {
    expect(listBlockingFields(step, formState)).toEqual(expectedFields);
  });
});

describe('measurements', () => {
  it('accepts a decimal comma', () => {
    expect(evaluateForm({ takeOffMassKg: ' 0,249 ' }).evaluation.answers.takeOffMassKg).toBe(0.249);
  });

  it.each(['0', '-1', 'abc', '1.250'])('derives no class from the mass "%s"', (takeOffMassKg) => {
    expect(evaluateForm({ takeOffMassKg }).evaluation.intrinsicGrc).toBeNull();
  });

  it('names both readings of an ambiguous number', () => {
    const [issue] = listStepIssues('intrinsic_grc', evaluateForm({ takeOffMassKg: '1.250' }));

    expect(issue.message).toBe('“1.250” can be read two ways. Enter 1250 or 1.25.');
  });

  it('reads back a saved mass with three decimals', () => {
    const values = toSoraFormValues(buildSoraAnswers({ takeOffMassKg: 1.063 }), formatter);

    expect(evaluateForm(values).evaluation.answers.takeOffMassKg).toBe(1.063);
  });
});

describe('conditional questions', () => {
  const NO_REDUCTION_ANSWERS = { vlosReduction: null, claimedArc: null };
  const NO_ADJACENT_ANSWERS = {
    adjacentDensity: null,
    adjacentAssembly: null,
    adjacentSheltering: null,
  };

  it('needs no airspace details in atypical airspace', () => {
    const formState = evaluateForm({ atypicalAirspace: 'yes', heightBand: null, tmz: null });

    expect(listBlockingFields('initial_arc', formState)).toEqual([]);
  });

  it.each([
    ['ARC-b', {}, []],
    ['ARC-c in VLOS', { urban: 'yes' }, ['vlosReduction', 'claimedArc']],
    ['ARC-c in BVLOS', { urban: 'yes', flightMode: 'bvlos' }, ['claimedArc']],
    ['ARC-c with the VLOS reduction', { urban: 'yes', vlosReduction: 'yes' }, []],
    [
      'an Annex C claim',
      { urban: 'yes', flightMode: 'bvlos', claimedArc: 'b' },
      ['arcJustification'],
    ],
    [
      'a claim that lowers nothing',
      { urban: 'yes', flightMode: 'bvlos', claimedArc: 'c' },
      ['claimedArc'],
    ],
  ])('requires the applicable reduction answers for %s', (_title, overrides, expectedFields) => {
    const formState = evaluateForm({ ...NO_REDUCTION_ANSWERS, ...overrides });

    expect(listBlockingFields('residual_arc', formState)).toEqual(expectedFields);
  });

  it.each([
    ['a 1 m aircraft', {}, ['adjacentDensity', 'adjacentAssembly', 'adjacentSheltering']],
    ['an 8 m aircraft', { dimensionM: '8' }, ['adjacentDensity', 'adjacentAssembly']],
    ['a mass below 250 g', { takeOffMassKg: '0.249' }, []],
    ['a final GRC above 7', { dimensionM: '8', groundArea: 'dense' }, []],
  ])('requires the applicable containment answers for %s', (_title, overrides, expectedFields) => {
    const formState = evaluateForm({ ...NO_ADJACENT_ANSWERS, ...overrides });

    expect(listBlockingFields('summary', formState)).toEqual(expectedFields);
  });
});

describe('findReachableStep', () => {
  it.each([
    [{}, 'summary'],
    [{ payload: 'certified' }, 'operation'],
    [{ groundArea: 'assemblies', dimensionM: '4' }, 'intrinsic_grc'],
    [{ groundArea: 'assemblies', m1a: 'low' }, 'mitigations'],
    [{ tmz: null }, 'initial_arc'],
    [{ dimensionM: '8', groundArea: 'dense' }, 'summary'],
  ])('with %j, a request for the summary reaches step %s', (overrides, expectedStep) => {
    expect(findReachableStep('summary', evaluateForm(overrides))).toBe(expectedStep);
  });
});
