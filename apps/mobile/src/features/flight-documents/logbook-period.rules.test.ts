import { buildFlight, buildRunningFlight } from '../../../test/builders';
import { UNBOUNDED_DATE_RANGE } from '../flights/date-range.rules';
import { selectLogbookPeriod } from './logbook-period.rules';

const FEBRUARY = { fromDate: '2027-02-01', toDate: '2027-02-28' };

const FLIGHTS = [
  buildFlight({ startAt: '2027-03-02T10:00:00.000Z', durationMin: 45, droneId: 'mavic' }),
  buildFlight({ startAt: '2027-02-10T10:00:00.000Z', durationMin: 30, droneId: 'mini' }),
  buildFlight({ startAt: '2027-01-20T10:00:00.000Z', durationMin: 20, droneId: 'mini' }),
  buildFlight({ startAt: '2027-01-05T10:00:00.000Z', durationMin: 5, droneId: 'agras' }),
];

describe('selectLogbookPeriod', () => {
  it('brings forward the earlier flights and the prior time', () => {
    expect(selectLogbookPeriod(FLIGHTS, FEBRUARY, 600).broughtForwardMin).toBe(625);
  });

  it('continues the numbering of the earlier flights', () => {
    expect(selectLogbookPeriod(FLIGHTS, FEBRUARY, 0).firstFlightNumber).toBe(3);
  });

  it('totals each drone up to the end of the period', () => {
    expect(selectLogbookPeriod(FLIGHTS, FEBRUARY, 0).droneTotals).toEqual([
      { droneId: 'mini', flightCount: 1, periodMin: 30, broughtForwardMin: 20 },
      { droneId: 'agras', flightCount: 0, periodMin: 0, broughtForwardMin: 5 },
    ]);
  });

  it('assigns a flight to the period by its site date', () => {
    const flight = buildFlight({ startAt: '2027-01-31T23:30:00.000Z', durationMin: 10 });

    const period = selectLogbookPeriod([flight], FEBRUARY, 0);

    expect(period).toMatchObject({ periodMin: 10, broughtForwardMin: 0 });
  });

  it('closes an open range at the outermost flights', () => {
    const { range } = selectLogbookPeriod(FLIGHTS, UNBOUNDED_DATE_RANGE, 0);

    expect(range).toEqual({ fromDate: '2027-01-05', toDate: '2027-03-02' });
  });

  it('excludes a flight in progress', () => {
    expect(selectLogbookPeriod([buildRunningFlight()], FEBRUARY, 0).flights).toEqual([]);
  });
});
