import { buildDrone } from '../../../test/builders';
import { createFormatter } from '../../i18n/formatter';
import { DEFAULT_SETTINGS } from '../settings/settings.schema';
import { createDroneFormSchema, toDroneFormValues } from './drone-form.rules';

function parseForm(changes, { units = {}, drone = buildDrone() } = {}) {
  const formatter = createFormatter('en', { ...DEFAULT_SETTINGS, ...units });
  const values = { ...toDroneFormValues(drone, formatter), ...changes };
  return createDroneFormSchema(formatter).safeParse(values);
}

it.each(['kmh', 'ms', 'kt', 'mph'])('keeps every unedited wind limit in %s', (windUnit) => {
  const limitsKmh = Array.from({ length: 100 }, (_value, index) => index + 5);

  const savedLimitsKmh = limitsKmh.map((maxWindKmh) => {
    const drone = buildDrone({ maxWindKmh, maxGustKmh: 120 });
    return parseForm({}, { units: { windUnit }, drone }).data.maxWindKmh;
  });

  expect(savedLimitsKmh).toEqual(limitsKmh);
});

it('rounds a wind limit typed in m/s down', () => {
  const result = parseForm({ maxWindKmh: '10,7' }, { units: { windUnit: 'ms' } });

  expect(result.data.maxWindKmh).toBe(38);
});

it('rounds a minimum temperature typed in °F up', () => {
  const result = parseForm({ minTempC: '20' }, { units: { temperatureUnit: 'fahrenheit' } });

  expect(result.data.minTempC).toBe(-6);
});

it('reads a weight with a group separator', () => {
  expect(parseForm({ weightG: '1.063' }).data.weightG).toBe(1063);
});

it.each([
  [{ maxGustKmh: '20' }, 'The gust limit can’t be below the wind limit.'],
  [{ maxTempC: '-5' }, 'This must be above the minimum temperature.'],
])('rejects %j', (changes, expectedMessage) => {
  expect(parseForm(changes).error.issues).toMatchObject([{ message: expectedMessage }]);
});
