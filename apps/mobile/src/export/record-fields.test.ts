import { TEST_FORMATTERS } from '../../test/pdf';
import { describeFlightTimes } from './record-fields';

function describeMadridFlight(startAt: string, endAt: string) {
  return describeFlightTimes({ startAt, endAt, timeZone: 'Europe/Madrid' }, TEST_FORMATTERS.en);
}

describe('describeFlightTimes', () => {
  it('marks a landing after midnight', () => {
    const times = describeMadridFlight('2027-02-15T22:50:00Z', '2027-02-15T23:20:00Z');

    expect(times).toEqual({ text: '23:50–00:20 +1', caption: 'UTC+01:00' });
  });

  it('gives both offsets when the clocks change in flight', () => {
    const times = describeMadridFlight('2027-03-28T00:50:00Z', '2027-03-28T01:10:00Z');

    expect(times).toEqual({ text: '01:50–03:10', caption: 'UTC+01:00 / UTC+02:00' });
  });
});
