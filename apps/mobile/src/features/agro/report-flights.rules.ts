import { DAY_MS, HOUR_MS, toIsoInstant } from '@hoverbook/core/time';
import type { Drone } from '../drones/drone.schema';
import type { Flight } from '../flights/flight.schema';
import type { AgroReport, FlightSnapshot } from './agro-report.schema';

export const LINKABLE_FLIGHT_DAY_COUNT = 7;
/** Covers a refill, and a pause for the midday heat. */
const MAX_JOB_PAUSE_MS = 12 * HOUR_MS;

/** The flights of one job, oldest first. */
export type JobFlights = readonly [FlightSnapshot, ...FlightSnapshot[]];

export function createFlightSnapshot(flight: Flight, drone: Drone | undefined): FlightSnapshot {
  const { id, startAt, endAt, durationMin, timeZone, placeName, lat, lon } = flight;
  return {
    id,
    startAt,
    endAt,
    durationMin,
    timeZone,
    placeName,
    lat,
    lon,
    droneName: drone?.model || drone?.name || '',
    droneSerialNumber: drone?.serialNumber ?? '',
  };
}

export function sortJobFlights(snapshots: readonly FlightSnapshot[]): JobFlights {
  const [firstFlight, ...laterFlights] = [...snapshots].sort(
    (first, second) => Date.parse(first.startAt) - Date.parse(second.startAt),
  );
  if (!firstFlight) throw new RangeError('snapshots must contain at least one flight');
  return [firstFlight, ...laterFlights];
}

export function isLinkedToFlight(report: AgroReport, flightId: string): boolean {
  return report.flightId === flightId || report.additionalFlightIds.includes(flightId);
}

/** Returns the agro flights, and the flights of the job's drones, near any flight of the job. */
export function listLinkableFlights(
  completedFlights: readonly Flight[],
  snapshots: readonly FlightSnapshot[],
): Flight[] {
  const linkedIds = new Set(snapshots.map((snapshot) => snapshot.id));
  const linkedFlights = completedFlights.filter((flight) => linkedIds.has(flight.id));
  const droneIds = new Set(linkedFlights.map((flight) => flight.droneId));
  const startsMs = snapshots.map((snapshot) => Date.parse(snapshot.startAt));
  const earliestStartAt = toIsoInstant(Math.min(...startsMs) - LINKABLE_FLIGHT_DAY_COUNT * DAY_MS);
  const latestStartAt = toIsoInstant(Math.max(...startsMs) + LINKABLE_FLIGHT_DAY_COUNT * DAY_MS);
  return completedFlights.filter(
    ({ operationType, droneId, startAt }) =>
      (operationType === 'agro' || droneIds.has(droneId)) &&
      startAt >= earliestStartAt &&
      startAt <= latestStartAt,
  );
}

/** Returns the report whose job is nearest in time to `startAt`, within one working day. */
export function findNearestReport(
  reports: readonly AgroReport[],
  startAt: string,
): AgroReport | undefined {
  const candidates = reports.flatMap((report) =>
    report.flightSnapshots.map((snapshot) => ({
      report,
      pauseMs: Math.abs(Date.parse(snapshot.startAt) - Date.parse(startAt)),
    })),
  );
  return candidates
    .filter(({ pauseMs }) => pauseMs <= MAX_JOB_PAUSE_MS)
    .sort((first, second) => first.pauseMs - second.pauseMs)[0]?.report;
}
