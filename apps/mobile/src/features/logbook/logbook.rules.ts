import { normalizeSearchText, splitSearchTerms } from '@hoverbook/core/text';
import { toWallClockMs } from '@hoverbook/core/time';
import type { Drone } from '../drones/drone.schema';
import { UNBOUNDED_DATE_RANGE } from '../flights/date-range.rules';
import { type DateRange, filterByDateRange, sumDurationMin } from '../flights/flight.rules';
import type { Flight, OperationType } from '../flights/flight.schema';

const ACTIVITY_MONTH_COUNT = 12;

export interface LogbookFilter {
  query: string;
  droneId: string | null;
  operationType: OperationType | null;
  dateRange: DateRange;
}

export const EMPTY_FILTER: LogbookFilter = {
  query: '',
  droneId: null,
  operationType: null,
  dateRange: UNBOUNDED_DATE_RANGE,
};

/** A month index counts months from January of the year 0. */
export type FlightsByMonthIndex = ReadonlyMap<number, readonly Flight[]>;

export type LogbookItem =
  | { kind: 'month'; key: string; firstDate: string; durationMin: number }
  | { kind: 'flight'; key: string; flight: Flight; isFirst: boolean; isLast: boolean };

/** The array is replaced on every write, so its text is normalized once and not per keystroke. */
const searchTextsCache = new WeakMap<readonly Flight[], string[]>();

function getSearchTexts(flights: readonly Flight[]): string[] {
  const searchTexts =
    searchTextsCache.get(flights) ??
    flights.map((flight) => normalizeSearchText(`${flight.placeName} ${flight.remarks}`));
  searchTextsCache.set(flights, searchTexts);
  return searchTexts;
}

function findMatchingDroneIds(drones: readonly Drone[], term: string): string[] {
  return drones
    .filter((drone) => normalizeSearchText(`${drone.name} ${drone.model}`).includes(term))
    .map((drone) => drone.id);
}

/** Every search term must occur in the flight's place, remarks or drone. */
function searchFlights(
  flights: readonly Flight[],
  drones: readonly Drone[],
  query: string,
): readonly Flight[] {
  const terms = splitSearchTerms(query).map((text) => ({
    text,
    droneIds: findMatchingDroneIds(drones, text),
  }));
  if (terms.length === 0) return flights;
  const searchTexts = getSearchTexts(flights);
  return flights.filter((flight, index) =>
    terms.every(
      ({ text, droneIds }) =>
        searchTexts[index]?.includes(text) || droneIds.some((id) => id === flight.droneId),
    ),
  );
}

export function filterFlights(
  flights: readonly Flight[],
  drones: readonly Drone[],
  { query, droneId, operationType, dateRange }: LogbookFilter,
): Flight[] {
  let matches = searchFlights(flights, drones, query);
  if (droneId) matches = matches.filter((flight) => flight.droneId === droneId);
  if (operationType) matches = matches.filter((flight) => flight.operationType === operationType);
  return filterByDateRange(matches, dateRange);
}

function toMonthIndex(wallClockMs: number): number {
  const date = new Date(wallClockMs);
  return date.getUTCFullYear() * 12 + date.getUTCMonth();
}

/** Groups by the month at each flight's site, and keeps the order of `flights`. */
export function groupByMonth(flights: readonly Flight[]): FlightsByMonthIndex {
  const flightsByMonthIndex = new Map<number, Flight[]>();
  for (const flight of flights) {
    const monthIndex = toMonthIndex(toWallClockMs(flight.startAt, flight.timeZone));
    const monthFlights = flightsByMonthIndex.get(monthIndex);
    if (monthFlights) monthFlights.push(flight);
    else flightsByMonthIndex.set(monthIndex, [flight]);
  }
  return flightsByMonthIndex;
}

export function toLogbookItems(flightsByMonthIndex: FlightsByMonthIndex): LogbookItem[] {
  const items: LogbookItem[] = [];
  for (const [monthIndex, flights] of flightsByMonthIndex) {
    const month = String((monthIndex % 12) + 1).padStart(2, '0');
    const firstDate = `${Math.floor(monthIndex / 12)}-${month}-01`;
    items.push({ kind: 'month', key: firstDate, firstDate, durationMin: sumDurationMin(flights) });
    flights.forEach((flight, index) => {
      const isLast = index === flights.length - 1;
      items.push({ kind: 'flight', key: flight.id, flight, isFirst: index === 0, isLast });
    });
  }
  return items;
}

/** Returns the minutes flown in each of the 12 months that end with the month of `lastDate`. */
export function calculateMonthlyMinutes(
  flightsByMonthIndex: FlightsByMonthIndex,
  lastDate: string,
): number[] {
  const firstMonthIndex = toMonthIndex(Date.parse(lastDate)) - ACTIVITY_MONTH_COUNT + 1;
  return Array.from({ length: ACTIVITY_MONTH_COUNT }, (_value, offset) =>
    sumDurationMin(flightsByMonthIndex.get(firstMonthIndex + offset) ?? []),
  );
}
