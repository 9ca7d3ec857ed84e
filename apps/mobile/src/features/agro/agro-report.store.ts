import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useDatabase, useRecords, useStoredValue } from '../../storage/useDatabase';
import { droneCollection } from '../drones/drone.schema';
import { flightCollection } from '../flights/flight.schema';
import { type AgroDraft, agroDraftsValue } from './agro-draft.schema';
import { type AgroReport, agroReportCollection, type FlightSnapshot } from './agro-report.schema';
import { readJobFlights } from './agro-report.service';
import { isLinkedToFlight, type JobFlights } from './report-flights.rules';

export function useFlightReports(flightId: string | undefined): AgroReport[] {
  const reports = useRecords(agroReportCollection);
  return useMemo(
    () => (flightId ? reports.filter((report) => isLinkedToFlight(report, flightId)) : []),
    [reports, flightId],
  );
}

/** Returns the drafts of reports that have never been saved. */
export function useUnfinishedDrafts(): AgroDraft[] {
  const reports = useRecords(agroReportCollection);
  const [drafts] = useStoredValue(agroDraftsValue);
  return drafts.filter((draft) => !reports.some((report) => report.id === draft.reportId));
}

export function useJobFlights(snapshots: readonly FlightSnapshot[]): JobFlights {
  // Subscribes to both collections that readJobFlights reads.
  useRecords(flightCollection);
  useRecords(droneCollection);
  return readJobFlights(useDatabase(), snapshots);
}

export function useHasDraft(reportId: string): boolean {
  const { store } = useDatabase().getValue(agroDraftsValue);
  return useStore(store, ({ value }) => value.some((draft) => draft.reportId === reportId));
}
