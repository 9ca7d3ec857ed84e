import { buildFlight } from '../../../test/builders';
import {
  AGRO_DRONE,
  buildAgroFlight,
  buildAgroReport,
  buildDetailedAgroReport,
} from './__fixtures__/agro-builders';
import { createFlightSnapshot } from './report-flights.rules';
import { listUnreportedFlights, searchReports } from './report-list.rules';

describe('searchReports', () => {
  it('orders reports by the date of the job, latest first', () => {
    const laterFlight = buildAgroFlight({ startAt: '2027-02-15T08:00:00.000Z' });
    const earlier = buildAgroReport();
    const later = buildAgroReport({
      flightSnapshots: [createFlightSnapshot(laterFlight, AGRO_DRONE)],
    });

    expect(searchReports([earlier, later], '')).toEqual([later, earlier]);
  });

  it('matches every word against plots and further products', () => {
    const detailed = buildDetailedAgroReport();

    expect(searchReports([buildAgroReport(), detailed], 'canada copper')).toEqual([detailed]);
  });
});

describe('listUnreportedFlights', () => {
  it('returns only the agro flights that no report covers', () => {
    const unreported = buildAgroFlight({ id: 'unreported' });
    const flights = [buildAgroFlight(), unreported, buildFlight()];

    expect(listUnreportedFlights(flights, [buildAgroReport()])).toEqual([unreported]);
  });
});
