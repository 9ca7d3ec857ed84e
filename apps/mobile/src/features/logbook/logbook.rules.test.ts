import { buildDrone, buildFlight } from '../../../test/builders';
import {
  calculateMonthlyMinutes,
  EMPTY_FILTER,
  filterFlights,
  groupByMonth,
  toLogbookItems,
} from './logbook.rules';

const drones = [buildDrone(), buildDrone({ id: 'sprayer', name: 'Agras T25', model: '' })];
const flights = [
  buildFlight({ id: 'solar', placeName: 'Solar plant, Cobeña', remarks: 'Cracked panel' }),
  buildFlight({
    id: 'grove',
    placeName: 'Olive grove',
    droneId: 'sprayer',
    operationType: 'agro',
    startAt: '2026-12-31T23:30:00.000Z',
    durationMin: 48,
  }),
];

it.each([
  [{ query: 'COBENA' }, ['solar']],
  [{ query: 'panel' }, ['solar']],
  [{ query: 'olive agras' }, ['grove']],
  [{ query: 'olive mini' }, []],
  [{ query: '.*' }, []],
  [{ droneId: 'sprayer' }, ['grove']],
  [{ operationType: 'open' }, ['solar']],
  [{ dateRange: { fromDate: '2027-02-01', toDate: null } }, ['solar']],
])('applies the filter %j', (filter, expectedIds) => {
  const matches = filterFlights(flights, drones, { ...EMPTY_FILTER, ...filter });

  expect(matches.map((flight) => flight.id)).toEqual(expectedIds);
});

it('lists each flight under the month at its site', () => {
  const items = toLogbookItems(groupByMonth(flights));

  expect(items.map((item) => item.key)).toEqual(['2027-02-01', 'solar', '2027-01-01', 'grove']);
});

it('returns the minutes of the last 12 months, oldest first', () => {
  expect(calculateMonthlyMinutes(groupByMonth(flights), '2027-03-05')).toEqual([
    0, 0, 0, 0, 0, 0, 0, 0, 0, 48, 27, 0,
  ]);
});
