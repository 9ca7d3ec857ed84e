import type { CollectionDefinition } from '../../storage/collection-definition';
import type { Database } from '../../storage/database';
import type { StoredRecord } from '../../storage/record.schema';
import { flightPhotoCollection } from '../flights/flight-photo.schema';
import { logImportCollection } from '../log-import/log-import.schema';

type Attachment = StoredRecord & { flightId: string };

/** The records that belong to one flight, and that the flight does not list. */
export const ATTACHMENT_COLLECTIONS: readonly CollectionDefinition<Attachment>[] = [
  flightPhotoCollection,
  logImportCollection,
];

const FLIGHT_ID_PATTERN = /"flightId":"([^"]+)"/;

/** Counts the unreadable attachments whose stored text has this `flightId`, or has lost its own. */
export function countUnreadableAttachments(database: Database, flightId: string): number {
  const records = ATTACHMENT_COLLECTIONS.flatMap((definition) =>
    database.getCollection(definition).listUnreadable(),
  );
  const storedFlightIds = records.map(({ storedText }) => FLIGHT_ID_PATTERN.exec(storedText)?.[1]);
  return storedFlightIds.filter((id) => id === flightId || id === undefined).length;
}
