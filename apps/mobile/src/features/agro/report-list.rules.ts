import { normalizeSearchText, splitSearchTerms } from '@hoverbook/core/text';
import type { Flight } from '../flights/flight.schema';
import type { AgroReport } from './agro-report.schema';
import { sortJobFlights } from './report-flights.rules';

const MAX_UNREPORTED_FLIGHT_COUNT = 3;

function getSearchText({ grower, crop, product, plots, additionalProducts }: AgroReport): string {
  const names = [...plots, ...additionalProducts].map(({ name }) => name);
  return normalizeSearchText([grower, crop, product, ...names].join(' '));
}

/** Returns the reports that contain every word of `query`, latest job first. */
export function searchReports(reports: readonly AgroReport[], query: string): AgroReport[] {
  const terms = splitSearchTerms(query);
  return reports
    .filter((report) => terms.every((term) => getSearchText(report).includes(term)))
    .map((report) => ({ report, startAt: sortJobFlights(report.flightSnapshots)[0].startAt }))
    .sort((first, second) => (first.startAt < second.startAt ? 1 : -1))
    .map(({ report }) => report);
}

/** Returns the first few agro flights of `completedFlights` that are in no report or draft. */
export function listUnreportedFlights(
  completedFlights: readonly Flight[],
  jobs: readonly Pick<AgroReport, 'flightSnapshots'>[],
): Flight[] {
  const reportedIds = new Set(jobs.flatMap((job) => job.flightSnapshots.map(({ id }) => id)));
  return completedFlights
    .filter((flight) => flight.operationType === 'agro' && !reportedIds.has(flight.id))
    .slice(0, MAX_UNREPORTED_FLIGHT_COUNT);
}
