import type { FileStore } from '../../platform/file-store';
import type { Database } from '../../storage/database';
import { removeRecordWithFiles } from '../../storage/record-files';
import { detachFlightFromReports } from '../agro/agro-report.service';
import { removeFlightRuns } from '../checklists/checklist-run.service';
import { flightCollection } from '../flights/flight.schema';
import { ATTACHMENT_COLLECTIONS } from '../record-catalog/flight-attachments';

/**
 * Deletes a flight with its photos, logs and checklist runs. Agro reports are legal records and
 * assessments are reusable, so both stay. The flight is removed last: after an interruption it is
 * still listed, and deleting it again completes the work.
 */
export async function deleteFlight(
  database: Database,
  files: FileStore,
  flightId: string,
): Promise<void> {
  const flights = database.getCollection(flightCollection);
  const flight = flights.get(flightId);
  if (!flight) return;

  detachFlightFromReports(database, flightId);
  removeFlightRuns(database, flight);
  for (const definition of ATTACHMENT_COLLECTIONS) {
    const collection = database.getCollection(definition);
    for (const record of collection.list()) {
      if (record.flightId === flightId) await removeRecordWithFiles(collection, files, record);
    }
  }
  flights.remove(flightId);
}
