import { buildFlight, buildWeatherSnapshot, TEST_NOW } from '../../../test/builders';
import { createFormatter } from '../../i18n/formatter';
import { DEFAULT_SETTINGS } from '../settings/settings.schema';
import {
  applyFlightEdit,
  applyLocation,
  createFlightFormSchema,
  toFlightFields,
  toFlightFormValues,
} from './flight-form.rules';

const TENERIFE = { lat: 28.46, lon: -16.26, name: 'Santa Cruz' };
const values = toFlightFormValues(buildFlight({ startAt: '2027-02-10T10:00:00.000Z' }));

function parseForm(changes, now = TEST_NOW) {
  const options = { nowMs: Date.parse(now), isLocationRequired: true };
  const schema = createFlightFormSchema(createFormatter('en', DEFAULT_SETTINGS), values, options);
  return schema.safeParse({ ...values, ...changes });
}

it.each([
  ['2027-02-10T09:59Z', 'Landing can’t be before take-off.'],
  ['2027-02-10T10:00Z', 'Landing must be after take-off.'],
  ['2027-02-11T10:01Z', 'That’s more than 24 hours. Check both dates.'],
  ['2027-02-17T10:00Z', 'This time hasn’t happened yet.'],
])('rejects a landing at %s', (endAt, message) => {
  expect(parseForm({ endMs: Date.parse(endAt) }).error.issues).toMatchObject([{ message }]);
});

it('accepts unchanged times after the clock is set back', () => {
  expect(parseForm({ remarks: 'Edited' }, '2020-01-01T00:00Z').success).toBe(true);
});

it.each([
  [true, '2027-02-10T11:00:00.000Z'],
  [false, '2027-02-10T10:00:00.000Z'],
])(
  'moves a flight to another time zone with keepsWallClock %s',
  (keepsWallClock, expectedStartAt) => {
    expect(toFlightFields(applyLocation(values, TENERIFE, { keepsWallClock })).startAt).toBe(
      expectedStartAt,
    );
  },
);

it('keeps a typed name when the location changes', () => {
  const namedValues = { ...values, placeName: 'Harbour survey' };

  expect(applyLocation(namedValues, TENERIFE, { keepsWallClock: true }).placeName).toBe(
    'Harbour survey',
  );
});

describe('applyFlightEdit', () => {
  const weatherSnapshot = buildWeatherSnapshot({ verdict: 'go' });
  const zoneSnapshot = { restrictions: [], coveredTypes: ['aerodrome'], dataDate: '2026-12-01' };
  const flight = buildFlight({
    startAt: '2027-02-10T10:00:00.000Z',
    weatherSnapshot,
    zoneSnapshot,
  });

  it('keeps both snapshots after a small correction of the take-off time', () => {
    const editedFlight = applyFlightEdit(flight, { startMs: Date.parse('2027-02-10T09:55Z') });

    expect(editedFlight).toMatchObject({ weatherSnapshot, zoneSnapshot });
  });

  it('drops both snapshots after a move to another site', () => {
    const editedFlight = applyFlightEdit(flight, { location: TENERIFE });

    expect(editedFlight).toMatchObject({ weatherSnapshot: null, zoneSnapshot: null });
  });

  it('drops the weather after a move to another day', () => {
    const editedFlight = applyFlightEdit(flight, { startMs: Date.parse('2027-02-09T10:30Z') });

    expect(editedFlight).toMatchObject({ weatherSnapshot: null, zoneSnapshot });
  });

  it('resets the verdict after a change of drone', () => {
    const editedFlight = applyFlightEdit(flight, { droneId: 'other' });

    expect(editedFlight.weatherSnapshot).toEqual({ ...weatherSnapshot, verdict: 'unknown' });
  });
});
