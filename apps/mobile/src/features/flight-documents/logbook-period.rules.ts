import { DAY_MS, toLocalDate } from '@hoverbook/core/time';
import {
  calculateTotalsByDrone,
  type DateRange,
  filterByDateRange,
  listCompletedFlights,
  sumDurationMin,
} from '../flights/flight.rules';
import type { Flight } from '../flights/flight.schema';

/** About 600 pages, which the phone's print engine has to hold in memory. */
export const MAX_PDF_FLIGHT_COUNT = 10_000;

interface PeriodTotals {
  broughtForwardMin: number;
  periodMin: number;
}

interface DroneTotals extends PeriodTotals {
  droneId: string;
  flightCount: number;
}

/** `broughtForwardMin` includes `priorFlightMin`, the time from before this logbook. */
export interface LogbookPeriod extends PeriodTotals {
  /** The selected range, with each open end set to the date of the outermost flight. */
  range: DateRange;
  /** Completed flights, oldest first. */
  flights: Flight[];
  /** The position of `flights[0]` in the whole logbook, counted from 1. */
  firstFlightNumber: number;
  priorFlightMin: number;
  /** Every drone flown up to the end of the period, most flown in the period first. */
  droneTotals: DroneTotals[];
}

function getSiteDate(flight: Flight | undefined): string | null {
  return flight ? toLocalDate(flight.startAt, flight.timeZone) : null;
}

function listEarlierFlights(flights: readonly Flight[], fromDate: string | null): Flight[] {
  if (fromDate === null) return [];
  const previousDate = toLocalDate(Date.parse(fromDate) - DAY_MS, 'UTC');
  return filterByDateRange(flights, { fromDate: null, toDate: previousDate });
}

function listDroneTotals(flights: Flight[], earlierFlights: Flight[]): DroneTotals[] {
  const periodTotalsByDroneId = calculateTotalsByDrone(flights);
  const earlierTotalsByDroneId = calculateTotalsByDrone(earlierFlights);
  const droneIds = new Set([...periodTotalsByDroneId.keys(), ...earlierTotalsByDroneId.keys()]);
  return [...droneIds]
    .map((droneId) => ({
      droneId,
      flightCount: periodTotalsByDroneId.get(droneId)?.flightCount ?? 0,
      periodMin: periodTotalsByDroneId.get(droneId)?.durationMin ?? 0,
      broughtForwardMin: earlierTotalsByDroneId.get(droneId)?.durationMin ?? 0,
    }))
    .sort((first, second) => second.periodMin - first.periodMin);
}

export function selectLogbookPeriod(
  allFlights: readonly Flight[],
  range: DateRange,
  priorFlightMin: number,
): LogbookPeriod {
  const completedFlights = listCompletedFlights(allFlights).reverse();
  const flights = filterByDateRange(completedFlights, range);
  const earlierFlights = listEarlierFlights(completedFlights, range.fromDate);
  return {
    range: {
      fromDate: range.fromDate ?? getSiteDate(flights[0]),
      toDate: range.toDate ?? getSiteDate(flights.at(-1)),
    },
    flights,
    firstFlightNumber: earlierFlights.length + 1,
    priorFlightMin,
    broughtForwardMin: priorFlightMin + sumDurationMin(earlierFlights),
    periodMin: sumDurationMin(flights),
    droneTotals: listDroneTotals(flights, earlierFlights),
  };
}
