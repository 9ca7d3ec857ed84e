import { useMemo } from 'react';
import { useRecords } from '../../storage/useDatabase';
import { type FlightPhoto, flightPhotoCollection } from './flight-photo.schema';
import {
  calculateTotalsByDrone,
  findLastFlight,
  findRunningFlight,
  type FlightTotals,
  listCompletedFlights,
} from './flight.rules';
import { type Flight, flightCollection } from './flight.schema';

/** Shares one sort among all mounted screens. */
const completedFlightsCache = new WeakMap<readonly Flight[], readonly Flight[]>();

function getCompletedFlights(flights: readonly Flight[]): readonly Flight[] {
  const completedFlights = completedFlightsCache.get(flights) ?? listCompletedFlights(flights);
  completedFlightsCache.set(flights, completedFlights);
  return completedFlights;
}

/** Returns the completed flights, newest first. */
export function useCompletedFlights(): readonly Flight[] {
  return getCompletedFlights(useRecords(flightCollection));
}

export function useLastFlight(): Flight | undefined {
  const flights = useRecords(flightCollection);
  return useMemo(() => findLastFlight(flights), [flights]);
}

export function useRunningFlight(): Flight | undefined {
  const flights = useRecords(flightCollection);
  return useMemo(() => findRunningFlight(flights), [flights]);
}

export function useTotalsByDrone(): ReadonlyMap<string, FlightTotals> {
  const flights = useRecords(flightCollection);
  return useMemo(() => calculateTotalsByDrone(flights), [flights]);
}

/** Returns the photos of one flight, oldest first. */
export function useFlightPhotos(flightId: string): FlightPhoto[] {
  const photos = useRecords(flightPhotoCollection);
  return useMemo(
    () =>
      photos
        .filter((photo) => photo.flightId === flightId)
        .sort((first, second) => Date.parse(first.takenAt) - Date.parse(second.takenAt)),
    [photos, flightId],
  );
}
