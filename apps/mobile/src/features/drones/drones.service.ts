import { toIsoInstant } from '@hoverbook/core/time';
import type { Database } from '../../storage/database';
import { flightCollection } from '../flights/flight.schema';
import type { DroneFields } from './drone-form.rules';
import { activeDroneIdValue, droneCollection } from './drone.schema';

/** Stores a new drone and makes it active. Repeating the call with the same `id` adds no copy. */
export function addDrone(database: Database, id: string, fields: DroneFields, nowMs: number): void {
  database
    .getCollection(droneCollection)
    .save({ ...fields, id, archived: false, createdAt: toIsoInstant(nowMs) });
  database.getValue(activeDroneIdValue).set(id);
}

/** Includes flights that are stored but unreadable, which may be repaired later. */
function hasFlights(database: Database, droneId: string): boolean {
  const flights = database.getCollection(flightCollection);
  return (
    flights.list().some((flight) => flight.droneId === droneId) ||
    flights.listUnreadable().some(({ storedText }) => storedText.includes(droneId))
  );
}

/** Returns why the drone must be archived instead of deleted, or `null` if it can be deleted. */
export function findArchiveReason(
  database: Database,
  droneId: string,
): 'flights' | 'backup' | null {
  if (hasFlights(database, droneId)) return 'flights';
  // Another device may have logged a flight with a drone that has been in the cloud backup.
  return database.getCollection(droneCollection).get(droneId)?.syncedAt ? 'backup' : null;
}
