import { buildAgroReport } from './__fixtures__/agro-builders';
import { findNearestReport } from './report-flights.rules';

function buildReportAt(startAt) {
  const report = buildAgroReport();
  return { ...report, flightSnapshots: [{ ...report.flightSnapshots[0], startAt }] };
}

describe('findNearestReport', () => {
  const morningReport = buildReportAt('2027-02-13T07:00:00.000Z');
  const afternoonReport = buildReportAt('2027-02-13T15:00:00.000Z');
  const reports = [morningReport, afternoonReport];

  it('returns the job that is nearest in time', () => {
    expect(findNearestReport(reports, '2027-02-13T15:30:00.000Z')).toBe(afternoonReport);
  });

  it('returns no job of the previous day', () => {
    expect(findNearestReport(reports, '2027-02-14T07:00:00.000Z')).toBeUndefined();
  });
});
