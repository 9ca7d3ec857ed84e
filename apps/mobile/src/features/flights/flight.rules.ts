import { DAY_MS, MINUTE_MS, toIsoInstant, toLocalDate } from '@hoverbook/core/time';
import type { RecordContent } from '../../storage/record.schema';
import type { Flight } from './flight.schema';

export const MAX_PLACE_NAME_LENGTH = 120;
export const MAX_REMARKS_LENGTH = 4000;
export const MAX_BATTERY_COUNT = 99;

type FlightContent = RecordContent<Flight>;
type RequiredFlightField = 'droneId' | 'startAt' | 'lat' | 'lon' | 'placeName' | 'timeZone';

/** Inclusive YYYY-MM-DD bounds in each flight's site time. `null` is unbounded. */
export interface DateRange {
  fromDate: string | null;
  toDate: string | null;
}

export interface FlightTotals {
  flightCount: number;
  durationMin: number;
}

/** Returns `endAt − startAt`, rounded up to whole minutes. */
export function calculateDurationMin(startAt: string, endAt: string): number {
  const durationMs = Date.parse(endAt) - Date.parse(startAt);
  if (durationMs < 0) throw new RangeError(`endAt (${endAt}) is before startAt (${startAt})`);
  return Math.ceil(durationMs / MINUTE_MS);
}

/** Fills the optional fields of a new flight. It is completed if `fields` has an `endAt`. */
export function createFlightContent(
  fields: Pick<FlightContent, RequiredFlightField> & Partial<FlightContent>,
): FlightContent {
  return {
    status: fields.endAt ? 'completed' : 'in_progress',
    endAt: null,
    durationMin: fields.endAt ? calculateDurationMin(fields.startAt, fields.endAt) : 0,
    operationType: 'open',
    remarks: '',
    batteries: 1,
    weatherSnapshot: null,
    zoneSnapshot: null,
    acknowledgedWarnings: [],
    checklistRunIds: [],
    riskAssessmentId: null,
    logImportId: null,
    ...fields,
  };
}

export function findRunningFlight(flights: readonly Flight[]): Flight | undefined {
  return flights.find((flight) => flight.status === 'in_progress');
}

function compareNewestFirst(first: Flight, second: Flight): number {
  if (first.startAt === second.startAt) return first.id < second.id ? 1 : -1;
  return first.startAt < second.startAt ? 1 : -1;
}

/** Returns the completed flights, newest first. */
export function listCompletedFlights(flights: readonly Flight[]): Flight[] {
  return flights.filter((flight) => flight.status === 'completed').sort(compareNewestFirst);
}

export function findLastFlight(flights: readonly Flight[]): Flight | undefined {
  let lastFlight: Flight | undefined;
  for (const flight of flights) {
    if (flight.status !== 'completed') continue;
    if (!lastFlight || compareNewestFirst(flight, lastFlight) < 0) lastFlight = flight;
  }
  return lastFlight;
}

export function filterByDateRange(flights: readonly Flight[], range: DateRange): Flight[] {
  const { fromDate, toDate } = range;
  // A site date is within one day of the UTC date, so most flights need no zone conversion.
  const earliestStartAt = fromDate && toIsoInstant(Date.parse(fromDate) - DAY_MS);
  const latestStartAt = toDate && toIsoInstant(Date.parse(toDate) + 2 * DAY_MS);
  return flights.filter(({ startAt, timeZone }) => {
    if (earliestStartAt && startAt < earliestStartAt) return false;
    if (latestStartAt && startAt > latestStartAt) return false;
    if (fromDate && toLocalDate(startAt, timeZone) < fromDate) return false;
    return !toDate || toLocalDate(startAt, timeZone) <= toDate;
  });
}

export function sumDurationMin(flights: readonly Flight[]): number {
  return flights.reduce((totalMin, flight) => totalMin + flight.durationMin, 0);
}

/** Totals the completed flights by `droneId`. */
export function calculateTotalsByDrone(flights: readonly Flight[]): Map<string, FlightTotals> {
  const totalsByDroneId = new Map<string, FlightTotals>();
  for (const flight of flights) {
    if (flight.status !== 'completed') continue;
    const totals = totalsByDroneId.get(flight.droneId) ?? { flightCount: 0, durationMin: 0 };
    totals.flightCount += 1;
    totals.durationMin += flight.durationMin;
    totalsByDroneId.set(flight.droneId, totals);
  }
  return totalsByDroneId;
}
