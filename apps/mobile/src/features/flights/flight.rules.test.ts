import { buildFlight, buildRunningFlight } from '../../../test/builders';
import {
  calculateDurationMin,
  calculateTotalsByDrone,
  filterByDateRange,
  listCompletedFlights,
} from './flight.rules';
import { flightCollection } from './flight.schema';

describe('calculateDurationMin', () => {
  it.each([
    ['09:20:00', 20],
    ['09:20:01', 21],
    ['09:00:01', 1],
  ])('rounds a flight from 09:00:00 to %s up to %d', (endTime, expectedMin) => {
    expect(calculateDurationMin('2027-02-16T09:00:00Z', `2027-02-16T${endTime}Z`)).toBe(
      expectedMin,
    );
  });

  it('rejects endAt before startAt', () => {
    expect(() => calculateDurationMin('2027-02-16T09:00:00Z', '2027-02-16T08:59:59Z')).toThrow(
      RangeError,
    );
  });
});

it.each([
  ['before startAt', '2027-02-15T15:19:00.000Z'],
  ['null', null],
])('rejects a completed flight whose endAt is %s', (_title, endAt) => {
  expect(flightCollection.parseEntry(buildFlight({ endAt })).status).toBe('invalid');
});

it('lists completed flights newest first', () => {
  const flights = [
    buildFlight({ id: 'older', startAt: '2027-01-01T10:00:00.000Z' }),
    buildRunningFlight(),
    buildFlight({ id: 'newer', startAt: '2027-02-01T10:00:00.000Z' }),
  ];

  expect(listCompletedFlights(flights).map((flight) => flight.id)).toEqual(['newer', 'older']);
});

it('totals only the completed flights of each drone', () => {
  const flights = [
    buildFlight({ durationMin: 20 }),
    buildFlight({ durationMin: 30 }),
    buildFlight({ durationMin: 5, droneId: 'other' }),
    buildRunningFlight(),
  ];

  expect(calculateTotalsByDrone(flights).get('drone')).toEqual({ flightCount: 2, durationMin: 50 });
});

it.each([
  [{ fromDate: '2027-02-01', toDate: '2027-02-01' }, 1],
  [{ fromDate: null, toDate: '2027-01-31' }, 0],
  [{ fromDate: '2027-02-02', toDate: null }, 0],
])(
  'compares the range %j with the site date of a flight after midnight',
  (range, expectedCount) => {
    const flight = buildFlight({ startAt: '2027-01-31T23:30:00.000Z', timeZone: 'Europe/Madrid' });

    expect(filterByDateRange([flight], range)).toHaveLength(expectedCount);
  },
);
