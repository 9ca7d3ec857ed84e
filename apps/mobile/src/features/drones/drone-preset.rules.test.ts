import { findPresetByModel, searchPresets, toDroneLimits } from './drone-preset.rules';

it.each([
  ['DJI Mini 4 Pro', 38],
  ['DJI Air 3', 43],
  ['DJI Agras T25', 21],
])('rounds the wind limit of the %s down to %d km/h', (model, expectedKmh) => {
  expect(toDroneLimits(findPresetByModel(model))).toMatchObject({
    maxWindKmh: expectedKmh,
    maxGustKmh: expectedKmh,
  });
});

it('does not allow rain for a model with an IP rating', () => {
  expect(toDroneLimits(findPresetByModel('Matrice 30T')).rainOk).toBe(false);
});

it('searches without regard to case or spaces', () => {
  expect(searchPresets('MINI4 pro').map((preset) => preset.model)).toEqual(['DJI Mini 4 Pro']);
});

it('does not match a model by prefix', () => {
  expect(findPresetByModel('Mavic 3')).toBeUndefined();
});
