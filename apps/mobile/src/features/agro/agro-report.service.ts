import type { Database } from '../../storage/database';
import type { RecordInput } from '../../storage/record.schema';
import { droneCollection } from '../drones/drone.schema';
import { flightCollection } from '../flights/flight.schema';
import { type AgroDraft, agroDraftsValue } from './agro-draft.schema';
import { type AgroReport, agroReportCollection, type FlightSnapshot } from './agro-report.schema';
import {
  createFlightSnapshot,
  isLinkedToFlight,
  type JobFlights,
  sortJobFlights,
} from './report-flights.rules';

export function readFlightSnapshot(
  database: Database,
  flightId: string,
): FlightSnapshot | undefined {
  const flight = database.getCollection(flightCollection).get(flightId);
  if (!flight) return undefined;
  return createFlightSnapshot(flight, database.getCollection(droneCollection).get(flight.droneId));
}

/** Returns each flight as the logbook has it now, or its snapshot if it is no longer there. */
export function readJobFlights(
  database: Database,
  snapshots: readonly FlightSnapshot[],
): JobFlights {
  return sortJobFlights(
    snapshots.map((snapshot) => readFlightSnapshot(database, snapshot.id) ?? snapshot),
  );
}

function writeReport(database: Database, report: RecordInput<AgroReport>): void {
  const flightSnapshots = [...readJobFlights(database, report.flightSnapshots)];
  database.getCollection(agroReportCollection).save({ ...report, flightSnapshots });
}

export function saveDraft(database: Database, draft: AgroDraft): void {
  const drafts = database.getValue(agroDraftsValue);
  drafts.set([draft, ...drafts.get().filter(({ reportId }) => reportId !== draft.reportId)]);
}

export function discardDraft(database: Database, reportId: string): void {
  const drafts = database.getValue(agroDraftsValue);
  drafts.set(drafts.get().filter((draft) => draft.reportId !== reportId));
}

/** The draft is removed last, so an interruption keeps the input and a retry adds no report. */
export function saveReport(database: Database, report: RecordInput<AgroReport>): void {
  writeReport(database, report);
  discardDraft(database, report.id);
}

export function deleteReport(database: Database, reportId: string): void {
  discardDraft(database, reportId);
  database.getCollection(agroReportCollection).remove(reportId);
}

/**
 * Call before deleting a flight. Application records must be kept for three years (Regulation (EC)
 * 1107/2009, Article 67), so each linked report takes a final copy of the flight's details and no
 * longer depends on its record. The id stays, so a flight restored from a backup is linked again.
 */
export function detachFlightFromReports(database: Database, flightId: string): void {
  for (const report of database.getCollection(agroReportCollection).list()) {
    if (isLinkedToFlight(report, flightId)) writeReport(database, report);
  }
}
