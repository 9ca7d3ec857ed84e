import { useRecord } from '../../storage/useDatabase';
import { type Flight, flightCollection } from '../flights/flight.schema';
import { useCurrentLocation } from '../locations/useCurrentLocation';
import type { ChecklistRun } from './checklist.schema';

interface RunFlight {
  flight: Flight | undefined;
  /** The flight's zone or, without a flight, that of the current location. */
  timeZone: string;
}

export function useRunFlight({ flightId }: Pick<ChecklistRun, 'flightId'>): RunFlight {
  const flight = useRecord(flightCollection, flightId);
  const location = useCurrentLocation();
  return { flight, timeZone: flight?.timeZone ?? location.timeZone };
}
