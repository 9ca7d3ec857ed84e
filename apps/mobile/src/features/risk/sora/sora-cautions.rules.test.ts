import { buildSoraAnswers } from '../__fixtures__/assessment-builders';
import { evaluateSora } from './sora.rules';
import { listCautions } from './sora-cautions.rules';

it.each([
  ['summary', {}, []],
  ['operation', { payload: 'dropped' }, ['dropped_payload']],
  ['intrinsic_grc', { takeOffMassKg: 0.249, maxSpeedMs: 19 }, []],
  ['intrinsic_grc', { takeOffMassKg: 0.249, maxSpeedMs: 20 }, ['low_mass_speed']],
  ['mitigations', { takeOffMassKg: 25, m1a: 'low' }, ['heavy_sheltering']],
  ['initial_arc', { tmz: 'unknown' }, ['unknown_airspace']],
  ['initial_arc', { tmz: 'unknown', atypicalAirspace: 'yes' }, []],
  ['residual_arc', { airportEnvironment: 'yes', airspaceClass: 'b_c_d' }, ['atc_agreement']],
  ['sail', { urban: 'yes' }, ['design_verification']],
  ['summary', { payload: 'dropped', groundArea: 'dense' }, ['dropped_payload', 'type_certificate']],
])('in step %s, %j gives the cautions %j', (step, overrides, expectedCodes) => {
  expect(listCautions(step, evaluateSora(buildSoraAnswers(overrides)))).toEqual(expectedCodes);
});
