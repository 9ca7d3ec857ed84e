import { pickChangedFields } from '../../storage/changed-fields';
import type { Database } from '../../storage/database';
import type { RecordInput } from '../../storage/record.schema';
import { droneCollection } from '../drones/drone.schema';
import { flightCollection } from '../flights/flight.schema';
import { isDraftOfFlight } from './agro-draft.rules';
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

function refreshSnapshot(database: Database, snapshot: FlightSnapshot): FlightSnapshot {
  const currentSnapshot = readFlightSnapshot(database, snapshot.id) ?? snapshot;
  // `droneName` is empty only if the drone's record is absent or unreadable.
  const { droneName, droneSerialNumber } = currentSnapshot.droneName ? currentSnapshot : snapshot;
  return { ...currentSnapshot, droneName, droneSerialNumber };
}

/** Returns each flight as the logbook has it now, or its snapshot if it is no longer there. */
export function readJobFlights(
  database: Database,
  snapshots: readonly FlightSnapshot[],
): JobFlights {
  return sortJobFlights(snapshots.map((snapshot) => refreshSnapshot(database, snapshot)));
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

/** Also adds `flight` to an unsaved edit of the report, which would unlink it when it is saved. */
export function linkFlightToReport(
  database: Database,
  reportId: string,
  flight: FlightSnapshot,
): void {
  const report = database.getCollection(agroReportCollection).get(reportId);
  if (!report) throw new Error(`No report has reportId ${reportId}`);
  if (isLinkedToFlight(report, flight.id)) return;

  const drafts = database.getValue(agroDraftsValue).get();
  const draft = drafts.find((candidate) => candidate.reportId === reportId);
  if (draft && !isDraftOfFlight(draft, flight.id)) {
    saveDraft(database, { ...draft, flightSnapshots: [...draft.flightSnapshots, flight] });
  }
  writeReport(database, {
    ...report,
    additionalFlightIds: [...report.additionalFlightIds, flight.id],
    flightSnapshots: [...report.flightSnapshots, flight],
  });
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
    const snapshot = report.flightSnapshots.find(({ id }) => id === flightId);
    if (!snapshot) continue;
    // An unnecessary write would replace another device's edit that has not been pulled yet.
    const changes = pickChangedFields(snapshot, refreshSnapshot(database, snapshot));
    if (Object.keys(changes).length > 0) writeReport(database, report);
  }
}
