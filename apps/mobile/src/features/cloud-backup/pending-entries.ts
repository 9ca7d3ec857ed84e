import type { CollectionDefinition } from '../../storage/collection-definition';
import type { Database } from '../../storage/database';
import type { Entry } from '../../storage/record.schema';
import { checklistRunCollection } from '../checklists/checklist.schema';
import { flightPhotoCollection } from '../flights/flight-photo.schema';
import { flightCollection } from '../flights/flight.schema';
import { RECORD_COLLECTIONS } from '../record-catalog/record-collections';
import { isPending } from './merge.rules';

/** Returns a flight in progress, its photos, and the checklist runs of no completed flight. */
export function findDeviceOnlyRecords(database: Database): Set<Entry> {
  const flights = database.getCollection(flightCollection);
  const runningFlights = flights.list().filter((flight) => flight.status === 'in_progress');
  const photos = database
    .getCollection(flightPhotoCollection)
    .list()
    .filter((photo) => flights.get(photo.flightId)?.status === 'in_progress');
  const loggedRunIds = new Set(
    flights
      .list()
      .flatMap((flight) => (flight.status === 'completed' ? flight.checklistRunIds : [])),
  );
  const runs = database
    .getCollection(checklistRunCollection)
    .list()
    .filter((run) => !loggedRunIds.has(run.id))
    .filter((run) => run.flightId === null || flights.get(run.flightId)?.status !== 'completed');
  return new Set([...runningFlights, ...photos, ...runs]);
}

export interface PendingEntries {
  definition: CollectionDefinition;
  entries: Entry[];
}

export function listPendingEntries(database: Database): PendingEntries[] {
  const deviceOnlyRecords = findDeviceOnlyRecords(database);
  return RECORD_COLLECTIONS.map((definition) => ({
    definition,
    entries: database
      .getCollection(definition)
      .listEntries()
      .filter((entry) => isPending(entry) && !deviceOnlyRecords.has(entry)),
  }));
}

export function countPendingEntries(database: Database): number {
  return listPendingEntries(database).reduce((count, { entries }) => count + entries.length, 0);
}
